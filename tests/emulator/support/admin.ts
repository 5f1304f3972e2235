import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../../../dev/emulatorConfig';

// Set here too, so that the Admin SDK contacts only the emulators however Jest was started.
process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';

const app = initializeApp({ projectId: EMULATOR_PROJECT_ID });
afterAll(() => deleteApp(app));

/** Bypasses the rules. */
export const adminFirestore = getFirestore(app);

export async function readDocument(path) {
  return (await adminFirestore.doc(path).get()).data();
}

/** The document at `path` and all documents below it, by path. */
export async function readDocumentTree(path) {
  const data = await readDocument(path);
  const documentsByPath = data ? { [path]: data } : {};
  for (const collection of await adminFirestore.doc(path).listCollections()) {
    for (const child of await collection.listDocuments()) {
      Object.assign(documentsByPath, await readDocumentTree(child.path));
    }
  }
  return documentsByPath;
}
