import type { Activity } from '../types/activity';
import type { Device, NearbyDevice } from '../types/device';
import type { DeviceListing, DeviceMapping } from '../types/mapping';
import { findCompleteDownload, listDownloadableRecordings } from './activities';

const collator = new Intl.Collator(undefined, { numeric: true });

function compareDevices(first: Device, second: Device): number {
  if (first.kind !== second.kind) return first.kind === 'tracker' ? -1 : 1;
  return collator.compare(first.name, second.name) || collator.compare(first.serial, second.serial);
}

/** Known and nearby devices: trackers first, then by name, so that signal changes move no row. */
export function listDevices(
  devicesBySerial: Record<string, Device>,
  nearbyBySerial: Record<string, NearbyDevice>,
): DeviceListing[] {
  const absentDevices = Object.values(devicesBySerial)
    .filter(({ serial }) => !nearbyBySerial[serial])
    .map((device) => ({ ...device, isKnown: true, isNearby: false, rssiDbm: null }));
  const nearbyDevices = Object.values(nearbyBySerial).map((nearbyDevice) => {
    const knownDevice = devicesBySerial[nearbyDevice.serial];
    return {
      ...nearbyDevice,
      mappedAthleteId: knownDevice?.mappedAthleteId ?? null,
      isKnown: knownDevice !== undefined,
      isNearby: true,
    };
  });
  return [...absentDevices, ...nearbyDevices].sort(compareDevices);
}

export function findMappedDevice(
  devicesBySerial: Record<string, Device>,
  athleteId: string | null,
): Device | undefined {
  if (athleteId === null) return undefined;
  return Object.values(devicesBySerial).find((device) => device.mappedAthleteId === athleteId);
}

export function getDeviceMapping(devicesBySerial: Record<string, Device>): DeviceMapping {
  return Object.fromEntries(
    Object.values(devicesBySerial).map((device) => [device.serial, device.mappedAthleteId]),
  );
}

export function hasUndownloadedRecording(activity: Activity, serials: string[]): boolean {
  return listDownloadableRecordings(activity).some(
    ({ id, serial }) => serials.includes(serial) && !findCompleteDownload(activity, id),
  );
}
