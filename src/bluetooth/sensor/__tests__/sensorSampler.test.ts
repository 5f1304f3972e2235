import { buildSample } from '../../../../dev/fakes/builders';
import { createSensorSampler } from '../sensorSampler';

function createSampler(options = {}) {
  return createSensorSampler({
    startedAt: 0,
    hasSpeedService: true,
    highSpeedThresholdMs: 5.5,
    ...options,
  });
}

/** Each reading is [phone time in ms, speed, sensor's counter]. */
function sampleReadings(readings, sampler = createSampler()) {
  return readings.flatMap(([now, speedMs, totalDistanceM = null]) =>
    sampler.addRunningSpeed({ speedMs, totalDistanceM }, now),
  );
}

/** The distance after one reading a second at 3 m/s for each value of the sensor's counter. */
function getDistanceFromCounter(countersM) {
  return sampleReadings(countersM.map((counterM, index) => [index * 1000, 3, counterM])).at(-1)
    .distanceM;
}

/** The samples of readings at 4 m/s without a counter. */
function sampleAtTimes(timesMs) {
  return sampleReadings(timesMs.map((now) => [now, 4]));
}

describe('distance', () => {
  it('counts from the first value of a lifetime total', () => {
    expect(getDistanceFromCounter([90_000, 90_004, 90_008])).toBe(8);
  });

  it('uses speed for the interval in which the counter resets', () => {
    expect(getDistanceFromCounter([500, 504, 0, 4])).toBe(11);
  });

  it('uses speed for the interval in which the counter jumps', () => {
    expect(getDistanceFromCounter([0, 90_000, 90_004])).toBe(7);
  });

  it('integrates speed without a counter', () => {
    expect(sampleAtTimes([0, 500, 2_000]).at(-1).distanceM).toBe(8);
  });

  it('does not integrate speed across a signal gap', () => {
    expect(sampleAtTimes([0, 1_000, 60_000, 61_000]).at(-1).distanceM).toBe(8);
  });

  it("adds the counter's increase in a gap to distance but not to high-speed distance", () => {
    const samples = sampleReadings([
      [0, 6, 100],
      [60_000, 6, 300],
    ]);

    expect(samples).toMatchObject([{ distanceM: 200, hsDistanceM: 0 }]);
  });

  it('counts high-speed distance from the threshold up', () => {
    const samples = sampleReadings(
      [0, 5.4, 5.5, 7].map((speedMs, index) => [index * 1000, speedMs]),
    );

    expect(samples.at(-1).hsDistanceM).toBe(12.5);
  });

  it('stays null in a recording that began without it', () => {
    const sampler = createSampler({
      lastSample: buildSample({ distanceM: null, hsDistanceM: null }),
    });

    expect(sampleReadings([[2_000, 4]], sampler)).toMatchObject([
      { distanceM: null, hsDistanceM: null },
    ]);
  });
});

describe('sample rate', () => {
  it('reduces four readings a second to one sample with their peak', () => {
    const samples = sampleReadings(
      [3, 7, 5, 4].map((speedMs, index) => [(index + 1) * 250, speedMs]),
    );

    expect(samples).toMatchObject([{ ts: 1_000, speedMs: 4, peakSpeedMs: 7 }]);
  });

  it('fills the seconds between the readings of a slow sensor', () => {
    expect(sampleAtTimes([0, 2_000])).toMatchObject([
      { ts: 1_000, distanceM: 4 },
      { ts: 2_000, distanceM: 8 },
    ]);
  });

  it('has no sample inside a signal gap', () => {
    expect(sampleAtTimes([1_000, 9_000]).map(({ ts }) => ts)).toEqual([1_000, 9_000]);
  });

  it("continues after the phone's clock is set back", () => {
    expect(sampleAtTimes([1_000, -60_000, -59_000]).map(({ ts }) => ts)).toEqual([1_000, 2_000]);
  });
});

describe('unusable values', () => {
  it('drops a heart rate that has stopped arriving', () => {
    const sampler = createSampler();
    sampler.addHeartRate(150, 0);

    expect(sampleReadings([[6_000, 4]], sampler)).toMatchObject([{ hrBpm: null }]);
  });

  it('treats an impossible heart rate as no reading', () => {
    expect(createSampler().addHeartRate(30_000, 1_000)).toMatchObject([{ hrBpm: null }]);
  });

  it('rejects an impossible speed', () => {
    expect(() => sampleReadings([[1_000, 200]])).toThrow('speedMs is 200');
  });
});
