import { launchEmulatorPhone, waitUntil } from '../../../dev/cloudHarness/emulatorPhone';

const phones = [];

afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.close())));

export async function launchPhone(options = {}) {
  const phone = await launchEmulatorPhone(options);
  phones.push(phone);
  return phone;
}

export function getActivity({ account }, activityId) {
  return account.stores.activities.getState().activitiesById[activityId];
}

/** Outlasts a timeout and its retry, which a cold or busy emulator can cause. */
export function waitUntilSynced(phone, activityId) {
  return waitUntil(() => {
    const { cloudState, periods } = getActivity(phone, activityId);
    const { isSyncing } = phone.account.syncEngine.store.getState();
    return (
      !isSyncing &&
      cloudState === 'synced' &&
      periods.every(({ syncState }) => syncState === 'synced')
    );
  });
}
