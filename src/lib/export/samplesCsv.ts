import type { LiveSample } from '../../types/sample';
import { formatCsvHeader, formatCsvRows, type CsvColumns } from './csv';
import type {
  EndedActivity,
  ExportData,
  ExportParticipant,
  ExportSegment,
  TextChunk,
} from './exportData';
import { generateJoinedSamples } from './joinedSamples';
import { listLaps, type Lap } from './laps';
import { formatUtcTime, getElapsedSeconds } from './values';

interface SampleRow {
  activity: EndedActivity;
  lap: Lap;
  segment: ExportSegment;
  sample: LiveSample;
}

const COLUMNS: CsvColumns<SampleRow> = {
  Timestamp: ({ sample }) => formatUtcTime(sample.ts),
  Seconds: ({ activity, sample }) => getElapsedSeconds(activity.startedAt, sample.ts),
  Velocity: ({ sample }) => sample.speedMs,
  Odometer: ({ sample }) => sample.distanceM,
  'Heart Rate': ({ sample }) => sample.hrBpm,
  'Player Load': ({ sample }) => sample.playerLoad,
  'Peak Velocity (m/s)': ({ sample }) => sample.peakSpeedMs,
  'High-Speed Distance (m)': ({ sample }) => sample.hsDistanceM,
  'Accelerations (count)': ({ sample }) => sample.accelCount,
  'Period Number': ({ lap }) => lap.period?.index ?? null,
  Device: ({ segment }) => segment.deviceName,
  Source: ({ segment }) => segment.source,
};

export function* generateSamplesCsv(
  data: ExportData,
  participant: ExportParticipant,
): Generator<TextChunk> {
  yield { text: formatCsvHeader(COLUMNS), sampleCount: 0 };
  for (const lap of listLaps(data)) {
    for (const { segment, samples } of generateJoinedSamples(participant.segments, lap)) {
      const rows = samples.map((sample) => ({ activity: data.activity, lap, segment, sample }));
      yield { text: formatCsvRows(COLUMNS, rows), sampleCount: samples.length };
    }
  }
}
