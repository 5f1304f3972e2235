import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { findActivityWithDevice } from '../lib/activities';
import { listDevices } from '../lib/devices';
import type { Device, DeviceLink } from '../types/device';
import type { DeviceListing } from '../types/mapping';
import type { BluetoothAvailability } from '../types/services/bluetooth';
import { useAccount } from './useAccount';
import { useLiveActivities } from './useActivities';

export function useDevicesBySerial(): Record<string, Device> {
  return useStore(useAccount().stores.devices, (state) => state.devicesBySerial);
}

export function useDeviceListings(): DeviceListing[] {
  const nearbyBySerial = useStore(useAccount().stores.bluetooth, (state) => state.nearbyBySerial);
  return listDevices(useDevicesBySerial(), nearbyBySerial);
}

/** The devices that are in no live activity. */
export function useIdleDevices(): DeviceListing[] {
  const liveActivities = useLiveActivities();
  return useDeviceListings().filter(
    ({ serial }) => !findActivityWithDevice(liveActivities, serial),
  );
}

export function useBluetoothAvailability(): BluetoothAvailability {
  return useStore(useAccount().stores.bluetooth, (state) => state.availability);
}

export function useDeviceLink(serial: string): DeviceLink | undefined {
  return useStore(useAccount().stores.bluetooth, (state) => state.linksBySerial[serial]);
}

/** Scans while the screen is focused. Returns the scan's start time, or null while none runs. */
export function useDeviceScan(): number | null {
  const { deviceManager, stores } = useAccount();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? deviceManager.startScan() : undefined), [deviceManager, isFocused]);
  return useStore(stores.bluetooth, (state) => state.scanStartedAt);
}
