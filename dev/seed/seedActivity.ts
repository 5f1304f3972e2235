import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { decodeRecordingFile } from '../../src/bluetooth/recordingFile';
import { getDownloadFilePath, getSampleFilePath } from '../../src/storage/paths';
import { appendToSampleFile } from '../../src/storage/sampleFile';
import { DEFAULT_SETTINGS } from '../../src/store/settingsStore';
import type { Activity } from '../../src/types/activity';
import type { Services } from '../../src/types/services';
import {
  buildActivity,
  buildAssignment,
  buildPeriod,
  buildRecording,
  buildTarget,
} from '../fakes/builders';
import type { BluetoothSimulator } from '../simulator/bluetoothSimulator';
import type { PastActivity } from './pastActivities';
import type { SquadMember } from './squad';

const MS_PER_MINUTE = 60_000;
const GAP_START_S = 1_150;
const GAP_DURATION_S = 200;

export type SeedServices = Services & { bluetooth: BluetoothSimulator };

/** Stores the member's recording on their simulated device. The same arguments give the same file. */
export function simulateRecording(
  simulator: BluetoothSimulator,
  past: PastActivity,
  member: SquadMember,
) {
  const recordingId = past.daysAgo * 1_000 + member.jerseyNumber;
  const bytes = simulator.getDevice(member.serial).addStoredRecording({
    recordingId,
    durationS: past.durationMin * 60,
    highSpeedThresholdMs: DEFAULT_SETTINGS.highSpeedThresholdMs,
  });
  return { recordingId, bytes };
}

/** Writes the sample or download files of `past`, and returns its row. */
export function seedActivity(
  { bluetooth, clock, files, ids }: SeedServices,
  owner: Pick<Activity, 'ownerId' | 'installationId'>,
  past: PastActivity,
): Activity {
  const activityId = ids.createUuid();
  const startedAt = set(subDays(clock.getTime(), past.daysAgo), {
    hours: 10,
    minutes: 5,
    seconds: 0,
  }).getTime();
  const getTimeAt = (minutes: number) => startedAt + minutes * MS_PER_MINUTE;
  const endedAt = getTimeAt(past.durationMin);
  const activity = buildActivity({
    ...owner,
    id: activityId,
    name: past.name,
    type: past.type,
    startedAt,
    endedAt,
    deviceSerials: past.members.map(({ serial }) => serial),
    assignments: past.members.map(({ id, serial }) =>
      buildAssignment({ serial, athleteId: id, startAt: startedAt, endAt: endedAt }),
    ),
    periods: past.periods.map(([name, startMin, endMin], index) =>
      buildPeriod({
        id: ids.createUuid(),
        activityId,
        index: index + 1,
        name,
        startAt: getTimeAt(startMin),
        endAt: getTimeAt(endMin),
      }),
    ),
    targets: past.targets.map((target) =>
      buildTarget({ ...target, id: ids.createUuid(), activityId }),
    ),
  });

  for (const member of past.members) {
    const { serial } = member;
    const { recordingId, bytes } = simulateRecording(bluetooth, past, member);
    const recording = buildRecording({
      id: recordingId,
      activityId,
      serial,
      startedAt,
      stoppedAt: endedAt,
    });
    activity.recordings.push(recording);
    if (past.isDownloaded) {
      const path = getDownloadFilePath(owner.ownerId, recording);
      files.writeBytes(path, 0, bytes);
      activity.downloadFiles.push({
        id: ids.createUuid(),
        activityId,
        recordingId,
        serial,
        path,
        bytes: bytes.length,
        complete: true,
      });
    } else {
      const samples = decodeRecordingFile(bytes, startedAt);
      if (member === past.members[0]) samples.splice(GAP_START_S, GAP_DURATION_S);
      appendToSampleFile(files, getSampleFilePath(owner.ownerId, recording), startedAt, samples);
    }
  }
  return activity;
}
