import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildDevice, buildTarget } from '../../dev/fakes/builders';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { launchAccount } from '../../dev/fakes/launchAccount';
import { STRAP_SERIAL } from '../../dev/simulator/defaultDevices';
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
import {
  addSpareDevice,
  getActivity,
  recordActivity,
  setSpeeds,
  startSquadActivity,
} from '../support/squad';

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

describe('a tracker beside a heart-rate strap', () => {
  async function renderStrapActivity(deviceSerials = ['LL-1041', STRAP_SERIAL]) {
    await renderApp({
      arrange(account) {
        account.stores.devices.getState().saveDevices([
          buildDevice({
            serial: STRAP_SERIAL,
            bleId: STRAP_SERIAL,
            kind: 'standardSensor',
            name: 'HR Strap 52A1',
          }),
        ]);
        return `/activity/${startSquadActivity(account, 1, { deviceSerials, targets: [buildTarget()] })}`;
      },
    });
    await advanceTime(5_000);
  }

  it('shows a dash and no target for the distance of the strap', async () => {
    await renderStrapActivity();

    expect(screen.getByRole('button', { name: 'HR Strap 52A1' })).toHaveTextContent(
      'HR Strap 52A1—Not measured',
    );
  });

  it('opens on heart rate when the strap is the only device', async () => {
    await renderStrapActivity([STRAP_SERIAL]);

    expect(screen.getByRole('tab', { name: 'Heart rate' })).toBeSelected();
  });

  it('shows the heart rate of both devices', async () => {
    await renderStrapActivity();

    await pressControl('tab', 'Heart rate');

    expect(screen.getAllByText(/^Top \d+ bpm$/)).toHaveLength(2);
  });
});

describe('devices', () => {
  it('replaces a device in three taps with 8 devices in use', async () => {
    const { account } = await renderLiveActivity({ memberCount: 8 });
    await act(async () => addSpareDevice(account));

    await pressButton('Add or remove devices');
    await pressButton('Replace LL-1041');
    await pressButton('LL-1049');

    expect(getActivity(account).assignments.at(-1)).toMatchObject({
      serial: 'LL-1049',
      athleteId: 'amara',
      endAt: null,
    });
  });

  it('asks before replacing a device with that of another athlete', async () => {
    await renderApp({
      arrange: (account) =>
        `/activity/${startSquadActivity(account, 2, { deviceSerials: ['LL-1041'] })}`,
    });

    await pressButton('Add or remove devices');
    await pressButton('Replace LL-1041');
    await pressButton('LL-1042');

    expect(await screen.findByText('Move from Jonas Weber?')).toBeOnTheScreen();
  });

  it('exchanges the totals when a re-map from a card applies to the whole activity', async () => {
    await renderLiveActivity({ speeds: SPEEDS });
    await advanceTime(10_500);

    fireEvent(screen.getByRole('button', { name: 'Amara Okafor' }), 'longPress');
    await pressButton('Change athlete');
    await pressButton('Jonas Weber');
    await pressButton('Swap their devices');
    await pressButton('Whole activity');

    expect(getCard('Jonas Weber').getByText('50')).toBeOnTheScreen();
  });

  it('explains that the last device cannot be removed', async () => {
    await renderLiveActivity({ memberCount: 1 });

    await pressButton('Add or remove devices');
    await pressButton('Options for LL-1041');
    await pressButton('Remove device');
    await pressButton('Remove device');

    expect(screen.getByText(/needs at least one device/)).toBeOnTheScreen();
  });

  it('takes over a device from another phone after confirmation', async () => {
    const { account, services } = await renderLiveActivity({ memberCount: 1 });
    const device = services.bluetooth.getDevice('LL-1041');
    device.startRecording({ recordingId: 4e9, highSpeedThresholdMs: 5.5 });
    await advanceTime(2_000);

    await pressButton('Amara Okafor');
    await pressButton('Take over device');
    await pressButton('Take over');
    await advanceTime(3_000);

    expect(device.getState().recordingId).toBe(getActivity(account).recordings[0].id);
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
