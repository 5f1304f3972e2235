import {
  buildActivity,
  buildAssignment,
  buildAthlete,
  buildDevice,
  buildRecording,
  buildSample,
} from '../../../dev/fakes/builders';
import { TEST_USER } from '../../../dev/fakes/fakeAuth';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { openAccountSamples } from '../../actions/accountSamples';
import { createRuntime } from '../../actions/runtime';
import { addLink, updateLink } from '../../bluetooth/recording/deviceLinks';
import { loadAccountStores } from '../../store/accountStores';
import { startWatchRelay } from '../watchRelay';

export const AMARA = { id: 'amara', name: 'Amara Okafor', serial: 'LL-1041', recordingId: 1 };
export const TOM = { id: 'tom', name: 'Tom Hale', serial: 'LL-1042', recordingId: 2 };

export function buildLiveActivity(athletes, { id = 'activity-1', ...fields } = {}) {
  return buildActivity({
    id,
    endedAt: null,
    deviceSerials: athletes.map(({ serial }) => serial),
    assignments: athletes.map(({ id: athleteId, serial }) =>
      buildAssignment({ serial, athleteId }),
    ),
    recordings: athletes.map(({ serial, recordingId }) =>
      buildRecording({ id: recordingId, activityId: id, serial }),
    ),
    ...fields,
  });
}

/** Runs the relay at time 0 on real stores, without a device manager: tests supply the packets. */
export async function startRelayFixture({ activities = [], settings = {} } = {}) {
  jest.useFakeTimers({ now: 0 });
  const services = createFakeServices();
  const { rowStorage, storageHealth } = createRuntime(services);
  const stores = await loadAccountStores(rowStorage, TEST_USER.id);
  const storedData = { user: TEST_USER, installationId: 'installation-1', services, stores };
  const { samples } = await openAccountSamples(storedData, storageHealth);
  const account = { ...storedData, samples };
  for (const { id, name, serial } of [AMARA, TOM]) {
    stores.athletes.getState().saveAthletes([buildAthlete({ id, name })]);
    stores.devices.getState().saveDevices([buildDevice({ serial, mappedAthleteId: id })]);
    addLink(account, serial, null);
  }
  const { saveActivities } = stores.activities.getState();
  const { updateSettings } = stores.settings.getState();
  saveActivities(activities);
  updateSettings(settings);

  const snapshots = [];
  services.watch.phoneLink.onSnapshot((json) => snapshots.push(JSON.parse(json)));
  const relay = startWatchRelay(account);
  await jest.advanceTimersByTimeAsync(0);

  function receivePacket({ serial, recordingId }, sampleFields = {}) {
    const ts = Date.now();
    samples.appendSample(
      buildRecording({ id: recordingId, serial }),
      buildSample({ ts, ...sampleFields }),
    );
    updateLink(account, serial, { lastPacketAt: ts });
  }

  /** Advances by 1 s, with one packet in the middle. */
  async function streamSecond(athlete, sampleFields = {}) {
    await jest.advanceTimersByTimeAsync(500);
    receivePacket(athlete, sampleFields);
    await jest.advanceTimersByTimeAsync(500);
  }

  const { watch } = services;
  return {
    account,
    relay,
    services,
    watch,
    snapshots,
    saveActivities,
    updateSettings,
    receivePacket,
    streamSecond,
  };
}
