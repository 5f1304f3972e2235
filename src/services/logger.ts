import type { Logger } from '../types/services/platform';

/** Writes to the system log at the warning level, because the caller has handled the error. */
export function createLogger(): Logger {
  return { logError: (message, error) => console.warn(message, error) };
}
