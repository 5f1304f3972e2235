import {
  createTestAccount,
  enterText,
  pressButton,
  selectTab,
  signIn,
  toggleSimulator,
} from '../support/browserApp';
import { defineScenario, LONG_NAME_SQUAD, setBluetoothState } from './scenario';

defineScenario('empty account', async (page, captureScreen) => {
  await signIn(page, await createTestAccount());
  await captureScreen('home-empty', 'No activities yet');
  await selectTab(page, 'Athletes');
  await captureScreen('athletes-empty', 'No athletes yet');
  await pressButton(page, 'Add athlete');
  await enterText(page, 'Jersey number', '1000');
  await pressButton(page, 'Save athlete');
  await captureScreen('athlete-form-errors', 'Enter a name.');
  await pressButton(page, 'Close sheet');
  await captureScreen('form-discard', 'Discard changes?');
  await pressButton(page, 'Discard');

  for (const toggle of await page.getByRole('switch', { name: /In range$/ }).all())
    await toggle.click();
  await selectTab(page, 'Devices');
  await captureScreen('devices-scanning', 'Looking for devices');
  await captureScreen('devices-none-found', 'No devices found');
  for (const [name, state, text] of [
    ['bluetooth-off', 'Off', 'Turn on Bluetooth'],
    ['location-off', 'Location off', 'Turn on location'],
    ['unsupported', 'Unsupported', 'isn’t supported'],
    ['permission-denied', 'Permission denied', 'Allow Bluetooth access'],
  ]) {
    await setBluetoothState(page, state);
    await captureScreen(`devices-${name}`, text);
  }
  await selectTab(page, 'Home');
  await pressButton(page, 'Start Activity');
  await captureScreen('new-activity-no-devices', 'Allow Bluetooth access');
});

defineScenario('athletes', async (page, captureScreen) => {
  await signIn(page, await createTestAccount(LONG_NAME_SQUAD));
  await selectTab(page, 'Athletes');
  await captureScreen('athletes', 'Jonas Weber');
  await pressButton(page, /Maximiliana/);
  await captureScreen('athlete', 'Recent activities');
  await pressButton(page, 'Change device');
  await captureScreen('athlete-choose-device', /^Free/);
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Athlete options');
  await pressButton(page, 'Delete athlete');
  await captureScreen('athlete-delete', 'Their device is unmapped');
  await pressButton(page, 'Delete athlete');
  await enterText(page, 'Search name or number', 'Maxi');
  await captureScreen('athletes-no-match', 'No match');
  await page.goForward();
  await captureScreen('not-found', 'isn’t here');
});

defineScenario('devices', async (page, captureScreen) => {
  await signIn(page, await createTestAccount(LONG_NAME_SQUAD));
  await toggleSimulator(page, 'LL-1044: In range');
  await selectTab(page, 'Devices');
  await captureScreen('devices', '11 nearby');
  await pressButton(page, 'Buzz LL-1044');
  await captureScreen('device-no-response', 'Device did not respond');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Options for LL-1041');
  await captureScreen('device-menu', 'Forget');
  await pressButton(page, 'Power off');
  await captureScreen('device-power-off', 'hasn’t been downloaded');
  await pressButton(page, 'Cancel');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'Options for HR Strap' }).scrollIntoViewIfNeeded();
  await captureScreen('devices-new-nearby', 'New nearby');
  await pressButton(page, 'Device map');
  await captureScreen('device-map', 'Saved on this phone only');
  await pressButton(page, /^LL-1042: Jonas/);
  await captureScreen('device-map-athletes', 'Who wears');
  await pressButton(page, /^9 Tom Hale/);
  await captureScreen('device-map-move', 'Move from Jonas Weber?');
  await pressButton(page, 'Move');
  await captureScreen('device-map-undo', 'Undo');
});
