import type { CounterField, Peaks, SampleSegment, TimeWindow, Totals } from '../types/sample';
import { findIndexAfter, findPeaks, getMaximum } from './sampleSeries';
import { intersectWindows, listSegmentSamples } from './segments';

const COUNTER_FIELDS: CounterField[] = ['distanceM', 'hsDistanceM', 'playerLoad', 'accelCount'];

/**
 * A recording's counter at `ts`: 0 at the start, interpolated between samples (counts round
 * down), and constant after the last sample.
 */
export function getCounterAt(
  { recording, series }: SampleSegment,
  field: CounterField,
  ts: number,
): number {
  if (ts <= recording.startedAt) return 0;

  const nextIndex = findIndexAfter(series.samples, ts);
  const previousSample = series.samples[nextIndex - 1];
  const nextSample = series.samples[nextIndex];
  const previousValue = previousSample?.[field] ?? 0;
  if (!nextSample) return previousValue;

  const previousTs = previousSample?.ts ?? recording.startedAt;
  const fraction = (ts - previousTs) / (nextSample.ts - previousTs);
  const value = previousValue + ((nextSample[field] ?? previousValue) - previousValue) * fraction;
  return field === 'accelCount' ? Math.floor(value) : value;
}

function findSegmentPeaks(segment: SampleSegment, startAt: number, endAt: number): Peaks {
  const { samples, peaks } = segment.series;
  const coversSeries =
    findIndexAfter(samples, startAt) === 0 && findIndexAfter(samples, endAt) === samples.length;
  return coversSeries ? peaks : findPeaks(listSegmentSamples(segment, { startAt, endAt }));
}

/** Removes the floating-point error of a counter difference, which would miss an exact target. */
function roundCounter(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}

/** The totals of one participant's segments in `window`. A value that no device measured is null. */
export function computeTotals(segments: SampleSegment[], window: TimeWindow): Totals {
  const totals: Totals = {
    distanceM: null,
    hsDistanceM: null,
    playerLoad: null,
    accelCount: null,
    maxSpeedMs: null,
    maxHrBpm: null,
    metresPerMinute: null,
  };
  let measuredDurationMs = 0;

  for (const segment of segments) {
    const lastSample = segment.series.samples.at(-1);
    if (!lastSample) continue;
    const recordedWindow = { startAt: segment.recording.startedAt, endAt: lastSample.ts };
    const { startAt, endAt } = intersectWindows(intersectWindows(segment, window), recordedWindow);
    if (endAt <= startAt) continue;

    for (const field of COUNTER_FIELDS) {
      if (lastSample[field] === null) continue;
      const increase = getCounterAt(segment, field, endAt) - getCounterAt(segment, field, startAt);
      totals[field] = roundCounter((totals[field] ?? 0) + increase);
    }
    const peaks = findSegmentPeaks(segment, startAt, endAt);
    totals.maxSpeedMs = getMaximum(totals.maxSpeedMs, peaks.maxSpeedMs);
    totals.maxHrBpm = getMaximum(totals.maxHrBpm, peaks.maxHrBpm);
    if (lastSample.distanceM !== null) measuredDurationMs += endAt - startAt;
  }

  if (totals.distanceM !== null)
    totals.metresPerMinute = totals.distanceM / (measuredDurationMs / 60_000);
  return totals;
}
