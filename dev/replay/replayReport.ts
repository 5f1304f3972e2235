import { listVisiblePeriods } from '../../src/lib/periods';
import { isRecordingStarted, listSegments } from '../../src/lib/segments';
import { computeTotals } from '../../src/lib/totals';
import type { AccountData } from '../../src/store/accountData';
import type { Activity } from '../../src/types/activity';
import type { SampleSegment, TimeWindow, Totals } from '../../src/types/sample';

type WindowReport = { durationS: number } & Omit<Totals, 'metresPerMinute'>;

export interface ReplayReport {
  activity: WindowReport;
  periods: WindowReport[];
}

/** The resolution of a tracker's counters. */
function roundToTenth(value: number | null): number | null {
  return value === null ? null : Math.round(value * 10) / 10;
}

function buildWindowReport(segments: SampleSegment[], window: TimeWindow): WindowReport {
  const totals = computeTotals(segments, window);
  return {
    durationS: ((window.endAt ?? window.startAt) - window.startAt) / 1000,
    distanceM: roundToTenth(totals.distanceM),
    hsDistanceM: roundToTenth(totals.hsDistanceM),
    maxSpeedMs: totals.maxSpeedMs,
    playerLoad: roundToTenth(totals.playerLoad),
    accelCount: totals.accelCount,
    maxHrBpm: totals.maxHrBpm,
  };
}

/** The athlete's totals, read from the ended activity's files. `traceStartAt` is trace time 0. */
export async function buildReplayReport(
  account: AccountData,
  activity: Activity,
  traceStartAt: number,
): Promise<ReplayReport> {
  const lease = account.samples.acquireLease(activity.recordings.filter(isRecordingStarted));
  if (!(await lease.loaded))
    throw new Error(`Reading the samples of activity ${activity.id} failed`);
  const { seriesByRecordingId } = account.stores.samples.getState();
  const segments = listSegments(activity.recordings, activity.assignments, seriesByRecordingId);
  lease.release();
  return {
    activity: buildWindowReport(segments, { startAt: traceStartAt, endAt: activity.endedAt }),
    periods: listVisiblePeriods(activity.periods).map((period) =>
      buildWindowReport(segments, period),
    ),
  };
}
