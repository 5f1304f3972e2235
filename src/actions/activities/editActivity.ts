import { buildActivityTombstone, changeActivity } from '../../lib/localChanges';
import { getActivityDirectory } from '../../storage/paths';
import type { AccountData } from '../../store/accountData';
import type { Account } from '../account';
import { findLiveActivity } from './activityQueries';

/** `name` is the output of `activityNameSchema`. */
export function renameActivity({ stores }: AccountData, activityId: string, name: string): void {
  stores.activities
    .getState()
    .updateActivity(activityId, (activity) =>
      activity.deletedAt === null ? changeActivity(activity, { name }) : activity,
    );
}

/** Removes the periods, samples and files, and queues the tombstone. No effect while recording. */
export function deleteActivity(account: Account, activityId: string): void {
  const { clock, files, logger } = account.services;
  const { activitiesById, saveActivities, removeActivity } = account.stores.activities.getState();
  const activity = activitiesById[activityId];
  if (activity?.deletedAt !== null || findLiveActivity(account, activityId)) return;

  account.downloadManager.pauseDownload(activityId);
  if (activity.isRemovedFromCloud) removeActivity(activityId);
  else saveActivities([buildActivityTombstone(activity, clock.getTime())]);
  try {
    files.deleteDirectory(getActivityDirectory(account.user.id, activityId));
  } catch (error) {
    logger.logError(`Deleting the files of activity ${activityId} failed`, error);
  }
}
