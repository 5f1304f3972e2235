import { act, screen } from 'expo-router/testing-library';

import { TEST_PASSWORD, TEST_USER } from '../../dev/fakes/fakeAuth';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { advanceTime, enterText, pressButton, renderApp } from '../support/renderApp';
import { addSquad, recordActivity, startSquadActivity } from '../support/squad';

async function submitSignIn(email, password) {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

it('shows a refused sign-in beside the form', async () => {
  await renderApp({ isSignedIn: false });

  await submitSignIn(TEST_USER.email, 'wrong');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That e-mail and password don’t match.',
  );
});

it('accepts an e-mail with capitals and surrounding spaces', async () => {
  await renderApp({ isSignedIn: false });

  await submitSignIn('  Coach@Example.COM ', TEST_PASSWORD);

  expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
});

it('offers a retry after 15 s without a response', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  services.auth.stallNextRequest();
  await submitSignIn(TEST_USER.email, TEST_PASSWORD);
  await advanceTime(15_000);

  await pressButton('Try again');

  expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
});

it('opens Home after creating an account', async () => {
  await renderApp({ isSignedIn: false });
  await pressButton('Create account');

  await enterText('Your name', 'Dana');
  await enterText('E-mail', 'dana@example.com');
  await enterText('Password', 'long enough');
  await pressButton('Create account');

  expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
});

it('sends the password reset to the address typed on Sign-in', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  await enterText('E-mail', TEST_USER.email);

  await pressButton('Forgot password?');
  await pressButton('Send reset link');

  expect(services.auth.resetEmails).toEqual([TEST_USER.email]);
});

it.each([
  '/devices',
  '/activities',
  '/activity/new',
  '/activity/a',
  '/activity/a/period/b',
  '/activity/a/player/b',
  '/athlete/a',
  '/cloud-sync',
  '/device-map',
  '/targets/default',
])('shows Sign-in for a link to %s while signed out', async (url) => {
  await renderApp({ isSignedIn: false, url });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('returns to Sign-in after signing out', async () => {
  await renderApp({ url: '/settings' });

  await pressButton('Sign out');
  await pressButton('Sign out now');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('warns about unsynced periods before signing out', async () => {
  await renderApp({
    url: '/settings',
    arrange: async (account) => void (await recordActivity(account)),
  });

  await pressButton('Sign out');

  expect(await screen.findByText(/1 period hasn’t synced yet/)).toBeOnTheScreen();
});

it('refuses to sign out during a live activity', async () => {
  await renderApp({ url: '/settings', arrange: (account) => void startSquadActivity(account) });

  await pressButton('Sign out');

  expect(await screen.findByText('End “Top-up runs” before you sign out.')).toBeOnTheScreen();
});

it('returns to Sign-in after deleting the account', async () => {
  await renderApp({ url: '/settings' });

  await pressButton('Delete account');
  await enterText('Password', TEST_PASSWORD);
  await pressButton('Delete permanently');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('does not offer Cancel once the deletion has started', async () => {
  const { services } = await renderApp({ url: '/settings' });
  await pressButton('Delete account');
  await enterText('Password', TEST_PASSWORD);
  services.auth.stallNextRequest();

  await pressButton('Delete permanently');

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

it('restores sync after the user signs in again', async () => {
  const { services } = await renderApp();
  await act(async () => services.auth.setUserId(null));

  await pressButton('Sign in again');
  await enterText('Password', TEST_PASSWORD);
  await pressButton('Sign in');

  expect(screen.queryByText('Sign in again to sync')).toBeNull();
});

it('recovers from a failed storage read through Try again', async () => {
  const services = createFakeServices();
  services.keyValueStore.faults.isReadFailing = true;
  await renderApp({ services, isSignedIn: false });
  services.keyValueStore.faults.isReadFailing = false;

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('shows a banner while a write is failing', async () => {
  const { account, services } = await renderApp();
  services.keyValueStore.faults.isDiskFull = true;

  await act(async () => addSquad(account));

  expect(await screen.findByText(/Changes aren’t saved yet/)).toBeOnTheScreen();
});

it.each([
  ['/activity/deleted', 'activity'],
  ['/activity/deleted/player/amara', 'activity'],
  ['/activity/deleted/period/deleted', 'activity'],
  ['/targets/deleted', 'activity'],
  ['/athlete/deleted', 'athlete'],
  ['/unknown', 'page'],
])('explains a link to %s', async (url, subject) => {
  await renderApp({ url });

  expect(screen.getByText(`This ${subject} isn’t here`)).toBeOnTheScreen();
});
