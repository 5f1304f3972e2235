import { ALLOWED, createDocumentClients, DENIED } from './support/rules';

const buildSerials = (count) => Array.from({ length: count }, (_, index) => `LL-104${index}`);

const INVALID_METADATA = [
  { id: 'other-id' },
  { ownerId: 'other-user' },
  { updatedAt: new Date(0) },
  { revision: 0 },
  { revision: '1' },
  { deletedAt: undefined },
  { name: '' },
  { name: 7 },
  { role: 'admin' },
];

const CASES = {
  profile: {
    nameField: 'displayName',
    maxNameLength: 40,
    valid: [{ displayName: '' }],
    invalid: [{ id: 'other-user' }, { email: '' }, { email: undefined }, { createdAt: 0 }],
  },
  athlete: {
    nameField: 'name',
    maxNameLength: 40,
    valid: [
      { jerseyNumber: 0 },
      { jerseyNumber: 999 },
      { jerseyNumber: null },
      { position: null },
      { position: '🥅'.repeat(40) },
    ],
    invalid: [
      ...INVALID_METADATA,
      { deviceSerial: 'LL-1041' },
      { jerseyNumber: -1 },
      { jerseyNumber: 1_000 },
      { jerseyNumber: 1.5 },
      { position: 'x'.repeat(41) },
      { createdAt: 0 },
    ],
  },
  activity: {
    nameField: 'name',
    maxNameLength: 60,
    valid: [
      { type: 'rehab' },
      { type: 'match' },
      { state: 'live', endedAt: null },
      { state: 'downloaded' },
      { state: 'synced' },
      { endedAt: new Date(0) },
      { deviceSerials: buildSerials(8) },
      { deviceSerials: ['6F9619FF-8B86-D011-B42D-00C04FC964FF'] },
    ],
    invalid: [
      ...INVALID_METADATA,
      { assignments: [{ serial: 'LL-1041', athleteId: 'athlete-1' }] },
      { deviceSerials: { 'LL-1041': 'athlete-1' } },
      { deviceSerials: [...buildSerials(7), { 'LL-1047': 'athlete-1' }] },
      { deviceSerials: [] },
      { deviceSerials: buildSerials(9) },
      { type: 'friendly' },
      { state: 'draft' },
      { state: 'live' },
      { endedAt: null },
      { endedAt: new Date(-1) },
      { startedAt: 0 },
      { installationId: '' },
    ],
  },
  period: {
    nameField: 'name',
    maxNameLength: 60,
    valid: [{ endAt: new Date(1_000) }, { revision: 3 }, { deletedAt: new Date(0) }],
    invalid: [
      ...INVALID_METADATA,
      { mappedAthleteId: 'athlete-1' },
      { activityId: 'other-id' },
      { index: 0 },
      { index: 1.5 },
      { startAt: 0 },
      { endAt: null },
      { endAt: new Date(999) },
      { syncState: 'synced' },
      { syncState: 'failed' },
      { failureReason: 'duplicate-index' },
      { deletedAt: true },
    ],
  },
};

describe.each(Object.entries(CASES))('%s', (kind, { nameField, maxNameLength, valid, invalid }) => {
  async function createDocument(changes) {
    const { owner } = await createDocumentClients(kind);
    return owner.write(kind, changes);
  }

  it.each(valid)('allows %p', async (changes) => {
    expect(await createDocument(changes)).toBe(ALLOWED);
  });

  it.each(invalid)('refuses %p', async (changes) => {
    expect(await createDocument(changes)).toBe(DENIED);
  });

  it.each(['x', '李', '🏃', '\n'])(
    `allows a name of ${maxNameLength} times %j`,
    async (character) => {
      expect(await createDocument({ [nameField]: character.repeat(maxNameLength) })).toBe(ALLOWED);
    },
  );

  it.each(['x', '🏃'])(`refuses a name of ${maxNameLength + 1} times %j`, async (character) => {
    expect(await createDocument({ [nameField]: character.repeat(maxNameLength + 1) })).toBe(DENIED);
  });
});
