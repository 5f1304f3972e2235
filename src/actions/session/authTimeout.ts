import pTimeout from 'p-timeout';

import type { Result } from '../../types/result';
import type { AuthErrorCode } from '../../types/services/auth';

const AUTH_TIMEOUT_MS = 15_000;

export type SessionErrorCode = AuthErrorCode | 'timeout' | 'live-activity';
export type SessionResult = Result<SessionErrorCode>;

/** The request cannot be cancelled: it may still succeed after the timeout. */
export function applyAuthTimeout(request: Promise<SessionResult>): Promise<SessionResult> {
  return pTimeout(request, {
    milliseconds: AUTH_TIMEOUT_MS,
    fallback: (): SessionResult => ({ ok: false, code: 'timeout' }),
  });
}
