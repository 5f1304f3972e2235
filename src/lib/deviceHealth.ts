const LOW_BATTERY_PCT = 10;
export const SIGNAL_TIMEOUT_MS = 5_000;

export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct < LOW_BATTERY_PCT;
}

export function hasSignal(lastPacketAt: number | null, now: number): boolean {
  return lastPacketAt !== null && now - lastPacketAt < SIGNAL_TIMEOUT_MS;
}
