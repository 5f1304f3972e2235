import { useState } from 'react';

import type { SessionErrorCode, SessionResult } from '../../actions/session/authTimeout';

const ERROR_MESSAGES: Record<SessionErrorCode, string> = {
  'invalid-credential': 'That e-mail and password don’t match.',
  'invalid-email': 'That doesn’t look like an e-mail address.',
  'email-in-use': 'That e-mail already has an account. Sign in instead.',
  'weak-password': 'Choose a longer password that is harder to guess.',
  'too-many-requests': 'Too many attempts. Wait a few minutes, then try again.',
  'user-disabled': 'This account has been disabled.',
  network: 'No connection. Check your signal and try again.',
  timeout: 'That took too long. Check your signal and try again.',
  'live-activity': 'End the live activity first.',
  unknown: 'Something went wrong. Try again.',
};

/** Tracks one account request at a time for a form. */
export function useSessionRequest() {
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<SessionErrorCode | null>(null);

  /** Resolves true on success. */
  async function runRequest(sendRequest: () => Promise<SessionResult>): Promise<boolean> {
    if (isPending) return false;
    setIsPending(true);
    setErrorCode(null);
    const result = await sendRequest();
    setIsPending(false);
    if (!result.ok) setErrorCode(result.code);
    return result.ok;
  }

  return {
    runRequest,
    isPending,
    errorMessage: errorCode && ERROR_MESSAGES[errorCode],
    isRetryable: errorCode === 'timeout' || errorCode === 'network',
  };
}
