import CRC32 from 'crc-32';

/** The CRC-32 of `bytes` as the protocol's u32. */
export function computeCrc(bytes: Uint8Array): number {
  return CRC32.buf(bytes) >>> 0;
}
