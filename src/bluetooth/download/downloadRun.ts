import { omitKey } from '../../lib/records';
import type { DownloadStore } from '../../store/downloadStore';
import type { FileProgress } from '../../types/downloadFile';
import type { StartedRecording } from '../../types/recording';
import type { Services } from '../../types/services';
import { estimateRemainingBytes, getFileProgress, updateFileProgress } from './downloadProgress';

export type DownloadRun = ReturnType<typeof startDownloadRun>;

/** The progress of one activity's download, from its start until it is paused or has no file left. */
export function startDownloadRun(
  { clock, keepAwake }: Pick<Services, 'clock' | 'keepAwake'>,
  store: DownloadStore,
  activityId: string,
) {
  const controller = new AbortController();
  const releaseLock = keepAwake.acquireLock();
  const pendingRecordings = new Map<number, StartedRecording>();
  let transferStartedAt: number | null = null;
  let transferredBytes = 0;

  function estimateRemainingMs(): number | null {
    if (transferStartedAt === null || transferredBytes === 0) return null;
    const elapsedMs = Math.max(clock.getTime() - transferStartedAt, 0);
    const remainingBytes = [...pendingRecordings.values()].reduce(
      (sum, recording) => sum + estimateRemainingBytes(store, recording),
      0,
    );
    return Math.round((remainingBytes * elapsedMs) / transferredBytes);
  }

  function isDownloading(): boolean {
    return [...pendingRecordings.keys()].some(
      (id) => getFileProgress(store, id).status === 'downloading',
    );
  }

  function publishEstimate(): void {
    const run = { remainingMs: isDownloading() ? estimateRemainingMs() : null };
    store.setState(({ runsByActivityId }) => ({
      runsByActivityId: { ...runsByActivityId, [activityId]: run },
    }));
  }

  /** Pauses the pending files. Idempotent. */
  function stopRun(): void {
    if (controller.signal.aborted) return;
    controller.abort();
    releaseLock();
    pendingRecordings.forEach(({ id }) => updateFileProgress(store, id, { status: 'paused' }));
    pendingRecordings.clear();
    store.setState(({ runsByActivityId }) => ({
      runsByActivityId: omitKey(runsByActivityId, activityId),
    }));
  }

  function removePendingFile(recordingId: number): void {
    pendingRecordings.delete(recordingId);
    if (pendingRecordings.size === 0) stopRun();
    else publishEstimate();
  }

  publishEstimate();

  return {
    /** Aborted when the run stops. */
    signal: controller.signal,
    stopRun,
    isDownloading,
    hasPendingFile: (recordingId: number) => pendingRecordings.has(recordingId),
    addFile: (recording: StartedRecording): void => {
      pendingRecordings.set(recording.id, recording);
      updateFileProgress(store, recording.id, { status: 'waiting', errorCode: null });
    },
    reportProgress: (recordingId: number, changes: Partial<FileProgress>): void => {
      const { receivedBytes } = getFileProgress(store, recordingId);
      transferStartedAt ??= clock.getTime();
      transferredBytes += Math.max((changes.receivedBytes ?? receivedBytes) - receivedBytes, 0);
      updateFileProgress(store, recordingId, changes);
      publishEstimate();
    },
    reportFailure: (recordingId: number, errorCode: FileProgress['errorCode']): void => {
      updateFileProgress(store, recordingId, { status: 'failed', errorCode });
      removePendingFile(recordingId);
    },
    reportCompletion: (recordingId: number): void => {
      store.setState(({ filesByRecordingId }) => ({
        filesByRecordingId: omitKey(filesByRecordingId, recordingId),
      }));
      removePendingFile(recordingId);
    },
  };
}
