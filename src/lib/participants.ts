import type { Assignment, Participant } from '../types/assignment';
import type { Athlete } from '../types/athlete';

export const DELETED_ATHLETE_NAME = 'Deleted athlete';

function getParticipantKey(assignment: Assignment): string {
  return assignment.athleteId ?? assignment.serial;
}

/** In order of first assignment, so that cards and rows never reorder by themselves. */
export function listParticipants(assignments: Assignment[]): Participant[] {
  const keys = [...new Set(assignments.map(getParticipantKey))];
  return keys.flatMap((key) => findParticipant(assignments, key) ?? []);
}

export function findParticipant(
  allAssignments: Assignment[],
  key: string,
): Participant | undefined {
  const assignments = allAssignments
    .filter((assignment) => getParticipantKey(assignment) === key)
    .sort((first, second) => first.startAt - second.startAt);
  const lastAssignment = assignments.find(({ endAt }) => endAt === null) ?? assignments.at(-1);
  return (
    lastAssignment && { key, athleteId: lastAssignment.athleteId, assignments, lastAssignment }
  );
}

/** The participants that wear a device now. */
export function listActiveParticipants(assignments: Assignment[]): Participant[] {
  return listParticipants(assignments).filter(
    ({ lastAssignment }) => lastAssignment.endAt === null,
  );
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

/** Like `findParticipant`, but a serial still resolves after its device has been given an athlete. */
export function resolveParticipant(
  assignments: Assignment[],
  key: string,
): Participant | undefined {
  const deviceAssignment = assignments.filter(({ serial }) => serial === key).at(-1);
  return (
    findParticipant(assignments, key) ??
    (deviceAssignment && findParticipant(assignments, getParticipantKey(deviceAssignment)))
  );
}
