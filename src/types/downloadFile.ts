import { z } from 'zod';

export const downloadFileSchema = z.object({
  id: z.string(),
  activityId: z.string(),
  recordingId: z.number(),
  serial: z.string(),
  /** Relative to the document directory. */
  path: z.string(),
  /** The size of the whole file as the device reports it. */
  bytes: z.number(),
  complete: z.boolean(),
});
export type DownloadFile = z.infer<typeof downloadFileSchema>;

/** `busy`: the device is recording. `unexpected`: a protocol or file read error, which is logged. */
export type DownloadErrorCode =
  | 'out-of-range'
  | 'checksum'
  | 'disk-full'
  | 'missing-recording'
  | 'busy'
  | 'bluetooth-unavailable'
  | 'unexpected';

export interface FileProgress {
  status: 'waiting' | 'downloading' | 'paused' | 'failed';
  /** Null unless `status` is `failed`. */
  errorCode: DownloadErrorCode | null;
  /** The bytes on disk. */
  receivedBytes: number;
  /** Null until the device has reported the file size. */
  totalBytes: number | null;
}
