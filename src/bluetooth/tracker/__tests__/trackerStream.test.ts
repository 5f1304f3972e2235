import { encodeLivePacket } from '../../../../dev/simulator/trackerStorage';
import {
  advanceTime,
  dropFirstNotification,
  launchLivePhone,
  OTHER_SERIAL,
  SERIAL,
} from '../../__tests__/testPhone';
import { LIVE_CHARACTERISTIC } from '../protocol';

/** The packet of a device at 5 m/s, with `fields` changed. */
function buildPacket(elapsedS, fields = {}) {
  const counters = {
    distanceM: 5 * elapsedS,
    hsDistanceM: 0,
    playerLoad: elapsedS / 2,
    accelCount: 0,
  };
  const measurements = { speedMs: 5, peakSpeedMs: 5, hrBpm: 150, ...counters, ...fields };
  return encodeLivePacket(elapsedS, measurements, { batteryPct: 92, hasGpsFix: true });
}

const listDistances = (phone) => phone.getSamples().map(({ distanceM }) => distanceM);

it.each([
  ['a duplicate', buildPacket(2, { distanceM: 11 })],
  ['a truncated packet', buildPacket(3, { distanceM: 16 }).subarray(0, 19)],
  ['a packet with reserved flags', buildPacket(3, { distanceM: 16 }).fill(0x81, 0, 1)],
  ['a counter that runs backwards', buildPacket(3, { distanceM: 4 })],
  ['a counter that jumps', buildPacket(3, { distanceM: 4_000 })],
  ['an elapsed time far in the future', buildPacket(60_000)],
  ['a stale packet of an earlier, slightly longer recording', buildPacket(4, { distanceM: 31 })],
])('discards %s', async (_name, packet) => {
  const phone = await launchLivePhone();
  await advanceTime(2_000);

  phone.device.injectNotification(LIVE_CHARACTERISTIC, packet);
  await advanceTime(2_000);

  expect(listDistances(phone)).toEqual([5, 10, 15, 20]);
});

it('holds a counter that was slightly too high, and keeps storing samples', async () => {
  const phone = await launchLivePhone();

  phone.device.injectNotification(LIVE_CHARACTERISTIC, buildPacket(1, { distanceM: 22 }));
  await advanceTime(5_000);

  expect(listDistances(phone)).toEqual([22, 22, 22, 25]);
});

describe('a late packet', () => {
  async function launchPhoneWithGap() {
    const phone = await launchLivePhone();
    dropFirstNotification(phone.device, (address) => address === LIVE_CHARACTERISTIC);
    await advanceTime(2_000);
    return phone;
  }

  it('fills its gap without changing the link', async () => {
    const phone = await launchPhoneWithGap();
    const link = phone.getLink();

    phone.device.injectNotification(LIVE_CHARACTERISTIC, buildPacket(1));

    expect(listDistances(phone)).toEqual([5, 10]);
    expect(phone.getLink()).toBe(link);
  });

  it('is discarded if its counter exceeds that of the next sample', async () => {
    const phone = await launchPhoneWithGap();

    phone.device.injectNotification(LIVE_CHARACTERISTIC, buildPacket(1, { distanceM: 12 }));

    expect(listDistances(phone)).toEqual([10]);
  });
});

it.each([-3_600_000, 3_600_000])(
  "loses no packet when the phone's clock moves by %i ms",
  async (offsetMs) => {
    const phone = await launchLivePhone();
    await advanceTime(1_000);

    phone.shiftClock(offsetMs);
    await advanceTime(2_000);

    expect(listDistances(phone)).toEqual([5, 10, 15]);
  },
);

it('copies battery, GPS and storage state to the link', async () => {
  const phone = await launchLivePhone();

  phone.device.setBatteryPct(0);
  phone.device.setGpsFix(false);
  phone.device.setStorageFull(true);
  await advanceTime(1_000);

  expect(phone.getLink()).toMatchObject({ batteryPct: 0, hasGpsFix: false, isStorageFull: true });
});

it("changes no other device's link or series", async () => {
  const phone = await launchLivePhone([SERIAL, OTHER_SERIAL]);
  await advanceTime(1_000);
  const { id } = phone.getActivity().recordings.find(({ serial }) => serial === OTHER_SERIAL);
  const [link, series] = [phone.getLink(OTHER_SERIAL), phone.getSeries()[id]];

  phone.device.injectNotification(LIVE_CHARACTERISTIC, buildPacket(2));

  expect(listDistances(phone)).toEqual([5, 10]);
  expect(phone.getLink(OTHER_SERIAL)).toBe(link);
  expect(phone.getSeries()[id]).toBe(series);
});

it('writes nothing to the key-value store for packets', async () => {
  const phone = await launchLivePhone();
  await advanceTime(30_000);
  const multiSet = jest.spyOn(phone.services.keyValueStore, 'multiSet');

  await advanceTime(300_000);

  expect(multiSet).not.toHaveBeenCalled();
});
