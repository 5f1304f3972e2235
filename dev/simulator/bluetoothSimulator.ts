import { createStore } from 'zustand/vanilla';

import { startTimeout, throwIfAborted, waitForEvent } from '../../src/bluetooth/cancellation';
import type {
  BluetoothAvailability,
  BluetoothConnection,
  BluetoothTransport,
  ConnectOptions,
} from '../../src/types/services/bluetooth';
import { createDefaultDevices } from './defaultDevices';
import type { SimulatedDevice } from './simulatedDevice';
import type { LinkMtu } from './simulatedLink';

const FIRST_ADVERTISEMENT_DELAY_MS = 100;
const ADVERTISING_INTERVAL_MS = 500;
const CONNECT_DURATION_MS = 60;
const DIRECT_CONNECT_TIMEOUT_MS = 4_000;

interface SimulatorState {
  availability: BluetoothAvailability;
  /** Applies to new connections. */
  mtu: LinkMtu;
  /** The number of simultaneous connections that the phone supports. */
  connectionLimit: number;
}

/** A `BluetoothTransport` with controls. Also a read-only zustand store of its state. */
export type BluetoothSimulator = ReturnType<typeof createBluetoothSimulator>;

/** Holds no timer while nothing is scanning, connecting or connected. */
export function createBluetoothSimulator(devices = createDefaultDevices()) {
  const store = createStore<SimulatorState>(() => ({
    availability: 'ready',
    mtu: 185,
    connectionLimit: Infinity,
  }));

  /** Only a scan reveals that the location service is off. */
  function getAdapterAvailability(): BluetoothAvailability {
    const { availability } = store.getState();
    return availability === 'locationOff' ? 'ready' : availability;
  }

  function findAdvertisingDevice(bleId: string): SimulatedDevice | undefined {
    return devices.find((device) => device.getState().bleId === bleId && device.getAdvertisement());
  }

  /** Resolves when the device advertises or Bluetooth becomes unavailable. */
  async function waitForDevice(bleId: string, { mode, signal }: ConnectOptions): Promise<void> {
    const isWaiting = () => getAdapterAvailability() === 'ready' && !findAdvertisingDevice(bleId);
    if (!isWaiting()) return;

    await waitForEvent(signal, (resolve) => [
      ...[store, ...devices].map(({ subscribe }) =>
        subscribe(() => {
          if (!isWaiting()) resolve();
        }),
      ),
      ...(mode === 'direct' ? [startTimeout(resolve, DIRECT_CONNECT_TIMEOUT_MS)] : []),
    ]);
  }

  async function connect(bleId: string, options: ConnectOptions): Promise<BluetoothConnection> {
    await waitForDevice(bleId, options);
    await waitForEvent(options.signal, (resolve) => [startTimeout(resolve, CONNECT_DURATION_MS)]);
    throwIfAborted(options.signal);

    const { availability, mtu, connectionLimit } = store.getState();
    const device = findAdvertisingDevice(bleId);
    if (getAdapterAvailability() !== 'ready') throw new Error(`availability is ${availability}`);
    if (!device) throw new Error(`Connection to ${bleId} timed out`);
    if (devices.filter(({ getState }) => getState().isConnected).length >= connectionLimit) {
      throw new Error(`Connection to ${bleId} exceeds connectionLimit ${connectionLimit}`);
    }
    return device.openConnection(mtu);
  }

  const transport: BluetoothTransport = {
    connect,
    requestPermission: () => Promise.resolve(),
    getAvailability: () => Promise.resolve(getAdapterAvailability()),
    onAvailabilityChange: (listener) =>
      store.subscribe((state, previousState) => {
        if (state.availability !== previousState.availability) listener(getAdapterAvailability());
      }),
    startScan(serviceUuids, onAdvertisement, onFailure) {
      let timer = setTimeout(reportAdvertisements, FIRST_ADVERTISEMENT_DELAY_MS);

      function reportAdvertisements(): void {
        const { availability } = store.getState();
        if (availability !== 'ready') return onFailure(availability);

        timer = setTimeout(reportAdvertisements, ADVERTISING_INTERVAL_MS);
        devices
          .flatMap((device) => device.getAdvertisement() ?? [])
          .filter((advertisement) =>
            advertisement.serviceUuids.some((uuid) => serviceUuids.includes(uuid)),
          )
          .forEach((advertisement) => onAdvertisement(advertisement));
      }

      return () => clearTimeout(timer);
    },
  };

  return {
    ...transport,
    devices,
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    getDevice: (serial: string): SimulatedDevice => {
      const device = devices.find((candidate) => candidate.serial === serial);
      if (!device) throw new RangeError(`No simulated device has serial ${serial}`);
      return device;
    },
    setAvailability: (availability: BluetoothAvailability): void => {
      store.setState({ availability });
      if (getAdapterAvailability() !== 'ready')
        devices.forEach((device) => device.dropConnection());
    },
    setMtu: (mtu: LinkMtu) => store.setState({ mtu }),
    setConnectionLimit: (connectionLimit: number) => store.setState({ connectionLimit }),
  };
}
