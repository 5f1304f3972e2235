import { createEmitter } from '../../src/lib/emitter';
import type { Result } from '../../src/types/result';
import type { AuthErrorCode, AuthService } from '../../src/types/services/auth';
import type { User } from '../../src/types/user';
import type { FakeNetwork } from './fakeNetwork';

export const TEST_USER: User = {
  id: 'coach',
  email: 'coach@example.com',
  displayName: 'Coach',
  createdAt: Date.UTC(2027, 0, 1),
};
export const TEST_PASSWORD = 'loadline-dev';

export interface FakeAuth extends AuthService {
  getUserId: () => string | null;
  setUserId: (userId: string | null) => void;
  /** Delays the next request until the returned function is called. */
  stallNextRequest: () => () => void;
  resetEmails: string[];
}

/** Starts signed out, with one account: TEST_USER with TEST_PASSWORD. */
export function createFakeAuth(network: FakeNetwork): FakeAuth {
  const accountsByEmail = new Map([
    [TEST_USER.email, { user: TEST_USER, password: TEST_PASSWORD }],
  ]);
  const userChanges = createEmitter<string | null>();
  const resetEmails: string[] = [];
  let currentUserId: string | null = null;
  let stall: Promise<void> | null = null;

  function setUserId(userId: string | null): void {
    currentUserId = userId;
    userChanges.emit(userId);
  }

  async function sendRequest<Payload extends object>(
    handleRequest: () => Result<AuthErrorCode, Payload>,
  ): Promise<Result<AuthErrorCode, Payload>> {
    const delay = stall;
    stall = null;
    await delay;
    return network.isOnline() ? handleRequest() : { ok: false, code: 'network' };
  }

  return {
    resetEmails,
    setUserId,
    getUserId: () => currentUserId,
    stallNextRequest() {
      const resumption = createEmitter();
      stall = new Promise((resolve) => resumption.subscribe(resolve));
      return resumption.emit;
    },
    signIn: ({ email, password }) =>
      sendRequest<{ user: User }>(() => {
        const account = accountsByEmail.get(email);
        if (account?.password !== password) return { ok: false, code: 'invalid-credential' };
        setUserId(account.user.id);
        return { ok: true, user: account.user };
      }),
    createAccount: ({ email, password }, displayName) =>
      sendRequest<{ user: User }>(() => {
        if (accountsByEmail.has(email)) return { ok: false, code: 'email-in-use' };
        const user = { id: `user-${email}`, email, displayName, createdAt: Date.now() };
        accountsByEmail.set(email, { user, password });
        setUserId(user.id);
        return { ok: true, user };
      }),
    sendPasswordReset: (email) =>
      sendRequest(() => {
        resetEmails.push(email);
        return { ok: true };
      }),
    signOut() {
      setUserId(null);
      return Promise.resolve({ ok: true });
    },
    deleteUser: () =>
      sendRequest(() => {
        for (const [email, { user }] of accountsByEmail) {
          if (user.id === currentUserId) accountsByEmail.delete(email);
        }
        setUserId(null);
        return { ok: true };
      }),
    onUserChange(listener) {
      const initialReport = createEmitter<string | null>();
      const subscriptions = [initialReport.subscribe(listener), userChanges.subscribe(listener)];
      void Promise.resolve().then(() => initialReport.emit(currentUserId));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
