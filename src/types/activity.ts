import { z } from 'zod';

import { assignmentSchema } from './assignment';
import { downloadFileSchema } from './downloadFile';
import { periodSchema } from './period';
import { recordingSchema } from './recording';
import { alertDismissalSchema, targetSchema, type Target } from './target';

const activityTypeSchema = z.enum(['training', 'rehab', 'match']);
export type ActivityType = z.infer<typeof activityTypeSchema>;

export const activityStateSchema = z.enum(['draft', 'live', 'ended', 'downloaded', 'synced']);
export type ActivityState = z.infer<typeof activityStateSchema>;

/** An activity with everything that belongs to it, stored as one row. */
export const activitySchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  /** The installation that recorded the activity. */
  installationId: z.string(),
  name: z.string(),
  type: activityTypeSchema,
  startedAt: z.number(),
  endedAt: z.number().nullable(),
  deviceSerials: z.array(z.string()),
  deletedAt: z.number().nullable(),

  /** The last server revision that this phone has seen; 0 before the first upload. */
  revision: z.number(),
  /** Fields with local changes that the server has not acknowledged. */
  changedFields: z.array(z.enum(['name', 'endedAt', 'deviceSerials', 'deletedAt'])),
  /** The server's `state` at `revision`. */
  cloudState: activityStateSchema.nullable(),
  /** Another phone deleted the cloud copy; this phone keeps the only copy of the samples. */
  isRemovedFromCloud: z.boolean(),

  /** In m/s. Null for an activity that another phone recorded. */
  highSpeedThresholdMs: z.number().nullable(),
  /** Includes tombstones, so that an index is never reused. */
  periods: z.array(periodSchema),
  assignments: z.array(assignmentSchema),
  recordings: z.array(recordingSchema),
  downloadFiles: z.array(downloadFileSchema),
  targets: z.array(targetSchema),
  alertDismissals: z.array(alertDismissalSchema),
});
export type Activity = z.infer<typeof activitySchema>;

/** An activity before Start. */
export interface ActivityDraft {
  name: string;
  type: ActivityType;
  deviceSerials: string[];
  targets: Target[];
}
