import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isRecordingStarted, listAssignedRecordings, listSegments } from '../lib/segments';
import { buildActivitySummary, type ActivitySummary } from '../lib/summary';
import type { Activity } from '../types/activity';
import type { Participant } from '../types/assignment';
import type { Recording } from '../types/recording';
import type { SampleSegment, SampleSeries, TimeWindow } from '../types/sample';
import { useAccount } from './useAccount';

export interface SampleLoad {
  status: 'loading' | 'loaded' | 'failed';
  retryLoad: () => void;
}

/** Keeps the samples of `recordings` in memory while the component is mounted. */
export function useSampleLease(recordings: Recording[]): SampleLoad {
  const { samples } = useAccount();
  const [status, setStatus] = useState<SampleLoad['status']>('loading');
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const lease = samples.acquireLease(recordings.filter(isRecordingStarted));
    void lease.loaded.then((isLoaded) => setStatus(isLoaded ? 'loaded' : 'failed'));
    return lease.release;
  }, [samples, recordings, attemptCount]);

  return { status, retryLoad: () => setAttemptCount(attemptCount + 1) };
}

/** Re-renders only for a sample of one of `recordings`. */
export function useSeries(recordings: Recording[]): Record<number, SampleSeries | undefined> {
  return useStore(
    useAccount().stores.samples,
    useShallow((state) =>
      Object.fromEntries(recordings.map(({ id }) => [id, state.seriesByRecordingId[id]])),
    ),
  );
}

export function useSegments(activity: Activity, { assignments }: Participant): SampleSegment[] {
  const recordings = listAssignedRecordings(activity.recordings, assignments);
  return listSegments(recordings, assignments, useSeries(recordings));
}

export function useActivitySummary(activity: Activity, window: TimeWindow): ActivitySummary {
  return buildActivitySummary(activity, useSeries(activity.recordings), window);
}

/** True once every device of the activity is known to measure no distance, as heart-rate straps do. */
export function useIsHeartRateOnly({ recordings }: Activity): boolean {
  return useStore(
    useAccount().stores.samples,
    (state) =>
      recordings.length > 0 &&
      recordings.every(({ id }) => state.seriesByRecordingId[id]?.samples[0]?.distanceM === null),
  );
}
