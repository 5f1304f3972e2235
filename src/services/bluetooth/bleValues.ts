import { BleError, type BleErrorCode, type Device } from 'react-native-ble-plx';

/** The value that a Bluetooth controller reports when it has no reading. */
const RSSI_UNAVAILABLE = 127;

export function getRssiDbm({ rssi }: Device): number | null {
  return rssi === RSSI_UNAVAILABLE ? null : rssi;
}

export function hasErrorCode(error: unknown, errorCodes: BleErrorCode[]): boolean {
  return error instanceof BleError && errorCodes.includes(error.errorCode);
}
