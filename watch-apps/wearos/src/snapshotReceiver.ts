import { z } from 'zod';

import type { Services } from '../../../src/types/services';
import type { Unsubscribe } from '../../../src/types/services/platform';
import type { PhoneLink } from '../../../src/types/services/watch';
import {
  isActivityPhase,
  WATCH_SNAPSHOT_VERSION,
  watchSnapshotSchema,
  type WatchAlert,
  type WatchSnapshot,
} from '../../../src/types/watchSnapshot';
import type { DisplayStore } from './displayStore';

const STALE_TIMEOUT_MS = 5_000;
const ALERT_DURATION_MS = 4_000;
/** Lets the screen turn off when the phone stops sending in the middle of an activity. */
const KEEP_AWAKE_TIMEOUT_MS = 10 * 60_000;

const versionSchema = z.object({ version: z.number() });

export interface WatchServices extends Pick<
  Services,
  'appLifecycle' | 'haptics' | 'keepAwake' | 'logger'
> {
  phoneLink: PhoneLink;
}

type TimeoutId = ReturnType<typeof setTimeout> | undefined;

function isOutOfOrder(snapshot: WatchSnapshot, previous: WatchSnapshot): boolean {
  return (
    snapshot.launchId === previous.launchId && snapshot.sequenceNumber < previous.sequenceNumber
  );
}

function findNewAlert(snapshot: WatchSnapshot, previous: WatchSnapshot): WatchAlert | undefined {
  const isRepeated =
    snapshot.launchId === previous.launchId && snapshot.alert?.id === previous.alert?.id;
  return isRepeated ? undefined : snapshot.alert;
}

/** Writes the phone's snapshots to `store` until the returned function is called. */
export function startSnapshotReceiver(services: WatchServices, store: DisplayStore): Unsubscribe {
  const { appLifecycle, haptics, keepAwake, logger, phoneLink } = services;
  let staleTimeoutId: TimeoutId;
  let alertTimeoutId: TimeoutId;
  let keepAwakeTimeoutId: TimeoutId;
  let releaseLock: (() => void) | null = null;

  function releaseKeepAwake(): void {
    clearTimeout(keepAwakeTimeoutId);
    releaseLock?.();
    releaseLock = null;
  }

  function renewKeepAwake(): void {
    clearTimeout(keepAwakeTimeoutId);
    keepAwakeTimeoutId = setTimeout(releaseKeepAwake, KEEP_AWAKE_TIMEOUT_MS);
    releaseLock ??= keepAwake.acquireLock();
  }

  function showAlert(alert: WatchAlert): void {
    haptics.playFeedback(alert.status === 'met' ? 'targetMet' : 'limitExceeded');
    store.setState({ alert });
    clearTimeout(alertTimeoutId);
    alertTimeoutId = setTimeout(() => store.setState({ alert: null }), ALERT_DURATION_MS);
  }

  function applySnapshot(snapshot: WatchSnapshot): void {
    const previous = store.getState().snapshot;
    if (previous && isOutOfOrder(snapshot, previous)) return;

    store.setState({ snapshot, isStale: false, isUpdateRequired: false });
    clearTimeout(staleTimeoutId);
    if (isActivityPhase(snapshot.phase)) {
      staleTimeoutId = setTimeout(() => store.setState({ isStale: true }), STALE_TIMEOUT_MS);
      renewKeepAwake();
    } else {
      releaseKeepAwake();
    }

    // An alert in the first snapshot happened before the app opened.
    const alert = previous && findNewAlert(snapshot, previous);
    if (alert) showAlert(alert);
  }

  function handleMessage(json: string): void {
    try {
      const message: unknown = JSON.parse(json);
      if (versionSchema.parse(message).version === WATCH_SNAPSHOT_VERSION) {
        applySnapshot(watchSnapshotSchema.parse(message));
      } else {
        store.setState({ isUpdateRequired: true });
      }
    } catch (error) {
      logger.logError(`Applying a snapshot of ${json.length} characters failed`, error);
    }
  }

  const subscriptions = [
    phoneLink.onSnapshot(handleMessage),
    appLifecycle.onForeground(phoneLink.requestSnapshot),
  ];
  phoneLink.requestSnapshot();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(staleTimeoutId);
    clearTimeout(alertTimeoutId);
    releaseKeepAwake();
  };
}
