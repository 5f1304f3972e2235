import { act, screen } from 'expo-router/testing-library';

import { buildAthlete } from '../../dev/fakes/builders';
import { updateAthlete } from '../../src/actions/athletes/editAthlete';
import { advanceTime, enterText, getCard, pressButton, renderApp } from '../support/renderApp';
import { addSquad, getMapping, recordActivity } from '../support/squad';

async function renderWithSquad(url, memberCount = 3) {
  const app = await renderApp({ url, arrange: (account) => addSquad(account, memberCount) });
  await advanceTime(1_500);
  return app;
}

describe('Athletes', () => {
  it('adds an athlete with jersey number 0', async () => {
    await renderApp({ url: '/athletes' });

    await pressButton('Add athlete');
    await enterText('Name', ' 田中 芽衣 ');
    await enterText('Jersey number', '0');
    await pressButton('Save athlete');

    expect(getCard('田中 芽衣').getByText('0')).toBeOnTheScreen();
  });

  it('shows the error of an empty name', async () => {
    await renderApp({ url: '/athletes' });

    await pressButton('Add athlete');
    await pressButton('Save athlete');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
  });

  it('keeps the typed text when the user declines to discard it', async () => {
    await renderApp({ url: '/athletes' });
    await pressButton('Add athlete');
    await enterText('Name', 'Tom');

    await pressButton('Close sheet');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tom');
  });

  it('filters the list by a search without accents', async () => {
    await renderWithSquad('/athletes');

    await enterText('Search name or number', 'LUCIA');

    expect(screen.getByText('Lucía Ferrer')).toBeOnTheScreen();
    expect(screen.queryByText('Jonas Weber')).toBeNull();
  });

  it('renders only part of a roster of 500', async () => {
    const athletes = Array.from({ length: 500 }, (_, index) =>
      buildAthlete({ id: `${index}`, name: `Runner ${index}`, revision: 1 }),
    );

    await renderApp({
      url: '/athletes',
      arrange: ({ stores }) => stores.athletes.getState().saveAthletes(athletes),
    });

    expect(screen.getAllByText(/^Runner/).length).toBeLessThan(50);
  });

  it('edits an athlete', async () => {
    await renderWithSquad('/athlete/amara');

    await pressButton('Athlete options');
    await pressButton('Edit athlete');
    await enterText('Name', 'Amara Obi');
    await pressButton('Save athlete');

    expect(screen.getByRole('heading', { name: 'Amara Obi' })).toBeOnTheScreen();
  });

  it('keeps a change that arrives while the form is open', async () => {
    const { account } = await renderWithSquad('/athlete/amara');
    await pressButton('Athlete options');
    await pressButton('Edit athlete');
    await enterText('Name', 'Amara Obi');
    await act(async () => updateAthlete(account, 'amara', { position: 'Winger' }));

    await pressButton('Save athlete');

    expect(screen.getByText('No. 4 · Winger')).toBeOnTheScreen();
  });

  it('removes a deleted athlete from the list', async () => {
    await renderWithSquad('/athletes');
    await pressButton('Amara Okafor');

    await pressButton('Athlete options');
    await pressButton('Delete athlete');
    await pressButton('Delete athlete');

    expect(screen.getByText('2 athletes')).toBeOnTheScreen();
  });

  it('shows the totals of recent activities on the athlete page', async () => {
    await renderApp({
      url: '/athlete/amara',
      arrange: async (account) => void (await recordActivity(account)),
    });

    expect(await getCard('Top-up runs').findByText('240')).toBeOnTheScreen();
  });

  it('maps a device from the athlete page', async () => {
    const { account } = await renderWithSquad('/athlete/amara', 1);

    await pressButton('Change device');
    await advanceTime(1_500);
    await pressButton('LL-1045');

    expect(getMapping(account)).toEqual({ 'LL-1041': null, 'LL-1045': 'amara' });
  });
});

