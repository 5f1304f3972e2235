import { createEmitter } from '../../src/lib/emitter';
import type { PhoneLink, WatchErrorCode, WatchLink } from '../../src/types/services/watch';
import { watchSnapshotSchema, type WatchSnapshot } from '../../src/types/watchSnapshot';

/** An `unresponsive` watch receives snapshots and never acknowledges them. */
type FakeWatchState = 'reachable' | 'unresponsive' | WatchErrorCode;

export interface FakeWatch extends WatchLink {
  /** The watch's end of the link. */
  phoneLink: PhoneLink;
  isReachable: () => boolean;
  setReachable: (isReachable: boolean) => void;
  setState: (state: FakeWatchState) => void;
  /** The last snapshot that reached the watch as a message. */
  getSnapshot: () => WatchSnapshot | null;
  getContext: () => WatchSnapshot | null;
}

function parseSnapshot(json: string | null): WatchSnapshot | null {
  return json === null ? null : watchSnapshotSchema.parse(JSON.parse(json));
}

export function createFakeWatch(): FakeWatch {
  const changes = createEmitter();
  const messages = createEmitter<string>();
  let state: FakeWatchState = 'reachable';
  let messageJson: string | null = null;
  let contextJson: string | null = null;

  function setState(nextState: FakeWatchState): void {
    state = nextState;
    changes.emit();
  }

  return {
    kind: 'wearOs',
    sendSnapshot(json) {
      if (state !== 'reachable' && state !== 'unresponsive') {
        return Promise.resolve({ ok: false, code: state });
      }
      messageJson = json;
      messages.emit(json);
      return state === 'reachable' ? Promise.resolve({ ok: true }) : new Promise(() => {});
    },
    updateContext(json) {
      contextJson = json;
    },
    onChange: changes.subscribe,
    phoneLink: {
      onSnapshot: messages.subscribe,
      requestSnapshot() {
        if (state === 'reachable') changes.emit();
      },
    },
    isReachable: () => state === 'reachable',
    setReachable: (isReachable) => setState(isReachable ? 'reachable' : 'unreachable'),
    setState,
    getSnapshot: () => parseSnapshot(messageJson),
    getContext: () => parseSnapshot(contextJson),
  };
}
