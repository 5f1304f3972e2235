import { router } from 'expo-router';

import type { Activity } from '../../types/activity';
import type { Participant } from '../../types/assignment';

export function openPlayerDetail(activity: Activity, participant: Participant): void {
  router.navigate({
    pathname: '/activity/[activityId]/player/[participantKey]',
    params: { activityId: activity.id, participantKey: participant.key },
  });
}
