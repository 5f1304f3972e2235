import type { Result } from '../result';
import type { User } from '../user';
import type { Unsubscribe } from './platform';

export type AuthErrorCode =
  | 'invalid-credential'
  | 'invalid-email'
  | 'email-in-use'
  | 'weak-password'
  | 'too-many-requests'
  | 'user-disabled'
  | 'network'
  | 'unknown';

export interface Credentials {
  email: string;
  password: string;
}

export type SignInResult = Result<AuthErrorCode, { user: User }>;

/** No method rejects, and none has a timeout. */
export interface AuthService {
  signIn: (credentials: Credentials) => Promise<SignInResult>;
  createAccount: (credentials: Credentials, displayName: string) => Promise<SignInResult>;
  sendPasswordReset: (email: string) => Promise<Result<AuthErrorCode>>;
  signOut: () => Promise<Result<AuthErrorCode>>;
  /** Deletes the signed-in user, who must have signed in recently. */
  deleteUser: () => Promise<Result<AuthErrorCode>>;
  /** Reports the uid that cloud requests carry: asynchronously once known, then on each change. */
  onUserChange: (listener: (userId: string | null) => void) => Unsubscribe;
}
