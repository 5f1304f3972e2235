import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { createMemoryFileStore } from '../../../dev/fakes/memoryFileStore';
import { createMemoryKeyValueStore } from '../../../dev/fakes/memoryKeyValueStore';
import release100 from '../../../tests/fixtures/storage-1.0.0.json';
import { readSummary } from '../../../tests/support/squad';
import { createRuntime, startRuntime } from '../../actions/runtime';

beforeEach(() => jest.useFakeTimers());

// A fixture holds everything that a release stored on a phone. Add one for each release; never edit one.
describe.each([['1.0.0', release100]])('the storage of release %s', (_version, fixture) => {
  async function openFixture() {
    const services = {
      ...createFakeServices(),
      keyValueStore: createMemoryKeyValueStore(
        Object.entries(fixture.rows).map(([key, row]) => [key, JSON.stringify(row)]),
      ),
      files: createMemoryFileStore(
        Object.entries(fixture.base64Files).map(([path, text]) => [
          path,
          new Uint8Array(Buffer.from(text, 'base64')),
        ]),
      ),
    };
    const runtime = createRuntime(services);
    await startRuntime(runtime);
    return { runtime, account: runtime.stateStore.getState().account };
  }

  function listStoredStates(table) {
    return Object.entries(fixture.rows)
      .filter(([key]) => key.includes(`${table}/`))
      .map(([, row]) => row.state);
  }

  it('has no unreadable row', async () => {
    expect((await openFixture()).runtime.storageHealth.getState().hasUnreadableData).toBe(false);
  });

  it('restores the session', async () => {
    expect([(await openFixture()).runtime.sessionStore.getState().session]).toMatchObject(
      listStoredStates('session'),
    );
  });

  it.each([
    ['athletes', (state) => Object.values(state.athletesById)],
    ['devices', (state) => Object.values(state.devicesBySerial)],
    ['activities', (state) => Object.values(state.activitiesById)],
    ['settings', (state) => [state.settings]],
  ])('restores every field of the %s', async (table, selectRows) => {
    const { account } = await openFixture();

    expect(selectRows(account.stores[table].getState())).toMatchObject(listStoredStates(table));
  });

  it.each(Object.entries(fixture.expectedTotalsByActivityId))(
    'gives the same totals for activity %s',
    async (activityId, expectedTotals) => {
      const { rows } = await readSummary((await openFixture()).account, activityId);

      expect(rows.map(({ totals }) => totals)).toMatchObject(expectedTotals);
    },
  );
});
