import { getActivityDirectory } from '../../storage/paths';
import type { AccountData } from '../../store/accountData';
import type { AccountStores } from '../../store/accountStores';

/** A receiving app may still be reading one export while the user shares the next. */
const RETAINED_EXPORT_COUNT = 2;

/** The directories of the exports shared since the account was opened, oldest first. */
const sharedDirectoriesByAccount = new WeakMap<AccountStores, string[]>();

function getExportRoot({ user }: AccountData, activityId: string): string {
  return `${getActivityDirectory(user.id, activityId)}/exports`;
}

/** Logs a failure instead of throwing: the first export after the next launch deletes it again. */
export function deleteExportDirectory({ services }: AccountData, directory: string): void {
  try {
    services.files.deleteDirectory(directory);
  } catch (error) {
    services.logger.logError(`Deleting export directory ${directory} failed`, error);
  }
}

/**
 * Returns an unused directory, so that no export overwrites a shared file. The first call after
 * a launch deletes the exports of earlier launches, including any that a crash left incomplete.
 */
export function allocateExportDirectory(account: AccountData, activityId: string): string {
  const { stores, services } = account;
  if (!sharedDirectoriesByAccount.has(stores)) {
    sharedDirectoriesByAccount.set(stores, []);
    for (const id of Object.keys(stores.activities.getState().activitiesById)) {
      deleteExportDirectory(account, getExportRoot(account, id));
    }
  }
  return `${getExportRoot(account, activityId)}/${services.ids.createUuid()}`;
}

/** Records `sharedDirectory` and deletes all but the latest RETAINED_EXPORT_COUNT exports. */
export function rotateSharedExports(account: AccountData, sharedDirectory: string): void {
  const directories = [...(sharedDirectoriesByAccount.get(account.stores) ?? []), sharedDirectory];
  sharedDirectoriesByAccount.set(account.stores, directories.slice(-RETAINED_EXPORT_COUNT));
  for (const directory of directories.slice(0, -RETAINED_EXPORT_COUNT)) {
    deleteExportDirectory(account, directory);
  }
}
