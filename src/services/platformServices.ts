import Constants from 'expo-constants';

import type { Services } from '../types/services';
import { createAppLifecycle } from './appLifecycle';
import { createClock } from './clock';
import { createHaptics } from './haptics';
import { createIdGenerator } from './ids';
import { createKeepAwake } from './keepAwake';
import { createKeyValueStore } from './keyValueStore';
import { createLogger } from './logger';
import { createNetwork } from './network';
import { createSystemSettings } from './systemSettings';

type PlatformServices = Omit<
  Services,
  'auth' | 'backgroundExecution' | 'bluetooth' | 'cloud' | 'files' | 'sharing' | 'watch'
>;

/** The services that need no configuration, no permission and no file system. */
export function createPlatformServices(): PlatformServices {
  const appLifecycle = createAppLifecycle();
  const logger = createLogger();
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    locale: new Intl.NumberFormat().resolvedOptions().locale,
    appLifecycle,
    clock: createClock(),
    haptics: createHaptics(logger),
    ids: createIdGenerator(),
    keepAwake: createKeepAwake(appLifecycle, logger),
    keyValueStore: createKeyValueStore(),
    logger,
    network: createNetwork(logger),
    systemSettings: createSystemSettings(logger),
  };
}
