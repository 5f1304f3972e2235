import { act, fireEvent, renderRouter, screen, waitFor, within } from 'expo-router/testing-library';

import { TEST_USER } from '../../dev/fakes/fakeAuth';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createRuntime, openAccount, startRuntime } from '../../src/actions/runtime';
import { AppProviders } from '../../src/components/shell/AppProviders';
import { recordActivity, setSpeeds, startSquadActivity } from './squad';

/** Saturday 9 January 2027, 10:00 in the test time zone. */
const START_TIME = new Date(2027, 0, 9, 10).getTime();

const runtimes = [];

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

afterEach(async () => {
  await act(async () => {
    for (const runtime of runtimes.splice(0)) runtime.stateStore.getState().account?.dispose();
  });
  jest.clearAllTimers();
});

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the real routes over fake services. `arrange(account, services)` runs before the first
 * render and may return the initial URL.
 */
export async function renderApp({
  url = '/',
  services = createFakeServices(),
  isSignedIn = true,
  arrange,
} = {}) {
  const runtime = createRuntime(services);
  runtimes.push(runtime);
  if (isSignedIn) services.auth.setUserId(TEST_USER.id);
  await startRuntime(runtime);
  if (isSignedIn && !runtime.stateStore.getState().account) await openAccount(runtime, TEST_USER);

  const { account } = runtime.stateStore.getState();
  const arrangedUrl = await arrange?.(account, services);
  const view = renderRouter('./src/app', {
    initialUrl: typeof arrangedUrl === 'string' ? arrangedUrl : url,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  await advanceTime(0);
  return { account, runtime, services, view };
}

export function renderLiveActivity({ memberCount = 2, speeds = {}, targets = [] } = {}) {
  return renderApp({
    arrange(account) {
      setSpeeds(account, speeds);
      return `/activity/${startSquadActivity(account, memberCount, { targets })}`;
    },
  });
}

export function renderSummary(draft = {}) {
  return renderApp({
    arrange: async (account) => `/activity/${await recordActivity(account, draft)}`,
  });
}

/** Queries inside the card or row that contains `name`. */
export function getCard(name) {
  return within(screen.getByRole('button', { name }));
}

/** Presses the top-most match: a dialog comes after the screen under it. */
export async function pressControl(role, name) {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

/** Resolves with the path of the file in the share sheet. */
export async function waitForSharedPath({ effects }) {
  await waitFor(() => expect(effects.sharedPaths).toHaveLength(1));
  return effects.sharedPaths[0];
}
