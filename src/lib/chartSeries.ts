import type { Metric } from '../types/metric';
import type { SampleSegment, TimeWindow } from '../types/sample';
import { getMetricTotal, METRIC_DEFINITIONS } from './metrics';
import { listSegmentSamples } from './segments';
import { computeTotals } from './totals';

const MAX_CHART_POINT_COUNT = 120;
const TREND_BUCKET_COUNT = 15;
const TREND_BUCKET_DURATION_MS = 4_000;

/** Evenly spaced values in SI units; null where no sample was received. */
export type ChartValues = (number | null)[];

interface ClosedWindow {
  startAt: number;
  endAt: number;
}

function splitWindow({ startAt, endAt }: ClosedWindow, bucketCount: number): ClosedWindow[] {
  const getEdge = (index: number) =>
    startAt + Math.round(((endAt - startAt) * index) / bucketCount);
  return Array.from({ length: bucketCount }, (_, index) => ({
    startAt: getEdge(index),
    endAt: getEdge(index + 1),
  }));
}

function hasSamples(segments: SampleSegment[], window: TimeWindow): boolean {
  return segments.some((segment) => listSegmentSamples(segment, window).length > 0);
}

/**
 * Downsamples `window` to buckets of at least one second. A bucket holds its peak for speed and
 * heart rate, so no peak is lost, and the running total since `originAt` for a cumulative metric.
 */
export function buildChartValues(
  segments: SampleSegment[],
  metric: Metric,
  window: ClosedWindow,
  originAt: number,
): ChartValues {
  const { isCumulative } = METRIC_DEFINITIONS[metric];
  const bucketCount = Math.min(
    MAX_CHART_POINT_COUNT,
    Math.floor((window.endAt - window.startAt) / 1000),
  );
  let runningTotal =
    getMetricTotal(metric, computeTotals(segments, { startAt: originAt, endAt: window.startAt })) ??
    0;

  return splitWindow(window, bucketCount).map((bucket) => {
    const value = getMetricTotal(metric, computeTotals(segments, bucket));
    runningTotal += value ?? 0;
    if (value === null || !hasSamples(segments, bucket)) return null;
    return isCumulative ? runningTotal : value;
  });
}

/** The 60 s before `endAt`: the value for speed and heart rate, the rate for a cumulative metric. */
export function buildTrendValues(
  segments: SampleSegment[],
  metric: Metric,
  endAt: number,
): ChartValues {
  const window = { startAt: endAt - TREND_BUCKET_COUNT * TREND_BUCKET_DURATION_MS, endAt };
  return splitWindow(window, TREND_BUCKET_COUNT).map((bucket) =>
    hasSamples(segments, bucket) ? getMetricTotal(metric, computeTotals(segments, bucket)) : null,
  );
}

/** A round axis maximum above `value` whose half is a whole number. */
export function getAxisMaximum(value: number): number {
  const paddedValue = Math.max(value * 1.1, 2);
  const magnitude = 10 ** Math.floor(Math.log10(paddedValue));
  const step = Math.max(2, paddedValue < 3 * magnitude ? magnitude / 5 : magnitude);
  return Math.ceil(paddedValue / step) * step;
}
