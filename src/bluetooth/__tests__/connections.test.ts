import fc from 'fast-check';

import { endActivity } from '../../actions/activities/endActivity';
import { advanceTime, launchLivePhone, launchPhone, OTHER_SERIAL, SERIAL } from './testPhone';

it('reconnects after a dropout and catches up from the counters', async () => {
  const phone = await launchLivePhone();
  phone.device.setInRange(false);
  await advanceTime(30_000);

  phone.device.setInRange(true);
  await advanceTime(1_000);

  expect(phone.getLink().status).toBe('connected');
  expect(phone.getTotals().distanceM).toBe(155);
});

it('reconnects when Bluetooth is turned on again', async () => {
  const phone = await launchLivePhone();
  phone.simulator.setAvailability('poweredOff');
  await advanceTime(10_000);

  phone.simulator.setAvailability('ready');
  await advanceTime(1_000);

  expect(phone.getTotals().distanceM).toBe(55);
});

it('connects a known device while the location service is off', async () => {
  const phone = await launchPhone();
  phone.simulator.setAvailability('locationOff');
  phone.account.deviceManager.startScan();
  await advanceTime(1_000);

  await phone.startActivity();

  expect(phone.getLink().status).toBe('connected');
});

it('makes no direct attempt to an absent device, which would delay the others', async () => {
  const phone = await launchPhone();
  const connect = jest.spyOn(phone.simulator, 'connect');
  phone.device.setInRange(false);

  await phone.startActivity([SERIAL, OTHER_SERIAL]);
  await advanceTime(30_000);

  const attempts = connect.mock.calls.filter(([bleId]) => bleId === `ble-${SERIAL}`);
  expect(attempts.map(([, { mode }]) => mode)).toEqual(['background']);
  expect(phone.getSamples(OTHER_SERIAL)).toHaveLength(30);
});

it('follows a device to a new bleId', async () => {
  const phone = await launchLivePhone();

  phone.device.setBleId('changed');
  await advanceTime(3_000);

  expect(phone.getLink().status).toBe('connected');
  expect(phone.getKnownDevice().bleId).toBe('changed');
});

it('does not record from another tracker that has taken the stored bleId', async () => {
  const phone = await launchPhone();
  const otherDevice = phone.simulator.getDevice(OTHER_SERIAL);
  phone.device.setInRange(false);
  otherDevice.setBleId(`ble-${SERIAL}`);

  await phone.startActivity();
  await advanceTime(5_000);

  expect(otherDevice.getState().recordingId).toBeNull();
});

it("reports the phone's connection limit for a device that is advertising", async () => {
  const phone = await launchPhone();
  phone.simulator.setConnectionLimit(1);

  await phone.startActivity([SERIAL, OTHER_SERIAL]);
  await advanceTime(10_000);

  expect(phone.getLink(OTHER_SERIAL).status).toBe('connectionLimit');
});

it('stops reporting the connection limit once the device is out of range', async () => {
  const phone = await launchPhone();
  phone.simulator.setConnectionLimit(0);
  await phone.startActivity();
  await advanceTime(10_000);

  phone.device.setInRange(false);
  await advanceTime(15_000);

  expect(phone.getLink().status).toBe('connecting');
});

it('keeps the link of a connected device that goes silent', async () => {
  const phone = await launchLivePhone();
  await advanceTime(1_000);
  const link = phone.getLink();

  phone.device.setSilent(true);
  await advanceTime(60_000);

  expect(phone.getLink()).toBe(link);
});

it('disconnects on dispose and leaves the device recording', async () => {
  const phone = await launchLivePhone();

  phone.account.dispose();

  expect(phone.device.getState()).toMatchObject({
    isConnected: false,
    recordingId: expect.any(Number),
  });
});

describe('after any sequence of faults', () => {
  const FAULTS = {
    leaveRange: (phone) => phone.device.setInRange(false),
    enterRange: (phone) => phone.device.setInRange(true),
    startSilence: (phone) => phone.device.setSilent(true),
    endSilence: (phone) => phone.device.setSilent(false),
    rebootDevice: (phone) => phone.device.reboot(),
    disableBluetooth: (phone) => phone.simulator.setAvailability('poweredOff'),
    enableBluetooth: (phone) => phone.simulator.setAvailability('ready'),
    restartApp: (phone) => phone.restartApp(),
    buzzDevice: (phone) => void phone.account.deviceManager.buzzDevice(SERIAL),
    startNextActivity(phone) {
      endActivity(phone.account, phone.activityId);
      phone.account.downloadManager.startDownload(phone.activityId);
      return phone.startActivity();
    },
  };
  const faultSequences = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(FAULTS)), fc.oneof(fc.nat(500), fc.nat(7_000))),
    { maxLength: 12 },
  );

  function assertAfterFaults(assertState) {
    const property = fc.asyncProperty(faultSequences, async (faults) => {
      const phone = await launchLivePhone();
      for (const [faultName, delayMs] of faults) {
        await FAULTS[faultName](phone);
        await advanceTime(delayMs);
      }
      await assertState(phone);
    });
    return fc.assert(property, { seed: 1, numRuns: 60 });
  }

  it("the device records for the live activity's only running recording", () =>
    assertAfterFaults(async (phone) => {
      [FAULTS.enterRange, FAULTS.endSilence, FAULTS.enableBluetooth].forEach((clearFault) =>
        clearFault(phone),
      );
      await advanceTime(15_000);

      const running = phone.getActivity().recordings.filter(({ stoppedAt }) => stoppedAt === null);
      expect(running).toMatchObject([{ id: phone.device.getState().recordingId }]);
      expect(Date.now() - phone.getLink().lastPacketAt).toBeLessThanOrEqual(1_000);
    }));

  it('dispose leaves no timer and no later write', () =>
    assertAfterFaults(async (phone) => {
      const listener = jest.fn();
      phone.account.dispose();
      const { activities, bluetooth, devices } = phone.account.stores;
      [activities, bluetooth, devices].forEach((store) => store.subscribe(listener));
      await advanceTime(0);

      expect(jest.getTimerCount()).toBe(0);
      expect(listener).not.toHaveBeenCalled();
    }));
});
