import { waitForPendingWrites, type Firestore } from 'firebase/firestore';

import type { CloudResult } from '../types/services/cloud';
import type { Logger } from '../types/services/platform';
import { getFirebaseErrorCode } from './firebaseError';

function isTransientError(error: unknown): boolean {
  const code = getFirebaseErrorCode(error);
  return code !== null && code !== 'permission-denied' && code !== 'invalid-argument';
}

/** Runs SDK calls and reports their errors as results. */
export function createFirestoreRequests(firestore: Firestore, logger: Logger) {
  const pendingWritesByPath = new Map<string, { json: string; result: Promise<CloudResult> }>();

  async function runRequest<Payload extends object>(
    description: string,
    callSdk: () => Promise<Payload>,
  ): Promise<CloudResult<Payload>> {
    try {
      return { ...(await callSdk()), ok: true };
    } catch (error) {
      logger.logError(`${description} failed`, error);
      return { ok: false, code: isTransientError(error) ? 'unavailable' : 'refused' };
    }
  }

  /** The SDK overlays pending writes even on a server read, so the read waits for them. */
  function runRead<Payload extends object>(path: string, callSdk: () => Promise<Payload>) {
    return runRequest(`Reading ${path}`, () => waitForPendingWrites(firestore).then(callSdk));
  }

  /**
   * A retry of a pending write shares its result. Otherwise each retry during an outage would add
   * a copy to the SDK's queue, and all copies would be sent after reconnecting.
   */
  function runWrite(path: string, content: object | null, callSdk: () => Promise<void>) {
    const json = JSON.stringify(content);
    const pendingWrite = pendingWritesByPath.get(path);
    if (pendingWrite?.json === json) return pendingWrite.result;

    const result = runRequest(`Writing ${path}`, () => callSdk().then(() => ({}))).finally(() => {
      if (pendingWritesByPath.get(path)?.json === json) pendingWritesByPath.delete(path);
    });
    pendingWritesByPath.set(path, { json, result });
    return result;
  }

  return { runRead, runWrite };
}
