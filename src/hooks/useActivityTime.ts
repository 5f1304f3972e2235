import { useSyncExternalStore } from 'react';

import { getActivityTime } from '../bluetooth/recording/activityTime';
import type { Activity } from '../types/activity';
import { useAccount } from './useAccount';

const POLL_INTERVAL_MS = 250;

/** For `useSyncExternalStore` snapshots that read the clock. */
export function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The activity's current time, advancing in whole seconds from `originAt`; `endedAt` once ended. */
export function useActivityTime(activity: Activity, originAt = activity.startedAt): number {
  const account = useAccount();
  return useSyncExternalStore(subscribeToClock, () => {
    if (activity.endedAt !== null) return activity.endedAt;
    return originAt + Math.floor((getActivityTime(account, activity) - originAt) / 1000) * 1000;
  });
}
