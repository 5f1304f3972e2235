import { getValidationResult } from '../../functions/src/periodValidation';
import { createEmitter } from '../../src/lib/emitter';
import type {
  CloudActivity,
  CloudAthlete,
  CloudDocument,
  CloudPeriod,
} from '../../src/types/cloudDocuments';
import type { Unsubscribe } from '../../src/types/services/platform';
import type { User } from '../../src/types/user';

/** The documents of one kind, of all users, by id. Access through it bypasses the rules. */
export interface DocumentTable<Document> {
  find: (id: string) => Document | undefined;
  list: () => Document[];
  save: (document: Document) => void;
  remove: (id: string) => void;
  clear: () => void;
  onSave: (listener: (document: Document) => void) => Unsubscribe;
}

export interface FakeCloudServer {
  profiles: DocumentTable<User>;
  athletes: DocumentTable<CloudAthlete>;
  activities: DocumentTable<CloudActivity>;
  periods: DocumentTable<CloudPeriod>;
  /** The `deletedUsers` markers. */
  deletedUserIds: Set<string>;
  /** While paused, written periods stay `pending`. */
  setValidationPaused: (isPaused: boolean) => void;
  /** Like a restart of the emulators. */
  clearDocuments: () => void;
}

function createDocumentTable<Document extends CloudDocument | User>(): DocumentTable<Document> {
  const documentsById = new Map<string, Document>();
  const saves = createEmitter<Document>();
  return {
    find: (id) => documentsById.get(id),
    list: () => [...documentsById.values()],
    save(document) {
      documentsById.set(document.id, document);
      saves.emit(document);
    },
    remove: (id) => void documentsById.delete(id),
    clear: () => documentsById.clear(),
    onSave: saves.subscribe,
  };
}

/** An in-memory database that runs the validation of `validatePeriod` after each period write. */
export function createFakeCloudServer(): FakeCloudServer {
  const tables = {
    profiles: createDocumentTable<User>(),
    athletes: createDocumentTable<CloudAthlete>(),
    activities: createDocumentTable<CloudActivity>(),
    periods: createDocumentTable<CloudPeriod>(),
  };
  const { periods } = tables;
  let isValidationPaused = false;

  function validatePeriod(periodId: string): void {
    const period = periods.find(periodId);
    if (isValidationPaused || period?.syncState !== 'pending') return;
    const siblings = periods.list().filter(({ activityId }) => activityId === period.activityId);
    periods.save({ ...period, ...getValidationResult(period, siblings) });
  }

  periods.onSave(({ id }) => void Promise.resolve(id).then(validatePeriod));

  return {
    ...tables,
    deletedUserIds: new Set(),
    setValidationPaused(isPaused) {
      isValidationPaused = isPaused;
      for (const { id } of periods.list()) validatePeriod(id);
    },
    clearDocuments: () => Object.values(tables).forEach((table) => table.clear()),
  };
}
