import type { Assignment, Participant } from '../types/assignment';
import type { TimeWindow } from '../types/sample';
import { intersectWindows } from './segments';

function exchangeAthletes(
  assignments: Assignment[],
  firstId: string,
  secondId: string,
): Assignment[] {
  return assignments.map((assignment) => {
    if (assignment.athleteId === firstId) return { ...assignment, athleteId: secondId };
    if (assignment.athleteId === secondId) return { ...assignment, athleteId: firstId };
    return assignment;
  });
}

/** Splits `assignment` so that the part inside `window` has no athlete. */
function unassignWindow(assignment: Assignment, window: TimeWindow): Assignment[] {
  const overlap = intersectWindows(assignment, window);
  if (overlap.endAt < overlap.startAt) return [assignment];

  const partBefore = { ...assignment, endAt: overlap.startAt };
  const unassignedPart = { ...assignment, athleteId: null, startAt: overlap.startAt };
  const parts =
    overlap.endAt === Infinity
      ? [partBefore, unassignedPart]
      : [
          partBefore,
          { ...unassignedPart, endAt: overlap.endAt },
          { ...assignment, startAt: overlap.endAt },
        ];
  return parts.filter(({ startAt, endAt }) => endAt !== startAt);
}

/** The athlete keeps what they recorded on other devices, except during `unassigned`. */
function assignAthlete(
  assignments: Assignment[],
  unassigned: Assignment[],
  athleteId: string,
): Assignment[] {
  return assignments.flatMap((assignment) => {
    if (unassigned.includes(assignment)) return [{ ...assignment, athleteId }];
    if (assignment.athleteId !== athleteId) return [assignment];

    let parts = [assignment];
    for (const window of unassigned) parts = parts.flatMap((part) => unassignWindow(part, window));
    return parts;
  });
}

/**
 * Credits what was recorded for `wearer` to `athleteId`, or to nobody if null. `assignments` are
 * those of one activity; `wearer.assignments` may belong to a concurrent one.
 */
export function correctWearer(
  assignments: Assignment[],
  wearer: Pick<Participant, 'athleteId' | 'assignments'>,
  athleteId: string | null,
): Assignment[] {
  if (athleteId === null) {
    return assignments.map((assignment) =>
      wearer.assignments.includes(assignment) ? { ...assignment, athleteId } : assignment,
    );
  }
  return wearer.athleteId === null
    ? assignAthlete(assignments, wearer.assignments, athleteId)
    : exchangeAthletes(assignments, wearer.athleteId, athleteId);
}
