import pTimeout from 'p-timeout';
import { State } from 'react-native-ble-plx';

import { createEmitter } from '../../lib/emitter';
import type { Services } from '../../types/services';
import type { BluetoothAvailability, BluetoothTransport } from '../../types/services/bluetooth';
import type { Unsubscribe } from '../../types/services/platform';
import type { Permissions } from '../permissions';
import type { BleClient } from './bleClient';

export const INITIAL_STATE_TIMEOUT_MS = 2_000;

const AVAILABILITY_BY_STATE: Record<State, BluetoothAvailability> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'permissionDenied',
  [State.PoweredOff]: 'poweredOff',
  [State.PoweredOn]: 'ready',
};

export type BleAvailability = Pick<
  BluetoothTransport,
  'requestPermission' | 'getAvailability' | 'onAvailabilityChange'
>;

export function createBleAvailability(
  client: BleClient,
  permissions: Permissions,
  { appLifecycle, logger }: Pick<Services, 'appLifecycle' | 'logger'>,
): BleAvailability {
  const changes = createEmitter<BluetoothAvailability>();
  /** Null until the app first uses Bluetooth. */
  let lastAvailability: BluetoothAvailability | null = null;

  /** On iOS the state is `Unknown` in a new manager, and for as long as the prompt is open. */
  async function readState(): Promise<State> {
    let unsubscribe: Unsubscribe | undefined;
    const nextState = new Promise<State>((resolve) => {
      unsubscribe = client.onStateChange(resolve);
    });
    try {
      const state = await client.getManager().state();
      if (state !== State.Unknown) return state;
      return await pTimeout(nextState, {
        milliseconds: INITIAL_STATE_TIMEOUT_MS,
        fallback: () => State.Unknown,
      });
    } finally {
      unsubscribe?.();
    }
  }

  async function readAvailability(): Promise<BluetoothAvailability> {
    try {
      // Android never reports `Unauthorized`.
      if (!(await permissions.isGranted('bluetooth'))) return 'permissionDenied';
      return AVAILABILITY_BY_STATE[await readState()];
    } catch (error) {
      logger.logError('Reading the Bluetooth state failed', error);
      return 'unknown';
    }
  }

  async function refreshAvailability(): Promise<BluetoothAvailability> {
    const availability = await readAvailability();
    if (availability !== lastAvailability) {
      lastAvailability = availability;
      changes.emit(availability);
    }
    return availability;
  }

  client.onStateChange(() => void refreshAvailability());
  // Android sends no event when the user grants the permission in the system settings.
  appLifecycle.onForeground(() => {
    if (lastAvailability !== null) void refreshAvailability();
  });

  return {
    async requestPermission() {
      await permissions.requestOnce('bluetooth');
      await refreshAvailability();
    },
    getAvailability: refreshAvailability,
    onAvailabilityChange: changes.subscribe,
  };
}
