import type { StartedRecording } from './recording';

/**
 * One second of a recording, which supplies the activity id and serial.
 * A value that the device cannot measure is null.
 */
export interface LiveSample {
  ts: number;
  speedMs: number | null;
  /** The highest speed in the second that ends at `ts`. */
  peakSpeedMs: number | null;
  hrBpm: number | null;
  distanceM: number | null;
  hsDistanceM: number | null;
  playerLoad: number | null;
  accelCount: number | null;
}

/** Sample fields that accumulate from 0 at the start of the recording. */
export type CounterField = 'distanceM' | 'hsDistanceM' | 'playerLoad' | 'accelCount';

export interface Peaks {
  maxSpeedMs: number | null;
  maxHrBpm: number | null;
}

/**
 * The samples of one recording in order of `ts`. An append creates a new series that shares
 * the `samples` array, so memoize on the series and never on the array.
 */
export interface SampleSeries {
  samples: LiveSample[];
  peaks: Peaks;
}

/** `endAt` is null while the window is open. Periods and assignments are windows. */
export interface TimeWindow {
  startAt: number;
  endAt: number | null;
}

/** A recording, limited to the window of one assignment. */
export interface SampleSegment extends TimeWindow {
  recording: StartedRecording;
  series: SampleSeries;
}

export interface Totals extends Peaks, Record<CounterField, number | null> {
  /** Distance over the time in which distance was measured. */
  metresPerMinute: number | null;
}
