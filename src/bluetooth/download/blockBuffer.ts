import type { DataPacket, FileRange } from '../tracker/trackerClient';

export type BlockBuffer = ReturnType<typeof createBlockBuffer>;

/** Assembles `block` from chunks that arrive in any order. */
export function createBlockBuffer(block: FileRange, chunkLength: number) {
  const bytes = new Uint8Array(block.length);
  const endOffset = block.offset + block.length;
  // File offsets, in ascending order.
  const missingOffsets = new Set<number>();
  for (let offset = block.offset; offset < endOffset; offset += chunkLength)
    missingOffsets.add(offset);

  function getChunkLengthAt(offset: number): number {
    return Math.min(chunkLength, endOffset - offset);
  }

  /** Returns false for a duplicate, and for a packet that is not exactly one chunk of the block. */
  function addChunk(packet: DataPacket): boolean {
    if (packet.bytes.length !== getChunkLengthAt(packet.offset)) return false;
    if (!missingOffsets.delete(packet.offset)) return false;
    bytes.set(packet.bytes, packet.offset - block.offset);
    return true;
  }

  /** The first run of consecutive missing chunks, or null if the block is complete. */
  function findFirstGap(): FileRange | null {
    const [offset] = missingOffsets;
    if (offset === undefined) return null;

    let length = 0;
    while (missingOffsets.has(offset + length)) length += getChunkLengthAt(offset + length);
    return { recordingId: block.recordingId, offset, length };
  }

  return { bytes, addChunk, findFirstGap, getMissingChunkCount: () => missingOffsets.size };
}
