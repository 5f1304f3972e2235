import { format as formatDate } from 'date-fns/format';

import { getLiveValue, getMetricTotal, METRIC_DEFINITIONS } from '../lib/metrics';
import { findOpenPeriod } from '../lib/periods';
import type { TargetProgress } from '../lib/targets';
import { formatDuration } from '../lib/timeText';
import { formatQuantity, formatValue, getUnitSymbol } from '../lib/units';
import type { Metric } from '../types/metric';
import type { DisplayFormat } from '../types/settings';
import {
  WATCH_METRIC_COUNT,
  WATCH_SNAPSHOT_VERSION,
  type WatchAlert,
  type WatchMetric,
  type WatchSnapshot,
} from '../types/watchSnapshot';
import type { Crossing } from './crossingQueue';
import type { WearerReading } from './wearerReading';

/** In code points. More than a watch can display, and few enough for a snapshot under 1 kB. */
const MAX_NAME_LENGTH = 24;

const PEAK_LABELS: Partial<Record<Metric, string>> = { speed: 'Top speed', heartRate: 'Max HR' };
const CROSSING_TEXTS = { met: 'Target met', exceeded: 'Over limit' };

export interface SnapshotInput extends Pick<WatchSnapshot, 'launchId' | 'sequenceNumber'> {
  now: number;
  format: DisplayFormat;
  metrics: Metric[];
  /** Absent while the watch is unlinked. */
  athleteName?: string;
  /** Absent while the athlete is in no activity. */
  reading?: WearerReading;
  crossing?: Crossing;
}

function truncateName(name: string): string {
  const codePoints = [...name];
  if (codePoints.length <= MAX_NAME_LENGTH) return name;
  return `${codePoints.slice(0, MAX_NAME_LENGTH - 1).join('')}…`;
}

function getStatusText({ status, progressPct }: TargetProgress): string {
  if (status === 'inProgress') return `${progressPct}% of target`;
  if (status === 'withinLimit') return `${progressPct}% of limit`;
  return CROSSING_TEXTS[status];
}

function buildMetric(metric: Metric, reading: WearerReading, format: DisplayFormat): WatchMetric {
  const { shortLabel } = METRIC_DEFINITIONS[metric];
  const isEnded = reading.phase === 'ended';
  const value = isEnded
    ? getMetricTotal(metric, reading.totals)
    : getLiveValue(metric, reading.totals, reading.latestSample);
  const progress = reading.targets.find(({ target }) => target.metric === metric);
  return {
    label: isEnded ? (PEAK_LABELS[metric] ?? shortLabel) : shortLabel,
    valueText: formatValue(metric, value, format),
    unit: value === null ? '' : getUnitSymbol(metric, format),
    target: progress && {
      progressPct: progress.progressPct,
      status: progress.status,
      statusText: getStatusText(progress),
    },
  };
}

function buildAlert({ id, status, target }: Crossing, format: DisplayFormat): WatchAlert {
  return {
    id,
    status,
    statusText: CROSSING_TEXTS[status],
    label: METRIC_DEFINITIONS[target.metric].shortLabel,
    targetText: formatQuantity(target.metric, target.value, format),
  };
}

function buildHeading({ phase, activity, participant }: WearerReading, now: number) {
  if (phase === 'ended') return { phaseText: 'Activity ended' };
  if (participant.lastAssignment.endAt !== null) return { phaseText: 'No device' };
  if (phase === 'signalLost') return { phaseText: 'Signal lost' };

  const period = findOpenPeriod(activity.periods);
  return {
    periodName: truncateName(period?.name ?? activity.name),
    periodClockText: formatDuration(now - (period?.startAt ?? activity.startedAt)),
  };
}

export function buildWatchSnapshot(input: SnapshotInput): WatchSnapshot {
  const { launchId, sequenceNumber, now, format, metrics, athleteName, reading, crossing } = input;
  const emptySnapshot: WatchSnapshot = {
    version: WATCH_SNAPSHOT_VERSION,
    launchId,
    sequenceNumber,
    phase: athleteName === undefined ? 'unlinked' : 'idle',
    phaseText: '',
    athleteName: truncateName(athleteName ?? ''),
    periodName: '',
    periodClockText: '',
    updatedAtText: formatDate(now, 'HH:mm:ss'),
    metrics: [],
  };
  if (!reading) return emptySnapshot;

  return {
    ...emptySnapshot,
    ...buildHeading(reading, now),
    phase: reading.phase,
    metrics: metrics
      .slice(0, WATCH_METRIC_COUNT)
      .map((metric) => buildMetric(metric, reading, format)),
    alert: crossing && buildAlert(crossing, format),
  };
}
