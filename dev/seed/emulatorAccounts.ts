import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp, type Firestore } from 'firebase-admin/firestore';

import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../emulatorConfig';
import { TEST_PASSWORD } from '../fakes/fakeAuth';
import type { SquadMember } from './squad';

export interface EmulatorAccount {
  uid: string;
  email: string;
  squad: SquadMember[];
}

/** The Admin SDK, always pointed at the local emulators. */
export function getAdminApp() {
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  return getApps()[0] ?? initializeApp({ projectId: EMULATOR_PROJECT_ID });
}

export function getAdminFirestore(): Firestore {
  return getFirestore(getAdminApp());
}

export async function createEmulatorAccount({ uid, email, squad }: EmulatorAccount): Promise<void> {
  await getAuth(getAdminApp()).createUser({
    uid,
    email,
    password: TEST_PASSWORD,
    displayName: 'Coach',
  });

  const now = Timestamp.now();
  for (const { id, name, jerseyNumber, position } of squad) {
    await getAdminFirestore().doc(`users/${uid}/athletes/${id}`).set({
      id,
      ownerId: uid,
      name,
      jerseyNumber,
      position,
      createdAt: now,
      updatedAt: now,
      revision: 1,
      deletedAt: null,
    });
  }
}
