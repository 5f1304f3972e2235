import { shallow } from 'zustand/vanilla/shallow';

import { createEmitter } from '../../lib/emitter';
import { indexBy } from '../../lib/records';
import type { AccountData } from '../../store/accountData';
import type { Device, NearbyDevice } from '../../types/device';
import type { Advertisement } from '../../types/services/bluetooth';
import type { DeviceIdentity } from '../deviceDriver';

const PUBLISH_INTERVAL_MS = 1_000;
const NEARBY_TIMEOUT_MS = 10_000;
const ADVERTISING_TIMEOUT_MS = 2_000;
const PERSIST_INTERVAL_MS = 60_000;

export type DeviceReadings = Partial<Pick<NearbyDevice, 'firmware' | 'batteryPct' | 'rssiDbm'>>;

export type DeviceRegistry = ReturnType<typeof createDeviceRegistry>;

/** An advertised `1.4` does not replace the `1.4.2` that a connection has read. */
function mergeFirmware(known: string | null, reported: string | null): string | null {
  return reported === null || known?.startsWith(`${reported}.`) ? known : reported;
}

function isPersistenceDue(stored: Device, current: NearbyDevice): boolean {
  return (
    stored.bleId !== current.bleId ||
    stored.name !== current.name ||
    stored.firmware !== current.firmware ||
    Math.abs(current.lastSeenAt - stored.lastSeenAt) >= PERSIST_INTERVAL_MS
  );
}

/**
 * Collects what advertisements and connections report about devices, and copies it at a limited
 * rate to `nearbyBySerial` and to the known devices.
 */
export function createDeviceRegistry({ services: { clock }, stores }: AccountData) {
  const seenDevices = new Map<string, NearbyDevice>();
  const nearbySerials = new Set<string>();
  const connectedSerials = new Set<string>();
  const advertisedAtBySerial = new Map<string, number>();
  const advertisements = createEmitter<string>();
  let publishTimer: ReturnType<typeof setTimeout> | undefined;

  /** Absolute, so that a change of the phone's clock keeps no device nearby indefinitely. */
  function getAgeMs(time: number): number {
    return Math.abs(clock.getTime() - time);
  }

  /** The latest data of a device that was seen since launch or is known. */
  function findDevice(serial: string): NearbyDevice | Device | undefined {
    return seenDevices.get(serial) ?? stores.devices.getState().devicesBySerial[serial];
  }

  function persistDevice(device: NearbyDevice, { isThrottled }: { isThrottled: boolean }): void {
    const { devicesBySerial, saveDevices } = stores.devices.getState();
    const stored = devicesBySerial[device.serial];
    if (!stored || (isThrottled && !isPersistenceDue(stored, device))) return;

    const { bleId, name, firmware, batteryPct, lastSeenAt } = device;
    const updated = { ...stored, bleId, name, firmware, batteryPct, lastSeenAt };
    if (!shallow(stored, updated)) saveDevices([updated]);
  }

  function publishDevices(): void {
    const nearbyDevices: NearbyDevice[] = [];
    for (const [serial, device] of seenDevices) {
      if (!nearbySerials.has(serial)) continue;
      const isNearby =
        connectedSerials.has(serial) || getAgeMs(device.lastSeenAt) < NEARBY_TIMEOUT_MS;
      if (isNearby) nearbyDevices.push(device);
      else nearbySerials.delete(serial);
      persistDevice(device, { isThrottled: isNearby });
    }

    clearTimeout(publishTimer);
    if (nearbyDevices.length > 0) publishTimer = setTimeout(publishDevices, PUBLISH_INTERVAL_MS);
    const nearbyBySerial = indexBy(nearbyDevices, ({ serial }) => serial);
    if (!shallow(nearbyBySerial, stores.bluetooth.getState().nearbyBySerial)) {
      stores.bluetooth.setState({ nearbyBySerial });
    }
  }

  function storeDevice(
    { serial, kind, name, bleId }: Pick<Device, 'serial' | 'kind' | 'name' | 'bleId'>,
    readings: DeviceReadings,
  ): void {
    const previous = findDevice(serial);
    seenDevices.set(serial, {
      serial,
      kind,
      name,
      bleId,
      firmware: mergeFirmware(previous?.firmware ?? null, readings.firmware ?? null),
      batteryPct: readings.batteryPct ?? previous?.batteryPct ?? null,
      rssiDbm: readings.rssiDbm ?? seenDevices.get(serial)?.rssiDbm ?? null,
      lastSeenAt: clock.getTime(),
    });
    if (nearbySerials.has(serial)) return;
    nearbySerials.add(serial);
    publishDevices();
  }

  function reportReadings(serial: string, readings: DeviceReadings): void {
    const device = findDevice(serial);
    if (device) storeDevice(device, readings);
  }

  return {
    findDevice,
    reportReadings,
    /** The listener receives the serial. */
    onAdvertisement: advertisements.subscribe,
    isAdvertising: (serial: string) =>
      getAgeMs(advertisedAtBySerial.get(serial) ?? -Infinity) < ADVERTISING_TIMEOUT_MS,
    reportAdvertisement: (identity: DeviceIdentity, { bleId, rssiDbm }: Advertisement): void => {
      advertisedAtBySerial.set(identity.serial, clock.getTime());
      storeDevice({ ...identity, bleId }, { ...identity, rssiDbm });
      advertisements.emit(identity.serial);
    },
    reportConnected: (serial: string, readings: DeviceReadings): void => {
      connectedSerials.add(serial);
      advertisedAtBySerial.delete(serial);
      reportReadings(serial, readings);
    },
    reportDisconnected: (serial: string): void => {
      if (connectedSerials.delete(serial)) reportReadings(serial, {});
    },
    /** Removes the device from `nearbyBySerial` without waiting for NEARBY_TIMEOUT_MS. */
    reportPoweredOff: (serial: string): void => {
      const device = seenDevices.get(serial);
      if (device) persistDevice(device, { isThrottled: false });
      connectedSerials.delete(serial);
      nearbySerials.delete(serial);
      publishDevices();
    },
    dispose: () => clearTimeout(publishTimer),
  };
}
