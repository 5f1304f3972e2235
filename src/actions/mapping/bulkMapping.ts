import { findMappedDevice, listDevices } from '../../lib/devices';
import { listRoster } from '../../lib/roster';
import type { AccountData } from '../../store/accountData';
import type { DeviceListing, DeviceMapping } from '../../types/mapping';
import { rememberDevice } from '../devices/rememberDevice';
import { applyMappingChanges, isDeviceLive, type MappingUndo } from './mappingChanges';

interface BulkMappingResult {
  deviceCount: number;
  undo: MappingUndo | null;
}

/** A bulk change never touches a device in a live activity. */
function listIdleDevices(account: AccountData): DeviceListing[] {
  const { devices, bluetooth } = account.stores;
  return listDevices(
    devices.getState().devicesBySerial,
    bluetooth.getState().nearbyBySerial,
  ).filter(({ serial }) => !isDeviceLive(account, serial));
}

function applyBulkChanges(account: AccountData, changes: DeviceMapping): BulkMappingResult {
  const deviceCount = Object.keys(changes).length;
  return { deviceCount, undo: deviceCount > 0 ? applyMappingChanges(account, changes) : null };
}

export function clearMappings(account: AccountData): BulkMappingResult {
  const mappedDevices = listIdleDevices(account).filter(
    (device) => device.mappedAthleteId !== null,
  );
  return applyBulkChanges(
    account,
    Object.fromEntries(mappedDevices.map(({ serial }) => [serial, null])),
  );
}

/** Gives free devices, in list order, to unmapped athletes in jersey order. */
export function autoAssignDevices(account: AccountData): BulkMappingResult {
  const { devicesBySerial } = account.stores.devices.getState();
  const freeDevices = listIdleDevices(account).filter((device) => device.mappedAthleteId === null);
  const unmappedAthletes = listRoster(account.stores.athletes.getState().athletesById).filter(
    ({ id }) => !findMappedDevice(devicesBySerial, id),
  );

  const changes: DeviceMapping = {};
  freeDevices.forEach(({ serial }, index) => {
    const athlete = unmappedAthletes[index];
    if (!athlete) return;
    rememberDevice(account, serial);
    changes[serial] = athlete.id;
  });
  return applyBulkChanges(account, changes);
}
