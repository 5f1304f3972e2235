import { createRuntime } from '../../src/actions/runtime';
import { loadAccountStores } from '../../src/store/accountStores';
import { hydrateStore } from '../../src/store/persistOptions';
import type { AuthService } from '../../src/types/services/auth';
import { buildDevice } from '../fakes/builders';
import type { BluetoothSimulator } from '../simulator/bluetoothSimulator';
import { PAST_ACTIVITIES } from './pastActivities';
import { seedActivity, simulateRecording, type SeedServices } from './seedActivity';
import { SQUAD, SQUAD_UID_PREFIX } from './squad';

/** The simulator starts empty on each launch, so the seeded downloads are stored again. */
export function storeUndownloadedRecordings(simulator: BluetoothSimulator): void {
  for (const past of PAST_ACTIVITIES.filter(({ isDownloaded }) => !isDownloaded)) {
    for (const member of past.members) simulateRecording(simulator, past, member);
  }
}

/** Only the first phone is seeded, so that a second phone sees the activities as another phone's. */
async function seedHistory(services: SeedServices, ownerId: string): Promise<void> {
  const { rowStorage, sessionStore } = createRuntime(services);
  await hydrateStore(sessionStore);
  const stores = await loadAccountStores(rowStorage, ownerId);
  const cloudActivities = await services.cloud.getActivityCollection(ownerId).readDocuments();
  const isCloudEmpty = cloudActivities.ok && cloudActivities.documents.length === 0;
  if (!isCloudEmpty || Object.keys(stores.devices.getState().devicesBySerial).length > 0) return;

  const { installationId } = sessionStore.getState().session;
  const lastSeenAt = services.clock.getTime();
  stores.devices.getState().saveDevices(
    SQUAD.map(({ id, serial }) =>
      buildDevice({
        serial,
        mappedAthleteId: id,
        lastSeenAt,
        batteryPct: services.bluetooth.getDevice(serial).getState().batteryPct,
      }),
    ),
  );
  stores.activities
    .getState()
    .saveActivities(
      PAST_ACTIVITIES.map((past) => seedActivity(services, { ownerId, installationId }, past)),
    );
  await rowStorage.flushWrites();
}

/** Mappings and samples never reach the cloud, so a squad account gets them at its first sign-in. */
export function addHistorySeeding(services: SeedServices): AuthService {
  return {
    ...services.auth,
    async signIn(credentials) {
      const result = await services.auth.signIn(credentials);
      if (result.ok && result.user.id.startsWith(SQUAD_UID_PREFIX))
        await seedHistory(services, result.user.id);
      return result;
    },
  };
}
