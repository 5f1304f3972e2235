import { z } from 'zod';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { RowStorage } from '../storage/rowStorage';
import { userSchema } from '../types/user';
import { buildPersistOptions } from './persistOptions';

const sessionSchema = z.object({
  installationId: z.string(),
  /** The account that opens at start-up, with or without a network. */
  user: userSchema.nullable(),
});
type Session = z.infer<typeof sessionSchema>;

interface SessionStoreState {
  session: Session;
  updateSession: (changes: Partial<Session>) => void;
}

/** `newInstallationId` applies only if no session is stored. */
export function createSessionStore(rowStorage: RowStorage, newInstallationId: string) {
  const newSession: Session = { installationId: newInstallationId, user: null };
  return createStore<SessionStoreState>()(
    persist(
      (set) => ({
        session: newSession,
        updateSession: (changes) => set(({ session }) => ({ session: { ...session, ...changes } })),
      }),
      buildPersistOptions<SessionStoreState, Session>(rowStorage, {
        name: 'session',
        format: { version: 1, schema: sessionSchema },
        selectRows: (state) => ({ current: state.session }),
        restoreState: (rows) => ({ session: rows.current ?? newSession }),
      }),
    ),
  );
}

export type SessionStore = ReturnType<typeof createSessionStore>;
