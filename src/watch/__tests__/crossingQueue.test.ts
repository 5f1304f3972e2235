import { buildTarget } from '../../../dev/fakes/builders';
import { endActivity } from '../../actions/activities/endActivity';
import { startWatchRelay } from '../watchRelay';
import { AMARA, buildLiveActivity, startRelayFixture, TOM } from './relayFixture';

async function startActivityWithTargets() {
  const targets = [
    buildTarget({ metric: 'distance', direction: 'min', value: 10 }),
    buildTarget({ id: 'limit', metric: 'speed', direction: 'max', value: 6 }),
  ];
  const fixture = await startRelayFixture({
    activities: [buildLiveActivity([AMARA, TOM], { targets })],
    settings: { watchAthleteId: TOM.id, watchMetrics: ['distance', 'heartRate', 'playerLoad'] },
  });
  return { ...fixture, listAlerts: () => fixture.snapshots.flatMap(({ alert }) => alert ?? []) };
}

afterEach(() => jest.useRealTimers());

it('sends one alert when a target is met', async () => {
  const { streamSecond, listAlerts } = await startActivityWithTargets();

  for (const distanceM of [9, 10, 11, 12]) await streamSecond(TOM, { distanceM });

  expect(listAlerts()).toEqual([
    { id: 1, status: 'met', statusText: 'Target met', label: 'Distance', targetText: '10 m' },
  ]);
});

it('sends an alert for a limit on a metric that is not displayed', async () => {
  const { streamSecond, listAlerts } = await startActivityWithTargets();

  await streamSecond(TOM, { peakSpeedMs: 6.4 });

  expect(listAlerts()).toMatchObject([
    { status: 'exceeded', label: 'Speed', targetText: '6.0 m/s' },
  ]);
});

it('sends simultaneous crossings in turn, the limit last', async () => {
  const { streamSecond, listAlerts } = await startActivityWithTargets();

  await streamSecond(TOM, { distanceM: 10, peakSpeedMs: 6.4 });
  await jest.advanceTimersByTimeAsync(3_000);

  expect(listAlerts().map(({ status }) => status)).toEqual(['met', 'exceeded']);
});

it.each([
  [20_000, 1],
  [30_000, 0],
])('after an outage of %i ms, sends %i of the missed alerts', async (outageMs, alertCount) => {
  const { watch, streamSecond, listAlerts } = await startActivityWithTargets();
  watch.setReachable(false);
  await streamSecond(TOM, { distanceM: 10 });
  await jest.advanceTimersByTimeAsync(outageMs);

  watch.setReachable(true);
  await jest.advanceTimersByTimeAsync(3_000);

  expect(listAlerts()).toHaveLength(alertCount);
});

it('repeats no alert after a restart', async () => {
  const { account, relay, streamSecond, listAlerts } = await startActivityWithTargets();
  await streamSecond(TOM, { distanceM: 10 });
  relay.dispose();

  startWatchRelay(account);
  await streamSecond(TOM, { distanceM: 11 });

  expect(listAlerts()).toHaveLength(1);
});

it('sends no alert for a target that a newly chosen wearer has already met', async () => {
  const { streamSecond, updateSettings, listAlerts } = await startActivityWithTargets();
  await streamSecond(AMARA, { distanceM: 10 });

  updateSettings({ watchAthleteId: AMARA.id });
  await streamSecond(AMARA, { distanceM: 11 });

  expect(listAlerts()).toEqual([]);
});

it('sends no alert for a sample that is added after the activity ended', async () => {
  const { account, streamSecond, receivePacket, listAlerts } = await startActivityWithTargets();
  await streamSecond(TOM, { distanceM: 1 });
  endActivity(account, 'activity-1');
  await jest.advanceTimersByTimeAsync(0);

  receivePacket(TOM, { ts: 900, distanceM: 10 });
  await jest.advanceTimersByTimeAsync(15_000);

  expect(listAlerts()).toEqual([]);
});
