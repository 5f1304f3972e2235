import type { LiveSample } from '../types/sample';
import type { FileStore } from '../types/services/platform';

/*
 * A sample file is a sequence of little-endian records in arrival order; -1 encodes null.
 *   0 i32 elapsed s        4 i32 distance, 0.1 m   8 i32 high-speed distance, 0.1 m
 *  12 i32 load, 0.1       16 i32 accelerations    20 i32 speed, cm/s
 *  24 i32 peak speed, cm/s                        28 i32 heart rate, bpm
 */
const RECORD_LENGTH = 32;
const NULL_VALUE = -1;

function writeField(view: DataView, offset: number, value: number | null, scale: number): void {
  view.setInt32(offset, value === null ? NULL_VALUE : Math.round(value * scale), true);
}

function readField(view: DataView, offset: number, scale: number): number | null {
  const value = view.getInt32(offset, true);
  return value === NULL_VALUE ? null : value / scale;
}

/** Overwrites a truncated last record, so that later records stay aligned. */
export function appendToSampleFile(
  files: FileStore,
  path: string,
  startedAt: number,
  samples: LiveSample[],
): void {
  const bytes = new Uint8Array(samples.length * RECORD_LENGTH);
  const view = new DataView(bytes.buffer);
  samples.forEach((sample, index) => {
    const offset = index * RECORD_LENGTH;
    writeField(view, offset, (sample.ts - startedAt) / 1000, 1);
    writeField(view, offset + 4, sample.distanceM, 10);
    writeField(view, offset + 8, sample.hsDistanceM, 10);
    writeField(view, offset + 12, sample.playerLoad, 10);
    writeField(view, offset + 16, sample.accelCount, 1);
    writeField(view, offset + 20, sample.speedMs, 100);
    writeField(view, offset + 24, sample.peakSpeedMs, 100);
    writeField(view, offset + 28, sample.hrBpm, 1);
  });
  const fileSize = files.getSize(path);
  files.writeBytes(path, fileSize - (fileSize % RECORD_LENGTH), bytes);
}

/** Returns the samples later than `afterTs`. Ignores a truncated last record. */
export async function readSampleFile(
  files: FileStore,
  path: string,
  startedAt: number,
  afterTs = -Infinity,
): Promise<LiveSample[]> {
  const bytes = await files.readBytes(path);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const samples: LiveSample[] = [];
  for (let offset = 0; offset + RECORD_LENGTH <= bytes.length; offset += RECORD_LENGTH) {
    const ts = startedAt + view.getInt32(offset, true) * 1000;
    if (ts <= afterTs) continue;
    samples.push({
      ts,
      speedMs: readField(view, offset + 20, 100),
      peakSpeedMs: readField(view, offset + 24, 100),
      hrBpm: readField(view, offset + 28, 1),
      distanceM: readField(view, offset + 4, 10),
      hsDistanceM: readField(view, offset + 8, 10),
      playerLoad: readField(view, offset + 12, 10),
      accelCount: readField(view, offset + 16, 1),
    });
  }
  return samples;
}
