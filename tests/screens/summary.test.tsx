import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildDevice, buildTarget } from '../../dev/fakes/builders';
import { createFakeCloud } from '../../dev/fakes/fakeCloud';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { launchAccount } from '../../dev/fakes/launchAccount';
import { deleteAthlete } from '../../src/actions/athletes/editAthlete';
import {
  advanceTime,
  enterText,
  getCard,
  pressButton,
  pressControl,
  renderApp,
  renderLiveActivity,
  renderSummary,
  waitForSharedPath,
} from '../support/renderApp';
import { getActivity, recordActivity } from '../support/squad';

describe('totals', () => {
  it('lists the totals of each athlete', async () => {
    await renderSummary();

    expect(
      screen.getByLabelText(/^Amara Okafor, Dist. m 240, HS m 0, Top m\/s 4.0, .*m\/min 240$/),
    ).toBeOnTheScreen();
  });

  it('counts the athletes who met their targets', async () => {
    await renderSummary({ targets: [buildTarget({ value: 200 })] });

    expect(screen.getByLabelText('Targets met: 1/2')).toBeOnTheScreen();
  });

  it('keeps two deleted athletes as two rows', async () => {
    const { account } = await renderSummary();

    await act(async () =>
      ['amara', 'jonas'].forEach((athleteId) => deleteAthlete(account, athleteId)),
    );

    expect(screen.getAllByText('Deleted athlete')).toHaveLength(2);
  });

  it('exchanges two athletes through Correct athletes', async () => {
    await renderSummary();

    await pressButton('Activity options');
    await pressButton('Correct athletes');
    await pressButton('Wore LL-1041');
    await pressButton('Jonas Weber');

    expect(screen.getByLabelText(/^Jonas Weber, Dist. m 240/)).toBeOnTheScreen();
  });
});

describe('activity', () => {
  it('renames the activity', async () => {
    await renderSummary();

    await pressButton('Activity options');
    await pressButton('Rename');
    await enterText('Name', 'Speed exposure');
    await pressButton('Save name');

    expect(screen.getByRole('heading', { name: 'Speed exposure' })).toBeOnTheScreen();
  });

  it('returns to Home after deleting the activity', async () => {
    await renderSummary();

    await pressButton('Activity options');
    await pressButton('Delete activity');
    await pressButton('Delete activity');

    expect(screen.getByText('No activities yet')).toBeOnTheScreen();
  });

  it('repeats the name, type, devices and targets', async () => {
    const { account } = await renderSummary({ type: 'rehab', targets: [buildTarget()] });

    await pressButton('Repeat activity');
    await pressButton('Start');

    expect(getActivity(account)).toMatchObject({
      endedAt: null,
      name: 'Top-up runs',
      type: 'rehab',
      deviceSerials: ['LL-1041', 'LL-1042'],
      targets: [{ value: 3_000 }],
    });
  });
});

describe('periods', () => {
  async function openPeriod() {
    await renderSummary();
    await pressControl('tab', 'Periods');
    await pressButton('Period 1');
  }

  async function setPeriodEnd(text) {
    await pressButton('Edit period');
    await enterText('End', text);
    await pressButton('Save period');
  }

  it('updates the totals when the end is adjusted', async () => {
    await openPeriod();

    await setPeriodEnd('0:40');

    expect(screen.getByLabelText(/^Amara Okafor, Dist. m 120/)).toBeOnTheScreen();
  });

  it('rejects an end outside the activity', async () => {
    await openPeriod();

    await setPeriodEnd('5:00');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'A period must stay inside the activity.',
    );
  });

  it('deletes a period', async () => {
    await openPeriod();

    await pressButton('Delete');
    await pressButton('Delete period');

    expect(screen.getByText('No periods')).toBeOnTheScreen();
  });
});

