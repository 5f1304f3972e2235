import type { DeviceLink } from '../types/device';

const LOW_BATTERY_PCT = 10;
export const SIGNAL_TIMEOUT_MS = 5_000;

export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct < LOW_BATTERY_PCT;
}

export function hasSignal(lastPacketAt: number | null, now: number): boolean {
  return lastPacketAt !== null && now - lastPacketAt < SIGNAL_TIMEOUT_MS;
}

/** `inactive`: the participant no longer wears a device. */
export type SignalState =
  'connecting' | 'receiving' | 'lost' | 'busy' | 'connectionLimit' | 'inactive';

export function getSignalState(link: DeviceLink | undefined, isTimedOut: boolean): SignalState {
  if (link?.status === 'busy' || link?.status === 'connectionLimit') return link.status;
  if (isTimedOut) return 'lost';
  return link && link.lastPacketAt !== null ? 'receiving' : 'connecting';
}
