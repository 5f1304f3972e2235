import { getExpoModule } from './nativeModules/expoModules';

import { createFileStore } from '../fileStore';

// jest-expo backs the library with the library's own in-memory native module.
const { FileSystemFile, FileSystemFileHandle, __resetMockFileSystem } = getExpoModule('FileSystem');
// `jest.restoreAllMocks` would remove the implementation from the mock function.
const resetFileSystem = __resetMockFileSystem.getMockImplementation();

const PATH = 'accounts/owner/activities/first/1.samples';
const files = createFileStore();

async function readByteValues(path) {
  return [...(await files.readBytes(path))];
}

function throwIoError() {
  throw new Error('I/O error');
}

afterEach(() => {
  jest.restoreAllMocks();
  resetFileSystem();
});

it('reports size 0 for a missing file', () => {
  expect(files.getSize(PATH)).toBe(0);
});

it('reports the size of a file', () => {
  files.writeBytes(PATH, 0, Uint8Array.of(1, 2, 3));

  expect(files.getSize(PATH)).toBe(3);
});

it('throws when the size cannot be read', () => {
  jest.spyOn(FileSystemFile.prototype, 'info').mockImplementation(throwIoError);

  expect(() => files.getSize(PATH)).toThrow('I/O error');
});

it('reads no bytes from a missing file', async () => {
  expect(await readByteValues(PATH)).toEqual([]);
});

it('appends at the end of a file', async () => {
  files.writeBytes(PATH, 0, Uint8Array.of(1, 2));

  files.writeBytes(PATH, 2, Uint8Array.of(3));

  expect(await readByteValues(PATH)).toEqual([1, 2, 3]);
});

it('overwrites at an offset without truncating', async () => {
  files.writeBytes(PATH, 0, Uint8Array.of(1, 2, 3));

  files.writeBytes(PATH, 1, Uint8Array.of(9));

  expect(await readByteValues(PATH)).toEqual([1, 9, 3]);
});

it('rejects an offset beyond the end of the file', () => {
  expect(() => files.writeBytes(PATH, 1, Uint8Array.of(1))).toThrow(RangeError);
});

it('closes the handle when a write throws', () => {
  jest.spyOn(FileSystemFileHandle.prototype, 'writeBytes').mockImplementation(throwIoError);
  const close = jest.spyOn(FileSystemFileHandle.prototype, 'close');

  expect(() => files.writeBytes(PATH, 0, Uint8Array.of(1))).toThrow('I/O error');
  expect(close).toHaveBeenCalledTimes(1);
});

it('deletes a file', () => {
  files.writeBytes(PATH, 0, Uint8Array.of(1));

  files.deleteFile(PATH);

  expect(files.getSize(PATH)).toBe(0);
});

it('deletes only the files under a directory', () => {
  const paths = [PATH, 'accounts/other/1.samples'];
  paths.forEach((path) => files.writeBytes(path, 0, Uint8Array.of(1)));

  files.deleteDirectory('accounts/owner');

  expect(paths.map(files.getSize)).toEqual([0, 1]);
});

it.each(['deleteFile', 'deleteDirectory'])('%s ignores a missing path', (methodName) => {
  expect(() => files[methodName]('missing')).not.toThrow();
});
