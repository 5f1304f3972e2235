import { decodeRecordingFile } from '../../../src/bluetooth/recordingFile';
import { createBluetoothSimulator } from '../bluetoothSimulator';
import { getLinkBytesPerSecond } from '../simulatedLink';

function createFile({ serial = 'LL-1041', recordingId = 1, durationS = 3_600 } = {}) {
  return createBluetoothSimulator()
    .getDevice(serial)
    .addStoredRecording({ recordingId, durationS, highSpeedThresholdMs: 5.5 });
}

const createSamples = (options) => decodeRecordingFile(createFile(options), 0);

it('holds no timer while nothing is scanning or connected', () => {
  jest.useFakeTimers();

  createBluetoothSimulator().devices[0].startRecording({
    recordingId: 1,
    highSpeedThresholdMs: 5.5,
  });

  expect(jest.getTimerCount()).toBe(0);
});

it('derives a stored recording from its id', () => {
  const file = createFile({ recordingId: 7, durationS: 60 });

  expect(createFile({ recordingId: 7, durationS: 60 })).toEqual(file);
  expect(createFile({ recordingId: 8, durationS: 60 })).not.toEqual(file);
});

it.each([
  ['distanceM', 4_800, 6_000],
  ['hsDistanceM', 100, 700],
  ['playerLoad', 480, 600],
  ['accelCount', 10, 60],
])("gives an hour of movement a footballer's %s", (field, min, max) => {
  const total = createSamples().at(-1)[field];

  expect(total).toBeGreaterThan(min);
  expect(total).toBeLessThan(max);
});

it('raises the heart rate in a sprint', () => {
  const samples = createSamples();

  const sprintIndex = samples.findIndex(({ speedMs }) => speedMs > 6.5);

  expect(samples[sprintIndex + 1].hrBpm).toBeGreaterThan(samples[sprintIndex].hrBpm);
});

it('has no heart rate on LL-1047', () => {
  expect(createSamples({ serial: 'LL-1047', durationS: 2 })).toMatchObject([
    { hrBpm: null },
    { hrBpm: null },
  ]);
});

it.each([
  [23, 2_500],
  [185, 12_000],
  [247, 49_000],
])('models MTU %i within a tenth of %i bytes a second', (mtu, expected) => {
  expect(Math.abs(getLinkBytesPerSecond(mtu) / expected - 1)).toBeLessThan(0.1);
});
