import type { Account } from '../../src/actions/account';
import { createRuntime, openAccount, startRuntime } from '../../src/actions/runtime';
import type { Services } from '../../src/types/services';
import type { User } from '../../src/types/user';
import { TEST_USER, type FakeAuth } from './fakeAuth';

async function launchRuntime(services: Services, user: User): Promise<Account> {
  const runtime = createRuntime(services);
  await startRuntime(runtime);
  if (runtime.stateStore.getState().account?.user.id !== user.id) await openAccount(runtime, user);

  const { account, phase } = runtime.stateStore.getState();
  if (!account) throw new Error(`Account ${user.id} did not open: runtime phase is ${phase}`);
  return account;
}

/** Starts the app without its screens, signed in as `user`. */
export function launchAccount(
  services: Services & { auth: FakeAuth },
  user = TEST_USER,
): Promise<Account> {
  services.auth.setUserId(user.id);
  return launchRuntime(services, user);
}

/** Stops the app and starts it again from storage. */
export async function restartAccount(account: Account): Promise<Account> {
  account.dispose();
  await account.flushWrites();
  return launchRuntime(account.services, account.user);
}
