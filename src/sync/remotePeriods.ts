import { isOriginalActivity } from '../lib/activities';
import type { CloudPeriod } from '../types/cloudDocuments';
import { periodSchema } from '../types/period';
import type { RequestResult } from './connection';
import { hasEqualJson } from './merge';
import type { SyncContext } from './syncContext';

export function readRemotePeriods(
  { connection, services, user }: SyncContext,
  activityId: string,
): Promise<RequestResult<{ documents: CloudPeriod[] }>> {
  const collection = services.cloud.getPeriodCollection(user.id, activityId);
  return connection.sendRequest(collection.readDocuments);
}

/** Replaces the periods of an activity that another phone recorded. No effect on any other. */
export async function copyRemotePeriods(
  context: SyncContext,
  activityId: string,
): Promise<RequestResult> {
  const read = await readRemotePeriods(context, activityId);
  if (!read.ok) return read;

  const activity = context.records.findActivity(activityId);
  if (activity?.deletedAt === null && !isOriginalActivity(activity, context.installationId)) {
    const periods = read.documents
      .map((document) => periodSchema.parse({ ...document, attemptCount: 0 }))
      .sort((first, second) => first.index - second.index);
    if (!hasEqualJson(periods, activity.periods)) {
      context.records.saveActivities([{ ...activity, periods }]);
    }
  }
  return { ok: true };
}

/** Deletes the period documents under a stored activity tombstone, then removes the local row. */
export async function finishActivityDeletion(
  context: SyncContext,
  activityId: string,
): Promise<RequestResult> {
  const { connection, records, services, user } = context;
  const read = await readRemotePeriods(context, activityId);
  if (!read.ok) return read;

  const collection = services.cloud.getPeriodCollection(user.id, activityId);
  const deletions = await Promise.all(
    read.documents.map(({ id }) => connection.sendRequest(() => collection.deleteDocument(id))),
  );
  const failure = deletions.find((deletion) => !deletion.ok);
  if (failure) return failure;

  records.removeActivity(activityId);
  return { ok: true };
}
