import type { Assignment } from '../types/assignment';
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

/** The athlete keeps what they recorded on other devices, except while they wore this one. */
function assignUnassignedDevice(
  assignments: Assignment[],
  serial: string,
  athleteId: string,
): Assignment[] {
  const unassignedWindows = assignments.filter(
    (assignment) => assignment.serial === serial && assignment.athleteId === null,
  );
  return assignments.flatMap((assignment) => {
    if (unassignedWindows.includes(assignment)) return [{ ...assignment, athleteId }];
    if (assignment.athleteId !== athleteId) return [assignment];

    let parts = [assignment];
    for (const window of unassignedWindows)
      parts = parts.flatMap((part) => unassignWindow(part, window));
    return parts;
  });
}

/** Credits everything recorded for `wearer` in one activity to `athleteId`, or to nobody if null. */
export function correctWearer(
  assignments: Assignment[],
  wearer: Pick<Assignment, 'serial' | 'athleteId'>,
  athleteId: string | null,
): Assignment[] {
  if (athleteId === null) {
    return assignments.map((assignment) =>
      assignment.serial === wearer.serial && assignment.athleteId === wearer.athleteId
        ? { ...assignment, athleteId }
        : assignment,
    );
  }
  return wearer.athleteId === null
    ? assignUnassignedDevice(assignments, wearer.serial, athleteId)
    : exchangeAthletes(assignments, wearer.athleteId, athleteId);
}
