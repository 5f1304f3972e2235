/** Bytes from a device that do not follow its protocol. */
export class ProtocolError extends Error {}

/** A device that stopped responding or disconnected. */
export class NoResponseError extends Error {}

/** An operation whose `AbortSignal` was aborted. */
export class AbortError extends Error {}

/** A view of `bytes`. Throws if they are fewer than `minLength`. */
export function viewPayload(bytes: Uint8Array, minLength: number, payloadName: string): DataView {
  if (bytes.length < minLength) {
    throw new ProtocolError(
      `${payloadName} length is ${bytes.length} bytes, expected at least ${minLength}`,
    );
  }
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
