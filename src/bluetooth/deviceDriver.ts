import type { Device, DeviceLink } from '../types/device';
import type { StartedRecording } from '../types/recording';
import type { LiveSample } from '../types/sample';
import type { Advertisement, BluetoothConnection } from '../types/services/bluetooth';
import type { Unsubscribe } from '../types/services/platform';
import type { TrackerClient } from './tracker/trackerClient';

/** A value that the device does not report is null. */
export type DeviceInfo = Pick<Device, 'firmware' | 'batteryPct'>;

export type DeviceIdentity = Pick<Device, 'serial' | 'kind' | 'name'> & DeviceInfo;

export type DeviceHealth = Partial<Pick<DeviceLink, 'batteryPct' | 'hasGpsFix' | 'isStorageFull'>>;

export interface StreamListener {
  onSample: (sample: LiveSample) => void;
  /** Called for each valid packet that is newer than every earlier one. */
  onPacket: (health: DeviceHealth) => void;
}

/** One connection to one device. */
export interface DeviceSession {
  /** Null for a device that takes no commands. */
  tracker: TrackerClient | null;
  /** Rejects if the connected device is not the expected one. */
  readInfo: () => Promise<DeviceInfo>;
  /**
   * Starts, resumes or stops a recording to match the device's open assignment. Resolves to the
   * running recording, null without an open assignment, or `busy` if another phone's is running.
   */
  reconcileRecording: (options: {
    canTakeOver: boolean;
  }) => Promise<StartedRecording | 'busy' | null>;
  streamSamples: (recording: StartedRecording, listener: StreamListener) => Unsubscribe;
}

export interface SessionOptions {
  serial: string;
  connection: BluetoothConnection;
  /** Aborted when the connection ends. */
  signal: AbortSignal;
}

/** Everything that differs between kinds of device. */
export interface DeviceDriver {
  /** A device that advertises any of these services is of this driver's kind. */
  serviceUuids: string[];
  /** Null if `advertisement` lacks the data that identifies the device. */
  identifyDevice: (advertisement: Advertisement) => DeviceIdentity | null;
  createSession: (options: SessionOptions) => DeviceSession;
}
