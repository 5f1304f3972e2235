import { FieldValue, type Firestore } from 'firebase-admin/firestore';

/** Idempotent. The marker comes first: with it, the rules refuse writes from the user's other phones. */
export async function deleteUserDocuments(firestore: Firestore, uid: string): Promise<void> {
  await firestore.doc(`deletedUsers/${uid}`).set({ deletedAt: FieldValue.serverTimestamp() });
  await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
}
