import type { Metric } from '../../types/metric';
import type { ExportData, ExportParticipant } from './exportData';
import { formatUtcTime, roundValue } from './values';

/** Increases when a file or column is renamed, removed or redefined. */
const FORMAT_VERSION = 1;

const METRIC_DESCRIPTIONS: Record<Metric | 'workRate', { unit: string; definition: string }> = {
  speed: {
    unit: 'm/s',
    definition:
      'Velocity is the reading at the timestamp. Peak Velocity is the highest speed in the preceding second. Max Velocity is the highest Peak Velocity.',
  },
  distance: {
    unit: 'm',
    definition: 'Distance covered. Odometer is its running total from the start of the activity.',
  },
  highSpeedDistance: {
    unit: 'm',
    definition: 'Distance covered at or above the high-speed threshold.',
  },
  heartRate: { unit: 'bpm', definition: 'The heart-rate reading at the timestamp.' },
  playerLoad: {
    unit: 'AU',
    definition:
      'Arbitrary units: the sum of sqrt(dx^2 + dy^2 + dz^2) / 100 over changes in acceleration, in g at 100 Hz.',
  },
  accelerations: { unit: 'count', definition: 'Efforts of at least 3 m/s^2 for 0.5 s.' },
  workRate: {
    unit: 'm/min',
    definition: 'Distance divided by the time in which distance was measured.',
  },
};

export interface ExportMetadata {
  appVersion: string;
  exportedAt: number;
  /** The phone's IANA time zone, in which the export's dates are given. */
  timeZone: string;
}

export function getParticipantPaths({ baseName }: ExportParticipant) {
  return { samples: `samples/${baseName}.csv`, tcx: `tcx/${baseName}.tcx` };
}

export function formatManifest(
  { activity, participants }: ExportData,
  { appVersion, exportedAt, timeZone }: ExportMetadata,
): string {
  const manifest = {
    formatVersion: FORMAT_VERSION,
    application: { name: 'Loadline', version: appVersion },
    exportedAt: formatUtcTime(exportedAt),
    timeZone,
    activity: {
      id: activity.id,
      name: activity.name,
      type: activity.type,
      startedAt: formatUtcTime(activity.startedAt),
      endedAt: formatUtcTime(activity.endedAt),
      highSpeedThreshold: { value: roundValue(activity.highSpeedThresholdMs), unit: 'm/s' },
    },
    metrics: METRIC_DESCRIPTIONS,
    players: participants.map((participant) => ({
      id: participant.athleteId,
      name: participant.name,
      files: getParticipantPaths(participant),
      recordings: participant.segments.map(({ deviceName, startAt, source }) => ({
        device: deviceName,
        startAt: formatUtcTime(startAt),
        source,
      })),
    })),
  };
  return `${JSON.stringify(manifest, null, 2)}\n`;
}
