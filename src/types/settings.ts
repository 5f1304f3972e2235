import { z } from 'zod';

import { metricSchema } from './metric';
import { targetSchema } from './target';

export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  appearance: z.enum(['system', 'light', 'dark']),
  /** In m/s. */
  highSpeedThresholdMs: z.number(),
  defaultTargets: z.array(targetSchema),
  watchAthleteId: z.string().nullable(),
  watchMetrics: z.array(metricSchema),
  lastSyncedAt: z.number().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** How numbers are displayed and parsed. */
export interface DisplayFormat {
  units: Settings['units'];
  locale: string;
}
