import type { Totals } from '../../types/sample';
import { intersectWindows } from '../segments';
import { computeTotals } from '../totals';
import { formatCsvHeader, formatCsvRows, type CsvColumns } from './csv';
import type {
  EndedActivity,
  ExportData,
  ExportParticipant,
  ExportPeriod,
  ExportSegment,
  SampleSource,
  TextChunk,
} from './exportData';
import { formatLocalDate } from './exportNames';
import { getElapsedSeconds, roundValue } from './values';

interface SummaryRow {
  activity: EndedActivity;
  participant: ExportParticipant;
  period: ExportPeriod;
  totals: Totals;
  /** The segments that were recording during `period`. */
  segments: ExportSegment[];
}

/** Also true for a recording whose live samples in `period` were all lost. */
function isRecordingDuring(segment: ExportSegment, period: ExportPeriod): boolean {
  const { startAt, endAt } = intersectWindows(segment, period);
  return startAt < Math.min(endAt, segment.recording.stoppedAt ?? Infinity);
}

function getRowSource({ segments }: SummaryRow): SampleSource | null {
  if (segments.length === 0) return null;
  return segments.every(({ source }) => source === 'download') ? 'download' : 'live';
}

function formatDeviceNames({ segments }: SummaryRow): string {
  return [...new Set(segments.map(({ deviceName }) => deviceName))].join(', ');
}

const COLUMNS: CsvColumns<SummaryRow> = {
  'Player Name': ({ participant }) => participant.name,
  'Period Name': ({ period }) => period.name,
  'Period Number': ({ period }) => period.index,
  'Duration (s)': ({ period }) => getElapsedSeconds(period.startAt, period.endAt),
  'Distance (m)': ({ totals }) => roundValue(totals.distanceM),
  'High-Speed Distance (m)': ({ totals }) => roundValue(totals.hsDistanceM),
  'Max Velocity (m/s)': ({ totals }) => roundValue(totals.maxSpeedMs),
  'Max Heart Rate (bpm)': ({ totals }) => totals.maxHrBpm,
  'Player Load (AU)': ({ totals }) => roundValue(totals.playerLoad),
  'Accelerations (count)': ({ totals }) => totals.accelCount,
  'Work Rate (m/min)': ({ totals }) => roundValue(totals.metresPerMinute),
  'High-Speed Threshold (m/s)': ({ activity }) => roundValue(activity.highSpeedThresholdMs),
  Source: getRowSource,
  Device: formatDeviceNames,
  Date: ({ activity }) => formatLocalDate(activity.startedAt),
  'Activity Name': ({ activity }) => activity.name,
  'Jersey Number': ({ participant }) => participant.jerseyNumber,
  'Player ID': ({ participant }) => participant.athleteId,
};

/** One chunk for each participant: the whole activity as period 0, then each period. */
export function* generateSummaryCsv({
  activity,
  periods,
  participants,
}: ExportData): Generator<TextChunk> {
  const wholeActivity = {
    index: 0,
    name: 'Whole activity',
    startAt: activity.startedAt,
    endAt: activity.endedAt,
  };

  yield { text: formatCsvHeader(COLUMNS), sampleCount: 0 };
  for (const participant of participants) {
    const rows = [wholeActivity, ...periods].map((period) => ({
      activity,
      participant,
      period,
      totals: computeTotals(participant.segments, period),
      segments: participant.segments.filter((segment) => isRecordingDuring(segment, period)),
    }));
    yield { text: formatCsvRows(COLUMNS, rows), sampleCount: 0 };
  }
}
