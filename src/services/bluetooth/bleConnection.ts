import { fromByteArray, toByteArray } from 'base64-js';
import {
  BleErrorCode,
  ConnectionPriority,
  type BleError,
  type Subscription,
} from 'react-native-ble-plx';

import { createEmitter } from '../../lib/emitter';
import type { BluetoothConnection, CharacteristicAddress } from '../../types/services/bluetooth';
import type { Logger, Unsubscribe } from '../../types/services/platform';
import type { BleLink } from './bleLinks';
import { getRssiDbm, hasErrorCode } from './bleValues';

/** What a monitor reports when the link drops. The disconnect event follows. */
const LINK_LOSS_ERROR_CODES = [
  BleErrorCode.OperationCancelled,
  BleErrorCode.BluetoothPoweredOff,
  BleErrorCode.DeviceDisconnected,
];

/** `closeLink` must never reject. */
export function createBleConnection(
  { device, mtu }: BleLink,
  closeLink: () => Promise<void>,
  logger: Logger,
): BluetoothConnection {
  const disconnects = createEmitter();
  const monitors = new Set<Subscription>();
  const disconnectSubscription = device.onDisconnected(handleDisconnect);
  let isOpen = true;

  function handleDisconnect(): void {
    if (!isOpen) return;
    isOpen = false;
    disconnectSubscription.remove();
    for (const monitor of monitors) removeMonitor(monitor);
    disconnects.emit();
  }

  async function disconnect(): Promise<void> {
    if (!isOpen) return;
    // Requested before the listeners run, because a listener may connect again.
    const closing = closeLink();
    handleDisconnect();
    await closing;
  }

  /** The library addresses a device by id, so a closed connection could reach its successor. */
  function assertOpen(): void {
    if (!isOpen) throw new Error(`The connection to ${device.id} is closed`);
  }

  function removeMonitor(monitor: Subscription): void {
    if (monitors.delete(monitor)) monitor.remove();
  }

  /** A failed monitor stays silent until the next connection, so this forces one where it helps. */
  async function handleMonitorError(address: CharacteristicAddress, error: BleError) {
    if (hasErrorCode(error, LINK_LOSS_ERROR_CODES)) return;
    logger.logError(`Monitoring ${address.characteristicUuid} of ${device.id} failed`, error);
    try {
      const characteristics = await device.characteristicsForService(address.serviceUuid);
      const characteristic = characteristics.find(
        ({ uuid }) => uuid === address.characteristicUuid,
      );
      if (characteristic?.isNotifiable) await disconnect();
    } catch (lookupError) {
      logger.logError(`Reading service ${address.serviceUuid} of ${device.id} failed`, lookupError);
    }
  }

  function onNotification(
    address: CharacteristicAddress,
    listener: (bytes: Uint8Array) => void,
  ): Unsubscribe {
    if (!isOpen) return () => {};
    const monitor = device.monitorCharacteristicForService(
      address.serviceUuid,
      address.characteristicUuid,
      (error, characteristic) => {
        // Removal is asynchronous, and ends with an error of its own.
        if (!monitors.has(monitor)) return;
        if (error) void handleMonitorError(address, error);
        else if (characteristic?.value) listener(toByteArray(characteristic.value));
      },
    );
    monitors.add(monitor);
    return () => removeMonitor(monitor);
  }

  return {
    mtu,
    serviceUuids: device.serviceUUIDs ?? [],
    onNotification,
    onDisconnect: disconnects.subscribe,
    disconnect,

    async readValue({ serviceUuid, characteristicUuid }) {
      assertOpen();
      const { value } = await device.readCharacteristicForService(serviceUuid, characteristicUuid);
      return toByteArray(value ?? '');
    },

    async writeValue({ serviceUuid, characteristicUuid }, bytes) {
      assertOpen();
      const value = fromByteArray(bytes);
      await device.writeCharacteristicWithResponseForService(
        serviceUuid,
        characteristicUuid,
        value,
      );
    },

    async readRssi() {
      if (!isOpen) return null;
      try {
        return getRssiDbm(await device.readRSSI());
      } catch (error) {
        logger.logError(`Reading the RSSI of ${device.id} failed`, error);
        return null;
      }
    },

    async setHighPriority(isHighPriority) {
      if (!isOpen) return;
      const priority = isHighPriority ? ConnectionPriority.High : ConnectionPriority.Balanced;
      try {
        await device.requestConnectionPriority(priority);
      } catch (error) {
        logger.logError(
          `Requesting connection priority ${priority} for ${device.id} failed`,
          error,
        );
      }
    },
  };
}
