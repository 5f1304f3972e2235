import { act, screen } from 'expo-router/testing-library';

import { buildTarget } from '../../dev/fakes/builders';
import {
  advanceTime,
  getCard,
  pressButton,
  pressControl,
  renderApp,
  renderLiveActivity,
  renderSummary,
  waitForSharedPath,
} from '../support/renderApp';
import { addSquad, getActivity, setSpeeds } from '../support/squad';

describe('5. Live view', () => {
  async function startTwoDevices() {
    const app = await renderApp({ arrange: (account) => addSquad(account) });
    setSpeeds(app.account, { 'LL-1041': 11, 'LL-1042': 10 });
    await pressButton('Start Activity');
    await pressControl('checkbox', 'Amara Okafor');
    await pressControl('checkbox', 'Jonas Weber');
    await pressButton('Start');
    await advanceTime(1_500);
    return app;
  }

  it('updates both cards each second', async () => {
    await startTwoDevices();

    for (const elapsedS of [1, 2, 3]) {
      expect(getCard('Amara Okafor').getByText(`${11 * elapsedS}`)).toBeOnTheScreen();
      expect(getCard('Jonas Weber').getByText(`${10 * elapsedS}`)).toBeOnTheScreen();
      await advanceTime(1_000);
    }
  });

  it('shows "Signal lost" 5 s after one stream stops, on that card alone', async () => {
    const { services } = await startTwoDevices();

    services.bluetooth.getDevice('LL-1042').setSilent(true);

    await advanceTime(4_500);
    expect(screen.queryByText(/Signal lost/)).toBeNull();
    await advanceTime(500);
    expect(getCard('Jonas Weber').getByText(/Signal lost/)).toBeOnTheScreen();
    expect(getCard('Amara Okafor').queryByText(/Signal lost/)).toBeNull();
  });
});

describe('6. Periods', () => {
  it('gives two periods the indexes 1 and 2 and the times of their taps', async () => {
    const { account } = await renderLiveActivity();
    const startTime = Date.now();

    await pressButton('Start Period');
    await advanceTime(10_000);
    await pressButton('End Period');
    await advanceTime(3_000);
    await pressButton('Start Period');

    expect(getActivity(account).periods).toMatchObject([
      { index: 1, startAt: startTime, endAt: startTime + 10_000 },
      { index: 2, startAt: startTime + 13_000, endAt: null },
    ]);
  });
});

describe('7. Device limit', () => {
  it('blocks a ninth device with a message', async () => {
    const { account } = await renderLiveActivity({ memberCount: 8 });

    await pressButton('Add or remove devices');
    await pressButton('Add device');
    await advanceTime(1_500);
    await pressButton('LL-1049');

    expect(await screen.findByText(/can have up to 8 devices/)).toBeOnTheScreen();
    expect(getActivity(account).deviceSerials).toHaveLength(8);
  });
});

describe('8. Target override', () => {
  it('shows 100% and met at the individual target of 2000 m, not the group target of 3000 m', async () => {
    const targets = [
      buildTarget({ value: 3_000 }),
      buildTarget({ athleteId: 'amara', value: 2_000 }),
    ];
    await renderLiveActivity({ targets, speeds: { 'LL-1041': 10, 'LL-1042': 10 } });

    await advanceTime(200_500);

    expect(screen.getByRole('button', { name: 'Amara Okafor' })).toHaveTextContent(
      /2,000.*100%.*Met/,
    );
    expect(screen.getByRole('button', { name: 'Jonas Weber' })).toHaveTextContent(/2,000.*66%$/);
  });
});

describe('11. Offline sync', () => {
  async function syncWhileOffline() {
    const app = await renderLiveActivity();
    await act(async () => app.services.network.setOnline(false));
    await pressButton('Start Period');
    await advanceTime(5_000);
    await pressButton('End activity');
    await pressButton('End and save');
    await pressButton('Sync periods');
    await pressControl('tab', 'Periods');
    await advanceTime(30_000);
    return app;
  }

  it('leaves the periods pending while offline', async () => {
    await syncWhileOffline();

    expect(getCard('Period 1').getByText('Pending')).toBeOnTheScreen();
  });

  it('syncs the periods after reconnecting', async () => {
    const { services } = await syncWhileOffline();

    await act(async () => services.network.setOnline(true));
    await advanceTime(2_000);

    expect(getCard('Period 1').getByText('Synced')).toBeOnTheScreen();
  });
});

describe('12. Export', () => {
  it('opens the share sheet with the file once the download is complete', async () => {
    const { services } = await renderSummary();
    await pressButton('Download from devices');
    await advanceTime(5_000);

    await pressButton('Export file');

    const sharedPath = await waitForSharedPath(services);
    expect(sharedPath).toMatch(/2027-01-09.Top-up.runs\.zip$/);
    expect(services.files.getSize(sharedPath)).toBeGreaterThan(0);
  });
});
