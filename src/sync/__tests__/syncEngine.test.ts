import { buildActivity, buildTarget } from '../../../dev/fakes/builders';
import { TEST_USER } from '../../../dev/fakes/fakeAuth';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { deleteActivity } from '../../actions/activities/editActivity';
import { updateAthlete } from '../../actions/athletes/editAthlete';
import { SYNC_TIMEOUT_MS } from '../connection';
import { buildCloudActivity } from '../outgoingDocuments';
import { SYNC_BACKOFF } from '../runScheduler';
import {
  ACTIVITY_ID,
  advanceTime,
  ATHLETE_ID,
  launchPhone,
  launchPhoneWithActivity,
  launchSyncedPhone,
} from './support/testPhone';

describe('session', () => {
  it('writes the profile at first sign-in', async () => {
    const { server } = await launchPhone();

    expect(server.profiles.list()).toEqual([TEST_USER]);
  });

  it('writes the profile on a later start if the first write failed', async () => {
    const services = createFakeServices();
    services.cloud.setFault('refuse');
    const phone = await launchPhone(services);
    await phone.setFault('none');

    await phone.restart();

    expect(phone.server.profiles.list()).toEqual([TEST_USER]);
  });

  it.each([null, 'another-user'])(
    'sends nothing while requests carry the uid %s',
    async (userId) => {
      const phone = await launchPhoneWithActivity();

      phone.auth.setUserId(userId);

      expect(await phone.syncNow()).toBe('signedOut');
      expect(phone.server.periods.list()).toEqual([]);
    },
  );

  it('sends the queue after signing in again', async () => {
    const phone = await launchPhoneWithActivity();
    phone.auth.setUserId(null);

    await phone.runAction(() => phone.auth.setUserId(TEST_USER.id));

    expect(phone.getPeriod().syncState).toBe('synced');
  });

  it('treats an auth service that has not reported as offline', async () => {
    const services = createFakeServices();
    jest.spyOn(services.auth, 'onUserChange').mockReturnValue(() => {});
    const phone = await launchPhone(services);

    const outcome = phone.syncNow();
    await advanceTime(SYNC_TIMEOUT_MS);

    expect(await outcome).toBe('offline');
  });

  it('recreates nothing after the account was deleted on another phone', async () => {
    const phone = await launchSyncedPhone();
    phone.server.deletedUserIds.add(TEST_USER.id);
    phone.server.clearDocuments();

    await phone.runAction(updateAthlete, ATHLETE_ID, { name: 'Amara Obi' });

    expect(phone.server.athletes.list()).toEqual([]);
  });
});

describe('athletes and activities', () => {
  it('sends device serials sorted', async () => {
    const { server } = await launchPhoneWithActivity({ deviceSerials: ['LL-1043', 'LL-1041'] });

    expect(server.activities.find(ACTIVITY_ID).deviceSerials).toEqual(['LL-1041', 'LL-1043']);
  });

  it('keeps the local order of device serials', async () => {
    const phone = await launchSyncedPhone({ deviceSerials: ['LL-1043', 'LL-1041'] });

    expect(phone.getActivity().deviceSerials).toEqual(['LL-1043', 'LL-1041']);
  });

  it('keeps an edit that reverts a write in flight', async () => {
    const phone = await launchSyncedPhone();
    await phone.setFault('stall');
    await phone.runAction(updateAthlete, ATHLETE_ID, { name: 'Typo' });
    await phone.runAction(updateAthlete, ATHLETE_ID, { name: 'Amara Okafor' });

    await phone.setFault('none');

    expect(phone.server.athletes.find(ATHLETE_ID)).toMatchObject({
      name: 'Amara Okafor',
      revision: 3,
    });
  });

  it('recognizes its own write after a lost acknowledgement', async () => {
    const phone = await launchPhone();
    await phone.setFault('dropReplies');
    await phone.addAthlete();

    await phone.setFault('none');

    expect(phone.getAthlete().revision).toBe(1);
    expect(phone.getSyncState().failuresById).toEqual({});
  });

  it('recreates an athlete that the server lost on its next change', async () => {
    const phone = await launchSyncedPhone();
    phone.server.clearDocuments();

    await phone.runAction(updateAthlete, ATHLETE_ID, { jerseyNumber: 9 });

    expect(phone.server.athletes.list()).toMatchObject([{ name: 'Amara Okafor', jerseyNumber: 9 }]);
  });

  it('deletes the periods of a deleted activity, then its local tombstone', async () => {
    const phone = await launchSyncedPhone();

    await phone.runAction(deleteActivity, ACTIVITY_ID);

    expect(phone.server.periods.list()).toEqual([]);
    expect(phone.getActivity()).toBeUndefined();
  });

  it('finishes a deletion that a restart interrupted', async () => {
    const phone = await launchSyncedPhone();
    await phone.setFault('dropReplies');
    await phone.runAction(deleteActivity, ACTIVITY_ID);

    await phone.restart();
    await phone.setFault('none');

    expect(phone.server.periods.list()).toEqual([]);
  });

  it('does not mark as synced an activity of its own whose local row is lost', async () => {
    const phone = await launchPhone();
    const { installationId } = phone.account;
    const document = buildCloudActivity(buildActivity({ installationId }), installationId);

    await phone.runAction(() => phone.server.activities.save({ ...document, state: 'ended' }));

    expect(phone.getActivity()).toMatchObject({ cloudState: 'ended', revision: 1 });
  });
});

