import type { ClosedWindow, ExportData, ExportPeriod } from './exportData';

export interface Lap extends ClosedWindow {
  /** Undefined for the time before, between and after periods. */
  period: ExportPeriod | undefined;
}

/** Partitions the activity at every period edge, so each sample belongs to exactly one lap. */
export function listLaps({ activity, periods }: ExportData): Lap[] {
  const innerEdges = [...new Set(periods.flatMap(({ startAt, endAt }) => [startAt, endAt]))]
    .filter((edge) => edge > activity.startedAt && edge < activity.endedAt)
    .sort((first, second) => first - second);

  return [activity.startedAt, ...innerEdges].map((startAt, index) => {
    const endAt = innerEdges[index] ?? activity.endedAt;
    const period = periods.find((period) => period.startAt <= startAt && endAt <= period.endAt);
    return { startAt, endAt, period };
  });
}
