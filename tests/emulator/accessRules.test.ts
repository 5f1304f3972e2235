import { ALLOWED, createClients, createDocumentClients, DENIED } from './support/rules';

describe.each(['profile', 'athlete', 'activity', 'period'])('%s', (kind) => {
  const update = kind === 'profile' ? { displayName: 'Sam' } : { name: 'Renamed', revision: 2 };

  describe.each([
    ['owner', ALLOWED],
    ['otherUser', DENIED],
    ['signedOut', DENIED],
  ])('as %s', (role, expected) => {
    it(`create is ${expected}`, async () => {
      const clients = await createDocumentClients(kind);

      expect(await clients[role].write(kind)).toBe(expected);
    });

    it(`update is ${expected}`, async () => {
      const clients = await createDocumentClients(kind);
      await clients.seed(kind);

      expect(await clients[role].write(kind, update)).toBe(expected);
    });

    it(`read is ${expected}`, async () => {
      expect(await createClients()[role].read(kind)).toBe(expected);
    });

    const expectedForList = kind === 'profile' ? DENIED : expected;
    it(`list is ${expectedForList}`, async () => {
      expect(await createClients()[role].list(kind)).toBe(expectedForList);
    });
  });

  it('refuses a hard delete', async () => {
    const { owner, seed } = await createDocumentClients(kind);
    await seed(kind);

    expect(await owner.delete(kind)).toBe(DENIED);
  });

  it('refuses a write from a deleted account', async () => {
    const { owner, seed } = await createDocumentClients(kind);
    await seed('deletionMarker');

    expect(await owner.write(kind)).toBe(DENIED);
  });
});

describe.each(['role', 'plan', 'anyServerField'])('profile field %s', (field) => {
  it('cannot be set on create', async () => {
    expect(await createClients().owner.write('profile', { [field]: 'client' })).toBe(DENIED);
  });

  it('cannot be added', async () => {
    const { owner, seed } = createClients();
    await seed('profile');

    expect(await owner.write('profile', { [field]: 'client' })).toBe(DENIED);
  });

  it.each([
    ['changed', 'client'],
    ['removed', undefined],
  ])('cannot be %s', async (_verb, value) => {
    const { owner, seed } = createClients();
    await seed('profile', { [field]: 'server' });

    expect(await owner.write('profile', { [field]: value })).toBe(DENIED);
  });

  it('does not block an update that keeps it', async () => {
    const { owner, seed } = createClients();
    await seed('profile', { [field]: 'server' });

    expect(await owner.write('profile', { displayName: 'Sam' }, { merge: true })).toBe(ALLOWED);
  });
});

describe('other paths', () => {
  it.each(['read', 'write', 'delete'])('refuses to %s the deletion marker', async (operation) => {
    expect(await createClients().owner[operation]('deletionMarker')).toBe(DENIED);
  });

  it('refuses a device document', async () => {
    expect(await createClients().owner.write('device')).toBe(DENIED);
  });

  it("refuses a query over all users' periods", async () => {
    expect(await createClients().owner.listGroup('periods')).toBe(DENIED);
  });
});
