import { deleteActivity } from '../../../actions/activities/editActivity';
import { endActivity } from '../../../actions/activities/endActivity';
import { isActivityDownloaded } from '../../../lib/activities';
import { advanceTime, launchLivePhone, OTHER_SERIAL, SERIAL } from '../../__tests__/testPhone';
import { DATA_CHARACTERISTIC } from '../../tracker/protocol';
import { launchDownloadPhone } from './downloadPhone';

// The default file of 60 kB takes about 5.5 s.
const PARTIAL_MS = 2_500;
const COMPLETE_MS = 8_000;

async function startPartialDownload() {
  const phone = await launchDownloadPhone();
  phone.startDownload();
  await advanceTime(PARTIAL_MS);
  return phone;
}

async function runDownload(phone, durationMs = COMPLETE_MS) {
  phone.account.downloadManager.startDownload(phone.activityId);
  await advanceTime(durationMs);
}

describe('a download', () => {
  it("stores the device's file and marks it complete", async () => {
    const phone = await launchDownloadPhone();

    await runDownload(phone);

    expect(await phone.isIdentical()).toBe(true);
    expect(phone.getActivity().downloadFiles).toMatchObject([
      { path: phone.path, bytes: 60_000, complete: true },
    ]);
  });

  it('clears its progress on completion', async () => {
    const phone = await launchDownloadPhone();

    await runDownload(phone);

    expect(phone.account.downloadManager.store.getState()).toEqual({
      filesByRecordingId: {},
      runsByActivityId: {},
    });
  });

  it('completes an empty file', async () => {
    const phone = await launchDownloadPhone({ durationS: 0 });

    await runDownload(phone);

    expect(phone.isComplete()).toBe(true);
  });

  it('reports the bytes on disk', async () => {
    const phone = await startPartialDownload();

    expect(phone.getProgress()).toMatchObject({
      status: 'downloading',
      receivedBytes: phone.getStoredSize(),
      totalBytes: 60_000,
    });
  });

  it('estimates the remaining time from the transfer rate', async () => {
    const phone = await startPartialDownload();

    const remainingBytes = 60_000 - phone.getStoredSize();
    expect(remainingBytes / phone.getRun().remainingMs).toBeCloseTo(11.5, 0);
  });

  it('keeps the screen awake only while it runs', async () => {
    const phone = await startPartialDownload();
    expect(phone.services.effects.keepAwakeLockCount).toBe(1);

    await advanceTime(COMPLETE_MS);

    expect(phone.services.effects.keepAwakeLockCount).toBe(0);
  });

  it('writes each byte once when it is started twice', async () => {
    const phone = await launchDownloadPhone();
    const writeBytes = jest.spyOn(phone.services.files, 'writeBytes');

    phone.startDownload();
    await runDownload(phone);

    expect(writeBytes.mock.calls.reduce((sum, [, , bytes]) => sum + bytes.length, 0)).toBe(60_000);
  });

  it('fills the gap in the live samples that are in memory', async () => {
    const phone = await launchLivePhone();
    phone.account.samples.acquireLease(phone.getActivity().recordings);
    phone.device.setSilent(true);
    await advanceTime(20_000);
    phone.device.setSilent(false);
    endActivity(phone.account, phone.activityId);

    await runDownload(phone);

    expect(phone.getSamples()).toHaveLength(20);
  });

  it('does not start for a live activity', async () => {
    const phone = await launchLivePhone();

    await runDownload(phone);

    expect(phone.account.downloadManager.store.getState().filesByRecordingId).toEqual({});
  });
});

describe('an interruption', () => {
  it('writes nothing after Pause', async () => {
    const phone = await startPartialDownload();
    const receivedBytes = phone.getStoredSize();

    phone.pauseDownload();
    await advanceTime(COMPLETE_MS);

    expect(phone.getStoredSize()).toBe(receivedBytes);
    expect(phone.getProgress()).toMatchObject({ status: 'paused', receivedBytes });
    expect(phone.getRun()).toBeUndefined();
  });

  it('leaves no file after the activity is deleted', async () => {
    const phone = await startPartialDownload();

    deleteActivity(phone.account, phone.activityId);
    await advanceTime(COMPLETE_MS);

    expect(phone.services.files.listFiles().size).toBe(0);
  });

  it('lists the bytes on disk after an app restart', async () => {
    const phone = await startPartialDownload();

    await phone.restartApp();

    expect(phone.getProgress()).toMatchObject({
      status: 'paused',
      receivedBytes: phone.getStoredSize(),
      totalBytes: 60_000,
    });
  });

  it.each([
    ['Pause', (phone) => phone.pauseDownload()],
    ['an app restart', (phone) => phone.restartApp()],
  ])('resumes from the bytes on disk after %s', async (_name, interruptDownload) => {
    const phone = await startPartialDownload();
    await interruptDownload(phone);
    const storedSize = phone.getStoredSize();
    const writeBytes = jest.spyOn(phone.services.files, 'writeBytes');

    await runDownload(phone);

    expect(storedSize).toBeGreaterThan(0);
    expect(writeBytes.mock.calls[0][1]).toBe(storedSize);
    expect(phone.isComplete()).toBe(true);
  });

  it('resumes by itself after a short dropout', async () => {
    const phone = await startPartialDownload();
    phone.device.setInRange(false);
    await advanceTime(10_000);

    phone.device.setInRange(true);
    await advanceTime(COMPLETE_MS);

    expect(phone.isComplete()).toBe(true);
  });
});

