import { createEmitter } from '../../lib/emitter';
import { startTimeout, waitForEvent } from '../cancellation';
import { NoResponseError } from '../errors';
import type { FileRange, TrackerClient } from '../tracker/trackerClient';
import { createBlockBuffer, type BlockBuffer } from './blockBuffer';
import { computeCrc } from './checksum';
import { ChecksumError } from './downloadError';

const CHUNK_TIMEOUT_MS = 1_000;
const MAX_EMPTY_REQUEST_COUNT = 4;
const MAX_BLOCK_ATTEMPT_COUNT = 3;

/**
 * Requests `range` and collects its chunks until the last one arrives, or none does for
 * CHUNK_TIMEOUT_MS. Resolves to the device's CRC of `range`.
 */
async function receiveRange(
  tracker: TrackerClient,
  range: FileRange,
  buffer: BlockBuffer,
  signal: AbortSignal,
): Promise<number> {
  const chunkEvents = createEmitter();
  let expectedRequestId: number | null = null;
  let hasLastChunk = false;
  const unsubscribe = tracker.onDataPacket((packet) => {
    if (packet.requestId !== expectedRequestId || !buffer.addChunk(packet)) return;
    hasLastChunk ||= packet.offset + packet.bytes.length === range.offset + range.length;
    chunkEvents.emit();
  });

  try {
    const crc = await tracker.requestRange(range, signal, (requestId) => {
      expectedRequestId = requestId;
    });
    let hasTimedOut = false;
    while (!hasLastChunk && !hasTimedOut) {
      hasTimedOut = await waitForEvent<boolean>(signal, (resolve) => [
        chunkEvents.subscribe(() => resolve(false)),
        startTimeout(() => resolve(true), CHUNK_TIMEOUT_MS),
      ]);
    }
    return crc;
  } finally {
    unsubscribe();
  }
}

async function fillGaps(
  tracker: TrackerClient,
  buffer: BlockBuffer,
  signal: AbortSignal,
): Promise<void> {
  let emptyRequestCount = 0;
  for (let gap = buffer.findFirstGap(); gap; gap = buffer.findFirstGap()) {
    const missingChunkCount = buffer.getMissingChunkCount();
    await receiveRange(tracker, gap, buffer, signal);
    emptyRequestCount =
      buffer.getMissingChunkCount() < missingChunkCount ? 0 : emptyRequestCount + 1;
    if (emptyRequestCount === MAX_EMPTY_REQUEST_COUNT) {
      throw new NoResponseError(
        `${emptyRequestCount} requests for offset ${gap.offset} got no data`,
      );
    }
  }
}

/** Resolves only to bytes that match the device's CRC of `block`. */
export async function readBlock(
  tracker: TrackerClient,
  block: FileRange,
  signal: AbortSignal,
): Promise<Uint8Array> {
  for (let attemptIndex = 0; attemptIndex < MAX_BLOCK_ATTEMPT_COUNT; attemptIndex += 1) {
    const buffer = createBlockBuffer(block, tracker.chunkLength);
    const expectedCrc = await receiveRange(tracker, block, buffer, signal);
    await fillGaps(tracker, buffer, signal);
    if (computeCrc(buffer.bytes) === expectedCrc) return buffer.bytes;
  }
  throw new ChecksumError(
    `CRC of the block at offset ${block.offset} differed in ${MAX_BLOCK_ATTEMPT_COUNT} attempts`,
  );
}
