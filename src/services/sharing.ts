import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../types/services/platform';
import { resolveFile } from './fileStore';

/** Only Android reads the MIME type. iOS derives the type from the file extension. */
const MIME_TYPES = { zip: 'application/zip', csv: 'text/csv' };

export function createSharing(): Sharing {
  return {
    shareFile: (path, fileType) =>
      shareAsync(resolveFile(path).uri, { mimeType: MIME_TYPES[fileType] }),
  };
}
