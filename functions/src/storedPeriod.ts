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
 * so it validates the current document and not the event's copy.
 */
export function validateStoredPeriod(reference: DocumentReference): Promise<void> {
  return reference.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.get('syncState') !== 'pending') return;

    const period = readValidatedFields(snapshot);
    const siblings = await transaction.get(reference.parent.where('index', '==', period.index));
    transaction.update(reference, {
      ...getValidationResult(period, siblings.docs.map(readValidatedFields)),
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}
