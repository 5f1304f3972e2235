import type { WatchServices } from './watchServices';

/** Lets the screen turn off when the phone stops sending in the middle of an activity. */
const EXIT_TIMEOUT_MS = 10 * 60_000;
/** The phone gets no reachability event, so only a request ends its backoff early. */
const REQUEST_INTERVAL_MS = 3_000;

interface ActivityMode {
  /** Enters the mode and restarts its timers. Called for each snapshot of an activity. */
  renew: () => void;
  exit: () => void;
}

/** Keeps the screen on, and requests a snapshot while none arrives. */
export function createActivityMode({ keepAwake, phoneLink }: WatchServices): ActivityMode {
  let exitTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let requestIntervalId: ReturnType<typeof setInterval> | undefined;
  let releaseLock: (() => void) | null = null;

  function clearTimers(): void {
    clearTimeout(exitTimeoutId);
    clearInterval(requestIntervalId);
  }

  function exitActivityMode(): void {
    clearTimers();
    releaseLock?.();
    releaseLock = null;
  }

  return {
    renew() {
      clearTimers();
      exitTimeoutId = setTimeout(exitActivityMode, EXIT_TIMEOUT_MS);
      requestIntervalId = setInterval(phoneLink.requestSnapshot, REQUEST_INTERVAL_MS);
      releaseLock ??= keepAwake.acquireLock();
    },
    exit: exitActivityMode,
  };
}
