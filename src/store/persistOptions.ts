import pTimeout from 'p-timeout';
import type { PersistOptions } from 'zustand/middleware';

import type { RowFormat } from '../storage/rowFormat';
import type { RowStorage } from '../storage/rowStorage';

const HYDRATION_TIMEOUT_MS = 30_000;

interface TableOptions<State, Row> {
  name: string;
  format: RowFormat<Row>;
  selectRows: (state: State) => Record<string, Row>;
  restoreState: (rows: Record<string, Row>) => Partial<State>;
}

interface PersistedStore {
  persist: {
    rehydrate: () => Promise<void> | void;
    setOptions: (options: {
      onRehydrateStorage: () => (state: unknown, error: unknown) => void;
    }) => void;
  };
}

/** Options for zustand's `persist` that store each entry of `selectRows` as one row. */
export function buildPersistOptions<State, Row>(
  rowStorage: RowStorage,
  { name, format, selectRows, restoreState }: TableOptions<State, Row>,
): PersistOptions<State, Record<string, Row>> {
  return {
    name,
    storage: rowStorage.createTable(format),
    skipHydration: true,
    partialize: selectRows,
    // zustand types the stored state as unknown; the table has validated each row.
    merge: (rows, state) => ({ ...state, ...restoreState(rows as Record<string, Row>) }),
  };
}

/** Rejects on a failed read, which zustand's `rehydrate` reports only to a callback. */
export function hydrateStore({ persist }: PersistedStore): Promise<void> {
  const hydration = new Promise<void>((resolve, reject) => {
    persist.setOptions({
      onRehydrateStorage: () => (_state, error) =>
        error ? reject(new Error('Store hydration failed', { cause: error })) : resolve(),
    });
    void persist.rehydrate();
  });
  return pTimeout(hydration, { milliseconds: HYDRATION_TIMEOUT_MS });
}
