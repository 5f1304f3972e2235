import type { Activity } from '../types/activity';
import type { Assignment } from '../types/assignment';
import type { Device } from '../types/device';
import type { DeviceMapping } from '../types/mapping';
import { changeActivity } from './localChanges';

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

export function attachDevice(activity: Activity, device: Device, startAt: number): Activity {
  return {
    ...changeActivity(activity, { deviceSerials: [...activity.deviceSerials, device.serial] }),
    assignments: [...activity.assignments, buildOpenAssignment(device, startAt)],
  };
}

export function detachDevice(activity: Activity, serial: string, endAt: number): Activity {
  const deviceSerials = activity.deviceSerials.filter((otherSerial) => otherSerial !== serial);
  return {
    ...changeActivity(activity, { deviceSerials }),
    assignments: closeAssignments(activity.assignments, [serial], endAt),
  };
}

/** At `handoverAt`, passes each open assignment to the athlete that `mapping` names for its device. */
export function handOverAssignments(
  assignments: Assignment[],
  mapping: DeviceMapping,
  handoverAt: number,
): Assignment[] {
  return assignments.flatMap((assignment) => {
    const athleteId = mapping[assignment.serial];
    if (
      assignment.endAt !== null ||
      athleteId === undefined ||
      athleteId === assignment.athleteId
    ) {
      return [assignment];
    }
    const nextAssignment = { ...assignment, athleteId, startAt: handoverAt };
    if (assignment.startAt === handoverAt) return [nextAssignment];
    return [{ ...assignment, endAt: handoverAt }, nextAssignment];
  });
}
