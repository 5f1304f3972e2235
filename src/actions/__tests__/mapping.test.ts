import { buildAthlete } from '../../../dev/fakes/builders';
import { restartAccount } from '../../../dev/fakes/launchAccount';
import {
  addSpareDevice,
  addSquad,
  getActivity,
  getMapping,
  readDistances,
  recordActivity,
  setSpeeds,
  startSquadActivity,
} from '../../../tests/support/squad';
import { launchTestAccount } from '../../../tests/support/testAccount';
import { addDevice, removeDevice } from '../activities/activityDevices';
import { startActivity } from '../activities/startActivity';
import { deleteAthlete } from '../athletes/editAthlete';
import { forgetDevice, powerOffDevices } from '../devices/deviceCommands';
import { autoAssignDevices, clearMappings } from '../mapping/bulkMapping';
import { correctAthlete } from '../mapping/correctAthlete';
import { mapDevice } from '../mapping/mapDevice';
import { undoMapping } from '../mapping/mappingChanges';
import { replaceDevice } from '../mapping/replaceDevice';

const SWAP = { serial: 'LL-1041', athleteId: 'jonas', conflictResolution: 'swap' };

let account;

beforeEach(async () => {
  account = await launchTestAccount();
  addSquad(account);
});

describe('without a live activity', () => {
  it('changes nothing until a move is confirmed', () => {
    mapDevice(account, { serial: 'LL-1041', athleteId: 'jonas' });

    expect(getMapping(account)).toEqual({ 'LL-1041': 'amara', 'LL-1042': 'jonas' });
  });

  it('frees the previous device of the athlete on a move', () => {
    mapDevice(account, { ...SWAP, conflictResolution: 'move' });

    expect(getMapping(account)).toEqual({ 'LL-1041': 'jonas', 'LL-1042': null });
  });

  it('keeps the mapping across a restart', async () => {
    mapDevice(account, SWAP);

    expect(getMapping(await restartAccount(account))).toEqual({
      'LL-1041': 'jonas',
      'LL-1042': 'amara',
    });
  });

  it('keeps the mapping when the bleId changes', async () => {
    account.services.bluetooth.getDevice('LL-1041').setBleId('new-id');

    account.deviceManager.startScan();
    await jest.advanceTimersByTimeAsync(2_000);

    expect(account.stores.devices.getState().devicesBySerial['LL-1041']).toMatchObject({
      bleId: 'new-id',
      mappedAthleteId: 'amara',
    });
  });

  it('auto-assigns free devices in jersey order, with 0 first and no number last', () => {
    clearMappings(account);
    account.stores.athletes
      .getState()
      .saveAthletes([buildAthlete({ id: 'none' }), buildAthlete({ id: 'zero', jerseyNumber: 0 })]);

    autoAssignDevices(account);

    expect(getMapping(account)).toEqual({ 'LL-1041': 'zero', 'LL-1042': 'amara' });
  });

  it('refuses an undo that would restore a deleted athlete', () => {
    const { undo } = mapDevice(account, { serial: 'LL-1041', athleteId: null });
    deleteAthlete(account, 'amara');

    expect(undoMapping(account, undo).code).toBe('outdated');
  });

  it('refuses an undo after the device has joined an activity', () => {
    const { undo } = mapDevice(account, SWAP);
    startActivity(account, {
      name: 'Runs',
      type: 'training',
      deviceSerials: ['LL-1041'],
      targets: [],
    });

    expect(undoMapping(account, undo).code).toBe('outdated');
  });

  it('unmaps the device of an athlete whom another phone deleted', async () => {
    await jest.advanceTimersByTimeAsync(2_000);
    const { athletes } = account.services.cloud.server;

    athletes.save({
      ...athletes.find('amara'),
      name: 'Deleted athlete',
      jerseyNumber: null,
      position: null,
      revision: 2,
      deletedAt: 1,
    });
    await jest.advanceTimersByTimeAsync(2_000);

    expect(getMapping(account)['LL-1041']).toBeNull();
  });

  it('unlinks the watch from a deleted athlete', () => {
    account.stores.settings.getState().updateSettings({ watchAthleteId: 'amara' });

    deleteAthlete(account, 'amara');

    expect(account.stores.settings.getState().settings.watchAthleteId).toBeNull();
  });

  it('leaves the device map unchanged when a finished activity is corrected', async () => {
    correctAthlete(account, await recordActivity(account), 'amara', 'jonas');

    expect(getMapping(account)).toEqual({ 'LL-1041': 'amara', 'LL-1042': 'jonas' });
  });
});

