import { correctWearer } from '../../lib/assignmentCorrection';
import { findParticipant } from '../../lib/participants';
import type { AccountData } from '../../store/accountData';

/** Credits a participant's data in one ended activity to `athleteId`. The device map is unchanged. */
export function correctAthlete(
  { stores }: AccountData,
  activityId: string,
  participantKey: string,
  athleteId: string,
): void {
  stores.activities.getState().updateActivity(activityId, (activity) => {
    const participant = findParticipant(activity.assignments, participantKey);
    if (!participant || activity.endedAt === null) return activity;
    return {
      ...activity,
      assignments: correctWearer(activity.assignments, participant, athleteId),
    };
  });
}
