import { getActivityState } from '../lib/activities';
import type { Activity } from '../types/activity';
import type { Athlete } from '../types/athlete';
import type { CloudActivity, CloudAthlete, CloudPeriod } from '../types/cloudDocuments';
import type { ClosedPeriod } from '../types/period';
import type { User } from '../types/user';

// Everything that leaves the phone is built here, field by field. Values are normalized to what
// Firestore stores, so that a document read back equals the document sent.

const MAX_DISPLAY_NAME_LENGTH = 40;

/** UTF-8 cannot encode an unpaired surrogate, such as half of a truncated emoji. */
function normalizeText(text: string): string {
  return text.replace(/[\ud800-\udfff]/gu, '\ufffd');
}

function roundOptionalTime(time: number | null): number | null {
  return time === null ? null : Math.round(time);
}

/** An account that was created outside the app can have a longer display name. */
export function buildCloudProfile({ id, email, displayName, createdAt }: User): User {
  const codePoints = [...normalizeText(displayName)].slice(0, MAX_DISPLAY_NAME_LENGTH);
  return { id, email, displayName: codePoints.join(''), createdAt };
}

/** The next revision of the athlete's document. */
export function buildCloudAthlete(athlete: Athlete): CloudAthlete {
  return {
    id: athlete.id,
    ownerId: athlete.ownerId,
    name: normalizeText(athlete.name),
    jerseyNumber: athlete.jerseyNumber,
    position: athlete.position === null ? null : normalizeText(athlete.position),
    createdAt: Math.round(athlete.createdAt),
    updatedAt: athlete.updatedAt,
    revision: athlete.revision + 1,
    deletedAt: roundOptionalTime(athlete.deletedAt),
  };
}

/** The next revision of the activity's document, with the state that applies once it is stored. */
export function buildCloudActivity(activity: Activity, installationId: string): CloudActivity {
  const revision = activity.revision + 1;
  return {
    id: activity.id,
    ownerId: activity.ownerId,
    installationId: activity.installationId,
    name: normalizeText(activity.name),
    type: activity.type,
    state: getActivityState({ ...activity, revision, changedFields: [] }, installationId),
    startedAt: Math.round(activity.startedAt),
    endedAt: roundOptionalTime(activity.endedAt),
    // The local order can follow the roster, which would reveal the mapping.
    deviceSerials: activity.deletedAt === null ? [...activity.deviceSerials].sort() : [],
    revision,
    deletedAt: roundOptionalTime(activity.deletedAt),
  };
}

export function buildCloudPeriod(period: ClosedPeriod, ownerId: string): CloudPeriod {
  return {
    id: period.id,
    ownerId,
    activityId: period.activityId,
    index: period.index,
    name: normalizeText(period.name),
    startAt: Math.round(period.startAt),
    endAt: Math.round(period.endAt),
    syncState: 'pending',
    failureReason: null,
    revision: period.revision,
    deletedAt: roundOptionalTime(period.deletedAt),
  };
}
