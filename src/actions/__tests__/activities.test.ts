import { buildTarget } from '../../../dev/fakes/builders';
import { restartAccount } from '../../../dev/fakes/launchAccount';
import {
  getActivity,
  readDistances,
  recordActivity,
  setSpeeds,
  startSquadActivity,
} from '../../../tests/support/squad';
import { launchTestAccount } from '../../../tests/support/testAccount';
import { prepareNewDraft } from '../activities/activityDraft';
import { deleteActivity } from '../activities/editActivity';
import { endActivity } from '../activities/endActivity';
import { startActivity } from '../activities/startActivity';
import { dismissAlert } from '../live/dismissAlert';
import { mapDevice } from '../mapping/mapDevice';
import { startPeriod } from '../periods/livePeriods';
import { saveTarget } from '../targets/editTargets';

let account;

beforeEach(async () => {
  account = await launchTestAccount();
});

describe('startActivity', () => {
  it.each([
    ['invalid-name', { name: ' ' }],
    ['invalid-name', { name: 'a'.repeat(61) }],
    ['no-devices', { deviceSerials: [] }],
    ['device-limit', { deviceSerials: [...'123456789'] }],
    ['device-in-use', { deviceSerials: ['LL-1041'] }],
    ['unknown-device', { deviceSerials: ['LL-9999'] }],
  ])('fails with %s for %j', (code, draft) => {
    startSquadActivity(account, 1);

    expect(
      startActivity(account, {
        name: 'Runs',
        type: 'training',
        deviceSerials: ['LL-1042'],
        targets: [],
        ...draft,
      }).code,
    ).toBe(code);
  });

  it('keeps its threshold when the setting changes later', () => {
    startSquadActivity(account);

    account.stores.settings.getState().updateSettings({ highSpeedThresholdMs: 7 });

    expect(getActivity(account).highSpeedThresholdMs).toBe(5.5);
  });

  it('keeps the screen awake and enables background execution', () => {
    startSquadActivity(account);

    expect(account.services.effects).toMatchObject({
      keepAwakeLockCount: 1,
      isBackgroundExecutionEnabled: true,
    });
  });
});

describe('endActivity', () => {
  it('closes the open period at the current time', async () => {
    const activityId = startSquadActivity(account);
    startPeriod(account, activityId);
    await jest.advanceTimersByTimeAsync(5_000);

    endActivity(account, activityId);

    expect(getActivity(account).periods).toMatchObject([{ endAt: Date.now() }]);
  });

  it('releases the screen and disables background execution', () => {
    endActivity(account, startSquadActivity(account));

    expect(account.services.effects).toMatchObject({
      keepAwakeLockCount: 0,
      isBackgroundExecutionEnabled: false,
    });
  });

  it('keeps every sample after the phone clock is set back', async () => {
    setSpeeds(account, { 'LL-1041': 4 });
    const activityId = startSquadActivity(account, 1);
    await jest.advanceTimersByTimeAsync(5_000);
    account.services.clock.getTime = () => Date.now() - 3_600_000;
    await jest.advanceTimersByTimeAsync(5_500);

    endActivity(account, activityId);

    expect(await readDistances(account, activityId)).toEqual({ amara: 40 });
  });
});

describe('deleteActivity', () => {
  it('removes the files', async () => {
    deleteActivity(account, await recordActivity(account));

    expect(account.services.files.listFiles().size).toBe(0);
  });

  it('removes the cloud periods', async () => {
    const activityId = await recordActivity(account);
    void account.syncEngine.syncNow();
    await jest.advanceTimersByTimeAsync(5_000);

    deleteActivity(account, activityId);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(account.services.cloud.server.periods.list()).toEqual([]);
  });
});

describe('prepareNewDraft', () => {
  it('preselects the devices that the last athletes have now', async () => {
    endActivity(account, startSquadActivity(account, 2, { deviceSerials: ['LL-1041'] }));
    mapDevice(account, { serial: 'LL-1042', athleteId: 'amara', conflictResolution: 'swap' });

    prepareNewDraft(account);

    expect(account.stores.draft.getState().draft.deviceSerials).toEqual(['LL-1042']);
  });

  it('copies the latest default target of each metric', () => {
    for (const value of [1_000, 2_000])
      saveTarget(
        account,
        { kind: 'default' },
        { athleteId: null, metric: 'distance', direction: 'min', value },
      );

    prepareNewDraft(account);

    expect(account.stores.draft.getState().draft.targets).toMatchObject([{ value: 2_000 }]);
  });
});

describe('target haptics', () => {
  const SPEED_LIMIT = buildTarget({ metric: 'speed', direction: 'max', value: 6 });

  async function runAtSpeeds(...speedsMs) {
    for (const speedMs of speedsMs) {
      setSpeeds(account, { 'LL-1041': speedMs });
      await jest.advanceTimersByTimeAsync(5_000);
    }
  }

  function dismissLimit() {
    const { id, targets } = getActivity(account);
    dismissAlert(account, id, { participantKey: 'amara', targetId: targets[0].id });
  }

  it('plays once when a target is met', async () => {
    startSquadActivity(account, 1, { targets: [buildTarget({ value: 20 })] });

    await runAtSpeeds(4, 4, 4);

    expect(account.services.effects.hapticFeedback).toEqual(['targetMet']);
  });

  it('does not play again after a restart', async () => {
    startSquadActivity(account, 1, { targets: [SPEED_LIMIT] });
    await runAtSpeeds(7);

    account = await restartAccount(account);
    await runAtSpeeds(7);

    expect(account.services.effects.hapticFeedback).toEqual(['limitExceeded']);
  });

  it('plays again for a new breach after a dismissal', async () => {
    startSquadActivity(account, 1, { targets: [SPEED_LIMIT] });
    await runAtSpeeds(7);
    dismissLimit();

    await runAtSpeeds(7, 3, 7);

    expect(account.services.effects.hapticFeedback).toEqual(['limitExceeded', 'limitExceeded']);
  });

  it('reopens a dismissed alert on a new breach', async () => {
    startSquadActivity(account, 1, { targets: [SPEED_LIMIT] });
    await runAtSpeeds(7);
    dismissLimit();

    await runAtSpeeds(3, 7);

    expect(getActivity(account).alertDismissals).toEqual([]);
  });
});
