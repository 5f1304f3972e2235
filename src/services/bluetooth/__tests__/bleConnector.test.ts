import {
  buildNativeError,
  dropLink,
  nativeBle,
  radio,
  restoreLink,
  SERVICE_UUID,
} from '../../__tests__/nativeModules/blePlx';
import { describeOn, flushPendingWork } from '../../__tests__/platforms';
import { RESTORED_LINK_TIMEOUT_MS } from '../bleConnector';
import { DIRECT_CONNECT_TIMEOUT_MS } from '../bleLinks';
import { createTestTransport } from './createTestTransport';

const GATT_ERROR = buildNativeError(201, 133);

let transport;
let connectDevice;
let logger;

beforeEach(() => {
  ({ transport, connectDevice, logger } = createTestTransport());
});

async function startAttempt(bleId, mode) {
  const controller = new AbortController();
  const outcome = connectDevice(bleId, { mode, signal: controller.signal });
  await flushPendingWork();
  return { outcome, abortAttempt: () => controller.abort() };
}

it('returns the discovered services and the negotiated MTU', async () => {
  expect(await connectDevice('A')).toMatchObject({ mtu: 185, serviceUuids: [SERVICE_UUID] });
});

it('uses the default MTU when the device refuses a larger one', async () => {
  nativeBle.requestMTUForDevice.mockRejectedValueOnce(buildNativeError(206));

  expect(await connectDevice('A')).toMatchObject({ mtu: 23 });
});

it('rejects when the link drops during the MTU request', async () => {
  nativeBle.requestMTUForDevice.mockImplementationOnce(async () => {
    dropLink('A');
    throw buildNativeError(201);
  });

  expect(await connectDevice('A')).toMatchObject({ errorCode: 201 });
});

it('rejects when Bluetooth is off', async () => {
  radio.state = 'PoweredOff';

  expect((await connectDevice('A')).message).toContain('poweredOff');
});

it('rejects a direct attempt on an absent device after the timeout', async () => {
  const outcome = connectDevice('absent');

  await jest.advanceTimersByTimeAsync(DIRECT_CONNECT_TIMEOUT_MS);

  expect(await outcome).toBeInstanceOf(Error);
});

it('makes a background attempt with autoConnect and no timeout', async () => {
  await startAttempt('absent', 'background');

  expect(nativeBle.connectToDevice).toHaveBeenCalledWith('absent', { autoConnect: true });
});

it('connects another device while a background attempt is pending', async () => {
  await startAttempt('absent', 'background');

  await startAttempt('A', 'direct');

  expect([...radio.connectedIds]).toEqual(['A']);
});

it('closes the link when discovery never finishes', async () => {
  nativeBle.discoverAllServicesAndCharacteristicsForDevice.mockReturnValueOnce(
    new Promise(() => {}),
  );
  await startAttempt('A', 'direct');

  await jest.runAllTimersAsync();

  expect([...radio.connectedIds]).toEqual([]);
});

describe.each(['direct', 'background'])('an aborted %s attempt', (mode) => {
  let outcome;

  beforeEach(async () => {
    const attempt = await startAttempt('absent', mode);
    attempt.abortAttempt();
    outcome = await attempt.outcome;
  });

  it('rejects', () => {
    expect(outcome.message).toMatch(/abort/i);
  });

  it('leaves no native attempt pending', () => {
    expect(radio.pendingAttempts.size).toBe(0);
  });

  it('logs no error', () => {
    expect(logger.logError).not.toHaveBeenCalled();
  });
});

it('keeps an attempt that immediately follows an aborted one', async () => {
  const { abortAttempt } = await startAttempt('absent', 'direct');

  abortAttempt();
  await startAttempt('absent', 'background');

  expect([...radio.pendingAttempts.keys()]).toEqual(['absent']);
});

it('keeps a connection that a disconnect listener opens', async () => {
  const connection = await connectDevice('A');
  connection.onDisconnect(() => connectDevice('A'));

  void connection.disconnect();
  await jest.runAllTimersAsync();

  expect([...radio.connectedIds]).toEqual(['A']);
});

describeOn('android', () => {
  it('runs one direct attempt at a time', async () => {
    await startAttempt('absent', 'direct');

    await startAttempt('A', 'direct');

    expect(nativeBle.connectToDevice).toHaveBeenCalledTimes(1);
  });

  it('starts the next direct attempt after a timeout', async () => {
    await startAttempt('absent', 'direct');
    await startAttempt('A', 'direct');

    await jest.advanceTimersByTimeAsync(DIRECT_CONNECT_TIMEOUT_MS);

    expect([...radio.connectedIds]).toEqual(['A']);
  });

  it('skips a queued attempt that was aborted', async () => {
    await startAttempt('absent', 'direct');
    const { abortAttempt } = await startAttempt('A', 'direct');

    abortAttempt();
    await jest.runAllTimersAsync();

    expect(nativeBle.connectToDevice).toHaveBeenCalledTimes(1);
  });

  it('cancels an attempt that is aborted before the library has started it', async () => {
    // Native calls complete in order: the query first, then the cancellation.
    const query = new Promise((resolve) => setTimeout(resolve, 10, false));
    nativeBle.isDeviceConnected.mockReturnValueOnce(query);
    nativeBle.cancelDeviceConnection.mockImplementationOnce(
      () => new Promise((_resolve, reject) => setTimeout(reject, 20, buildNativeError(205))),
    );
    const { abortAttempt } = await startAttempt('absent', 'background');

    abortAttempt();
    await jest.runAllTimersAsync();

    expect(radio.pendingAttempts.size).toBe(0);
  });

  it('retries after GATT status 133', async () => {
    nativeBle.connectToDevice.mockRejectedValueOnce(GATT_ERROR);
    await startAttempt('A', 'direct');

    await jest.runAllTimersAsync();

    expect([...radio.connectedIds]).toEqual(['A']);
  });

  it('rejects after GATT status 133 on three attempts', async () => {
    for (let index = 0; index < 3; index++) {
      nativeBle.connectToDevice.mockRejectedValueOnce(GATT_ERROR);
    }
    const { outcome } = await startAttempt('A', 'direct');

    await jest.runAllTimersAsync();

    expect(await outcome).toMatchObject({ androidErrorCode: 133 });
  });
});

describeOn('ios', () => {
  it('runs direct attempts in parallel', async () => {
    await startAttempt('absent', 'direct');

    await startAttempt('A', 'direct');

    expect([...radio.connectedIds]).toEqual(['A']);
  });

  it('takes over a restored link without closing it', async () => {
    await transport.getAvailability();
    restoreLink('A');

    await connectDevice('A');
    await jest.advanceTimersByTimeAsync(RESTORED_LINK_TIMEOUT_MS);

    expect(nativeBle.cancelDeviceConnection).not.toHaveBeenCalled();
  });

  it('closes a restored link that the app does not claim', async () => {
    await transport.getAvailability();
    restoreLink('A');

    await jest.runAllTimersAsync();

    expect([...radio.connectedIds]).toEqual([]);
  });
});
