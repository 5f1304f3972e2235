import { strFromU8 } from 'fflate';

import { viewPayload } from './integerFields';

const WIDE_HEART_RATE_FLAG = 0b01;
const STRIDE_LENGTH_FLAG = 0b01;
export const TOTAL_DISTANCE_FLAG = 0b10;

export interface RunningSpeed {
  speedMs: number;
  /** The sensor's own counter, which may be a lifetime total or reset. Null if it has none. */
  totalDistanceM: number | null;
}

/**
 * Decodes a Heart Rate Measurement (2A37) to bpm, or null for no reading. The contact bits are
 * ignored because straps clear them while reporting a valid rate.
 */
export function decodeHeartRate(bytes: Uint8Array): number | null {
  const isWide = ((bytes[0] ?? 0) & WIDE_HEART_RATE_FLAG) !== 0;
  const view = viewPayload(bytes, isWide ? 3 : 2, 'Heart Rate Measurement');
  const hrBpm = isWide ? view.getUint16(1, true) : view.getUint8(1);
  return hrBpm === 0 ? null : hrBpm;
}

/** Decodes an RSC Measurement (2A53). */
export function decodeRunningSpeed(bytes: Uint8Array): RunningSpeed {
  const flags = bytes[0] ?? 0;
  const hasDistance = (flags & TOTAL_DISTANCE_FLAG) !== 0;
  const distanceOffset = flags & STRIDE_LENGTH_FLAG ? 6 : 4;
  const view = viewPayload(bytes, hasDistance ? distanceOffset + 4 : 3, 'RSC Measurement');
  return {
    speedMs: view.getUint16(1, true) / 256,
    totalDistanceM: hasDistance ? view.getUint32(distanceOffset, true) / 10 : null,
  };
}

/** A level above 100 means unknown. */
export function toBatteryPct(level: number): number | null {
  return level > 100 ? null : level;
}

/** Decodes a Battery Level (2A19). */
export function decodeBatteryLevel(bytes: Uint8Array): number | null {
  return toBatteryPct(viewPayload(bytes, 1, 'Battery Level').getUint8(0));
}

/** Decodes a Device Information string, which may be NUL-padded. Null if it is empty. */
export function decodeInformationString(bytes: Uint8Array): string | null {
  return strFromU8(bytes).replaceAll('\0', '').trim() || null;
}
