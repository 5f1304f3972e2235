import type { Credentials, SignInResult } from '../../types/services/auth';
import { openAccount, type Runtime } from '../runtime';
import { applyAuthTimeout, type SessionResult } from './authTimeout';

/** Also runs for a result that arrives after its timeout, when the user may want another account. */
async function acceptSignIn(
  runtime: Runtime,
  email: string,
  result: SignInResult,
): Promise<SessionResult> {
  if (!result.ok) return result;

  const { user } = runtime.sessionStore.getState().session;
  const isIntended = user
    ? user.id === result.user.id
    : runtime.stateStore.getState().intendedEmail === email;
  if (!isIntended) {
    await runtime.services.auth.signOut();
    return { ok: false, code: 'invalid-credential' };
  }
  if (!user) await openAccount(runtime, result.user);
  return { ok: true };
}

function awaitSignIn(
  runtime: Runtime,
  email: string,
  request: Promise<SignInResult>,
): Promise<SessionResult> {
  runtime.stateStore.setState({ intendedEmail: email });
  return applyAuthTimeout(request.then((result) => acceptSignIn(runtime, email, result)));
}

/** While an account is open, this re-authenticates it. */
export function signIn(runtime: Runtime, credentials: Credentials): Promise<SessionResult> {
  return awaitSignIn(runtime, credentials.email, runtime.services.auth.signIn(credentials));
}

export function createAccount(
  runtime: Runtime,
  { displayName, ...credentials }: Credentials & { displayName: string },
): Promise<SessionResult> {
  return awaitSignIn(
    runtime,
    credentials.email,
    runtime.services.auth.createAccount(credentials, displayName),
  );
}

export function requestPasswordReset({ services }: Runtime, email: string): Promise<SessionResult> {
  return applyAuthTimeout(services.auth.sendPasswordReset(email));
}
