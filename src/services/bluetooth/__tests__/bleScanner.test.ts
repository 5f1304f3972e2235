import {
  emitScanError,
  emitScanResult,
  nativeBle,
  radio,
  SERVICE_UUID,
} from '../../__tests__/nativeModules/blePlx';
import { describeOn, flushPendingWork } from '../../__tests__/platforms';
import { START_WINDOW_MS } from '../bleScanner';
import { createTestTransport } from './createTestTransport';

const LOW_LATENCY_SCAN_MODE = 2;
const EMPTY_RESULT = {
  id: 'A',
  name: null,
  localName: null,
  rssi: 127,
  serviceUUIDs: null,
  manufacturerData: null,
};

let transport;

async function startScan() {
  const advertisements = [];
  const failures = [];
  const stopScan = transport.startScan(
    [SERVICE_UUID],
    (advertisement) => advertisements.push(advertisement),
    (cause) => failures.push({ cause, isScanning: radio.isScanning }),
  );
  await flushPendingWork();
  return { advertisements, failures, stopScan };
}

async function runFiveScans() {
  for (let index = 0; index < 5; index++) (await startScan()).stopScan();
}

beforeEach(() => {
  ({ transport } = createTestTransport());
});

it('scans by service, with duplicates, in low-latency mode', async () => {
  await startScan();

  expect(nativeBle.startDeviceScan).toHaveBeenCalledWith([SERVICE_UUID], {
    allowDuplicates: true,
    scanMode: LOW_LATENCY_SCAN_MODE,
  });
});

it('decodes an advertisement', async () => {
  const { advertisements } = await startScan();

  emitScanResult({
    id: 'A',
    name: 'Cached name',
    localName: 'Strap',
    rssi: -58,
    serviceUUIDs: [SERVICE_UUID],
    manufacturerData: '//8B',
  });

  expect(advertisements).toEqual([
    {
      bleId: 'A',
      name: 'Strap',
      rssiDbm: -58,
      serviceUuids: [SERVICE_UUID],
      manufacturerData: Uint8Array.of(0xff, 0xff, 1),
    },
  ]);
});

it('decodes an advertisement without optional fields', async () => {
  const { advertisements } = await startScan();

  emitScanResult(EMPTY_RESULT);

  expect(advertisements).toEqual([
    { bleId: 'A', name: null, rssiDbm: null, serviceUuids: [], manufacturerData: null },
  ]);
});

it.each([
  [100, 'unsupported'],
  [101, 'permissionDenied'],
  [102, 'poweredOff'],
  [600, 'unknown'],
  [601, 'locationOff'],
])('stops on error %i and reports %s', async (errorCode, cause) => {
  const { failures } = await startScan();

  emitScanError(errorCode);

  expect(failures).toEqual([{ cause, isScanning: false }]);
});

it('fails when Bluetooth is off', async () => {
  radio.state = 'PoweredOff';

  const { failures } = await startScan();

  expect(failures).toEqual([{ cause: 'poweredOff', isScanning: false }]);
});

it('fails when the start is rejected', async () => {
  nativeBle.startDeviceScan.mockRejectedValueOnce(new Error('BleManager has been destroyed'));

  const { failures } = await startScan();

  expect(failures).toEqual([{ cause: 'unknown', isScanning: false }]);
});

it('stops the native scan', async () => {
  const { stopScan } = await startScan();

  stopScan();

  expect(radio.isScanning).toBe(false);
});

it('does not start a scan that was stopped while the state was being read', async () => {
  nativeBle.state.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(resolve, 50, 'PoweredOn')),
  );
  const { stopScan } = await startScan();

  stopScan();
  await jest.runAllTimersAsync();

  expect(nativeBle.startDeviceScan).not.toHaveBeenCalled();
});

it('stops a running scan before it starts another', async () => {
  const firstScan = await startScan();
  await startScan();

  emitScanResult(EMPTY_RESULT);

  expect(firstScan.advertisements).toEqual([]);
});

it('ignores a repeated stop of an earlier scan', async () => {
  const firstScan = await startScan();
  firstScan.stopScan();
  await startScan();

  firstScan.stopScan();

  expect(radio.isScanning).toBe(true);
});

describeOn('ios', () => {
  it('starts a sixth scan at once', async () => {
    await runFiveScans();

    await startScan();

    expect(radio.isScanning).toBe(true);
  });
});

describeOn('android', () => {
  it.each([
    [30_000, false],
    [START_WINDOW_MS, true],
  ])(
    'delays a sixth start: after %i ms, isScanning is %s',
    async (elapsedMs, expectedIsScanning) => {
      await runFiveScans();

      await startScan();
      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(radio.isScanning).toBe(expectedIsScanning);
    },
  );

  it('delays a sixth start by one window at most after the clock is set back', async () => {
    await runFiveScans();
    jest.setSystemTime(Date.now() - 3_600_000);

    await startScan();
    await jest.advanceTimersByTimeAsync(START_WINDOW_MS);

    expect(radio.isScanning).toBe(true);
  });
});
