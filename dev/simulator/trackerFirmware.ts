import { encodeFields } from '../../src/bluetooth/integerFields';
import {
  DATA_CHARACTERISTIC,
  LIVE_CHARACTERISTIC,
  RESPONSE_CHARACTERISTIC,
  RESPONSE_FLAG,
  TRACKER_SERVICE_UUID,
} from '../../src/bluetooth/tracker/protocol';
import { createEmitter } from '../../src/lib/emitter';
import type { DeviceStateStore, Firmware, GattServer, PeripheralLink } from './firmware';
import { ADVERTISED_FIRMWARE, executeCommand } from './trackerCommands';
import { createTrackerStorage, type TrackerOptions } from './trackerStorage';

/** Reserved by the Bluetooth SIG for testing. */
const COMPANY_ID = 0xffff;

export function createTrackerFirmware(store: DeviceStateStore, options: TrackerOptions): Firmware {
  const { serialNumber } = options;
  const livePackets = createEmitter<Uint8Array>();
  const storage = createTrackerStorage(store, options, livePackets.emit);

  function acceptConnection({ mtu, sendNotification, closeWhenIdle }: PeripheralLink): GattServer {
    let lastExchange: { requestKey: string; response: Uint8Array } | null = null;
    let packetTimer: ReturnType<typeof setTimeout> | undefined;

    function schedulePacket(): void {
      const elapsedMs = storage.advanceRecording();
      clearTimeout(packetTimer);
      if (store.getState().recordingId === null) return;
      packetTimer = setTimeout(schedulePacket, 1000 - (elapsedMs % 1000));
    }

    function handleWrite(request: Uint8Array): void {
      const requestKey = request.join();
      if (lastExchange?.requestKey === requestKey) {
        return sendNotification(RESPONSE_CHARACTERISTIC, lastExchange.response);
      }

      const [opcode = 0, requestId = 0] = request;
      const outcome = executeCommand({ serialNumber, mtu, store, storage }, request);
      const payload = encodeFields(outcome.payload ?? []);
      const response = Uint8Array.of(opcode | RESPONSE_FLAG, requestId, outcome.status, ...payload);
      lastExchange = { requestKey, response };
      sendNotification(RESPONSE_CHARACTERISTIC, response);
      outcome.dataPackets?.forEach((packet) => sendNotification(DATA_CHARACTERISTIC, packet));
      schedulePacket();
      if (!store.getState().isPoweredOn) closeWhenIdle();
    }

    // Before subscribing: the seconds recorded while disconnected are stored, and not sent.
    schedulePacket();
    const unsubscribe = livePackets.subscribe((packet) =>
      sendNotification(LIVE_CHARACTERISTIC, packet),
    );
    return {
      handleWrite,
      handleDisconnect() {
        clearTimeout(packetTimer);
        unsubscribe();
      },
    };
  }

  return {
    advertisedServiceUuids: [TRACKER_SERVICE_UUID],
    serviceUuids: [TRACKER_SERVICE_UUID],
    getManufacturerData: () =>
      encodeFields([
        ['u16', COMPANY_ID],
        ['u32', serialNumber],
        ['u8', store.getState().batteryPct],
        ['u8', ADVERTISED_FIRMWARE],
      ]),
    acceptConnection,
    storage,
  };
}
