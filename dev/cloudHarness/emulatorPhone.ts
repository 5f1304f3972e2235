import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { User } from '../../src/types/user';
import { TEST_USER } from '../fakes/fakeAuth';
import { createFakeServices } from '../fakes/fakeServices';
import { launchAccount } from '../fakes/launchAccount';
import { startProxiedCloud } from './proxiedCloud';

const POLL_INTERVAL_MS = 5;

export function createUniqueUser(): User {
  return { ...TEST_USER, id: randomUUID() };
}

/** Starts the app without its screens. Its cloud is real; its other services are fakes. */
export async function launchEmulatorPhone({
  user = createUniqueUser(),
  fakes = createFakeServices(),
  roundTripMs = 0,
  isLinkCut = false,
} = {}) {
  const cloud = await startProxiedCloud(user.id, fakes.logger, roundTripMs);
  if (isLinkCut) cloud.setFault('cut');
  const account = await launchAccount({ ...fakes, cloud }, user);

  async function close(): Promise<void> {
    account.dispose();
    await cloud.close();
  }

  return { account, cloud, fakes, user, close };
}

export async function waitUntil(
  isSatisfied: () => boolean | Promise<boolean>,
  timeoutMs = 60_000,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (performance.now() > deadline) {
      throw new Error(`Condition is still false after ${timeoutMs} ms: ${String(isSatisfied)}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
