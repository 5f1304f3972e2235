import type { Activity } from '../types/activity';
import type { Assignment } from '../types/assignment';
import type { Recording, StartedRecording } from '../types/recording';
import type { LiveSample, SampleSegment, SampleSeries, TimeWindow } from '../types/sample';
import { findIndexAfter } from './sampleSeries';

export function isRecordingStarted(recording: Recording): recording is StartedRecording {
  return recording.startedAt !== null;
}

/** The started recordings of the devices in `assignments`. */
export function listAssignedRecordings(
  recordings: Activity['recordings'],
  assignments: Assignment[],
): StartedRecording[] {
  return recordings
    .filter(isRecordingStarted)
    .filter((recording) => assignments.some(({ serial }) => serial === recording.serial));
}

/** One segment for each pair of an assignment and a loaded recording of its device. */
export function listSegments(
  recordings: Activity['recordings'],
  assignments: Assignment[],
  seriesByRecordingId: Record<number, SampleSeries | undefined>,
): SampleSegment[] {
  return assignments.flatMap(({ serial, startAt, endAt }) =>
    recordings.flatMap((recording) => {
      if (recording.serial !== serial || !isRecordingStarted(recording)) return [];
      const series = seriesByRecordingId[recording.id];
      return series ? [{ recording, series, startAt, endAt }] : [];
    }),
  );
}

/** An open end becomes Infinity. The intersection is empty if `endAt <= startAt`. */
export function intersectWindows(first: TimeWindow, second: TimeWindow) {
  return {
    startAt: Math.max(first.startAt, second.startAt),
    endAt: Math.min(first.endAt ?? Infinity, second.endAt ?? Infinity),
  };
}

/** A sample describes the second before its `ts`, so it belongs to (`startAt`, `endAt`]. */
export function listSegmentSamples(segment: SampleSegment, window: TimeWindow): LiveSample[] {
  const { startAt, endAt } = intersectWindows(segment, window);
  const { samples } = segment.series;
  return samples.slice(findIndexAfter(samples, startAt), findIndexAfter(samples, endAt));
}

export function findLatestSample(segments: SampleSegment[]): LiveSample | null {
  let latestSample: LiveSample | null = null;
  for (const { series, startAt, endAt } of segments) {
    const sample = series.samples[findIndexAfter(series.samples, endAt ?? Infinity) - 1];
    if (!sample || sample.ts <= startAt) continue;
    if (!latestSample || sample.ts > latestSample.ts) latestSample = sample;
  }
  return latestSample;
}
