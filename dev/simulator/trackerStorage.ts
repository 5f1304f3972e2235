import { encodeFields } from '../../src/bluetooth/integerFields';
import {
  GPS_FIX_FLAG,
  LIVE_PACKET_LENGTH,
  STORAGE_FULL_FLAG,
} from '../../src/bluetooth/tracker/livePacket';
import type { DeviceStateStore, RecordingStorage, SimulatedDeviceState } from './firmware';
import { createMeter, type Measurements } from './meter';
import { createMovement, type Movement } from './movement';

const MAX_ELAPSED_S = 0xffff;

export interface TrackerOptions {
  serialNumber: number;
  hasHeartRate: boolean;
  /** Replaces the seeded movement. Called when a recording starts. */
  startMovement?: () => Movement;
}

interface RunningRecording {
  recordingId: number;
  measureSecond: () => Measurements;
  updatedAt: number;
  elapsedMs: number;
  packetCount: number;
  storedPackets: Uint8Array[];
}

export function encodeLivePacket(
  elapsedS: number,
  measurements: Measurements,
  health: Pick<SimulatedDeviceState, 'batteryPct' | 'hasGpsFix' | 'isStorageFull'>,
): Uint8Array {
  return encodeFields([
    ['u8', (health.hasGpsFix ? GPS_FIX_FLAG : 0) | (health.isStorageFull ? STORAGE_FULL_FLAG : 0)],
    ['u8', health.batteryPct],
    ['u16', elapsedS],
    ['u16', Math.round(measurements.speedMs * 100)],
    ['u16', Math.round(measurements.peakSpeedMs * 100)],
    ['u24', Math.round(measurements.distanceM * 10)],
    ['u24', Math.round(measurements.hsDistanceM * 10)],
    ['u24', Math.round(measurements.playerLoad * 10)],
    ['u16', measurements.accelCount],
    ['u8', measurements.hrBpm ?? 0],
  ]);
}

/** Needs no timer: the seconds since the last call are recorded on demand. */
export function createTrackerStorage(
  store: DeviceStateStore,
  { serialNumber, hasHeartRate, startMovement }: TrackerOptions,
  onPacket: (packet: Uint8Array) => void,
): RecordingStorage {
  const files = new Map<number, Uint8Array>();
  const seededMovement = createMovement(serialNumber, () => store.getState().fixedSpeedMs);
  let running: RunningRecording | null = null;

  function buildPacket(elapsedS: number, measurements: Measurements): Uint8Array {
    const hrBpm = hasHeartRate ? measurements.hrBpm : null;
    return encodeLivePacket(elapsedS, { ...measurements, hrBpm }, store.getState());
  }

  function saveFile(recordingId: number, packets: Uint8Array[]): Uint8Array {
    const file = new Uint8Array(packets.length * LIVE_PACKET_LENGTH);
    packets.forEach((packet, index) => file.set(packet, index * LIVE_PACKET_LENGTH));
    files.set(recordingId, file);
    return file;
  }

  function closeRecording(): void {
    if (!running) return;
    saveFile(running.recordingId, running.storedPackets);
    running = null;
    store.setState({ recordingId: null });
  }

  function advanceRecording(): number {
    if (!running) return 0;
    // A device's clock does not run backwards with the host's.
    running.elapsedMs += Math.max(Date.now() - running.updatedAt, 0);
    running.updatedAt = Date.now();

    const elapsedS = Math.min(Math.floor(running.elapsedMs / 1000), MAX_ELAPSED_S);
    while (running.packetCount < elapsedS) {
      running.packetCount += 1;
      const packet = buildPacket(running.packetCount, running.measureSecond());
      if (!store.getState().isStorageFull) running.storedPackets.push(packet);
      onPacket(packet);
    }
    if (elapsedS < MAX_ELAPSED_S) return running.elapsedMs;
    closeRecording();
    return 0;
  }

  return {
    files,
    advanceRecording,
    startRecording({ recordingId, highSpeedThresholdMs }) {
      running = {
        recordingId,
        measureSecond: createMeter(startMovement?.() ?? seededMovement, highSpeedThresholdMs),
        updatedAt: Date.now(),
        elapsedMs: 0,
        packetCount: 0,
        storedPackets: [],
      };
      store.setState({ recordingId });
    },
    stopRecording() {
      advanceRecording();
      closeRecording();
    },
    addStoredRecording({ recordingId, durationS, highSpeedThresholdMs }) {
      const measureSecond = createMeter(createMovement(recordingId), highSpeedThresholdMs);
      const packets = Array.from({ length: Math.min(durationS, MAX_ELAPSED_S) }, (_, index) =>
        buildPacket(index + 1, measureSecond()),
      );
      return saveFile(recordingId, packets).slice();
    },
  };
}
