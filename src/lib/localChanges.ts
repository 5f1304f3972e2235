import type { Activity } from '../types/activity';
import type { Athlete } from '../types/athlete';
import { DELETED_ATHLETE_NAME } from './participants';

const DELETED_ACTIVITY_NAME = 'Deleted activity';

type AthleteChanges = Partial<Pick<Athlete, Athlete['changedFields'][number]>>;
type ActivityChanges = Partial<Pick<Activity, Activity['changedFields'][number]>>;

function listChangedFields<Field extends string>(
  entity: Record<NoInfer<Field>, unknown> & { changedFields: Field[] },
  changes: Partial<Record<NoInfer<Field>, unknown>>,
): Field[] {
  const fields = (Object.keys(changes) as Field[]).filter(
    (field) => changes[field] !== entity[field],
  );
  return [...new Set([...entity.changedFields, ...fields])];
}

/** Applies `changes` and queues the fields whose values differ for sync. */
export function changeAthlete(athlete: Athlete, changes: AthleteChanges, now: number): Athlete {
  return {
    ...athlete,
    ...changes,
    updatedAt: now,
    changedFields: listChangedFields(athlete, changes),
  };
}

/** Applies `changes` and queues the fields whose values differ for sync. */
export function changeActivity(activity: Activity, changes: ActivityChanges): Activity {
  return { ...activity, ...changes, changedFields: listChangedFields(activity, changes) };
}

/** A tombstone carries no personal data. */
export function buildAthleteTombstone(athlete: Athlete, deletedAt: number): Athlete {
  const changes = { name: DELETED_ATHLETE_NAME, jerseyNumber: null, position: null, deletedAt };
  return changeAthlete(athlete, changes, deletedAt);
}

export function buildEmptyLocalData() {
  return {
    periods: [],
    assignments: [],
    recordings: [],
    downloadFiles: [],
    targets: [],
    alertDismissals: [],
  };
}

export function buildActivityTombstone(activity: Activity, deletedAt: number): Activity {
  return {
    ...changeActivity(activity, { name: DELETED_ACTIVITY_NAME, deletedAt }),
    ...buildEmptyLocalData(),
  };
}