describe('status', () => {
  it.each([
    ['refuse', 'refused'],
    ['stall', 'timeout'],
  ])('reports an athlete change that meets the fault %s as %s', async (fault, reason) => {
    const phone = await launchPhone();
    await phone.setFault(fault);

    await phone.addAthlete();
    await advanceTime(SYNC_TIMEOUT_MS);

    expect(phone.getSyncState().failuresById).toEqual({ [ATHLETE_ID]: reason });
  });

  it('clears the failure when the write arrives late', async () => {
    const phone = await launchPhone();
    await phone.setFault('stall');
    await phone.addAthlete();
    await advanceTime(SYNC_TIMEOUT_MS);

    await phone.setFault('none');

    expect(phone.getSyncState().failuresById).toEqual({});
  });

  it.each([
    ['advances', 'none', 5_000],
    ['keeps', 'refuse', 0],
  ])('%s lastSyncedAt after a run with the fault %s', async (_verb, fault, expectedOffsetMs) => {
    const phone = await launchPhoneWithActivity();
    const launchedAt = Date.now();
    await phone.setFault(fault);
    await advanceTime(5_000);

    await phone.syncNow();

    const { settings } = phone.account.stores.settings.getState();
    expect(settings.lastSyncedAt).toBe(launchedAt + expectedOffsetMs);
  });
});

describe('resources', () => {
  it('writes no row for an unchanged snapshot', async () => {
    const phone = await launchSyncedPhone();
    await phone.setFault('stall');
    await phone.restart();
    const multiSet = jest.spyOn(phone.keyValueStore, 'multiSet');

    await phone.setFault('none');

    expect(multiSet).not.toHaveBeenCalled();
  });

  it('does not resend a refused activity after a change that stays on the phone', async () => {
    const phone = await launchPhone();
    await phone.setFault('refuse');
    await phone.addActivity();
    await phone.setFault('none');

    await phone.addActivity({ targets: [buildTarget()] });

    expect(phone.server.activities.list()).toEqual([]);
  });

  it('keeps only the two list listeners after a sync', async () => {
    const phone = await launchSyncedPhone();

    expect(phone.cloud.getListenerCount()).toBe(2);
  });

  it('attaches failed listeners again', async () => {
    const phone = await launchPhone();

    phone.cloud.failListeners();
    await advanceTime(SYNC_BACKOFF.initialDelayMs);

    expect(phone.cloud.getListenerCount()).toBe(2);
  });

  it('repeats a run that threw', async () => {
    const phone = await launchPhoneWithActivity();
    jest.spyOn(phone.cloud, 'getPeriodCollection').mockImplementationOnce(() => {
      throw new Error('Simulated defect');
    });
    await phone.syncNow();

    await advanceTime(SYNC_BACKOFF.initialDelayMs);

    expect(phone.getPeriod().syncState).toBe('synced');
  });

  it('stops a run in progress on dispose', async () => {
    const phone = await launchPhoneWithActivity();
    await phone.setFault('stall');
    await phone.runAction(phone.syncNow);
    const activity = phone.getActivity();

    phone.account.dispose();
    await phone.setFault('none');

    expect(phone.getActivity()).toBe(activity);
    expect(phone.cloud.getListenerCount()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});
