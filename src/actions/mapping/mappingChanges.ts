import { getActivityTime } from '../../bluetooth/recording/activityTime';
import { shallow } from 'zustand/vanilla/shallow';

import { findActivityWithDevice } from '../../lib/activities';
import { handOverAssignments } from '../../lib/assignments';
import { getDeviceMapping } from '../../lib/devices';
import type { AccountData } from '../../store/accountData';
import type { Activity } from '../../types/activity';
import type { Assignment } from '../../types/assignment';
import type { DeviceMapping } from '../../types/mapping';
import type { Result } from '../../types/result';
import { getLiveActivities } from '../activities/activityQueries';

export interface MappingUndo {
  /** The previous values of the changed devices. */
  reverseChanges: DeviceMapping;
  /** The whole mapping after the change. */
  expectedMapping: DeviceMapping;
}

function getMapping({ stores }: AccountData): DeviceMapping {
  return getDeviceMapping(stores.devices.getState().devicesBySerial);
}

export function isDeviceLive(account: AccountData, serial: string): boolean {
  return findActivityWithDevice(getLiveActivities(account), serial) !== undefined;
}

export function isOnRoster({ stores }: AccountData, athleteId: string): boolean {
  return stores.athletes.getState().athletesById[athleteId]?.deletedAt === null;
}

function listAffectedActivities(account: AccountData, changes: DeviceMapping): Activity[] {
  return getLiveActivities(account).filter(({ deviceSerials }) =>
    deviceSerials.some((serial) => serial in changes),
  );
}

/**
 * Stores `changes` and makes the open assignments of live activities agree with them, after
 * `correctAssignments` has rewritten their past. Returns null if an activity changed.
 */
export function applyMappingChanges(
  account: AccountData,
  changes: DeviceMapping,
  correctAssignments = (assignments: Assignment[]) => assignments,
): MappingUndo | null {
  const { devicesBySerial, saveDevices } = account.stores.devices.getState();
  const changedDevices = Object.values(devicesBySerial).filter(({ serial }) => serial in changes);
  saveDevices(
    changedDevices.map((device) => ({
      ...device,
      mappedAthleteId: changes[device.serial] ?? null,
    })),
  );

  const changedActivities = listAffectedActivities(account, changes).map((activity) => ({
    ...activity,
    assignments: handOverAssignments(
      correctAssignments(activity.assignments),
      changes,
      getActivityTime(account, activity),
    ),
  }));
  if (changedActivities.length > 0) {
    account.stores.activities.getState().saveActivities(changedActivities);
    return null;
  }
  return {
    reverseChanges: Object.fromEntries(
      changedDevices.map((device) => [device.serial, device.mappedAthleteId]),
    ),
    expectedMapping: getMapping(account),
  };
}

/** Fails if the mapping, the roster or a live activity has since made the old mapping invalid. */
export function undoMapping(
  account: AccountData,
  { reverseChanges, expectedMapping }: MappingUndo,
): Result<'outdated'> {
  const isCurrent =
    shallow(getMapping(account), expectedMapping) &&
    listAffectedActivities(account, reverseChanges).length === 0 &&
    Object.values(reverseChanges).every(
      (athleteId) => athleteId === null || isOnRoster(account, athleteId),
    );
  if (!isCurrent) return { ok: false, code: 'outdated' };

  applyMappingChanges(account, reverseChanges);
  return { ok: true };
}
