import Papa from 'papaparse';

/** Null is written as an empty field. */
type CsvValue = string | number | null;

/** The value of each column, by header, in column order. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvValue>;

const LINE_ENDING = '\r\n';
// Papa Parse's default pattern does not match text that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

function formatLines(lines: CsvValue[][]): string {
  if (lines.length === 0) return '';
  return (
    Papa.unparse(lines, { newline: LINE_ENDING, escapeFormulae: FORMULA_PREFIX }) + LINE_ENDING
  );
}

/** Starts with the byte-order mark, which identifies the file to spreadsheets as UTF-8. */
export function formatCsvHeader<Row>(columns: CsvColumns<Row>): string {
  return Papa.BYTE_ORDER_MARK + formatLines([Object.keys(columns)]);
}

export function formatCsvRows<Row>(columns: CsvColumns<Row>, rows: Row[]): string {
  const getters = Object.values(columns);
  return formatLines(rows.map((row) => getters.map((getValue) => getValue(row))));
}
