import { screen } from 'expo-router/testing-library';

import { buildTarget } from '../../dev/fakes/builders';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { launchAccount } from '../../dev/fakes/launchAccount';
import { startPeriod } from '../../src/actions/periods/livePeriods';
import {
  advanceTime,
  enterText,
  getCard,
  pressButton,
  pressControl,
  renderApp,
  renderLiveActivity,
} from '../support/renderApp';
import { addSpareDevice, recordActivity, setSpeeds, startSquadActivity } from '../support/squad';

const SPEEDS = { 'LL-1041': 5, 'LL-1042': 3, 'LL-1049': 5 };
const SPEED_LIMIT = buildTarget({ metric: 'speed', direction: 'max', value: 4 });

describe('starting', () => {
  it('is live two taps from Home with the last selection', async () => {
    await renderApp({ arrange: async (account) => void (await recordActivity(account)) });

    await pressButton('Start Activity');
    await pressButton('Start');

    expect(screen.getByRole('button', { name: 'Start Period' })).toBeOnTheScreen();
  });

  it('disables a device that is in another live activity', async () => {
    await renderApp({
      url: '/activity/new',
      arrange: (account) => void startSquadActivity(account, 1),
    });

    expect(screen.getByRole('checkbox', { name: /In use in “Top-up runs”/ })).toBeDisabled();
  });

  it('asks before discarding a typed name', async () => {
    await renderApp();
    await pressButton('Start Activity');
    await enterText('Name', 'Speed exposure');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('No activities yet')).toBeOnTheScreen();
  });

  it('blocks the selection of a ninth device', async () => {
    await renderApp({ url: '/activity/new' });
    await advanceTime(1_500);
    await pressButton('Select all');

    await pressControl('checkbox', 'LL-1049');

    expect(screen.getByText(/can have up to 8 devices/)).toBeOnTheScreen();
  });

  it('reopens into the live activity with its open period and totals after the app is killed', async () => {
    const services = createFakeServices();
    const killedAccount = await launchAccount(services);
    setSpeeds(killedAccount, SPEEDS);
    startPeriod(killedAccount, startSquadActivity(killedAccount));
    await jest.advanceTimersByTimeAsync(10_500);
    killedAccount.dispose();
    await jest.advanceTimersByTimeAsync(18_000);

    await renderApp({ services });
    await advanceTime(2_000);

    expect(screen.getByRole('button', { name: 'End Period' })).toBeOnTheScreen();
    expect(getCard('Amara Okafor').getByText('150')).toBeOnTheScreen();
  });
});

describe('cards', () => {
  it.each([
    ['Connecting…', (device) => device.setInRange(false)],
    ['No GPS fix', (device) => device.setGpsFix(false)],
    ['Storage full', (device) => device.setStorageFull(true)],
    ['9%', (device) => device.setBatteryPct(9)],
    [
      'On another phone',
      (device) => device.startRecording({ recordingId: 4e9, highSpeedThresholdMs: 5.5 }),
    ],
  ])('shows the state "%s"', async (text, causeState) => {
    const { services } = await renderLiveActivity();

    causeState(services.bluetooth.getDevice('LL-1041'));
    await advanceTime(3_000);

    expect(getCard('Amara Okafor').getByText(text)).toBeOnTheScreen();
  });

  it('shows "No heart rate" for a device without a reading', async () => {
    await renderLiveActivity({ memberCount: 7 });
    await advanceTime(3_000);

    await pressControl('tab', 'Heart rate');

    expect(getCard('Noor Haddad').getByText('No heart rate')).toBeOnTheScreen();
  });

  it('shows the period total with progress judged on the whole activity', async () => {
    await renderLiveActivity({ speeds: SPEEDS, targets: [buildTarget({ value: 200 })] });
    await advanceTime(20_200);
    await pressButton('Start Period');
    await advanceTime(10_300);

    await pressButton('Show totals for: Whole activity');
    await pressControl('radio', 'Current period');

    expect(screen.getByRole('button', { name: 'Amara Okafor' })).toHaveTextContent(/Okafor50m75%$/);
  });

  it('keeps an exceeded limit on screen under another parameter after the athlete slows down', async () => {
    const { account } = await renderLiveActivity({ speeds: SPEEDS, targets: [SPEED_LIMIT] });
    await advanceTime(3_000);

    setSpeeds(account, { 'LL-1041': 1 });
    await advanceTime(30_000);

    expect(screen.getByText('Amara Okafor went 1.0 m/s over the speed limit')).toBeOnTheScreen();
  });

  it('hides a dismissed limit alert', async () => {
    await renderLiveActivity({ speeds: SPEEDS, targets: [SPEED_LIMIT] });
    await advanceTime(3_000);

    await pressButton('Dismiss');
    await advanceTime(3_000);

    expect(screen.queryByText(/over the speed limit/)).toBeNull();
  });

  it('uses the rehab layout for one device', async () => {
    await renderLiveActivity({ memberCount: 1, speeds: { 'LL-1041': 3 }, targets: [SPEED_LIMIT] });

    await advanceTime(3_000);

    expect(screen.getByRole('button', { name: 'Amara Okafor' })).toHaveTextContent(
      /Under the limit.*Top speed/,
    );
  });
});

describe('Player detail', () => {
  async function openPlayerDetail() {
    await renderLiveActivity({
      speeds: SPEEDS,
      targets: [buildTarget({ athleteId: 'amara', value: 2_000 })],
    });
    await pressButton('Start Period');
    await advanceTime(10_500);
    await pressButton('Add a name');
    await pressButton('Warm-up');
    await pressButton('Amara Okafor');
  }

  it('opens for an unassigned sensor whose serial is a Bluetooth address', async () => {
    const serial = 'C4:7C:8D:6A:52:A1';
    await renderApp({
      arrange(account) {
        addSpareDevice(account, serial);
        return `/activity/${startSquadActivity(account, 1, { deviceSerials: [serial] })}`;
      },
    });

    await pressButton(serial);

    expect(screen.getByRole('heading', { name: serial })).toBeOnTheScreen();
  });

  it('charts the selected metric', async () => {
    await openPlayerDetail();

    expect(screen.getByRole('img', { name: 'Speed chart, highest 5.0 m/s' })).toBeOnTheScreen();
  });

  it('lists the named period with its totals', async () => {
    await openPlayerDetail();

    expect(screen.getByLabelText(/Warm-up, Time 00:10, Dist. m 50,/)).toBeOnTheScreen();
  });

  it('lists the individual target', async () => {
    await openPlayerDetail();

    expect(screen.getByText('Distance, at least 2,000 m')).toBeOnTheScreen();
  });
});
