import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';

import { createFirestoreCloudService } from '../../src/services/firestoreCloud';
import type { Logger } from '../../src/types/services/platform';
import { EMULATOR_APP_OPTIONS, EMULATOR_HOST } from '../emulatorConfig';

/** The real adapter over a new SDK instance, authenticated as `userId`. */
export function connectSdkClient(port: number, userId: string, logger: Logger) {
  // The SDK would print a warning for each injected fault.
  setLogLevel('silent');
  const app = initializeApp(EMULATOR_APP_OPTIONS, `client-${port}`);
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, EMULATOR_HOST, port, { mockUserToken: { sub: userId } });
  return { cloud: createFirestoreCloudService(firestore, logger), close: () => deleteApp(app) };
}
