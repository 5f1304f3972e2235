import { findActivityWithDevice } from '../../lib/activities';
import { correctWearer } from '../../lib/assignmentCorrection';
import { findMappedDevice } from '../../lib/devices';
import type { AccountData } from '../../store/accountData';
import type { DeviceMapping } from '../../types/mapping';
import type { Result } from '../../types/result';
import { getLiveActivities } from '../activities/activityQueries';
import { rememberDevice } from '../devices/rememberDevice';
import { applyMappingChanges, isDeviceLive, isOnRoster, type MappingUndo } from './mappingChanges';
import { replaceDevice } from './replaceDevice';

export interface MappingRequest {
  serial: string;
  /** Null unmaps the device. */
  athleteId: string | null;
  /** The answer to `confirm-move`. */
  conflictResolution?: 'move' | 'swap';
  /** The answer to `choose-scope`; `fromNow` also answers `confirm-replace`. */
  scope?: 'wholeActivity' | 'fromNow';
}

/** The mapping is unchanged until the request is repeated with the user's answer. */
export type MappingQuestion = 'confirm-move' | 'choose-scope' | 'confirm-replace';

type MappingResult = Result<MappingQuestion | 'not-found', { undo: MappingUndo | null }>;

/** Maps one device, keeping one device per athlete and one athlete per device. */
export function mapDevice(account: AccountData, request: MappingRequest): MappingResult {
  const { serial, athleteId, conflictResolution, scope } = request;
  if (athleteId !== null && !isOnRoster(account, athleteId))
    return { ok: false, code: 'not-found' };
  const device = rememberDevice(account, serial);
  if (!device) return { ok: false, code: 'not-found' };

  const previousAthleteId = device.mappedAthleteId;
  if (previousAthleteId === athleteId) return { ok: true, undo: null };
  if (previousAthleteId !== null && athleteId !== null && !conflictResolution) {
    return { ok: false, code: 'confirm-move' };
  }

  const releasedDevice = findMappedDevice(
    account.stores.devices.getState().devicesBySerial,
    athleteId,
  );
  const liveActivity = findActivityWithDevice(getLiveActivities(account), serial);
  const isReleasedDeviceLive =
    releasedDevice !== undefined && isDeviceLive(account, releasedDevice.serial);

  // An athlete who moves to a device outside their live activity takes it into the activity.
  if (isReleasedDeviceLive && !liveActivity && conflictResolution !== 'swap') {
    if (scope !== 'fromNow') return { ok: false, code: 'confirm-replace' };
    replaceDevice(account, releasedDevice.serial, serial);
    return { ok: true, undo: null };
  }
  if ((liveActivity || isReleasedDeviceLive) && !scope) return { ok: false, code: 'choose-scope' };

  const isCorrection = scope === 'wholeActivity';
  const changes: DeviceMapping = { [serial]: athleteId };
  if (releasedDevice) {
    // A correction means that the two athletes wore each other's devices, and still do.
    const isSwap = conflictResolution === 'swap' || (isCorrection && isReleasedDeviceLive);
    changes[releasedDevice.serial] = isSwap ? previousAthleteId : null;
  }
  const wearer = {
    athleteId: previousAthleteId,
    assignments: (liveActivity?.assignments ?? []).filter(
      (assignment) => assignment.serial === serial && assignment.athleteId === previousAthleteId,
    ),
  };
  const undo = applyMappingChanges(account, changes, (assignments) =>
    isCorrection ? correctWearer(assignments, wearer, athleteId) : assignments,
  );
  return { ok: true, undo };
}
