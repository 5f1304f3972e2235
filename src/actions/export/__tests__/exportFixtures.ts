import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import AdmZip from 'adm-zip';
import { parse } from 'csv-parse/sync';

import {
  buildActivity,
  buildAssignment,
  buildAthlete,
  buildRecording,
  buildSample,
} from '../../../../dev/fakes/builders';
import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import { launchAccount } from '../../../../dev/fakes/launchAccount';
import { encodeLivePacket } from '../../../../dev/simulator/trackerStorage';
import { getDownloadFilePath, getSampleFilePath } from '../../../storage/paths';
import { appendToSampleFile } from '../../../storage/sampleFile';
import { exportActivity } from '../exportActivity';

export const ACTIVITY_ID = 'activity-1';
const TRACKER_HEALTH = { batteryPct: 80, hasGpsFix: true, isStorageFull: false };

const accounts = [];
afterEach(() => accounts.splice(0).forEach((account) => account.dispose()));

/** A recording at a constant speed that gains 0.1 player load a second. */
export function buildTrackerRecording({
  durationS = 10,
  speedMs = 3,
  isDownloaded = false,
  lostSeconds = [],
  ...fields
} = {}) {
  const recording = buildRecording(fields);
  const samples = Array.from({ length: durationS }, (_, index) =>
    buildSample({
      ts: recording.startedAt + (index + 1) * 1000,
      speedMs,
      peakSpeedMs: speedMs + 0.5,
      hrBpm: 140,
      distanceM: (index + 1) * speedMs,
      playerLoad: (index + 1) / 10,
    }),
  );
  return {
    recording: { ...recording, stoppedAt: recording.startedAt + durationS * 1000 },
    liveSamples: samples.filter((_, index) => !lostSeconds.includes(index + 1)),
    downloadedSamples: isDownloaded ? samples : null,
  };
}

/** A standard sensor that measures only heart rate. */
export function buildStrapRecording(fields = {}) {
  const { recording, liveSamples } = buildTrackerRecording({
    ...fields,
    deviceKind: 'standardSensor',
  });
  const speeds = { speedMs: null, peakSpeedMs: null };
  const counters = { distanceM: null, hsDistanceM: null, playerLoad: null, accelCount: null };
  return {
    recording,
    liveSamples: liveSamples.map((sample) => ({ ...sample, ...speeds, ...counters })),
  };
}

function writeDownloadFile({ services, user }, { recording, downloadedSamples }) {
  const file = Buffer.concat(
    downloadedSamples.map((sample, index) => encodeLivePacket(index + 1, sample, TRACKER_HEALTH)),
  );
  const path = getDownloadFilePath(user.id, recording);
  services.files.writeBytes(path, 0, file);
  const { id: recordingId, activityId, serial } = recording;
  return { id: path, activityId, recordingId, serial, path, bytes: file.length, complete: true };
}

/** By default, Amara Okafor runs at 3 m/s on LL-1041 for the 10 s of the activity. */
export async function launchWithActivity({
  athletes = [buildAthlete()],
  recordings = [buildTrackerRecording()],
  ...activityFields
} = {}) {
  const account = await launchAccount(createFakeServices());
  accounts.push(account);
  for (const { recording, liveSamples } of recordings) {
    const path = getSampleFilePath(account.user.id, recording);
    appendToSampleFile(account.services.files, path, recording.startedAt, liveSamples);
  }
  const activity = buildActivity({
    installationId: account.installationId,
    endedAt: 10_000,
    assignments: [buildAssignment()],
    recordings: recordings.map(({ recording }) => recording),
    downloadFiles: recordings
      .filter(({ downloadedSamples }) => downloadedSamples)
      .map((recording) => writeDownloadFile(account, recording)),
    ...activityFields,
  });
  account.stores.athletes.getState().saveAthletes(athletes);
  account.stores.activities.getState().saveActivities([activity]);
  return account;
}

/** Options for `launchWithActivity` that give each of `names` a tracker. */
export function buildSquad(names) {
  const athletes = names.map((name, index) => buildAthlete({ id: `athlete-${index + 1}`, name }));
  return {
    athletes,
    assignments: athletes.map(({ id }, index) =>
      buildAssignment({ serial: `LL-${1041 + index}`, athleteId: id }),
    ),
    recordings: athletes.map((_, index) =>
      buildTrackerRecording({ id: index + 1, serial: `LL-${1041 + index}` }),
    ),
  };
}

/** Reads the zip with parsers that share no code with the writers. adm-zip verifies each CRC. */
export async function readArchive({ services }, zipPath) {
  const zip = new AdmZip(Buffer.from(await services.files.readBytes(zipPath)));
  const readText = (path) => zip.readFile(path).toString('utf8');
  const readCsv = (path) => parse(readText(path), { bom: true, columns: true });
  const xmlParser = new DOMParser({ onError: onWarningStopParsing });
  return {
    paths: zip.getEntries().map(({ entryName }) => entryName),
    readHeader: (path) => zip.getEntry(path).header,
    readText,
    readCsv,
    readColumn: (path, header) => readCsv(path).map((row) => row[header]),
    readXml: (path) => xmlParser.parseFromString(readText(path), 'text/xml'),
  };
}

export async function exportArchive(options) {
  const account = await launchWithActivity(options);
  const result = await exportActivity(account, ACTIVITY_ID);
  if (!result.ok) throw new Error(`Export failed with code ${result.code}`);
  return readArchive(account, result.path);
}
