import type { Services } from '../../types/services';
import type { BluetoothTransport } from '../../types/services/bluetooth';
import type { Permissions } from '../permissions';
import { createBleAvailability } from './bleAvailability';
import { createBleClient } from './bleClient';
import { createBleConnector } from './bleConnector';
import { createBleScanner } from './bleScanner';

/** The adapter for react-native-ble-plx. Creating it calls no native Bluetooth code. */
export function createBleTransport(
  permissions: Permissions,
  services: Pick<Services, 'appLifecycle' | 'clock' | 'logger'>,
): BluetoothTransport {
  const client = createBleClient();
  const availability = createBleAvailability(client, permissions, services);
  return {
    ...availability,
    ...createBleScanner(client, availability, services),
    ...createBleConnector(client, availability, services.logger),
  };
}
