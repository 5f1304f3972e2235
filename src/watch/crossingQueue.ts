import type { Target } from '../types/target';
import type { WatchAlert } from '../types/watchSnapshot';
import { hasElapsed } from './deadlineTimer';
import type { WearerReading } from './wearerReading';

/** Longer than the maximum backoff plus the send timeout, so a short outage loses no crossing. */
const CROSSING_LIFETIME_MS = 30_000;

/** A limit is queued last, so that it is the alert that stays on the watch's screen. */
const CROSSING_STATUSES = ['met', 'exceeded'] as const;

/** A change of a target's status to `met` or `exceeded`. */
export interface Crossing extends Pick<WatchAlert, 'id' | 'status'> {
  target: Target;
  detectedAt: number;
}

interface CrossingQueue {
  /** Queues the crossings since the last reading. Returns the oldest that is not acknowledged. */
  recordReading: (reading: WearerReading | undefined, now: number) => Crossing | undefined;
  acknowledgeCrossing: (crossingId: number) => void;
}

function isSameParticipation(first: WearerReading, second: WearerReading): boolean {
  return (
    first.activity.id === second.activity.id && first.participant.key === second.participant.key
  );
}

function listTargets(reading: WearerReading, status: Crossing['status']): Target[] {
  return reading.targets
    .filter((progress) => progress.status === status)
    .map(({ target }) => target);
}

function listCrossings(previousReading: WearerReading, reading: WearerReading) {
  // A download can change the totals of an ended activity.
  if (previousReading.phase === 'ended') return [];

  return CROSSING_STATUSES.flatMap((status) => {
    const previousMetrics = listTargets(previousReading, status).map(({ metric }) => metric);
    return listTargets(reading, status)
      .filter(({ metric }) => !previousMetrics.includes(metric))
      .map((target) => ({ status, target }));
  });
}

/** The first reading of a participation is the baseline, so a restart repeats no crossing. */
export function createCrossingQueue(): CrossingQueue {
  let crossings: Crossing[] = [];
  let lastCrossingId = 0;
  let previousReading: WearerReading | undefined;

  return {
    recordReading(reading, now) {
      if (reading && previousReading && isSameParticipation(previousReading, reading)) {
        for (const crossing of listCrossings(previousReading, reading)) {
          lastCrossingId += 1;
          crossings.push({ ...crossing, id: lastCrossingId, detectedAt: now });
        }
      } else {
        crossings = [];
      }
      previousReading = reading;
      crossings = crossings.filter(
        ({ detectedAt }) => !hasElapsed(CROSSING_LIFETIME_MS, detectedAt, now),
      );
      return crossings[0];
    },
    acknowledgeCrossing(crossingId) {
      crossings = crossings.filter(({ id }) => id !== crossingId);
    },
  };
}
