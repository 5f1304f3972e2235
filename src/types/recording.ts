import { z } from 'zod';

import { deviceKindSchema } from './device';

/** One uninterrupted run of a device's counters. */
export const recordingSchema = z.object({
  /** The protocol's recordingId: a random u32 other than 0. */
  id: z.number(),
  activityId: z.string(),
  serial: z.string(),
  deviceKind: deviceKindSchema,
  /** Null until the device has reported its elapsed time. */
  startedAt: z.number().nullable(),
  /** Null until the device is known to have stopped this recording. */
  stoppedAt: z.number().nullable(),
});
export type Recording = z.infer<typeof recordingSchema>;

export type StartedRecording = Recording & { startedAt: number };
