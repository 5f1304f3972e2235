import { buildAthlete, buildDevice } from '../../dev/fakes/builders';
import { SQUAD } from '../../dev/seed/squad';
import { endActivity } from '../../src/actions/activities/endActivity';
import { startActivity } from '../../src/actions/activities/startActivity';
import { endPeriod, startPeriod } from '../../src/actions/periods/livePeriods';
import { getActivityWindow } from '../../src/lib/activities';
import { getDeviceMapping } from '../../src/lib/devices';
import { isRecordingStarted } from '../../src/lib/segments';
import { buildActivitySummary } from '../../src/lib/summary';

/** Adds the first `memberCount` athletes of SQUAD: amara with LL-1041, jonas with LL-1042, and so on. */
export function addSquad({ stores }, memberCount = 2) {
  const members = SQUAD.slice(0, memberCount);
  stores.athletes
    .getState()
    .saveAthletes(members.map(({ serial, ...fields }) => buildAthlete(fields)));
  stores.devices
    .getState()
    .saveDevices(
      members.map(({ id, serial }) =>
        buildDevice({ serial, mappedAthleteId: id, lastSeenAt: Date.now() }),
      ),
    );
}

export function addSpareDevice({ stores }, serial = 'LL-1049') {
  stores.devices.getState().saveDevices([buildDevice({ serial })]);
}

/** Returns the id of a live activity in which the first `memberCount` athletes take part. */
export function startSquadActivity(account, memberCount = 2, draft = {}) {
  addSquad(account, memberCount);
  const deviceSerials = SQUAD.slice(0, memberCount).map(({ serial }) => serial);
  return startActivity(account, {
    name: 'Top-up runs',
    type: 'training',
    deviceSerials,
    targets: [],
    ...draft,
  }).activityId;
}

export function setSpeeds({ services }, speedsBySerial) {
  for (const [serial, speedMs] of Object.entries(speedsBySerial))
    services.bluetooth.getDevice(serial).setSpeed(speedMs);
}

/** Returns the id of an ended activity of 60 packets (amara 4 m/s, jonas 2 m/s) with a period from 10 s to 30 s. */
export async function recordActivity(account, draft = {}) {
  setSpeeds(account, { 'LL-1041': 4, 'LL-1042': 2 });
  const activityId = startSquadActivity(account, 2, draft);
  await jest.advanceTimersByTimeAsync(10_000);
  startPeriod(account, activityId);
  await jest.advanceTimersByTimeAsync(20_000);
  endPeriod(account, activityId);
  await jest.advanceTimersByTimeAsync(30_500);
  endActivity(account, activityId);
  await jest.advanceTimersByTimeAsync(5_000);
  return activityId;
}

export function getActivity({ stores }, activityId = undefined) {
  const { activitiesById } = stores.activities.getState();
  return activityId ? activitiesById[activityId] : Object.values(activitiesById).at(-1);
}

export function getMapping({ stores }) {
  return getDeviceMapping(stores.devices.getState().devicesBySerial);
}

export async function readSummary(account, activityId) {
  const activity = getActivity(account, activityId);
  await account.samples.acquireLease(activity.recordings.filter(isRecordingStarted)).loaded;
  const { seriesByRecordingId } = account.stores.samples.getState();
  return buildActivitySummary(activity, seriesByRecordingId, getActivityWindow(activity));
}

/** Distance in metres by participant key. */
export async function readDistances(account, activityId) {
  const { rows } = await readSummary(account, activityId);
  return Object.fromEntries(
    rows.map(({ participant, totals }) => [participant.key, totals.distanceM]),
  );
}
