import { useStore } from 'zustand';

import { findCompleteDownload, listDownloadableRecordings } from '../lib/activities';
import type { Activity } from '../types/activity';
import type { DownloadFile, FileProgress } from '../types/downloadFile';
import type { StartedRecording } from '../types/recording';
import { useAccount } from './useAccount';

export interface DownloadItem {
  recording: StartedRecording;
  completeFile: DownloadFile | undefined;
  /** Undefined before the download starts and once the file is complete. */
  progress: FileProgress | undefined;
  progressPct: number;
}

/** Undefined while no download of the activity is running. */
export function useDownloadRun(activityId: string) {
  return useStore(
    useAccount().downloadManager.store,
    (state) => state.runsByActivityId[activityId],
  );
}

export function useDownloadItems(activity: Activity): DownloadItem[] {
  const filesByRecordingId = useStore(
    useAccount().downloadManager.store,
    (state) => state.filesByRecordingId,
  );
  return listDownloadableRecordings(activity).map((recording) => {
    const completeFile = findCompleteDownload(activity, recording.id);
    const progress = filesByRecordingId[recording.id];
    const partialPct = progress?.totalBytes
      ? Math.floor((progress.receivedBytes * 100) / progress.totalBytes)
      : 0;
    return { recording, completeFile, progress, progressPct: completeFile ? 100 : partialPct };
  });
}
