import { hasSignal } from '../../lib/deviceHealth';
import type { RunningSpeed } from '../standardSensorCodec';

/** Above any runner's speed. */
export const MAX_RUNNING_SPEED_MS = 20;
/** Some sensors advance their counter in steps of several strides. */
const MAX_COUNTER_STEP_M = 10;

export interface Distances {
  distanceM: number;
  hsDistanceM: number;
}

export interface SpeedReading extends RunningSpeed {
  elapsedMs: number;
}

/** Null if either reading has no counter, or if the counter was reset or jumped. */
function getCounterIncreaseM(previous: SpeedReading, current: SpeedReading): number | null {
  if (previous.totalDistanceM === null || current.totalDistanceM === null) return null;

  const increaseM = current.totalDistanceM - previous.totalDistanceM;
  const intervalS = (current.elapsedMs - previous.elapsedMs) / 1000;
  const maxIncreaseM = MAX_RUNNING_SPEED_MS * intervalS + MAX_COUNTER_STEP_M;
  return increaseM >= 0 && increaseM <= maxIncreaseM ? increaseM : null;
}

/**
 * Adds the distance between two readings: the increase of the sensor's counter, or else speed over
 * time. The speed in a signal gap is unknown, so a gap adds nothing but the counter's increase.
 */
export function addDistance(
  { distanceM, hsDistanceM }: Distances,
  [previous, current]: [SpeedReading, SpeedReading],
  highSpeedThresholdMs: number,
): Distances {
  const isContinuous = hasSignal(previous.elapsedMs, current.elapsedMs);
  const measuredIntervalS = isContinuous ? (current.elapsedMs - previous.elapsedMs) / 1000 : 0;
  const increaseM = getCounterIncreaseM(previous, current) ?? current.speedMs * measuredIntervalS;
  const isHighSpeed = isContinuous && current.speedMs >= highSpeedThresholdMs;
  return {
    distanceM: distanceM + increaseM,
    hsDistanceM: hsDistanceM + (isHighSpeed ? increaseM : 0),
  };
}
