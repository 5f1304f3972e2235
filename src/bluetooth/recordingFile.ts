import type { LiveSample } from '../types/sample';
import { hasReservedFlags, LIVE_PACKET_LENGTH, readSample } from './tracker/livePacket';
import { createSampleFilter } from './tracker/sampleFilter';

/** Decodes a downloaded file. Skips a truncated last packet, and those the live stream rejects. */
export function decodeRecordingFile(bytes: Uint8Array, startedAt: number): LiveSample[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const filterSample = createSampleFilter(startedAt);
  const samples: LiveSample[] = [];
  for (let offset = 0; offset + LIVE_PACKET_LENGTH <= bytes.length; offset += LIVE_PACKET_LENGTH) {
    if (hasReservedFlags(view, offset)) continue;
    const sample = filterSample(readSample(view, offset, startedAt));
    if (sample) samples.push(sample);
  }
  return samples;
}
