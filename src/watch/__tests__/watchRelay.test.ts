import { buildAthlete, buildDevice } from '../../../dev/fakes/builders';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { launchAccount } from '../../../dev/fakes/launchAccount';
import { endActivity } from '../../actions/activities/endActivity';
import { startActivity } from '../../actions/activities/startActivity';
import { buildLiveActivity, startRelayFixture, TOM } from './relayFixture';

const startSoloActivity = () => startRelayFixture({ activities: [buildLiveActivity([TOM])] });

afterEach(() => jest.useRealTimers());

describe('sending', () => {
  it('relays a simulated tracker’s distance from a launched account', async () => {
    jest.useFakeTimers();
    const services = createFakeServices();
    const account = await launchAccount(services);
    account.stores.athletes.getState().saveAthletes([buildAthlete()]);
    account.stores.devices.getState().saveDevices([buildDevice({ mappedAthleteId: 'athlete-1' })]);

    startActivity(account, {
      name: 'Rehab run',
      type: 'rehab',
      deviceSerials: ['LL-1041'],
      targets: [],
    });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(Number(services.watch.getSnapshot().metrics[0].valueText)).toBeGreaterThan(0);
  });

  it('sends one snapshot a second at 10 packets a second', async () => {
    const { snapshots, receivePacket } = await startSoloActivity();

    for (let packetIndex = 0; packetIndex < 30; packetIndex += 1) {
      await jest.advanceTimersByTimeAsync(100);
      receivePacket(TOM);
    }

    expect(snapshots.map(({ periodClockText }) => periodClockText)).toEqual([
      '00:00',
      '00:01',
      '00:02',
      '00:03',
    ]);
  });

  it('sends on a packet while timers are paused', async () => {
    const { watch, receivePacket } = await startSoloActivity();

    jest.setSystemTime(1_200);
    receivePacket(TOM, { distanceM: 4 });
    await jest.advanceTimersByTimeAsync(0);

    expect(watch.getSnapshot().metrics[0].valueText).toBe('4');
  });

  it('sends on a packet after the clock is set back while timers are paused', async () => {
    const { watch, receivePacket, streamSecond } = await startSoloActivity();
    await streamSecond(TOM, { distanceM: 4 });

    jest.setSystemTime(600);
    receivePacket(TOM, { distanceM: 8 });
    await jest.advanceTimersByTimeAsync(0);

    expect(watch.getSnapshot().metrics[0].valueText).toBe('8');
  });

  it('sends every 15 s outside an activity', async () => {
    const { snapshots } = await startRelayFixture();

    await jest.advanceTimersByTimeAsync(44_999);

    expect(snapshots.map(({ sequenceNumber }) => sequenceNumber)).toEqual([1, 2, 3]);
  });

  it('sends at once when an activity starts', async () => {
    const { watch, saveActivities } = await startRelayFixture();

    saveActivities([buildLiveActivity([TOM])]);
    await jest.advanceTimersByTimeAsync(0);

    expect(watch.getSnapshot().phase).toBe('live');
  });

  it('reports a lost signal 5 s after the last packet', async () => {
    const { snapshots, receivePacket } = await startSoloActivity();
    await jest.advanceTimersByTimeAsync(2_000);
    receivePacket(TOM);

    await jest.advanceTimersByTimeAsync(5_000);

    expect(snapshots.slice(-2).map(({ phase }) => phase)).toEqual(['live', 'signalLost']);
  });

  it('sends at once when the signal is restored', async () => {
    const { watch, receivePacket } = await startSoloActivity();
    await jest.advanceTimersByTimeAsync(6_100);

    receivePacket(TOM);
    await jest.advanceTimersByTimeAsync(0);

    expect(watch.getSnapshot().phase).toBe('live');
  });

  it('keeps the final totals after the activity ends', async () => {
    const { account, watch, streamSecond } = await startSoloActivity();
    await streamSecond(TOM, { distanceM: 9 });

    endActivity(account, 'activity-1');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(watch.getSnapshot().metrics[0].valueText).toBe('9');
  });

  it('applies a change of metrics at once', async () => {
    const { watch, updateSettings } = await startSoloActivity();

    updateSettings({ watchMetrics: ['playerLoad'] });
    await jest.advanceTimersByTimeAsync(0);

    expect(watch.getSnapshot().metrics).toMatchObject([{ label: 'Player load' }]);
  });
});

describe('status', () => {
  it('is connected with the time of the last acknowledgement', async () => {
    const { relay } = await startRelayFixture();

    await jest.advanceTimersByTimeAsync(20_000);

    expect(relay.store.getState()).toEqual({
      kind: 'wearOs',
      status: 'connected',
      lastAcknowledgedAt: 15_000,
    });
  });

  it.each(['unsupported', 'notPaired', 'appNotInstalled', 'unreachable'])(
    'is %s when the link reports it',
    async (status) => {
      const { relay, watch } = await startRelayFixture();

      watch.setState(status);
      await jest.advanceTimersByTimeAsync(0);

      expect(relay.store.getState().status).toBe(status);
    },
  );

  it('is unreachable when the watch stops acknowledging', async () => {
    const { relay, watch } = await startRelayFixture();

    watch.setState('unresponsive');
    await jest.advanceTimersByTimeAsync(3_000);

    expect(relay.store.getState().status).toBe('unreachable');
  });

  it('is connected at once when the watch becomes reachable during a backoff', async () => {
    const { relay, watch } = await startRelayFixture();
    watch.setReachable(false);
    await jest.advanceTimersByTimeAsync(50_000);

    watch.setReachable(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(relay.store.getState().status).toBe('connected');
  });

  it('is not connected on foreground after a suspension', async () => {
    const { relay, services } = await startRelayFixture();
    jest.setSystemTime(60_000);

    services.enterForeground();

    expect(relay.store.getState().status).toBe('checking');
  });
});

describe('dispose', () => {
  const unlinkedFields = { phase: 'unlinked', athleteName: '', metrics: [] };

  it('sends an unlinked snapshot as the last message', async () => {
    const { relay, watch, updateSettings } = await startSoloActivity();
    updateSettings({ units: 'imperial' });

    relay.dispose();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(watch.getSnapshot()).toMatchObject(unlinkedFields);
  });

  it('unlinks the context of an unreachable watch', async () => {
    const { relay, watch } = await startSoloActivity();
    watch.setReachable(false);

    relay.dispose();

    expect(watch.getContext()).toMatchObject(unlinkedFields);
  });

  it('leaves no timer while a message is in flight', async () => {
    const { relay, watch } = await startRelayFixture();
    watch.setState('unresponsive');
    await jest.advanceTimersByTimeAsync(1_000);

    relay.dispose();

    expect(jest.getTimerCount()).toBe(0);
  });
});
