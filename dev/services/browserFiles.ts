import { del, delMany, entries, set } from 'idb-keyval';

import type { FileStore, Logger, Sharing } from '../../src/types/services/platform';
import { createMemoryFileStore } from '../fakes/memoryFileStore';

/** Files in memory, mirrored to IndexedDB so that they outlive a reload. */
export async function createBrowserFileStore(logger: Logger): Promise<FileStore> {
  const memoryFiles = createMemoryFileStore(await entries<string, Uint8Array>());
  const logFailure = (error: unknown) =>
    logger.logError('Mirroring a file to IndexedDB failed', error);

  return {
    ...memoryFiles,
    writeBytes(path, offset, bytes) {
      memoryFiles.writeBytes(path, offset, bytes);
      memoryFiles
        .readBytes(path)
        .then((content) => set(path, content))
        .catch(logFailure);
    },
    deleteFile(path) {
      memoryFiles.deleteFile(path);
      del(path).catch(logFailure);
    },
    deleteDirectory(directory) {
      const paths = [...memoryFiles.listFiles().keys()].filter((path) =>
        path.startsWith(`${directory}/`),
      );
      memoryFiles.deleteDirectory(directory);
      delMany(paths).catch(logFailure);
    },
  };
}

/** Saves the file as a browser download. */
export function createBrowserSharing(files: FileStore): Sharing {
  return {
    async shareFile(path) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([new Uint8Array(await files.readBytes(path))]));
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
