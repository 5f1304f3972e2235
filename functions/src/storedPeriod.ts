import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Timestamp,
} from 'firebase-admin/firestore';

import { getValidationResult, type ValidatedFields } from './periodValidation';

/** firestore.rules guarantees these types. */
interface PeriodData {
  index: number;
  startAt: Timestamp;
  endAt: Timestamp;
  syncState: string;
  deletedAt: Timestamp | null;
}

function readValidatedFields(snapshot: DocumentSnapshot): ValidatedFields {
  const { index, startAt, endAt, syncState, deletedAt } = snapshot.data() as PeriodData;
  return {
    id: snapshot.id,
    index,
    startAt: startAt.toMillis(),
    endAt: endAt.toMillis(),
    syncState,
    deletedAt: deletedAt?.toMillis() ?? null,
  };
}

/**
 * Sets a `pending` period to `synced` or `failed`. Events arrive at least once and in any order,
 * so it validates the current document and not the event's copy. If the period no longer has
 * `index`, the event of that later write validates it.
 */
export function validateStoredPeriod(reference: DocumentReference, index: number): Promise<void> {
  return reference.firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(reference.parent.where('index', '==', index));
    const periods = docs.map(readValidatedFields);
    const period = periods.find(({ id }) => id === reference.id);
    if (period?.syncState !== 'pending') return;

    transaction.update(reference, {
      ...getValidationResult(period, periods),
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}
