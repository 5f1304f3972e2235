import { listLiveActivities } from '../lib/activities';
import { findParticipant } from '../lib/participants';
import type { Activity } from '../types/activity';
import type { Participant } from '../types/assignment';
import type { Athlete } from '../types/athlete';

export interface Participation {
  activity: Activity;
  participant: Participant;
}

/** The athlete whose data the watch displays. */
export interface Wearer {
  athlete: Athlete;
  /** The athlete's live activity, or the last one that the watch displayed. */
  participation: Participation | null;
}

interface WearerQuery {
  watchAthleteId: string | null;
  installationId: string;
  activitiesById: Record<string, Activity>;
  athletesById: Record<string, Athlete>;
  /** The last result for the same `watchAthleteId`. */
  previousWearer: Wearer | null;
}

/**
 * The open assignment of the chosen athlete or, with none chosen, of the athlete in a one-device
 * activity. The earliest activity has priority, so a later one does not take over the watch.
 */
function findLiveAssignment({ watchAthleteId, activitiesById, installationId }: WearerQuery) {
  return listLiveActivities(activitiesById, installationId)
    .sort((first, second) => first.startedAt - second.startedAt)
    .flatMap((activity) =>
      activity.assignments
        .filter(({ athleteId, endAt }) => athleteId !== null && endAt === null)
        .map(({ athleteId }) => ({ activity, athleteId })),
    )
    .find(({ activity, athleteId }) =>
      watchAthleteId === null ? activity.deviceSerials.length === 1 : athleteId === watchAthleteId,
    );
}

function findParticipation(activity: Activity | undefined, athlete: Athlete): Participation | null {
  if (activity?.deletedAt !== null) return null;
  const participant = findParticipant(activity.assignments, athlete.id);
  return participant ? { activity, participant } : null;
}

/** Null while the watch is unlinked. Reads every stored activity, so it must not run per packet. */
export function findWearer(query: WearerQuery): Wearer | null {
  const { watchAthleteId, activitiesById, athletesById, previousWearer } = query;
  const liveAssignment = findLiveAssignment(query);

  const athleteId = watchAthleteId ?? liveAssignment?.athleteId ?? previousWearer?.athlete.id;
  const athlete = athleteId === undefined ? undefined : athletesById[athleteId];
  if (athlete?.deletedAt !== null) return null;

  const activityId = (liveAssignment ?? previousWearer?.participation)?.activity.id;
  const activity = activityId === undefined ? undefined : activitiesById[activityId];
  return { athlete, participation: findParticipation(activity, athlete) };
}
