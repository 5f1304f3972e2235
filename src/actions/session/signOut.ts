import { getAccountPath } from '../../storage/paths';
import type { AccountData } from '../../store/accountData';
import { getLiveActivities } from '../activities/activityQueries';
import { closeAccount, type Runtime } from '../runtime';
import { applyAuthTimeout, type SessionResult } from './authTimeout';
import { signIn } from './signIn';

/** The account's local data, including its sync queue, stays stored for its next sign-in. */
export function signOut(runtime: Runtime, account: AccountData): SessionResult {
  if (getLiveActivities(account).length > 0) return { ok: false, code: 'live-activity' };

  closeAccount(runtime);
  void runtime.services.auth.signOut();
  return { ok: true };
}

async function eraseLocalData(runtime: Runtime, userId: string): Promise<void> {
  if (runtime.sessionStore.getState().session.user?.id === userId) closeAccount(runtime);
  try {
    await runtime.rowStorage.removeRows(getAccountPath(userId));
    runtime.services.files.deleteDirectory(getAccountPath(userId));
  } catch (error) {
    runtime.services.logger.logError(`Erasing the local data of user ${userId} failed`, error);
  }
}

/** Re-authenticates, deletes the user, then erases local data. `deleteUserData` erases the cloud's. */
export async function deleteAccount(
  runtime: Runtime,
  account: AccountData,
  password: string,
): Promise<SessionResult> {
  if (getLiveActivities(account).length > 0) return { ok: false, code: 'live-activity' };
  const authentication = await signIn(runtime, { email: account.user.email, password });
  if (!authentication.ok) return authentication;

  const deletion = runtime.services.auth.deleteUser().then(async (result) => {
    if (result.ok) await eraseLocalData(runtime, account.user.id);
    return result;
  });
  return applyAuthTimeout(deletion);
}
