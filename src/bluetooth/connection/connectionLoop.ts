import { getBackoffDelayMs } from '../../lib/backoff';
import type { DeviceKind } from '../../types/device';
import type { Services } from '../../types/services';
import type { BluetoothConnection } from '../../types/services/bluetooth';
import { onAbort, startTimeout, throwIfAborted, waitForEvent } from '../cancellation';
import type { DeviceDriver, DeviceSession } from '../deviceDriver';
import type { AvailabilityMonitor } from './availabilityMonitor';
import type { DeviceRegistry } from './deviceRegistry';
import { pollReadings } from './pollReadings';
import { retainNotifications } from './retainNotifications';
import type { SharedScan } from './sharedScan';

const RECONNECT_BACKOFF = { initialDelayMs: 250, maxDelayMs: 4_000 };
const REFUSED_ATTEMPT_COUNT = 3;

export interface ConnectionDependencies {
  services: Pick<Services, 'bluetooth' | 'logger'>;
  availability: AvailabilityMonitor;
  registry: DeviceRegistry;
  scan: SharedScan;
  driversByKind: Record<DeviceKind, DeviceDriver>;
}

export interface ConnectionState {
  session: DeviceSession | null;
  /** The device is advertising, but connection attempts keep failing. */
  isRefused: boolean;
}

interface LoopOptions {
  serial: string;
  signal: AbortSignal;
  onStateChange: (state: ConnectionState) => void;
}

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => onAbort(signal, resolve));
}

/** Connects and reconnects until `signal` aborts. Resolves once the device is disconnected. */
export async function runConnectionLoop(
  { services, availability, registry, scan, driversByKind }: ConnectionDependencies,
  { serial, signal, onStateChange }: LoopOptions,
): Promise<void> {
  const { bluetooth, logger } = services;
  let retryCount = 0;
  let directFailureCount = 0;

  function getDevice() {
    const device = registry.findDevice(serial);
    if (!device) throw new Error(`Device ${serial} is neither known nor nearby`);
    return device;
  }

  function reportState(session: DeviceSession | null): void {
    onStateChange({ session, isRefused: directFailureCount >= REFUSED_ATTEMPT_COUNT });
  }

  /** Resolves to null as soon as the device advertises, possibly under another bleId. */
  async function connectInBackground(): Promise<BluetoothConnection | null> {
    const bleId = registry.findDevice(serial)?.bleId;
    const attempt = new AbortController();
    const subscriptions = [
      onAbort(signal, () => attempt.abort()),
      registry.onAdvertisement((advertisedSerial) => {
        if (advertisedSerial === serial) attempt.abort();
      }),
    ];
    try {
      if (bleId !== undefined) {
        return await bluetooth.connect(bleId, { mode: 'background', signal: attempt.signal });
      }
      await waitForAbort(attempt.signal);
    } catch (error) {
      if (!attempt.signal.aborted) throw error;
    } finally {
      subscriptions.forEach((unsubscribe) => unsubscribe());
    }
    return null;
  }

  async function connectDirectly(): Promise<BluetoothConnection> {
    throwIfAborted(signal);
    try {
      return await bluetooth.connect(getDevice().bleId, { mode: 'direct', signal });
    } catch (error) {
      directFailureCount += 1;
      throw error;
    }
  }

  /** Only an advertising device gets a direct attempt: an absent one would delay the others. */
  async function connectDevice(): Promise<BluetoothConnection> {
    const leaveScan = scan.joinScan();
    try {
      if (registry.isAdvertising(serial)) return await connectDirectly();
      directFailureCount = 0;
      reportState(null);
      return (await connectInBackground()) ?? (await connectDirectly());
    } finally {
      leaveScan();
    }
  }

  async function runSession(connection: BluetoothConnection): Promise<void> {
    const lifetime = new AbortController();
    const subscriptions = [
      connection.onDisconnect(() => lifetime.abort()),
      onAbort(signal, () => {
        lifetime.abort();
        void connection.disconnect();
      }),
    ];
    try {
      throwIfAborted(lifetime.signal);
      directFailureCount = 0;
      const driver = driversByKind[getDevice().kind];
      const sessionOptions = { serial, connection, signal: lifetime.signal };
      const session = driver.createSession(sessionOptions);
      const info = await session.readInfo();
      throwIfAborted(lifetime.signal);

      retryCount = 0;
      registry.reportConnected(serial, info);
      onAbort(lifetime.signal, () => {
        registry.reportDisconnected(serial);
        reportState(null);
      });
      pollReadings({ ...sessionOptions, session, registry, scan, logger });
      reportState(session);
      await waitForAbort(lifetime.signal);
    } finally {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      lifetime.abort();
      await connection.disconnect();
    }
  }

  async function waitForNextAttempt(): Promise<void> {
    if (retryCount > 0) {
      const delayMs = getBackoffDelayMs(retryCount, RECONNECT_BACKOFF);
      await waitForEvent(signal, (resolve) => [startTimeout(resolve, delayMs)]);
    }
    while (!availability.canConnect()) {
      await waitForEvent(signal, (resolve) => [availability.onChange(resolve)]);
    }
  }

  while (!signal.aborted) {
    try {
      await waitForNextAttempt();
      throwIfAborted(signal);
      await runSession(retainNotifications(await connectDevice()));
    } catch (error) {
      if (signal.aborted) return;
      logger.logError(`Connecting to ${serial} failed`, error);
      reportState(null);
    }
    retryCount += 1;
  }
}
