import { createFakeServices } from '../../dev/fakes/fakeServices';
import { launchAccount } from '../../dev/fakes/launchAccount';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 10) }));
afterEach(() => jest.clearAllTimers());

/** A signed-in account over fake services and fake timers, without screens. */
export function launchTestAccount() {
  return launchAccount(createFakeServices());
}
