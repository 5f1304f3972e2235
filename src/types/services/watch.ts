import type { Result } from '../result';
import type { Unsubscribe } from './platform';

export type WatchKind = 'appleWatch' | 'wearOs';

/** Wear OS has no pairing API, so it reports only `unsupported` and `unreachable`. */
export type WatchErrorCode = 'unsupported' | 'notPaired' | 'appNotInstalled' | 'unreachable';

/** The phone's end of the link. `json` is a serialized `WatchSnapshot`. */
export interface WatchLink {
  kind: WatchKind;
  /** Succeeds when the watch app acknowledges. May never settle, so the caller sets a timeout. */
  sendSnapshot: (json: string) => Promise<Result<WatchErrorCode>>;
  /** Replaces the snapshot that the watch app receives when it next opens. */
  updateContext: (json: string) => void;
  /** Fires when pairing or reachability changes, and when the watch app opens. */
  onChange: (listener: () => void) => Unsubscribe;
}

/** The watch's end of the link. It acknowledges every snapshot that it delivers. */
export interface PhoneLink {
  onSnapshot: (listener: (json: string) => void) => Unsubscribe;
  requestSnapshot: () => void;
}
