import type { AccountData } from '../../store/accountData';
import type { Unsubscribe } from '../../types/services/platform';
import { getLiveActivities } from '../activities/activityQueries';

/** Keeps the screen on and background execution enabled while any activity is live. */
export function startLiveMonitor(account: AccountData): Unsubscribe {
  const { backgroundExecution, keepAwake } = account.services;
  let releaseLock: (() => void) | null = null;

  function setLive(isLive: boolean): void {
    if (isLive === (releaseLock !== null)) return;
    backgroundExecution.setEnabled(isLive);
    releaseLock?.();
    releaseLock = isLive ? keepAwake.acquireLock() : null;
  }

  const followActivities = () => setLive(getLiveActivities(account).length > 0);
  followActivities();
  const unsubscribe = account.stores.activities.subscribe(followActivities);

  return () => {
    unsubscribe();
    setLive(false);
  };
}
