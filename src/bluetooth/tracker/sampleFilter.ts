import { getMaximum } from '../../lib/sampleSeries';
import type { LiveSample } from '../../types/sample';

/** Limits on a counter's increase in one second, far above any athlete's. */
export const MAX_DISTANCE_ABOVE_PEAK_SPEED_M = 30;
export const MAX_LOAD_PER_SECOND = 100;
const MAX_ACCELERATIONS_PER_SECOND = 2;

function isIncreaseWithin(
  earlierValue: number | null | undefined,
  laterValue: number | null,
  maxIncrease: number,
): boolean {
  const increase = (laterValue ?? 0) - (earlierValue ?? 0);
  return increase >= 0 && increase <= maxIncrease;
}

/**
 * True if `later` follows `earlier` in time, and no counter decreases or increases impossibly fast
 * between them. Without `earlier`, compares with the zero counters at `startedAt`.
 */
export function isPlausibleSuccessor(
  earlier: LiveSample | undefined,
  later: LiveSample,
  startedAt: number,
): boolean {
  const intervalS = (later.ts - (earlier?.ts ?? startedAt)) / 1000;
  const maxDistanceM = ((later.peakSpeedMs ?? 0) + MAX_DISTANCE_ABOVE_PEAK_SPEED_M) * intervalS;
  return (
    intervalS > 0 &&
    isIncreaseWithin(earlier?.distanceM, later.distanceM, maxDistanceM) &&
    isIncreaseWithin(earlier?.hsDistanceM, later.hsDistanceM, maxDistanceM) &&
    isIncreaseWithin(earlier?.playerLoad, later.playerLoad, MAX_LOAD_PER_SECOND * intervalS) &&
    isIncreaseWithin(
      earlier?.accelCount,
      later.accelCount,
      MAX_ACCELERATIONS_PER_SECOND * intervalS,
    )
  );
}

function raiseCounters(sample: LiveSample, minimum: LiveSample): LiveSample {
  return {
    ...sample,
    distanceM: getMaximum(sample.distanceM, minimum.distanceM),
    hsDistanceM: getMaximum(sample.hsDistanceM, minimum.hsDistanceM),
    playerLoad: getMaximum(sample.playerLoad, minimum.playerLoad),
    accelCount: getMaximum(sample.accelCount, minimum.accelCount),
  };
}

/**
 * Returns a function that takes the samples after `lastStoredSample` in order, and returns each one
 * to store, or null. When two consecutive samples agree on a lower counter, the stored one was too
 * high: that counter is held until the device reaches it, so that one bad packet blocks no others.
 */
export function createSampleFilter(startedAt: number, lastStoredSample?: LiveSample) {
  let lastAccepted = lastStoredSample;
  let lastReceived = lastStoredSample;

  function acceptSample(sample: LiveSample): LiveSample | null {
    if (isPlausibleSuccessor(lastAccepted, sample, startedAt)) return sample;
    if (!lastAccepted || !isPlausibleSuccessor(lastReceived, sample, startedAt)) return null;
    const raisedSample = raiseCounters(sample, lastAccepted);
    return isPlausibleSuccessor(lastAccepted, raisedSample, startedAt) ? raisedSample : null;
  }

  return (sample: LiveSample): LiveSample | null => {
    const acceptedSample = acceptSample(sample);
    lastAccepted = acceptedSample ?? lastAccepted;
    lastReceived = sample;
    return acceptedSample;
  };
}
