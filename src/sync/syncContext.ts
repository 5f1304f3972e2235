import type { AccountData } from '../store/accountData';
import type { CloudListeners } from './cloudListeners';
import type { Connection, RequestResult } from './connection';
import type { LocalRecords } from './localRecords';

/** The first argument of each step of a sync run. */
export interface SyncContext extends AccountData {
  connection: Connection;
  listeners: CloudListeners;
  records: LocalRecords;
}

/** The record was not sent because the phone could not store it first. */
export const UNSAVED = { ok: false, code: 'unsaved' } as const;

export type SendResult = RequestResult | typeof UNSAVED;
