import { buildActivity, buildAthlete } from '../../../dev/fakes/builders';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { createMemoryKeyValueStore } from '../../../dev/fakes/memoryKeyValueStore';
import { createRuntime } from '../../actions/runtime';
import { loadAccountStores } from '../../store/accountStores';
import { createAthleteStore } from '../../store/athleteStore';
import { hydrateStore } from '../../store/persistOptions';
import { WRITE_RETRY_DELAY_MS } from '../writeQueue';

const KEY = 'accounts/coach/athletes/athlete-1';
const STORED_ROW = JSON.stringify({ version: 1, state: buildAthlete() });

beforeEach(() => jest.useFakeTimers());

function createStorage(entries = [[KEY, STORED_ROW]]) {
  const keyValueStore = createMemoryKeyValueStore(entries);
  const { rowStorage, storageHealth } = createRuntime({ ...createFakeServices(), keyValueStore });
  const store = createAthleteStore(rowStorage, 'coach');

  function renameAthlete() {
    store.getState().saveAthletes([buildAthlete({ name: 'Renamed' })]);
    return rowStorage.flushWrites();
  }
  return { ...keyValueStore, keyValueStore, rowStorage, storageHealth, store, renameAthlete };
}

it('writes nothing before hydration', async () => {
  const { values, renameAthlete } = createStorage();

  await renameAthlete();

  expect(values.get(KEY)).toBe(STORED_ROW);
});

it('writes one row for an edit of one activity', async () => {
  const { keyValueStore, rowStorage } = createStorage();
  const activities = (await loadAccountStores(rowStorage, 'coach')).activities.getState();
  activities.saveActivities(['a', 'b', 'c'].map((id) => buildActivity({ id })));
  await rowStorage.flushWrites();
  const multiSet = jest.spyOn(keyValueStore, 'multiSet');

  activities.updateActivity('b', (activity) => ({ ...activity, name: 'Renamed' }));
  await rowStorage.flushWrites();

  expect(multiSet.mock.calls).toEqual([[[['accounts/coach/activities/b', expect.any(String)]]]]);
});

describe('a failed read', () => {
  it('blocks later writes', async () => {
    const { values, faults, store, renameAthlete } = createStorage();
    faults.isReadFailing = true;
    await expect(hydrateStore(store)).rejects.toThrow('hydration failed');

    await renameAthlete();

    expect(values.get(KEY)).toBe(STORED_ROW);
  });

  it('is reported when the read never finishes', async () => {
    const { keyValueStore, store } = createStorage();
    keyValueStore.getAllKeys = () => new Promise(() => undefined);

    const hydration = hydrateStore(store).catch((error) => error.name);
    await jest.runAllTimersAsync();

    expect(await hydration).toBe('TimeoutError');
  });
});

describe.each([
  ['corrupt JSON', '{"version":1,"sta'],
  ['a schema mismatch', '{"version":1,"state":{"id":7}}'],
  ['a newer version', JSON.stringify({ version: 2, state: buildAthlete() })],
])('a row with %s', (_fault, json) => {
  async function hydrateWithUnreadableRow() {
    const storage = createStorage([
      [KEY, json],
      ['accounts/coach/athletes/other', STORED_ROW],
    ]);
    await hydrateStore(storage.store);
    return storage;
  }

  it('is reported', async () => {
    expect((await hydrateWithUnreadableRow()).storageHealth.getState().hasUnreadableData).toBe(
      true,
    );
  });

  it('does not hide the other rows', async () => {
    expect(Object.keys((await hydrateWithUnreadableRow()).store.getState().athletesById)).toEqual([
      'other',
    ]);
  });

  it('stays stored when another row is written', async () => {
    const { values, store, rowStorage } = await hydrateWithUnreadableRow();

    store.getState().saveAthletes([buildAthlete({ id: 'new' })]);
    await rowStorage.flushWrites();

    expect(values.get(KEY)).toBe(json);
  });

  it('is backed up when its own key is written', async () => {
    const { values, renameAthlete } = await hydrateWithUnreadableRow();

    await renameAthlete();

    expect([...values.values()]).toContain(json);
  });
});

describe('a full disk', () => {
  async function renameOnFullDisk() {
    const storage = createStorage();
    await hydrateStore(storage.store);
    storage.faults.isDiskFull = true;
    await storage.renameAthlete();
    return storage;
  }

  it('leaves the stored row intact', async () => {
    expect((await renameOnFullDisk()).values.get(KEY)).toBe(STORED_ROW);
  });

  it('is reported', async () => {
    expect((await renameOnFullDisk()).storageHealth.getState().hasUnsavedRows).toBe(true);
  });

  it('stores the change once space is free', async () => {
    const { values, faults } = await renameOnFullDisk();

    faults.isDiskFull = false;
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(values.get(KEY)).toContain('Renamed');
  });
});
