import type { Unsubscribe } from './platform';

export type BluetoothAvailability =
  'unknown' | 'ready' | 'permissionDenied' | 'poweredOff' | 'locationOff' | 'unsupported';

/** Every UUID in this file is the lower-case 128-bit form. */
export interface CharacteristicAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

export interface Advertisement {
  bleId: string;
  name: string | null;
  rssiDbm: number | null;
  serviceUuids: string[];
  /** Includes the two company bytes. */
  manufacturerData: Uint8Array | null;
}

/** A connection with services discovered and the MTU negotiated. Unusable after a disconnect. */
export interface BluetoothConnection {
  mtu: number;
  serviceUuids: string[];
  readValue: (address: CharacteristicAddress) => Promise<Uint8Array>;
  /** Writes with response. */
  writeValue: (address: CharacteristicAddress, bytes: Uint8Array) => Promise<void>;
  onNotification: (
    address: CharacteristicAddress,
    listener: (bytes: Uint8Array) => void,
  ) => Unsubscribe;
  readRssi: () => Promise<number | null>;
  /** Never rejects. */
  setHighPriority: (isHighPriority: boolean) => Promise<void>;
  /** Called once for any cause, including `disconnect` and Bluetooth being turned off. */
  onDisconnect: (listener: () => void) => Unsubscribe;
  /** Idempotent. Never rejects. */
  disconnect: () => Promise<void>;
}

export interface ConnectOptions {
  /**
   * `direct` is fast and rejects after a few seconds; on Android an absent device delays other
   * direct attempts for that time. `background` waits until the device is in range and delays none.
   */
  mode: 'direct' | 'background';
  /** Aborting cancels a pending attempt, which then rejects. */
  signal: AbortSignal;
}

export interface BluetoothTransport {
  /** Shows the system's permission prompt if the user has not answered it. */
  requestPermission: () => Promise<void>;
  /** Never `locationOff`, which only a scan reports. The first call can prompt on iOS. */
  getAvailability: () => Promise<BluetoothAvailability>;
  /** Subscribing raises no prompt. */
  onAvailabilityChange: (listener: (availability: BluetoothAvailability) => void) => Unsubscribe;
  /** One scan at a time, with duplicates. The scan has stopped when `onFailure` is called. */
  startScan: (
    serviceUuids: string[],
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (cause: Exclude<BluetoothAvailability, 'ready'>) => void,
  ) => Unsubscribe;
  /** At most one attempt or connection per `bleId` at a time. */
  connect: (bleId: string, options: ConnectOptions) => Promise<BluetoothConnection>;
}
