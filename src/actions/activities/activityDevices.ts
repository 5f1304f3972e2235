import { getActivityTime } from '../../bluetooth/recording/activityTime';
import { MAX_DEVICE_COUNT } from '../../lib/activities';
import { attachDevice, detachDevice } from '../../lib/assignments';
import type { AccountData } from '../../store/accountData';
import type { Result } from '../../types/result';
import { rememberDevice } from '../devices/rememberDevice';
import { isDeviceLive } from '../mapping/mappingChanges';
import { findLiveActivity } from './activityQueries';

export type ActivityDeviceErrorCode =
  'not-live' | 'device-limit' | 'device-in-use' | 'unknown-device' | 'last-device';

/** Whether `serial` may join an activity or a draft that holds `deviceSerials`. */
export function checkDeviceAddition(
  account: AccountData,
  deviceSerials: string[],
  serial: string,
): Result<'device-limit' | 'device-in-use'> {
  if (deviceSerials.length >= MAX_DEVICE_COUNT) return { ok: false, code: 'device-limit' };
  if (isDeviceLive(account, serial)) return { ok: false, code: 'device-in-use' };
  return { ok: true };
}

export function addDevice(
  account: AccountData,
  activityId: string,
  serial: string,
): Result<ActivityDeviceErrorCode> {
  const activity = findLiveActivity(account, activityId);
  if (!activity) return { ok: false, code: 'not-live' };
  const check = checkDeviceAddition(account, activity.deviceSerials, serial);
  if (!check.ok) return check;
  const device = rememberDevice(account, serial);
  if (!device) return { ok: false, code: 'unknown-device' };

  account.stores.activities
    .getState()
    .saveActivities([attachDevice(activity, device, getActivityTime(account, activity))]);
  return { ok: true };
}

/** The samples that the device has sent stay in the activity. */
export function removeDevice(
  account: AccountData,
  activityId: string,
  serial: string,
): Result<ActivityDeviceErrorCode> {
  const activity = findLiveActivity(account, activityId);
  if (!activity?.deviceSerials.includes(serial)) return { ok: false, code: 'not-live' };
  if (activity.deviceSerials.length === 1) return { ok: false, code: 'last-device' };

  account.stores.activities
    .getState()
    .saveActivities([detachDevice(activity, serial, getActivityTime(account, activity))]);
  return { ok: true };
}
