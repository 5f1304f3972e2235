import { listQueuedPeriods } from '../lib/syncQueue';
import type { AccountData } from '../store/accountData';
import type { CloudCollection } from '../types/services/cloud';
import type { Unsubscribe } from '../types/services/platform';
import type { LocalRecords } from './localRecords';

/** Attaching has no effect on a listener that is already attached. */
export interface CloudListeners {
  attachListListeners: () => void;
  attachPeriodListener: (activityId: string) => void;
  /** Keeps the listeners that can still receive a late validation result. */
  detachIdlePeriodListeners: () => void;
  detachAllListeners: () => void;
}

export function createCloudListeners(
  { services: { cloud }, user, installationId }: AccountData,
  records: LocalRecords,
  onFailure: () => void,
): CloudListeners {
  const listSubscriptions = new Map<string, Unsubscribe>();
  const periodSubscriptions = new Map<string, Unsubscribe>();

  function attachListener<Document>(
    subscriptions: Map<string, Unsubscribe>,
    key: string,
    collection: CloudCollection<Document>,
    onDocuments: (documents: Document[]) => void,
  ): void {
    if (subscriptions.has(key)) return;
    const unsubscribe = collection.subscribe(onDocuments, () => {
      subscriptions.delete(key);
      onFailure();
    });
    subscriptions.set(key, unsubscribe);
  }

  function isAwaitingResult(activityId: string): boolean {
    const activity = records.findActivity(activityId);
    if (!activity) return false;
    return listQueuedPeriods(activity, installationId).some(
      ({ attemptCount, failureReason }) =>
        attemptCount > 0 && (failureReason === null || failureReason === 'timeout'),
    );
  }

  return {
    attachListListeners() {
      const athletes = cloud.getAthleteCollection(user.id);
      const activities = cloud.getActivityCollection(user.id);
      attachListener(listSubscriptions, 'athletes', athletes, records.mergeAthletes);
      attachListener(listSubscriptions, 'activities', activities, records.mergeActivities);
    },
    attachPeriodListener(activityId) {
      const periods = cloud.getPeriodCollection(user.id, activityId);
      attachListener(periodSubscriptions, activityId, periods, (documents) =>
        records.mergePeriodResults(activityId, documents),
      );
    },
    detachIdlePeriodListeners() {
      for (const [activityId, unsubscribe] of periodSubscriptions) {
        if (isAwaitingResult(activityId)) continue;
        unsubscribe();
        periodSubscriptions.delete(activityId);
      }
    },
    detachAllListeners() {
      for (const subscriptions of [listSubscriptions, periodSubscriptions]) {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        subscriptions.clear();
      }
    },
  };
}
