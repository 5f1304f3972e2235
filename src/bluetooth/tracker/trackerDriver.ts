import type { AccountData } from '../../store/accountData';
import type { DeviceDriver } from '../deviceDriver';
import { identifyTracker } from './advertisement';
import { TRACKER_SERVICE_UUID } from './protocol';
import { reconcileTracker } from './reconcileTracker';
import { createTrackerClient } from './trackerClient';
import { streamTrackerSamples } from './trackerStream';

export function createTrackerDriver(account: AccountData): DeviceDriver {
  return {
    serviceUuids: [TRACKER_SERVICE_UUID],
    identifyDevice: identifyTracker,
    createSession(options) {
      const { serial, connection } = options;
      const tracker = createTrackerClient(options, account.services.logger);
      return {
        tracker,
        readInfo: tracker.getInfo,
        reconcileRecording: ({ canTakeOver }) =>
          reconcileTracker({ account, serial, tracker }, canTakeOver),
        streamSamples: (recording, listener) =>
          streamTrackerSamples({ account, connection, tracker, recording }, listener),
      };
    },
  };
}
