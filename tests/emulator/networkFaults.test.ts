import { waitUntil } from '../../dev/cloudHarness/emulatorPhone';
import { buildActivity, buildAthlete, buildPeriod } from '../../dev/fakes/builders';
import { deleteActivity, renameActivity } from '../../src/actions/activities/editActivity';
import { endActivity } from '../../src/actions/activities/endActivity';
import { updateAthlete } from '../../src/actions/athletes/editAthlete';
import { renamePeriod } from '../../src/actions/periods/editPeriod';
import { readDocument } from './support/admin';
import { getActivity, launchPhone, waitUntilSynced } from './support/phones';

const ACTIVITY_ID = 'activity-1';
const ATHLETE_ID = 'athlete-1';
const PERIOD_KEY = { id: 'period-1', activityId: ACTIVITY_ID };
const ATHLETE_PATH = `athletes/${ATHLETE_ID}`;
const ACTIVITY_PATH = `activities/${ACTIVITY_ID}`;
const PERIOD_PATH = `${ACTIVITY_PATH}/periods/${PERIOD_KEY.id}`;

const readStored = ({ user }, path) => readDocument(`users/${user.id}/${path}`);
const getAthlete = ({ account }) => account.stores.athletes.getState().athletesById[ATHLETE_ID];
const getPeriod = (phone) => getActivity(phone, ACTIVITY_ID).periods[0];
const waitUntilPeriodSynced = (phone) => waitUntil(() => getPeriod(phone).syncState === 'synced');

function addActivity({ account: { stores, installationId }, user }, fields = {}) {
  const activity = buildActivity({
    ownerId: user.id,
    installationId,
    periods: [buildPeriod()],
    ...fields,
  });
  stores.activities.getState().saveActivities([activity]);
}

/** The activity is live, so an edit of its period is the only write that follows. */
async function launchSyncedPhone() {
  const phone = await launchPhone();
  phone.account.stores.athletes.getState().saveAthletes([buildAthlete({ ownerId: phone.user.id })]);
  addActivity(phone, { endedAt: null });
  await phone.account.syncEngine.syncNow();
  await waitUntilPeriodSynced(phone);
  return phone;
}

/** The previous SDK instance keeps its pending writes, like requests that are still in transit. */
async function restartPhone({ account, user, fakes }, options = {}) {
  await account.flushWrites();
  await new Promise(setImmediate);
  account.dispose();
  return launchPhone({ user, fakes, ...options });
}

function waitUntilRefused({ fakes }) {
  return waitUntil(() =>
    fakes.effects.loggedErrors.some(({ error }) => error.code === 'permission-denied'),
  );
}

describe('a late write', () => {
  let stalledPhone;

  beforeEach(async () => {
    stalledPhone = await launchSyncedPhone();
    stalledPhone.cloud.setFault('stall');
  });

  async function deliverLateWrite() {
    stalledPhone.cloud.setFault('none');
    await waitUntilRefused(stalledPhone);
  }

  it('does not overwrite a newer edit of an athlete', async () => {
    updateAthlete(stalledPhone.account, ATHLETE_ID, { name: 'Older' });
    const phone = await restartPhone(stalledPhone);
    updateAthlete(phone.account, ATHLETE_ID, { name: 'Newer' });
    await waitUntil(() => getAthlete(phone).changedFields.length === 0);

    await deliverLateWrite();

    expect(await readStored(phone, ATHLETE_PATH)).toMatchObject({ name: 'Newer' });
  });

  it('does not overwrite a newer edit of a period', async () => {
    renamePeriod(stalledPhone.account, PERIOD_KEY, 'Older');
    const phone = await restartPhone(stalledPhone);
    renamePeriod(phone.account, PERIOD_KEY, 'Newer');
    await waitUntilPeriodSynced(phone);

    await deliverLateWrite();

    expect(await readStored(phone, PERIOD_PATH)).toMatchObject({
      name: 'Newer',
      syncState: 'synced',
    });
  });

  it.each([
    ['a deleted activity', renameActivity, ACTIVITY_ID],
    ['the period of a deleted activity', renamePeriod, PERIOD_KEY],
  ])('does not recreate %s', async (_name, renameRecord, key) => {
    renameRecord(stalledPhone.account, key, 'Older');
    const phone = await restartPhone(stalledPhone);
    endActivity(phone.account, ACTIVITY_ID);
    deleteActivity(phone.account, ACTIVITY_ID);
    await waitUntil(() => getActivity(phone, ACTIVITY_ID) === undefined);

    await deliverLateWrite();

    expect(await readStored(phone, ACTIVITY_PATH)).toMatchObject({ name: 'Deleted activity' });
    expect(await readStored(phone, PERIOD_PATH)).toBeUndefined();
  });
});

