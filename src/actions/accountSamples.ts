import { decodeRecordingFile } from '../bluetooth/recordingFile';
import { findCompleteDownload, listLiveActivities } from '../lib/activities';
import { findContiguousEnd } from '../lib/sampleSeries';
import { isRecordingStarted } from '../lib/segments';
import { getSampleFilePath } from '../storage/paths';
import { readSampleFile } from '../storage/sampleFile';
import { createSampleWriter } from '../storage/sampleWriter';
import type { AccountData } from '../store/accountData';
import { createSampleRepository, type SampleLease } from '../store/sampleRepository';
import type { StorageHealthStore } from '../store/storageHealthStore';
import type { StartedRecording } from '../types/recording';
import type { LiveSample } from '../types/sample';

/** Connects the sample store to the account's files, and keeps live activities in memory. */
export async function openAccountSamples(
  { user, installationId, services, stores }: Omit<AccountData, 'samples'>,
  storageHealth: StorageHealthStore,
) {
  const { files, logger } = services;

  function findActivity(activityId: string) {
    return stores.activities.getState().activitiesById[activityId];
  }

  async function readDownloadedSamples({
    id,
    activityId,
    startedAt,
  }: StartedRecording): Promise<LiveSample[]> {
    const activity = findActivity(activityId);
    const download = activity && findCompleteDownload(activity, id);
    return download ? decodeRecordingFile(await files.readBytes(download.path), startedAt) : [];
  }

  /** Live samples are decoded only from the first second that the download lacks. */
  async function readSamples(recording: StartedRecording): Promise<LiveSample[]> {
    const { id, startedAt } = recording;
    const unsavedSamples = writer.listUnsavedSamples(id);
    const downloadedSamples = await readDownloadedSamples(recording);
    const coveredUntilTs = findContiguousEnd(downloadedSamples, startedAt);
    const liveSamples = await readSampleFile(
      files,
      getSampleFilePath(user.id, recording),
      startedAt,
      coveredUntilTs,
    );
    return downloadedSamples.concat(liveSamples, unsavedSamples);
  }

  const writer = createSampleWriter({
    files,
    logger,
    ownerId: user.id,
    isActivityDeleted: (activityId) => findActivity(activityId)?.deletedAt !== null,
    onBacklogChange: (hasUnsavedSamples) => storageHealth.setState({ hasUnsavedSamples }),
  });
  const samples = createSampleRepository({
    sampleStore: stores.samples,
    logger,
    readSamples,
    writeSample: writer.writeSample,
  });

  function leaseLiveRecordings(): SampleLease {
    const activities = listLiveActivities(
      stores.activities.getState().activitiesById,
      installationId,
    );
    return samples.acquireLease(
      activities.flatMap(({ recordings }) => recordings.filter(isRecordingStarted)),
    );
  }

  let liveLease = leaseLiveRecordings();
  if (!(await liveLease.loaded)) storageHealth.setState({ hasUnreadableData: true });
  const unsubscribe = stores.activities.subscribe(() => {
    liveLease.release();
    liveLease = leaseLiveRecordings();
  });

  function closeSamples(): void {
    unsubscribe();
    writer.dispose();
  }

  return { samples, closeSamples };
}
