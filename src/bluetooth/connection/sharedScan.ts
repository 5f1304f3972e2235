import type { AccountData } from '../../store/accountData';
import type { Advertisement, BluetoothAvailability } from '../../types/services/bluetooth';
import type { Unsubscribe } from '../../types/services/platform';
import type { DeviceDriver } from '../deviceDriver';
import type { AvailabilityMonitor } from './availabilityMonitor';
import type { DeviceRegistry } from './deviceRegistry';

/** Delays each stop and each retry, because Android fails the sixth scan start in 30 s. */
const RESTART_INTERVAL_MS = 7_000;

interface SharedScanOptions {
  account: AccountData;
  availability: AvailabilityMonitor;
  registry: DeviceRegistry;
  /** The first driver with an advertised service identifies the device. */
  drivers: DeviceDriver[];
}

export type SharedScan = ReturnType<typeof createSharedScan>;

/** Runs one scan while it has subscribers and Bluetooth is ready. */
export function createSharedScan({ account, availability, registry, drivers }: SharedScanOptions) {
  const { services, stores } = account;
  const serviceUuids = drivers.flatMap((driver) => driver.serviceUuids);
  const subscribers = new Set<symbol>();
  let stopTransportScan: Unsubscribe | null = null;
  let updateTimer: ReturnType<typeof setTimeout> | undefined;

  function handleAdvertisement(advertisement: Advertisement): void {
    const identity = drivers
      .find((driver) =>
        driver.serviceUuids.some((uuid) => advertisement.serviceUuids.includes(uuid)),
      )
      ?.identifyDevice(advertisement);
    if (identity) registry.reportAdvertisement(identity, advertisement);
  }

  function handleFailure(cause: BluetoothAvailability): void {
    stopScan();
    if (cause === 'unknown') scheduleUpdate();
    else availability.setAvailability(cause);
  }

  function isScanning(): boolean {
    return stores.bluetooth.getState().scanStartedAt !== null;
  }

  function stopScan(): void {
    clearTimeout(updateTimer);
    stopTransportScan?.();
    stopTransportScan = null;
    if (isScanning()) stores.bluetooth.setState({ scanStartedAt: null });
  }

  function updateScan(): void {
    if (subscribers.size === 0 || !availability.canScan()) return stopScan();
    if (isScanning()) return;
    stores.bluetooth.setState({ scanStartedAt: services.clock.getTime() });
    stopTransportScan = services.bluetooth.startScan(
      serviceUuids,
      handleAdvertisement,
      handleFailure,
    );
  }

  function scheduleUpdate(): void {
    clearTimeout(updateTimer);
    updateTimer = setTimeout(updateScan, RESTART_INTERVAL_MS);
  }

  const unsubscribe = availability.onChange(updateScan);

  return {
    isScanning,
    joinScan: (): Unsubscribe => {
      const subscriber = Symbol();
      subscribers.add(subscriber);
      updateScan();
      return () => {
        if (subscribers.delete(subscriber) && subscribers.size === 0) scheduleUpdate();
      };
    },
    dispose: (): void => {
      unsubscribe();
      subscribers.clear();
      stopScan();
    },
  };
}
