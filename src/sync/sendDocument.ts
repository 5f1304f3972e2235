import { isOriginalActivity } from '../lib/activities';
import { revisePeriod } from '../lib/periods';
import { hasUnsentChanges, isActivityQueued } from '../lib/syncQueue';
import type { CloudDocument } from '../types/cloudDocuments';
import type { CloudCollection } from '../types/services/cloud';
import { REFUSED, TIMEOUT } from './connection';
import { buildCloudActivity, buildCloudAthlete } from './outgoingDocuments';
import { UNSAVED, type SendResult, type SyncContext } from './syncContext';

/** Consecutive revision conflicts after which the document waits for the backoff timer. */
const MAX_CONFLICT_COUNT = 5;

interface DocumentSource<Document> {
  collection: CloudCollection<Document>;
  /** Null if the record has nothing to send. */
  buildDocument: () => Document | null;
  mergeDocuments: (documents: Document[]) => void;
  markNeverUploaded: () => void;
}

/** Writes the next revision. After a conflict, merges the server's copy and writes again. */
async function sendDocument<Document extends CloudDocument>(
  { connection, flushWrites }: SyncContext,
  { collection, buildDocument, mergeDocuments, markNeverUploaded }: DocumentSource<Document>,
): Promise<SendResult> {
  for (let conflictCount = 0; conflictCount < MAX_CONFLICT_COUNT; conflictCount += 1) {
    const document = buildDocument();
    if (!document) return { ok: true };
    if (!(await flushWrites())) return UNSAVED;

    const write = await connection.sendRequest(() => collection.writeDocument(document));
    if (write.ok) mergeDocuments([document]);
    if (write.ok || write.code !== 'refused') return write;

    const read = await connection.sendRequest(() => collection.readDocument(document.id));
    if (!read.ok) return read;
    const expectedRevision = document.revision - 1;
    const storedRevision = read.document?.revision ?? 0;
    if (storedRevision === expectedRevision) return REFUSED;
    if (storedRevision < expectedRevision) markNeverUploaded();
    if (read.document) mergeDocuments([read.document]);
  }
  return TIMEOUT;
}

export function sendAthlete(context: SyncContext, athleteId: string): Promise<SendResult> {
  const { records, services, user } = context;
  return sendDocument(context, {
    collection: services.cloud.getAthleteCollection(user.id),
    buildDocument() {
      const athlete = records.findAthlete(athleteId);
      return athlete && hasUnsentChanges(athlete) ? buildCloudAthlete(athlete) : null;
    },
    mergeDocuments: records.mergeAthletes,
    markNeverUploaded() {
      const athlete = records.findAthlete(athleteId);
      if (athlete) records.saveAthletes([{ ...athlete, revision: 0 }]);
    },
  });
}

/** Queues an activity that the server has lost, and its periods, for a new upload. */
export function markActivityNeverUploaded(
  { records, installationId }: SyncContext,
  activityId: string,
): void {
  const activity = records.findActivity(activityId);
  if (!activity || activity.revision === 0) return;

  const periods = isOriginalActivity(activity, installationId)
    ? activity.periods.flatMap((period) => revisePeriod([period], period.id, {}))
    : [];
  records.saveActivities([{ ...activity, revision: 0, cloudState: null, periods }]);
}

export function sendActivity(context: SyncContext, activityId: string): Promise<SendResult> {
  const { records, services, user, installationId } = context;
  return sendDocument(context, {
    collection: services.cloud.getActivityCollection(user.id),
    buildDocument() {
      const activity = records.findActivity(activityId);
      if (!activity || activity.isRemovedFromCloud) return null;
      if (!isActivityQueued(activity, installationId)) return null;
      return buildCloudActivity(activity, installationId);
    },
    mergeDocuments: records.mergeActivities,
    markNeverUploaded: () => markActivityNeverUploaded(context, activityId),
  });
}
