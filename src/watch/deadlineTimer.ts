import type { Clock } from '../types/services/platform';

interface DeadlineTimer {
  /** Replaces the pending callback. */
  schedule: (callback: () => void, delayMs: number) => void;
  /** Runs the pending callback if its delay has elapsed at `now`. */
  checkDeadline: (now: number) => void;
  cancel: () => void;
}

/** Also true if the clock was set back to before `startedAt`. */
export function hasElapsed(durationMs: number, startedAt: number, now: number): boolean {
  return now < startedAt || now - startedAt >= durationMs;
}

/** A timeout that a packet can also fire: Android pauses timers in the background. */
export function createDeadlineTimer(clock: Clock): DeadlineTimer {
  let pending: { callback: () => void; delayMs: number; scheduledAt: number } | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(timeoutId);
    pending = null;
  }

  function runCallback(): void {
    const callback = pending?.callback;
    cancel();
    callback?.();
  }

  return {
    schedule(callback, delayMs) {
      cancel();
      pending = { callback, delayMs, scheduledAt: clock.getTime() };
      timeoutId = setTimeout(runCallback, delayMs);
    },
    checkDeadline(now) {
      if (pending && hasElapsed(pending.delayMs, pending.scheduledAt, now)) runCallback();
    },
    cancel,
  };
}
