import type { Activity } from '../types/activity';
import type { Participant } from '../types/assignment';
import type { SampleSeries, TimeWindow, Totals } from '../types/sample';
import { listParticipants } from './participants';
import { hasSampleGap } from './sampleGaps';
import { listSegments } from './segments';
import { evaluateTarget, listEffectiveTargets, type TargetProgress } from './targets';
import { computeTotals } from './totals';

export interface SummaryRow {
  participant: Participant;
  totals: Totals;
  /** The participant's least fulfilled target. Null without a measured one, and for part of an activity. */
  worstTarget: TargetProgress | null;
  hasGaps: boolean;
}

export interface ActivitySummary {
  rows: SummaryRow[];
  averageDistanceM: number | null;
  averageMetresPerMinute: number | null;
  /** Participants with at least one measured target. */
  targetedCount: number;
  /** Participants who met every minimum and exceeded no maximum. */
  fulfilledCount: number;
}

function isTargetFulfilled({ status }: TargetProgress): boolean {
  return status === 'met' || status === 'withinLimit';
}

function findWorstTarget(progresses: TargetProgress[]): TargetProgress | null {
  const unmetTargets = progresses
    .filter(({ status }) => status === 'inProgress')
    .sort((first, second) => first.progressPct - second.progressPct);
  return (
    progresses.find(({ status }) => status === 'exceeded') ??
    unmetTargets[0] ??
    progresses.find(({ status }) => status === 'met') ??
    progresses[0] ??
    null
  );
}

/** Leaves out values that were not measured. */
function computeAverage(values: (number | null)[]): number | null {
  const measuredValues = values.filter((value) => value !== null);
  if (measuredValues.length === 0) return null;
  return measuredValues.reduce((sum, value) => sum + value) / measuredValues.length;
}

export function buildActivitySummary(
  activity: Activity,
  seriesByRecordingId: Record<number, SampleSeries | undefined>,
  window: TimeWindow,
): ActivitySummary {
  const isWholeActivity =
    window.startAt === activity.startedAt && window.endAt === activity.endedAt;
  const rows = listParticipants(activity.assignments).map((participant): SummaryRow => {
    const segments = listSegments(
      activity.recordings,
      participant.assignments,
      seriesByRecordingId,
    );
    const totals = computeTotals(segments, window);
    const targets = isWholeActivity
      ? listEffectiveTargets(activity.targets, participant.athleteId)
      : [];
    return {
      participant,
      totals,
      worstTarget: findWorstTarget(
        targets.flatMap((target) => evaluateTarget(target, totals) ?? []),
      ),
      hasGaps: participant.assignments.some((assignment) =>
        hasSampleGap(
          listSegments(activity.recordings, [assignment], seriesByRecordingId),
          assignment,
          window,
        ),
      ),
    };
  });
  const worstTargets = rows.flatMap(({ worstTarget }) => worstTarget ?? []);

  return {
    rows,
    averageDistanceM: computeAverage(rows.map(({ totals }) => totals.distanceM)),
    averageMetresPerMinute: computeAverage(rows.map(({ totals }) => totals.metresPerMinute)),
    targetedCount: worstTargets.length,
    fulfilledCount: worstTargets.filter(isTargetFulfilled).length,
  };
}
