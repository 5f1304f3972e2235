import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../types/services/platform';

/** AsyncStorage removes duplicate keys in quadratic time, and merges concurrent calls first. */
export const READ_BATCH_SIZE = 250;

async function readInBatches(keys: string[]): ReturnType<KeyValueStore['multiGet']> {
  const rows = [];
  for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
    rows.push(...(await AsyncStorage.multiGet(keys.slice(index, index + READ_BATCH_SIZE))));
  }
  return rows;
}

export function createKeyValueStore(): KeyValueStore {
  return {
    getAllKeys: AsyncStorage.getAllKeys,
    multiGet: readInBatches,
    multiSet: AsyncStorage.multiSet,
    multiRemove: AsyncStorage.multiRemove,
  };
}
