import { createEmitter } from '../../lib/emitter';
import type { BluetoothConnection } from '../../types/services/bluetooth';

/**
 * Keeps a characteristic's notifications enabled from its first listener until the disconnect.
 * Enabling and disabling each cost a round trip, and packets sent between them would be lost.
 */
export function retainNotifications(connection: BluetoothConnection): BluetoothConnection {
  const emittersByUuid = new Map<string, ReturnType<typeof createEmitter<Uint8Array>>>();
  return {
    ...connection,
    onNotification(address, listener) {
      let emitter = emittersByUuid.get(address.characteristicUuid);
      if (!emitter) {
        emitter = createEmitter<Uint8Array>();
        emittersByUuid.set(address.characteristicUuid, emitter);
        connection.onNotification(address, emitter.emit);
      }
      return emitter.subscribe(listener);
    },
  };
}
