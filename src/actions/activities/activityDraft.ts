import {
  findActivityWithDevice,
  isOriginalActivity,
  listVisibleActivities,
  MAX_DEVICE_COUNT,
} from '../../lib/activities';
import { findMappedDevice } from '../../lib/devices';
import { suggestActivityName } from '../../lib/names';
import { listParticipants } from '../../lib/participants';
import type { AccountData } from '../../store/accountData';
import type { Activity, ActivityType } from '../../types/activity';
import type { Result } from '../../types/result';
import { rememberDevice } from '../devices/rememberDevice';
import { isOnRoster } from '../mapping/mappingChanges';
import { checkDeviceAddition, type ActivityDeviceErrorCode } from './activityDevices';
import { getLiveActivities } from './activityQueries';

/** The devices that the activity's athletes have now, which differ from its own after a re-map. */
function listRepeatSerials(account: AccountData, activity: Activity): string[] {
  const { devicesBySerial } = account.stores.devices.getState();
  const liveActivities = getLiveActivities(account);
  const serials = listParticipants(activity.assignments).flatMap(
    ({ athleteId, lastAssignment }) => {
      const device =
        athleteId === null
          ? devicesBySerial[lastAssignment.serial]
          : findMappedDevice(devicesBySerial, athleteId);
      return device && !findActivityWithDevice(liveActivities, device.serial)
        ? [device.serial]
        : [];
    },
  );
  return [...new Set(serials)].slice(0, MAX_DEVICE_COUNT);
}

/** Starts from the last activity's type and selection, and the default targets. */
export function prepareNewDraft(account: AccountData): void {
  const { services, stores, installationId } = account;
  const lastActivity = listVisibleActivities(stores.activities.getState().activitiesById).find(
    (activity) => isOriginalActivity(activity, installationId),
  );
  const type = lastActivity?.type ?? 'training';
  stores.draft.getState().updateDraft({
    name: suggestActivityName(type, services.clock.getTime()),
    type,
    deviceSerials: lastActivity ? listRepeatSerials(account, lastActivity) : [],
    targets: stores.settings.getState().settings.defaultTargets,
  });
}

export function prepareRepeatDraft(account: AccountData, activity: Activity): void {
  account.stores.draft.getState().updateDraft({
    name: activity.name,
    type: activity.type,
    deviceSerials: listRepeatSerials(account, activity),
    targets: activity.targets
      .filter(({ athleteId }) => athleteId === null || isOnRoster(account, athleteId))
      .map((target) => ({ ...target, activityId: null })),
  });
}

/** A name that is still the suggested one follows the type. */
export function setDraftType({ services, stores }: AccountData, type: ActivityType): void {
  const { draft, updateDraft } = stores.draft.getState();
  const now = services.clock.getTime();
  const isSuggestedName = draft.name === suggestActivityName(draft.type, now);
  updateDraft({ type, name: isSuggestedName ? suggestActivityName(type, now) : draft.name });
}

export function setDraftDevice(
  account: AccountData,
  serial: string,
  isSelected: boolean,
): Result<ActivityDeviceErrorCode> {
  const { draft, updateDraft } = account.stores.draft.getState();
  const otherSerials = draft.deviceSerials.filter((otherSerial) => otherSerial !== serial);
  const check = checkDeviceAddition(account, otherSerials, serial);
  if (isSelected && !check.ok) return check;
  // A known device stays listed, and so can be deselected, if it goes out of range.
  if (isSelected && !rememberDevice(account, serial)) return { ok: false, code: 'unknown-device' };

  updateDraft({ deviceSerials: isSelected ? [...otherSerials, serial] : otherSerials });
  return { ok: true };
}
