import Papa from 'papaparse';

import {
  MAX_DISTANCE_ABOVE_PEAK_SPEED_M,
  MAX_LOAD_PER_SECOND,
} from '../../src/bluetooth/tracker/sampleFilter';

/** [minimum, maximum]: what a live packet can hold. */
const COLUMN_RANGES = {
  elapsedS: [0, 65_535],
  speedMs: [0, 655],
  accelMs2: [-Infinity, Infinity],
  distanceM: [0, 1_677_721],
  hrBpm: [0, 255],
  playerLoad: [0, 1_677_721],
} as const;

type ColumnName = keyof typeof COLUMN_RANGES;

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;

export interface TraceRow {
  elapsedMs: number;
  speedMs: number;
  accelMs2: number;
  /** Cumulative. */
  distanceM: number;
  hrBpm: number | null;
  /** Cumulative. */
  playerLoad: number;
}

interface CsvRow {
  /** From 1, as in a spreadsheet. */
  rowNumber: number;
  cells: string[];
}

function buildCellError(rowNumber: number, column: ColumnName, problem: string): Error {
  return new RangeError(`Row ${rowNumber}, column ${column}: ${problem}`);
}

function readCsvRows(text: string): CsvRow[] {
  // Empty lines would mislead the delimiter detection, but they count towards row numbers.
  const { delimiter } = Papa.parse(text, { preview: 1, skipEmptyLines: 'greedy' }).meta;
  const { data, errors } = Papa.parse<string[]>(text.replaceAll('\r\n', '\n'), { delimiter });
  const [error] = errors;
  if (error) throw new RangeError(`Row ${(error.row ?? 0) + 1}: ${error.message}`);
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
}

function findColumnIndex({ rowNumber, cells }: CsvRow, column: ColumnName): number {
  const indexes = cells.flatMap((cell, index) =>
    cell.toLowerCase() === column.toLowerCase() ? [index] : [],
  );
  const [index] = indexes;
  if (index === undefined || indexes.length > 1) {
    throw buildCellError(
      rowNumber,
      column,
      `found ${indexes.length} times in the header, expected once`,
    );
  }
  return index;
}

function parseCell({ rowNumber, cells }: CsvRow, column: ColumnName, index: number): number {
  const text = cells[index] ?? '';
  if (!DECIMAL_PATTERN.test(text))
    throw buildCellError(rowNumber, column, `${JSON.stringify(text)} is not a number`);

  const value = Number(text.replace(',', '.'));
  const [min, max] = COLUMN_RANGES[column];
  if (value < min || value > max)
    throw buildCellError(rowNumber, column, `value is ${value}, expected ${min} to ${max}`);
  return value;
}

function createRowParser(header: CsvRow): (row: CsvRow) => TraceRow {
  const indexes: Record<ColumnName, number> = {
    elapsedS: findColumnIndex(header, 'elapsedS'),
    speedMs: findColumnIndex(header, 'speedMs'),
    accelMs2: findColumnIndex(header, 'accelMs2'),
    distanceM: findColumnIndex(header, 'distanceM'),
    hrBpm: findColumnIndex(header, 'hrBpm'),
    playerLoad: findColumnIndex(header, 'playerLoad'),
  };

  return (row) => {
    const columnCount = header.cells.length;
    if (row.cells.slice(columnCount).some((cell) => cell !== '')) {
      throw new RangeError(
        `Row ${row.rowNumber}, column ${columnCount + 1}: the header has only ${columnCount} columns`,
      );
    }
    const readValue = (column: ColumnName) => parseCell(row, column, indexes[column]);
    return {
      elapsedMs: Math.round(readValue('elapsedS') * 1000),
      speedMs: readValue('speedMs'),
      accelMs2: readValue('accelMs2'),
      distanceM: readValue('distanceM'),
      hrBpm: row.cells[indexes.hrBpm] ? readValue('hrBpm') : null,
      playerLoad: readValue('playerLoad'),
    };
  };
}

/** Rejects the counters whose packets the app would discard, since totals would omit them. */
function checkSequence(previous: TraceRow, row: TraceRow, rowNumber: number): void {
  if (row.elapsedMs <= previous.elapsedMs) {
    const problem = `value is ${row.elapsedMs / 1000}, expected more than the previous ${previous.elapsedMs / 1000}`;
    throw buildCellError(rowNumber, 'elapsedS', problem);
  }

  const secondCount = Math.max((row.elapsedMs - previous.elapsedMs) / 1000, 1);
  const maxIncreases = [
    ['distanceM', Math.floor((row.speedMs + MAX_DISTANCE_ABOVE_PEAK_SPEED_M) * secondCount)],
    ['playerLoad', Math.floor(MAX_LOAD_PER_SECOND * secondCount)],
  ] as const;
  for (const [column, maxIncrease] of maxIncreases) {
    const increase = row[column] - previous[column];
    if (increase >= 0 && increase <= maxIncrease) continue;
    const problem = `value is ${row[column]}, expected 0 to ${maxIncrease} more than the previous ${previous[column]}`;
    throw buildCellError(rowNumber, column, problem);
  }
}

/** Throws an error that names the row and column of the first malformed value. */
export function parseTrace(text: string): TraceRow[] {
  const [header = { rowNumber: 1, cells: [] }, ...csvRows] = readCsvRows(text);
  const parseRow = createRowParser(header);
  const rows: TraceRow[] = [];
  for (const csvRow of csvRows) {
    const row = parseRow(csvRow);
    const previousRow = rows.at(-1);
    if (previousRow) checkSequence(previousRow, row, csvRow.rowNumber);
    rows.push(row);
  }
  if (rows.length < 2)
    throw new RangeError(`Data row count is ${rows.length}, expected at least 2`);
  return rows;
}
