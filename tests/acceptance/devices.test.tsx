import { screen, within } from 'expo-router/testing-library';

import { buildAthlete } from '../../dev/fakes/builders';
import { TEST_PASSWORD, TEST_USER } from '../../dev/fakes/fakeAuth';
import { advanceTime, enterText, pressButton, pressControl, renderApp } from '../support/renderApp';
import { getMapping, startSquadActivity } from '../support/squad';

async function openDevices(arrange = undefined) {
  const app = await renderApp({ url: '/devices', arrange });
  await advanceTime(1_500);
  return app;
}

describe('1. Empty app', () => {
  it('shows "No activities yet" and Start Activity after the first sign-in', async () => {
    await renderApp({ isSignedIn: false });

    await enterText('E-mail', TEST_USER.email);
    await enterText('Password', TEST_PASSWORD);
    await pressButton('Sign in');

    expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start Activity' })).toBeOnTheScreen();
  });
});

describe('2. Bluetooth denied', () => {
  const denyPermission = (_account, { bluetooth }) => bluetooth.setAvailability('permissionDenied');

  it('explains why Bluetooth is needed', async () => {
    await renderApp({ arrange: denyPermission });

    await pressControl('tab', 'Devices');

    expect(
      await screen.findByText(/uses Bluetooth to find your athletes’ devices/),
    ).toBeOnTheScreen();
  });

  it('opens the system settings', async () => {
    const { services } = await openDevices(denyPermission);

    await pressButton('Open settings');

    expect(services.effects.openedSettings).toEqual(['app']);
  });
});

describe('3. Scan', () => {
  it('lists an advertising device with its serial, battery and firmware', async () => {
    await openDevices();

    const row = within(screen.getByRole('button', { name: 'LL-1041' }));

    expect(row.getByText('92%')).toBeOnTheScreen();
    expect(row.getByText('1.4')).toBeOnTheScreen();
  });
});

describe('4. Mapping', () => {
  async function mapToBothAthletes() {
    const app = await openDevices(({ stores }) =>
      stores.athletes
        .getState()
        .saveAthletes(
          [1, 2].map((number) =>
            buildAthlete({ id: `athlete-${number}`, name: `athlete ${number}` }),
          ),
        ),
    );
    await pressButton('Options for LL-1041');
    await pressButton('Map to athlete');
    await pressButton('athlete 1');
    await pressButton('LL-1041');
    await pressButton('athlete 2');
    return app;
  }

  it('asks before moving a mapped device', async () => {
    await mapToBothAthletes();

    expect(await screen.findByText('Move from athlete 1?')).toBeOnTheScreen();
  });

  it('leaves the device with only the second athlete after confirmation', async () => {
    const { account } = await mapToBothAthletes();

    await pressButton('Move');

    expect(getMapping(account)).toEqual({ 'LL-1041': 'athlete-2' });
  });
});

describe('9. Buzz with no acknowledgement', () => {
  it('shows "Device did not respond" after 5 s and not before', async () => {
    await openDevices((_account, { bluetooth }) => bluetooth.getDevice('LL-1041').setSilent(true));

    await pressButton('Buzz LL-1041');

    await advanceTime(4_900);
    expect(screen.queryByText('Device did not respond')).toBeNull();
    await advanceTime(100);
    expect(screen.getByText('Device did not respond')).toBeOnTheScreen();
  });
});

describe('10. Power off refused', () => {
  it('explains that the device is in a live activity', async () => {
    await openDevices((account) => void startSquadActivity(account));

    await pressButton('Options for LL-1041');
    await pressButton('Power off');

    expect(
      await screen.findByText(/LL-1041 is recording. Remove it from the activity/),
    ).toBeOnTheScreen();
  });
});
