import { z } from 'zod';

import type { Activity } from '../types/activity';
import type { Period } from '../types/period';
import { periodNameSchema } from './names';
import { parseElapsedTime, resolvePeriodEdge, type PeriodTimes } from './periodTimes';

/** Reads each edge as time elapsed since the activity's start, and outputs its timestamp. */
export function buildPeriodFormSchema(activity: Activity, period: Period) {
  function buildEdgeSchema(edge: keyof PeriodTimes) {
    return z.string().transform((text, context) => {
      const offsetMs = parseElapsedTime(text);
      if (offsetMs !== null) return resolvePeriodEdge(activity, period, edge, offsetMs);
      context.addIssue('Use minutes and seconds, like 12:30.');
      return z.NEVER;
    });
  }

  return z.object({
    name: periodNameSchema,
    startAt: buildEdgeSchema('startAt'),
    endAt: buildEdgeSchema('endAt'),
  });
}
