import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { indexBy, omitKey } from '../lib/records';
import { getAccountPath } from '../storage/paths';
import type { RowStorage } from '../storage/rowStorage';
import { deviceSchema, type Device } from '../types/device';
import { buildPersistOptions } from './persistOptions';

interface DeviceStoreState {
  /** Known devices: those that the user has mapped or used in an activity. */
  devicesBySerial: Record<string, Device>;
  saveDevices: (devices: Device[]) => void;
  removeDevice: (serial: string) => void;
}

export function createDeviceStore(rowStorage: RowStorage, ownerId: string) {
  return createStore<DeviceStoreState>()(
    persist(
      (set) => ({
        devicesBySerial: {},
        saveDevices: (devices) =>
          set(({ devicesBySerial }) => ({
            devicesBySerial: { ...devicesBySerial, ...indexBy(devices, (device) => device.serial) },
          })),
        removeDevice: (serial) =>
          set(({ devicesBySerial }) => ({ devicesBySerial: omitKey(devicesBySerial, serial) })),
      }),
      buildPersistOptions<DeviceStoreState, Device>(rowStorage, {
        name: `${getAccountPath(ownerId)}/devices`,
        format: { version: 1, schema: deviceSchema },
        selectRows: (state) => state.devicesBySerial,
        restoreState: (devicesBySerial) => ({ devicesBySerial }),
      }),
    ),
  );
}
