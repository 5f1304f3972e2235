import { createEmitter } from '../../src/lib/emitter';
import type { Unsubscribe } from '../../src/types/services/platform';
import type { FakeNetwork } from './fakeNetwork';

/**
 * `stall`: nothing is delivered until the fault ends, so requests time out and arrive late.
 * `dropReplies`: requests arrive but get no reply, and are delivered again when the fault ends.
 * `refuse`: every write is refused.
 */
type CloudFault = 'none' | 'stall' | 'dropReplies' | 'refuse';

/** One phone's connection to the fake server. Like the Firestore SDK, it keeps requests in order. */
export interface FakeCloudLink {
  getFault: () => CloudFault;
  setFault: (fault: CloudFault) => void;
  sendRequest: <Reply>(executeOnServer: () => Reply) => Promise<Reply>;
  canReceive: () => boolean;
  onChange: (listener: () => void) => Unsubscribe;
  /** Drops the pending requests, as a killed process does. Returns a function that delivers them. */
  abandonRequests: () => () => void;
}

interface PendingRequest {
  isDelivered: boolean;
  deliverWithoutReply: () => void;
  deliverWithReply: () => void;
}

export function createFakeCloudLink(network: FakeNetwork): FakeCloudLink {
  const changes = createEmitter();
  const pendingRequests: PendingRequest[] = [];
  let fault: CloudFault = 'none';

  const canSend = () => network.isOnline() && fault !== 'stall';
  const canReceive = () => canSend() && fault !== 'dropReplies';

  function deliverRequests(): void {
    if (canReceive()) {
      for (const request of pendingRequests.splice(0)) request.deliverWithReply();
    } else if (canSend()) {
      for (const request of pendingRequests.filter(({ isDelivered }) => !isDelivered)) {
        request.isDelivered = true;
        request.deliverWithoutReply();
      }
    }
  }

  changes.subscribe(deliverRequests);
  network.onChange(() => changes.emit());

  return {
    canReceive,
    onChange: changes.subscribe,
    getFault: () => fault,
    setFault(value) {
      fault = value;
      changes.emit();
    },
    sendRequest: (executeOnServer) =>
      new Promise((resolve) => {
        pendingRequests.push({
          isDelivered: false,
          deliverWithoutReply: executeOnServer,
          deliverWithReply: () => resolve(executeOnServer()),
        });
        deliverRequests();
      }),
    abandonRequests() {
      const requests = pendingRequests.splice(0);
      return () => requests.forEach((request) => request.deliverWithoutReply());
    },
  };
}
