import { isOriginalActivity } from '../lib/activities';
import { indexBy } from '../lib/records';
import { hasUnsentChanges, isActivityQueued } from '../lib/syncQueue';
import type { AccountData } from '../store/accountData';
import type { Activity } from '../types/activity';
import type { Unsubscribe } from '../types/services/platform';
import { hasEqualJson } from './merge';
import { buildCloudActivity } from './outgoingDocuments';
import type { RunScope } from './sendQueue';

interface QueueListeners {
  onQueued: (scope: RunScope) => void;
  /** The athlete or activity changed and has nothing to send. */
  onSettled: (recordId: string) => void;
}

/** Rows are immutable, so an unchanged row costs one reference comparison. */
function listChangedRows<Row extends { id: string }>(
  rowsById: Record<string, Row>,
  previousRowsById: Record<string, Row>,
): Row[] {
  return Object.values(rowsById).filter((row) => row !== previousRowsById[row.id]);
}

/** True if a period that the server may hold has a new revision. */
function hasRevisedSentPeriod(activity: Activity, previous: Activity): boolean {
  const periodsById = indexBy(activity.periods, ({ id }) => id);
  return previous.periods.some(({ id, revision, attemptCount, syncState }) => {
    const wasSent = attemptCount > 0 || syncState !== 'pending';
    return wasSent && (periodsById[id]?.revision ?? 0) > revision;
  });
}

/** False for a change to fields that stay on the phone, which must not resend a failed write. */
function hasNewDocument(activity: Activity, previous: Activity, installationId: string): boolean {
  if (!isActivityQueued(previous, installationId)) return true;
  return !hasEqualJson(
    buildCloudActivity(activity, installationId),
    buildCloudActivity(previous, installationId),
  );
}

/** Reports the store changes that are sent without waiting for Sync. */
export function subscribeToQueueChanges(
  { stores, installationId }: AccountData,
  { onQueued, onSettled }: QueueListeners,
): Unsubscribe {
  function reportActivityChange(activity: Activity, previous: Activity | undefined): void {
    if (!isActivityQueued(activity, installationId)) onSettled(activity.id);
    else if (!previous || hasNewDocument(activity, previous, installationId)) onQueued('documents');

    const ownsPeriods = isOriginalActivity(activity, installationId);
    if (ownsPeriods && previous && hasRevisedSentPeriod(activity, previous)) onQueued('all');
  }

  const unsubscribeAthletes = stores.athletes.subscribe((state, previousState) => {
    for (const athlete of listChangedRows(state.athletesById, previousState.athletesById)) {
      if (hasUnsentChanges(athlete)) onQueued('documents');
      else onSettled(athlete.id);
    }
  });
  const unsubscribeActivities = stores.activities.subscribe((state, previousState) => {
    for (const activity of listChangedRows(state.activitiesById, previousState.activitiesById)) {
      reportActivityChange(activity, previousState.activitiesById[activity.id]);
    }
  });
  return () => {
    unsubscribeAthletes();
    unsubscribeActivities();
  };
}
