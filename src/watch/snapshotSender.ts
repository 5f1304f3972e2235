import { getBackoffDelayMs } from '../lib/backoff';
import type { Result } from '../types/result';
import type { Services } from '../types/services';
import type { WatchErrorCode } from '../types/services/watch';
import type { WatchSnapshot } from '../types/watchSnapshot';
import { createDeadlineTimer, hasElapsed } from './deadlineTimer';

const SEND_TIMEOUT_MS = 3_000;
const SEND_BACKOFF = { initialDelayMs: 1_000, maxDelayMs: 15_000 };
const CONTEXT_INTERVAL_MS = 15_000;
const UNREACHABLE_RESULT = { ok: false, code: 'unreachable' } as const;

interface SnapshotSender {
  /** Sends `snapshot` as soon as the link is free, unless a later one replaces it first. */
  queueSnapshot: (snapshot: WatchSnapshot) => void;
  /** After a change of the link: the next snapshot is sent without backoff and written as context. */
  resetDelays: () => void;
  checkDeadline: (now: number) => void;
  /** Sends `finalSnapshot` once, at once, and reports no further result. */
  close: (finalSnapshot: WatchSnapshot) => void;
}

/** Keeps one message in flight. No error of the link reaches the caller. */
export function createSnapshotSender(
  { clock, logger, watch }: Pick<Services, 'clock' | 'logger' | 'watch'>,
  onResult: (result: Result<WatchErrorCode>, snapshot: WatchSnapshot) => void,
): SnapshotSender {
  const timer = createDeadlineTimer(clock);
  let queuedSnapshot: WatchSnapshot | null = null;
  let inFlightSnapshot: WatchSnapshot | null = null;
  let isBackingOff = false;
  let failureCount = 0;
  let lastContext: { snapshot: WatchSnapshot; writtenAt: number } | null = null;

  function isContextOutdated({ athleteName }: WatchSnapshot): boolean {
    return (
      lastContext?.snapshot.athleteName !== athleteName ||
      hasElapsed(CONTEXT_INTERVAL_MS, lastContext.writtenAt, clock.getTime())
    );
  }

  function writeContext(snapshot: WatchSnapshot): void {
    lastContext = { snapshot, writtenAt: clock.getTime() };
    try {
      watch.updateContext(JSON.stringify(snapshot));
    } catch (error) {
      logger.logError(`Writing watch snapshot ${snapshot.sequenceNumber} as context failed`, error);
    }
  }

  async function sendMessage(snapshot: WatchSnapshot): Promise<Result<WatchErrorCode>> {
    try {
      return await watch.sendSnapshot(JSON.stringify(snapshot));
    } catch (error) {
      logger.logError(`Sending watch snapshot ${snapshot.sequenceNumber} failed`, error);
      return UNREACHABLE_RESULT;
    }
  }

  function sendQueuedSnapshot(): void {
    const snapshot = queuedSnapshot;
    if (!snapshot || inFlightSnapshot || isBackingOff) return;

    queuedSnapshot = null;
    inFlightSnapshot = snapshot;
    timer.schedule(() => finishSend(snapshot, UNREACHABLE_RESULT), SEND_TIMEOUT_MS);
    void sendMessage(snapshot).then((result) => finishSend(snapshot, result));
  }

  function finishSend(snapshot: WatchSnapshot, result: Result<WatchErrorCode>): void {
    if (snapshot !== inFlightSnapshot) return;

    timer.cancel();
    inFlightSnapshot = null;
    onResult(result, snapshot);
    if (result.ok) {
      failureCount = 0;
      sendQueuedSnapshot();
    } else {
      queuedSnapshot ??= snapshot;
      isBackingOff = true;
      failureCount += 1;
      timer.schedule(endBackoff, getBackoffDelayMs(failureCount, SEND_BACKOFF));
    }
  }

  function endBackoff(): void {
    isBackingOff = false;
    sendQueuedSnapshot();
  }

  return {
    queueSnapshot(snapshot) {
      const isPhaseChange = snapshot.phase !== lastContext?.snapshot.phase;
      if (isPhaseChange) isBackingOff = false;
      if (isPhaseChange || isContextOutdated(snapshot)) writeContext(snapshot);
      queuedSnapshot = snapshot;
      sendQueuedSnapshot();
    },
    resetDelays() {
      isBackingOff = false;
      failureCount = 0;
      lastContext = null;
    },
    checkDeadline: timer.checkDeadline,
    close(finalSnapshot) {
      timer.cancel();
      inFlightSnapshot = null;
      writeContext(finalSnapshot);
      void sendMessage(finalSnapshot);
    },
  };
}
