import { findActivity } from '../../src/actions/activities/activityQueries';
import { endActivity } from '../../src/actions/activities/endActivity';
import { startActivity } from '../../src/actions/activities/startActivity';
import { addAthlete } from '../../src/actions/athletes/editAthlete';
import { rememberDevice } from '../../src/actions/devices/rememberDevice';
import { exportActivity } from '../../src/actions/export/exportActivity';
import { mapDevice } from '../../src/actions/mapping/mapDevice';
import { replaceDevice } from '../../src/actions/mapping/replaceDevice';
import { endPeriod, startPeriod } from '../../src/actions/periods/livePeriods';
import type { Activity } from '../../src/types/activity';
import type { Result } from '../../src/types/result';
import type { FakeServices } from '../fakes/fakeServices';
import { launchAccount, restartAccount } from '../fakes/launchAccount';

const POLL_INTERVAL_MS = 5;
const WAIT_TIMEOUT_MS = 600_000;

/** Advances the fake clock, running its timers and the promises that they settle. */
export type AdvanceTime = (durationMs: number) => Promise<unknown>;

export interface ExportedFile {
  fileName: string;
  bytes: Uint8Array;
}

interface ReplayAppOptions {
  services: FakeServices;
  advanceTime: AdvanceTime;
  serial: string;
  highSpeedThresholdMs: number | null;
}

export type ReplayApp = Awaited<ReturnType<typeof startReplayApp>>;

function unwrapResult<Payload extends object>(
  actionName: string,
  result: Result<string, Payload>,
): Payload {
  if (!result.ok) throw new Error(`${actionName} failed with code ${result.code}`);
  return result;
}

/** Launches the app, and resolves once one athlete's tracker `serial` is recording in an activity. */
export async function startReplayApp({
  services,
  advanceTime,
  serial,
  highSpeedThresholdMs,
}: ReplayAppOptions) {
  let account = await launchAccount(services);

  async function waitUntil(conditionName: string, isMet: () => boolean): Promise<void> {
    for (let waitedMs = 0; !isMet(); waitedMs += POLL_INTERVAL_MS) {
      if (waitedMs >= WAIT_TIMEOUT_MS) throw new Error(`Timed out waiting for ${conditionName}`);
      await advanceTime(POLL_INTERVAL_MS);
    }
  }

  const stopScan = account.deviceManager.startScan();
  await waitUntil('the scan', () =>
    services.bluetooth.devices.every((device) => rememberDevice(account, device.serial)),
  );
  stopScan();

  if (highSpeedThresholdMs !== null)
    account.stores.settings.getState().updateSettings({ highSpeedThresholdMs });
  const athleteId = addAthlete(account, {
    name: 'Replay athlete',
    jerseyNumber: null,
    position: null,
  });
  unwrapResult('mapDevice', mapDevice(account, { serial, athleteId }));
  const { activityId } = unwrapResult(
    'startActivity',
    startActivity(account, {
      name: 'Replay',
      type: 'training',
      deviceSerials: [serial],
      targets: [],
    }),
  );

  function getActivity(): Activity {
    const activity = findActivity(account, activityId);
    if (!activity) throw new Error(`Activity ${activityId} is not stored`);
    return activity;
  }

  const getRecordingStart = () => getActivity().recordings[0]?.startedAt ?? Infinity;
  await waitUntil('the recording', () => getRecordingStart() <= services.clock.getTime());

  return {
    recordingStartedAt: getRecordingStart(),
    getAccount: () => account,
    getActivity,
    startPeriod: () => startPeriod(account, activityId),
    endPeriod: () => endPeriod(account, activityId),
    endActivity: () => endActivity(account, activityId),
    replaceDevice: (oldSerial: string, spareSerial: string): void => {
      unwrapResult('replaceDevice', replaceDevice(account, oldSerial, spareSerial));
    },
    restartApp: async (): Promise<void> => {
      account = await restartAccount(account);
    },
    downloadFiles: async (): Promise<void> => {
      const { store, startDownload } = account.downloadManager;
      startDownload(activityId);
      await waitUntil('the download', () => !store.getState().runsByActivityId[activityId]);
      const [failedFile] = Object.values(store.getState().filesByRecordingId);
      if (failedFile) throw new Error(`startDownload failed with code ${failedFile.errorCode}`);
    },
    exportFile: async (): Promise<ExportedFile> => {
      let isSettled = false;
      const result = exportActivity(account, activityId).finally(() => {
        isSettled = true;
      });
      await waitUntil('the export', () => isSettled);
      const { path, fileName } = unwrapResult('exportActivity', await result);
      return { fileName, bytes: await services.files.readBytes(path) };
    },
  };
}
