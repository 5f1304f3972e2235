import type { StoreApi } from 'zustand/vanilla';

import type { CharacteristicAddress } from '../../src/types/services/bluetooth';

export interface SimulatedDeviceState {
  bleId: string;
  batteryPct: number;
  isPoweredOn: boolean;
  isInRange: boolean;
  isSilent: boolean;
  isConnected: boolean;
  hasGpsFix: boolean;
  isStorageFull: boolean;
  /** Null for the seeded movement. */
  fixedSpeedMs: number | null;
  /** Null while the device is not recording. */
  recordingId: number | null;
  buzzCount: number;
  lastBuzzDurationMs: number | null;
}

export type DeviceStateStore = StoreApi<SimulatedDeviceState>;

/** The device's side of a connection. */
export interface PeripheralLink {
  mtu: number;
  sendNotification: (address: CharacteristicAddress, bytes: Uint8Array) => void;
  /** Disconnects once every queued notification has been sent. */
  closeWhenIdle: () => void;
}

/** The firmware's handlers for one connection. A missing handler fails the operation. */
export interface GattServer {
  handleRead?: (address: CharacteristicAddress) => Uint8Array | undefined;
  handleWrite?: (bytes: Uint8Array) => void;
  handleDisconnect: () => void;
}

export interface RecordingOptions {
  recordingId: number;
  highSpeedThresholdMs: number;
}

/** The behavior of one kind of simulated device. */
export interface Firmware {
  advertisedServiceUuids: string[];
  serviceUuids: string[];
  getManufacturerData: () => Uint8Array | null;
  acceptConnection: (link: PeripheralLink) => GattServer;
  /** Null for a device that stores nothing. */
  storage: RecordingStorage | null;
}

export interface RecordingStorage {
  startRecording: (options: RecordingOptions) => void;
  stopRecording: () => void;
  /** Records every second up to now, and returns the elapsed ms of the recording (0 if idle). */
  advanceRecording: () => number;
  addStoredRecording: (options: RecordingOptions & { durationS: number }) => Uint8Array;
  /** The files of stopped recordings, by recording id. */
  files: Map<number, Uint8Array>;
}
