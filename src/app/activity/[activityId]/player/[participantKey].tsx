import { useLocalSearchParams } from 'expo-router';

import { PlayerPage } from '../../../../components/player/PlayerPage';
import { NotFoundPage } from '../../../../components/shell/NotFoundPage';
import { useActivity } from '../../../../hooks/useActivities';
import { resolveParticipant } from '../../../../lib/participants';

export default function PlayerRoute() {
  const { activityId, participantKey } = useLocalSearchParams<{
    activityId: string;
    participantKey: string;
  }>();
  const activity = useActivity(activityId);
  if (!activity) return <NotFoundPage subject="activity" />;

  const participant = resolveParticipant(activity.assignments, participantKey);
  return participant ? (
    <PlayerPage activity={activity} participant={participant} />
  ) : (
    <NotFoundPage subject="athlete" />
  );
}
