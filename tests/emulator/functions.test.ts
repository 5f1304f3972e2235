import { getAuth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';

import { waitUntil } from '../../dev/cloudHarness/emulatorPhone';
import { validateStoredPeriod } from '../../functions/src/storedPeriod';
import { deleteUserDocuments } from '../../functions/src/userDocuments';
import { adminFirestore, readDocument, readDocumentTree } from './support/admin';

const SYNCED = { syncState: 'synced', failureReason: null };

function buildPeriodData(fields = {}) {
  return {
    index: 1,
    startAt: new Date(10_000),
    endAt: new Date(20_000),
    syncState: 'pending',
    failureReason: null,
    revision: 1,
    deletedAt: null,
    ...fields,
  };
}

describe('validatePeriod', () => {
  let periods;

  beforeEach(() => {
    periods = adminFirestore.collection(`users/${randomUUID()}/activities/activity-1/periods`);
  });

  async function writeAndAwaitResult(reference, fields = {}) {
    await reference.set(buildPeriodData(fields));
    await waitUntil(async () => (await readDocument(reference.path)).syncState !== 'pending');
    return readDocument(reference.path);
  }

  it('accepts a valid period and keeps its revision', async () => {
    const period = await writeAndAwaitResult(periods.doc(), { revision: 4 });

    expect(period).toMatchObject({ ...SYNCED, revision: 4 });
  });

  it.each([9_000, 10_000])('rejects a period from 10000 ms to %i ms', async (endAt) => {
    const period = await writeAndAwaitResult(periods.doc(), { endAt: new Date(endAt) });

    expect(period).toMatchObject({ syncState: 'failed', failureReason: 'end-before-start' });
  });

  it('rejects a duplicate index', async () => {
    await writeAndAwaitResult(periods.doc());

    const period = await writeAndAwaitResult(periods.doc());

    expect(period).toMatchObject({ syncState: 'failed', failureReason: 'duplicate-index' });
  });

  it('accepts an edit of the period that holds the index', async () => {
    await writeAndAwaitResult(periods.doc('holder'));
    await writeAndAwaitResult(periods.doc('duplicate'));

    expect(await writeAndAwaitResult(periods.doc('holder'), { revision: 2 })).toMatchObject(SYNCED);
  });

  it('accepts the tombstone of a rejected period', async () => {
    await writeAndAwaitResult(periods.doc());

    const period = await writeAndAwaitResult(periods.doc(), { deletedAt: new Date(0) });

    expect(period).toMatchObject(SYNCED);
  });

  it('accepts exactly one of two periods that are validated concurrently', async () => {
    const references = [periods.doc(), periods.doc()];
    await Promise.all(references.map((reference) => reference.set(buildPeriodData())));

    await Promise.all(references.map((reference) => validateStoredPeriod(reference, 1)));

    const { docs } = await periods.get();
    expect(docs.map((period) => period.get('syncState')).sort()).toEqual(['failed', 'synced']);
  });

  it('writes nothing when an event is delivered again', async () => {
    const reference = periods.doc();
    await writeAndAwaitResult(reference);
    const { updateTime } = await reference.get();

    await validateStoredPeriod(reference, 1);

    expect((await reference.get()).updateTime).toEqual(updateTime);
  });

  it('does not recreate a period that was deleted before its event', async () => {
    await validateStoredPeriod(periods.doc(), 1);

    expect((await periods.get()).size).toBe(0);
  });
});

describe('deleteUserData', () => {
  async function createUserWithDocuments() {
    const { uid } = await getAuth().createUser({});
    const paths = [
      '',
      '/athletes/a',
      '/activities/a',
      '/activities/a/periods/a',
      '/activities/missing/periods/a',
    ];
    await Promise.all(paths.map((path) => adminFirestore.doc(`users/${uid}${path}`).set({})));
    return uid;
  }

  async function deleteUser(uid) {
    await getAuth().deleteUser(uid);
    // The profile is deleted last.
    await waitUntil(async () => (await readDocument(`users/${uid}`)) === undefined);
  }

  it("deletes all of the user's documents", async () => {
    const uid = await createUserWithDocuments();

    await deleteUser(uid);

    expect(await readDocumentTree(`users/${uid}`)).toEqual({});
  });

  it('writes the deletion marker', async () => {
    const uid = await createUserWithDocuments();

    await deleteUser(uid);

    expect(await readDocument(`deletedUsers/${uid}`)).toHaveProperty('deletedAt');
  });

  it("keeps another user's documents", async () => {
    const otherUid = await createUserWithDocuments();

    await deleteUser(await createUserWithDocuments());

    expect(Object.keys(await readDocumentTree(`users/${otherUid}`))).toHaveLength(5);
  });

  it('finishes an interrupted deletion when it is retried', async () => {
    const uid = await createUserWithDocuments();
    await adminFirestore.doc(`deletedUsers/${uid}`).set({});
    await adminFirestore.doc(`users/${uid}`).delete();

    await deleteUserDocuments(adminFirestore, uid);

    expect(await readDocumentTree(`users/${uid}`)).toEqual({});
  });
});
