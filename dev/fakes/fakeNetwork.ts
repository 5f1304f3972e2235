import { createEmitter } from '../../src/lib/emitter';
import type { Network } from '../../src/types/services/platform';

export interface FakeNetwork extends Network {
  isOnline: () => boolean;
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    getIsOnline: () => Promise.resolve(isOnline),
    onChange: changes.subscribe,
    isOnline: () => isOnline,
    setOnline(value) {
      if (value === isOnline) return;
      isOnline = value;
      changes.emit(value);
    },
  };
}
