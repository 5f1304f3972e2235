import { buildPeriod } from '../../../dev/fakes/builders';
import { renameActivity } from '../../actions/activities/editActivity';
import { deletePeriod, renamePeriod } from '../../actions/periods/editPeriod';
import { buildCloudPeriod } from '../outgoingDocuments';
import {
  ACTIVITY_ID,
  advanceTime,
  launchPhoneWithActivity,
  launchSyncedPhone,
  PERIOD_KEY,
} from './support/testPhone';

describe('triggers', () => {
  it('keeps a newly closed period pending', async () => {
    const phone = await launchPhoneWithActivity();

    await advanceTime(600_000);

    expect(phone.getPeriod().syncState).toBe('pending');
    expect(phone.server.periods.list()).toEqual([]);
  });

  it.each([
    ['Sync', (phone) => phone.syncNow()],
    ['start-up', (phone) => phone.restart()],
    ['foreground', (phone) => phone.enterForeground()],
    ['reconnect', (phone) => phone.setOnline(false).then(() => phone.setOnline(true))],
  ])('sends a pending period on %s', async (_name, fireTrigger) => {
    const phone = await launchPhoneWithActivity();

    await fireTrigger(phone);
    await advanceTime();

    expect(phone.getPeriod().syncState).toBe('synced');
  });

  it('does not send an open period', async () => {
    const phone = await launchSyncedPhone({
      endedAt: null,
      periods: [buildPeriod({ endAt: null })],
    });

    expect(phone.server.periods.list()).toEqual([]);
  });

  it('sends the edit of a sent period immediately', async () => {
    const phone = await launchSyncedPhone();

    await phone.runAction(renamePeriod, PERIOD_KEY, 'Warm-up');

    expect(phone.server.periods.list()).toMatchObject([
      { name: 'Warm-up', revision: 2, syncState: 'synced' },
    ]);
  });

  it('sends the tombstone of a sent period immediately', async () => {
    const phone = await launchSyncedPhone();

    await phone.runAction(deletePeriod, PERIOD_KEY);

    expect(phone.server.periods.list()).toMatchObject([{ deletedAt: Date.now() }]);
  });
});

describe('validation results', () => {
  it('stays pending between the acknowledgement and the result', async () => {
    const phone = await launchPhoneWithActivity();
    phone.server.setValidationPaused(true);

    await phone.runAction(phone.syncNow);

    expect(phone.server.periods.list()).toHaveLength(1);
    expect(phone.getPeriod().syncState).toBe('pending');
  });

  it.each([
    ['an older revision', { revision: 1 }],
    ['other content under the same revision', { name: 'Other' }],
  ])('ignores the result for %s', async (_name, difference) => {
    const phone = await launchPhoneWithActivity({ periods: [buildPeriod({ revision: 2 })] });
    phone.server.setValidationPaused(true);
    await phone.runAction(phone.syncNow);

    phone.server.periods.save({
      ...phone.server.periods.list()[0],
      ...difference,
      syncState: 'synced',
    });
    await advanceTime();

    expect(phone.getPeriod().syncState).toBe('pending');
  });

  async function launchPhoneWithTakenIndexes(indexes, fields = {}) {
    const phone = await launchPhoneWithActivity(fields);
    for (const index of indexes) {
      const period = buildPeriod({ id: `stored-${index}`, index });
      phone.server.periods.save(buildCloudPeriod(period, phone.account.user.id));
    }
    await phone.syncNow();
    return phone;
  }

  it('fails only the period with a duplicate index', async () => {
    const periods = [buildPeriod({ index: 1 }), buildPeriod({ index: 2 })];

    const phone = await launchPhoneWithTakenIndexes([1], { periods });

    expect(phone.getActivity().periods).toMatchObject([
      { syncState: 'failed', failureReason: 'duplicate-index' },
      { syncState: 'synced' },
    ]);
  });

  it('takes the next free index on Retry', async () => {
    const phone = await launchPhoneWithTakenIndexes([1, 2]);

    await phone.account.syncEngine.retryPeriod(ACTIVITY_ID, PERIOD_KEY.id);

    expect(phone.getPeriod()).toMatchObject({ index: 3, syncState: 'synced' });
  });
});

describe('activity state in the cloud', () => {
  it('is ended while a period is pending', async () => {
    const { server } = await launchPhoneWithActivity();

    expect(server.activities.find(ACTIVITY_ID).state).toBe('ended');
  });

  it('is synced once every period is', async () => {
    const { server } = await launchSyncedPhone();

    expect(server.activities.find(ACTIVITY_ID).state).toBe('synced');
  });

  it('returns to ended while an edited period awaits its result', async () => {
    const phone = await launchSyncedPhone();
    phone.server.setValidationPaused(true);

    await phone.runAction(renamePeriod, PERIOD_KEY, 'Warm-up');

    expect(phone.server.activities.find(ACTIVITY_ID).state).toBe('ended');
  });

  it('stays synced through a rename, which takes one write', async () => {
    const phone = await launchSyncedPhone();
    const { revision } = phone.getActivity();

    await phone.runAction(renameActivity, ACTIVITY_ID, 'Sprints');

    expect(phone.server.activities.find(ACTIVITY_ID)).toMatchObject({
      state: 'synced',
      revision: revision + 1,
    });
  });
});

describe('lost data', () => {
  it('does not send a revision that the phone has not stored', async () => {
    const phone = await launchSyncedPhone({ endedAt: null });
    phone.keyValueStore.faults.isDiskFull = true;

    await phone.runAction(renamePeriod, PERIOD_KEY, 'Warm-up');

    expect(await phone.syncNow()).toBe('failed');
    expect(phone.server.periods.list()).toMatchObject([{ revision: 1 }]);
  });

  it('sends that revision once storage works again', async () => {
    const phone = await launchSyncedPhone();
    phone.keyValueStore.faults.isDiskFull = true;
    await phone.runAction(renamePeriod, PERIOD_KEY, 'Warm-up');

    phone.keyValueStore.faults.isDiskFull = false;
    await advanceTime(60_000);

    expect(phone.server.periods.list()).toMatchObject([{ name: 'Warm-up' }]);
  });

  it('continues from the stored revision on a phone restored from a backup', async () => {
    const phone = await launchSyncedPhone();
    phone.server.periods.save({ ...phone.server.periods.list()[0], revision: 7 });

    await phone.runAction(renamePeriod, PERIOD_KEY, 'Warm-up');

    expect(phone.getPeriod()).toMatchObject({ name: 'Warm-up', revision: 8, syncState: 'synced' });
  });

  it.each([
    ['an ended', 3_600_000],
    ['a live', null],
  ])(
    'uploads all of %s activity that the server lost on its next change',
    async (_name, endedAt) => {
      const periods = [buildPeriod({ index: 1 }), buildPeriod({ index: 2 })];
      const phone = await launchSyncedPhone({ endedAt, periods });
      phone.server.clearDocuments();

      await phone.runAction(renamePeriod, PERIOD_KEY, 'Warm-up');

      expect(phone.server.periods.list()).toMatchObject([
        { name: 'Warm-up', syncState: 'synced' },
        { name: 'Period 2', syncState: 'synced' },
      ]);
    },
  );
});
