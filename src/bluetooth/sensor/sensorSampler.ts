import { hasSignal } from '../../lib/deviceHealth';
import { getMaximum } from '../../lib/sampleSeries';
import type { LiveSample } from '../../types/sample';
import { ProtocolError } from '../errors';
import type { RunningSpeed } from '../standardSensorCodec';
import { addDistance, MAX_RUNNING_SPEED_MS, type Distances, type SpeedReading } from './odometer';

const MAX_HEART_RATE_BPM = 255;

interface SamplerOptions {
  startedAt: number;
  /** The last sample of a recording that continues after an app restart. */
  lastSample: LiveSample | undefined;
  hasSpeedService: boolean;
  highSpeedThresholdMs: number;
}

/** Each method takes the phone's time, and returns the samples of the seconds completed by then. */
export interface SensorSampler {
  addHeartRate: (hrBpm: number | null, now: number) => LiveSample[];
  /** Throws for a speed above MAX_RUNNING_SPEED_MS. */
  addRunningSpeed: (measurement: RunningSpeed, now: number) => LiveSample[];
}

/** Rounds to the resolution of the sample file, so that a restart changes no value. */
function roundValue(value: number | null, scale: number): number | null {
  return value === null ? null : Math.round(value * scale) / scale;
}

/** Converts measurements at any rate to one sample a second, with none inside a signal gap. */
export function createSensorSampler(options: SamplerOptions): SensorSampler {
  const { startedAt, lastSample, highSpeedThresholdMs } = options;
  // A counter is null in every sample of a recording, or in none.
  const hasDistance = lastSample ? lastSample.distanceM !== null : options.hasSpeedService;
  let lastMeasurementAt = lastSample?.ts ?? startedAt;
  let elapsedMs = lastMeasurementAt - startedAt;
  let distances: Distances = {
    distanceM: lastSample?.distanceM ?? 0,
    hsDistanceM: lastSample?.hsDistanceM ?? 0,
  };
  let sampledDistances = distances;
  let heartRate: { hrBpm: number | null; elapsedMs: number } | null = null;
  let speed: SpeedReading | null = null;
  let peakSpeedMs: number | null = null;

  /** `fraction` is the sample's share of the distance since `sampledDistances`. */
  function buildSample(elapsedS: number, fraction: number): LiveSample {
    const speedMs = speed && hasSignal(speed.elapsedMs, elapsedMs) ? speed.speedMs : null;
    const interpolateCounter = (field: keyof Distances) =>
      sampledDistances[field] + (distances[field] - sampledDistances[field]) * fraction;
    return {
      ts: startedAt + elapsedS * 1000,
      speedMs: roundValue(speedMs, 100),
      peakSpeedMs: roundValue(getMaximum(peakSpeedMs, speedMs), 100),
      hrBpm: heartRate && hasSignal(heartRate.elapsedMs, elapsedMs) ? heartRate.hrBpm : null,
      distanceM: hasDistance ? roundValue(interpolateCounter('distanceM'), 10) : null,
      hsDistanceM: hasDistance ? roundValue(interpolateCounter('hsDistanceM'), 10) : null,
      playerLoad: null,
      accelCount: null,
    };
  }

  function addMeasurement(now: number, storeValues: () => void): LiveSample[] {
    const previousElapsedMs = elapsedMs;
    // The elapsed time continues when the phone's clock is set back.
    elapsedMs += Math.max(now - lastMeasurementAt, 0);
    lastMeasurementAt = now;
    storeValues();

    const elapsedS = Math.floor(elapsedMs / 1000);
    const completedSecondCount = elapsedS - Math.floor(previousElapsedMs / 1000);
    if (completedSecondCount === 0) return [];

    const sampleCount = hasSignal(previousElapsedMs, elapsedMs) ? completedSecondCount : 1;
    const samples = Array.from({ length: sampleCount }, (_, index) =>
      buildSample(elapsedS - sampleCount + index + 1, (index + 1) / sampleCount),
    );
    sampledDistances = distances;
    peakSpeedMs = null;
    return samples;
  }

  return {
    addHeartRate: (hrBpm, now) =>
      addMeasurement(now, () => {
        const isPlausible = hrBpm !== null && hrBpm <= MAX_HEART_RATE_BPM;
        heartRate = { hrBpm: isPlausible ? hrBpm : null, elapsedMs };
      }),
    addRunningSpeed(measurement, now) {
      if (measurement.speedMs > MAX_RUNNING_SPEED_MS) {
        throw new ProtocolError(
          `speedMs is ${measurement.speedMs}, expected at most ${MAX_RUNNING_SPEED_MS}`,
        );
      }
      return addMeasurement(now, () => {
        const reading = { ...measurement, elapsedMs };
        if (speed) distances = addDistance(distances, [speed, reading], highSpeedThresholdMs);
        speed = reading;
        peakSpeedMs = getMaximum(peakSpeedMs, reading.speedMs);
      });
    },
  };
}
