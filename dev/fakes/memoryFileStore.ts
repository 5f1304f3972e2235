import type { FileStore } from '../../src/types/services/platform';

interface MemoryFileStore extends FileStore {
  faults: { isReadFailing: boolean; isDiskFull: boolean };
  /** A copy of every file, by path. */
  listFiles: () => Map<string, Uint8Array>;
}

export function createMemoryFileStore(
  initialFiles: Iterable<[string, Uint8Array]> = [],
): MemoryFileStore {
  // `buffer` doubles when full, so an append takes constant time as it does on a disk.
  const files = new Map<string, { buffer: Uint8Array; size: number }>();
  for (const [path, bytes] of initialFiles) files.set(path, { buffer: bytes, size: bytes.length });
  const faults = { isReadFailing: false, isDiskFull: false };

  function copyFile(path: string): Uint8Array {
    const file = files.get(path);
    return file ? file.buffer.slice(0, file.size) : new Uint8Array();
  }

  return {
    faults,
    listFiles: () => new Map([...files.keys()].map((path) => [path, copyFile(path)])),
    getSize: (path) => files.get(path)?.size ?? 0,
    readBytes: (path) =>
      faults.isReadFailing
        ? Promise.reject(new Error('Simulated read failure'))
        : Promise.resolve(copyFile(path)),
    writeBytes(path, offset, bytes) {
      if (faults.isDiskFull) throw new Error('Simulated full disk');
      const file = files.get(path) ?? { buffer: new Uint8Array(), size: 0 };
      if (offset > file.size)
        throw new RangeError(`offset ${offset} exceeds file size ${file.size}`);

      file.size = Math.max(file.size, offset + bytes.length);
      if (file.size > file.buffer.length) {
        const buffer = new Uint8Array(file.size * 2);
        buffer.set(file.buffer);
        file.buffer = buffer;
      }
      file.buffer.set(bytes, offset);
      files.set(path, file);
    },
    deleteFile: (path) => void files.delete(path),
    deleteDirectory(directory) {
      for (const path of files.keys()) {
        if (path.startsWith(`${directory}/`)) files.delete(path);
      }
    },
  };
}
