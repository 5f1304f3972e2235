import { getActivityTime } from '../../bluetooth/recording/activityTime';
import { findActivityWithDevice } from '../../lib/activities';
import { attachDevice, detachDevice } from '../../lib/assignments';
import type { AccountData } from '../../store/accountData';
import type { Result } from '../../types/result';
import { getLiveActivities } from '../activities/activityQueries';
import { rememberDevice } from '../devices/rememberDevice';
import { applyMappingChanges, isDeviceLive } from './mappingChanges';

/** Moves the wearer of `oldSerial` to `spareSerial`, which takes its slot in the live activity. */
export function replaceDevice(
  account: AccountData,
  oldSerial: string,
  spareSerial: string,
): Result<'not-live' | 'device-in-use' | 'unknown-device'> {
  const activity = findActivityWithDevice(getLiveActivities(account), oldSerial);
  if (!activity) return { ok: false, code: 'not-live' };
  if (isDeviceLive(account, spareSerial)) return { ok: false, code: 'device-in-use' };
  const spareDevice = rememberDevice(account, spareSerial);
  if (!spareDevice) return { ok: false, code: 'unknown-device' };

  const mappedAthleteId =
    account.stores.devices.getState().devicesBySerial[oldSerial]?.mappedAthleteId ?? null;
  const replacedAt = getActivityTime(account, activity);
  const withoutOldDevice = detachDevice(activity, oldSerial, replacedAt);
  account.stores.activities
    .getState()
    .saveActivities([
      attachDevice(withoutOldDevice, { ...spareDevice, mappedAthleteId }, replacedAt),
    ]);
  applyMappingChanges(account, { [oldSerial]: null, [spareSerial]: mappedAthleteId });
  return { ok: true };
}
