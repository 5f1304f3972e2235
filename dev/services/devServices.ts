import { Platform } from 'react-native';

import { createFileStore } from '../../src/services/fileStore';
import { createPlatformServices } from '../../src/services/platformServices';
import { createSharing } from '../../src/services/sharing';
import type { Services } from '../../src/types/services';
import { createFakeNetwork } from '../fakes/fakeNetwork';
import { createFakeWatch } from '../fakes/fakeWatch';
import { addHistorySeeding, storeUndownloadedRecordings } from '../seed/seedHistory';
import { createBluetoothSimulator } from '../simulator/bluetoothSimulator';
import { createBrowserFileStore, createBrowserSharing } from './browserFiles';
import { createEmulatorServices } from './emulatorServices';

/** The real adapters wherever they can run, and stand-ins for the rest. */
export async function createDevServices() {
  const isBrowser = Platform.OS === 'web';
  const platformServices = createPlatformServices();
  const files = isBrowser
    ? await createBrowserFileStore(platformServices.logger)
    : createFileStore();
  const network = createFakeNetwork();
  platformServices.network.onChange(network.setOnline);

  const services = {
    ...platformServices,
    ...createEmulatorServices(network, platformServices.logger),
    // A foreground service needs the Bluetooth permission, which the simulator never requests.
    backgroundExecution: { setEnabled: () => undefined },
    bluetooth: createBluetoothSimulator(),
    files,
    network,
    sharing: isBrowser ? createBrowserSharing(files) : createSharing(),
    watch: createFakeWatch(),
  } satisfies Services;

  storeUndownloadedRecordings(services.bluetooth);
  return { ...services, auth: addHistorySeeding(services) };
}

export type DevServices = Awaited<ReturnType<typeof createDevServices>>;
