import { ProtocolError } from './errors';

const BYTE_LENGTHS = { u8: 1, u16: 2, u24: 3, u32: 4 };

export type IntegerField = [type: keyof typeof BYTE_LENGTHS, value: number];

/** Concatenates unsigned little-endian integers. */
export function encodeFields(fields: IntegerField[]): Uint8Array {
  const bytes: number[] = [];
  for (const [type, value] of fields) {
    for (let index = 0; index < BYTE_LENGTHS[type]; index += 1) {
      bytes.push((value >>> (8 * index)) & 0xff);
    }
  }
  return new Uint8Array(bytes);
}

/** Little-endian. */
export function getUint24(view: DataView, offset: number): number {
  return view.getUint16(offset, true) + (view.getUint8(offset + 2) << 16);
}

/** A view of `bytes`. Throws if they are fewer than `minLength`. */
export function viewPayload(bytes: Uint8Array, minLength: number, payloadName: string): DataView {
  if (bytes.length < minLength) {
    throw new ProtocolError(
      `${payloadName} length is ${bytes.length} bytes, expected at least ${minLength}`,
    );
  }
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
