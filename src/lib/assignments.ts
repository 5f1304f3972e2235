import type { Assignment } from '../types/assignment';
import type { Device } from '../types/device';

export function buildOpenAssignment(device: Device, startAt: number): Assignment {
  return {
    serial: device.serial,
    deviceName: device.name,
    athleteId: device.mappedAthleteId,
    startAt,
    endAt: null,
  };
}

/** Sets `endAt` on the open assignments of `serials`. */
export function closeAssignments(
  assignments: Assignment[],
  serials: string[],
  endAt: number,
): Assignment[] {
  return assignments.map((assignment) =>
    assignment.endAt === null && serials.includes(assignment.serial)
      ? { ...assignment, endAt }
      : assignment,
  );
}
