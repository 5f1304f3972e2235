import { createFakeAuth, TEST_USER } from '../../../../dev/fakes/fakeAuth';
import { createFakeCloud } from '../../../../dev/fakes/fakeCloud';
import { createFakeNetwork } from '../../../../dev/fakes/fakeNetwork';
import { createMemoryKeyValueStore } from '../../../../dev/fakes/memoryKeyValueStore';
import { createEmitter } from '../../../lib/emitter';
import { createRowStorage } from '../../../storage/rowStorage';
import { loadAccountStores } from '../../../store/accountStores';
import { createSyncEngine } from '../../syncEngine';

/** Storage is slower than the fake cloud, so a crash can lose a row that could have been sent. */
export const STORAGE_DELAY_MS = 20;

function createSlowKeyValueStore(values) {
  const store = createMemoryKeyValueStore(values);
  return {
    ...store,
    async multiSet(entries) {
      await new Promise((resolve) => setTimeout(resolve, STORAGE_DELAY_MS));
      await store.multiSet(entries);
    },
  };
}

/** Runs only the stores and the sync engine. `onActivities` sees each state of the activity store. */
export async function launchCrashablePhone({
  server,
  installationId,
  clockOffsetMs,
  onActivities,
}) {
  const network = createFakeNetwork();
  const foregroundEvents = createEmitter();
  const loggedErrors = [];
  const services = {
    network,
    auth: createFakeAuth(network),
    cloud: createFakeCloud(network, server),
    clock: { getTime: () => Date.now() + clockOffsetMs },
    logger: { logError: (_message, error) => loggedErrors.push(error) },
    appLifecycle: { onForeground: foregroundEvents.subscribe },
  };
  services.auth.setUserId(TEST_USER.id);

  async function startProcess(storedValues) {
    const keyValueStore = createSlowKeyValueStore(storedValues);
    const rowStorage = createRowStorage(
      { ...services, keyValueStore },
      { onWriteResult() {}, onUnreadableRow() {} },
    );
    const stores = await loadAccountStores(rowStorage, TEST_USER.id);
    const data = {
      user: TEST_USER,
      installationId,
      services,
      stores,
      flushWrites: rowStorage.flushWrites,
    };
    const reportActivities = () =>
      onActivities(Object.values(stores.activities.getState().activitiesById));
    reportActivities();
    stores.activities.subscribe(reportActivities);
    return { ...data, keyValueStore, syncEngine: createSyncEngine(data) };
  }

  const phone = {
    ...services,
    installationId,
    loggedErrors,
    account: await startProcess([]),
    enterForeground: foregroundEvents.emit,
    listAthletes: () => Object.values(phone.account.stores.athletes.getState().athletesById),
    listActivities: () => Object.values(phone.account.stores.activities.getState().activitiesById),
    /** Restarts from what is stored. The result delivers the killed process's requests. */
    async crash() {
      const { syncEngine, keyValueStore } = phone.account;
      syncEngine.dispose();
      const deliverLateRequests = services.cloud.abandonRequests();
      phone.account = await startProcess(keyValueStore.values);
      return deliverLateRequests;
    },
  };
  return phone;
}
