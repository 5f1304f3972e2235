import type { Activity, ActivityState, ActivityType } from '../types/activity';
import type { DownloadFile } from '../types/downloadFile';
import type { StartedRecording } from '../types/recording';
import type { TimeWindow } from '../types/sample';
import { isRecordingStarted } from './segments';

export const MAX_DEVICE_COUNT = 8;

export const ACTIVITY_TYPE_LABELS: Record<ActivityType, string> = {
  training: 'Training',
  rehab: 'Rehab',
  match: 'Match',
};

export function getActivityWindow(activity: Activity): TimeWindow {
  return { startAt: activity.startedAt, endAt: activity.endedAt };
}

/** 0 while the activity is live. */
export function getActivityDurationMs({ startedAt, endedAt }: Activity): number {
  return (endedAt ?? startedAt) - startedAt;
}

/** The activities that users see, newest first. */
export function listVisibleActivities(activitiesById: Record<string, Activity>): Activity[] {
  return Object.values(activitiesById)
    .filter((activity) => activity.deletedAt === null)
    .sort((first, second) => second.startedAt - first.startedAt);
}

/** True while the installation `installationId` is recording `activity`. */
export function isLiveHere(activity: Activity, installationId: string): boolean {
  return (
    activity.endedAt === null &&
    activity.deletedAt === null &&
    activity.installationId === installationId
  );
}

export function listLiveActivities(
  activitiesById: Record<string, Activity>,
  installationId: string,
): Activity[] {
  return Object.values(activitiesById).filter((activity) => isLiveHere(activity, installationId));
}

export function findActivityWithDevice(
  activities: Activity[],
  serial: string,
): Activity | undefined {
  return activities.find((activity) => activity.deviceSerials.includes(serial));
}

/** Standard sensors store no file. */
export function listDownloadableRecordings(activity: Activity): StartedRecording[] {
  return activity.recordings
    .filter(isRecordingStarted)
    .filter((recording) => recording.deviceKind === 'tracker');
}

export function findCompleteDownload(
  activity: Activity,
  recordingId: number,
): DownloadFile | undefined {
  return activity.downloadFiles.find((file) => file.recordingId === recordingId && file.complete);
}

export function hasPendingDownload(activity: Activity): boolean {
  return listDownloadableRecordings(activity).some(({ id }) => !findCompleteDownload(activity, id));
}

export function isActivityDownloaded(activity: Activity): boolean {
  return listDownloadableRecordings(activity).length > 0 && !hasPendingDownload(activity);
}

/** False for a copy that came from the cloud, which has no samples and does not own its periods. */
export function isOriginalActivity(activity: Activity, installationId: string): boolean {
  return activity.installationId === installationId && activity.highSpeedThresholdMs !== null;
}

/** Derived on the recording phone; other phones display the cloud's value. */
export function getActivityState(activity: Activity, installationId: string): ActivityState {
  if (activity.endedAt === null) return 'live';
  if (!isOriginalActivity(activity, installationId)) {
    return activity.cloudState === null || activity.cloudState === 'live'
      ? 'ended'
      : activity.cloudState;
  }

  const isStored =
    activity.revision > 0 && activity.changedFields.length === 0 && !activity.isRemovedFromCloud;
  if (isStored && activity.periods.every((period) => period.syncState === 'synced'))
    return 'synced';
  return isActivityDownloaded(activity) ? 'downloaded' : 'ended';
}
