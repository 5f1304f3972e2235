import { buildAlert, buildSnapshot } from '../../../../dev/fakes/watchBuilders';
import { createDisplayStore } from '../displayStore';
import { startSnapshotReceiver } from '../snapshotReceiver';
import { createFakeWatchServices } from './fakeWatchServices';

function startReceiver() {
  const services = createFakeWatchServices();
  const store = createDisplayStore();
  const stopReceiver = startSnapshotReceiver(services, store);
  const onRequest = jest.fn();
  services.watch.onChange(onRequest);
  return { ...services, store, stopReceiver, onRequest };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('ordering', () => {
  it.each([
    ['drops a lower sequenceNumber of the same launch', 'launch-1', 5],
    ['accepts a lower sequenceNumber of another launch', 'launch-2', 4],
  ])('%s', (_title, launchId, expectedSequenceNumber) => {
    const { store, sendSnapshot } = startReceiver();
    sendSnapshot({ launchId: 'launch-1', sequenceNumber: 5 });

    sendSnapshot({ launchId, sequenceNumber: 4 });

    expect(store.getState().snapshot.sequenceNumber).toBe(expectedSequenceNumber);
  });

  it.each(['', '{"version":1', 'null', '[]', '{"version":"2"}', '{"version":1,"phase":"live"}'])(
    'ignores the malformed message %p',
    (json) => {
      const { store, watch, sendSnapshot } = startReceiver();
      sendSnapshot();

      watch.sendSnapshot(json);

      expect(store.getState()).toMatchObject({
        snapshot: buildSnapshot(),
        isUpdateRequired: false,
      });
    },
  );
});

describe('staleness', () => {
  it.each([
    ['live', 4_999, false],
    ['live', 5_000, true],
    ['signalLost', 5_000, true],
    ['ended', 3_600_000, false],
  ])('for phase %s after %i ms, isStale is %s', (phase, elapsedMs, expected) => {
    const { store, sendSnapshot } = startReceiver();
    sendSnapshot();
    jest.advanceTimersByTime(1_000);
    sendSnapshot({ sequenceNumber: 2, phase });

    jest.advanceTimersByTime(elapsedMs);

    expect(store.getState().isStale).toBe(expected);
  });

  it('is fresh again after the next snapshot', () => {
    const { store, sendSnapshot } = startReceiver();
    sendSnapshot();
    jest.advanceTimersByTime(5_000);

    sendSnapshot({ sequenceNumber: 2 });

    expect(store.getState().isStale).toBe(false);
  });

  it('requests a snapshot every 3 s while none arrives in an activity', () => {
    const { sendSnapshot, onRequest } = startReceiver();
    sendSnapshot();

    jest.advanceTimersByTime(9_000);

    expect(onRequest).toHaveBeenCalledTimes(3);
  });

  it('requests a snapshot on foreground', () => {
    const { enterForeground, onRequest } = startReceiver();

    enterForeground();

    expect(onRequest).toHaveBeenCalledTimes(1);
  });
});

describe('vibration', () => {
  const limitAlert = buildAlert();
  const targetAlert = buildAlert({ id: 2, status: 'met' });

  it.each([
    [
      'vibrates for each alert',
      [undefined, limitAlert, targetAlert],
      ['limitExceeded', 'targetMet'],
    ],
    ['vibrates once for a repeated alert', [undefined, limitAlert, limitAlert], ['limitExceeded']],
    ['does not vibrate for an alert from before the app opened', [limitAlert, limitAlert], []],
  ])('%s', (_title, alerts, expectedFeedback) => {
    const { effects, sendSnapshot } = startReceiver();

    alerts.forEach((alert, sequenceNumber) => sendSnapshot({ sequenceNumber, alert }));

    expect(effects.hapticFeedback).toEqual(expectedFeedback);
  });
});

describe('keep-awake', () => {
  it.each([
    ['live', 1],
    ['signalLost', 1],
    ['ended', 0],
    ['unlinked', 0],
  ])('in phase %s, holds %i lock', (phase, lockCount) => {
    const { effects, sendSnapshot } = startReceiver();
    sendSnapshot();

    sendSnapshot({ sequenceNumber: 2, phase });

    expect(effects.keepAwakeLockCount).toBe(lockCount);
  });

  it('releases the lock 10 minutes after the last snapshot', () => {
    const { effects, sendSnapshot } = startReceiver();
    sendSnapshot();

    jest.advanceTimersByTime(600_000);

    expect(effects.keepAwakeLockCount).toBe(0);
  });

  it('leaves no lock or timer when stopped', () => {
    const { effects, sendSnapshot, stopReceiver } = startReceiver();
    sendSnapshot();
    sendSnapshot({ sequenceNumber: 2, alert: buildAlert() });

    stopReceiver();

    expect([effects.keepAwakeLockCount, jest.getTimerCount()]).toEqual([0, 0]);
  });
});
