import type { Activity } from '../types/activity';
import type { Period } from '../types/period';
import { normalizeDigits } from './numbers';
import { listVisiblePeriods, MIN_PERIOD_DURATION_MS } from './periods';

export interface PeriodTimes {
  startAt: number;
  endAt: number;
}

export type PeriodTimesErrorCode =
  'outside-activity' | 'too-short' | 'start-overlaps' | 'end-overlaps';

export function findPeriodTimesError(
  activity: Activity,
  periodId: string,
  { startAt, endAt }: PeriodTimes,
): PeriodTimesErrorCode | null {
  if (startAt < activity.startedAt || Math.max(startAt, endAt) > (activity.endedAt ?? Infinity))
    return 'outside-activity';
  if (endAt - startAt < MIN_PERIOD_DURATION_MS) return 'too-short';

  const overlappingPeriod = listVisiblePeriods(activity.periods).find(
    (period) =>
      period.id !== periodId && period.startAt < endAt && startAt < (period.endAt ?? Infinity),
  );
  if (!overlappingPeriod) return null;
  return overlappingPeriod.startAt <= startAt ? 'start-overlaps' : 'end-overlaps';
}

/** Parses "12" (minutes), "12:30" or "1:12:30" to milliseconds. Null for any other text. */
export function parseElapsedTime(text: string): number | null {
  const compactText = normalizeDigits(text)
    .trim()
    .replace(/\s*:\s*/g, ':');
  if (!/^\d{1,4}(:[0-5]?\d){0,2}$/.test(compactText)) return null;

  const parts = compactText.split(':').map(Number);
  const total = parts.reduce((sum, part) => sum * 60 + part);
  return total * (parts.length === 1 ? 60_000 : 1_000);
}

/**
 * Converts a whole-second offset to a timestamp. Users see edges rounded down to the second, so an
 * offset that matches the period's own edge, or the edge that it would touch, means that exact edge.
 */
export function resolvePeriodEdge(
  activity: Activity,
  period: Period,
  edge: keyof PeriodTimes,
  offsetMs: number,
): number {
  const timestamp = activity.startedAt + offsetMs;
  const oppositeEdge = edge === 'startAt' ? 'endAt' : 'startAt';
  const otherPeriods = listVisiblePeriods(activity.periods).filter(({ id }) => id !== period.id);
  const exactEdges = [
    period[edge],
    ...otherPeriods.map((otherPeriod) => otherPeriod[oppositeEdge]),
    activity.endedAt,
  ];
  return (
    exactEdges.find(
      (exactEdge) => exactEdge !== null && exactEdge >= timestamp && exactEdge < timestamp + 1_000,
    ) ?? timestamp
  );
}
