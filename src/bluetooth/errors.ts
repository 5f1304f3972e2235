/** Bytes from a device that do not follow its protocol. */
export class ProtocolError extends Error {}

/** A device that stopped responding or disconnected. */
export class NoResponseError extends Error {}

/** An operation whose `AbortSignal` was aborted. */
export class AbortError extends Error {}
