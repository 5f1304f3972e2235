import type { CloudActivity, CloudAthlete, CloudPeriod } from '../cloudDocuments';
import type { Result } from '../result';
import type { User } from '../user';
import type { Unsubscribe } from './platform';

/** `unavailable` is transient. A write can be `refused` although its first delivery committed. */
export type CloudResult<Payload extends object = object> = Result<
  'refused' | 'unavailable',
  Payload
>;

/**
 * No method rejects, and none has a timeout. Without a connection a write stays pending and is
 * delivered later. Reads follow all earlier writes and never come from a cache.
 */
export interface CloudCollection<Document> {
  writeDocument: (document: Document) => Promise<CloudResult>;
  deleteDocument: (id: string) => Promise<CloudResult>;
  readDocument: (id: string) => Promise<CloudResult<{ document: Document | null }>>;
  readDocuments: () => Promise<CloudResult<{ documents: Document[] }>>;
  /** Reports every committed document, then those that change. `onFailure` ends the subscription. */
  subscribe: (onDocuments: (documents: Document[]) => void, onFailure: () => void) => Unsubscribe;
}

export interface CloudService {
  /** Keeps the fields that the server has put on the profile. */
  writeProfile: (user: User) => Promise<CloudResult>;
  getAthleteCollection: (ownerId: string) => CloudCollection<CloudAthlete>;
  getActivityCollection: (ownerId: string) => CloudCollection<CloudActivity>;
  getPeriodCollection: (ownerId: string, activityId: string) => CloudCollection<CloudPeriod>;
  /** Reconnects immediately. Pending writes and subscriptions continue. Never rejects. */
  resetConnection: () => Promise<void>;
}
