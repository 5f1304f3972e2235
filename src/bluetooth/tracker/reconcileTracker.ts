import type { AccountData } from '../../store/accountData';
import type { StartedRecording } from '../../types/recording';
import { ProtocolError } from '../errors';
import {
  addRecording,
  getAssignedActivities,
  getHighSpeedThresholdMs,
  getUnstoppedRecordingId,
  listUnstoppedRecordings,
  markRecordingStarted,
  markRecordingStopped,
  setUnstoppedRecordingId,
} from '../recording/deviceRecordings';
import type { TrackerClient, TrackerStatus } from './trackerClient';

const IDLE_STATUS: TrackerStatus = { recordingId: null, elapsedMs: 0 };

interface TrackerContext {
  account: AccountData;
  serial: string;
  tracker: TrackerClient;
}

/** Updates the device's stored recordings from `status`. Returns the one that is running, if any. */
function storeStatus(
  { account, serial }: TrackerContext,
  status: TrackerStatus,
): StartedRecording | null {
  let runningRecording: StartedRecording | null = null;
  for (const recording of listUnstoppedRecordings(account, serial)) {
    if (recording.id !== status.recordingId) markRecordingStopped(account, recording);
    else runningRecording = markRecordingStarted(account, recording, status.elapsedMs);
  }
  if (getUnstoppedRecordingId(account, serial) !== status.recordingId) {
    setUnstoppedRecordingId(account, serial, undefined);
  }
  return runningRecording;
}

async function startRecording(
  context: TrackerContext,
  activityId: string,
): Promise<StartedRecording> {
  const { account, serial, tracker } = context;
  const highSpeedThresholdMs = getHighSpeedThresholdMs(account, activityId);

  // Stored first: after an app kill, an unknown id would be taken for another phone's recording.
  const { id } = addRecording(account, { activityId, serial, deviceKind: 'tracker' });
  setUnstoppedRecordingId(account, serial, id);
  if (!(await account.flushWrites())) throw new Error(`Storing recordingId ${id} failed`);

  await tracker.startRecording(id, highSpeedThresholdMs);
  const status = await tracker.getStatus();
  const recording = storeStatus(context, status);
  if (!recording) {
    throw new ProtocolError(
      `recordingId is ${status.recordingId}, expected stored recording ${id}`,
    );
  }
  return recording;
}

/** Implements `DeviceSession.reconcileRecording`. */
export async function reconcileTracker(
  context: TrackerContext,
  canTakeOver: boolean,
): Promise<StartedRecording | 'busy' | null> {
  const { account, serial, tracker } = context;
  const findAssignedActivity = () => getAssignedActivities(account).get(serial);
  const status = await tracker.getStatus();
  const recording = storeStatus(context, status);
  if (recording && recording.activityId === findAssignedActivity()?.id) return recording;

  if (status.recordingId !== null) {
    const isOwnRecording =
      recording !== null || status.recordingId === getUnstoppedRecordingId(account, serial);
    if (!isOwnRecording && !canTakeOver) return findAssignedActivity() ? 'busy' : null;
    await tracker.stopRecording(status.recordingId);
    storeStatus(context, IDLE_STATUS);
  }

  const activity = findAssignedActivity();
  return activity ? startRecording(context, activity.id) : null;
}