describe('a lost acknowledgement', () => {
  it('ends with the period synced', async () => {
    const phone = await launchSyncedPhone();
    phone.cloud.setFault('dropReplies');
    renamePeriod(phone.account, PERIOD_KEY, 'Warm-up');
    await waitUntil(async () => (await readStored(phone, PERIOD_PATH)).revision === 2);

    phone.cloud.setFault('none');
    await waitUntilPeriodSynced(phone);

    expect(await readStored(phone, PERIOD_PATH)).toMatchObject({ name: 'Warm-up', revision: 2 });
  });

  it('is no failure although the resent athlete is refused', async () => {
    const phone = await launchSyncedPhone();
    phone.cloud.setFault('dropReplies');
    updateAthlete(phone.account, ATHLETE_ID, { name: 'Amara Obi' });
    await waitUntil(async () => (await readStored(phone, ATHLETE_PATH)).revision === 2);

    phone.cloud.setFault('none');
    phone.fakes.enterForeground();
    await waitUntilRefused(phone);

    expect(await phone.account.syncEngine.syncNow()).toBe('synced');
    expect(getAthlete(phone)).toMatchObject({ revision: 2, changedFields: [] });
  });
});

it('keeps the roster through an offline start', async () => {
  const phone = await restartPhone(await launchSyncedPhone(), { isLinkCut: true });

  // The SDK emits its empty cached snapshots when it first fails a read.
  const read = await phone.cloud.getAthleteCollection(phone.user.id).readDocuments();

  expect(read).toEqual({ ok: false, code: 'unavailable' });
  expect(getAthlete(phone)).toMatchObject({ name: 'Amara Okafor', revision: 1, deletedAt: null });
});

it('does not mark an edit synced with the result of the write before it', async () => {
  const phone = await launchSyncedPhone();
  const periods = phone.cloud.getPeriodCollection(phone.user.id, ACTIVITY_ID);
  // Holds revision 3 on the phone until the result for revision 2 has arrived.
  const { faults } = phone.fakes.keyValueStore;
  const receivedPeriods = [];
  phone.cloud.setFault('stall');
  renamePeriod(phone.account, PERIOD_KEY, 'Older');
  await new Promise(setImmediate);
  periods.subscribe((documents) => receivedPeriods.push(...documents), jest.fn());
  faults.isDiskFull = true;
  renamePeriod(phone.account, PERIOD_KEY, 'Newer');

  phone.cloud.setFault('none');
  await waitUntil(() =>
    receivedPeriods.some(({ name, syncState }) => name === 'Older' && syncState === 'synced'),
  );
  const periodAfterOlderResult = getPeriod(phone);
  faults.isDiskFull = false;
  await phone.account.syncEngine.syncNow();
  await waitUntilPeriodSynced(phone);

  expect(periodAfterOlderResult).toMatchObject({ name: 'Newer', syncState: 'pending' });
  expect(await readStored(phone, PERIOD_PATH)).toMatchObject({ name: 'Newer' });
});

it('syncs an activity that ended without a connection, after a restart', async () => {
  const offlinePhone = await launchPhone({ isLinkCut: true });
  addActivity(offlinePhone);

  const phone = await restartPhone(offlinePhone);
  await waitUntilSynced(phone, ACTIVITY_ID);

  expect(await readStored(phone, PERIOD_PATH)).toMatchObject({ syncState: 'synced' });
});

it('merges the edits of two phones after an outage', async () => {
  const first = await launchSyncedPhone();
  const second = await launchPhone({ user: first.user });
  await waitUntil(() => getAthlete(second) !== undefined);
  second.cloud.setFault('cut');
  updateAthlete(second.account, ATHLETE_ID, { name: 'Amara Obi' });
  updateAthlete(first.account, ATHLETE_ID, { jerseyNumber: 0 });
  await waitUntil(() => getAthlete(first).revision === 2);

  second.cloud.setFault('none');
  second.fakes.enterForeground();
  await waitUntil(() => getAthlete(first).revision === 3);

  expect(getAthlete(first)).toMatchObject({ name: 'Amara Obi', jerseyNumber: 0 });
});
