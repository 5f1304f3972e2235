/**
 * Rounds to two decimals. Rounding to six first, as `computeTotals` does, makes a running total
 * and the summary's total agree when floating-point error puts them on opposite sides of a tie.
 */
export function roundValue(value: number | null): number | null {
  return value === null ? null : Math.round(Math.round(value * 1e6) / 1e4) / 100;
}

/** ISO 8601 in UTC, with milliseconds. */
export function formatUtcTime(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

export function getElapsedSeconds(startAt: number, endAt: number): number {
  return Math.round(endAt - startAt) / 1000;
}
