import type { Unsubscribe } from '../types/services/platform';
import { startTimeout, throwIfAborted, waitForEvent } from './cancellation';
import type { AvailabilityMonitor } from './connection/availabilityMonitor';
import type { ConnectionPool } from './connection/connectionPool';
import { NoResponseError } from './errors';
import type { Recorder } from './recording/recorder';
import type { TrackerClient } from './tracker/trackerClient';

/** How commands and downloads reach a tracker, whether or not it is in a live activity. */
export interface TrackerAccess {
  acquireLease: (serial: string) => Unsubscribe;
  /**
   * The caller holds a lease. Resolves once the tracker is connected and this phone's leftover
   * recording is stopped. Rejects after `timeoutMs`, and at once if Bluetooth is unavailable.
   */
  waitForTracker: (
    serial: string,
    timeoutMs: number,
    signal: AbortSignal,
  ) => Promise<TrackerClient>;
  isBluetoothAvailable: () => boolean;
  isConnectionRefused: (serial: string) => boolean;
}

export function createTrackerAccess(
  availability: AvailabilityMonitor,
  pool: ConnectionPool,
  recorder: Recorder,
): TrackerAccess {
  async function prepareTracker(serial: string, signal: AbortSignal): Promise<TrackerClient> {
    await availability.requestAccess();
    if (!availability.canConnect()) throw new NoResponseError('Bluetooth is unavailable');

    const { tracker } = await pool.waitForSession(serial, signal);
    if (!tracker) throw new TypeError(`Device ${serial} is not a tracker`);
    throwIfAborted(signal);
    await recorder.getDeviceRecorder(serial).reconcileRecording();
    return tracker;
  }

  return {
    acquireLease: pool.acquireLease,
    waitForTracker: (serial, timeoutMs, signal) =>
      waitForEvent(signal, (resolve, reject) => {
        const attempt = new AbortController();
        prepareTracker(serial, attempt.signal).then(resolve, reject);
        const rejectOnTimeout = () =>
          reject(new NoResponseError(`${serial} did not connect in ${timeoutMs} ms`));
        return [startTimeout(rejectOnTimeout, timeoutMs), () => attempt.abort()];
      }),
    isBluetoothAvailable: availability.canConnect,
    isConnectionRefused: (serial) => pool.getState(serial).isRefused,
  };
}
