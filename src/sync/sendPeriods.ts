import { getNextPeriodIndex, revisePeriod } from '../lib/periods';
import { listQueuedPeriods } from '../lib/syncQueue';
import type { ClosedPeriod, Period } from '../types/period';
import { INTERRUPTED, REFUSED, type RequestResult } from './connection';
import { isSamePeriodVersion } from './merge';
import { buildCloudPeriod } from './outgoingDocuments';
import { readRemotePeriods } from './remotePeriods';
import { markActivityNeverUploaded } from './sendDocument';
import { UNSAVED, type SendResult, type SyncContext } from './syncContext';

function getQueuedPeriods(context: SyncContext, activityId: string): ClosedPeriod[] {
  const activity = context.records.findActivity(activityId);
  return activity ? listQueuedPeriods(activity, context.installationId) : [];
}

/** Undefined once `sent` has been synced or edited, or its activity has been deleted. */
function findQueuedRevision(context: SyncContext, sent: Period): Period | undefined {
  return getQueuedPeriods(context, sent.activityId).find(
    ({ id, revision }) => id === sent.id && revision === sent.revision,
  );
}

/** Counts an attempt for each queued period of the activity, and returns those periods. */
function startAttempt(context: SyncContext, activityId: string): ClosedPeriod[] {
  const queuedPeriods = getQueuedPeriods(context, activityId);
  const queuedIds = new Set(queuedPeriods.map(({ id }) => id));
  context.records.updatePeriods(activityId, (periods) =>
    periods.map((period) =>
      queuedIds.has(period.id) ? { ...period, attemptCount: period.attemptCount + 1 } : period,
    ),
  );
  return queuedPeriods;
}

function markFailed(context: SyncContext, sent: Period, reason: 'timeout' | 'refused'): void {
  const queuedPeriod = findQueuedRevision(context, sent);
  context.records.updatePeriods(sent.activityId, (periods) =>
    periods.map((period) =>
      period === queuedPeriod ? { ...period, syncState: 'failed', failureReason: reason } : period,
    ),
  );
}

/** Gives each period that failed with `duplicate-index` an index that is free on both sides. */
async function reindexDuplicates(context: SyncContext, activityId: string): Promise<RequestResult> {
  const duplicates = getQueuedPeriods(context, activityId).filter(
    (period) => period.failureReason === 'duplicate-index',
  );
  if (duplicates.length === 0) return { ok: true };

  const read = await readRemotePeriods(context, activityId);
  if (!read.ok) return read;
  for (const { id } of duplicates) {
    context.records.updatePeriods(activityId, (periods) =>
      revisePeriod(periods, id, { index: getNextPeriodIndex([...periods, ...read.documents]) }),
    );
  }
  return { ok: true };
}

/** Succeeds if the server's copies explain the refusal of `sent` and the phone has adapted. */
async function recoverFromRefusal(context: SyncContext, sent: Period): Promise<RequestResult> {
  const { connection, records, services, user } = context;
  const { id, activityId } = sent;
  const activityCollection = services.cloud.getActivityCollection(user.id);
  const periodCollection = services.cloud.getPeriodCollection(user.id, activityId);
  const [parentRead, periodRead] = await Promise.all([
    connection.sendRequest(() => activityCollection.readDocument(activityId)),
    connection.sendRequest(() => periodCollection.readDocument(id)),
  ]);
  if (!parentRead.ok) return parentRead;
  if (!periodRead.ok) return periodRead;

  if (parentRead.document) records.mergeActivities([parentRead.document]);
  else markActivityNeverUploaded(context, activityId);
  if (!findQueuedRevision(context, sent)) return { ok: true };

  const stored = periodRead.document;
  if (stored && isSamePeriodVersion(sent, stored)) {
    records.mergePeriodResults(activityId, [stored]);
    return { ok: true };
  }
  if (!stored || stored.revision <= sent.revision) return REFUSED;

  // Only this phone writes the period, so its storage was restored from a backup.
  records.updatePeriods(activityId, (periods) =>
    periods.map((period) =>
      period.id === id ? { ...period, revision: stored.revision + 1 } : period,
    ),
  );
  return { ok: true };
}

function isAwaitingResult(context: SyncContext, sent: Period): boolean {
  const reason = findQueuedRevision(context, sent)?.failureReason;
  return reason === null || reason === 'timeout' || reason === 'refused';
}

/** Writes the period, then waits until the period listener has merged the validation result. */
async function sendPeriod(context: SyncContext, period: ClosedPeriod): Promise<RequestResult> {
  const { connection, services, stores, user } = context;
  const collection = services.cloud.getPeriodCollection(user.id, period.activityId);
  const document = buildCloudPeriod(period, user.id);

  let result = await connection.sendRequest(() => collection.writeDocument(document));
  if (!result.ok && result.code === 'refused') result = await recoverFromRefusal(context, period);
  if (result.ok) {
    const hasResult = () => !isAwaitingResult(context, period);
    result = await connection.waitUntil(stores.activities, hasResult);
  }
  if (!result.ok && result.code !== 'interrupted') markFailed(context, period, result.code);
  return result.ok && findQueuedRevision(context, period) ? REFUSED : result;
}

/** Records a failed attempt for periods that cannot be sent because their activity was not. */
export function failQueuedPeriods(
  context: SyncContext,
  activityId: string,
  reason: 'timeout' | 'refused',
): void {
  for (const period of startAttempt(context, activityId)) markFailed(context, period, reason);
}

export async function sendQueuedPeriods(
  context: SyncContext,
  activityId: string,
): Promise<SendResult[]> {
  const reindexing = await reindexDuplicates(context, activityId);
  if (!context.connection.isAvailable()) return [INTERRUPTED];
  const periods = startAttempt(context, activityId);
  if (periods.length === 0) return [];

  context.listeners.attachPeriodListener(activityId);
  // A revision is stored before it is sent, so a crash cannot reuse it for different content.
  if (!(await context.flushWrites())) return [UNSAVED];
  const results = await Promise.all(periods.map((period) => sendPeriod(context, period)));
  return [reindexing, ...results];
}
