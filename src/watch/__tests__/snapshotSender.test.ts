import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { buildSnapshot } from '../../../dev/fakes/watchBuilders';
import { createSnapshotSender } from '../snapshotSender';

const UNREACHABLE = { ok: false, code: 'unreachable' };

/** A send stays pending until its `resolve` is called, unless `immediateResult` is passed. */
function createFixture(immediateResult?) {
  const services = createFakeServices();
  const sends = [];
  const results = [];
  services.watch.sendSnapshot = (json) =>
    new Promise((resolve) => {
      sends.push({ ...JSON.parse(json), sentAt: Date.now(), resolve });
      if (immediateResult) resolve(immediateResult);
    });
  const sender = createSnapshotSender(services, (result) => results.push(result));
  const queueSnapshot = (sequenceNumber, fields = {}) =>
    sender.queueSnapshot(buildSnapshot({ sequenceNumber, ...fields }));
  return { services, sender, sends, results, queueSnapshot };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it('sends only the latest snapshot after the one in flight', async () => {
  const { sends, queueSnapshot } = createFixture();
  [1, 2, 3].forEach((sequenceNumber) => queueSnapshot(sequenceNumber));

  sends[0].resolve({ ok: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(sends.map(({ sequenceNumber }) => sequenceNumber)).toEqual([1, 3]);
});

it.each([
  [2_999, []],
  [3_000, [UNREACHABLE]],
])('after %i ms without an acknowledgement, has reported %j', async (elapsedMs, expected) => {
  const { results, queueSnapshot } = createFixture();
  queueSnapshot(1);

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(results).toEqual(expected);
});

it('times out on checkDeadline while timers are paused', () => {
  const { sender, results, queueSnapshot } = createFixture();
  queueSnapshot(1);

  sender.checkDeadline(3_000);

  expect(results).toEqual([UNREACHABLE]);
});

it('ignores a result that arrives after the timeout', async () => {
  const { sends, results, queueSnapshot } = createFixture();
  queueSnapshot(1);
  await jest.advanceTimersByTimeAsync(3_000);

  sends[0].resolve({ ok: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(results).toEqual([UNREACHABLE]);
});

it('doubles the backoff from 1 s up to 15 s', async () => {
  const { sends, queueSnapshot } = createFixture(UNREACHABLE);

  for (let sequenceNumber = 1; sequenceNumber <= 45; sequenceNumber += 1) {
    queueSnapshot(sequenceNumber);
    await jest.advanceTimersByTimeAsync(1_000);
  }

  expect(sends.map(({ sentAt }) => sentAt / 1_000)).toEqual([0, 1, 3, 7, 15, 30, 45]);
});

it('resets the backoff after an acknowledgement', async () => {
  const { sends, queueSnapshot } = createFixture();
  queueSnapshot(1);
  await jest.advanceTimersByTimeAsync(4_000);
  queueSnapshot(2);

  sends[1].resolve({ ok: true });
  await jest.advanceTimersByTimeAsync(4_000);

  expect(sends.map(({ sentAt }) => sentAt / 1_000)).toEqual([0, 4, 4, 8]);
});

it('sends a phase change during a backoff', async () => {
  const { sends, queueSnapshot } = createFixture(UNREACHABLE);
  queueSnapshot(1);
  await jest.advanceTimersByTimeAsync(20_000);

  queueSnapshot(2, { phase: 'ended' });

  expect(sends.at(-1)).toMatchObject({ phase: 'ended', sentAt: 20_000 });
});

it.each([
  ['keeps the context for less than 15 s', 14_999, {}, 1],
  ['writes the context after 15 s', 15_000, {}, 2],
  ['writes the context on a phase change', 0, { phase: 'ended' }, 2],
  ['writes the context for another athlete', 0, { athleteName: 'Amara Okafor' }, 2],
])('%s', async (_title, elapsedMs, fields, expectedSequenceNumber) => {
  const { services, queueSnapshot } = createFixture(UNREACHABLE);
  queueSnapshot(1);
  await jest.advanceTimersByTimeAsync(elapsedMs);

  queueSnapshot(2, fields);

  expect(services.watch.getContext().sequenceNumber).toBe(expectedSequenceNumber);
});

it.each(['sendSnapshot', 'updateContext'])('logs an exception from %s', async (methodName) => {
  const { services, queueSnapshot } = createFixture();
  const error = new Error('Native module is not linked');
  services.watch[methodName] = () => {
    throw error;
  };

  queueSnapshot(1);
  await jest.advanceTimersByTimeAsync(0);

  expect(services.effects.loggedErrors).toMatchObject([{ error }]);
});

it('sends the final snapshot while another is in flight', () => {
  const { sender, sends, queueSnapshot } = createFixture();
  queueSnapshot(1);

  sender.close(buildSnapshot({ phase: 'unlinked' }));

  expect(sends.map(({ phase }) => phase)).toEqual(['live', 'unlinked']);
});
