import { omitKey } from '../lib/records';
import type { AccountData } from '../store/accountData';
import { createSyncStore, type SyncStore, type SyncStoreState } from '../store/syncStore';
import type { Result } from '../types/result';
import { createCloudListeners } from './cloudListeners';
import { createConnection } from './connection';
import { createLocalRecords } from './localRecords';
import { subscribeToQueueChanges } from './queueChanges';
import { copyRemotePeriods } from './remotePeriods';
import { createRunScheduler } from './runScheduler';

type SyncFailure = 'failed' | 'offline' | 'signedOut';
export type SyncOutcome = 'synced' | SyncFailure;

/** Keeps the stores and the cloud consistent; see docs/sync.md. No method rejects. */
export interface SyncEngine {
  store: SyncStore;
  /** Sends every queued record, and resolves when the run has ended. */
  syncNow: () => Promise<SyncOutcome>;
  /** Like `syncNow` on a new connection. The outcome is that of the given period alone. */
  retryPeriod: (activityId: string, periodId: string) => Promise<SyncOutcome>;
  /** Reads the periods of an activity that another phone recorded into `activity.periods`. */
  loadRemotePeriods: (activityId: string) => Promise<Result<SyncFailure>>;
  dispose: () => void;
}

export function createSyncEngine(account: AccountData): SyncEngine {
  const { appLifecycle, auth, cloud, logger, network } = account.services;
  const store = createSyncStore();
  const connection = createConnection(cloud, store);
  const records = createLocalRecords(account, connection.isClosed);
  const listeners = createCloudListeners(account, records, () => scheduler.scheduleRetry());
  const context = { ...account, connection, listeners, records };
  const scheduler = createRunScheduler(context, store);
  let networkReportCount = 0;

  function updateAvailability(changes: Partial<SyncStoreState>): void {
    store.setState(changes);
    if (connection.isAvailable()) return;
    connection.interrupt();
    scheduler.cancelRetry();
  }

  function reconnectAndSync(): void {
    connection.reset();
    void scheduler.requestRun('all');
  }

  function handleNetworkChange(isOnline: boolean): void {
    const wasOnline = store.getState().isOnline;
    networkReportCount += 1;
    updateAvailability({ isOnline });
    if (isOnline && !wasOnline) reconnectAndSync();
  }

  async function readNetworkState(): Promise<void> {
    const reportCountAtStart = networkReportCount;
    try {
      const isOnline = await network.getIsOnline();
      const isCurrent = networkReportCount === reportCountAtStart && !connection.isClosed();
      if (isCurrent) handleNetworkChange(isOnline);
    } catch (error) {
      logger.logError('Reading the network state failed', error);
    }
  }

  function handleForeground(): void {
    reconnectAndSync();
    // A suspended app misses network events.
    void readNetworkState();
  }

  function handleUserChange(userId: string | null): void {
    const isAuthenticated = userId === account.user.id;
    updateAvailability({ isAuthenticated, needsSignIn: !isAuthenticated });
    if (isAuthenticated) void scheduler.requestRun('all');
    else listeners.detachAllListeners();
  }

  function clearFailure(recordId: string): void {
    const { failuresById } = store.getState();
    if (recordId in failuresById) store.setState({ failuresById: omitKey(failuresById, recordId) });
  }

  async function waitForAuthReport(): Promise<void> {
    await connection.waitUntil(store, () => {
      const { isAuthenticated, needsSignIn } = store.getState();
      return isAuthenticated || needsSignIn;
    });
  }

  /** An auth service that has not reported is waiting for the network, which counts as offline. */
  function classifyFailure(): SyncFailure {
    if (store.getState().needsSignIn) return 'signedOut';
    return connection.isAvailable() ? 'failed' : 'offline';
  }

  async function syncNow(): Promise<SyncOutcome> {
    await waitForAuthReport();
    return (await scheduler.requestRun('all')) ? 'synced' : classifyFailure();
  }

  void readNetworkState();
  const subscriptions = [
    network.onChange(handleNetworkChange),
    auth.onUserChange(handleUserChange),
    appLifecycle.onForeground(handleForeground),
    subscribeToQueueChanges(account, {
      onQueued: (scope) => void scheduler.requestRun(scope),
      onSettled: clearFailure,
    }),
  ];

  return {
    store,
    syncNow,
    async retryPeriod(activityId, periodId) {
      connection.reset();
      const outcome = await syncNow();
      return records.findPeriod(activityId, periodId)?.syncState === 'synced' ? 'synced' : outcome;
    },
    async loadRemotePeriods(activityId) {
      await waitForAuthReport();
      const { ok } = await copyRemotePeriods(context, activityId);
      return ok ? { ok } : { ok, code: classifyFailure() };
    },
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      connection.close();
      scheduler.cancelRetry();
      listeners.detachAllListeners();
    },
  };
}
