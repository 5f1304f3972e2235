import { useActivityTime } from '../../hooks/useActivityTime';
import { formatDuration } from '../../lib/timeText';
import type { Activity } from '../../types/activity';

interface ElapsedTimeProps {
  activity: Activity;
  sinceAt: number;
}

/** Text that ticks without re-rendering its parent. Render it inside an AppText. */
export function ElapsedTime({ activity, sinceAt }: ElapsedTimeProps) {
  return formatDuration(useActivityTime(activity, sinceAt) - sinceAt);
}
