import { getDownloadFilePath } from '../../storage/paths';
import type { AccountData } from '../../store/accountData';
import type { DownloadFile, FileProgress } from '../../types/downloadFile';
import type { StartedRecording } from '../../types/recording';
import { throwIfAborted } from '../cancellation';
import { NoResponseError } from '../errors';
import type { TrackerClient } from '../tracker/trackerClient';
import type { TrackerAccess } from '../trackerAccess';
import { transferFile } from './fileTransfer';

const CONNECT_TIMEOUT_MS = 15_000;
const MAX_INTERRUPTION_COUNT = 2;

interface DownloadOptions {
  account: AccountData;
  trackerAccess: TrackerAccess;
  recording: StartedRecording;
  signal: AbortSignal;
  onProgress: (changes: Partial<FileProgress>) => void;
  isAnyFileDownloading: () => boolean;
}

function saveDownloadFile(
  { account, recording }: DownloadOptions,
  fields: Pick<DownloadFile, 'path' | 'bytes' | 'complete'>,
): void {
  const { id: recordingId, activityId, serial } = recording;
  account.stores.activities.getState().updateActivity(activityId, (activity) => {
    const storedFile = activity.downloadFiles.find((file) => file.recordingId === recordingId);
    const id = storedFile?.id ?? account.services.ids.createUuid();
    const otherFiles = activity.downloadFiles.filter((file) => file !== storedFile);
    return {
      ...activity,
      downloadFiles: [...otherFiles, { id, activityId, recordingId, serial, ...fields }],
    };
  });
}

/** A phone at its connection limit refuses a device until another one's download has finished. */
async function connectTracker(options: DownloadOptions): Promise<TrackerClient> {
  const { trackerAccess, recording, signal, isAnyFileDownloading } = options;
  const wasAnyFileDownloading = isAnyFileDownloading();
  try {
    return await trackerAccess.waitForTracker(recording.serial, CONNECT_TIMEOUT_MS, signal);
  } catch (error) {
    const isQueued =
      trackerAccess.isConnectionRefused(recording.serial) &&
      (wasAnyFileDownloading || isAnyFileDownloading());
    if (signal.aborted || !trackerAccess.isBluetoothAvailable() || !isQueued) throw error;
    return connectTracker(options);
  }
}

async function downloadFromTracker(
  options: DownloadOptions,
  tracker: TrackerClient,
  path: string,
): Promise<void> {
  const { account, recording, signal, onProgress } = options;
  const { size, crc } = await tracker.getFileInfo(recording.id, signal);
  throwIfAborted(signal);
  saveDownloadFile(options, { path, bytes: size, complete: false });

  void tracker.setHighPriority(true);
  try {
    await transferFile(account.services, {
      tracker,
      file: { recordingId: recording.id, path, size, crc },
      signal,
      onProgress: (receivedBytes) =>
        onProgress({ status: 'downloading', receivedBytes, totalBytes: size }),
    });
  } finally {
    void tracker.setHighPriority(false);
  }
  throwIfAborted(signal);
  saveDownloadFile(options, { path, bytes: size, complete: true });
}

/** Completes the recording's `DownloadFile`, resuming after each disconnect that follows progress. */
export async function downloadRecording(options: DownloadOptions): Promise<void> {
  const { account, recording, signal, onProgress } = options;
  const { files, logger } = account.services;
  const path = getDownloadFilePath(account.user.id, recording);
  let interruptionCount = 0;

  for (;;) {
    const tracker = await connectTracker(options);
    const initialSize = files.getSize(path);
    try {
      return await downloadFromTracker(options, tracker, path);
    } catch (error) {
      if (signal.aborted || !(error instanceof NoResponseError)) throw error;
      interruptionCount = files.getSize(path) > initialSize ? 0 : interruptionCount + 1;
      if (interruptionCount === MAX_INTERRUPTION_COUNT) throw error;
      logger.logError(`Download of recording ${recording.id} was interrupted`, error);
      onProgress({ status: 'waiting' });
    }
  }
}
