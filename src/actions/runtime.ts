import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRowStorage, type RowStorage } from '../storage/rowStorage';
import { hydrateStore } from '../store/persistOptions';
import { createSessionStore, type SessionStore } from '../store/sessionStore';
import { createStorageHealthStore, type StorageHealthStore } from '../store/storageHealthStore';
import type { Services } from '../types/services';
import type { User } from '../types/user';
import { loadAccount, type Account } from './account';

interface RuntimeState {
  phase: 'starting' | 'ready' | 'storageError';
  /** Null while signed out. */
  account: Account | null;
  /** The address of the latest sign-in attempt. A late success for any other is rejected. */
  intendedEmail: string | null;
}

/** Everything that exists from launch to exit, whichever account is signed in. */
export interface Runtime {
  services: Services;
  rowStorage: RowStorage;
  sessionStore: SessionStore;
  storageHealth: StorageHealthStore;
  stateStore: StoreApi<RuntimeState>;
}

export function createRuntime(services: Services): Runtime {
  const storageHealth = createStorageHealthStore();
  const rowStorage = createRowStorage(services, {
    onWriteResult: (isStored) => storageHealth.setState({ hasUnsavedRows: !isStored }),
    onUnreadableRow: () => storageHealth.setState({ hasUnreadableData: true }),
  });
  return {
    services,
    rowStorage,
    storageHealth,
    sessionStore: createSessionStore(rowStorage, services.ids.createUuid()),
    stateStore: createStore<RuntimeState>(() => ({
      phase: 'starting',
      account: null,
      intendedEmail: null,
    })),
  };
}

function reportStorageError(runtime: Runtime, error: unknown): void {
  runtime.services.logger.logError('Reading local data failed', error);
  runtime.stateStore.setState({ phase: 'storageError', account: null });
}

/** Opens the local data of `user` and stores the session for the next start-up. */
export async function openAccount(runtime: Runtime, user: User): Promise<void> {
  const { session, updateSession } = runtime.sessionStore.getState();
  runtime.stateStore.getState().account?.dispose();
  updateSession({ user });
  try {
    const account = await loadAccount({ ...runtime, user, installationId: session.installationId });
    runtime.stateStore.setState({ phase: 'ready', account });
  } catch (error) {
    reportStorageError(runtime, error);
  }
}

/** Stops the account's background work and clears the session. Its local data stays stored. */
export function closeAccount(runtime: Runtime): void {
  runtime.stateStore.getState().account?.dispose();
  runtime.sessionStore.getState().updateSession({ user: null });
  runtime.stateStore.setState({ phase: 'ready', account: null, intendedEmail: null });
}

/** Opens the stored session without waiting for the network. Also retries after `storageError`. */
export async function startRuntime(runtime: Runtime): Promise<void> {
  try {
    await hydrateStore(runtime.sessionStore);
  } catch (error) {
    reportStorageError(runtime, error);
    return;
  }
  const { user } = runtime.sessionStore.getState().session;
  if (user) await openAccount(runtime, user);
  else closeAccount(runtime);
}
