import { createEmitter } from '../../lib/emitter';
import type { AccountData } from '../../store/accountData';
import type { BluetoothAvailability } from '../../types/services/bluetooth';

export type AvailabilityMonitor = ReturnType<typeof createAvailabilityMonitor>;

/** Maintains `availability`. Makes no call that can prompt before the first `requestAccess`. */
export function createAvailabilityMonitor({ services, stores }: AccountData) {
  const { appLifecycle, bluetooth, logger } = services;
  const changes = createEmitter();
  let pendingRequest: Promise<void> | null = null;
  let wasAccessRequested = false;
  let isDisposed = false;

  function getAvailability(): BluetoothAvailability {
    return stores.bluetooth.getState().availability;
  }

  function setAvailability(availability: BluetoothAvailability): void {
    if (isDisposed || availability === getAvailability()) return;
    stores.bluetooth.setState({ availability });
    changes.emit();
  }

  async function checkAvailability({ canPrompt }: { canPrompt: boolean }): Promise<void> {
    try {
      if (canPrompt) await bluetooth.requestPermission();
      setAvailability(await bluetooth.getAvailability());
    } catch (error) {
      logger.logError('Checking Bluetooth availability failed', error);
    }
  }

  const subscriptions = [
    bluetooth.onAvailabilityChange(setAvailability),
    appLifecycle.onForeground(() => {
      if (wasAccessRequested) void checkAvailability({ canPrompt: false });
    }),
  ];

  return {
    setAvailability,
    onChange: changes.subscribe,
    canScan: () => getAvailability() === 'ready',
    /** Only scanning needs the location service. */
    canConnect: () => ['ready', 'locationOff'].includes(getAvailability()),
    /** Prompts for permission if needed and updates `availability`. Never rejects. */
    requestAccess: (): Promise<void> => {
      wasAccessRequested = true;
      pendingRequest ??= checkAvailability({ canPrompt: true }).finally(() => {
        pendingRequest = null;
      });
      return pendingRequest;
    },
    dispose: (): void => {
      isDisposed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
