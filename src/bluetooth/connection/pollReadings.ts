import type { Logger } from '../../types/services/platform';
import { onAbort, startInterval } from '../cancellation';
import type { DeviceSession, SessionOptions } from '../deviceDriver';
import type { DeviceReadings, DeviceRegistry } from './deviceRegistry';
import type { SharedScan } from './sharedScan';

const RSSI_INTERVAL_MS = 3_000;
const INFO_INTERVAL_MS = 300_000;

interface PollOptions extends SessionOptions {
  session: DeviceSession;
  registry: DeviceRegistry;
  scan: SharedScan;
  logger: Logger;
}

/** Polls the signal strength and battery level of a connected device, which does not advertise. */
export function pollReadings(options: PollOptions): void {
  const { serial, connection, signal, session, registry, scan, logger } = options;

  async function updateReadings(readValues: () => Promise<DeviceReadings>): Promise<void> {
    try {
      const readings = await readValues();
      if (!signal.aborted) registry.reportReadings(serial, readings);
    } catch (error) {
      if (!signal.aborted) logger.logError(`Polling ${serial} failed`, error);
    }
  }

  function updateRssi(): void {
    if (!scan.isScanning()) return;
    void updateReadings(async () => ({ rssiDbm: await connection.readRssi() }));
  }

  function updateInfo(): void {
    void updateReadings(session.readInfo);
  }

  onAbort(signal, startInterval(updateRssi, RSSI_INTERVAL_MS));
  // A tracker reports its battery level in every live packet.
  if (!session.tracker) onAbort(signal, startInterval(updateInfo, INFO_INTERVAL_MS));
}
