import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, disableNetwork, enableNetwork } from 'firebase/firestore';
import { Platform } from 'react-native';

import { initializeFirebase } from '../../src/services/firebaseApp';
import { createFirebaseAuthService } from '../../src/services/firebaseAuth';
import { createFirestoreCloudService } from '../../src/services/firestoreCloud';
import type { Services } from '../../src/types/services';
import type { Logger } from '../../src/types/services/platform';
import { EMULATOR_APP_OPTIONS, EMULATOR_HOST, EMULATOR_PORTS } from '../emulatorConfig';
import type { FakeNetwork } from '../fakes/fakeNetwork';

const OFFLINE_RESULT = Promise.resolve({ ok: false, code: 'network' } as const);

/** The real Firebase adapters, connected to the emulators and cut off while `network` is offline. */
export function createEmulatorServices(
  network: FakeNetwork,
  logger: Logger,
): Pick<Services, 'auth' | 'cloud'> {
  const isBrowser = Platform.OS === 'web';
  // A phone reaches the emulators on the computer that serves its bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? EMULATOR_HOST;
  const persistence = isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  const firebase = initializeFirebase(EMULATOR_APP_OPTIONS, persistence);
  connectAuthEmulator(firebase.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, host, EMULATOR_PORTS.firestore);
  network.onChange(
    (isOnline) => void (isOnline ? enableNetwork : disableNetwork)(firebase.firestore),
  );

  const auth = createFirebaseAuthService(firebase.auth, logger);
  const cloud = createFirestoreCloudService(firebase.firestore, logger);
  return {
    auth: {
      ...auth,
      signIn: (credentials) => (network.isOnline() ? auth.signIn(credentials) : OFFLINE_RESULT),
      createAccount: (credentials, name) =>
        network.isOnline() ? auth.createAccount(credentials, name) : OFFLINE_RESULT,
      sendPasswordReset: (email) =>
        network.isOnline() ? auth.sendPasswordReset(email) : OFFLINE_RESULT,
    },
    cloud: {
      ...cloud,
      resetConnection: () => (network.isOnline() ? cloud.resetConnection() : Promise.resolve()),
    },
  };
}
