import type { CounterField, LiveSample, SampleSegment, TimeWindow } from '../../types/sample';
import { findLatestSample, intersectWindows, listSegmentSamples } from '../segments';
import { computeTotals, getCounterAt } from '../totals';
import type { ExportSegment } from './exportData';
import { roundValue } from './values';

/** Bounds the text in memory and the work between two checks of the time slice. */
const BATCH_SAMPLE_COUNT = 200;

interface SampleBatch {
  segment: ExportSegment;
  /** The counters are the participant's running totals, not the device's. */
  samples: LiveSample[];
}

function getCountersAt(segment: SampleSegment, ts: number): Pick<LiveSample, CounterField> {
  const lastSample = segment.series.samples.at(-1);
  const getCounter = (field: CounterField) =>
    lastSample?.[field] === null ? null : getCounterAt(segment, field, ts);
  return {
    distanceM: getCounter('distanceM'),
    hsDistanceM: getCounter('hsDistanceM'),
    playerLoad: getCounter('playerLoad'),
    accelCount: getCounter('accelCount'),
  };
}

/**
 * A segment that ends between two samples has totals that are interpolated up to its end.
 * A closing sample without readings carries that remainder.
 */
function listSamplesWithRemainder(segment: ExportSegment, window: TimeWindow): LiveSample[] {
  const samples = listSegmentSamples(segment, window);
  const { startAt, endAt } = intersectWindows(segment, window);
  if (endAt <= startAt || endAt < segment.endAt) return samples;

  const lastTs = findLatestSample([segment])?.ts ?? segment.startAt;
  const remainder = computeTotals([segment], { startAt: lastTs, endAt });
  const { distanceM, hsDistanceM, playerLoad, accelCount } = remainder;
  if (!distanceM && !hsDistanceM && !playerLoad && !accelCount) return samples;

  const readings = { speedMs: null, peakSpeedMs: null, hrBpm: null };
  return [...samples, { ts: endAt, ...readings, ...getCountersAt(segment, endAt) }];
}

function createSampleJoiner(segment: ExportSegment, earlierSegments: ExportSegment[]) {
  const earlierTotals = computeTotals(earlierSegments, { startAt: -Infinity, endAt: null });
  const startCounters = getCountersAt(segment, segment.startAt);

  function getRunningTotal(sample: LiveSample, field: CounterField): number | null {
    const counter = sample[field];
    if (counter === null) return null;
    return roundValue((earlierTotals[field] ?? 0) + (counter - (startCounters[field] ?? 0)));
  }

  return (sample: LiveSample): LiveSample => ({
    ts: sample.ts,
    speedMs: roundValue(sample.speedMs),
    peakSpeedMs: roundValue(sample.peakSpeedMs),
    hrBpm: sample.hrBpm,
    distanceM: getRunningTotal(sample, 'distanceM'),
    hsDistanceM: getRunningTotal(sample, 'hsDistanceM'),
    playerLoad: getRunningTotal(sample, 'playerLoad'),
    accelCount: getRunningTotal(sample, 'accelCount'),
  });
}

export function hasJoinedSamples(segments: ExportSegment[], window: TimeWindow): boolean {
  return segments.some((segment) => listSamplesWithRemainder(segment, window).length > 0);
}

/** One participant's samples in `window`, with counters that continue across `segments`. */
export function* generateJoinedSamples(
  segments: ExportSegment[],
  window: TimeWindow,
): Generator<SampleBatch> {
  for (const [segmentIndex, segment] of segments.entries()) {
    const samples = listSamplesWithRemainder(segment, window);
    if (samples.length === 0) continue;

    const joinSample = createSampleJoiner(segment, segments.slice(0, segmentIndex));
    for (let index = 0; index < samples.length; index += BATCH_SAMPLE_COUNT) {
      yield { segment, samples: samples.slice(index, index + BATCH_SAMPLE_COUNT).map(joinSample) };
    }
  }
}
