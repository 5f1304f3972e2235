import {
  buildNativeError,
  dropLink,
  emitNotification,
  failMonitors,
  nativeBle,
  NOTIFIABLE_UUID,
  radio,
  READ_ONLY_UUID,
  SERVICE_UUID,
} from '../../__tests__/nativeModules/blePlx';
import { createTestTransport } from './createTestTransport';

const ADDRESS = { serviceUuid: SERVICE_UUID, characteristicUuid: NOTIFIABLE_UUID };
const NOTIFY_CHANGE_FAILED = 403;

let connection;
let connectDevice;
let logger;
let listener;

beforeEach(async () => {
  ({ connectDevice, logger } = createTestTransport());
  connection = await connectDevice('A');
  listener = jest.fn();
});

describe('requests', () => {
  it('reads a value as bytes', async () => {
    expect(await connection.readValue(ADDRESS)).toEqual(Uint8Array.of(1, 2, 3));
  });

  it('reads a null value as no bytes', async () => {
    nativeBle.readCharacteristicForDevice.mockResolvedValueOnce({ value: null });

    expect(await connection.readValue(ADDRESS)).toHaveLength(0);
  });

  it('writes base64 with response', async () => {
    await connection.writeValue(ADDRESS, Uint8Array.of(1, 2, 3));

    expect(nativeBle.writeCharacteristicForDevice).toHaveBeenCalledWith(
      'A',
      SERVICE_UUID,
      NOTIFIABLE_UUID,
      'AQID',
      true,
      expect.any(String),
    );
  });

  it('reads the RSSI', async () => {
    expect(await connection.readRssi()).toBe(-60);
  });

  it('reports a failed RSSI read as null', async () => {
    nativeBle.readRSSIForDevice.mockRejectedValueOnce(buildNativeError(202));

    expect(await connection.readRssi()).toBeNull();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('for isHighPriority %s, requests priority %i', async (isHighPriority, expectedPriority) => {
    await connection.setHighPriority(isHighPriority);

    expect(nativeBle.requestConnectionPriorityForDevice).toHaveBeenCalledWith(
      'A',
      expectedPriority,
      expect.any(String),
    );
  });

  it('resolves when a priority request fails', async () => {
    nativeBle.requestConnectionPriorityForDevice.mockRejectedValueOnce(buildNativeError(4));

    await expect(connection.setHighPriority(true)).resolves.toBeUndefined();
  });
});

describe('notifications', () => {
  it('delivers a value as bytes', () => {
    connection.onNotification(ADDRESS, listener);

    emitNotification('AQID');

    expect(listener.mock.calls).toEqual([[Uint8Array.of(1, 2, 3)]]);
  });

  it('ignores a null value', () => {
    connection.onNotification(ADDRESS, listener);

    emitNotification(null);

    expect(listener).not.toHaveBeenCalled();
  });

  it('cancels the native monitor on unsubscribe', () => {
    const unsubscribe = connection.onNotification(ADDRESS, listener);

    unsubscribe();

    expect(radio.monitors.size).toBe(0);
  });

  it('ignores a value that was in flight at unsubscribe', () => {
    const unsubscribe = connection.onNotification(ADDRESS, listener);
    const transactionIds = [...radio.monitors.keys()];

    unsubscribe();
    emitNotification('AQID', transactionIds);

    expect(listener).not.toHaveBeenCalled();
  });

  it('disconnects when enabling notifications fails', async () => {
    connection.onNotification(ADDRESS, listener);

    failMonitors('A', NOTIFY_CHANGE_FAILED);
    await jest.runAllTimersAsync();

    expect([...radio.connectedIds]).toEqual([]);
  });

  it('stays connected when the characteristic has no notifications', async () => {
    connection.onNotification({ ...ADDRESS, characteristicUuid: READ_ONLY_UUID }, listener);

    failMonitors('A', NOTIFY_CHANGE_FAILED);
    await jest.runAllTimersAsync();

    expect([...radio.connectedIds]).toEqual(['A']);
  });
});

describe.each([
  ['a dropped link', () => dropLink('A')],
  [
    'two disconnect calls',
    () => void Promise.all([connection.disconnect(), connection.disconnect()]),
  ],
])('after %s', (_description, endConnection) => {
  beforeEach(async () => {
    connection.onNotification(ADDRESS, () => {});
    connection.onDisconnect(listener);
    endConnection();
    await jest.runAllTimersAsync();
  });

  it('has called the disconnect listener once', () => {
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('has logged no error', () => {
    expect(logger.logError).not.toHaveBeenCalled();
  });

  it('cannot write to the next connection', async () => {
    await connectDevice('A');

    await expect(connection.writeValue(ADDRESS, Uint8Array.of(1))).rejects.toThrow('closed');
  });

  it('cannot disconnect the next connection', async () => {
    await connectDevice('A');

    await connection.disconnect();

    expect([...radio.connectedIds]).toEqual(['A']);
  });
});

it('ignores the disconnect of another device', async () => {
  await connectDevice('B');
  connection.onDisconnect(listener);

  dropLink('B');

  expect(listener).not.toHaveBeenCalled();
});

it('resolves a disconnect that the system never confirms', async () => {
  nativeBle.cancelDeviceConnection.mockReturnValueOnce(new Promise(() => {}));

  const closing = connection.disconnect();
  await jest.runAllTimersAsync();

  await expect(closing).resolves.toBeUndefined();
});
