import { createStore } from 'zustand/vanilla';

import { formatSerial } from '../../src/bluetooth/tracker/protocol';
import type { Device } from '../../src/types/device';
import type {
  Advertisement,
  BluetoothConnection,
  CharacteristicAddress,
} from '../../src/types/services/bluetooth';
import type {
  DeviceStateStore,
  Firmware,
  RecordingOptions,
  RecordingStorage,
  SimulatedDeviceState,
} from './firmware';
import { createSensorFirmware, type SensorOptions } from './sensorFirmware';
import {
  openSimulatedLink,
  type LinkMtu,
  type NotificationFilter,
  type SimulatedLink,
} from './simulatedLink';
import { createTrackerFirmware } from './trackerFirmware';
import type { TrackerOptions } from './trackerStorage';

interface RadioOptions {
  batteryPct: number;
  rssiDbm: number;
}

type DeviceOptions = Pick<Device, 'serial' | 'kind' | 'name' | 'bleId'> & RadioOptions;

/** Also a read-only zustand store of its state. */
export type SimulatedDevice = ReturnType<typeof createSimulatedDevice>;

function createSimulatedDevice(
  { serial, kind, name, rssiDbm, ...options }: DeviceOptions,
  createFirmware: (store: DeviceStateStore) => Firmware,
) {
  const store = createStore<SimulatedDeviceState>(() => ({
    bleId: options.bleId,
    batteryPct: options.batteryPct,
    isPoweredOn: true,
    isInRange: true,
    isSilent: false,
    isConnected: false,
    hasGpsFix: true,
    isStorageFull: false,
    fixedSpeedMs: null,
    recordingId: null,
    buzzCount: 0,
    lastBuzzDurationMs: null,
  }));
  const firmware = createFirmware(store);
  let link: SimulatedLink | null = null;
  let notificationFilter: NotificationFilter | null = null;

  /** The seconds before the change are recorded with the previous state. */
  function changeState(changes: Partial<SimulatedDeviceState>): void {
    firmware.storage?.advanceRecording();
    store.setState(changes);
  }

  function dropConnection(): void {
    void link?.connection.disconnect();
  }

  function getStorage(): RecordingStorage {
    if (!firmware.storage) throw new TypeError(`Device ${serial} stores no recordings`);
    return firmware.storage;
  }

  function filterNotification(address: CharacteristicAddress, bytes: Uint8Array): Uint8Array[] {
    if (store.getState().isSilent) return [];
    return notificationFilter ? notificationFilter(address, bytes) : [bytes];
  }

  function openConnection(mtu: LinkMtu): BluetoothConnection {
    link = openSimulatedLink({ mtu, rssiDbm, firmware, filterNotification });
    const { connection } = link;
    connection.onDisconnect(() => {
      link = null;
      store.setState({ isConnected: false });
    });
    store.setState({ isConnected: true });
    return connection;
  }

  /** Null while the device is off, out of range or connected. */
  function getAdvertisement(): Advertisement | null {
    const { bleId, isPoweredOn, isInRange, isConnected } = store.getState();
    if (!isPoweredOn || !isInRange || isConnected) return null;
    return {
      bleId,
      // A tracker's 31 advertisement bytes leave no room for a name.
      name: kind === 'tracker' ? null : name,
      rssiDbm,
      serviceUuids: firmware.advertisedServiceUuids,
      manufacturerData: firmware.getManufacturerData(),
    };
  }

  return {
    serial,
    kind,
    name,
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    getAdvertisement,
    openConnection,
    dropConnection,
    /** A silent device advertises and connects, but sends no packets and no responses. */
    setSilent: (isSilent: boolean) => changeState({ isSilent }),
    setBatteryPct: (batteryPct: number) => changeState({ batteryPct }),
    setGpsFix: (hasGpsFix: boolean) => changeState({ hasGpsFix }),
    /** Live packets continue while storage is full, but the file stops growing. */
    setStorageFull: (isStorageFull: boolean) => changeState({ isStorageFull }),
    /** A constant speed in m/s, or null for the seeded movement. */
    setSpeed: (fixedSpeedMs: number | null) => changeState({ fixedSpeedMs }),
    setInRange: (isInRange: boolean): void => {
      changeState({ isInRange });
      if (!isInRange) dropConnection();
    },
    setBleId: (bleId: string): void => {
      changeState({ bleId });
      dropConnection();
    },
    /** Ends the recording and keeps its file. Also powers the device on. */
    reboot: (): void => {
      dropConnection();
      firmware.storage?.stopRecording();
      changeState({ isPoweredOn: true });
    },
    /** Starts a recording as another phone would. */
    startRecording: (recording: RecordingOptions) => getStorage().startRecording(recording),
    /** Stores a finished recording, determined by `recordingId`, and returns a copy of its file. */
    addStoredRecording: (recording: RecordingOptions & { durationS: number }) =>
      getStorage().addStoredRecording(recording),
    /** The files of stopped recordings, by recording id. */
    getStoredFiles: () => getStorage().files,
    setNotificationFilter: (filter: NotificationFilter | null): void => {
      notificationFilter = filter;
    },
    /** Delivers `bytes` to the connected phone at once. */
    injectNotification: (address: CharacteristicAddress, bytes: Uint8Array): void =>
      link?.deliverNotification({ address, bytes }),
  };
}

export function createSimulatedTracker(options: TrackerOptions & RadioOptions): SimulatedDevice {
  const serial = formatSerial(options.serialNumber);
  return createSimulatedDevice(
    { ...options, serial, kind: 'tracker', name: serial, bleId: `ble-${serial}` },
    (store) => createTrackerFirmware(store, options),
  );
}

export function createSimulatedSensor(
  options: SensorOptions & RadioOptions & Pick<Device, 'name' | 'bleId'>,
): SimulatedDevice {
  return createSimulatedDevice(
    { ...options, serial: options.bleId, kind: 'standardSensor' },
    (store) => createSensorFirmware(store, options),
  );
}
