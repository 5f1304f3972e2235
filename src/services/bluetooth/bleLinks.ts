import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import { BleErrorCode, type Device } from 'react-native-ble-plx';

import type { ConnectOptions } from '../../types/services/bluetooth';
import type { Logger } from '../../types/services/platform';
import type { BleClient } from './bleClient';
import { hasErrorCode } from './bleValues';

export const DIRECT_CONNECT_TIMEOUT_MS = 4_000;
const DISCOVERY_TIMEOUT_MS = 15_000;
const CLOSE_TIMEOUT_MS = 2_000;

/** The largest MTU that fits one link-layer packet. */
const REQUESTED_MTU = 247;

/** A connected device whose services are discovered. */
export interface BleLink {
  device: Device;
  mtu: number;
}

interface BleLinks {
  /** Makes one attempt. A failed or aborted attempt leaves nothing open or pending. */
  openLink: (bleId: string, options: ConnectOptions) => Promise<BleLink>;
  /** Closes an open link or cancels a pending one. Never rejects. */
  closeLink: (bleId: string) => Promise<void>;
}

export function createBleLinks(client: BleClient, logger: Logger): BleLinks {
  // Android runs one direct attempt at a time, and its timeout includes the wait for the others.
  const runDirectAttempt = pLimit(Platform.OS === 'android' ? 1 : Infinity);

  async function closeLink(bleId: string): Promise<void> {
    try {
      const request = client.getManager().cancelDeviceConnection(bleId);
      await pTimeout(request, { milliseconds: CLOSE_TIMEOUT_MS });
    } catch (error) {
      // Android and iOS, respectively, report with these codes that no link was open.
      const expectedCodes = [BleErrorCode.DeviceNotConnected, BleErrorCode.OperationCancelled];
      if (hasErrorCode(error, expectedCodes)) return;
      logger.logError(`Disconnecting ${bleId} failed`, error);
    }
  }

  async function connectDevice(bleId: string, { mode, signal }: ConnectOptions): Promise<Device> {
    if (signal.aborted) throw new Error(`Connecting to ${bleId} was aborted`);
    // iOS ignores `autoConnect`: there, any attempt without a timeout waits for the device.
    const nativeOptions =
      mode === 'direct' ? { timeout: DIRECT_CONNECT_TIMEOUT_MS } : { autoConnect: true };
    return client.getManager().connectToDevice(bleId, nativeOptions);
  }

  async function negotiateMtu(device: Device): Promise<number> {
    try {
      return (await device.requestMTU(REQUESTED_MTU)).mtu;
    } catch (error) {
      if (!(await device.isConnected())) throw error;
      logger.logError(`Requesting MTU ${REQUESTED_MTU} from ${device.id} failed`, error);
      return device.mtu;
    }
  }

  async function prepareLink(connectedDevice: Device): Promise<BleLink> {
    const device = await connectedDevice.discoverAllServicesAndCharacteristics();
    return { device, mtu: await negotiateMtu(device) };
  }

  async function openLink(bleId: string, options: ConnectOptions): Promise<BleLink> {
    const { mode, signal } = options;
    const request =
      mode === 'direct'
        ? runDirectAttempt(connectDevice, bleId, options)
        : connectDevice(bleId, options);
    let isPending = true;
    const attempt = request.finally(() => {
      isPending = false;
    });

    try {
      const device = await pTimeout(attempt, { milliseconds: Infinity, signal });
      return await pTimeout(prepareLink(device), { milliseconds: DISCOVERY_TIMEOUT_MS, signal });
    } catch (error) {
      await closeLink(bleId);
      // On Android the library awaits a query before it connects, so a cancellation can arrive
      // too early. On iOS the first one ends only a restored attempt.
      if (isPending) await closeLink(bleId);
      throw error;
    }
  }

  return { openLink, closeLink };
}
