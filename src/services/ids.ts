import { getRandomValues, randomUUID } from 'expo-crypto';

import type { IdGenerator } from '../types/services/platform';

/** Never 0, which the tracker protocol reserves for an idle device. */
function createRecordingId(): number {
  const [randomValue] = getRandomValues(new Uint32Array(1));
  return randomValue || 1;
}

export function createIdGenerator(): IdGenerator {
  return { createUuid: randomUUID, createRecordingId };
}
