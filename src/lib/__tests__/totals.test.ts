import { buildRecording, buildSample } from '../../../dev/fakes/builders';
import { buildChartValues, buildTrendValues } from '../chartSeries';
import { addSample, buildSeries } from '../sampleSeries';
import { computeTotals } from '../totals';

const WHOLE_WINDOW = { startAt: 0, endAt: null };

function buildSegment(samples, { startedAt = 0, startAt = 0, endAt = null } = {}) {
  return {
    recording: buildRecording({ startedAt }),
    series: buildSeries(samples.map(buildSample)),
    startAt,
    endAt,
  };
}

/** One sample a second at a steady 2 m/s. */
function listSteadySamples(durationS) {
  return Array.from({ length: durationS }, (_, index) => ({
    ts: (index + 1) * 1_000,
    peakSpeedMs: 2,
    distanceM: (index + 1) * 2,
  }));
}

describe('computeTotals', () => {
  it('counts from zero at the start of the recording', () => {
    expect(
      computeTotals([buildSegment([{ ts: 10_000, distanceM: 40 }])], WHOLE_WINDOW).distanceM,
    ).toBe(40);
  });

  it('interpolates a window edge inside a gap', () => {
    const segment = buildSegment([
      { ts: 10_000, distanceM: 40 },
      { ts: 20_000, distanceM: 100 },
    ]);

    expect(computeTotals([segment], { startAt: 15_000, endAt: 20_000 }).distanceM).toBe(30);
  });

  it('rounds an interpolated count down', () => {
    const segment = buildSegment([{ ts: 10_000, accelCount: 3 }]);

    expect(computeTotals([segment], { startAt: 0, endAt: 6_000 }).accelCount).toBe(1);
  });

  it('adds the recordings before and after a reboot', () => {
    const segments = [
      buildSegment([{ ts: 10_000, distanceM: 40 }]),
      buildSegment([{ ts: 30_000, distanceM: 5 }], { startedAt: 20_000 }),
    ];

    expect(computeTotals(segments, WHOLE_WINDOW).distanceM).toBe(45);
  });

  it('excludes a peak outside the assignment', () => {
    const segment = buildSegment(
      [
        { ts: 1_000, peakSpeedMs: 9 },
        { ts: 2_000, peakSpeedMs: 4 },
      ],
      { startAt: 1_000 },
    );

    expect(computeTotals([segment], WHOLE_WINDOW).maxSpeedMs).toBe(4);
  });

  it('keeps an unmeasured metric null', () => {
    const segment = buildSegment([{ distanceM: null, hrBpm: 140 }]);

    expect(computeTotals([segment], WHOLE_WINDOW)).toMatchObject({
      distanceM: null,
      metresPerMinute: null,
    });
  });

  it('computes the work rate over the recorded time only', () => {
    expect(
      computeTotals([buildSegment(listSteadySamples(30))], { startAt: 0, endAt: 600_000 })
        .metresPerMinute,
    ).toBe(120);
  });

  it('gives an exact difference of two decimal counters', () => {
    const segment = buildSegment([
      { ts: 1_000, distanceM: 48.2 },
      { ts: 2_000, distanceM: 2_048.2 },
    ]);

    expect(computeTotals([segment], { startAt: 1_000, endAt: null }).distanceM).toBe(2_000);
  });
});

describe('sample series', () => {
  it('inserts a late sample in time order', () => {
    const series = addSample(buildSeries([buildSample({ ts: 3_000 })]), buildSample({ ts: 2_000 }));

    expect(series.samples.map(({ ts }) => ts)).toEqual([2_000, 3_000]);
  });

  it('ignores a duplicate sample', () => {
    const series = buildSeries([buildSample()]);

    expect(addSample(series, buildSample())).toBe(series);
  });

  it('sorts stored samples and removes their duplicates', () => {
    const series = buildSeries([2_000, 1_000, 2_000].map((ts) => buildSample({ ts })));

    expect(series.samples.map(({ ts }) => ts)).toEqual([1_000, 2_000]);
  });
});

describe('chart values', () => {
  it('keeps a one-second peak when downsampling an hour', () => {
    const samples = listSteadySamples(3_600);
    samples[1_234].peakSpeedMs = 9.1;

    expect(
      buildChartValues([buildSegment(samples)], 'speed', { startAt: 0, endAt: 3_600_000 }, 0),
    ).toContain(9.1);
  });

  it('shows a gap as null and continues the running total after it', () => {
    const samples = listSteadySamples(5).filter(({ ts }) => ts !== 3_000);

    expect(
      buildChartValues([buildSegment(samples)], 'distance', { startAt: 1_000, endAt: 5_000 }, 0),
    ).toEqual([4, null, 8, 10]);
  });

  it('gives a flat trend for a distance that grows at a steady rate', () => {
    const values = buildTrendValues([buildSegment(listSteadySamples(90))], 'distance', 90_000);

    expect(new Set(values)).toEqual(new Set([8]));
  });
});
