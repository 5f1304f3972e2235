import { router } from 'expo-router';

import { useAccount } from '../../hooks/useAccount';
import { useAthletesById } from '../../hooks/useAthletes';
import {
  ACTIVITY_TYPE_LABELS,
  getActivityDurationMs,
  getActivityState,
  isOriginalActivity,
} from '../../lib/activities';
import { getWearerLabel, listParticipants } from '../../lib/participants';
import { countPeriodsBySyncState } from '../../lib/syncQueue';
import { formatCount, joinDetails } from '../../lib/text';
import { formatRelativeDay } from '../../lib/timeText';
import type { Activity } from '../../types/activity';
import type { Athlete } from '../../types/athlete';
import { getQueueBadge, SYNC_BADGES } from '../sync/syncText';
import { Badge, type BadgeProps } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

function getActivityBadge(activity: Activity, installationId: string): BadgeProps {
  const state = getActivityState(activity, installationId);
  if (state === 'live') return { label: 'Live', tone: 'accent', icon: 'radio' };
  if (activity.isRemovedFromCloud) return { label: 'Phone only', icon: 'cloud-off' };
  return (
    getQueueBadge(countPeriodsBySyncState([activity], installationId)) ??
    SYNC_BADGES[state === 'synced' ? 'synced' : 'pending']
  );
}

function describeParticipants(activity: Activity, athletesById: Record<string, Athlete>): string {
  const [firstParticipant, ...otherParticipants] = listParticipants(activity.assignments);
  if (!firstParticipant) return '';
  if (otherParticipants.length > 0) return formatCount(otherParticipants.length + 1, 'athlete');
  return getWearerLabel(firstParticipant.lastAssignment, athletesById).name;
}

interface ActivityRowProps {
  activity: Activity;
  now: number;
}

export function ActivityRow({ activity, now }: ActivityRowProps) {
  const { installationId } = useAccount();
  const athletesById = useAthletesById();
  const subtitle = joinDetails([
    ACTIVITY_TYPE_LABELS[activity.type],
    formatRelativeDay(activity.startedAt, now),
    activity.endedAt !== null &&
      `${Math.max(1, Math.round(getActivityDurationMs(activity) / 60_000))} min`,
    isOriginalActivity(activity, installationId)
      ? describeParticipants(activity, athletesById)
      : 'Another phone',
  ]);

  return (
    <ListRow
      title={activity.name}
      subtitle={subtitle}
      trailing={<Badge {...getActivityBadge(activity, installationId)} />}
      onPress={() => router.navigate(`/activity/${activity.id}`)}
    />
  );
}
