import {
  createTestAccount,
  enterText,
  getControl,
  pressButton,
  selectTab,
  signIn,
  startPeriod,
  toggleSimulator,
} from '../support/browserApp';
import { defineScenario, LONG_ACTIVITY_NAME, LONG_NAME_SQUAD, setBluetoothState } from './scenario';

/** Runs the page's timers for `durationS` of simulated time. */
async function advanceTime(page, durationS) {
  await page.clock.runFor(durationS * 1_000);
}

async function openNewActivity(page) {
  await page.clock.install();
  await signIn(page, await createTestAccount(LONG_NAME_SQUAD));
  await getControl(page, 'button', /Reserves v Northfield.*Synced/).waitFor();
  await pressButton(page, 'Start Activity');
}

async function saveTarget(page, metric, direction, value) {
  await selectTab(page, metric);
  await selectTab(page, direction);
  await enterText(page, 'Value', value);
  await pressButton(page, 'Save target');
}

defineScenario('group activity', async (page, captureScreen) => {
  await openNewActivity(page);
  await pressButton(page, /^Targets/);
  await captureScreen('targets-empty', 'Whole group');
  await pressButton(page, 'Add group target');
  await saveTarget(page, 'Distance', 'At least', '-6');
  await captureScreen('target-form-error', 'can’t be negative');
  await saveTarget(page, 'Distance', 'At least', '3,000');
  await pressButton(page, 'Add group target');
  await selectTab(page, 'Distance');
  await captureScreen('target-form-replace', 'This replaces');
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Add individual override');
  await pressButton(page, /Tom Hale/);
  await saveTarget(page, 'Distance', 'At most', '2500');
  await captureScreen('targets', 'Distance, at most');
  await pressButton(page, 'Back');
  await captureScreen('new-activity', '92% battery');
  await pressButton(page, 'Start');
  await startPeriod(page, 1);
  // With Bluetooth off, half an hour passes without rendering its packets.
  await setBluetoothState(page, 'Off');
  await page.clock.fastForward('30:00');
  await setBluetoothState(page, 'On');
  await advanceTime(page, 3);
  await pressButton(page, 'End Period');
  await startPeriod(page, 2);
  await pressButton(page, /Add a name/);
  await captureScreen('live-name-period', 'Save name');
  await pressButton(page, 'Box-to-box');
  await advanceTime(page, 50);
  await toggleSimulator(page, 'LL-1046: In range');
  await advanceTime(page, 10);
  await captureScreen('live-limit-alert', 'Dismiss');
  await pressButton(page, 'Dismiss');
  await captureScreen('live', 'Signal lost');
  await toggleSimulator(page, 'LL-1042: Full');
  await selectTab(page, 'Heart rate');
  await captureScreen('live-heart-rate', 'Storage full');
  await pressButton(page, /Amara Okafor/);
  await captureScreen('player', 'Work rate');
  await pressButton(page, 'Back');
  await pressButton(page, /Sam Reid/);
  await captureScreen('player-signal-lost', 'Replace');
  await pressButton(page, 'Device options');
  await captureScreen('live-device-menu', 'Continue on a spare');
  await pressButton(page, /^Replace device/);
  await captureScreen('live-replace', /^Free/);
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add or remove devices');
  await captureScreen('live-devices', 'Add device');
  await pressButton(page, 'Add device');
  await pressButton(page, /^LL-1049 Free/);
  await captureScreen('live-device-limit', 'up to 8 devices');
  await pressButton(page, 'OK');
  await pressButton(page, 'Add or remove devices');
  await pressButton(page, 'Options for LL-1041');
  await pressButton(page, /^Change athlete/);
  await pressButton(page, /Maximiliana/);
  await pressButton(page, 'Swap their devices');
  await captureScreen('live-remap-scope', 'from when?');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'End activity');
  await captureScreen('live-end', 'End this activity?');
  await pressButton(page, 'Keep going');
  await pressButton(page, 'Back');
  await toggleSimulator(page, 'Online');
  await captureScreen('home-live-offline', 'Live now');
  await pressButton(page, 'Start Activity');
  await captureScreen('new-activity-in-use', 'In use in');
});

defineScenario('small activities', async (page, captureScreen) => {
  await openNewActivity(page);
  await pressButton(page, 'Back');
  await pressButton(page, /Hamstring return/);
  await pressButton(page, 'Repeat activity');
  await enterText(page, 'Name', LONG_ACTIVITY_NAME);
  await toggleSimulator(page, 'LL-1044: In range');
  await pressButton(page, 'Start');
  await captureScreen('live-solo-connecting', 'Connecting');
  await toggleSimulator(page, 'LL-1044: In range');
  await startPeriod(page, 1);
  await advanceTime(page, 120);
  await captureScreen('live-solo', 'Top speed');
  await toggleSimulator(page, 'LL-1044: Sprint');
  await advanceTime(page, 4);
  await captureScreen('live-solo-limit', 'over the speed limit');
  await pressButton(page, 'Dismiss');
  await toggleSimulator(page, 'LL-1044: Sprint');
  await toggleSimulator(page, 'LL-1045: GPS fix');
  for (const [index, device] of [/^LL-1045 M/, /^HR Strap 52A1 F/, /^LL-1049 F/].entries()) {
    await pressButton(page, 'Add or remove devices');
    await pressButton(page, 'Add device');
    await pressButton(page, device);
    await advanceTime(page, 45);
    await captureScreen(`live-${index + 2}-devices`, 'No GPS fix');
  }
  await pressButton(page, /^HR Strap.*Not measured/);
  await captureScreen('player-unassigned-strap', 'No athlete has this device');
  await pressButton(page, 'Device options');
  await pressButton(page, /^Replace device/);
  await captureScreen('live-replace-unassigned', 'assign one first');
});
