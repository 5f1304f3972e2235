import { buildActivity, buildRecording } from '../../../../dev/fakes/builders';
import { findCompleteDownload } from '../../../lib/activities';
import { getDownloadFilePath } from '../../../storage/paths';
import { launchPhone, SERIAL } from '../../__tests__/testPhone';

/** A phone with an ended activity, and one stored recording for each of `serials`, with ids from 1. */
export async function launchDownloadPhone({ serials = [SERIAL], durationS = 3_000 } = {}) {
  const phone = await launchPhone();
  const recordings = serials.map((serial, index) =>
    buildRecording({ id: index + 1, serial, stoppedAt: durationS * 1000 }),
  );
  const [deviceFile] = recordings.map(({ id, serial }) =>
    phone.simulator
      .getDevice(serial)
      .addStoredRecording({ recordingId: id, durationS, highSpeedThresholdMs: 5.5 }),
  );
  const activity = buildActivity({ installationId: phone.account.installationId, recordings });
  const path = getDownloadFilePath(phone.account.user.id, recordings[0]);
  phone.addKnownDevices(serials);
  phone.account.stores.activities.getState().saveActivities([activity]);

  const getDownloadState = () => phone.account.downloadManager.store.getState();
  return Object.assign(phone, {
    activityId: activity.id,
    path,
    startDownload: () => phone.account.downloadManager.startDownload(activity.id),
    pauseDownload: () => phone.account.downloadManager.pauseDownload(activity.id),
    getProgress: (recordingId = 1) => getDownloadState().filesByRecordingId[recordingId],
    getRun: () => getDownloadState().runsByActivityId[activity.id],
    getStoredSize: () => phone.services.files.getSize(path),
    isComplete: (recordingId = 1) =>
      findCompleteDownload(phone.getActivity(), recordingId) !== undefined,
    isIdentical: async () =>
      Buffer.compare(await phone.services.files.readBytes(path), deviceFile) === 0,
  });
}
