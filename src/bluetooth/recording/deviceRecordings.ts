import { listLiveActivities } from '../../lib/activities';
import { isRecordingStarted } from '../../lib/segments';
import type { AccountData } from '../../store/accountData';
import type { Activity } from '../../types/activity';
import type { DeviceKind } from '../../types/device';
import type { Recording, StartedRecording } from '../../types/recording';
import type { LiveSample } from '../../types/sample';
import { getActivityTime } from './activityTime';

/** The live activity of each device that has an open assignment, by serial. */
export function getAssignedActivities({
  stores,
  installationId,
}: AccountData): Map<string, Activity> {
  const { activitiesById } = stores.activities.getState();
  return new Map(
    listLiveActivities(activitiesById, installationId).flatMap((activity) =>
      activity.assignments
        .filter(({ endAt }) => endAt === null)
        .map(({ serial }) => [serial, activity] as const),
    ),
  );
}

/** Throws unless this phone recorded the activity. */
export function getHighSpeedThresholdMs({ stores }: AccountData, activityId: string): number {
  const thresholdMs = stores.activities.getState().activitiesById[activityId]?.highSpeedThresholdMs;
  if (typeof thresholdMs !== 'number') {
    throw new Error(`highSpeedThresholdMs of activity ${activityId} is ${thresholdMs}`);
  }
  return thresholdMs;
}

/** The samples of a leased recording, in order of `ts`. */
export function getRecordedSamples({ stores }: AccountData, recordingId: number): LiveSample[] {
  return stores.samples.getState().seriesByRecordingId[recordingId]?.samples ?? [];
}

export function listUnstoppedRecordings({ stores }: AccountData, serial: string): Recording[] {
  return Object.values(stores.activities.getState().activitiesById)
    .flatMap(({ recordings }) => recordings)
    .filter((recording) => recording.serial === serial && recording.stoppedAt === null);
}

function updateRecordings(
  { stores }: AccountData,
  activityId: string,
  applyUpdate: (recordings: Recording[]) => Recording[],
): void {
  stores.activities.getState().updateActivity(activityId, (activity) => ({
    ...activity,
    recordings: applyUpdate(activity.recordings),
  }));
}

function replaceRecording(account: AccountData, recording: Recording): void {
  updateRecordings(account, recording.activityId, (recordings) =>
    recordings.map((stored) => (stored.id === recording.id ? recording : stored)),
  );
}

function getRecordingTime(account: AccountData, { activityId }: Recording): number {
  const activity = account.stores.activities.getState().activitiesById[activityId];
  return activity ? getActivityTime(account, activity) : account.services.clock.getTime();
}

export function addRecording(
  account: AccountData,
  fields: { activityId: string; serial: string; deviceKind: DeviceKind },
): Recording {
  const id = account.services.ids.createRecordingId();
  const recording = { ...fields, id, startedAt: null, stoppedAt: null };
  updateRecordings(account, fields.activityId, (recordings) => [...recordings, recording]);
  return recording;
}

/** Sets `startedAt` to `elapsedMs` ago, unless it is already set. */
export function markRecordingStarted(
  account: AccountData,
  recording: Recording,
  elapsedMs: number,
): StartedRecording {
  if (isRecordingStarted(recording)) return recording;

  const startedAt = getRecordingTime(account, recording) - elapsedMs;
  const startedRecording = { ...recording, startedAt };
  replaceRecording(account, startedRecording);
  return startedRecording;
}

/** Sets `stoppedAt`. Removes a recording that never started, since it has no samples. */
export function markRecordingStopped(account: AccountData, recording: Recording): void {
  if (isRecordingStarted(recording)) {
    const stoppedAt = Math.max(getRecordingTime(account, recording), recording.startedAt);
    replaceRecording(account, { ...recording, stoppedAt });
  } else {
    updateRecordings(account, recording.activityId, (recordings) =>
      recordings.filter(({ id }) => id !== recording.id),
    );
  }
}

export function getUnstoppedRecordingId(
  { stores }: AccountData,
  serial: string,
): number | undefined {
  return stores.devices.getState().devicesBySerial[serial]?.unstoppedRecordingId;
}

export function setUnstoppedRecordingId(
  { stores }: AccountData,
  serial: string,
  unstoppedRecordingId: number | undefined,
): void {
  const { devicesBySerial, saveDevices } = stores.devices.getState();
  const device = devicesBySerial[serial];
  if (device && device.unstoppedRecordingId !== unstoppedRecordingId) {
    saveDevices([{ ...device, unstoppedRecordingId }]);
  }
}