describe('Device map', () => {
  async function swapDevices() {
    const app = await renderWithSquad('/device-map', 2);
    await pressButton('LL-1041: Amara Okafor');
    await pressButton('Jonas Weber');
    await pressButton('Swap their devices');
    return app;
  }

  it('swaps the devices of two athletes', async () => {
    const { account } = await swapDevices();

    expect(getMapping(account)).toEqual({ 'LL-1041': 'jonas', 'LL-1042': 'amara' });
  });

  it('undoes the last change', async () => {
    const { account } = await swapDevices();

    await pressButton('Undo');

    expect(getMapping(account)).toEqual({ 'LL-1041': 'amara', 'LL-1042': 'jonas' });
  });

  it('maps an athlete who is added from the sheet', async () => {
    await renderWithSquad('/device-map', 0);

    await pressButton('LL-1041: Choose athlete');
    await pressButton('Add athlete');
    await enterText('Name', 'Tom Hale');
    await pressButton('Save athlete');

    expect(screen.getByRole('button', { name: 'LL-1041: Tom Hale' })).toBeOnTheScreen();
  });

  it('clears every mapping after confirmation', async () => {
    await renderWithSquad('/device-map');

    await pressButton('Clear all');
    await pressButton('Unmap all');

    expect(screen.getByText('0 of 12 mapped')).toBeOnTheScreen();
  });
});

describe('Devices', () => {
  it.each([
    ['poweredOff', 'Turn on Bluetooth'],
    ['locationOff', 'Turn on location'],
    ['unsupported', 'Bluetooth isn’t supported'],
  ])('explains the availability %s', async (availability, title) => {
    await renderApp({
      url: '/devices',
      arrange: (_account, { bluetooth }) => bluetooth.setAvailability(availability),
    });

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('scans after the user returns with the permission granted', async () => {
    const { services } = await renderApp({
      url: '/devices',
      arrange: (_account, { bluetooth }) => bluetooth.setAvailability('permissionDenied'),
    });

    await act(async () => {
      services.bluetooth.setAvailability('ready');
      services.enterForeground();
    });
    await advanceTime(1_500);

    expect(screen.getByText('LL-1041')).toBeOnTheScreen();
  });

  it('says when no device is found', async () => {
    await renderApp({
      url: '/devices',
      arrange: (_account, { bluetooth }) =>
        bluetooth.devices.forEach((device) => device.setInRange(false)),
    });

    await advanceTime(10_000);

    expect(screen.getByText('No devices found')).toBeOnTheScreen();
  });

  it('shows when a known device was last seen', async () => {
    const { services } = await renderWithSquad('/devices');

    services.bluetooth.getDevice('LL-1041').setInRange(false);
    await advanceTime(125_000);

    expect(getCard('LL-1041').getByText('Last seen 2 min ago')).toBeOnTheScreen();
  });

  it('buzzes for 3 s on Retry once the device responds', async () => {
    const device = (await renderWithSquad('/devices')).services.bluetooth.getDevice('LL-1041');
    device.setSilent(true);
    await pressButton('Buzz LL-1041');
    await advanceTime(5_000);
    device.setSilent(false);

    await pressButton('Retry');
    await advanceTime(1_000);

    expect(screen.getByText('LL-1041 is buzzing')).toBeOnTheScreen();
    expect(device.getState().lastBuzzDurationMs).toBe(3_000);
  });

  it('powers off the known trackers and no other device', async () => {
    const { services } = await renderWithSquad('/devices', 2);

    await pressButton('Power off all');
    await pressButton('Power off');
    await advanceTime(3_000);

    const poweredOffDevices = services.bluetooth.devices.filter(
      (device) => !device.getState().isPoweredOn,
    );
    expect(poweredOffDevices.map(({ serial }) => serial)).toEqual(['LL-1041', 'LL-1042']);
  });

  it('warns before powering off a device with a recording that is not downloaded', async () => {
    await renderApp({
      url: '/devices',
      arrange: async (account) => void (await recordActivity(account)),
    });

    await pressButton('Options for LL-1041');
    await pressButton('Power off');

    expect(await screen.findByText(/“Top-up runs” hasn’t been downloaded yet/)).toBeOnTheScreen();
  });

  it('forgets a device with its mapping', async () => {
    const { account } = await renderWithSquad('/devices', 1);

    await pressButton('Options for LL-1041');
    await pressButton('Forget');
    await pressButton('Forget');

    expect(getMapping(account)).toEqual({});
  });

  it('offers neither Buzz nor Power off for a standard sensor', async () => {
    await renderWithSquad('/devices', 0);

    await pressButton('Options for HR Strap 52A1');

    expect(screen.queryByRole('button', { name: /^(Buzz HR Strap 52A1|Power off)$/ })).toBeNull();
  });
});
