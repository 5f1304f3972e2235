import pLimit, { type LimitFunction } from 'p-limit';

import { findCompleteDownload, listDownloadableRecordings } from '../../lib/activities';
import type { AccountData } from '../../store/accountData';
import { createDownloadStore, type DownloadStore } from '../../store/downloadStore';
import type { StartedRecording } from '../../types/recording';
import type { DeviceManager } from '../deviceManager';
import { getDownloadErrorCode } from './downloadError';
import { restoreFileProgress } from './downloadProgress';
import { startDownloadRun, type DownloadRun } from './downloadRun';
import { downloadRecording } from './recordingDownload';

export interface DownloadManager {
  store: DownloadStore;
  /** Starts, resumes or retries every incomplete file. No effect until the activity has ended. */
  startDownload: (activityId: string) => void;
  retryFile: (activityId: string, recordingId: number) => void;
  /** After this call returns, no further byte of the activity is written to disk. */
  pauseDownload: (activityId: string) => void;
  dispose: () => void;
}

/** Downloads from all devices concurrently, and from each device one file at a time. */
export function createDownloadManager(
  account: AccountData,
  { trackerAccess }: DeviceManager,
): DownloadManager {
  const store = createDownloadStore();
  const runsByActivityId = new Map<string, DownloadRun>();
  const queuesBySerial = new Map<string, LimitFunction>();
  restoreFileProgress(account, store);

  function listIncompleteRecordings(activityId: string): StartedRecording[] {
    const activity = account.stores.activities.getState().activitiesById[activityId];
    if (!activity || activity.endedAt === null || activity.deletedAt !== null) return [];
    return listDownloadableRecordings(activity).filter(
      ({ id }) => !findCompleteDownload(activity, id),
    );
  }

  function getActiveRun(activityId: string): DownloadRun {
    const existingRun = runsByActivityId.get(activityId);
    if (existingRun && !existingRun.signal.aborted) return existingRun;
    const run = startDownloadRun(account.services, store, activityId);
    runsByActivityId.set(activityId, run);
    return run;
  }

  async function downloadFile(recording: StartedRecording): Promise<void> {
    const { id, activityId, serial } = recording;
    const run = getActiveRun(activityId);
    if (run.hasPendingFile(id)) return;
    run.addFile(recording);

    const runExclusive = queuesBySerial.get(serial) ?? pLimit(1);
    queuesBySerial.set(serial, runExclusive);
    const releaseLease = trackerAccess.acquireLease(serial);
    try {
      await runExclusive(downloadRecording, {
        account,
        trackerAccess,
        recording,
        signal: run.signal,
        onProgress: (changes) => run.reportProgress(id, changes),
        isAnyFileDownloading: () =>
          [...runsByActivityId.values()].some(({ isDownloading }) => isDownloading()),
      });
      await account.samples.reloadRecording(recording);
      run.reportCompletion(id);
    } catch (error) {
      if (run.signal.aborted) return;
      account.services.logger.logError(`Downloading recording ${id} from ${serial} failed`, error);
      run.reportFailure(id, getDownloadErrorCode(error, trackerAccess.isBluetoothAvailable()));
    } finally {
      releaseLease();
    }
  }

  return {
    store,
    startDownload(activityId) {
      for (const recording of listIncompleteRecordings(activityId)) void downloadFile(recording);
    },
    retryFile(activityId, recordingId) {
      const recording = listIncompleteRecordings(activityId).find(({ id }) => id === recordingId);
      if (recording) void downloadFile(recording);
    },
    pauseDownload: (activityId) => runsByActivityId.get(activityId)?.stopRun(),
    dispose: () => runsByActivityId.forEach((run) => run.stopRun()),
  };
}
