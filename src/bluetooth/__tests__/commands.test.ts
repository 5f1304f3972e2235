import { STRAP_SERIAL } from '../../../dev/simulator/defaultDevices';
import { endActivity } from '../../actions/activities/endActivity';
import { OPCODES, RESPONSE_FLAG } from '../tracker/protocol';
import {
  advanceTime,
  CONNECT_MS,
  dropFirstNotification,
  getResultAfter,
  launchLivePhone,
  launchPhone,
  SERIAL,
} from './testPhone';

const NO_RESPONSE = { ok: false, code: 'no-response' };

async function launchIdlePhone() {
  const phone = await launchPhone();
  phone.addKnownDevices([SERIAL, STRAP_SERIAL]);
  return phone;
}

const buzzDevice = (phone) => phone.account.deviceManager.buzzDevice(SERIAL);
const powerOffDevice = (phone) => phone.account.deviceManager.powerOffDevice(SERIAL);

describe('buzzDevice', () => {
  it('connects, buzzes for 3 s and disconnects', async () => {
    const phone = await launchIdlePhone();

    expect(await getResultAfter(CONNECT_MS, buzzDevice(phone))).toEqual({ ok: true });
    expect(phone.device.getState()).toMatchObject({
      lastBuzzDurationMs: 3_000,
      isConnected: false,
    });
  });

  it('does not interrupt a live device', async () => {
    const phone = await launchLivePhone();

    expect(await getResultAfter(3_000, buzzDevice(phone))).toEqual({ ok: true });
    expect(phone.getSamples()).toHaveLength(3);
  });

  it('resends after a lost response without buzzing twice', async () => {
    const phone = await launchIdlePhone();
    dropFirstNotification(
      phone.device,
      (_address, [opcode]) => opcode === (OPCODES.buzz | RESPONSE_FLAG),
    );

    expect(await getResultAfter(2_000, buzzDevice(phone))).toEqual({ ok: true });
    expect(phone.device.getState().buzzCount).toBe(1);
  });

  it.each([
    ['idle', launchIdlePhone],
    ['live', launchLivePhone],
  ])('fails exactly 5 s after the call for a silent %s device', async (_state, launch) => {
    const phone = await launch();
    phone.device.setSilent(true);

    const result = buzzDevice(phone);

    expect(await getResultAfter(4_999, result)).toBe('pending');
    expect(await getResultAfter(1, result)).toEqual(NO_RESPONSE);
  });

  it('does not buzz a device that returns after the timeout', async () => {
    const phone = await launchLivePhone();
    phone.device.setInRange(false);
    const result = await getResultAfter(5_000, buzzDevice(phone));

    phone.device.setInRange(true);
    await advanceTime(5_000);

    expect(result).toEqual(NO_RESPONSE);
    expect(phone.device.getState().buzzCount).toBe(0);
  });

  it('fails at once while Bluetooth is off', async () => {
    const phone = await launchIdlePhone();
    phone.simulator.setAvailability('poweredOff');

    expect(await getResultAfter(0, buzzDevice(phone))).toEqual({
      ok: false,
      code: 'bluetooth-unavailable',
    });
  });
});

describe('powerOffDevice', () => {
  it('turns the device off and removes it from the nearby devices', async () => {
    const phone = await launchIdlePhone();

    expect(await getResultAfter(CONNECT_MS, powerOffDevice(phone))).toEqual({ ok: true });
    expect(phone.device.getState().isPoweredOn).toBe(false);
    expect(phone.getNearbyDevice()).toBeUndefined();
  });

  it("stops this phone's leftover recording first", async () => {
    const phone = await launchLivePhone();
    endActivity(phone.account, phone.activityId);
    await phone.restartApp();

    expect(await getResultAfter(CONNECT_MS, powerOffDevice(phone))).toEqual({ ok: true });
  });

  it('is busy while the device records for another phone', async () => {
    const phone = await launchIdlePhone();
    phone.device.startRecording({ recordingId: 0xfeedbeef, highSpeedThresholdMs: 5.5 });

    expect(await getResultAfter(CONNECT_MS, powerOffDevice(phone))).toEqual({
      ok: false,
      code: 'busy',
    });
  });
});

it.each(['buzzDevice', 'powerOffDevice'])(
  '%s is unsupported for a standard sensor',
  async (name) => {
    const phone = await launchIdlePhone();

    expect(await phone.account.deviceManager[name](STRAP_SERIAL)).toEqual({
      ok: false,
      code: 'unsupported',
    });
  },
);
