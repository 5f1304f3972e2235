import { installNativeModule } from '../platforms';

const rows = new Map<string, string>();

export const nativeStorage = installNativeModule('RNCAsyncStorage', {
  getAllKeys: (callback) => callback(null, [...rows.keys()]),
  multiGet: jest.fn((keys, callback) =>
    callback(
      null,
      keys.map((key) => [key, rows.get(key) ?? null]),
    ),
  ),
  multiSet(entries, callback) {
    entries.forEach(([key, value]) => rows.set(key, value));
    callback(null);
  },
  multiRemove(keys, callback) {
    keys.forEach((key) => rows.delete(key));
    callback(null);
  },
});
