import { z } from 'zod';

import { metricSchema } from './metric';

export const targetSchema = z.object({
  id: z.string(),
  /** Null for a default target, and in a draft. */
  activityId: z.string().nullable(),
  /** Null for a group target. */
  athleteId: z.string().nullable(),
  metric: metricSchema,
  /** In SI units. */
  value: z.number(),
  direction: z.enum(['min', 'max']),
});
export type Target = z.infer<typeof targetSchema>;

export type TargetStatus = 'inProgress' | 'met' | 'withinLimit' | 'exceeded';

/** Hides a limit alert until the participant exceeds the limit again. */
export const alertDismissalSchema = z.object({
  targetId: z.string(),
  participantKey: z.string(),
});
export type AlertDismissal = z.infer<typeof alertDismissalSchema>;

/** The owner of a list of targets. */
export type TargetScope =
  { kind: 'default' } | { kind: 'draft' } | { kind: 'activity'; activityId: string };
