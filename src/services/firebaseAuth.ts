import {
  createUserWithEmailAndPassword,
  deleteUser,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
  type Auth,
  type User as FirebaseUser,
} from 'firebase/auth';

import type { Result } from '../types/result';
import type { AuthErrorCode, AuthService } from '../types/services/auth';
import type { Logger } from '../types/services/platform';
import type { User } from '../types/user';
import { getFirebaseErrorCode } from './firebaseError';

const ERROR_CODES: Record<string, AuthErrorCode> = {
  'auth/invalid-credential': 'invalid-credential',
  // Projects without e-mail enumeration protection, and the emulator, use these two.
  'auth/user-not-found': 'invalid-credential',
  'auth/wrong-password': 'invalid-credential',
  'auth/invalid-email': 'invalid-email',
  'auth/email-already-in-use': 'email-in-use',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/too-many-requests': 'too-many-requests',
  'auth/user-disabled': 'user-disabled',
  'auth/network-request-failed': 'network',
};

/** For an account that was created in the Firebase console. */
const DEFAULT_DISPLAY_NAME = 'Coach';

function convertUser({ uid, email, displayName, metadata }: FirebaseUser): User {
  return {
    id: uid,
    email: email ?? '',
    displayName: displayName ?? DEFAULT_DISPLAY_NAME,
    createdAt: metadata.creationTime ? Date.parse(metadata.creationTime) : Date.now(),
  };
}

export function createFirebaseAuthService(auth: Auth, logger: Logger): AuthService {
  async function runRequest<Payload extends object>(
    sendRequest: () => Promise<Payload>,
  ): Promise<Result<AuthErrorCode, Payload>> {
    try {
      return { ok: true, ...(await sendRequest()) };
    } catch (error) {
      const code = ERROR_CODES[getFirebaseErrorCode(error) ?? ''];
      if (!code) logger.logError('Firebase Auth request failed', error);
      return { ok: false, code: code ?? 'unknown' };
    }
  }

  function runCommand(sendCommand: () => Promise<void>): Promise<Result<AuthErrorCode>> {
    return runRequest(() => sendCommand().then(() => ({})));
  }

  return {
    signIn: ({ email, password }) =>
      runRequest(async () => {
        const { user } = await signInWithEmailAndPassword(auth, email, password);
        return { user: convertUser(user) };
      }),
    createAccount: ({ email, password }, displayName) =>
      runRequest(async () => {
        const { user } = await createUserWithEmailAndPassword(auth, email, password);
        // The account exists at this point, so a failure here must not be reported as a failed creation.
        await updateProfile(user, { displayName }).catch((error: unknown) =>
          logger.logError(`Setting displayName of user ${user.uid} failed`, error),
        );
        return { user: { ...convertUser(user), displayName } };
      }),
    async sendPasswordReset(email) {
      const result = await runCommand(() => sendPasswordResetEmail(auth, email));
      // An unknown address gets the same answer as a known one.
      return !result.ok && result.code === 'invalid-credential' ? { ok: true } : result;
    },
    signOut: () => runCommand(() => signOut(auth)),
    deleteUser: () =>
      runCommand(() => {
        if (!auth.currentUser) throw new Error('deleteUser requires a signed-in user');
        return deleteUser(auth.currentUser);
      }),
    onUserChange: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
