import type { Assignment, Participant } from '../types/assignment';
import type { Athlete } from '../types/athlete';

export const DELETED_ATHLETE_NAME = 'Deleted athlete';

export function getParticipantKey(assignment: Assignment): string {
  return assignment.athleteId ?? assignment.serial;
}

/** In order of first assignment, so that cards and rows never reorder by themselves. */
export function listParticipants(assignments: Assignment[]): Participant[] {
  const participantsByKey = new Map<string, Participant>();
  for (const assignment of assignments) {
    const key = getParticipantKey(assignment);
    participantsByKey.set(key, {
      key,
      athleteId: assignment.athleteId,
      assignments: [...(participantsByKey.get(key)?.assignments ?? []), assignment],
      lastAssignment: assignment,
    });
  }
  return [...participantsByKey.values()];
}

/** The name and jersey number to display for whoever wore the device in `assignment`. */
export function getWearerLabel(
  assignment: Pick<Assignment, 'athleteId' | 'deviceName'>,
  athletesById: Record<string, Athlete>,
): Pick<Athlete, 'name' | 'jerseyNumber'> {
  if (assignment.athleteId === null) return { name: assignment.deviceName, jerseyNumber: null };

  const athlete = athletesById[assignment.athleteId];
  if (!athlete || athlete.deletedAt !== null)
    return { name: DELETED_ATHLETE_NAME, jerseyNumber: null };
  return { name: athlete.name, jerseyNumber: athlete.jerseyNumber };
}
