import { strToU8, Zip, ZipDeflate, type DeflateOptions } from 'fflate';

import { countArchiveSamples, listArchiveEntries } from '../../lib/export/archiveEntries';
import type { ExportData } from '../../lib/export/exportData';
import { generateSummaryCsv } from '../../lib/export/summaryCsv';
import type { Services } from '../../types/services';
import type { Checkpoint } from './checkpoint';
import { ExportError } from './exportError';

/**
 * Compression is the export's largest cost. This text is so repetitive that the fastest level and
 * the smallest hash table give a file only about a tenth larger than the defaults do.
 */
const DEFLATE_OPTIONS: DeflateOptions = { level: 1, mem: 0 };
/** The zip format cannot store a modification time before 1980 in any time zone. */
const MIN_ZIP_TIMESTAMP = Date.UTC(1980, 0, 2);
const ZIP_ORIGIN_UNIX = 3;
const UNIX_REGULAR_FILE_MODE = 0o100644;

export interface WriteRequest {
  services: Services;
  data: ExportData;
  path: string;
  runCheckpoint: Checkpoint;
}

function createFileAppender({ files, logger }: Services, path: string) {
  let offset = 0;
  return function appendBytes(bytes: Uint8Array): void {
    try {
      files.writeBytes(path, offset, bytes);
    } catch (error) {
      logger.logError(`Writing ${bytes.length} export bytes at offset ${offset} failed`, error);
      throw new ExportError('disk-full');
    }
    offset += bytes.length;
  };
}

export async function writeSummary({ services, data, path, runCheckpoint }: WriteRequest) {
  const appendBytes = createFileAppender(services, path);
  for (const { text } of generateSummaryCsv(data)) {
    appendBytes(strToU8(text));
    await runCheckpoint(0);
  }
}

function createEntryStream(path: string, modifiedAt: number): ZipDeflate {
  const stream = new ZipDeflate(path, DEFLATE_OPTIONS);
  stream.mtime = Math.max(modifiedAt, MIN_ZIP_TIMESTAMP);
  // With the default origin, MS-DOS, Info-ZIP's unzip decodes a UTF-8 name as a DOS code page.
  stream.os = ZIP_ORIGIN_UNIX;
  stream.attrs = UNIX_REGULAR_FILE_MODE << 16;
  return stream;
}

/** Streams the zip to `path`, holding one chunk of text in memory at a time. */
export async function writeArchive({ services, data, path, runCheckpoint }: WriteRequest) {
  const exportedAt = services.clock.getTime();
  const entries = listArchiveEntries(data, {
    appVersion: services.appVersion,
    exportedAt,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const totalSampleCount = Math.max(1, countArchiveSamples(data));
  let writtenSampleCount = 0;

  const appendBytes = createFileAppender(services, path);
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    appendBytes(bytes);
  });
  for (const entry of entries) {
    const stream = createEntryStream(entry.path, exportedAt);
    zip.add(stream);
    for (const { text, sampleCount } of entry.chunks) {
      stream.push(strToU8(text));
      writtenSampleCount += sampleCount;
      await runCheckpoint(Math.min(1, writtenSampleCount / totalSampleCount));
    }
    stream.push(new Uint8Array(), true);
  }
  zip.end();
}
