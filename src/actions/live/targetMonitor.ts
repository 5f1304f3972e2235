import { getActivityWindow } from '../../lib/activities';
import { findDismissal, isSampleAboveTarget } from '../../lib/limitAlerts';
import { listActiveParticipants } from '../../lib/participants';
import { findLatestSample, listAssignedRecordings, listSegments } from '../../lib/segments';
import { evaluateTarget, listEffectiveTargets } from '../../lib/targets';
import { computeTotals } from '../../lib/totals';
import type { AccountData } from '../../store/accountData';
import type { Activity } from '../../types/activity';
import type { Participant } from '../../types/assignment';
import type { Recording } from '../../types/recording';
import type { Unsubscribe } from '../../types/services/platform';
import type { Target } from '../../types/target';
import { getLiveActivities } from '../activities/activityQueries';

interface MonitoredParticipant {
  activity: Activity;
  participant: Participant;
  recordings: Recording[];
  targets: Target[];
}

interface TargetState {
  /** Met, or exceeded, at any time in the activity. */
  isCrossed: boolean;
  /** The latest instantaneous reading is above the target. */
  isAbove: boolean;
}

function listMonitoredParticipants(account: AccountData): MonitoredParticipant[] {
  return getLiveActivities(account)
    .flatMap((activity) =>
      listActiveParticipants(activity.assignments).map((participant) => ({
        activity,
        participant,
        recordings: listAssignedRecordings(activity.recordings, participant.assignments),
        targets: listEffectiveTargets(activity.targets, participant.athleteId),
      })),
    )
    .filter(({ targets }) => targets.length > 0);
}

/** Plays one haptic when a sample crosses a target, and reopens a dismissed alert on a new breach. */
export function startTargetMonitor(account: AccountData): Unsubscribe {
  const { services, stores } = account;
  const statesByKey = new Map<string, TargetState>();
  let monitoredParticipants: MonitoredParticipant[] = [];

  /** Returns the targets that were crossed, or exceeded again, since the previous call. */
  function updateTargetStates({
    activity,
    participant,
    recordings,
    targets,
  }: MonitoredParticipant): Target[] {
    const segments = listSegments(
      recordings,
      participant.assignments,
      stores.samples.getState().seriesByRecordingId,
    );
    const totals = computeTotals(segments, getActivityWindow(activity));
    const latestSample = findLatestSample(segments);

    const crossedTargets: Target[] = [];
    for (const target of targets) {
      const key = `${participant.key}/${target.id}`;
      const previous = statesByKey.get(key) ?? { isCrossed: false, isAbove: false };
      const status = evaluateTarget(target, totals)?.status;
      const isCrossed = status === 'met' || status === 'exceeded';
      const isAbove = isSampleAboveTarget(latestSample, target) ?? previous.isAbove;
      statesByKey.set(key, { isCrossed, isAbove });

      const isRepeatBreach =
        isAbove && !previous.isAbove && findDismissal(activity, participant, target);
      if ((isCrossed && !previous.isCrossed) || isRepeatBreach) crossedTargets.push(target);
    }
    return crossedTargets;
  }

  function reportCrossing({ activity, participant }: MonitoredParticipant, target: Target): void {
    services.haptics.playFeedback(target.direction === 'min' ? 'targetMet' : 'limitExceeded');
    const dismissal = findDismissal(activity, participant, target);
    if (!dismissal) return;
    stores.activities.getState().updateActivity(activity.id, (current) => ({
      ...current,
      alertDismissals: current.alertDismissals.filter((other) => other !== dismissal),
    }));
  }

  /** A crossing found here comes from a restart or an edit, not from a sample, so it is silent. */
  function refreshParticipants(): void {
    monitoredParticipants = listMonitoredParticipants(account);
    monitoredParticipants.forEach(updateTargetStates);
  }

  refreshParticipants();
  const unsubscribeActivities = stores.activities.subscribe(refreshParticipants);
  const unsubscribeSamples = stores.samples.subscribe((state, previousState) => {
    const hasChanged = ({ id }: Recording) =>
      state.seriesByRecordingId[id] !== previousState.seriesByRecordingId[id];
    for (const monitored of monitoredParticipants) {
      if (!monitored.recordings.some(hasChanged)) continue;
      for (const target of updateTargetStates(monitored)) reportCrossing(monitored, target);
    }
  });

  return () => {
    unsubscribeActivities();
    unsubscribeSamples();
  };
}
