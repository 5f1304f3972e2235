import type { Clock } from '../types/services/platform';

export function createClock(): Clock {
  return { getTime: () => Date.now() };
}
