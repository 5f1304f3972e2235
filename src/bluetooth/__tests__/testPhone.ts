import { buildDevice } from '../../../dev/fakes/builders';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { launchAccount, restartAccount } from '../../../dev/fakes/launchAccount';
import { startActivity } from '../../actions/activities/startActivity';
import { getActivityWindow } from '../../lib/activities';
import { listSegments } from '../../lib/segments';
import { computeTotals } from '../../lib/totals';

export const SERIAL = 'LL-1041';
export const OTHER_SERIAL = 'LL-1042';
/** Longer than connecting and starting a recording, and shorter than the first packet takes. */
export const CONNECT_MS = 500;

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/** Resolves to the value of `promise` after `durationMs`, or to 'pending'. */
export async function getResultAfter(durationMs, promise) {
  await advanceTime(durationMs);
  return Promise.race([promise, 'pending']);
}

/** The app without screens, on fresh fake timers. Every simulated device moves at 5 m/s. */
export async function launchPhone(serviceOverrides = {}) {
  jest.useFakeTimers();
  let clockOffsetMs = 0;
  const clock = { getTime: () => Date.now() + clockOffsetMs };
  const services = { ...createFakeServices(), clock, ...serviceOverrides };
  services.bluetooth.devices.forEach((device) => device.setSpeed(5));

  const phone = {
    services,
    simulator: services.bluetooth,
    device: services.bluetooth.devices[0],
    account: await launchAccount(services),
    activityId: null,
    shiftClock(offsetMs) {
      clockOffsetMs += offsetMs;
    },
    async restartApp() {
      phone.account = await restartAccount(phone.account);
    },
    addKnownDevices(serials) {
      const devices = serials.map((serial) => {
        const { kind, name, getState } = services.bluetooth.getDevice(serial);
        return buildDevice({ serial, kind, name, bleId: getState().bleId, firmware: null });
      });
      phone.account.stores.devices.getState().saveDevices(devices);
    },
    async startActivity(deviceSerials = [SERIAL]) {
      phone.addKnownDevices(deviceSerials.filter((serial) => !phone.getKnownDevice(serial)));
      const draft = { name: 'Runs', type: 'training', deviceSerials, targets: [] };
      phone.activityId = startActivity(phone.account, draft).activityId;
      await advanceTime(CONNECT_MS);
    },
    getBluetoothState: () => phone.account.stores.bluetooth.getState(),
    getLink: (serial = SERIAL) => phone.getBluetoothState().linksBySerial[serial],
    getNearbyDevice: (serial = SERIAL) => phone.getBluetoothState().nearbyBySerial[serial],
    getKnownDevice: (serial = SERIAL) =>
      phone.account.stores.devices.getState().devicesBySerial[serial],
    getActivity: () => phone.account.stores.activities.getState().activitiesById[phone.activityId],
    getSeries: () => phone.account.stores.samples.getState().seriesByRecordingId,
    getSamples: (serial = SERIAL) =>
      phone
        .getActivity()
        .recordings.filter((recording) => recording.serial === serial)
        .flatMap(({ id }) => phone.getSeries()[id]?.samples ?? []),
    /** The sum over all devices. */
    getTotals() {
      const activity = phone.getActivity();
      const segments = listSegments(activity.recordings, activity.assignments, phone.getSeries());
      return computeTotals(segments, getActivityWindow(activity));
    },
  };
  return phone;
}

/** A phone whose devices are recording, and have sent no packet yet. */
export async function launchLivePhone(deviceSerials = [SERIAL]) {
  const phone = await launchPhone();
  await phone.startActivity(deviceSerials);
  return phone;
}

/** Drops the first notification for which `isDropped(address, bytes)` is true. */
export function dropFirstNotification(device, isDropped) {
  device.setNotificationFilter((address, bytes) => {
    if (!isDropped(address, bytes)) return [bytes];
    device.setNotificationFilter(null);
    return [];
  });
}
