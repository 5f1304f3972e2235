import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../types/services/platform';

export function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

/** Uses `info`, which throws on an I/O error. `File.size` reports it as a missing file. */
function getSize(path: string): number {
  return resolveFile(path).info().size ?? 0;
}

async function readBytes(path: string): Promise<Uint8Array> {
  const file = resolveFile(path);
  return file.exists ? file.bytes() : new Uint8Array();
}

/**
 * Writes through a `FileHandle`, which throws on a full disk. On iOS, `File.write` with `append`
 * raises an Objective-C exception instead.
 */
function writeBytes(path: string, offset: number, bytes: Uint8Array): void {
  const file = resolveFile(path);
  if (!file.exists) file.create({ intermediates: true });

  const handle = file.open(FileMode.ReadWrite);
  try {
    const { size } = handle;
    if (size === null || offset > size) {
      throw new RangeError(`offset ${offset} exceeds the size of ${path}, ${size} bytes`);
    }
    handle.offset = offset;
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createFileStore(): FileStore {
  return {
    getSize,
    readBytes,
    writeBytes,
    deleteFile: (path) => deleteIfExists(resolveFile(path)),
    deleteDirectory: (path) => deleteIfExists(new Directory(Paths.document, path)),
  };
}
