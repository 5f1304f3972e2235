import { buildActivityBaseName } from '../../lib/export/exportNames';
import type { AccountData } from '../../store/accountData';
import type { Result } from '../../types/result';
import type { Services } from '../../types/services';
import { createCheckpoint, type ExportOptions } from './checkpoint';
import {
  allocateExportDirectory,
  deleteExportDirectory,
  rotateSharedExports,
} from './exportDirectories';
import { ExportError, type ExportErrorCode } from './exportError';
import { writeArchive, writeSummary, type WriteRequest } from './exportWriters';
import { loadExportData } from './loadExportData';

/** `path` is the shared file's `FileStore` path, and `fileName` its last component. */
export type ExportResult = Result<ExportErrorCode, { path: string; fileName: string }>;

interface ExportFormat {
  fileType: 'zip' | 'csv';
  fileNameSuffix: string;
  writeFile: (request: WriteRequest) => Promise<void>;
}

const ARCHIVE_FORMAT: ExportFormat = {
  fileType: 'zip',
  fileNameSuffix: '.zip',
  writeFile: writeArchive,
};

const SUMMARY_FORMAT: ExportFormat = {
  fileType: 'csv',
  fileNameSuffix: '-summary.csv',
  writeFile: writeSummary,
};

async function openShareSheet(
  { sharing, logger }: Services,
  path: string,
  { fileType }: ExportFormat,
): Promise<void> {
  try {
    await sharing.shareFile(path, fileType);
  } catch (error) {
    logger.logError(`Sharing the ${fileType} export failed`, error);
    throw new ExportError('share-failed');
  }
}

async function runExport(
  account: AccountData,
  activityId: string,
  format: ExportFormat,
  options: ExportOptions,
): Promise<ExportResult> {
  const { services } = account;
  const directory = allocateExportDirectory(account, activityId);
  const runCheckpoint = createCheckpoint(account, activityId, options);
  // Locking the screen would suspend the app in the middle of a long export.
  const releaseKeepAwakeLock = services.keepAwake.acquireLock();
  try {
    options.onProgress?.(0);
    const data = await loadExportData(account, activityId, runCheckpoint);
    const fileName = buildActivityBaseName(data.activity) + format.fileNameSuffix;
    const path = `${directory}/${fileName}`;
    await format.writeFile({ services, data, path, runCheckpoint });
    options.onProgress?.(1);

    await openShareSheet(services, path, format);
    rotateSharedExports(account, directory);
    return { ok: true, path, fileName };
  } catch (error) {
    deleteExportDirectory(account, directory);
    if (error instanceof ExportError) return { ok: false, code: error.code };
    services.logger.logError(`Exporting activity ${activityId} failed`, error);
    return { ok: false, code: 'unexpected' };
  } finally {
    releaseKeepAwakeLock();
  }
}

/** Writes the activity's zip and opens the share sheet. Never rejects; a failure leaves no file. */
export function exportActivity(
  account: AccountData,
  activityId: string,
  options: ExportOptions = {},
): Promise<ExportResult> {
  return runExport(account, activityId, ARCHIVE_FORMAT, options);
}

/** Like `exportActivity`, for summary.csv alone. */
export function shareSummary(
  account: AccountData,
  activityId: string,
  options: Pick<ExportOptions, 'signal'> = {},
): Promise<ExportResult> {
  return runExport(account, activityId, SUMMARY_FORMAT, options);
}
