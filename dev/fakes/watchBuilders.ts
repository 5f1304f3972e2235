import {
  WATCH_SNAPSHOT_VERSION,
  type WatchAlert,
  type WatchSnapshot,
} from '../../src/types/watchSnapshot';

export function buildSnapshot(fields: Partial<WatchSnapshot> = {}): WatchSnapshot {
  return {
    version: WATCH_SNAPSHOT_VERSION,
    launchId: 'launch-1',
    sequenceNumber: 1,
    phase: 'live',
    phaseText: '',
    athleteName: 'Tom Hale',
    periodName: 'Tempo runs',
    periodClockText: '06:05',
    updatedAtText: '10:23:41',
    metrics: [
      {
        label: 'Distance',
        valueText: '1,640',
        unit: 'm',
        target: { progressPct: 82, status: 'inProgress', statusText: '82% of target' },
      },
      { label: 'Speed', valueText: '5.2', unit: 'm/s' },
      { label: 'Player load', valueText: '165', unit: '' },
    ],
    ...fields,
  };
}

export function buildAlert(fields: Partial<WatchAlert> = {}): WatchAlert {
  return {
    id: 1,
    status: 'exceeded',
    statusText: 'Over limit',
    label: 'Heart rate',
    targetText: '180 bpm',
    ...fields,
  };
}
