interface BackoffOptions {
  initialDelayMs: number;
  maxDelayMs: number;
}

/** The delay after failed attempt number `attemptCount` (from 1). Doubles up to `maxDelayMs`. */
export function getBackoffDelayMs(
  attemptCount: number,
  { initialDelayMs, maxDelayMs }: BackoffOptions,
): number {
  return Math.min(initialDelayMs * 2 ** Math.max(attemptCount - 1, 0), maxDelayMs);
}
