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
