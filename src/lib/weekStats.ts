import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { Activity } from '../types/activity';
import { getActivityDurationMs } from './activities';

/** The activities that started since Monday, local time. A live one adds its duration once ended. */
export function computeWeekStats(activities: Activity[], now: number) {
  const weekStartAt = startOfISOWeek(now).getTime();
  const weekActivities = activities.filter(({ startedAt }) => startedAt >= weekStartAt);
  return {
    activityCount: weekActivities.length,
    durationMs: weekActivities.reduce((sum, activity) => sum + getActivityDurationMs(activity), 0),
  };
}
