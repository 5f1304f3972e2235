import {
  createTestAccount,
  enterText,
  pressButton,
  selectTab,
  signIn,
  toggleSimulator,
} from '../support/browserApp';
import { defineScenario, LONG_NAME_SQUAD } from './scenario';

defineScenario('signed out', async (page, captureScreen) => {
  await page.goto('/');
  await captureScreen('sign-in', 'Forgot password?');
  await enterText(page, 'E-mail', 'coach@example.com');
  await enterText(page, 'Password', 'wrong-password');
  await pressButton(page, 'Sign in');
  await captureScreen('sign-in-refused', 'don’t match');
  await pressButton(page, 'Forgot password?');
  await captureScreen('reset-password', 'Send reset link');
  await pressButton(page, 'Send reset link');
  await captureScreen('reset-password-sent', 'Check your e-mail');
  await pressButton(page, 'Done');
  await toggleSimulator(page, 'Online');
  await pressButton(page, 'Sign in');
  await captureScreen('sign-in-offline', 'No connection');
  await pressButton(page, 'Create account');
  await pressButton(page, 'Create account');
  await captureScreen('create-account-errors', 'Enter a name.');
});

defineScenario('settings', async (page, captureScreen) => {
  await signIn(page, await createTestAccount(LONG_NAME_SQUAD));
  await selectTab(page, 'Settings');
  await pressButton(page, /^Athlete/);
  await captureScreen('settings-watch-athlete', 'Who wears the watch?');
  await pressButton(page, /Maximiliana/);
  await captureScreen('settings', 'Up to date');
  for (const [name, control, text, closeLabel] of [
    ['units', /^Units/, 'Unit system', 'Close sheet'],
    ['threshold', /^High-speed threshold/, 'Save threshold', 'Close sheet'],
    ['appearance', /^Appearance/, 'Dark', 'Close sheet'],
    ['watch-metrics', /^Metrics/, 'Save metrics', 'Close sheet'],
    ['account', /^Coach/, 'Account details', 'Close sheet'],
    ['sign-out', 'Sign out', 'Sign out?', 'Cancel'],
    ['delete-account', 'Delete account', 'Delete your account?', 'Cancel'],
  ]) {
    await pressButton(page, control);
    await captureScreen(`settings-${name}`, text);
    await pressButton(page, closeLabel);
  }
  await pressButton(page, /^Cloud sync/);
  await captureScreen('cloud-sync-empty', 'Everything is synced');
});

defineScenario('storage faults', async (page, captureScreen) => {
  const account = await createTestAccount();
  await signIn(page, account);
  await page.evaluate((uid) => {
    localStorage.setItem(`accounts/${uid}/activities/corrupt`, '{');
    localStorage.removeItem(Object.keys(localStorage).find((key) => key.startsWith('firebase:')));
  }, account.uid);
  await page.goto('/');
  await captureScreen('home-unreadable-and-signed-out', 'Sign in again to sync');
  await pressButton(page, 'Sign in again');
  await captureScreen('sign-in-again', 'Enter the password');
  await pressButton(page, 'Cancel');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Simulated full disk');
    };
  });
  await selectTab(page, 'Athletes');
  await pressButton(page, 'Add athlete');
  await enterText(page, 'Name', 'Tom Hale');
  await pressButton(page, 'Save athlete');
  await captureScreen('storage-full', 'aren’t saved yet');
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('Simulated read failure');
    };
  });
  await page.goto('/');
  await captureScreen('storage-error', 'Couldn’t open your data');
});
