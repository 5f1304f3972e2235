import type { PersistStorage } from 'zustand/middleware';

import type { Services } from '../types/services';
import { decodeRow, encodeRow, type RowFormat } from './rowFormat';
import { createWriteQueue, type WriteQueue } from './writeQueue';

export interface RowStorage {
  /** A zustand storage that keeps each entry of the state under its own key, `<name>/<id>`. */
  createTable: <Row>(format: RowFormat<Row>) => PersistStorage<Record<string, Row>>;
  /** Removes every key under `<name>/`. */
  removeRows: (name: string) => Promise<void>;
  flushWrites: WriteQueue['flushWrites'];
}

interface StorageListeners {
  onWriteResult: (isStored: boolean) => void;
  onUnreadableRow: () => void;
}

const BACKUP_KEY_MARKER = '#unreadable-';

export function createRowStorage(
  { keyValueStore, logger, clock }: Pick<Services, 'keyValueStore' | 'logger' | 'clock'>,
  { onWriteResult, onUnreadableRow }: StorageListeners,
): RowStorage {
  const { enqueueWrite, flushWrites, pendingValues } = createWriteQueue({
    keyValueStore,
    logger,
    onWriteResult,
  });
  const unreadableValues = new Map<string, string>();

  async function listKeys(name: string): Promise<string[]> {
    const keys = new Set([...pendingValues.keys(), ...(await keyValueStore.getAllKeys())]);
    return [...keys].filter((key) => key.startsWith(`${name}/`));
  }

  async function readRows<Row>(name: string, format: RowFormat<Row>): Promise<Record<string, Row>> {
    const keys = (await listKeys(name)).filter((key) => !key.includes(BACKUP_KEY_MARKER));
    const rows: Record<string, Row> = {};
    for (const [key, storedJson] of await keyValueStore.multiGet(keys)) {
      const pendingJson = pendingValues.get(key);
      const json = pendingJson === undefined ? storedJson : pendingJson;
      if (json === null) continue;
      try {
        rows[key.slice(name.length + 1)] = decodeRow(json, format);
      } catch (error) {
        logger.logError(`Row ${key} is unreadable`, error);
        unreadableValues.set(key, json);
        onUnreadableRow();
      }
    }
    return rows;
  }

  /** An unreadable value is copied to a backup key in the batch that replaces it. */
  function writeRow(key: string, json: string): void {
    const unreadableValue = unreadableValues.get(key);
    if (unreadableValue !== undefined) {
      enqueueWrite(`${key}${BACKUP_KEY_MARKER}${clock.getTime()}`, unreadableValue);
      unreadableValues.delete(key);
    }
    enqueueWrite(key, json);
  }

  async function removeRows(name: string): Promise<void> {
    for (const key of await listKeys(name)) enqueueWrite(key, null);
    await flushWrites();
  }

  function createTable<Row>(format: RowFormat<Row>): PersistStorage<Record<string, Row>> {
    // Null until a read has succeeded, which blocks every write.
    let storedRows: Record<string, Row> | null = null;

    return {
      async getItem(name) {
        storedRows = await readRows(name, format);
        return { state: storedRows };
      },
      setItem(name, { state: rows }) {
        if (storedRows === null) return;
        for (const [id, row] of Object.entries(rows)) {
          if (row !== storedRows[id]) writeRow(`${name}/${id}`, encodeRow(row, format));
        }
        for (const id of Object.keys(storedRows)) {
          if (!(id in rows)) enqueueWrite(`${name}/${id}`, null);
        }
        storedRows = rows;
      },
      removeItem: removeRows,
    };
  }

  return { createTable, removeRows, flushWrites };
}
