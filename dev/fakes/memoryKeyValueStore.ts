import type { KeyValueStore } from '../../src/types/services/platform';

interface MemoryKeyValueStore extends KeyValueStore {
  values: Map<string, string>;
  faults: { isReadFailing: boolean; isDiskFull: boolean };
}

export function createMemoryKeyValueStore(
  initialValues: Iterable<[string, string]> = [],
): MemoryKeyValueStore {
  const values = new Map(initialValues);
  const faults = { isReadFailing: false, isDiskFull: false };
  return {
    values,
    faults,
    getAllKeys: () => Promise.resolve([...values.keys()]),
    multiGet(keys) {
      if (faults.isReadFailing) return Promise.reject(new Error('Simulated read failure'));
      return Promise.resolve(keys.map((key) => [key, values.get(key) ?? null] as const));
    },
    multiSet(entries) {
      if (faults.isDiskFull) return Promise.reject(new Error('Simulated full disk'));
      for (const [key, value] of entries) values.set(key, value);
      return Promise.resolve();
    },
    multiRemove(keys) {
      for (const key of keys) values.delete(key);
      return Promise.resolve();
    },
  };
}
