import { createEmitter } from '../../lib/emitter';
import { createClock } from '../clock';

/** The services that adapters depend on. */
export function createAdapterServices() {
  const foregroundEvents = createEmitter();
  return {
    appLifecycle: { onForeground: foregroundEvents.subscribe },
    clock: createClock(),
    logger: { logError: jest.fn() },
    enterForeground: foregroundEvents.emit,
  };
}
