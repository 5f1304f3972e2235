import type { AccountData } from '../store/accountData';
import { createWatchStore, type WatchStore } from '../store/watchStore';
import { isActivityPhase } from '../types/watchSnapshot';
import { createDeadlineTimer, hasElapsed } from './deadlineTimer';
import { createSnapshotSender } from './snapshotSender';
import { createSnapshotSource } from './snapshotSource';

const ACTIVITY_INTERVAL_MS = 1_000;
/** Outside an activity, a snapshot only keeps the pairing status current. */
const HEARTBEAT_INTERVAL_MS = 15_000;

export interface WatchRelay {
  /** The pairing status for Settings. */
  store: WatchStore;
  /** Unlinks the watch and stops sending. */
  dispose: () => void;
}

/** Sends the wearer's data to the paired watch until `dispose` is called. */
export function startWatchRelay(account: AccountData): WatchRelay {
  const { services, stores } = account;
  const { clock } = services;
  const store = createWatchStore(services.watch.kind);
  const source = createSnapshotSource(account);
  const publishTimer = createDeadlineTimer(clock);
  const sender = createSnapshotSender(services, (result, { alert }) => {
    if (!result.ok) return store.setState({ status: result.code });
    if (alert) source.acknowledgeAlert(alert.id);
    store.setState({ status: 'connected', lastAcknowledgedAt: clock.getTime() });
  });
  let isPublishRequested = false;
  let isDisposed = false;

  function publishSnapshot(): void {
    isPublishRequested = false;
    if (isDisposed) return;

    const snapshot = source.buildNextSnapshot();
    // Aligned to the clock, because accumulated timer latency would make the period clock skip.
    const delayMs = isActivityPhase(snapshot.phase)
      ? ACTIVITY_INTERVAL_MS - (clock.getTime() % ACTIVITY_INTERVAL_MS)
      : HEARTBEAT_INTERVAL_MS;
    publishTimer.schedule(requestPublish, delayMs);
    sender.queueSnapshot(snapshot);
  }

  /** Publishes in a microtask: once for all writes of an action, and outside its call stack. */
  function requestPublish(): void {
    if (isPublishRequested) return;
    isPublishRequested = true;
    Promise.resolve()
      .then(publishSnapshot)
      .catch((error) => services.logger.logError('Publishing a watch snapshot failed', error));
  }

  function handleDataChange(): void {
    if (source.updateWearer()) requestPublish();
  }

  function handleSettingsChange(): void {
    source.updateWearer();
    requestPublish();
  }

  function handlePacket(): void {
    const now = clock.getTime();
    if (source.hasPhaseChanged(now)) requestPublish();
    publishTimer.checkDeadline(now);
    sender.checkDeadline(now);
  }

  function handleLinkChange(): void {
    sender.resetDelays();
    requestPublish();
  }

  function handleForeground(): void {
    // No heartbeat runs while the app is suspended, so `connected` may be out of date.
    const { status, lastAcknowledgedAt } = store.getState();
    const isOutdated = hasElapsed(HEARTBEAT_INTERVAL_MS, lastAcknowledgedAt ?? 0, clock.getTime());
    if (status === 'connected' && isOutdated) store.setState({ status: 'checking' });
    handleLinkChange();
  }

  const subscriptions = [
    stores.activities.subscribe(handleDataChange),
    stores.athletes.subscribe(handleDataChange),
    stores.settings.subscribe(handleSettingsChange),
    stores.bluetooth.subscribe(handlePacket),
    services.watch.onChange(handleLinkChange),
    services.appLifecycle.onForeground(handleForeground),
  ];
  handleSettingsChange();

  return {
    store,
    dispose() {
      if (isDisposed) return;
      isDisposed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      publishTimer.cancel();
      sender.close(source.buildUnlinkedSnapshot());
      source.dispose();
    },
  };
}
