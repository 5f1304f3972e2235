import type { CharacteristicAddress } from '../../types/services/bluetooth';

/** Expands 16-bit assigned numbers with the Bluetooth base UUID. */
function buildAddress(service: string, characteristic: string): CharacteristicAddress {
  const expandUuid = (shortUuid: string) => `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
  return { serviceUuid: expandUuid(service), characteristicUuid: expandUuid(characteristic) };
}

export const HEART_RATE_CHARACTERISTIC = buildAddress('180d', '2a37');
export const RUNNING_SPEED_CHARACTERISTIC = buildAddress('1814', '2a53');
export const BATTERY_LEVEL_CHARACTERISTIC = buildAddress('180f', '2a19');
export const FIRMWARE_CHARACTERISTIC = buildAddress('180a', '2a26');
