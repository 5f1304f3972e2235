import type { Recording } from '../types/recording';

/** The prefix of an account's storage keys and the directory of its files. */
export function getAccountPath(ownerId: string): string {
  return `accounts/${ownerId}`;
}

export function getActivityDirectory(ownerId: string, activityId: string): string {
  return `${getAccountPath(ownerId)}/activities/${activityId}`;
}

export function getSampleFilePath(ownerId: string, recording: Recording): string {
  return `${getActivityDirectory(ownerId, recording.activityId)}/${recording.id}.samples`;
}

export function getDownloadFilePath(ownerId: string, recording: Recording): string {
  return `${getActivityDirectory(ownerId, recording.activityId)}/${recording.id}.download`;
}
