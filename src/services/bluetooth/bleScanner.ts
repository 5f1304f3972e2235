import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { BleError, BleErrorCode, ScanMode, type Device } from 'react-native-ble-plx';

import type { Services } from '../../types/services';
import type {
  Advertisement,
  BluetoothAvailability,
  BluetoothTransport,
} from '../../types/services/bluetooth';
import type { BleAvailability } from './bleAvailability';
import type { BleClient } from './bleClient';
import { getRssiDbm } from './bleValues';

/** Android fails the sixth scan start in 30 s. The window includes a margin of 1 s. */
const MAX_STARTS_PER_WINDOW = 5;
export const START_WINDOW_MS = 31_000;

const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

type FailureCause = Exclude<BluetoothAvailability, 'ready'>;

const CAUSE_BY_ERROR_CODE: Partial<Record<BleErrorCode, FailureCause>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothPoweredOff]: 'poweredOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

interface Scan {
  serviceUuids: string[];
  onAdvertisement: (advertisement: Advertisement) => void;
  onFailure: (cause: FailureCause) => void;
  startTimer?: ReturnType<typeof setTimeout>;
  isStarted: boolean;
}

function buildAdvertisement(device: Device): Advertisement {
  return {
    bleId: device.id,
    // `name` is the system's cached copy.
    name: device.localName ?? device.name,
    rssiDbm: getRssiDbm(device),
    serviceUuids: device.serviceUUIDs ?? [],
    manufacturerData: device.manufacturerData ? toByteArray(device.manufacturerData) : null,
  };
}

export function createBleScanner(
  client: BleClient,
  { getAvailability }: BleAvailability,
  { clock, logger }: Pick<Services, 'clock' | 'logger'>,
): Pick<BluetoothTransport, 'startScan'> {
  let currentScan: Scan | null = null;
  let recentStartTimes: number[] = [];

  function getStartDelayMs(): number {
    const oldestStartTime = recentStartTimes.at(-MAX_STARTS_PER_WINDOW);
    if (Platform.OS !== 'android' || oldestStartTime === undefined) return 0;
    const elapsedMs = Math.max(0, clock.getTime() - oldestStartTime);
    return Math.max(0, START_WINDOW_MS - elapsedMs);
  }

  function stopScan(scan: Scan): void {
    if (scan !== currentScan) return;
    currentScan = null;
    clearTimeout(scan.startTimer);
    if (!scan.isStarted) return;
    client
      .getManager()
      .stopDeviceScan()
      .catch((error: unknown) => logger.logError('Stopping the Bluetooth scan failed', error));
  }

  function failScan(scan: Scan, cause: FailureCause): void {
    if (scan !== currentScan) return;
    stopScan(scan);
    scan.onFailure(cause);
  }

  function handleError(scan: Scan, error: unknown): void {
    logger.logError('The Bluetooth scan failed', error);
    const cause = error instanceof BleError ? CAUSE_BY_ERROR_CODE[error.errorCode] : undefined;
    failScan(scan, cause ?? 'unknown');
  }

  async function startNativeScan(scan: Scan): Promise<void> {
    const availability = await getAvailability();
    if (availability !== 'ready') return failScan(scan, availability);
    if (scan !== currentScan) return;

    scan.isStarted = true;
    recentStartTimes = [...recentStartTimes, clock.getTime()].slice(-MAX_STARTS_PER_WINDOW);
    await client.getManager().startDeviceScan(scan.serviceUuids, SCAN_OPTIONS, (error, device) => {
      if (error) handleError(scan, error);
      else if (device) scan.onAdvertisement(buildAdvertisement(device));
    });
  }

  return {
    startScan(serviceUuids, onAdvertisement, onFailure) {
      // The library cannot stop a scan after another one has started.
      if (currentScan) stopScan(currentScan);
      const scan: Scan = { serviceUuids, onAdvertisement, onFailure, isStarted: false };
      currentScan = scan;
      scan.startTimer = setTimeout(() => {
        startNativeScan(scan).catch((error: unknown) => handleError(scan, error));
      }, getStartDelayMs());
      return () => stopScan(scan);
    },
  };
}
