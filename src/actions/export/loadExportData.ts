import { buildExportData, type ExportData } from '../../lib/export/exportData';
import { listAssignedRecordings } from '../../lib/segments';
import type { AccountData } from '../../store/accountData';
import type { SampleLease } from '../../store/sampleRepository';
import { findActivity } from '../activities/activityQueries';
import type { Checkpoint } from './checkpoint';
import { ExportError } from './exportError';

/**
 * Reads the activity before its samples, so a download that completes in between is never
 * reported as the source of live samples.
 */
export async function loadExportData(
  account: AccountData,
  activityId: string,
  runCheckpoint: Checkpoint,
): Promise<ExportData> {
  const activity = findActivity(account, activityId);
  if (!activity) throw new ExportError('not-found');
  if (activity.endedAt === null) throw new ExportError('still-live');
  if (activity.assignments.length === 0) throw new ExportError('no-local-data');

  const leases: SampleLease[] = [];
  try {
    // Decoding a file is synchronous, so recordings load one at a time.
    for (const recording of listAssignedRecordings(activity.recordings, activity.assignments)) {
      const lease = account.samples.acquireLease([recording]);
      leases.push(lease);
      const isLoaded = await lease.loaded;
      await runCheckpoint(0);
      if (!isLoaded) throw new ExportError('unreadable-samples');
    }
    return buildExportData(
      { ...activity, endedAt: activity.endedAt },
      account.stores.athletes.getState().athletesById,
      account.stores.samples.getState().seriesByRecordingId,
    );
  } finally {
    for (const lease of leases) lease.release();
  }
}
