import pLimit from 'p-limit';

import { listPeriodQueue, listQueuedActivities, listQueuedAthletes } from '../lib/syncQueue';
import { INTERRUPTED, MAX_CONCURRENT_REQUESTS } from './connection';
import { buildCloudProfile } from './outgoingDocuments';
import { finishActivityDeletion } from './remotePeriods';
import { sendActivity, sendAthlete } from './sendDocument';
import { failQueuedPeriods, sendQueuedPeriods } from './sendPeriods';
import type { SendResult, SyncContext } from './syncContext';

/** `documents` is the profile, athletes and activities; `all` adds periods. */
export type RunScope = 'documents' | 'all';

/** `recordId` is set on the result for an athlete or activity. */
export type RunResult = SendResult & { recordId?: string };

/** The first run without a failure sets `lastSyncedAt`; until then each run writes the profile. */
async function sendProfile({ connection, services, stores, user }: SyncContext) {
  if (stores.settings.getState().settings.lastSyncedAt !== null) return [];
  return [await connection.sendRequest(() => services.cloud.writeProfile(buildCloudProfile(user)))];
}

async function syncAthlete(context: SyncContext, athleteId: string): Promise<RunResult> {
  return { ...(await sendAthlete(context, athleteId)), recordId: athleteId };
}

async function syncActivityDocument(context: SyncContext, activityId: string): Promise<RunResult> {
  let result = await sendActivity(context, activityId);
  const activity = context.records.findActivity(activityId);
  if (activity?.isRemovedFromCloud && activity.deletedAt !== null) {
    result = await finishActivityDeletion(context, activityId);
  }
  return { ...result, recordId: activityId };
}

async function syncActivity(
  context: SyncContext,
  activityId: string,
  scope: RunScope,
): Promise<RunResult[]> {
  if (!context.connection.isAvailable()) return [INTERRUPTED];
  const result = await syncActivityDocument(context, activityId);
  if (scope === 'documents') return [result];

  // The rules need only a stored parent, so a refused edit of the activity blocks no period.
  const isStored = context.records.findActivity(activityId)?.revision !== 0;
  if (result.ok || (result.code === 'refused' && isStored)) {
    return [result, ...(await sendQueuedPeriods(context, activityId))];
  }
  if (result.code === 'timeout' || result.code === 'refused') {
    failQueuedPeriods(context, activityId, result.code);
  }
  return [result];
}

/** Makes one attempt for each queued record in `scope`. The result is empty if none is queued. */
export async function sendQueue(context: SyncContext, scope: RunScope): Promise<RunResult[]> {
  const { stores, installationId } = context;
  const { athletesById } = stores.athletes.getState();
  const { activitiesById } = stores.activities.getState();
  const periodQueue = scope === 'all' ? listPeriodQueue(activitiesById, installationId) : [];
  const activityIds = new Set([
    ...periodQueue.map(({ activity }) => activity.id),
    ...listQueuedActivities(activitiesById, installationId).map(({ id }) => id),
  ]);
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);

  const results = await Promise.all([
    sendProfile(context),
    ...listQueuedAthletes(athletesById).map(({ id }) => syncAthlete(context, id)),
    ...[...activityIds].map((id) => limitConcurrency(() => syncActivity(context, id, scope))),
  ]);
  return results.flat();
}
