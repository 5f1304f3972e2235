import pLimit from 'p-limit';

import type { KeyValueStore, Logger } from '../types/services/platform';

export const WRITE_RETRY_DELAY_MS = 5_000;

export interface WriteQueue {
  /** A null `value` removes the key. Writes made in one tick are committed in one batch. */
  enqueueWrite: (key: string, value: string | null) => void;
  /** The writes that are not yet stored. */
  pendingValues: ReadonlyMap<string, string | null>;
  /** Resolves true once every earlier write is stored, or false if storing failed. */
  flushWrites: () => Promise<boolean>;
}

interface WriteQueueOptions {
  keyValueStore: KeyValueStore;
  logger: Logger;
  onWriteResult: (isStored: boolean) => void;
}

/** Writes in order, keeps only the latest value of a key, and retries until the write succeeds. */
export function createWriteQueue({
  keyValueStore,
  logger,
  onWriteResult,
}: WriteQueueOptions): WriteQueue {
  const pendingValues = new Map<string, string | null>();
  const runExclusive = pLimit(1);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeBatch(batch: [string, string | null][]): Promise<void> {
    const entries = batch.filter((entry): entry is [string, string] => entry[1] !== null);
    const removedKeys = batch.filter(([, value]) => value === null).map(([key]) => key);
    // Removals come first: on a full disk they free space for the entries.
    if (removedKeys.length > 0) await keyValueStore.multiRemove(removedKeys);
    if (entries.length > 0) await keyValueStore.multiSet(entries);
  }

  async function writePendingValues(): Promise<boolean> {
    const batch = [...pendingValues];
    if (batch.length === 0) return true;

    clearTimeout(retryTimer);
    try {
      await writeBatch(batch);
    } catch (error) {
      logger.logError(`Writing ${batch.length} rows failed`, error);
      retryTimer = setTimeout(() => void flushWrites(), WRITE_RETRY_DELAY_MS);
      onWriteResult(false);
      return false;
    }
    for (const [key, value] of batch) {
      if (pendingValues.get(key) === value) pendingValues.delete(key);
    }
    onWriteResult(true);
    return true;
  }

  function flushWrites(): Promise<boolean> {
    return runExclusive(writePendingValues);
  }

  return {
    enqueueWrite(key, value) {
      pendingValues.set(key, value);
      void flushWrites();
    },
    flushWrites,
    pendingValues,
  };
}
