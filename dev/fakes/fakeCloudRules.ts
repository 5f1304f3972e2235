import type { CloudActivity, CloudAthlete, CloudPeriod } from '../../src/types/cloudDocuments';
import type { User } from '../../src/types/user';

// The write rules of firestore.rules, except those that the document types already guarantee.

function isInRange(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

function hasLength(text: string, min: number, max: number): boolean {
  return isInRange([...text].length, min, max);
}

function isNextRevision<Document extends CloudAthlete | CloudActivity>(
  document: Document,
  stored: Document | undefined,
): boolean {
  if (!stored) return document.revision === 1;
  return stored.deletedAt === null && document.revision === stored.revision + 1;
}

export function allowsProfileWrite({ displayName }: User): boolean {
  return hasLength(displayName, 0, 40);
}

export function allowsAthleteWrite(athlete: CloudAthlete, stored?: CloudAthlete): boolean {
  const { name, jerseyNumber, position, deletedAt } = athlete;
  const isAnonymous = name === 'Deleted athlete' && jerseyNumber === null && position === null;
  return (
    isNextRevision(athlete, stored) &&
    hasLength(name, 1, 40) &&
    (jerseyNumber === null || isInRange(jerseyNumber, 0, 999)) &&
    (position === null || hasLength(position, 0, 40)) &&
    (deletedAt === null || isAnonymous)
  );
}

export function allowsActivityWrite(activity: CloudActivity, stored?: CloudActivity): boolean {
  const { name, state, startedAt, endedAt, deviceSerials, deletedAt } = activity;
  const hasValidEnd =
    endedAt === null
      ? state === 'live'
      : endedAt >= startedAt && ['ended', 'downloaded', 'synced'].includes(state);
  const hasValidContent =
    deletedAt === null
      ? hasLength(name, 1, 60) && isInRange(deviceSerials.length, 1, 8)
      : name === 'Deleted activity' && deviceSerials.length === 0;
  return (
    isNextRevision(activity, stored) &&
    (!stored || stored.installationId === activity.installationId) &&
    hasValidEnd &&
    hasValidContent
  );
}

export function allowsPeriodWrite(
  period: CloudPeriod,
  stored: CloudPeriod | undefined,
  parent: CloudActivity | undefined,
): boolean {
  return (
    parent?.deletedAt === null &&
    period.revision >= (stored?.revision ?? 1) &&
    isInRange(period.index, 1, Infinity) &&
    hasLength(period.name, 1, 60) &&
    period.endAt - period.startAt >= 1_000 &&
    period.syncState === 'pending' &&
    period.failureReason === null
  );
}
