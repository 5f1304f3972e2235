import { createStore } from 'zustand/vanilla';

import type { DeviceLink, NearbyDevice } from '../types/device';
import type { BluetoothAvailability } from '../types/services/bluetooth';

interface BluetoothStoreState {
  availability: BluetoothAvailability;
  /** Null while no scan is running. */
  scanStartedAt: number | null;
  nearbyBySerial: Record<string, NearbyDevice>;
  /** One entry for each device in a live activity. */
  linksBySerial: Record<string, DeviceLink>;
}

export function createBluetoothStore() {
  return createStore<BluetoothStoreState>(() => ({
    availability: 'unknown',
    scanStartedAt: null,
    nearbyBySerial: {},
    linksBySerial: {},
  }));
}
