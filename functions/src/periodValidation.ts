/** Times are epoch milliseconds. */
export interface ValidatedFields {
  id: string;
  index: number;
  startAt: number;
  endAt: number;
  syncState: string;
  deletedAt: number | null;
}

type ValidationResult =
  | { syncState: 'synced'; failureReason: null }
  | { syncState: 'failed'; failureReason: 'end-before-start' | 'duplicate-index' };

/**
 * An index belongs to the period that was accepted with it first. A tombstone is always accepted
 * and holds no index, so an invalid period can be deleted.
 */
export function getValidationResult(
  period: ValidatedFields,
  siblings: ValidatedFields[],
): ValidationResult {
  if (period.deletedAt !== null) return { syncState: 'synced', failureReason: null };
  if (period.endAt <= period.startAt) {
    return { syncState: 'failed', failureReason: 'end-before-start' };
  }

  const isIndexTaken = siblings.some(
    ({ id, index, syncState, deletedAt }) =>
      id !== period.id && index === period.index && syncState === 'synced' && deletedAt === null,
  );
  return isIndexTaken
    ? { syncState: 'failed', failureReason: 'duplicate-index' }
    : { syncState: 'synced', failureReason: null };
}
