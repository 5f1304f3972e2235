import { isOriginalActivity } from '../lib/activities';
import { buildEmptyLocalData } from '../lib/localChanges';
import { pickFields } from '../lib/records';
import type { Activity } from '../types/activity';
import type { Athlete } from '../types/athlete';
import type { CloudActivity, CloudAthlete, CloudPeriod } from '../types/cloudDocuments';
import type { Period } from '../types/period';
import { buildCloudActivity, buildCloudAthlete, buildCloudPeriod } from './outgoingDocuments';

// Each merge returns `local` itself if `remote` adds nothing, so that no row is rewritten.

/** The recording phone's values of these fields always win. */
const RECORDED_FIELDS = ['endedAt', 'deviceSerials'] as const;

const PERIOD_VERSION_FIELDS = [
  'revision',
  'index',
  'name',
  'startAt',
  'endAt',
  'deletedAt',
] as const;

/** Key order is significant. */
export function hasEqualJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Reapplies the local changes that `remote` lacks. A deletion on either side wins. */
export function mergeAthlete(local: Athlete | undefined, remote: CloudAthlete): Athlete {
  if (local && remote.revision <= local.revision) return local;
  if (!local || remote.deletedAt !== null) return { ...remote, changedFields: [] };
  if (local.deletedAt !== null) return { ...local, revision: remote.revision };

  const outgoing = buildCloudAthlete(local);
  const changedFields = local.changedFields.filter((field) => outgoing[field] !== remote[field]);
  return { ...remote, ...pickFields(local, changedFields), changedFields };
}

function buildActivityCopy({ state, ...fields }: CloudActivity): Activity {
  return {
    ...fields,
    changedFields: [],
    cloudState: state,
    isRemovedFromCloud: false,
    highSpeedThresholdMs: null,
    ...buildEmptyLocalData(),
  };
}

function listLocallyOwnedFields(
  local: Activity,
  remote: CloudActivity,
  installationId: string,
): Activity['changedFields'] {
  if (isOriginalActivity(local, installationId)) {
    return [...new Set([...local.changedFields, ...RECORDED_FIELDS])];
  }
  // A stored end time may be the recording phone's.
  return local.changedFields.filter((field) => field !== 'endedAt' || remote.endedAt === null);
}

/** Like `mergeAthlete`. Returns undefined if this phone keeps no row for the activity. */
export function mergeActivity(
  local: Activity | undefined,
  remote: CloudActivity,
  installationId: string,
): Activity | undefined {
  if (!local) return remote.deletedAt === null ? buildActivityCopy(remote) : undefined;
  if (remote.revision <= local.revision) return local;

  const rebased = { ...local, revision: remote.revision, cloudState: remote.state };
  if (remote.deletedAt !== null) {
    // A local tombstone stays until the period documents are deleted.
    const keepsRow = local.deletedAt !== null || isOriginalActivity(local, installationId);
    return keepsRow ? { ...rebased, changedFields: [], isRemovedFromCloud: true } : undefined;
  }
  if (local.deletedAt !== null) return rebased;

  const outgoing = buildCloudActivity(local, installationId);
  const ownedFields = listLocallyOwnedFields(local, remote, installationId);
  return {
    ...rebased,
    name: remote.name,
    endedAt: remote.endedAt,
    deviceSerials: remote.deviceSerials,
    ...pickFields(local, ownedFields),
    changedFields: ownedFields.filter((field) => !hasEqualJson(outgoing[field], remote[field])),
  };
}

/** Compares content too: a phone that was restored from a backup can repeat a revision number. */
export function isSamePeriodVersion(local: Period, remote: CloudPeriod): boolean {
  if (local.endAt === null) return false;
  const outgoing = buildCloudPeriod({ ...local, endAt: local.endAt }, remote.ownerId);
  return PERIOD_VERSION_FIELDS.every((field) => outgoing[field] === remote[field]);
}

/** Takes the server's validation result if it is for the version that this phone holds. */
export function mergePeriodResult(local: Period, remote: CloudPeriod): Period {
  const { syncState, failureReason } = remote;
  if (syncState === 'pending' || !isSamePeriodVersion(local, remote)) return local;
  if (syncState === local.syncState && failureReason === local.failureReason) return local;
  return { ...local, syncState, failureReason };
}
