import { buildActivity, buildAthlete, buildPeriod } from '../../../dev/fakes/builders';
import {
  countPeriodsBySyncState,
  isActivityQueued,
  listPeriodQueue,
  listQueuedAthletes,
  listQueuedPeriods,
} from '../syncQueue';

const INSTALLATION_ID = 'installation-1';

const periods = [
  buildPeriod({ index: 1, syncState: 'synced' }),
  buildPeriod({ index: 2, syncState: 'synced', deletedAt: 1 }),
  buildPeriod({ index: 3, syncState: 'failed' }),
  buildPeriod({ index: 4, deletedAt: 1 }),
  buildPeriod({ index: 5 }),
  buildPeriod({ index: 6, endAt: null }),
];

it('queues closed periods and tombstones that are not synced', () => {
  const queuedPeriods = listQueuedPeriods(buildActivity({ periods }), INSTALLATION_ID);

  expect(queuedPeriods.map(({ index }) => index)).toEqual([3, 4, 5]);
});

it.each([{ installationId: 'other' }, { isRemovedFromCloud: true }])(
  'queues no period of an activity with %j',
  (fields) => {
    expect(listQueuedPeriods(buildActivity({ periods, ...fields }), INSTALLATION_ID)).toEqual([]);
  },
);

it('lists activities with queued periods, newest first', () => {
  const activitiesById = {
    older: buildActivity({ id: 'older', startedAt: 1, periods }),
    empty: buildActivity({ id: 'empty' }),
    newer: buildActivity({ id: 'newer', startedAt: 2, periods }),
  };

  const queue = listPeriodQueue(activitiesById, INSTALLATION_ID);

  expect(queue.map(({ activity }) => activity.id)).toEqual(['newer', 'older']);
});

it('counts neither an open period nor a synced tombstone', () => {
  const counts = countPeriodsBySyncState([buildActivity({ periods })], INSTALLATION_ID);

  expect(counts).toEqual({ pending: 2, failed: 1, synced: 1 });
});

it('queues new and changed athletes', () => {
  const created = buildAthlete();
  const changed = buildAthlete({ revision: 1, changedFields: ['name'] });
  const stored = buildAthlete({ revision: 1 });

  expect(listQueuedAthletes({ created, changed, stored })).toEqual([created, changed]);
});

it.each([
  [false, {}],
  [true, { revision: 0 }],
  [true, { changedFields: ['name'] }],
  [true, { cloudState: 'ended' }],
  [false, { cloudState: 'ended', installationId: 'other' }],
  [false, { changedFields: ['name'], isRemovedFromCloud: true }],
  [true, { deletedAt: 1, isRemovedFromCloud: true }],
])('isActivityQueued is %s for a synced activity with %j', (expected, fields) => {
  const activity = buildActivity({ revision: 1, cloudState: 'synced', ...fields });

  expect(isActivityQueued(activity, INSTALLATION_ID)).toBe(expected);
});
