import { createEmitter } from '../../src/lib/emitter';
import type { Services } from '../../src/types/services';
import { createBluetoothSimulator } from '../simulator/bluetoothSimulator';
import { createFakeAuth } from './fakeAuth';
import { createFakeCloud } from './fakeCloud';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeWatch } from './fakeWatch';
import { createMemoryFileStore } from './memoryFileStore';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';

// Shared by all instances, so that two simulated phones never generate the same id.
let idCount = 0;

/** In-memory services that run in plain Node. `effects` records what the app asked the phone to do. */
export function createFakeServices() {
  const network = createFakeNetwork();
  const foregroundEvents = createEmitter();
  const effects = {
    loggedErrors: [] as { message: string; error: unknown }[],
    hapticFeedback: [] as string[],
    sharedPaths: [] as string[],
    openedSettings: [] as string[],
    keepAwakeLockCount: 0,
    isBackgroundExecutionEnabled: false,
  };

  const services = {
    appVersion: '1.0.0',
    locale: 'en-GB',
    appLifecycle: { onForeground: foregroundEvents.subscribe },
    auth: createFakeAuth(network),
    backgroundExecution: {
      setEnabled(isEnabled) {
        effects.isBackgroundExecutionEnabled = isEnabled;
      },
    },
    bluetooth: createBluetoothSimulator(),
    clock: { getTime: () => Date.now() },
    cloud: createFakeCloud(network),
    files: createMemoryFileStore(),
    haptics: { playFeedback: (feedback) => void effects.hapticFeedback.push(feedback) },
    ids: {
      createUuid: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
      createRecordingId: () => ++idCount,
    },
    keepAwake: {
      acquireLock() {
        effects.keepAwakeLockCount += 1;
        return () => {
          effects.keepAwakeLockCount -= 1;
        };
      },
    },
    keyValueStore: createMemoryKeyValueStore(),
    logger: { logError: (message, error) => void effects.loggedErrors.push({ message, error }) },
    network,
    sharing: {
      shareFile(path) {
        effects.sharedPaths.push(path);
        return Promise.resolve();
      },
    },
    systemSettings: { openSettings: (page) => void effects.openedSettings.push(page) },
    watch: createFakeWatch(),
  } satisfies Services;

  return { ...services, effects, enterForeground: foregroundEvents.emit };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