describe('100 s into a live activity at 5 m/s and 1 m/s', () => {
  let activityId;

  beforeEach(async () => {
    setSpeeds(account, { 'LL-1041': 5, 'LL-1042': 1, 'LL-1049': 3 });
    activityId = startSquadActivity(account);
    addSpareDevice(account);
    await jest.advanceTimersByTimeAsync(100_200);
  });

  /** Runs 100 s more, then returns each distance rounded to 10 m. */
  async function readFinalDistances() {
    await jest.advanceTimersByTimeAsync(100_500);
    const distances = Object.entries(await readDistances(account, activityId));
    return Object.fromEntries(
      distances.map(([key, distanceM]) => [key, Math.round(distanceM / 10) * 10]),
    );
  }

  it('asks for the scope of a re-map', () => {
    expect(mapDevice(account, SWAP).code).toBe('choose-scope');
  });

  it('exchanges everything for the scope wholeActivity', async () => {
    mapDevice(account, { ...SWAP, scope: 'wholeActivity' });

    expect(await readFinalDistances()).toEqual({ amara: 200, jonas: 1_000 });
  });

  it('keeps the past with its wearer for the scope fromNow', async () => {
    mapDevice(account, { ...SWAP, scope: 'fromNow' });

    expect(await readFinalDistances()).toEqual({ amara: 600, jonas: 600 });
  });

  it('offers no undo for a change of assignments', () => {
    expect(mapDevice(account, { ...SWAP, scope: 'fromNow' })).toEqual({ ok: true, undo: null });
  });

  it('continues one total on a replacement device', async () => {
    replaceDevice(account, 'LL-1041', 'LL-1049');

    expect(await readFinalDistances()).toEqual({ amara: 800, jonas: 200 });
  });

  it('treats mapping an idle device to a participant as a replacement', () => {
    mapDevice(account, { serial: 'LL-1049', athleteId: 'amara', scope: 'fromNow' });

    expect(getActivity(account).deviceSerials).toEqual(['LL-1042', 'LL-1049']);
  });

  it('records an unmapped device under its serial', async () => {
    addDevice(account, activityId, 'LL-1049');

    expect(await readFinalDistances()).toMatchObject({ 'LL-1049': 300 });
  });

  it('keeps the earlier metres of an athlete who is named for a device that joined later', async () => {
    removeDevice(account, activityId, 'LL-1041');
    addDevice(account, activityId, 'LL-1049');
    await jest.advanceTimersByTimeAsync(100_000);

    mapDevice(account, { serial: 'LL-1049', athleteId: 'amara', scope: 'wholeActivity' });

    expect(await readFinalDistances()).toEqual({ amara: 1_100, jonas: 300 });
  });

  it('does not credit an athlete twice after naming them in a concurrent activity', async () => {
    startActivity(account, {
      name: 'Rehab',
      type: 'rehab',
      deviceSerials: ['LL-1049'],
      targets: [],
    });
    await jest.advanceTimersByTimeAsync(100_000);

    mapDevice(account, { serial: 'LL-1049', athleteId: 'amara', scope: 'wholeActivity' });

    expect(await readFinalDistances()).toMatchObject({ amara: 500 });
  });

  it('keeps the past samples of a deleted athlete and continues the device unassigned', async () => {
    deleteAthlete(account, 'amara');

    expect(await readFinalDistances()).toEqual({ amara: 500, 'LL-1041': 500, jonas: 200 });
  });

  it('leaves its devices out of Clear all', () => {
    expect(clearMappings(account).deviceCount).toBe(0);
  });

  it('refuses Forget', () => {
    expect(forgetDevice(account, 'LL-1041').code).toBe('in-live-activity');
  });

  it('refuses Power off', async () => {
    expect(await powerOffDevices(account, ['LL-1041'])).toMatchObject([
      { code: 'in-live-activity' },
    ]);
  });

  it('allows Power off right after the device is removed', async () => {
    removeDevice(account, activityId, 'LL-1041');

    const failures = powerOffDevices(account, ['LL-1041']);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(await failures).toEqual([]);
  });
});
