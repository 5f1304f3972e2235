import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import type { Services } from '../types/services';
import type { BackgroundExecution, Logger } from '../types/services/platform';
import type { WatchLink } from '../types/services/watch';
import { createBleTransport } from './bluetooth/bleTransport';
import type { Config } from './config';
import { createFileStore } from './fileStore';
import { initializeFirebase } from './firebaseApp';
import { createFirebaseAuthService } from './firebaseAuth';
import { createFirestoreCloudService } from './firestoreCloud';
import { createForegroundService } from './foregroundService';
import { createPermissions } from './permissions';
import { createPlatformServices } from './platformServices';
import { createSharing } from './sharing';

/** The `bluetooth-central` background mode in app.config.ts needs no call at run time. */
const IOS_BACKGROUND_EXECUTION: BackgroundExecution = { setEnabled: () => {} };

/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate both libraries, and each has a native module on one platform only. */
function createWatchLink(logger: Logger): WatchLink {
  if (Platform.OS === 'ios') {
    const adapter = require('./watch/appleWatchLink') as typeof import('./watch/appleWatchLink');
    return adapter.createAppleWatchLink(logger);
  } else {
    const adapter = require('./watch/wearOsLink') as typeof import('./watch/wearOsLink');
    return adapter.createWearOsLink(logger);
  }
}
/* eslint-enable @typescript-eslint/no-require-imports */

/** Call once per process. Raises no permission prompt. */
export function createNativeServices(config: Config): Services {
  const platformServices = createPlatformServices();
  const { logger } = platformServices;
  const permissions = createPermissions(logger);
  const persistence = getReactNativePersistence(AsyncStorage);
  const { auth, firestore } = initializeFirebase(config.firebase, persistence);

  return {
    ...platformServices,
    auth: createFirebaseAuthService(auth, logger),
    backgroundExecution:
      Platform.OS === 'android'
        ? createForegroundService(permissions, platformServices)
        : IOS_BACKGROUND_EXECUTION,
    bluetooth: createBleTransport(permissions, platformServices),
    cloud: createFirestoreCloudService(firestore, logger),
    files: createFileStore(),
    sharing: createSharing(),
    watch: createWatchLink(logger),
  };
}
