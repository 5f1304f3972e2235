import { formatCsvHeader, formatCsvRows, type CsvColumns } from './csv';
import type { ExportPeriod } from './exportData';
import { formatUtcTime, getElapsedSeconds } from './values';

const COLUMNS: CsvColumns<ExportPeriod> = {
  'Period Name': ({ name }) => name,
  'Period Number': ({ index }) => index,
  'Start Time (UTC)': ({ startAt }) => formatUtcTime(startAt),
  'End Time (UTC)': ({ endAt }) => formatUtcTime(endAt),
  'Duration (s)': ({ startAt, endAt }) => getElapsedSeconds(startAt, endAt),
};

export function formatPeriodsCsv(periods: ExportPeriod[]): string {
  return formatCsvHeader(COLUMNS) + formatCsvRows(COLUMNS, periods);
}
