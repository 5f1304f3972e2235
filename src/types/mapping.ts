import type { Device } from './device';

/** Athlete id by serial; null for an unmapped device. */
export type DeviceMapping = Record<string, string | null>;

/** A row of a device list: a known device, a nearby one, or both. */
export interface DeviceListing extends Device {
  isKnown: boolean;
  isNearby: boolean;
  rssiDbm: number | null;
}
