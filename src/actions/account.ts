import { createDeviceManager, type DeviceManager } from '../bluetooth/deviceManager';
import { createDownloadManager, type DownloadManager } from '../bluetooth/download/downloadManager';
import type { RowStorage } from '../storage/rowStorage';
import type { AccountData } from '../store/accountData';
import { loadAccountStores } from '../store/accountStores';
import type { StorageHealthStore } from '../store/storageHealthStore';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';
import { startWatchRelay, type WatchRelay } from '../watch/watchRelay';
import { openAccountSamples } from './accountSamples';
import { startLiveMonitor } from './live/liveMonitor';
import { startTargetMonitor } from './live/targetMonitor';
import { startDeletedAthleteCleanup } from './mapping/deletedAthleteCleanup';

/** Everything that exists while an account is signed in. Actions take it as their first argument. */
export interface Account extends AccountData {
  deviceManager: DeviceManager;
  downloadManager: DownloadManager;
  syncEngine: SyncEngine;
  watchRelay: WatchRelay;
  dispose: () => void;
}

interface LoadAccountOptions extends Pick<AccountData, 'user' | 'installationId' | 'services'> {
  rowStorage: RowStorage;
  storageHealth: StorageHealthStore;
}

/** Reads the account's local data, then starts its background work. Rejects if the read fails. */
export async function loadAccount({
  user,
  installationId,
  services,
  rowStorage,
  storageHealth,
}: LoadAccountOptions): Promise<Account> {
  const stores = await loadAccountStores(rowStorage, user.id);
  const storedData = {
    user,
    installationId,
    services,
    stores,
    flushWrites: rowStorage.flushWrites,
  };
  const { samples, closeSamples } = await openAccountSamples(storedData, storageHealth);
  const data: AccountData = { ...storedData, samples };

  const stopDeletedAthleteCleanup = startDeletedAthleteCleanup(data);
  const stopLiveMonitor = startLiveMonitor(data);
  const stopTargetMonitor = startTargetMonitor(data);
  const deviceManager = createDeviceManager(data);
  const downloadManager = createDownloadManager(data, deviceManager);
  const syncEngine = createSyncEngine(data);
  const watchRelay = startWatchRelay(data);

  return {
    ...data,
    deviceManager,
    downloadManager,
    syncEngine,
    watchRelay,
    dispose() {
      watchRelay.dispose();
      syncEngine.dispose();
      downloadManager.dispose();
      deviceManager.dispose();
      stopTargetMonitor();
      stopLiveMonitor();
      stopDeletedAthleteCleanup();
      closeSamples();
    },
  };
}
