import AdmZip from 'adm-zip';

import { parseReplayOptions } from '../replayOptions';
import { replayTrace } from '../replayTrace';

/** One minute at 2 m/s, with a sprint at 8 m/s from 20 s to 30 s that starts with an acceleration. */
function buildTrace(rowsPerSecond = 10, initialDistanceM = 0) {
  return Array.from({ length: 60 * rowsPerSecond + 1 }, (_, index) => {
    const elapsedS = index / rowsPerSecond;
    const isSprint = elapsedS > 20 && elapsedS <= 30;
    const distanceM =
      initialDistanceM + 2 * elapsedS + 6 * Math.min(Math.max(elapsedS - 20, 0), 10);
    return {
      elapsedMs: Math.round(elapsedS * 1000),
      speedMs: isSprint ? 8 : 2,
      accelMs2: isSprint && elapsedS <= 22 ? 3 : 0,
      distanceM,
      hrBpm: isSprint ? 180 : 130,
      playerLoad: distanceM / 10,
    };
  });
}

function runReplay(argumentText = '', rows = buildTrace()) {
  jest.useFakeTimers();
  const options = parseReplayOptions(`trace.csv ${argumentText}`.trim().split(' '));
  return replayTrace(rows, options, jest.advanceTimersByTimeAsync);
}

const getReport = async (...args) => (await runReplay(...args)).report;

const TOTALS = {
  durationS: 60,
  distanceM: 180,
  hsDistanceM: 80,
  maxSpeedMs: 8,
  playerLoad: 18,
  accelCount: 1,
  maxHrBpm: 180,
};

it.each([0.5, 1, 10, 18])(
  'gives the totals of a trace with %p rows a second',
  async (rowsPerSecond) => {
    expect(await getReport('', buildTrace(rowsPerSecond))).toEqual({
      activity: TOTALS,
      periods: [],
    });
  },
);

it('counts from the first row of a trace whose counters do not start at 0', async () => {
  expect((await getReport('', buildTrace(10, 4_000))).activity).toEqual(TOTALS);
});

it('reports no heart rate for a trace without one', async () => {
  const rows = buildTrace().map((row) => ({ ...row, hrBpm: null }));

  expect((await getReport('', rows)).activity.maxHrBpm).toBeNull();
});

it.each([
  [4, 0],
  [5, 1],
])('counts %i rows of acceleration at 10 Hz as %i efforts', async (rowCount, accelCount) => {
  const rows = buildTrace().map((row, index) => ({ ...row, accelMs2: index < rowCount ? 3 : 0 }));

  expect((await getReport('', rows)).activity.accelCount).toBe(accelCount);
});

it('applies --high-speed-threshold', async () => {
  expect((await getReport('--high-speed-threshold 1,5')).activity.hsDistanceM).toBe(180);
});

it('splits the totals between adjacent periods, in order of time', async () => {
  const { periods } = await getReport('--period 25:90 --period 0:25');

  expect(periods).toMatchObject([
    { durationS: 25, distanceM: 80 },
    { durationS: 35, distanceM: 100 },
  ]);
});

it('keeps the totals through dropouts and a restart', async () => {
  expect((await getReport('--dropout 5:25 --dropout 40:50 --restart-at 15')).activity).toEqual(
    TOTALS,
  );
});

it('keeps an open period through a restart', async () => {
  expect((await getReport('--period 10:30 --restart-at 15')).periods).toMatchObject([
    { durationS: 20, distanceM: 100 },
  ]);
});

it.each(['25', '25.5', '25.99'])(
  'loses under 5 m with a replacement at %s s, in the sprint',
  async (timeS) => {
    const { activity } = await getReport(`--replace-at ${timeS}`);

    expect(Math.abs(activity.distanceM - TOTALS.distanceM)).toBeLessThan(5);
  },
);

it('restores a period edge inside a dropout with --download', async () => {
  const expected = await getReport('--period 0:20');

  expect(await getReport('--period 0:20 --dropout 10:40')).not.toEqual(expected);
  expect(await getReport('--period 0:20 --dropout 10:40 --download')).toEqual(expected);
});

it('returns the zip with --export', async () => {
  const { exportedFile } = await runReplay('--export output');

  expect(new AdmZip(Buffer.from(exportedFile.bytes)).readAsText('summary.csv')).toContain(
    'Replay athlete',
  );
});

it('rejects an event after the end of the trace', async () => {
  await expect(runReplay('--restart-at 61')).rejects.toThrow(
    '--restart-at starts at 61 s, expected at most 60 s',
  );
});
