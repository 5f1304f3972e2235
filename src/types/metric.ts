import { z } from 'zod';

export const metricSchema = z.enum([
  'speed',
  'distance',
  'highSpeedDistance',
  'heartRate',
  'playerLoad',
  'accelerations',
]);
export type Metric = z.infer<typeof metricSchema>;

export const METRICS = metricSchema.options;
