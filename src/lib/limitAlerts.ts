import type { Activity } from '../types/activity';
import type { Participant } from '../types/assignment';
import type { LiveSample, SampleSeries } from '../types/sample';
import type { AlertDismissal, Target } from '../types/target';
import { getActivityWindow } from './activities';
import { listParticipants } from './participants';
import { listSegments } from './segments';
import { evaluateTarget, listEffectiveTargets, type TargetProgress } from './targets';
import { computeTotals } from './totals';

interface LimitAlert extends TargetProgress {
  participant: Participant;
}

export function findDismissal(
  activity: Activity,
  participant: Participant,
  target: Target,
): AlertDismissal | undefined {
  return activity.alertDismissals.find(
    ({ participantKey, targetId }) => participantKey === participant.key && targetId === target.id,
  );
}

/** Null if `sample` holds no instantaneous reading of the target's metric. */
export function isSampleAboveTarget(sample: LiveSample | null, target: Target): boolean | null {
  const readings: Partial<Record<Target['metric'], number | null>> = {
    speed: sample?.peakSpeedMs,
    heartRate: sample?.hrBpm,
  };
  const reading = readings[target.metric] ?? null;
  return reading === null ? null : reading > target.value;
}

/** The exceeded limits that the user has not dismissed. */
export function listLimitAlerts(
  activity: Activity,
  seriesByRecordingId: Record<number, SampleSeries | undefined>,
): LimitAlert[] {
  return listParticipants(activity.assignments).flatMap((participant) => {
    const limits = listEffectiveTargets(activity.targets, participant.athleteId).filter(
      (target) => target.direction === 'max' && !findDismissal(activity, participant, target),
    );
    if (limits.length === 0) return [];

    const segments = listSegments(
      activity.recordings,
      participant.assignments,
      seriesByRecordingId,
    );
    const totals = computeTotals(segments, getActivityWindow(activity));
    return limits.flatMap((limit) => {
      const progress = evaluateTarget(limit, totals);
      return progress?.status === 'exceeded' ? [{ ...progress, participant }] : [];
    });
  });
}
