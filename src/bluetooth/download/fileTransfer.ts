import type { Services } from '../../types/services';
import { throwIfAborted } from '../cancellation';
import type { TrackerClient } from '../tracker/trackerClient';
import { readBlock } from './blockReader';
import { computeCrc } from './checksum';
import { ChecksumError, FileWriteError } from './downloadError';

const TARGET_BLOCK_DURATION_MS = 1_000;
const INITIAL_CHUNK_COUNT = 48;
const MIN_CHUNK_COUNT = 8;
/** 256 chunks of the largest size fit READ_BLOCK's u16 length. */
const MAX_CHUNK_COUNT = 256;

interface TransferOptions {
  tracker: TrackerClient;
  /** `size` and `crc` are the device's. */
  file: { recordingId: number; path: string; size: number; crc: number };
  signal: AbortSignal;
  /** Receives the number of bytes on disk, first before any transfer. */
  onProgress: (receivedBytes: number) => void;
}

/**
 * Blocks of about a second keep request overhead low on a fast link, and on a slow one keep
 * progress moving and limit what a disconnect discards.
 */
function getNextChunkCount(chunkCount: number, durationMs: number): number {
  const scaledCount = Math.round((chunkCount * TARGET_BLOCK_DURATION_MS) / Math.max(durationMs, 1));
  return Math.min(Math.max(scaledCount, MIN_CHUNK_COUNT), MAX_CHUNK_COUNT);
}

/**
 * Appends verified blocks to the bytes on disk, and resolves once the whole file matches `crc`.
 * Deletes a file that does not match, so that the next attempt starts from byte 0.
 */
export async function transferFile(
  { clock, files }: Pick<Services, 'clock' | 'files'>,
  { tracker, file: { recordingId, path, size, crc }, signal, onProgress }: TransferOptions,
): Promise<void> {
  let offset = files.getSize(path);
  let chunkCount = INITIAL_CHUNK_COUNT;
  onProgress(offset);

  while (offset < size) {
    const length = Math.min(chunkCount * tracker.chunkLength, size - offset);
    const requestedAt = clock.getTime();
    const bytes = await readBlock(tracker, { recordingId, offset, length }, signal);
    throwIfAborted(signal);
    try {
      files.writeBytes(path, offset, bytes);
    } catch (error) {
      throw new FileWriteError(`Writing ${length} bytes to ${path} failed`, { cause: error });
    }
    offset += length;
    chunkCount = getNextChunkCount(chunkCount, clock.getTime() - requestedAt);
    onProgress(offset);
  }

  const storedCrc = computeCrc(await files.readBytes(path));
  throwIfAborted(signal);
  if (storedCrc === crc) return;
  files.deleteFile(path);
  onProgress(0);
  throw new ChecksumError(`CRC of ${path} is ${storedCrc}, expected ${crc}`);
}
