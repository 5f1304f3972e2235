import type { AccountData } from '../../store/accountData';
import { findActivity } from '../activities/activityQueries';
import { ExportError } from './exportError';

/** A yield waits for the next frame, so a shorter slice would spend much of the export waiting. */
const TIME_SLICE_MS = 40;

export interface ExportOptions {
  /** Receives 0, then a non-decreasing fraction once per time slice, then 1 before sharing. */
  onProgress?: (fraction: number) => void;
  /** No effect once the share sheet is open. */
  signal?: AbortSignal;
}

/**
 * Awaited after each unit of work. Once the time slice has expired, reports `fraction` and yields
 * to the event loop. Throws an ExportError if the export was cancelled or its activity deleted.
 */
export type Checkpoint = (fraction: number) => Promise<void>;

export function createCheckpoint(
  account: AccountData,
  activityId: string,
  { onProgress, signal }: ExportOptions,
): Checkpoint {
  const { clock } = account.services;
  let sliceStartedAt = clock.getTime();

  return async function runCheckpoint(fraction) {
    // The absolute value also ends the slice when the phone's clock is set back.
    if (Math.abs(clock.getTime() - sliceStartedAt) >= TIME_SLICE_MS) {
      onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartedAt = clock.getTime();
    }
    if (signal?.aborted) throw new ExportError('cancelled');
    if (!findActivity(account, activityId)) throw new ExportError('not-found');
  };
}
