import type { LiveSample } from '../../types/sample';
import type { DeviceHealth } from '../deviceDriver';
import { ProtocolError } from '../errors';
import { getUint24, viewPayload } from '../integerFields';
import { toBatteryPct } from '../standardSensorCodec';

export const LIVE_PACKET_LENGTH = 20;
export const GPS_FIX_FLAG = 0b01;
export const STORAGE_FULL_FLAG = 0b10;

export interface LivePacket {
  sample: LiveSample;
  health: DeviceHealth;
}

export function hasReservedFlags(view: DataView, offset: number): boolean {
  return (view.getUint8(offset) & ~(GPS_FIX_FLAG | STORAGE_FULL_FLAG)) !== 0;
}

/** The sample in the live packet at `offset`. */
export function readSample(view: DataView, offset: number, startedAt: number): LiveSample {
  const hrBpm = view.getUint8(offset + 19);
  return {
    ts: startedAt + view.getUint16(offset + 2, true) * 1000,
    speedMs: view.getUint16(offset + 4, true) / 100,
    peakSpeedMs: view.getUint16(offset + 6, true) / 100,
    hrBpm: hrBpm === 0 ? null : hrBpm,
    distanceM: getUint24(view, offset + 8) / 10,
    hsDistanceM: getUint24(view, offset + 11) / 10,
    playerLoad: getUint24(view, offset + 14) / 10,
    accelCount: view.getUint16(offset + 17, true),
  };
}

export function decodeLivePacket(bytes: Uint8Array, startedAt: number): LivePacket {
  if (bytes.length !== LIVE_PACKET_LENGTH) {
    throw new ProtocolError(
      `Live packet length is ${bytes.length} bytes, expected ${LIVE_PACKET_LENGTH}`,
    );
  }
  const view = viewPayload(bytes, LIVE_PACKET_LENGTH, 'Live packet');
  const flags = view.getUint8(0);
  if (hasReservedFlags(view, 0)) {
    throw new ProtocolError(`Live packet flags are 0b${flags.toString(2)}, expected bits 0-1 only`);
  }
  return {
    sample: readSample(view, 0, startedAt),
    health: {
      batteryPct: toBatteryPct(view.getUint8(1)),
      hasGpsFix: (flags & GPS_FIX_FLAG) !== 0,
      isStorageFull: (flags & STORAGE_FULL_FLAG) !== 0,
    },
  };
}
