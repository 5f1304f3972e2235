import type { Movement, MovementStep } from './movement';

const EFFORT_ACCELERATION_MS2 = 3;
const EFFORT_DURATION_MS = 500;

/** What a device has measured by the end of a second. */
export interface Measurements {
  speedMs: number;
  peakSpeedMs: number;
  hrBpm: number | null;
  distanceM: number;
  hsDistanceM: number;
  playerLoad: number;
  accelCount: number;
}

/** Returns a function that measures the next second of `movement`, with counters from 0. */
export function createMeter(movement: Movement, highSpeedThresholdMs: number): () => Measurements {
  const counters = { distanceM: 0, hsDistanceM: 0, playerLoad: 0, accelCount: 0 };
  let effortDurationMs = 0;

  function countEffort({ accelMs2, durationMs }: MovementStep): void {
    const wasCounted = effortDurationMs >= EFFORT_DURATION_MS;
    effortDurationMs = accelMs2 >= EFFORT_ACCELERATION_MS2 ? effortDurationMs + durationMs : 0;
    if (!wasCounted && effortDurationMs >= EFFORT_DURATION_MS) counters.accelCount += 1;
  }

  return () => {
    const steps = movement();
    for (const step of steps) {
      counters.distanceM += step.distanceM;
      counters.playerLoad += step.playerLoad;
      if (step.speedMs >= highSpeedThresholdMs) counters.hsDistanceM += step.distanceM;
      countEffort(step);
    }
    const heartRates = steps.flatMap(({ hrBpm }) => hrBpm ?? []);
    return {
      ...counters,
      speedMs: steps.at(-1)?.speedMs ?? 0,
      peakSpeedMs: Math.max(0, ...steps.map(({ speedMs }) => speedMs)),
      hrBpm: heartRates.length > 0 ? Math.round(Math.max(...heartRates)) : null,
    };
  };
}
