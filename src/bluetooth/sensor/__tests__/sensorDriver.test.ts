import fc from 'fast-check';

import { createBluetoothSimulator } from '../../../../dev/simulator/bluetoothSimulator';
import { FOOT_POD_SERIAL, STRAP_SERIAL } from '../../../../dev/simulator/defaultDevices';
import { createSimulatedSensor } from '../../../../dev/simulator/simulatedDevice';
import { endActivity } from '../../../actions/activities/endActivity';
import { isActivityDownloaded } from '../../../lib/activities';
import { advanceTime, launchLivePhone, launchPhone, SERIAL } from '../../__tests__/testPhone';
import { LIVE_CHARACTERISTIC, RESPONSE_CHARACTERISTIC } from '../../tracker/protocol';
import { HEART_RATE_CHARACTERISTIC, RUNNING_SPEED_CHARACTERISTIC } from '../gattAddresses';

it('lists an unknown sensor by name without connecting to it', async () => {
  const phone = await launchPhone();

  phone.account.deviceManager.startScan();
  await advanceTime(3_000);

  expect(phone.getNearbyDevice(STRAP_SERIAL)).toMatchObject({
    kind: 'standardSensor',
    name: 'HR Strap 52A1',
    batteryPct: null,
    firmware: null,
  });
});

it('reads the battery and firmware of a known sensor that a scan finds', async () => {
  const phone = await launchPhone();
  phone.addKnownDevices([STRAP_SERIAL]);

  phone.account.deviceManager.startScan();
  await advanceTime(3_000);

  expect(phone.getNearbyDevice(STRAP_SERIAL)).toMatchObject({ batteryPct: 80, firmware: '3.1.0' });
  expect(phone.simulator.getDevice(STRAP_SERIAL).getState().isConnected).toBe(false);
});

it('records only heart rate from a strap', async () => {
  const phone = await launchLivePhone([STRAP_SERIAL]);

  await advanceTime(5_000);

  expect(phone.getTotals()).toEqual({
    maxHrBpm: expect.any(Number),
    maxSpeedMs: null,
    distanceM: null,
    hsDistanceM: null,
    playerLoad: null,
    accelCount: null,
    metresPerMinute: null,
  });
});

it('records speed and heart rate from a sensor with both services', async () => {
  const sensor = createSimulatedSensor({
    bleId: 'dual',
    name: 'Dual',
    profiles: ['heartRate', 'runningSpeed'],
    seed: 1,
    batteryPct: 50,
    rssiDbm: -60,
  });
  const phone = await launchPhone({ bluetooth: createBluetoothSimulator([sensor]) });

  await phone.startActivity(['dual']);
  await advanceTime(5_000);

  expect(phone.getSamples('dual').at(-1)).toMatchObject({
    speedMs: 5,
    hrBpm: expect.any(Number),
    playerLoad: null,
  });
});

it("catches up from a foot pod's counter after a dropout", async () => {
  const phone = await launchLivePhone([FOOT_POD_SERIAL]);
  await advanceTime(5_000);
  const { distanceM } = phone.getTotals();

  phone.simulator.getDevice(FOOT_POD_SERIAL).setInRange(false);
  await advanceTime(28_000);
  phone.simulator.getDevice(FOOT_POD_SERIAL).setInRange(true);
  await advanceTime(2_500);

  expect(phone.getTotals().distanceM - distanceM).toBe(150);
});

it('continues the recording and its distance after an app restart', async () => {
  const phone = await launchLivePhone([FOOT_POD_SERIAL]);
  await advanceTime(5_000);
  const { distanceM } = phone.getTotals();

  await phone.restartApp();
  await advanceTime(3_500);

  expect(phone.getActivity().recordings).toHaveLength(1);
  expect(phone.getTotals().distanceM).toBe(distanceM + 10);
});

it('stops the recording of an absent sensor when the activity ends', async () => {
  const phone = await launchLivePhone([STRAP_SERIAL]);
  phone.simulator.getDevice(STRAP_SERIAL).setInRange(false);

  endActivity(phone.account, phone.activityId);

  expect(phone.getActivity().recordings).toMatchObject([{ stoppedAt: expect.any(Number) }]);
});

it('counts an activity as downloaded without a file from its sensor', async () => {
  const phone = await launchLivePhone([SERIAL, STRAP_SERIAL]);
  await advanceTime(5_000);
  endActivity(phone.account, phone.activityId);

  phone.account.downloadManager.startDownload(phone.activityId);
  await advanceTime(2_000);

  expect(isActivityDownloaded(phone.getActivity())).toBe(true);
});

it('keeps every total null or a non-negative number, whatever bytes arrive', async () => {
  const sources = fc.constantFrom(
    [STRAP_SERIAL, HEART_RATE_CHARACTERISTIC],
    [FOOT_POD_SERIAL, RUNNING_SPEED_CHARACTERISTIC],
    [SERIAL, LIVE_CHARACTERISTIC],
    [SERIAL, RESPONSE_CHARACTERISTIC],
  );
  // Small byte values pass the flag and speed checks more often.
  const payloads = fc.oneof(
    fc.uint8Array({ maxLength: 24, size: 'max' }),
    fc.uint8Array({ minLength: 20, maxLength: 20, max: 3 }),
  );
  const notificationLists = fc.array(fc.tuple(sources, payloads, fc.nat(1_500)), {
    maxLength: 30,
    size: 'max',
  });

  const property = fc.asyncProperty(notificationLists, async (notifications) => {
    const phone = await launchLivePhone([SERIAL, STRAP_SERIAL, FOOT_POD_SERIAL]);
    for (const [[serial, address], bytes, delayMs] of notifications) {
      phone.simulator.getDevice(serial).injectNotification(address, bytes);
      await advanceTime(delayMs);
    }

    const values = Object.values(phone.getTotals()).filter((value) => value !== null);
    expect(values.filter((value) => !Number.isFinite(value) || value < 0)).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});
