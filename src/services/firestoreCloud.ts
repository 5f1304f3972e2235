import {
  collection,
  deleteDoc,
  doc,
  disableNetwork,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  setDoc,
  type Firestore,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';

import {
  cloudActivitySchema,
  cloudAthleteSchema,
  cloudPeriodSchema,
  type CloudDocument,
} from '../types/cloudDocuments';
import type { CloudCollection, CloudService } from '../types/services/cloud';
import type { Logger } from '../types/services/platform';
import { decodeTimes, encodeDocument, encodeTimes } from './firestoreCodec';
import { createFirestoreRequests } from './firestoreRequests';

/** Holds back the changes in a cached snapshot, which can be partial, until the server's arrives. */
function createSnapshotHandler(onCommitted: (snapshots: QueryDocumentSnapshot[]) => void) {
  const changesById = new Map<string, QueryDocumentSnapshot>();
  return (snapshot: QuerySnapshot) => {
    for (const { type, doc: changed } of snapshot.docChanges({ includeMetadataChanges: true })) {
      if (type === 'removed' || changed.metadata.hasPendingWrites) changesById.delete(changed.id);
      else changesById.set(changed.id, changed);
    }
    if (snapshot.metadata.fromCache || changesById.size === 0) return;

    const changes = [...changesById.values()];
    changesById.clear();
    onCommitted(changes);
  };
}

export function createFirestoreCloudService(firestore: Firestore, logger: Logger): CloudService {
  const { runRead, runWrite } = createFirestoreRequests(firestore, logger);

  function createCollection<Document extends CloudDocument>(
    path: string,
    schema: z.ZodType<Document>,
  ): CloudCollection<Document> {
    /** Skips a malformed document, so that it does not block the others. */
    function decodeDocuments(snapshots: QueryDocumentSnapshot[]): Document[] {
      return snapshots.flatMap((snapshot) => {
        const parsed = schema.safeParse(decodeTimes(snapshot.data()));
        if (parsed.success) return [parsed.data];
        logger.logError(`Document ${snapshot.ref.path} is malformed`, parsed.error);
        return [];
      });
    }

    return {
      writeDocument: (document) =>
        runWrite(`${path}/${document.id}`, document, () =>
          setDoc(doc(firestore, path, document.id), encodeDocument(document)),
        ),
      deleteDocument: (id) =>
        runWrite(`${path}/${id}`, null, () => deleteDoc(doc(firestore, path, id))),
      readDocument: (id) =>
        runRead(`${path}/${id}`, async () => {
          const data = (await getDocFromServer(doc(firestore, path, id))).data();
          return { document: data ? schema.parse(decodeTimes(data)) : null };
        }),
      readDocuments: () =>
        runRead(path, async () => {
          const { docs } = await getDocsFromServer(collection(firestore, path));
          return { documents: decodeDocuments(docs) };
        }),
      subscribe: (onDocuments, onFailure) =>
        onSnapshot(
          collection(firestore, path),
          { includeMetadataChanges: true },
          createSnapshotHandler((snapshots) => onDocuments(decodeDocuments(snapshots))),
          (error) => {
            logger.logError(`Listening to ${path} failed`, error);
            onFailure();
          },
        ),
    };
  }

  return {
    writeProfile: (user) =>
      runWrite(`users/${user.id}`, user, () =>
        setDoc(doc(firestore, 'users', user.id), encodeTimes(user), { merge: true }),
      ),
    getAthleteCollection: (ownerId) =>
      createCollection(`users/${ownerId}/athletes`, cloudAthleteSchema),
    getActivityCollection: (ownerId) =>
      createCollection(`users/${ownerId}/activities`, cloudActivitySchema),
    getPeriodCollection: (ownerId, activityId) =>
      createCollection(`users/${ownerId}/activities/${activityId}/periods`, cloudPeriodSchema),
    async resetConnection() {
      try {
        await disableNetwork(firestore);
        await enableNetwork(firestore);
      } catch (error) {
        logger.logError('Resetting the Firestore connection failed', error);
      }
    },
  };
}
