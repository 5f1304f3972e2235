import { deleteApp } from 'firebase-admin/app';

import { getAdminApp, getAdminFirestore } from '../../../dev/seed/emulatorAccounts';

afterAll(() => deleteApp(getAdminApp()));

/** Bypasses the rules. */
export const adminFirestore = getAdminFirestore();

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