describe('a failure', () => {
  const filterData = (phone, mapPacket) =>
    phone.device.setNotificationFilter((address, bytes) =>
      address === DATA_CHARACTERISTIC ? mapPacket(bytes) : [bytes],
    );

  it.each([
    ['an absent device', 'out-of-range', (phone) => phone.device.setInRange(false)],
    ['a silent device', 'out-of-range', (phone) => phone.device.setSilent(true)],
    ['a device that sends no data', 'out-of-range', (phone) => filterData(phone, () => [])],
    ['corrupt chunks', 'checksum', (phone) => filterData(phone, (bytes) => [bytes.fill(7, 4)])],
    ['a full disk', 'disk-full', (phone) => (phone.services.files.faults.isDiskFull = true)],
    [
      'an unreadable file',
      'unexpected',
      (phone) => (phone.services.files.faults.isReadFailing = true),
    ],
    ['an erased device', 'missing-recording', (phone) => phone.device.getStoredFiles().clear()],
    [
      'a recording device',
      'busy',
      (phone) => phone.device.startRecording({ recordingId: 99, highSpeedThresholdMs: 5.5 }),
    ],
    [
      'Bluetooth being off',
      'bluetooth-unavailable',
      (phone) => phone.simulator.setAvailability('poweredOff'),
    ],
  ])('reports %s as %s', async (_name, errorCode, injectFault) => {
    const phone = await launchDownloadPhone();
    injectFault(phone);

    await runDownload(phone, 20_000);

    expect(phone.getProgress()).toMatchObject({ status: 'failed', errorCode });
    expect(phone.isComplete()).toBe(false);
    expect(phone.getRun()).toBeUndefined();
  });

  it('keeps the bytes on disk when the disk fills up', async () => {
    const phone = await startPartialDownload();
    const storedSize = phone.getStoredSize();

    phone.services.files.faults.isDiskFull = true;
    await advanceTime(COMPLETE_MS);

    expect(phone.getStoredSize()).toBe(storedSize);
  });

  it('retries from byte 0 after a whole-file checksum mismatch', async () => {
    const phone = await startPartialDownload();
    phone.services.files.writeBytes(phone.path, 0, Uint8Array.of(0xff));
    await advanceTime(COMPLETE_MS);
    expect(phone.getProgress()).toMatchObject({ errorCode: 'checksum', receivedBytes: 0 });

    phone.account.downloadManager.retryFile(phone.activityId, 1);
    await advanceTime(COMPLETE_MS);

    expect(await phone.isIdentical()).toBe(true);
  });
});

describe('several files', () => {
  it('does not wait for an absent device', async () => {
    const phone = await launchDownloadPhone({ serials: [SERIAL, OTHER_SERIAL] });
    phone.device.setInRange(false);

    await runDownload(phone);

    expect(phone.getProgress(1).status).toBe('waiting');
    expect(phone.isComplete(2)).toBe(true);
  });

  it('downloads two recordings of one device', async () => {
    const phone = await launchDownloadPhone({ serials: [SERIAL, SERIAL] });

    await runDownload(phone, 2 * COMPLETE_MS);

    expect(isActivityDownloaded(phone.getActivity())).toBe(true);
  });

  it("queues devices beyond the phone's connection limit", async () => {
    const phone = await launchDownloadPhone({ serials: [SERIAL, OTHER_SERIAL, 'LL-1043'] });
    phone.simulator.setConnectionLimit(1);
    phone.simulator.setMtu(23);

    await runDownload(phone, 120_000);

    expect(isActivityDownloaded(phone.getActivity())).toBe(true);
  });

  it('finds a forgotten device by scanning', async () => {
    const phone = await launchDownloadPhone();
    phone.account.stores.devices.getState().removeDevice(SERIAL);

    await runDownload(phone);

    expect(phone.isComplete()).toBe(true);
  });
});
