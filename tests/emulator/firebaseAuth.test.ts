import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { randomUUID } from 'node:crypto';

import {
  EMULATOR_APP_OPTIONS,
  EMULATOR_HOST,
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
} from '../../dev/emulatorConfig';
import { createFirebaseAuthService } from '../../src/services/firebaseAuth';

const EMULATOR_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`;

let app;
let authService;
let credentials;
let user;

beforeEach(async () => {
  app = initializeApp(EMULATOR_APP_OPTIONS, randomUUID());
  const auth = initializeAuth(app);
  connectAuthEmulator(auth, EMULATOR_URL, { disableWarnings: true });
  authService = createFirebaseAuthService(auth, { logError: jest.fn() });
  credentials = { email: `${randomUUID()}@example.com`, password: 'long enough' };
  ({ user } = await authService.createAccount(credentials, 'Dana'));
});

afterEach(() => deleteApp(app));

it('returns the same user at sign-in as at creation', async () => {
  await authService.signOut();

  expect(await authService.signIn(credentials)).toEqual({
    ok: true,
    user: { ...user, displayName: 'Dana' },
  });
});

it.each([{ password: 'wrong password' }, { email: 'unknown@example.com' }])(
  'reports %j as invalid-credential',
  async (change) => {
    expect((await authService.signIn({ ...credentials, ...change })).code).toBe(
      'invalid-credential',
    );
  },
);

it('refuses a second account with the same e-mail', async () => {
  expect((await authService.createAccount(credentials, 'Dana')).code).toBe('email-in-use');
});

it('requests a password reset', async () => {
  await authService.sendPasswordReset(credentials.email);

  const { oobCodes } = await (
    await fetch(`${EMULATOR_URL}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`)
  ).json();
  expect(oobCodes).toContainEqual(
    expect.objectContaining({ email: credentials.email, requestType: 'PASSWORD_RESET' }),
  );
});

it('does not reveal that a reset address is unknown', async () => {
  expect(await authService.sendPasswordReset('unknown@example.com')).toEqual({ ok: true });
});

it('deletes the signed-in user', async () => {
  await authService.deleteUser();

  expect((await authService.signIn(credentials)).code).toBe('invalid-credential');
});

it('reports the signed-in uid to a new listener', async () => {
  expect(await new Promise((resolve) => authService.onUserChange(resolve))).toBe(user.id);
});
