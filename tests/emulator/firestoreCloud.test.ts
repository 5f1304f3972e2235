import { createUniqueUser, waitUntil } from '../../dev/cloudHarness/emulatorPhone';
import { startProxiedCloud } from '../../dev/cloudHarness/proxiedCloud';
import { buildActivity, buildAthlete, buildPeriod } from '../../dev/fakes/builders';
import { createFakeCloud } from '../../dev/fakes/fakeCloud';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { isSamePeriodVersion } from '../../src/sync/merge';
import {
  buildCloudActivity,
  buildCloudAthlete,
  buildCloudPeriod,
  buildCloudProfile,
} from '../../src/sync/outgoingDocuments';
import { adminFirestore, readDocument } from './support/admin';

let user, cloud, logger, athlete, activity;

beforeEach(async () => {
  user = createUniqueUser();
  logger = { logError: jest.fn() };
  cloud = await startProxiedCloud(user.id, logger);
  athlete = buildCloudAthlete(buildAthlete({ ownerId: user.id }));
  activity = buildCloudActivity(buildActivity({ ownerId: user.id }), 'installation-1');
});
afterEach(() => cloud.close());

it("keeps the server's fields when it writes the profile", async () => {
  await adminFirestore.doc(`users/${user.id}`).set({ plan: 'club' });

  await cloud.writeProfile(user);

  expect(await readDocument(`users/${user.id}`)).toMatchObject({ email: user.email, plan: 'club' });
});

it('stores the profile of an account with a long display name', async () => {
  const profile = buildCloudProfile({ ...user, displayName: '🏃'.repeat(50) });

  expect(await cloud.writeProfile(profile)).toEqual({ ok: true });
});

it.each([
  ['fractional times', { startAt: 1_799_500_000_123.4, endAt: 1_799_500_001_123.4 }],
  ['half of an emoji in its name', { name: 'Sprint \ud83c' }],
])('reads back the same version of a period with %s', async (_name, fields) => {
  const period = buildPeriod(fields);
  const periods = cloud.getPeriodCollection(user.id, activity.id);
  await cloud.getActivityCollection(user.id).writeDocument(activity);
  await periods.writeDocument(buildCloudPeriod(period, user.id));

  const { document } = await periods.readDocument(period.id);

  expect(isSamePeriodVersion(period, document)).toBe(true);
});

it('sends a write once however often it is retried while pending', async () => {
  const athletes = cloud.getAthleteCollection(user.id);

  const results = await Promise.all([athlete, { ...athlete }].map(athletes.writeDocument));

  expect(results).toEqual([{ ok: true }, { ok: true }]);
});

it('does not return a pending write from a read', async () => {
  const athletes = cloud.getAthleteCollection(user.id);
  void athletes.writeDocument({ ...athlete, revision: 5 });

  expect(await athletes.readDocument(athlete.id)).toEqual({ ok: true, document: null });
});

describe('subscribe', () => {
  async function writeAndCollect(documents) {
    const athletes = cloud.getAthleteCollection(user.id);
    const received = [];
    athletes.subscribe((changes) => received.push(...changes), jest.fn());
    await athletes.readDocuments();
    for (const document of documents) await athletes.writeDocument(document);
    await waitUntil(() => received.some(({ id }) => id === athlete.id));
    return received;
  }

  it('does not report a write that the server refuses', async () => {
    const received = await writeAndCollect([{ ...athlete, id: 'refused', revision: 5 }, athlete]);

    expect(received).toMatchObject([{ id: athlete.id }]);
  });

  it('logs and skips a malformed document', async () => {
    await adminFirestore.doc(`users/${user.id}/athletes/invalid`).set({ name: 7 });

    const received = await writeAndCollect([athlete]);

    expect(received).toMatchObject([{ id: athlete.id }]);
    expect(logger.logError.mock.calls[0][0]).toContain('athletes/invalid is malformed');
  });

  it('reports a refused listener as a failure', async () => {
    await new Promise((resolve) =>
      cloud.getAthleteCollection('other-user').subscribe(jest.fn(), resolve),
    );

    expect(logger.logError.mock.calls[0][1].code).toBe('permission-denied');
  });
});

it('gives the same results as the fake cloud', async () => {
  const period = buildCloudPeriod(buildPeriod(), user.id);
  const athleteChanges = [
    { revision: 2 },
    { name: '' },
    { jerseyNumber: 1_000 },
    { name: '🏃'.repeat(40) },
    {},
    { revision: 2, deletedAt: 1 },
    { revision: 2, deletedAt: 1, name: 'Deleted athlete' },
    { revision: 3 },
  ];
  const activityChanges = [
    { deviceSerials: [] },
    { state: 'live' },
    { endedAt: -1 },
    {},
    { revision: 2, installationId: 'other' },
  ];
  const periodChanges = [
    { endAt: 999 },
    { syncState: 'synced' },
    { index: 0 },
    { revision: 2 },
    { revision: 2 },
    {},
  ];
  const tombstone = { revision: 2, deletedAt: 1, name: 'Deleted activity', deviceSerials: [] };

  async function collectResults(service) {
    const activities = service.getActivityCollection(user.id);
    const periods = service.getPeriodCollection(user.id, activity.id);
    const results = [];
    for (const [collection, document, changeList] of [
      [service.getAthleteCollection(user.id), athlete, athleteChanges],
      [periods, period, [{}]],
      [activities, activity, activityChanges],
      [periods, period, periodChanges],
      [activities, activity, [tombstone]],
      [periods, period, [{ revision: 3 }]],
    ]) {
      for (const changes of changeList) {
        results.push({ changes, ...(await collection.writeDocument({ ...document, ...changes })) });
      }
      results.push(await collection.deleteDocument(document.id));
    }
    return results;
  }

  expect(await collectResults(createFakeCloud(createFakeNetwork()))).toEqual(
    await collectResults(cloud),
  );
});
