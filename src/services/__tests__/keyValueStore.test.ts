import { nativeStorage } from './nativeModules/asyncStorage';

import { createKeyValueStore, READ_BATCH_SIZE } from '../keyValueStore';

const ROWS = Array.from({ length: READ_BATCH_SIZE + 1 }, (_, index) => [`key${index}`, `${index}`]);
const KEYS = ROWS.map(([key]) => key);
const keyValueStore = createKeyValueStore();

beforeEach(async () => {
  await keyValueStore.multiSet(ROWS);
  nativeStorage.multiGet.mockClear();
});

it('reads every row, in order', async () => {
  expect(await keyValueStore.multiGet(KEYS)).toEqual(ROWS);
});

it('reads one batch of keys at a time', async () => {
  await keyValueStore.multiGet(KEYS);

  const batchSizes = nativeStorage.multiGet.mock.calls.map(([keys]) => keys.length);
  expect(batchSizes).toEqual([READ_BATCH_SIZE, 1]);
});

it('rejects when a batch cannot be read', async () => {
  nativeStorage.multiGet.mockImplementationOnce((_keys, callback) =>
    callback({ message: 'Database Error' }),
  );

  await expect(keyValueStore.multiGet(KEYS)).rejects.toThrow('Database Error');
});

it('removes rows', async () => {
  await keyValueStore.multiRemove(KEYS.slice(1));

  expect(await keyValueStore.getAllKeys()).toEqual(['key0']);
});
