import fc from 'fast-check';

import { restartAccount } from '../../../dev/fakes/launchAccount';
import { SQUAD } from '../../../dev/seed/squad';
import { addSquad, getMapping, readDistances } from '../../../tests/support/squad';
import { launchTestAccount } from '../../../tests/support/testAccount';
import { intersectWindows, listSegments } from '../../lib/segments';
import { computeTotals } from '../../lib/totals';
import { addDevice, removeDevice } from '../activities/activityDevices';
import { getLiveActivities } from '../activities/activityQueries';
import { endActivity } from '../activities/endActivity';
import { startActivity } from '../activities/startActivity';
import { deleteAthlete } from '../athletes/editAthlete';
import { forgetDevice } from '../devices/deviceCommands';
import { autoAssignDevices, clearMappings } from '../mapping/bulkMapping';
import { mapDevice } from '../mapping/mapDevice';
import { undoMapping } from '../mapping/mappingChanges';
import { replaceDevice } from '../mapping/replaceDevice';

const SERIALS = SQUAD.slice(0, 6).map((member) => member.serial);
const ATHLETE_IDS = SQUAD.slice(0, 4).map(({ id }) => id);

const OPERATIONS = {
  map: ({ account }, step) => mapDevice(account, step),
  replace: ({ account }, { serial, otherSerial }) => replaceDevice(account, serial, otherSerial),
  undo: ({ account, undo }) => undo && undoMapping(account, undo),
  forget: ({ account }, { serial }) => forgetDevice(account, serial),
  delete: ({ account }, { athleteId }) => deleteAthlete(account, athleteId),
  autoAssign: ({ account }) => autoAssignDevices(account),
  clear: ({ account }) => clearMappings(account),
  start: ({ account }, { serial, otherSerial }) =>
    startActivity(account, buildDraft([serial, otherSerial])),
  add: ({ account }, { serial }) => addDevice(account, getLiveActivities(account)[0]?.id, serial),
  remove: ({ account }, { serial }) =>
    removeDevice(account, getLiveActivities(account)[0]?.id, serial),
  end: ({ account }) => endActivity(account, getLiveActivities(account)[0]?.id),
  async restart(state) {
    state.account = await restartAccount(state.account);
    state.account.deviceManager.startScan();
  },
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Array(6).fill('map'), 'replace', ...Object.keys(OPERATIONS)),
  serial: fc.constantFrom(...SERIALS),
  otherSerial: fc.constantFrom(...SERIALS),
  athleteId: fc.constantFrom(...ATHLETE_IDS, null),
  conflictResolution: fc.constantFrom('move', 'swap'),
  scope: fc.constantFrom('wholeActivity', 'fromNow'),
  delayMs: fc.constantFrom(0, 400, 2_500, 4_000),
});

function buildDraft(deviceSerials) {
  return { name: 'Runs', type: 'training', deviceSerials, targets: [] };
}

function listActivities({ account }) {
  return Object.values(account.stores.activities.getState().activitiesById);
}

/** Tracks when each device was in each activity, independently of the assignments. */
function observeActivities(state) {
  for (const { id, deviceSerials, endedAt, assignments } of listActivities(state)) {
    const memberships = (state.membershipsByActivityId[id] ??= []);
    const serials = endedAt === null ? deviceSerials : [];
    for (const serial of SERIALS) {
      const openMembership = memberships.find(
        (membership) => membership.serial === serial && membership.endAt === null,
      );
      if (openMembership && !serials.includes(serial)) openMembership.endAt = Date.now();
      if (!openMembership && serials.includes(serial))
        memberships.push({ serial, startAt: Date.now(), endAt: null });
    }
    if (endedAt !== null) state.finalAssignmentsByActivityId[id] ??= assignments;
  }
}

/** Calls `checkInvariant` after each step of each random sequence. */
function assertInvariant(checkInvariant) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }),
    async (steps) => {
      jest.clearAllTimers();
      const state = {
        account: await launchTestAccount(),
        undo: null,
        membershipsByActivityId: {},
        finalAssignmentsByActivityId: {},
      };
      addSquad(state.account, ATHLETE_IDS.length);
      state.account.deviceManager.startScan();
      startActivity(state.account, buildDraft(SERIALS.slice(0, 3)));
      observeActivities(state);

      for (const step of steps) {
        await jest.advanceTimersByTimeAsync(step.delayMs);
        state.undo = (await OPERATIONS[step.operation](state, step))?.undo ?? state.undo;
        observeActivities(state);
        await checkInvariant(state);
      }
    },
  );
  return fc.assert(property, { seed: 1041, numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 40) });
}

function isOverlapping(first, second) {
  const { startAt, endAt } = intersectWindows(first, second);
  return endAt > startAt;
}

it('keeps the mapping one-to-one', () =>
  assertInvariant(({ account }) => {
    const athleteIds = Object.values(getMapping(account)).filter((athleteId) => athleteId !== null);
    expect(athleteIds).toEqual([...new Set(athleteIds)]);
  }));

it('gives each device in a live activity one open assignment, to its mapped athlete', () =>
  assertInvariant(({ account }) => {
    for (const { assignments, deviceSerials } of getLiveActivities(account)) {
      const openPairs = assignments
        .filter(({ endAt }) => endAt === null)
        .map(({ serial, athleteId }) => [serial, athleteId]);
      expect(openPairs.sort()).toEqual(
        deviceSerials.map((serial) => [serial, getMapping(account)[serial]]).sort(),
      );
    }
  }));

it.each(['serial', 'athleteId'])('never overlaps two assignments with the same %s', (field) =>
  assertInvariant((state) => {
    for (const { assignments } of listActivities(state)) {
      const overlappingAssignments = assignments.filter((first) =>
        assignments.some(
          (second) =>
            first !== second &&
            first[field] !== null &&
            first[field] === second[field] &&
            isOverlapping(first, second),
        ),
      );
      expect(overlappingAssignments).toEqual([]);
    }
  }),
);

it('credits the participants with exactly the distance that the devices recorded', () =>
  assertInvariant(async (state) => {
    for (const { id, recordings } of listActivities(state)) {
      const creditedM = Object.values(await readDistances(state.account, id)).reduce(
        (sum, distanceM) => sum + distanceM,
        0,
      );
      const { seriesByRecordingId } = state.account.stores.samples.getState();
      const deviceSegments = listSegments(
        recordings,
        state.membershipsByActivityId[id],
        seriesByRecordingId,
      );
      expect(creditedM).toBeCloseTo(
        computeTotals(deviceSegments, { startAt: 0, endAt: null }).distanceM ?? 0,
        3,
      );
    }
  }));

it('never changes the assignments of a finished activity', () =>
  assertInvariant((state) => {
    const finishedActivities = listActivities(state).filter(({ endedAt }) => endedAt !== null);
    expect(
      Object.fromEntries(finishedActivities.map(({ id, assignments }) => [id, assignments])),
    ).toEqual(state.finalAssignmentsByActivityId);
  }));
