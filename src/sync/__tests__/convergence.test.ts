import fc from 'fast-check';

import { listPeriodQueue, listQueuedActivities, listQueuedAthletes } from '../../lib/syncQueue';
import { SYNC_TIMEOUT_MS } from '../connection';
import { STORAGE_DELAY_MS } from './support/crashablePhone';
import { runSimulation, serializePeriod } from './support/simulation';
import { EDIT_STEPS, EVENT_STEPS } from './support/simulationSteps';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 400);
const SEED = Number(process.env.SYNC_PROPERTY_SEED ?? 1);
const TIMEOUT_MS = 180_000 + RUN_COUNT * 200;

const FREQUENT_STEP_NAMES = [
  'restoreLink',
  'pressSync',
  'addPeriod',
  'renamePeriod',
  'renameAthlete',
];

const stepArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom(...Object.keys(EDIT_STEPS)),
    fc.constantFrom(...Object.keys(EVENT_STEPS)),
    fc.constantFrom(...FREQUENT_STEP_NAMES),
  ),
  phoneIndex: fc.nat(1),
  choice: fc.nat(5),
  // Null starts the next step while the promises of this one are pending.
  delayMs: fc.constantFrom(null, 0, STORAGE_DELAY_MS, 500, SYNC_TIMEOUT_MS + 500),
  endsWithCrash: fc.nat(7).map((value) => value === 7),
});

const INITIAL_STEPS = [0, 1].flatMap((phoneIndex) =>
  ['addAthlete', 'startActivity', 'addPeriod'].map((name) => ({
    name,
    phoneIndex,
    choice: 0,
    delayMs: null,
  })),
);

function findDocument(server, id) {
  return server.athletes.find(id) ?? server.activities.find(id) ?? server.periods.find(id);
}

/** An edit is superseded by a later edit of the same field that the same phone stored. */
function listAcceptableValues(edits, { id, field }) {
  const fieldEdits = edits.filter((edit) => edit.id === id && edit.field === field);
  const isSuperseded = (edit, index) =>
    fieldEdits
      .slice(index + 1)
      .some((later) => later.isStored && later.installationId === edit.installationId);
  return fieldEdits.filter((edit, index) => !isSuperseded(edit, index)).map(({ value }) => value);
}

function expectNoLoss({ server, edits }) {
  const deletedIds = edits.filter(({ field }) => field === 'deletedAt').map(({ id }) => id);
  for (const edit of edits) {
    if (!edit.isStored || server.activities.find(edit.activityId)?.deletedAt) continue;
    const document = findDocument(server, edit.id);
    if (edit.field === 'deletedAt') expect(document.deletedAt).not.toBeNull();
    else if (document.deletedAt !== null) expect(deletedIds).toContain(edit.id);
    else if (edit.field !== 'endedAt')
      expect(listAcceptableValues(edits, edit)).toContain(document[edit.field]);
    else if (edit.installationId === document.installationId) expect(document.state).toBe('synced');
  }
}

function expectEachPeriodOnce({ server, phones }) {
  const localPeriods = phones
    .flatMap((phone) => phone.listActivities())
    .flatMap(({ isRemovedFromCloud, periods }) => (isRemovedFromCloud ? [] : periods));
  const storedPeriods = server.periods.list();
  expect(storedPeriods.map(serializePeriod).sort()).toEqual(
    localPeriods.map(serializePeriod).sort(),
  );
  expect(storedPeriods.filter(({ syncState }) => syncState !== 'synced')).toEqual([]);
}

function serializeRecords(records) {
  const sharedFields = ['id', 'revision', 'name', 'position', 'endedAt', 'deletedAt'];
  return records.map((record) => JSON.stringify(record, sharedFields)).sort();
}

function expectConvergence(phone, server) {
  const activities = phone.listActivities().filter(({ isRemovedFromCloud }) => !isRemovedFromCloud);
  const storedActivities = server.activities.list().filter(({ deletedAt }) => deletedAt === null);
  expect(serializeRecords(phone.listAthletes())).toEqual(serializeRecords(server.athletes.list()));
  expect(serializeRecords(activities)).toEqual(serializeRecords(storedActivities));
}

function expectEmptyQueue({ stores, installationId }) {
  const { activitiesById } = stores.activities.getState();
  expect([
    ...listQueuedAthletes(stores.athletes.getState().athletesById),
    ...listQueuedActivities(activitiesById, installationId),
    ...listPeriodQueue(activitiesById, installationId),
  ]).toEqual([]);
}

it(
  'converges on two phones with no loss, no duplicate and no false synced',
  async () => {
    // Fixes the backoff jitter, so that the seed alone determines a case.
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      jest.useFakeTimers({ now: Date.UTC(2027, 0, 9) });

      const simulation = await runSimulation([...INITIAL_STEPS, ...steps]);

      expect(simulation.violations).toEqual([]);
      expectNoLoss(simulation);
      expectEachPeriodOnce(simulation);
      for (const phone of simulation.phones) {
        expectConvergence(phone, simulation.server);
        expectEmptyQueue(phone.account);
        expect(phone.loggedErrors).toEqual([]);
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  TIMEOUT_MS,
);
