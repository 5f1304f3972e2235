import { expect, test } from '@playwright/test';

import { getAdminFirestore } from '../../dev/seed/emulatorAccounts';
import {
  createTestAccount,
  endActivity,
  enterText,
  getControl,
  getText,
  pressButton,
  selectTab,
  signIn,
  startPeriod,
  toggleSimulator,
} from '../support/browserApp';

async function readCloudPeriods({ uid }) {
  const [activity] = await getAdminFirestore()
    .collection(`users/${uid}/activities`)
    .listDocuments();
  const periods = await activity?.collection('periods').orderBy('index').get();
  return periods?.docs.map((period) => period.data());
}

async function startMappedActivity(page) {
  await selectTab(page, 'Athletes');
  await pressButton(page, 'Add athlete');
  await enterText(page, 'Name', 'Amara Okafor');
  await pressButton(page, 'Save athlete');
  await selectTab(page, 'Devices');
  await pressButton(page, 'Device map');
  await pressButton(page, 'LL-1041: Choose athlete');
  await pressButton(page, /Amara Okafor/);
  await pressButton(page, 'Back');
  await selectTab(page, 'Home');
  await pressButton(page, 'Start Activity');
  await getControl(page, 'checkbox', /Amara Okafor/).click();
  await pressButton(page, 'Start');
}

test('stores the periods of a live activity in Firestore as synced', async ({ page }) => {
  const account = await createTestAccount();
  await signIn(page, account);
  await startMappedActivity(page);
  await startPeriod(page, 1);
  await pressButton(page, 'End Period');
  await startPeriod(page, 2);
  await endActivity(page);

  await pressButton(page, 'Sync periods');

  await expect
    .poll(() => readCloudPeriods(account))
    .toMatchObject([
      { index: 1, syncState: 'synced' },
      { index: 2, syncState: 'synced' },
    ]);
});

test('reopens into the live activity after a restart', async ({ page }) => {
  await signIn(page, await createTestAccount());
  await startMappedActivity(page);
  await startPeriod(page, 1);

  await page.goto('/');

  await expect(getControl(page, 'button', 'End Period')).toBeVisible();
});

test('shows a period that was edited offline on a second phone', async ({ page, browser }) => {
  const account = await createTestAccount();
  await signIn(page, account);
  await toggleSimulator(page, 'Online');
  await startMappedActivity(page);
  await startPeriod(page, 1);
  await endActivity(page);
  await selectTab(page, 'Periods');
  await pressButton(page, /Period 1/);
  await pressButton(page, 'Edit period');
  await enterText(page, 'Name', 'Box-to-box');
  await pressButton(page, 'Save period');

  await toggleSimulator(page, 'Online');
  const secondPhone = await browser.newPage();
  await signIn(secondPhone, account);
  await pressButton(secondPhone, /Another phone.*Synced/);

  await expect(getText(secondPhone, 'Box-to-box')).toBeVisible();
});
