import { z } from 'zod';

import type { Unsubscribe } from '../../../src/types/services/platform';
import {
  isActivityPhase,
  WATCH_SNAPSHOT_VERSION,
  watchSnapshotSchema,
  type WatchAlert,
  type WatchSnapshot,
} from '../../../src/types/watchSnapshot';
import { createActivityMode } from './activityMode';
import type { DisplayStore } from './displayStore';
import type { WatchServices } from './watchServices';

const STALE_TIMEOUT_MS = 5_000;
const ALERT_DURATION_MS = 4_000;

const versionSchema = z.object({ version: z.number() });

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
  const { appLifecycle, haptics, logger, phoneLink } = services;
  const activityMode = createActivityMode(services);
  let staleTimeoutId: TimeoutId;
  let alertTimeoutId: TimeoutId;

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
      activityMode.renew();
    } else {
      activityMode.exit();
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
    activityMode.exit();
  };
}
