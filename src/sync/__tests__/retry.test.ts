import { buildPeriod } from '../../../dev/fakes/builders';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { renameActivity } from '../../actions/activities/editActivity';
import { SYNC_TIMEOUT_MS } from '../connection';
import { SYNC_BACKOFF } from '../runScheduler';
import {
  ACTIVITY_ID,
  advanceTime,
  launchPhone,
  launchPhoneWithActivity,
  PERIOD_KEY,
} from './support/testPhone';

const TIMED_OUT = { syncState: 'failed', failureReason: 'timeout', attemptCount: 1 };

function buildPeriods(count) {
  return Array.from({ length: count }, (_, offset) => buildPeriod({ index: offset + 1 }));
}

async function startStalledSync(fields = {}) {
  const phone = await launchPhoneWithActivity(fields);
  await phone.setFault('stall');
  const outcome = phone.syncNow();
  await advanceTime();
  return { phone, outcome };
}

describe('offline', () => {
  it('leaves periods pending on Sync', async () => {
    const phone = await launchPhoneWithActivity();
    await phone.setOnline(false);

    expect(await phone.syncNow()).toBe('offline');
    expect(phone.getPeriod()).toMatchObject({ syncState: 'pending', attemptCount: 0 });
  });

  it('leaves a period pending if the network is lost during its write', async () => {
    const { phone, outcome } = await startStalledSync();

    await phone.setOnline(false);
    await advanceTime(SYNC_TIMEOUT_MS);

    expect(await outcome).toBe('offline');
    expect(phone.getPeriod().syncState).toBe('pending');
  });

  it('detects on foreground a reconnect that had no event', async () => {
    const services = createFakeServices();
    services.network.setOnline(false);
    jest.spyOn(services.network, 'onChange').mockReturnValue(() => {});
    const phone = await launchPhone(services);
    await phone.addActivity();
    await phone.setOnline(true);

    await phone.runAction(phone.enterForeground);

    expect(phone.getPeriod().syncState).toBe('synced');
  });
});

describe('timeouts', () => {
  it('keeps a period pending until 10 s have passed', async () => {
    const { phone } = await startStalledSync();

    await advanceTime(9_999);

    expect(phone.getPeriod().syncState).toBe('pending');
  });

  it('fails a period after 10 s without an acknowledgement', async () => {
    const { phone, outcome } = await startStalledSync();

    await advanceTime(10_000);

    expect(await outcome).toBe('failed');
    expect(phone.getPeriod()).toMatchObject(TIMED_OUT);
  });

  it('fails a period after 10 s without a validation result', async () => {
    const phone = await launchPhoneWithActivity();
    phone.server.setValidationPaused(true);

    await phone.runAction(phone.syncNow);
    await advanceTime(10_000);

    expect(phone.getPeriod()).toMatchObject(TIMED_OUT);
  });

  it('fails the periods of an activity whose write timed out', async () => {
    const phone = await launchPhone();
    await phone.setFault('stall');
    await phone.addActivity();

    await phone.runAction(phone.syncNow);
    await advanceTime(2 * SYNC_TIMEOUT_MS);

    expect(phone.getPeriod()).toMatchObject(TIMED_OUT);
  });

  it('corrects a timeout with a late result, without another attempt', async () => {
    const { phone } = await startStalledSync();
    await advanceTime(SYNC_TIMEOUT_MS);

    await phone.setFault('none');

    expect(phone.getPeriod()).toMatchObject({ syncState: 'synced', attemptCount: 1 });
  });

  it('sends 10 writes at a time and starts each timeout at dispatch', async () => {
    const { phone } = await startStalledSync({ periods: buildPeriods(12) });

    await advanceTime(SYNC_TIMEOUT_MS);

    const states = phone.getActivity().periods.map(({ syncState }) => syncState);
    expect(states).toEqual([...Array(10).fill('failed'), 'pending', 'pending']);
  });
});

describe('backoff', () => {
  it('resends a timed-out period', async () => {
    const { phone } = await startStalledSync();

    await advanceTime(SYNC_TIMEOUT_MS + SYNC_BACKOFF.initialDelayMs);

    expect(phone.getPeriod().attemptCount).toBe(2);
  });

  it('waits between half and all of the maximum delay during a long outage', async () => {
    const { phone } = await startStalledSync();
    await advanceTime(300_000);
    const initialCount = phone.getPeriod().attemptCount;

    await advanceTime(5 * (SYNC_TIMEOUT_MS + SYNC_BACKOFF.maxDelayMs));

    const attemptCount = phone.getPeriod().attemptCount - initialCount;
    expect(attemptCount).toBeGreaterThanOrEqual(5);
    expect(attemptCount).toBeLessThanOrEqual(10);
  });

  it('does not resend a refused period', async () => {
    const phone = await launchPhoneWithActivity();
    await phone.setFault('refuse');
    await phone.syncNow();

    await advanceTime(SYNC_BACKOFF.maxDelayMs);

    expect(phone.getPeriod()).toMatchObject({
      syncState: 'failed',
      failureReason: 'refused',
      attemptCount: 1,
    });
  });
});

describe('refusals', () => {
  it('reports the outcome of the retried period alone', async () => {
    const periods = [buildPeriod({ index: 1 }), buildPeriod({ index: 2, name: '' })];
    const phone = await launchPhoneWithActivity({ periods });

    const outcome = await phone.account.syncEngine.retryPeriod(ACTIVITY_ID, PERIOD_KEY.id);

    expect(outcome).toBe('synced');
    expect(phone.getActivity().periods[1].failureReason).toBe('refused');
  });

  it('sends the periods of a stored activity whose edit is refused', async () => {
    const phone = await launchPhoneWithActivity();
    await phone.runAction(renameActivity, ACTIVITY_ID, '');

    expect(await phone.syncNow()).toBe('failed');
    expect(phone.getPeriod().syncState).toBe('synced');
  });
});

describe('connection resets', () => {
  it.each([
    ['foreground', (phone) => phone.enterForeground()],
    ['reconnect', (phone) => phone.setOnline(false).then(() => phone.setOnline(true))],
    ['Retry', (phone) => phone.account.syncEngine.retryPeriod(ACTIVITY_ID, PERIOD_KEY.id)],
    ['two simultaneous triggers', (phone) => [phone.enterForeground(), phone.enterForeground()]],
  ])('resets once on %s', async (_name, fireTrigger) => {
    const phone = await launchPhoneWithActivity();
    const resetConnection = jest.spyOn(phone.cloud, 'resetConnection');

    await fireTrigger(phone);

    expect(resetConnection).toHaveBeenCalledTimes(1);
  });

  it('resets once for requests that time out together', async () => {
    const { phone } = await startStalledSync({ periods: buildPeriods(10) });
    const resetConnection = jest.spyOn(phone.cloud, 'resetConnection');

    await advanceTime(SYNC_TIMEOUT_MS);

    expect(resetConnection).toHaveBeenCalledTimes(1);
  });

  it('does not reset at start-up', async () => {
    const phone = await launchPhoneWithActivity();
    const resetConnection = jest.spyOn(phone.cloud, 'resetConnection');

    await phone.restart();

    expect(resetConnection).not.toHaveBeenCalled();
  });
});

it('schedules one more run for any number of requests during a run', async () => {
  const { phone } = await startStalledSync();

  await phone.runAction(phone.syncNow);
  await phone.runAction(phone.syncNow);
  await advanceTime(2 * SYNC_TIMEOUT_MS);

  expect(phone.getPeriod().attemptCount).toBe(2);
  expect(phone.getSyncState().isSyncing).toBe(false);
});
