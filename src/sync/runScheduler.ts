import { getBackoffDelayMs } from '../lib/backoff';
import { hasUnsentChanges, isActivityQueued } from '../lib/syncQueue';
import type { SyncStore, SyncStoreState } from '../store/syncStore';
import { TIMEOUT } from './connection';
import { sendQueue, type RunResult, type RunScope } from './sendQueue';
import type { SyncContext } from './syncContext';

export const SYNC_BACKOFF = { initialDelayMs: 4_000, maxDelayMs: 120_000 };

interface RunScheduler {
  /**
   * Starts a run, or schedules one more after the run in progress. Resolves when no run is left:
   * true if every attempted record was accepted.
   */
  requestRun: (scope: RunScope) => Promise<boolean>;
  scheduleRetry: () => void;
  cancelRetry: () => void;
}

function isTransientFailure(result: RunResult): boolean {
  return !result.ok && (result.code === 'timeout' || result.code === 'unsaved');
}

export function createRunScheduler(context: SyncContext, store: SyncStore): RunScheduler {
  const { connection, listeners, records, services, stores, installationId } = context;
  let requestedScope: RunScope | null = null;
  let activeRuns: Promise<boolean> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  function scheduleRetry(): void {
    if (retryTimer !== undefined || !connection.isAvailable()) return;
    retryCount += 1;
    const jitterFactor = 0.5 + Math.random() / 2;
    const delayMs = getBackoffDelayMs(retryCount, SYNC_BACKOFF) * jitterFactor;
    retryTimer = setTimeout(() => void requestRun('all'), delayMs);
  }

  function isRecordQueued(recordId: string): boolean {
    const athlete = records.findAthlete(recordId);
    if (athlete) return hasUnsentChanges(athlete);
    const activity = records.findActivity(recordId);
    return activity !== undefined && isActivityQueued(activity, installationId);
  }

  function publishFailures(results: RunResult[]): void {
    const failuresById: SyncStoreState['failuresById'] = {};
    for (const result of results) {
      if (result.ok || result.recordId === undefined || !isRecordQueued(result.recordId)) continue;
      if (result.code === 'timeout' || result.code === 'refused') {
        failuresById[result.recordId] = result.code;
      }
    }
    store.setState({ failuresById });
  }

  async function executeRun(scope: RunScope): Promise<RunResult[]> {
    if (scope === 'all') cancelRetry();
    listeners.attachListListeners();
    const results = await sendQueue(context, scope).catch((error: unknown) => {
      // A store subscriber can throw into the run. The queue is intact, so the run is repeated.
      services.logger.logError(`Sync run with scope ${scope} failed`, error);
      return [TIMEOUT];
    });
    if (connection.isClosed()) return results;

    listeners.detachIdlePeriodListeners();
    publishFailures(results);
    if (results.some(isTransientFailure)) scheduleRetry();
    if (results.length > 0 && results.every((result) => result.ok)) {
      retryCount = 0;
      stores.settings.getState().updateSettings({ lastSyncedAt: services.clock.getTime() });
    }
    return results;
  }

  async function executeRequestedRuns(): Promise<boolean> {
    // Lets the action that requested the run finish its other store updates first.
    await Promise.resolve();
    let hasDocumentFailure = false;
    let hasPeriodFailure = false;
    while (requestedScope !== null && connection.isAvailable()) {
      const scope = requestedScope;
      requestedScope = null;
      const failures = (await executeRun(scope)).filter((result) => !result.ok);
      hasDocumentFailure = failures.some(({ recordId }) => recordId !== undefined);
      if (scope === 'all') hasPeriodFailure = failures.some(({ recordId }) => !recordId);
    }
    activeRuns = null;
    if (!connection.isClosed()) store.setState({ isSyncing: false });
    return connection.isAvailable() && !hasDocumentFailure && !hasPeriodFailure;
  }

  function requestRun(scope: RunScope): Promise<boolean> {
    if (!connection.isAvailable()) return Promise.resolve(false);
    if (requestedScope !== 'all') requestedScope = scope;
    if (activeRuns === null) {
      activeRuns = executeRequestedRuns();
      store.setState({ isSyncing: true });
    }
    return activeRuns;
  }

  return { requestRun, scheduleRetry, cancelRetry };
}
