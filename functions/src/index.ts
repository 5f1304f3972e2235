import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { runWith } from 'firebase-functions/v1';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { validateStoredPeriod } from './storedPeriod';
import { deleteUserDocuments } from './userDocuments';

initializeApp();

export const validatePeriod = onDocumentWritten(
  { document: 'users/{uid}/activities/{activityId}/periods/{periodId}', retry: true },
  async (event) => {
    // Deletions and the function's own writes trigger it too.
    const period = event.data?.after;
    if (period?.get('syncState') !== 'pending') return;
    await validateStoredPeriod(period.ref, period.get('index') as number);
  },
);

export const deleteUserData = runWith({ failurePolicy: true, timeoutSeconds: 540 })
  .auth.user()
  .onDelete((user) => deleteUserDocuments(getFirestore(), user.uid));
