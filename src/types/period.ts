import { z } from 'zod';

const syncFailureReasonSchema = z.enum([
  'timeout',
  'refused',
  'end-before-start',
  'duplicate-index',
]);
export type SyncFailureReason = z.infer<typeof syncFailureReasonSchema>;

export const periodSchema = z.object({
  id: z.string(),
  activityId: z.string(),
  index: z.number(),
  name: z.string(),
  startAt: z.number(),
  endAt: z.number().nullable(),
  deletedAt: z.number().nullable(),
  /** Starts at 1 and increases with each edit of the closed period. */
  revision: z.number(),
  syncState: z.enum(['pending', 'synced', 'failed']),
  failureReason: syncFailureReasonSchema.nullable(),
  /** Sync attempts for the current revision. */
  attemptCount: z.number(),
});
export type Period = z.infer<typeof periodSchema>;

export type ClosedPeriod = Period & { endAt: number };
