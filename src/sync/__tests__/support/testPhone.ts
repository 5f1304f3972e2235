import { buildActivity, buildAthlete, buildPeriod } from '../../../../dev/fakes/builders';
import { createFakeCloud } from '../../../../dev/fakes/fakeCloud';
import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import { launchAccount, restartAccount } from '../../../../dev/fakes/launchAccount';

export const ACTIVITY_ID = 'activity-1';
export const ATHLETE_ID = 'athlete-1';
export const PERIOD_KEY = { id: 'period-1', activityId: ACTIVITY_ID };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function launchPhone(services = createFakeServices()) {
  const phone = {
    ...services,
    server: services.cloud.server,
    account: await launchAccount(services),
    getSyncState: () => phone.account.syncEngine.store.getState(),
    getAthlete: () => phone.account.stores.athletes.getState().athletesById[ATHLETE_ID],
    getActivity: () => phone.account.stores.activities.getState().activitiesById[ACTIVITY_ID],
    getPeriod: () => phone.getActivity().periods[0],
    syncNow: () => phone.account.syncEngine.syncNow(),
    /** Calls `action` with the account, then lets the engine react. */
    async runAction(action, ...parameters) {
      action(phone.account, ...parameters);
      await advanceTime();
    },
    addAthlete: (fields = {}) =>
      phone.runAction(({ stores }) =>
        stores.athletes.getState().saveAthletes([buildAthlete(fields)]),
      ),
    /** By default an ended activity with one pending period. */
    addActivity: (fields = {}) =>
      phone.runAction(({ stores, installationId }) => {
        const activity = buildActivity({ installationId, periods: [buildPeriod()], ...fields });
        stores.activities.getState().saveActivities([activity]);
      }),
    setOnline: (isOnline) => phone.runAction(() => services.network.setOnline(isOnline)),
    setFault: (fault) => phone.runAction(() => services.cloud.setFault(fault)),
    async restart() {
      phone.account = await restartAccount(phone.account);
      await advanceTime();
    },
  };
  await advanceTime();
  return phone;
}

export async function launchPhoneWithActivity(fields = {}) {
  const phone = await launchPhone();
  await phone.addActivity(fields);
  return phone;
}

export async function launchSyncedPhone(fields = {}) {
  const phone = await launchPhoneWithActivity(fields);
  await phone.addAthlete();
  await phone.syncNow();
  return phone;
}

/** Both phones hold the athlete, and the activity that `recorder` recorded. */
export async function launchTwoPhones(fields = {}) {
  const recorder = await launchSyncedPhone(fields);
  const services = createFakeServices();
  const cloud = createFakeCloud(services.network, recorder.server);
  return { recorder, other: await launchPhone({ ...services, cloud }), server: recorder.server };
}
