export type ExportErrorCode =
  /** The activity is unknown, or was deleted before or during the export. */
  | 'not-found'
  | 'still-live'
  /** The activity has no assignments here, because another phone recorded it. */
  | 'no-local-data'
  | 'unreadable-samples'
  /** A write failed. `FileStore` does not report the cause. */
  | 'disk-full'
  | 'share-failed'
  | 'cancelled'
  | 'unexpected';

export class ExportError extends Error {
  readonly code: ExportErrorCode;

  constructor(code: ExportErrorCode) {
    super(`Export stopped with code ${code}`);
    this.code = code;
  }
}
