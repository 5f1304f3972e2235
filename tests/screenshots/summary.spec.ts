import {
  createTestAccount,
  enterText,
  pressButton,
  selectTab,
  signIn,
  toggleSimulator,
} from '../support/browserApp';
import { EMULATOR_PORTS } from '../../dev/emulatorConfig';
import { getAdminFirestore } from '../../dev/seed/emulatorAccounts';
import { defineScenario, LONG_NAME_SQUAD } from './scenario';

defineScenario('summary', async (page, captureScreen) => {
  await signIn(page, await createTestAccount(LONG_NAME_SQUAD));
  await captureScreen('home', 'Synced');
  await pressButton(page, 'See all');
  await captureScreen('activities', 'All activities');
  await pressButton(page, /Top-up runs/);
  await captureScreen('summary', 'Targets met');
  await pressButton(page, /^Amara Okafor/);
  await captureScreen('player-ended', 'Work rate');
  await selectTab(page, 'Distance');
  await captureScreen('player-ended-distance', 'Min 3,500');
  await pressButton(page, 'Back');
  await pressButton(page, 'Activity options');
  await captureScreen('summary-menu', 'Delete activity');
  await pressButton(page, /^Correct athletes/);
  await captureScreen('summary-correct-athletes', 'Whose numbers');
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Activity options');
  await pressButton(page, 'Delete activity');
  await captureScreen('summary-delete', 'Delete this activity?');
  await pressButton(page, 'Cancel');
  await toggleSimulator(page, 'LL-1042: In range');
  await pressButton(page, 'Export file');
  await captureScreen('export-live-data', 'Export live data?');
  await pressButton(page, 'Download first');
  await captureScreen('download-low-battery', 'Low battery');
  await pressButton(page, 'Download anyway');
  await captureScreen('download-running', /About .* left/);
  await pressButton(page, 'Pause download');
  await captureScreen('download-paused', 'Paused');
  await pressButton(page, 'Download from devices');
  await pressButton(page, 'Download anyway');
  await captureScreen('download-failed', 'Out of range');
});

defineScenario('periods and sync', async (page, captureScreen) => {
  const account = await createTestAccount(LONG_NAME_SQUAD);
  await signIn(page, account);
  await pressButton(page, /Top-up runs.*Synced/);
  await selectTab(page, 'Periods');
  await captureScreen('summary-periods', 'Strides');
  await toggleSimulator(page, 'Online');
  await pressButton(page, /Strides/);
  await captureScreen('period', 'Edit period');
  await pressButton(page, 'Edit period');
  await enterText(page, 'End', '25:00');
  await pressButton(page, 'Save period');
  await captureScreen('period-form-error', 'overlaps');
  await enterText(page, 'End', '21:00');
  await pressButton(page, 'Save period');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sync periods');
  await captureScreen('summary-offline', 'You’re offline');
  await pressButton(page, 'View sync queue');
  await captureScreen('cloud-sync-offline', 'Saved on this phone');

  const isFirestoreUrl = (url) => url.port === String(EMULATOR_PORTS.firestore);
  await page.route(isFirestoreUrl, (route) => route.abort());
  await toggleSimulator(page, 'Online');
  await captureScreen('cloud-sync-failed', 'took too long');
  await pressButton(page, 'Back');
  await captureScreen('summary-period-failed', 'took too long');

  await page.unroute(isFirestoreUrl);
  await page.evaluate(() => localStorage.clear());
  await signIn(page, account);
  await pressButton(page, /Top-up runs/);
  await captureScreen('summary-other-phone', 'Warm-up');
});

defineScenario('export and remote deletion', async (page, captureScreen) => {
  const account = await createTestAccount(LONG_NAME_SQUAD);
  await signIn(page, account);
  await pressButton(page, /Reserves v Northfield.*Synced/);
  const activities = getAdminFirestore().collection(`users/${account.uid}/activities`);
  const [match] = (await activities.where('type', '==', 'match').get()).docs;
  await match.ref.update({ deletedAt: new Date(), revision: 100 });
  await captureScreen('summary-removed-from-cloud', 'Removed from the cloud');

  // Slows the export enough to capture its progress.
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await pressButton(page, 'Export file');
  await captureScreen('export-progress', 'Preparing the export');
});
