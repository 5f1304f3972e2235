import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { EMULATOR_HOST, EMULATOR_PORTS } from '../../../dev/emulatorConfig';

export const ALLOWED = 'allowed';
export const DENIED = 'permission-denied';

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    // No function is triggered in this project, so documents stay as written.
    projectId: 'demo-loadline-rules',
    firestore: {
      host: EMULATOR_HOST,
      port: EMULATOR_PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});
afterAll(() => environment.cleanup());

/** A valid first revision of each kind of document. */
function buildDocuments(uid) {
  const metadata = { ownerId: uid, updatedAt: serverTimestamp(), revision: 1, deletedAt: null };
  return {
    profile: { id: uid, email: 'coach@example.com', displayName: 'Coach', createdAt: new Date(0) },
    athlete: {
      ...metadata,
      id: 'athlete-1',
      name: 'Amara Okafor',
      jerseyNumber: 7,
      position: 'Winger',
      createdAt: new Date(0),
    },
    activity: {
      ...metadata,
      id: 'activity-1',
      name: 'Top-up runs',
      type: 'training',
      state: 'ended',
      startedAt: new Date(0),
      endedAt: new Date(60_000),
      deviceSerials: ['LL-1041'],
      installationId: 'installation-1',
    },
    period: {
      ...metadata,
      id: 'period-1',
      activityId: 'activity-1',
      index: 1,
      name: 'Period 1',
      startAt: new Date(0),
      endAt: new Date(60_000),
      syncState: 'pending',
      failureReason: null,
    },
    deletionMarker: { deletedAt: new Date(0) },
    device: { ownerId: uid, mappedAthleteId: 'athlete-1' },
  };
}

function getOutcome(request) {
  return request.then(
    () => ALLOWED,
    (error) => error.code,
  );
}

function createClient(context, uid) {
  const paths = {
    profile: `users/${uid}`,
    athlete: `users/${uid}/athletes/athlete-1`,
    activity: `users/${uid}/activities/activity-1`,
    period: `users/${uid}/activities/activity-1/periods/period-1`,
    deletionMarker: `deletedUsers/${uid}`,
    device: `users/${uid}/devices/LL-1041`,
  };
  const getReference = (kind) => context.firestore().doc(paths[kind]);
  return {
    /** An undefined value in `changes` omits the field. */
    write(kind, changes = {}, options = {}) {
      const entries = Object.entries({ ...buildDocuments(uid)[kind], ...changes });
      const data = Object.fromEntries(entries.filter(([, value]) => value !== undefined));
      return getOutcome(getReference(kind).set(data, options));
    },
    read: (kind) => getOutcome(getReference(kind).get()),
    list: (kind) => getOutcome(getReference(kind).parent.get()),
    listGroup: (name) => getOutcome(context.firestore().collectionGroup(name).get()),
    delete: (kind) => getOutcome(getReference(kind).delete()),
  };
}

/** Clients that all address the documents of one new user. `seed` bypasses the rules. */
export function createClients() {
  const uid = randomUUID();
  return {
    owner: createClient(environment.authenticatedContext(uid), uid),
    otherUser: createClient(environment.authenticatedContext('other-user'), uid),
    signedOut: createClient(environment.unauthenticatedContext(), uid),
    seed: (kind, changes = {}) =>
      environment.withSecurityRulesDisabled(async (context) => {
        expect(await createClient(context, uid).write(kind, changes)).toBe(ALLOWED);
      }),
  };
}

/** Like `createClients`, with the parent that a document of `kind` needs. */
export async function createDocumentClients(kind) {
  const clients = createClients();
  if (kind === 'period') await clients.seed('activity');
  return clients;
}
