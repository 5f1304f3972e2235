import { findActivityWithDevice, MAX_DEVICE_COUNT } from '../../lib/activities';
import { buildOpenAssignment } from '../../lib/assignments';
import { activityNameSchema } from '../../lib/names';
import type { AccountData } from '../../store/accountData';
import type { Activity, ActivityDraft } from '../../types/activity';
import type { Result } from '../../types/result';
import { rememberDevice } from '../devices/rememberDevice';
import { getLiveActivities } from './activityQueries';

export type StartActivityErrorCode =
  'invalid-name' | 'no-devices' | 'device-limit' | 'device-in-use' | 'unknown-device';

/** Creates a live activity. The device manager connects to every device with an open assignment. */
export function startActivity(
  account: AccountData,
  draft: ActivityDraft,
): Result<StartActivityErrorCode, { activityId: string }> {
  const { services, stores } = account;
  const name = activityNameSchema.safeParse(draft.name);
  const deviceSerials = [...new Set(draft.deviceSerials)];
  const liveActivities = getLiveActivities(account);
  if (!name.success) return { ok: false, code: 'invalid-name' };
  if (deviceSerials.length === 0) return { ok: false, code: 'no-devices' };
  if (deviceSerials.length > MAX_DEVICE_COUNT) return { ok: false, code: 'device-limit' };
  if (deviceSerials.some((serial) => findActivityWithDevice(liveActivities, serial))) {
    return { ok: false, code: 'device-in-use' };
  }
  const devices = deviceSerials.flatMap((serial) => rememberDevice(account, serial) ?? []);
  if (devices.length < deviceSerials.length) return { ok: false, code: 'unknown-device' };

  const activityId = services.ids.createUuid();
  const startedAt = services.clock.getTime();
  const activity: Activity = {
    id: activityId,
    ownerId: account.user.id,
    installationId: account.installationId,
    name: name.data,
    type: draft.type,
    startedAt,
    endedAt: null,
    deviceSerials,
    deletedAt: null,
    revision: 0,
    changedFields: [],
    cloudState: null,
    isRemovedFromCloud: false,
    highSpeedThresholdMs: stores.settings.getState().settings.highSpeedThresholdMs,
    periods: [],
    assignments: devices.map((device) => buildOpenAssignment(device, startedAt)),
    recordings: [],
    downloadFiles: [],
    targets: draft.targets.map((target) => ({
      ...target,
      id: services.ids.createUuid(),
      activityId,
    })),
    alertDismissals: [],
  };
  stores.activities.getState().saveActivities([activity]);
  return { ok: true, activityId };
}
