import type { AccountData } from '../store/accountData';
import type { Result } from '../types/result';
import type { Unsubscribe } from '../types/services/platform';
import { onAbort, startTimeout } from './cancellation';
import { createAvailabilityMonitor } from './connection/availabilityMonitor';
import { createConnectionPool } from './connection/connectionPool';
import { createDeviceRegistry } from './connection/deviceRegistry';
import { createSharedScan } from './connection/sharedScan';
import { startRecorder } from './recording/recorder';
import { createSensorDriver } from './sensor/sensorDriver';
import { COMMAND_TIMEOUT_MS, isRefusal } from './tracker/commandChannel';
import type { TrackerClient } from './tracker/trackerClient';
import { createTrackerDriver } from './tracker/trackerDriver';
import { createTrackerAccess, type TrackerAccess } from './trackerAccess';

const BUZZ_DURATION_MS = 3_000;

export type DeviceCommandErrorCode =
  'no-response' | 'bluetooth-unavailable' | 'busy' | 'unsupported';

export interface DeviceManager {
  /** Requests permission and joins the shared scan, which fills `nearbyBySerial`. */
  startScan: () => Unsubscribe;
  buzzDevice: (serial: string) => Promise<Result<DeviceCommandErrorCode>>;
  powerOffDevice: (serial: string) => Promise<Result<DeviceCommandErrorCode>>;
  /** Stops another phone's recording on a `busy` device and starts this phone's. */
  takeOverDevice: (serial: string) => void;
  trackerAccess: TrackerAccess;
  /** Disconnects, and leaves the devices recording. */
  dispose: () => void;
}

/** Connects to and records from the devices that the activity store assigns, and runs commands. */
export function createDeviceManager(account: AccountData): DeviceManager {
  const { services } = account;
  const lifetime = new AbortController();
  const driversByKind = {
    tracker: createTrackerDriver(account),
    standardSensor: createSensorDriver(account),
  };
  const drivers = Object.values(driversByKind);
  const availability = createAvailabilityMonitor(account);
  const registry = createDeviceRegistry(account);
  const scan = createSharedScan({ account, availability, registry, drivers });
  const pool = createConnectionPool({ services, availability, registry, scan, driversByKind });
  const recorder = startRecorder({ account, pool, registry }, availability);
  const trackerAccess = createTrackerAccess(availability, pool, recorder);

  function getErrorCode(error: unknown): DeviceCommandErrorCode {
    if (isRefusal(error, 'busy')) return 'busy';
    if (isRefusal(error, 'unknownOpcode')) return 'unsupported';
    return availability.canConnect() ? 'no-response' : 'bluetooth-unavailable';
  }

  /** Fails COMMAND_TIMEOUT_MS after the call, connection time included. */
  async function runCommand(
    serial: string,
    sendCommand: (tracker: TrackerClient, signal: AbortSignal) => Promise<void>,
  ): Promise<Result<DeviceCommandErrorCode>> {
    if (registry.findDevice(serial)?.kind === 'standardSensor') {
      return { ok: false, code: 'unsupported' };
    }

    const command = new AbortController();
    const subscriptions = [
      pool.acquireLease(serial),
      startTimeout(() => command.abort(), COMMAND_TIMEOUT_MS),
      onAbort(lifetime.signal, () => command.abort()),
    ];
    try {
      const tracker = await trackerAccess.waitForTracker(
        serial,
        COMMAND_TIMEOUT_MS,
        command.signal,
      );
      await sendCommand(tracker, command.signal);
      return { ok: true };
    } catch (error) {
      services.logger.logError(`Command to ${serial} failed`, error);
      return { ok: false, code: getErrorCode(error) };
    } finally {
      subscriptions.forEach((unsubscribe) => unsubscribe());
    }
  }

  return {
    trackerAccess,
    startScan() {
      // Screens unmount only after the account has been disposed.
      if (lifetime.signal.aborted) return () => {};
      void availability.requestAccess();
      return scan.joinScan();
    },
    buzzDevice: (serial) =>
      runCommand(serial, (tracker, signal) => tracker.startBuzz(BUZZ_DURATION_MS, signal)),
    powerOffDevice: (serial) =>
      runCommand(serial, async (tracker, signal) => {
        await tracker.powerOff(signal);
        registry.reportPoweredOff(serial);
      }),
    takeOverDevice: (serial) => recorder.getDeviceRecorder(serial).takeOverDevice(),
    dispose() {
      lifetime.abort();
      recorder.dispose();
      pool.dispose();
      scan.dispose();
      registry.dispose();
      availability.dispose();
    },
  };
}
