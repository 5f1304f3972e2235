import type { Activity } from '../../types/activity';
import type { Assignment } from '../../types/assignment';
import type { Athlete } from '../../types/athlete';
import type { Period } from '../../types/period';
import type { SampleSegment, SampleSeries } from '../../types/sample';
import { findCompleteDownload, getActivityWindow } from '../activities';
import { getWearerLabel, listParticipants } from '../participants';
import { listVisiblePeriods } from '../periods';
import { intersectWindows, listSegments } from '../segments';
import { buildBaseName, createNameDeduplicator } from './exportNames';

export type EndedActivity = Activity & { endedAt: number };
export type SampleSource = 'download' | 'live';

export interface ClosedWindow {
  startAt: number;
  endAt: number;
}

export type ExportPeriod = Pick<Period, 'index' | 'name'> & ClosedWindow;

/** A segment limited to the activity and to the time after its recording started. */
export interface ExportSegment extends SampleSegment {
  endAt: number;
  deviceName: string;
  source: SampleSource;
}

export interface ExportParticipant {
  athleteId: string | null;
  /** Unique in the export. */
  name: string;
  /** The file name without extension; unique in the export. */
  baseName: string;
  jerseyNumber: number | null;
  /** In order of `startAt`. */
  segments: ExportSegment[];
}

export interface ExportData {
  activity: EndedActivity;
  periods: ExportPeriod[];
  participants: ExportParticipant[];
}

/** A part of a file's text. `sampleCount` is the number of samples in it, for progress. */
export interface TextChunk {
  text: string;
  sampleCount: number;
}

function listExportSegments(
  activity: EndedActivity,
  assignments: Assignment[],
  seriesByRecordingId: Record<number, SampleSeries>,
): ExportSegment[] {
  const segments = assignments.flatMap((assignment) =>
    listSegments(activity.recordings, [assignment], seriesByRecordingId).map(
      (segment): ExportSegment => {
        const { startAt, endAt } = intersectWindows(segment, getActivityWindow(activity));
        return {
          ...segment,
          startAt: Math.max(startAt, segment.recording.startedAt),
          endAt,
          deviceName: assignment.deviceName,
          source: findCompleteDownload(activity, segment.recording.id) ? 'download' : 'live',
        };
      },
    ),
  );
  return segments
    .filter(({ startAt, endAt }) => startAt < endAt)
    .sort((first, second) => first.startAt - second.startAt);
}

export function buildExportData(
  activity: EndedActivity,
  athletesById: Record<string, Athlete>,
  seriesByRecordingId: Record<number, SampleSeries>,
): ExportData {
  const participants = listParticipants(activity.assignments).map((participant) => ({
    ...participant,
    ...getWearerLabel(participant.lastAssignment, athletesById),
  }));
  const names = participants.map(({ name }) => name);
  const deduplicateName = createNameDeduplicator(
    names,
    (name, sequenceNumber) => `${name} (${sequenceNumber})`,
  );
  const namedParticipants = participants.map((participant) => ({
    ...participant,
    name: deduplicateName(participant.name),
  }));
  const deduplicateBaseName = createNameDeduplicator(
    namedParticipants.map(({ name }) => buildBaseName(name)),
    (baseName, sequenceNumber) => `${baseName}-${sequenceNumber}`,
  );

  return {
    activity,
    periods: listVisiblePeriods(activity.periods).map((period) => ({
      ...period,
      endAt: period.endAt ?? activity.endedAt,
    })),
    participants: namedParticipants.map(({ athleteId, name, jerseyNumber, assignments }) => ({
      athleteId,
      name,
      baseName: deduplicateBaseName(buildBaseName(name)),
      jerseyNumber,
      segments: listExportSegments(activity, assignments, seriesByRecordingId),
    })),
  };
}
