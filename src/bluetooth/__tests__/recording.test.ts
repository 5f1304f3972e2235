import { buildAssignment } from '../../../dev/fakes/builders';
import { deleteActivity } from '../../actions/activities/editActivity';
import { endActivity } from '../../actions/activities/endActivity';
import { replaceDevice } from '../../actions/mapping/replaceDevice';
import { closeAssignments } from '../../lib/assignments';
import { OPCODES, RESPONSE_FLAG } from '../tracker/protocol';
import {
  advanceTime,
  CONNECT_MS,
  dropFirstNotification,
  launchLivePhone,
  launchPhone,
  OTHER_SERIAL,
  SERIAL,
} from './testPhone';

const OTHER_PHONE_RECORDING = { recordingId: 0xfeedbeef, highSpeedThresholdMs: 5.5 };

async function endActivityOutOfRange() {
  const phone = await launchLivePhone();
  phone.device.setInRange(false);
  endActivity(phone.account, phone.activityId);
  return phone;
}

describe('starting', () => {
  it('stores one sample a second', async () => {
    const phone = await launchLivePhone();

    await advanceTime(3_000);

    expect(phone.getSamples().map(({ distanceM }) => distanceM)).toEqual([5, 10, 15]);
  });

  it('logs no error', async () => {
    const phone = await launchLivePhone();

    await advanceTime(3_000);

    expect(phone.services.effects.loggedErrors).toEqual([]);
  });

  it("sends the activity's high-speed threshold", async () => {
    const phone = await launchPhone();
    phone.account.stores.settings.getState().updateSettings({ highSpeedThresholdMs: 5 });

    await phone.startActivity();
    await advanceTime(2_000);

    expect(phone.getTotals().hsDistanceM).toBe(10);
  });

  it('starts no recording while its id cannot be stored', async () => {
    const phone = await launchPhone();
    phone.services.keyValueStore.faults.isDiskFull = true;

    await phone.startActivity();
    await advanceTime(10_000);

    expect(phone.device.getState().recordingId).toBeNull();
  });

  it('starts one recording once storage works again', async () => {
    const phone = await launchPhone();
    phone.services.keyValueStore.faults.isDiskFull = true;
    await phone.startActivity();

    phone.services.keyValueStore.faults.isDiskFull = false;
    await advanceTime(5_000);

    expect(phone.getActivity().recordings).toMatchObject([
      { id: phone.device.getState().recordingId },
    ]);
  });

  it('dates the recording of a late device from its own start', async () => {
    const phone = await launchPhone();
    phone.device.setInRange(false);
    await phone.startActivity();
    await advanceTime(60_000 - CONNECT_MS);

    phone.device.setInRange(true);
    await advanceTime(CONNECT_MS);

    const { startedAt, recordings } = phone.getActivity();
    expect((recordings[0].startedAt - startedAt) / 1000).toBeCloseTo(60, 0);
  });

  it('dates the recording correctly when the status response is lost', async () => {
    const phone = await launchPhone();
    dropFirstNotification(
      phone.device,
      (_address, [opcode]) =>
        opcode === (OPCODES.getStatus | RESPONSE_FLAG) &&
        phone.device.getState().recordingId !== null,
    );

    await phone.startActivity();
    await advanceTime(3_000);

    const { startedAt, recordings } = phone.getActivity();
    expect((recordings[0].startedAt - startedAt) / 1000).toBeCloseTo(0, 0);
  });
});

describe('continuing', () => {
  it('keeps the recording through a handover', async () => {
    const phone = await launchLivePhone();
    const { recordings } = phone.getActivity();

    phone.account.stores.activities.getState().updateActivity(phone.activityId, (activity) => ({
      ...activity,
      assignments: [
        ...closeAssignments(activity.assignments, [SERIAL], Date.now()),
        buildAssignment({ startAt: Date.now() }),
      ],
    }));
    await advanceTime(5_000);

    expect(phone.getActivity().recordings).toBe(recordings);
    expect(phone.getSamples()).toHaveLength(5);
  });

  it('adds a new recording to the total after a reboot', async () => {
    const phone = await launchLivePhone();
    await advanceTime(3_000);

    phone.device.reboot();
    await advanceTime(2_000 + CONNECT_MS);

    expect(phone.getActivity().recordings).toMatchObject([
      { stoppedAt: expect.any(Number) },
      { stoppedAt: null },
    ]);
    expect(phone.getTotals().distanceM).toBe(25);
  });

  it("counts a recording that starts after the phone's clock was set back", async () => {
    const phone = await launchLivePhone();
    await advanceTime(3_000);

    phone.shiftClock(-3_600_000);
    phone.device.reboot();
    await advanceTime(2_000 + CONNECT_MS);

    expect(phone.getTotals().distanceM).toBe(25);
  });

  it('resumes the recording after an app kill', async () => {
    const phone = await launchLivePhone();
    phone.account.dispose();
    await advanceTime(58_000);

    await phone.restartApp();
    await advanceTime(2_000);

    expect(phone.getActivity().recordings).toHaveLength(1);
    expect(phone.getTotals().distanceM).toBe(300);
  });
});

