import { buildDevice } from '../../dev/fakes/builders';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { endActivity } from '../../src/actions/activities/endActivity';
import { startActivity } from '../../src/actions/activities/startActivity';
import { addAthlete } from '../../src/actions/athletes/editAthlete';
import { mapDevice } from '../../src/actions/mapping/mapDevice';
import { replaceDevice } from '../../src/actions/mapping/replaceDevice';
import { endPeriod, startPeriod } from '../../src/actions/periods/livePeriods';
import { readDocumentTree } from './support/admin';
import { getActivity, launchPhone, waitUntilSynced } from './support/phones';

const SERIALS_BY_ATHLETE_NAME = {
  'Amara Okafor': 'LL-1043',
  'Ben Carter': 'LL-1041',
  'Chloe Dubois': 'LL-1042',
};
const SPARE_SERIAL = 'LL-1044';

let activity, athleteIdentifiers, documentsByPath;

beforeAll(async () => {
  let elapsedMs = 0;
  const clock = { getTime: () => Date.now() + elapsedMs };
  const phone = await launchPhone({ fakes: { ...createFakeServices(), clock } });
  const { account } = phone;

  athleteIdentifiers = Object.entries(SERIALS_BY_ATHLETE_NAME).flatMap(([name, serial]) => {
    const athleteId = addAthlete(account, { name, jerseyNumber: null, position: null });
    account.stores.devices.getState().saveDevices([buildDevice({ serial })]);
    mapDevice(account, { serial, athleteId });
    return [athleteId, name];
  });
  account.stores.devices.getState().saveDevices([buildDevice({ serial: SPARE_SERIAL })]);
  const { activityId } = startActivity(account, {
    name: 'Top-up runs',
    type: 'training',
    deviceSerials: Object.values(SERIALS_BY_ATHLETE_NAME),
    targets: [],
  });
  startPeriod(account, activityId);
  elapsedMs += 60_000;
  endPeriod(account, activityId);
  await account.syncEngine.syncNow();
  replaceDevice(account, 'LL-1041', SPARE_SERIAL);
  startPeriod(account, activityId);
  elapsedMs += 60_000;
  endActivity(account, activityId);
  await account.syncEngine.syncNow();
  await waitUntilSynced(phone, activityId);

  activity = getActivity(phone, activityId);
  documentsByPath = await readDocumentTree(`users/${phone.user.id}`);
});

/** The names of the collections with a document whose path or data contains one of `texts`. */
function listCollectionsContaining(texts) {
  const names = Object.entries(documentsByPath)
    .filter((entry) => texts.some((text) => JSON.stringify(entry).includes(text)))
    .map(([path]) => path.split('/').at(-2));
  return [...new Set(names)];
}

it('records on the phone who wore each device', () => {
  expect(activity.assignments.filter(({ athleteId }) => athleteId !== null)).toHaveLength(4);
});

it('stores a profile, three athletes, the activity and two periods', () => {
  expect(Object.keys(documentsByPath)).toHaveLength(7);
});

it('stores athlete ids and names only in athlete documents', () => {
  expect(listCollectionsContaining(athleteIdentifiers)).toEqual(['athletes']);
});

it('stores serials only in the activity document', () => {
  expect(listCollectionsContaining(['LL-10'])).toEqual(['activities']);
});

it('stores serials in an order that is independent of the roster', () => {
  const { deviceSerials } = documentsByPath[`users/${activity.ownerId}/activities/${activity.id}`];

  expect(deviceSerials).toEqual(['LL-1042', 'LL-1043', SPARE_SERIAL]);
});
