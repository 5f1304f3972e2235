import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildDevice, buildTarget } from '../../dev/fakes/builders';
import { STRAP_SERIAL } from '../../dev/simulator/defaultDevices';
import {
  advanceTime,
  getCard,
  pressButton,
  pressControl,
  renderApp,
  renderLiveActivity,
} from '../support/renderApp';
import { addSpareDevice, getActivity, startSquadActivity } from '../support/squad';

const SPEEDS = { 'LL-1041': 5, 'LL-1042': 3, 'LL-1049': 5 };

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