describe('stopping', () => {
  it('stops and disconnects the device when the activity ends', async () => {
    const phone = await launchLivePhone();

    endActivity(phone.account, phone.activityId);
    await advanceTime(CONNECT_MS);

    expect(phone.device.getState()).toMatchObject({ recordingId: null, isConnected: false });
    expect(phone.getActivity().recordings[0].stoppedAt).not.toBeNull();
    expect(phone.getLink()).toBeUndefined();
  });

  it('receives the last partial second of a replaced device before stopping it', async () => {
    const phone = await launchLivePhone();
    phone.addKnownDevices([OTHER_SERIAL]);
    await advanceTime(3_000);

    replaceDevice(phone.account, SERIAL, OTHER_SERIAL);
    await advanceTime(2_000);

    expect(phone.getSamples().at(-1).ts).toBeGreaterThan(phone.getActivity().assignments[0].endAt);
    expect(phone.device.getState().recordingId).toBeNull();
  });

  it('stops a device that returns soon after the activity ended', async () => {
    const phone = await endActivityOutOfRange();
    await advanceTime(60_000);

    phone.device.setInRange(true);
    await advanceTime(CONNECT_MS);

    expect(phone.device.getState()).toMatchObject({ recordingId: null, isConnected: false });
  });

  it('stops waiting for a device that stays absent', async () => {
    const phone = await endActivityOutOfRange();

    await advanceTime(180_000);

    expect(phone.getBluetoothState().scanStartedAt).toBeNull();
  });

  it('stops connecting to a device that advertises but never responds', async () => {
    const phone = await endActivityOutOfRange();
    phone.device.setSilent(true);
    phone.device.setInRange(true);

    await advanceTime(180_000);

    expect(phone.getBluetoothState().scanStartedAt).toBeNull();
  });

  it('stops the recording of a deleted activity when a later scan finds the device', async () => {
    const phone = await endActivityOutOfRange();
    deleteActivity(phone.account, phone.activityId);
    await phone.restartApp();
    phone.device.setInRange(true);

    phone.account.deviceManager.startScan();
    await advanceTime(1_000);

    expect(phone.device.getState()).toMatchObject({ recordingId: null, isConnected: false });
  });

  it('replaces a leftover recording when the device joins the next activity', async () => {
    const phone = await endActivityOutOfRange();
    await advanceTime(180_000);
    phone.device.setInRange(true);

    await phone.startActivity();

    expect(phone.getActivity().recordings).toMatchObject([
      { id: phone.device.getState().recordingId },
    ]);
  });
});

describe("another phone's recording", () => {
  async function launchBusyPhone() {
    const phone = await launchPhone();
    phone.device.startRecording(OTHER_PHONE_RECORDING);
    await phone.startActivity();
    await advanceTime(10_000);
    return phone;
  }

  it('keeps running, and makes the link busy', async () => {
    const phone = await launchBusyPhone();

    expect(phone.getLink().status).toBe('busy');
    expect(phone.device.getState().recordingId).toBe(OTHER_PHONE_RECORDING.recordingId);
  });

  it('is replaced when the user takes the device over', async () => {
    const phone = await launchBusyPhone();

    phone.account.deviceManager.takeOverDevice(SERIAL);
    await advanceTime(2_000 + CONNECT_MS);

    expect(phone.getLink().status).toBe('connected');
    expect(phone.getTotals().distanceM).toBe(10);
  });

  it('keeps running when the activity ends', async () => {
    const phone = await launchBusyPhone();

    endActivity(phone.account, phone.activityId);
    await advanceTime(5_000);

    expect(phone.device.getState()).toMatchObject({
      recordingId: OTHER_PHONE_RECORDING.recordingId,
      isConnected: false,
    });
  });
});
