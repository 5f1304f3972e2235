import type { RowStorage } from '../storage/rowStorage';
import { createActivityStore } from './activityStore';
import { createAthleteStore } from './athleteStore';
import { createBluetoothStore } from './bluetoothStore';
import { createDeviceStore } from './deviceStore';
import { createDraftStore } from './draftStore';
import { hydrateStore } from './persistOptions';
import { createSampleStore } from './sampleStore';
import { createSettingsStore } from './settingsStore';

/** Creates and hydrates the stores of one account. Rejects if storage cannot be read. */
export async function loadAccountStores(rowStorage: RowStorage, ownerId: string) {
  const persistedStores = {
    activities: createActivityStore(rowStorage, ownerId),
    athletes: createAthleteStore(rowStorage, ownerId),
    devices: createDeviceStore(rowStorage, ownerId),
    settings: createSettingsStore(rowStorage, ownerId),
  };
  await Promise.all(Object.values(persistedStores).map(hydrateStore));

  return {
    ...persistedStores,
    bluetooth: createBluetoothStore(),
    draft: createDraftStore(),
    samples: createSampleStore(),
  };
}

export type AccountStores = Awaited<ReturnType<typeof loadAccountStores>>;
