import type { Assignment } from '../types/assignment';
import type { SampleSegment, TimeWindow } from '../types/sample';
import { SIGNAL_TIMEOUT_MS } from './deviceHealth';
import { intersectWindows, listSegmentSamples } from './segments';

/** Devices connect one at a time, so a recording normally starts after its assignment. */
const MAX_CONNECTION_DELAY_MS = 30_000;

/** True if the segments of `assignment` have no sample for longer than the signal timeout inside `window`. */
export function hasSampleGap(
  segments: SampleSegment[],
  assignment: Assignment,
  window: TimeWindow,
): boolean {
  const { startAt, endAt } = intersectWindows(assignment, window);
  const connectedAt = Math.min(
    assignment.startAt + MAX_CONNECTION_DELAY_MS,
    ...segments
      .map(({ recording }) => recording.startedAt)
      .filter((startedAt) => startedAt >= assignment.startAt),
  );

  let previousTs = Math.max(startAt, connectedAt);
  for (const segment of segments) {
    for (const { ts } of listSegmentSamples(segment, window)) {
      if (ts - previousTs > SIGNAL_TIMEOUT_MS) return true;
      previousTs = ts;
    }
  }
  return endAt !== Infinity && endAt - previousTs > SIGNAL_TIMEOUT_MS;
}
