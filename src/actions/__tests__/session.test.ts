import { TEST_PASSWORD, TEST_USER } from '../../../dev/fakes/fakeAuth';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import {
  addSquad,
  getActivity,
  recordActivity,
  startSquadActivity,
} from '../../../tests/support/squad';
import { createRuntime, startRuntime } from '../runtime';
import { createAccount, signIn } from '../session/signIn';
import { deleteAccount, signOut } from '../session/signOut';

const CREDENTIALS = { email: TEST_USER.email, password: TEST_PASSWORD };
const OTHER_ACCOUNT = { email: 'other@example.com', password: 'password', displayName: 'Other' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function getAccount(runtime) {
  return runtime.stateStore.getState().account;
}

async function launchSignedOut(services = createFakeServices()) {
  const runtime = createRuntime(services);
  await startRuntime(runtime);
  return runtime;
}

async function launchSignedIn() {
  const runtime = await launchSignedOut();
  await signIn(runtime, CREDENTIALS);
  return runtime;
}

describe('a sign-in that succeeds after its timeout', () => {
  async function timeOutSignIn() {
    const runtime = await launchSignedOut();
    const resumeRequest = runtime.services.auth.stallNextRequest();
    void signIn(runtime, CREDENTIALS);
    await jest.advanceTimersByTimeAsync(15_000);

    function completeRequest() {
      resumeRequest();
      return jest.advanceTimersByTimeAsync(0);
    }
    return { runtime, completeRequest };
  }

  it('opens the account if it is still the intended one', async () => {
    const { runtime, completeRequest } = await timeOutSignIn();

    await completeRequest();

    expect(getAccount(runtime).user).toEqual(TEST_USER);
  });

  it('does not replace an account that has signed in since', async () => {
    const { runtime, completeRequest } = await timeOutSignIn();
    await createAccount(runtime, OTHER_ACCOUNT);

    await completeRequest();

    expect(getAccount(runtime).user.email).toBe(OTHER_ACCOUNT.email);
    expect(runtime.services.auth.getUserId()).not.toBe(TEST_USER.id);
  });
});

it('opens the stored session without a network or an auth response', async () => {
  const { services, rowStorage } = await launchSignedIn();
  await rowStorage.flushWrites();
  services.network.setOnline(false);

  const runtime = await launchSignedOut({
    ...services,
    auth: { onUserChange: () => () => undefined },
  });

  expect(getAccount(runtime).user).toEqual(TEST_USER);
});

describe('signOut', () => {
  it('is refused during a live activity', async () => {
    const runtime = await launchSignedIn();
    startSquadActivity(getAccount(runtime));

    expect(signOut(runtime, getAccount(runtime)).code).toBe('live-activity');
  });

  it('hides the data from the next account', async () => {
    const runtime = await launchSignedIn();
    await recordActivity(getAccount(runtime));

    signOut(runtime, getAccount(runtime));
    await createAccount(runtime, OTHER_ACCOUNT);

    const { athletes, devices, activities } = getAccount(runtime).stores;
    expect([
      athletes.getState().athletesById,
      devices.getState().devicesBySerial,
      activities.getState().activitiesById,
    ]).toEqual([{}, {}, {}]);
  });

  it('keeps an unsynced period and syncs it at the next sign-in', async () => {
    const runtime = await launchSignedIn();
    await recordActivity(getAccount(runtime));

    signOut(runtime, getAccount(runtime));
    await signIn(runtime, CREDENTIALS);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(getActivity(getAccount(runtime)).periods).toMatchObject([{ syncState: 'synced' }]);
  });

  it('keeps changes that a full disk has not yet stored', async () => {
    const runtime = await launchSignedIn();
    runtime.services.keyValueStore.faults.isDiskFull = true;
    addSquad(getAccount(runtime), 1);

    signOut(runtime, getAccount(runtime));
    await signIn(runtime, CREDENTIALS);

    expect(getAccount(runtime).stores.devices.getState().devicesBySerial).toHaveProperty('LL-1041');
  });
});

describe('deleteAccount', () => {
  function listAccountData({ services }) {
    return [...services.keyValueStore.values.keys(), ...services.files.listFiles().keys()].filter(
      (path) => path.startsWith('accounts/'),
    );
  }

  it('erases every local row and file', async () => {
    const runtime = await launchSignedIn();
    await recordActivity(getAccount(runtime));

    await deleteAccount(runtime, getAccount(runtime), TEST_PASSWORD);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listAccountData(runtime)).toEqual([]);
  });

  it('erases nothing for a wrong password', async () => {
    const runtime = await launchSignedIn();
    await recordActivity(getAccount(runtime));
    const expectedData = listAccountData(runtime);

    await deleteAccount(runtime, getAccount(runtime), 'wrong');

    expect(listAccountData(runtime)).toEqual(expectedData);
  });
});
