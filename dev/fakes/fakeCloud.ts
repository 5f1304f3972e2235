import type { CloudDocument } from '../../src/types/cloudDocuments';
import type { CloudCollection, CloudResult, CloudService } from '../../src/types/services/cloud';
import { createFakeCloudLink, type FakeCloudLink } from './fakeCloudLink';
import {
  allowsActivityWrite,
  allowsAthleteWrite,
  allowsPeriodWrite,
  allowsProfileWrite,
} from './fakeCloudRules';
import { createFakeCloudServer, type DocumentTable, type FakeCloudServer } from './fakeCloudServer';
import type { FakeNetwork } from './fakeNetwork';

interface FakeCloud extends CloudService, Pick<FakeCloudLink, 'setFault' | 'abandonRequests'> {
  server: FakeCloudServer;
  getListenerCount: () => number;
  /** Ends every subscription with a failure. */
  failListeners: () => void;
}

interface CollectionOptions<Document> {
  ownerId: string;
  table: DocumentTable<Document>;
  allowsWrite: (document: Document, stored: Document | undefined) => boolean;
  allowsDelete?: () => boolean;
  isInCollection?: (document: Document) => boolean;
}

/** One phone's cloud client. It uses no timer. Two phones share data by sharing `server`. */
export function createFakeCloud(network: FakeNetwork, server = createFakeCloudServer()): FakeCloud {
  const link = createFakeCloudLink(network);
  const failureHandlersByUnsubscribe = new Map<() => void, () => void>();

  function sendWrite(ownerId: string, isAllowed: () => boolean, commitWrite: () => void) {
    return link.sendRequest((): CloudResult => {
      if (link.getFault() === 'refuse' || server.deletedUserIds.has(ownerId) || !isAllowed()) {
        return { ok: false, code: 'refused' };
      }
      commitWrite();
      return { ok: true };
    });
  }

  function createCollection<Document extends CloudDocument>({
    ownerId,
    table,
    allowsWrite,
    allowsDelete = () => false,
    isInCollection = (document) => document.ownerId === ownerId,
  }: CollectionOptions<Document>): CloudCollection<Document> {
    const listDocuments = () => table.list().filter(isInCollection);
    return {
      writeDocument: (document) =>
        sendWrite(
          ownerId,
          () => isInCollection(document) && allowsWrite(document, table.find(document.id)),
          () => table.save(document),
        ),
      deleteDocument: (id) => sendWrite(ownerId, allowsDelete, () => table.remove(id)),
      readDocument: (id) =>
        link.sendRequest(() => ({ ok: true, document: table.find(id) ?? null })),
      readDocuments: () => link.sendRequest(() => ({ ok: true, documents: listDocuments() })),
      subscribe(onDocuments, onFailure) {
        const changedIds = new Set(listDocuments().map(({ id }) => id));

        function emitSnapshot(): void {
          if (changedIds.size === 0 || !link.canReceive()) return;
          const documents = [...changedIds].flatMap((id) => table.find(id) ?? []);
          changedIds.clear();
          onDocuments(documents);
        }

        const scheduleSnapshot = () => void Promise.resolve().then(emitSnapshot);
        const unsubscribeLink = link.onChange(scheduleSnapshot);
        const unsubscribeTable = table.onSave((document) => {
          if (!isInCollection(document)) return;
          changedIds.add(document.id);
          scheduleSnapshot();
        });

        function unsubscribe(): void {
          unsubscribeLink();
          unsubscribeTable();
          changedIds.clear();
          failureHandlersByUnsubscribe.delete(unsubscribe);
        }

        failureHandlersByUnsubscribe.set(unsubscribe, onFailure);
        scheduleSnapshot();
        return unsubscribe;
      },
    };
  }

  return {
    server,
    setFault: link.setFault,
    abandonRequests: link.abandonRequests,
    getListenerCount: () => failureHandlersByUnsubscribe.size,
    failListeners() {
      for (const [unsubscribe, onFailure] of [...failureHandlersByUnsubscribe]) {
        unsubscribe();
        onFailure();
      }
    },
    writeProfile: (user) =>
      sendWrite(
        user.id,
        () => allowsProfileWrite(user),
        () => server.profiles.save(user),
      ),
    getAthleteCollection: (ownerId) =>
      createCollection({ ownerId, table: server.athletes, allowsWrite: allowsAthleteWrite }),
    getActivityCollection: (ownerId) =>
      createCollection({ ownerId, table: server.activities, allowsWrite: allowsActivityWrite }),
    getPeriodCollection: (ownerId, activityId) =>
      createCollection({
        ownerId,
        table: server.periods,
        allowsWrite: (period, stored) =>
          allowsPeriodWrite(period, stored, server.activities.find(activityId)),
        allowsDelete: () => typeof server.activities.find(activityId)?.deletedAt === 'number',
        isInCollection: (period) => period.ownerId === ownerId && period.activityId === activityId,
      }),
    resetConnection: () => Promise.resolve(),
  };
}
