import { ALLOWED, createClients, createDocumentClients, DENIED } from './support/rules';

const DELETED_AT = new Date(0);

describe.each([
  ['athlete', { name: 'Deleted athlete', jerseyNumber: null, position: null }],
  ['activity', { name: 'Deleted activity', deviceSerials: [] }],
])('%s', (kind, anonymousFields) => {
  const tombstone = { ...anonymousFields, deletedAt: DELETED_AT };

  it('refuses a first revision other than 1', async () => {
    expect(await createClients().owner.write(kind, { revision: 2 })).toBe(DENIED);
  });

  it.each([2, 3, 5])('refuses revision %i over revision 3', async (revision) => {
    const { owner, seed } = createClients();
    await seed(kind, { revision: 3 });

    expect(await owner.write(kind, { revision })).toBe(DENIED);
  });

  it('allows a tombstone as the next revision', async () => {
    const { owner, seed } = createClients();
    await seed(kind);

    expect(await owner.write(kind, { ...tombstone, revision: 2 })).toBe(ALLOWED);
  });

  it('allows a tombstone as the first revision', async () => {
    expect(await createClients().owner.write(kind, tombstone)).toBe(ALLOWED);
  });

  it.each(Object.keys(anonymousFields))('refuses a tombstone that keeps %s', async (field) => {
    const changes = { ...tombstone };
    delete changes[field];

    expect(await createClients().owner.write(kind, changes)).toBe(DENIED);
  });

  it('refuses a write over a tombstone', async () => {
    const { owner, seed } = createClients();
    await seed(kind, tombstone);

    expect(await owner.write(kind, { revision: 2 })).toBe(DENIED);
  });
});

it("refuses a change of an activity's installationId", async () => {
  const { owner, seed } = createClients();
  await seed('activity');

  expect(await owner.write('activity', { installationId: 'other', revision: 2 })).toBe(DENIED);
});

describe('period', () => {
  it.each([
    [2, DENIED],
    [3, ALLOWED],
    [5, ALLOWED],
  ])('revision %i over revision 3 is %s', async (revision, expected) => {
    const { owner, seed } = await createDocumentClients('period');
    await seed('period', { revision: 3, syncState: 'synced' });

    expect(await owner.write('period', { revision })).toBe(expected);
  });

  it('refuses a write under a missing activity', async () => {
    expect(await createClients().owner.write('period')).toBe(DENIED);
  });

  describe('under a deleted activity', () => {
    let clients;

    beforeEach(async () => {
      clients = createClients();
      await clients.seed('activity', { deletedAt: DELETED_AT });
      await clients.seed('period');
    });

    it('refuses a write', async () => {
      expect(await clients.owner.write('period')).toBe(DENIED);
    });

    it.each([
      ['owner', ALLOWED],
      ['otherUser', DENIED],
      ['signedOut', DENIED],
    ])('a hard delete as %s is %s', async (role, expected) => {
      expect(await clients[role].delete('period')).toBe(expected);
    });

    it('refuses a hard delete from a deleted account', async () => {
      await clients.seed('deletionMarker');

      expect(await clients.owner.delete('period')).toBe(DENIED);
    });
  });
});
