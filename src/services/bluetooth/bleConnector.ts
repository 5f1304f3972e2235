import pLimit, { type LimitFunction } from 'p-limit';
import { BleAndroidErrorCode, BleError } from 'react-native-ble-plx';

import type {
  BluetoothConnection,
  BluetoothTransport,
  ConnectOptions,
} from '../../types/services/bluetooth';
import type { Logger } from '../../types/services/platform';
import type { BleAvailability } from './bleAvailability';
import type { BleClient } from './bleClient';
import { createBleConnection } from './bleConnection';
import { createBleLinks, type BleLink } from './bleLinks';

const GATT_ERROR_RETRY_DELAYS_MS = [250, 750];

/** The time that the app has to claim a restored link. A connected device does not advertise. */
export const RESTORED_LINK_TIMEOUT_MS = 10_000;

/** Status 133, which Android reports for many transient failures. */
function isGattError(error: unknown): boolean {
  return error instanceof BleError && error.androidErrorCode === BleAndroidErrorCode.Error;
}

export function createBleConnector(
  client: BleClient,
  { getAvailability }: BleAvailability,
  logger: Logger,
): Pick<BluetoothTransport, 'connect'> {
  const links = createBleLinks(client, logger);
  const queuesByBleId = new Map<string, LimitFunction>();
  let unclaimedBleIds = new Set<string>();

  /** The library closes a link by device id, so a close that overlaps a new attempt would end it. */
  function runInDeviceQueue<Value>(bleId: string, task: () => Promise<Value>): Promise<Value> {
    const runExclusive = queuesByBleId.get(bleId) ?? pLimit(1);
    queuesByBleId.set(bleId, runExclusive);
    return runExclusive(task);
  }

  function closeLink(bleId: string): Promise<void> {
    return runInDeviceQueue(bleId, () => links.closeLink(bleId));
  }

  async function openLinkWithRetries(bleId: string, options: ConnectOptions): Promise<BleLink> {
    for (const retryDelayMs of GATT_ERROR_RETRY_DELAYS_MS) {
      try {
        return await links.openLink(bleId, options);
      } catch (error) {
        if (!isGattError(error)) throw error;
        logger.logError(`Connecting to ${bleId} failed; retrying in ${retryDelayMs} ms`, error);
        await new Promise((resolve) => setTimeout(resolve, retryDelayMs));
      }
    }
    return links.openLink(bleId, options);
  }

  async function openConnection(
    bleId: string,
    options: ConnectOptions,
  ): Promise<BluetoothConnection> {
    const availability = await getAvailability();
    if (availability !== 'ready') {
      throw new Error(`Cannot connect to ${bleId}: Bluetooth availability is ${availability}`);
    }
    // Connecting to a restored link succeeds at once, without interrupting it.
    unclaimedBleIds.delete(bleId);
    const link = await openLinkWithRetries(bleId, options);
    return createBleConnection(link, () => closeLink(bleId), logger);
  }

  client.onRestore((bleIds) => {
    unclaimedBleIds = new Set(bleIds);
    setTimeout(() => {
      for (const bleId of unclaimedBleIds) void closeLink(bleId);
    }, RESTORED_LINK_TIMEOUT_MS);
  });

  return {
    connect: (bleId, options) => runInDeviceQueue(bleId, () => openConnection(bleId, options)),
  };
}
