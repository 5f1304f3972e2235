import { z } from 'zod';

import { activitySchema, activityStateSchema } from './activity';
import { athleteSchema } from './athlete';
import { periodSchema } from './period';

// The documents of docs/sync.md, with times in epoch milliseconds.

export const cloudAthleteSchema = athleteSchema.omit({ changedFields: true });
export type CloudAthlete = z.infer<typeof cloudAthleteSchema>;

export const cloudActivitySchema = activitySchema
  .pick({
    id: true,
    ownerId: true,
    installationId: true,
    name: true,
    type: true,
    startedAt: true,
    endedAt: true,
    deviceSerials: true,
    revision: true,
    deletedAt: true,
  })
  .extend({ state: activityStateSchema });
export type CloudActivity = z.infer<typeof cloudActivitySchema>;

export const cloudPeriodSchema = periodSchema
  .omit({ attemptCount: true })
  .extend({ ownerId: z.string(), endAt: z.number() });
export type CloudPeriod = z.infer<typeof cloudPeriodSchema>;

export type CloudDocument = CloudAthlete | CloudActivity | CloudPeriod;
