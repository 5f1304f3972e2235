import '../../__tests__/nativeModules/blePlx';
import '../../__tests__/nativeModules/permissionsAndroid';

import { BleManager } from 'react-native-ble-plx';

import { createAdapterServices } from '../../__tests__/adapterServices';
import { createPermissions } from '../../permissions';
import { createBleTransport } from '../bleTransport';

beforeEach(() => {
  jest.useFakeTimers();
});

// The constructor returns the library's singleton.
afterEach(() => new BleManager().destroy());

export function createTestTransport() {
  const services = createAdapterServices();
  const transport = createBleTransport(createPermissions(services.logger), services);

  /** Resolves with the connection, or with the error of a failed attempt. */
  function connectDevice(bleId, { mode = 'direct', signal = new AbortController().signal } = {}) {
    return transport.connect(bleId, { mode, signal }).catch((error) => error);
  }

  return { ...services, transport, connectDevice };
}
