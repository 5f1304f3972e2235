import type { LiveSample, Peaks, SampleSeries } from '../types/sample';

export function getMaximum(first: number | null, second: number | null): number | null {
  if (first === null) return second;
  return second !== null && second > first ? second : first;
}

/** The index of the first sample later than `ts`, by binary search. */
export function findIndexAfter(samples: LiveSample[], ts: number): number {
  if ((samples.at(-1)?.ts ?? ts) <= ts) return samples.length;
  if ((samples[0]?.ts ?? ts) > ts) return 0;

  let lowIndex = 0;
  let highIndex = samples.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((samples[middleIndex]?.ts ?? ts) <= ts) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

export function findPeaks(samples: LiveSample[], initialPeaks?: Peaks): Peaks {
  let maxSpeedMs = initialPeaks?.maxSpeedMs ?? null;
  let maxHrBpm = initialPeaks?.maxHrBpm ?? null;
  for (const sample of samples) {
    maxSpeedMs = getMaximum(maxSpeedMs, sample.peakSpeedMs);
    maxHrBpm = getMaximum(maxHrBpm, sample.hrBpm);
  }
  return { maxSpeedMs, maxHrBpm };
}

/** The `ts` up to which `samples` has one sample for every second after `startedAt`. */
export function findContiguousEnd(samples: LiveSample[], startedAt: number): number {
  let endTs = startedAt;
  for (const { ts } of samples) {
    if (ts - endTs > 1000) break;
    endTs = ts;
  }
  return endTs;
}

function isLaterThanPrevious(sample: LiveSample, index: number, samples: LiveSample[]): boolean {
  return index === 0 || sample.ts > (samples[index - 1]?.ts ?? 0);
}

/** Sorts by `ts` and removes duplicates. Takes ownership of the array. */
export function buildSeries(storedSamples: LiveSample[]): SampleSeries {
  const samples = storedSamples.every(isLaterThanPrevious)
    ? storedSamples
    : storedSamples.sort((first, second) => first.ts - second.ts).filter(isLaterThanPrevious);
  return { samples, peaks: findPeaks(samples) };
}

/**
 * Inserts into `series.samples` without copying it, so the cost does not grow with the recording.
 * Returns `series` itself for a duplicate `ts`.
 */
export function addSample(series: SampleSeries, sample: LiveSample): SampleSeries {
  const { samples } = series;
  const index = findIndexAfter(samples, sample.ts);
  if (samples[index - 1]?.ts === sample.ts) return series;

  samples.splice(index, 0, sample);
  return { samples, peaks: findPeaks([sample], series.peaks) };
}
