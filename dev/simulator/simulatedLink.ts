import {
  onAbort,
  startTimeout,
  throwIfAborted,
  waitForEvent,
} from '../../src/bluetooth/cancellation';
import { ATT_HEADER_LENGTH } from '../../src/bluetooth/tracker/protocol';
import { createEmitter } from '../../src/lib/emitter';
import type {
  BluetoothConnection,
  CharacteristicAddress,
} from '../../src/types/services/bluetooth';
import type { Firmware } from './firmware';

/** By MTU. Capacities are 2.7, 12.1 and 48.8 kB/s. */
const LINK_PROFILES = {
  23: { intervalMs: 30, packetsPerInterval: 4 },
  185: { intervalMs: 15, packetsPerInterval: 1 },
  247: { intervalMs: 15, packetsPerInterval: 3 },
};

export type LinkMtu = keyof typeof LINK_PROFILES;

/** Returns the packets that the phone receives instead of `bytes`. */
export type NotificationFilter = (
  address: CharacteristicAddress,
  bytes: Uint8Array,
) => Uint8Array[];

interface Notification {
  address: CharacteristicAddress;
  bytes: Uint8Array;
}

interface LinkOptions {
  mtu: LinkMtu;
  rssiDbm: number;
  firmware: Firmware;
  filterNotification: NotificationFilter;
}

export interface SimulatedLink {
  connection: BluetoothConnection;
  /** Delivers a notification at once, without the queue and the filter. */
  deliverNotification: (notification: Notification) => void;
}

export function getLinkBytesPerSecond(mtu: LinkMtu): number {
  const { intervalMs, packetsPerInterval } = LINK_PROFILES[mtu];
  return (packetsPerInterval * (mtu - ATT_HEADER_LENGTH) * 1000) / intervalMs;
}

/** A read or write takes two connection intervals, and a notification at least one. */
export function openSimulatedLink({
  mtu,
  rssiDbm,
  firmware,
  filterNotification,
}: LinkOptions): SimulatedLink {
  const { intervalMs, packetsPerInterval } = LINK_PROFILES[mtu];
  const lifetime = new AbortController();
  const notifications = createEmitter<Notification>();
  const queue: Notification[] = [];
  let sendTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosing = false;

  function deliverNotification(notification: Notification): void {
    if (!lifetime.signal.aborted) notifications.emit(notification);
  }

  function sendQueuedPackets(): void {
    const packets = queue.splice(0, packetsPerInterval);
    sendTimer = queue.length > 0 ? setTimeout(sendQueuedPackets, intervalMs) : undefined;
    for (const { address, bytes: sentBytes } of packets) {
      for (const bytes of filterNotification(address, sentBytes))
        deliverNotification({ address, bytes });
    }
    if (isClosing && queue.length === 0) lifetime.abort();
  }

  const server = firmware.acceptConnection({
    mtu,
    sendNotification(address, bytes) {
      queue.push({ address, bytes });
      sendTimer ??= setTimeout(sendQueuedPackets, intervalMs);
    },
    closeWhenIdle() {
      isClosing = true;
    },
  });
  onAbort(lifetime.signal, () => {
    clearTimeout(sendTimer);
    server.handleDisconnect();
  });

  function waitForRoundTrip(): Promise<void> {
    return waitForEvent(lifetime.signal, (resolve) => [startTimeout(resolve, 2 * intervalMs)]);
  }

  const connection: BluetoothConnection = {
    mtu,
    serviceUuids: firmware.serviceUuids,
    async readValue(address) {
      await waitForRoundTrip();
      const value = server.handleRead?.(address);
      if (!value) throw new Error(`Characteristic ${address.characteristicUuid} is not readable`);
      return value;
    },
    async writeValue({ characteristicUuid }, bytes) {
      await waitForRoundTrip();
      throwIfAborted(lifetime.signal);
      if (!server.handleWrite)
        throw new Error(`Characteristic ${characteristicUuid} is not writable`);
      server.handleWrite(bytes);
    },
    onNotification: ({ characteristicUuid }, listener) =>
      notifications.subscribe(({ address, bytes }) => {
        if (address.characteristicUuid === characteristicUuid) listener(bytes);
      }),
    readRssi: () => Promise.resolve(rssiDbm),
    setHighPriority: () => Promise.resolve(),
    onDisconnect: (listener) => onAbort(lifetime.signal, listener),
    disconnect: () => Promise.resolve(lifetime.abort()),
  };
  return { connection, deliverNotification };
}
