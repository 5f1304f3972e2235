import { listVisibleActivities } from '../../lib/activities';
import type { AccountData } from '../../store/accountData';
import type { DownloadStore } from '../../store/downloadStore';
import type { FileProgress } from '../../types/downloadFile';
import type { StartedRecording } from '../../types/recording';
import { LIVE_PACKET_LENGTH } from '../tracker/livePacket';

const INITIAL_PROGRESS: FileProgress = {
  status: 'paused',
  errorCode: null,
  receivedBytes: 0,
  totalBytes: null,
};

export function getFileProgress(store: DownloadStore, recordingId: number): FileProgress {
  return store.getState().filesByRecordingId[recordingId] ?? INITIAL_PROGRESS;
}

export function updateFileProgress(
  store: DownloadStore,
  recordingId: number,
  changes: Partial<FileProgress>,
): void {
  const progress = { ...getFileProgress(store, recordingId), ...changes };
  store.setState(({ filesByRecordingId }) => ({
    filesByRecordingId: { ...filesByRecordingId, [recordingId]: progress },
  }));
}

/** Lists the files that an earlier launch left incomplete as paused, with their bytes on disk. */
export function restoreFileProgress({ services, stores }: AccountData, store: DownloadStore): void {
  const incompleteFiles = listVisibleActivities(stores.activities.getState().activitiesById)
    .flatMap(({ downloadFiles }) => downloadFiles)
    .filter(({ complete }) => !complete);
  for (const { recordingId, path, bytes } of incompleteFiles) {
    try {
      updateFileProgress(store, recordingId, {
        receivedBytes: services.files.getSize(path),
        totalBytes: bytes,
      });
    } catch (error) {
      services.logger.logError(`Reading the size of ${path} failed`, error);
    }
  }
}

/** Until the device reports the file size, assumes one packet for each second of the recording. */
export function estimateRemainingBytes(
  store: DownloadStore,
  { id, startedAt, stoppedAt }: StartedRecording,
): number {
  const { receivedBytes, totalBytes } = getFileProgress(store, id);
  const durationS = ((stoppedAt ?? startedAt) - startedAt) / 1000;
  return Math.max((totalBytes ?? durationS * LIVE_PACKET_LENGTH) - receivedBytes, 0);
}