describe('sync', () => {
  async function failSync() {
    const app = await renderSummary();
    app.services.cloud.setFault('stall');
    await pressControl('tab', 'Periods');
    await pressButton('Sync periods');
    await advanceTime(10_100);
    return app;
  }

  it('lists the reason and the attempts of a failed period on Cloud sync', async () => {
    await failSync();

    await act(async () => router.push('/cloud-sync'));

    expect(screen.getByText(/The cloud took too long/)).toBeOnTheScreen();
    expect(screen.getByText('Tried once.')).toBeOnTheScreen();
  });

  it('syncs a failed period on Retry', async () => {
    const { services } = await failSync();
    services.cloud.setFault('none');

    await pressButton('Retry Period 1');
    await advanceTime(500);

    expect(getCard('Period 1').getByText('Synced')).toBeOnTheScreen();
  });

  it('keeps the totals of an activity that another phone deleted', async () => {
    const { activities } = (await renderSummary()).services.cloud.server;
    const [stored] = activities.list();

    activities.save({
      ...stored,
      name: 'Deleted activity',
      deviceSerials: [],
      revision: stored.revision + 1,
      deletedAt: 1,
    });
    await advanceTime(2_000);

    expect(screen.getByText(/Removed from the cloud/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Amara Okafor, Dist. m 240/)).toBeOnTheScreen();
  });

  it('shows the periods of an activity from another phone, and where its numbers are', async () => {
    const firstPhone = await launchAccount(createFakeServices());
    await recordActivity(firstPhone);
    void firstPhone.syncEngine.syncNow();
    const services = createFakeServices();
    await renderApp({
      services: {
        ...services,
        cloud: createFakeCloud(services.network, firstPhone.services.cloud.server),
      },
    });
    await advanceTime(2_000);

    await pressButton('Top-up runs');

    expect(await screen.findByText('Period 1')).toBeOnTheScreen();
    expect(screen.getByText(/numbers are on that phone/)).toBeOnTheScreen();
  });
});

describe('download and export', () => {
  async function endActivityWithDropout() {
    const { services } = await renderLiveActivity();
    await advanceTime(5_000);
    services.bluetooth.getDevice('LL-1041').setSilent(true);
    await advanceTime(20_000);
    services.bluetooth.getDevice('LL-1041').setSilent(false);
    await advanceTime(20_000);
    await pressButton('End activity');
    await pressButton('End and save');
  }

  it('marks only the athlete whose live data has gaps', async () => {
    await endActivityWithDropout();

    expect(screen.getByLabelText(/has gaps/)).toHaveTextContent(/Amara Okafor/);
  });

  it('removes the gap mark after the download', async () => {
    await endActivityWithDropout();

    await pressButton('Download from devices');
    await advanceTime(5_000);
    await pressControl('tab', 'Athletes');

    expect(screen.queryByLabelText(/has gaps/)).toBeNull();
  });

  it('warns about a battery under 10% before downloading', async () => {
    const { account } = await renderSummary();
    await act(async () =>
      account.stores.devices.getState().saveDevices([buildDevice({ batteryPct: 9 })]),
    );

    await pressButton('Download from devices');

    expect(await screen.findByText(/LL-1041 \(9%\) may switch off/)).toBeOnTheScreen();
  });

  it('completes the other file and offers Retry for an absent device', async () => {
    const { services } = await renderSummary();
    services.bluetooth.getDevice('LL-1041').setInRange(false);

    await pressButton('Download from devices');
    await advanceTime(60_000);

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry LL-1041' })).toBeOnTheScreen();
  });

  it('pauses the download', async () => {
    await renderSummary();
    await pressButton('Download from devices');

    await pressButton('Pause download');
    await advanceTime(5_000);

    expect(screen.getAllByText('Paused')).toHaveLength(2);
  });

  it('says that an export without a download uses live data', async () => {
    await renderSummary();

    await pressButton('Export file');

    expect(await screen.findByText(/the export uses the live data/)).toBeOnTheScreen();
  });

  it('shares the summary alone as a CSV file', async () => {
    const { services } = await renderSummary();

    await pressButton('Activity options');
    await pressButton('Share summary');
    await pressButton('Export live data');

    expect(await waitForSharedPath(services)).toMatch(/summary\.csv$/);
  });

  it('explains an export that fails on a full disk', async () => {
    const { services } = await renderSummary();
    services.files.faults.isDiskFull = true;

    await pressButton('Export file');
    await pressButton('Export live data');

    expect(await screen.findByText(/This phone is full/)).toBeOnTheScreen();
  });
});
