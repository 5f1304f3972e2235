import { addDevice, removeDevice } from '../../actions/activities/activityDevices';
import { endActivity } from '../../actions/activities/endActivity';
import { deleteAthlete } from '../../actions/athletes/editAthlete';
import { mapDevice } from '../../actions/mapping/mapDevice';
import { AMARA, buildLiveActivity, startRelayFixture, TOM } from './relayFixture';

afterEach(() => jest.useRealTimers());

describe('with no wearer chosen', () => {
  it('uses the athlete of a one-device activity', async () => {
    const { watch } = await startRelayFixture({ activities: [buildLiveActivity([TOM])] });

    expect(watch.getSnapshot()).toMatchObject({ phase: 'live', athleteName: TOM.name });
  });

  it.each([
    ['without an activity', []],
    ['in a two-device activity', [buildLiveActivity([AMARA, TOM])]],
    ['for a device without an athlete', [buildLiveActivity([{ ...TOM, id: null }])]],
    ['for another phone’s activity', [buildLiveActivity([TOM], { installationId: 'other' })]],
  ])('is unlinked %s', async (_title, activities) => {
    const { watch } = await startRelayFixture({ activities });

    expect(watch.getSnapshot().phase).toBe('unlinked');
  });

  it('uses the earlier of two one-device activities', async () => {
    const laterActivity = buildLiveActivity([AMARA], { id: 'later', startedAt: 1 });

    const { watch } = await startRelayFixture({
      activities: [laterActivity, buildLiveActivity([TOM])],
    });

    expect(watch.getSnapshot().athleteName).toBe(TOM.name);
  });

  it('keeps the athlete when a second device is added', async () => {
    const { account, watch, streamSecond } = await startRelayFixture({
      activities: [buildLiveActivity([TOM])],
    });

    addDevice(account, 'activity-1', AMARA.serial);
    await streamSecond(TOM);

    expect(watch.getSnapshot()).toMatchObject({ phase: 'live', athleteName: TOM.name });
  });
});

describe('with a chosen wearer', () => {
  const settings = { watchAthleteId: TOM.id };
  const startGroupActivity = () =>
    startRelayFixture({ activities: [buildLiveActivity([AMARA, TOM])], settings });

  it('is idle during another athlete’s one-device activity', async () => {
    const { watch } = await startRelayFixture({
      activities: [buildLiveActivity([AMARA])],
      settings,
    });

    expect(watch.getSnapshot()).toMatchObject({ phase: 'idle', athleteName: TOM.name });
  });

  it('finds the wearer among several live activities', async () => {
    const rehabActivity = buildLiveActivity([TOM], { id: 'rehab', name: 'Rehab run' });

    const { watch } = await startRelayFixture({
      activities: [buildLiveActivity([AMARA]), rehabActivity],
      settings,
    });

    expect(watch.getSnapshot().periodName).toBe('Rehab run');
  });

  it('continues the wearer’s total on another device after a re-map', async () => {
    const { account, watch, receivePacket, streamSecond } = await startGroupActivity();
    await jest.advanceTimersByTimeAsync(1_000);
    receivePacket(TOM, { distanceM: 7 });
    receivePacket(AMARA, { distanceM: 2 });

    mapDevice(account, {
      serial: AMARA.serial,
      athleteId: TOM.id,
      conflictResolution: 'swap',
      scope: 'fromNow',
    });
    await streamSecond(AMARA, { distanceM: 6 });

    expect(watch.getSnapshot().metrics[0].valueText).toBe('11');
  });

  it('reports that the wearer’s device was removed', async () => {
    const { account, watch, streamSecond } = await startGroupActivity();
    await streamSecond(TOM);

    removeDevice(account, 'activity-1', TOM.serial);
    await jest.advanceTimersByTimeAsync(0);

    expect(watch.getSnapshot()).toMatchObject({ phase: 'signalLost', phaseText: 'No device' });
  });

  it('unlinks when the athlete is deleted', async () => {
    const { account, watch } = await startGroupActivity();

    deleteAthlete(account, TOM.id);
    await jest.advanceTimersByTimeAsync(0);

    expect(watch.getSnapshot()).toMatchObject({ phase: 'unlinked', athleteName: '', metrics: [] });
  });

  it('unlinks when the choice is cleared', async () => {
    const { watch, updateSettings } = await startGroupActivity();

    updateSettings({ watchAthleteId: null });
    await jest.advanceTimersByTimeAsync(0);

    expect(watch.getSnapshot().phase).toBe('unlinked');
  });

  it('becomes idle when the ended activity is deleted', async () => {
    const { account, watch } = await startGroupActivity();
    endActivity(account, 'activity-1');

    account.stores.activities.getState().removeActivity('activity-1');
    await jest.advanceTimersByTimeAsync(0);

    expect(watch.getSnapshot()).toMatchObject({ phase: 'idle', metrics: [] });
  });
});
