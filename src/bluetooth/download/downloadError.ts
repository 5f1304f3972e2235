import type { DownloadErrorCode } from '../../types/downloadFile';
import { NoResponseError } from '../errors';
import { isRefusal } from '../tracker/commandChannel';

export class ChecksumError extends Error {}

export class FileWriteError extends Error {}

export function getDownloadErrorCode(
  error: unknown,
  isBluetoothAvailable: boolean,
): DownloadErrorCode {
  if (error instanceof ChecksumError) return 'checksum';
  if (error instanceof FileWriteError) return 'disk-full';
  if (isRefusal(error, 'notFound')) return 'missing-recording';
  if (isRefusal(error, 'busy')) return 'busy';
  if (!(error instanceof NoResponseError)) return 'unexpected';
  return isBluetoothAvailable ? 'out-of-range' : 'bluetooth-unavailable';
}
