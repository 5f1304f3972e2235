import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const STEPS_PER_SECOND = 10;
const LOAD_PER_METRE = 0.1;

/** An interval in which the wearer's speed and acceleration are constant. */
export interface MovementStep {
  durationMs: number;
  speedMs: number;
  accelMs2: number;
  hrBpm: number | null;
  /** Gained in this step. */
  distanceM: number;
  /** Gained in this step. */
  playerLoad: number;
}

/** Each call returns the steps of the next second. */
export type Movement = () => MovementStep[];

/** Ranges are [minimum, maximum]. The probabilities add up to 1. */
const GAITS = [
  { name: 'stand', probability: 0.22, speedMs: [0, 0.2], durationS: [3, 11], accelMs2: 1 },
  { name: 'walk', probability: 0.43, speedMs: [0.8, 1.6], durationS: [5, 14], accelMs2: 1 },
  { name: 'jog', probability: 0.21, speedMs: [2.2, 3.5], durationS: [3, 9], accelMs2: 1.8 },
  { name: 'run', probability: 0.115, speedMs: [3.8, 5.6], durationS: [2, 5], accelMs2: 2.8 },
  { name: 'sprint', probability: 0.025, speedMs: [6.3, 8.6], durationS: [2.5, 4.5], accelMs2: 3.8 },
] as const;
const DECELERATION_MS2 = 2.5;

function buildStep(
  durationMs: number,
  speedMs: number,
  accelMs2: number,
  hrBpm: number,
): MovementStep {
  const distanceM = (speedMs * durationMs) / 1000;
  return {
    durationMs,
    speedMs,
    accelMs2,
    hrBpm,
    distanceM,
    playerLoad: distanceM * LOAD_PER_METRE,
  };
}

/**
 * A footballer's random sequence of gaits, determined by `seed`. While `getFixedSpeedMs` returns a
 * number, the wearer moves at exactly that speed instead.
 */
export function createMovement(
  seed: number,
  getFixedSpeedMs: () => number | null = () => null,
): Movement {
  const generator = xoroshiro128plus(seed);
  // The first values of consecutive seeds are correlated.
  generator.unsafeJump?.();
  const drawNumber = ([min, max]: readonly [number, number]) =>
    min + ((max - min) * unsafeUniformIntDistribution(0, 9_999, generator)) / 10_000;
  const baseHrBpm = drawNumber([104, 120]);
  const maxHrBpm = drawNumber([186, 200]);
  const topSpeedMs = drawNumber([7.4, 8.8]);
  let hrBpm = baseHrBpm;
  let speedMs = 0;
  let phase = buildPhase(GAITS[2]);

  function buildPhase(gait: (typeof GAITS)[number]) {
    return {
      speedMs: Math.min(drawNumber(gait.speedMs), topSpeedMs),
      accelMs2: gait.accelMs2 * drawNumber([0.85, 1.15]),
      remainingStepCount: Math.round(drawNumber(gait.durationS) * STEPS_PER_SECOND),
    };
  }

  function drawGait() {
    let remainingProbability = drawNumber([0, 1]);
    for (const gait of GAITS) {
      remainingProbability -= gait.probability;
      if (remainingProbability < 0) return gait;
    }
    return GAITS[0];
  }

  /** Heart rate rises faster than it recovers. */
  function advanceHeartRate(): void {
    const demandBpm = baseHrBpm + 19 * speedMs;
    hrBpm = Math.min(hrBpm + (demandBpm - hrBpm) / (demandBpm > hrBpm ? 12 : 28), maxHrBpm);
  }

  function advanceStep(speedFactor: number): MovementStep {
    if (phase.remainingStepCount === 0) phase = buildPhase(drawGait());
    phase.remainingStepCount -= 1;
    const requiredAccelMs2 = (phase.speedMs * speedFactor - speedMs) * STEPS_PER_SECOND;
    const accelMs2 = Math.max(-DECELERATION_MS2, Math.min(requiredAccelMs2, phase.accelMs2));
    speedMs = Math.max(speedMs + accelMs2 / STEPS_PER_SECOND, 0);
    return buildStep(1000 / STEPS_PER_SECOND, speedMs, accelMs2, hrBpm);
  }

  return () => {
    advanceHeartRate();
    const fixedSpeedMs = getFixedSpeedMs();
    if (fixedSpeedMs !== null) {
      speedMs = fixedSpeedMs;
      return [buildStep(1000, speedMs, 0, hrBpm)];
    }
    const speedFactor = drawNumber([0.95, 1.05]);
    return Array.from({ length: STEPS_PER_SECOND }, () => advanceStep(speedFactor));
  };
}
