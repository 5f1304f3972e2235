import { BleManager, type State } from 'react-native-ble-plx';

import { createEmitter } from '../../lib/emitter';
import type { Unsubscribe } from '../../types/services/platform';

/** iOS keys the preserved connections by this value, so it must not change between releases. */
const RESTORE_STATE_IDENTIFIER = 'loadline-central';

export interface BleClient {
  /** The first call creates the manager, which raises the permission prompt on iOS. */
  getManager: () => BleManager;
  onStateChange: (listener: (state: State) => void) => Unsubscribe;
  /** Reports the connections, open or pending, that iOS preserved when it terminated the app. */
  onRestore: (listener: (bleIds: string[]) => void) => Unsubscribe;
}

export function createBleClient(): BleClient {
  const stateChanges = createEmitter<State>();
  const restorations = createEmitter<string[]>();
  let manager: BleManager | undefined;

  function getManager(): BleManager {
    if (manager) return manager;
    manager = new BleManager({
      restoreStateIdentifier: RESTORE_STATE_IDENTIFIER,
      restoreStateFunction(restoredState) {
        if (restoredState)
          restorations.emit(restoredState.connectedPeripherals.map(({ id }) => id));
      },
    });
    manager.onStateChange(stateChanges.emit);
    return manager;
  }

  return { getManager, onStateChange: stateChanges.subscribe, onRestore: restorations.subscribe };
}
