import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { PALETTES } from '../../src/theme/palette';
import {
  advanceTime,
  enterText,
  getCard,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { addSquad, getActivity } from '../support/squad';

function getSettings({ stores }) {
  return stores.settings.getState().settings;
}

async function addGroupTarget(value) {
  await pressButton('Add group target');
  await enterText('Value', value);
  await pressButton('Save target');
}

describe('Targets', () => {
  it('rejects a negative value', async () => {
    await renderApp({ url: '/targets/default' });

    await addGroupTarget('-6');

    expect(await screen.findByRole('alert')).toHaveTextContent('A target can’t be negative.');
  });

  it('stores an imperial value in metres', async () => {
    const { account } = await renderApp({
      url: '/targets/default',
      arrange: ({ stores }) => stores.settings.getState().updateSettings({ units: 'imperial' }),
    });

    await addGroupTarget('1,000');

    expect(getSettings(account).defaultTargets).toMatchObject([{ value: 914.4 }]);
  });

  it('names the target that a new one would replace', async () => {
    await renderApp({ url: '/targets/default' });
    await addGroupTarget('3000');

    await pressButton('Add group target');
    await pressControl('tab', 'Distance');

    expect(await screen.findByText(/This replaces “at least 3,000 m”/)).toBeOnTheScreen();
  });

  it('removes a target', async () => {
    const { account } = await renderApp({ url: '/targets/default' });
    await addGroupTarget('3000');

    await pressButton('Distance');
    await pressButton('Remove target');

    expect(getSettings(account).defaultTargets).toEqual([]);
  });

  it('starts an activity with an individual limit that was set before Start', async () => {
    const { account } = await renderApp({ arrange: (newAccount) => addSquad(newAccount) });
    await pressButton('Start Activity');
    await pressControl('checkbox', 'Amara Okafor');

    await pressButton('Targets');
    await pressButton('Add individual override');
    await pressButton('Amara Okafor');
    await pressControl('tab', 'Speed');
    await pressControl('tab', 'At most');
    await enterText('Value', ' 5,5 ');
    await pressButton('Save target');
    await pressButton('Back');
    await pressButton('Start');

    expect(getActivity(account).targets).toMatchObject([
      { athleteId: 'amara', metric: 'speed', direction: 'max', value: 5.5 },
    ]);
  });
});

describe('Settings', () => {
  it('shows the threshold in the chosen units', async () => {
    await renderApp({ url: '/settings' });

    await pressButton('Units');
    if (Platform.OS === 'ios') await pressButton('Unit system: Metric');
    fireEvent(await screen.findByLabelText('Unit system'), 'valueChange', 'imperial');

    expect(await screen.findByText('12.3 mph')).toBeOnTheScreen();
  });

  it('saves the high-speed threshold', async () => {
    const { account } = await renderApp({ url: '/settings' });

    await pressButton('High-speed threshold');
    await enterText('Speed', '6,25');
    await pressButton('Save threshold');

    expect(getSettings(account).highSpeedThresholdMs).toBe(6.25);
  });

  it('applies the dark appearance', async () => {
    await renderApp({ url: '/settings' });

    await pressButton('Appearance');
    await pressControl('radio', 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: PALETTES.dark.text,
    });
  });

  it('shows the watch as connected after it acknowledges', async () => {
    await renderApp({ url: '/settings' });

    await advanceTime(1_000);

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('shows the watch as not reachable once it stops acknowledging', async () => {
    const { services } = await renderApp({ url: '/settings' });

    services.watch.setReachable(false);
    await advanceTime(30_000);

    expect(screen.getByText('Not reachable')).toBeOnTheScreen();
  });

  it('chooses the wearer of the watch', async () => {
    await renderApp({ url: '/settings', arrange: (account) => addSquad(account) });

    await pressButton('Athlete');
    await pressButton('Jonas Weber');

    expect(getCard('Athlete').getByText('Jonas Weber')).toBeOnTheScreen();
  });

  it('chooses three watch metrics', async () => {
    const { account } = await renderApp({ url: '/settings' });

    await pressButton('Metrics');
    await pressControl('checkbox', 'Speed');
    await pressControl('checkbox', 'Player load');
    await pressButton('Save metrics');

    expect(getSettings(account).watchMetrics).toEqual(['distance', 'heartRate', 'playerLoad']);
  });
});
