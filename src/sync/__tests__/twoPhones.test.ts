import { deleteActivity, renameActivity } from '../../actions/activities/editActivity';
import { endActivity } from '../../actions/activities/endActivity';
import { deleteAthlete, updateAthlete } from '../../actions/athletes/editAthlete';
import { renamePeriod } from '../../actions/periods/editPeriod';
import {
  ACTIVITY_ID,
  advanceTime,
  ATHLETE_ID,
  launchTwoPhones,
  PERIOD_KEY,
} from './support/testPhone';

/** `late` acts offline, `early` acts online, then `late` reconnects. */
async function runConcurrently([late, ...lateCall], [early, ...earlyCall]) {
  await late.setOnline(false);
  await late.runAction(...lateCall);
  await advanceTime(1_000);
  await early.runAction(...earlyCall);
  await late.setOnline(true);
}

describe('athletes', () => {
  it('keeps concurrent edits of different fields', async () => {
    const { recorder, other } = await launchTwoPhones();

    await runConcurrently(
      [other, updateAthlete, ATHLETE_ID, { name: 'Amara Obi' }],
      [recorder, updateAthlete, ATHLETE_ID, { jerseyNumber: 0 }],
    );

    expect(recorder.getAthlete()).toMatchObject({ name: 'Amara Obi', jerseyNumber: 0 });
    expect(other.getAthlete()).toEqual(recorder.getAthlete());
  });

  it('orders edits of one field by arrival, not by clock', async () => {
    const { recorder, other } = await launchTwoPhones();

    await runConcurrently(
      [other, updateAthlete, ATHLETE_ID, { name: 'Arrives last' }],
      [recorder, updateAthlete, ATHLETE_ID, { name: 'Edited last' }],
    );

    expect(recorder.getAthlete().name).toBe('Arrives last');
  });

  it('drops an edit that arrives after a deletion', async () => {
    const { recorder, other } = await launchTwoPhones();

    await runConcurrently(
      [other, updateAthlete, ATHLETE_ID, { name: 'Amara Obi' }],
      [recorder, deleteAthlete, ATHLETE_ID],
    );

    expect(other.getAthlete()).toMatchObject({ name: 'Deleted athlete', changedFields: [] });
  });

  it('removes a concurrent edit from a tombstone that arrives later', async () => {
    const { recorder, other } = await launchTwoPhones();

    await runConcurrently(
      [other, deleteAthlete, ATHLETE_ID],
      [recorder, updateAthlete, ATHLETE_ID, { jerseyNumber: 7 }],
    );

    expect(recorder.getAthlete()).toMatchObject({ name: 'Deleted athlete', jerseyNumber: null });
  });
});

describe('activities', () => {
  it("takes another phone's rename without changing the state", async () => {
    const { recorder, other } = await launchTwoPhones();

    await other.runAction(renameActivity, ACTIVITY_ID, 'Sprints');

    expect(recorder.getActivity()).toMatchObject({ name: 'Sprints', cloudState: 'synced' });
  });

  it('ends an activity that a lost phone left live', async () => {
    const { recorder, other, server } = await launchTwoPhones({ endedAt: null });
    recorder.account.dispose();

    await other.runAction(endActivity, ACTIVITY_ID);

    expect(server.activities.find(ACTIVITY_ID)).toMatchObject({
      state: 'ended',
      endedAt: Date.now(),
    });
  });

  it('keeps an activity live while its phone is recording', async () => {
    const { recorder, other, server } = await launchTwoPhones({ endedAt: null });

    await other.runAction(endActivity, ACTIVITY_ID);

    expect(recorder.getActivity().endedAt).toBeNull();
    expect(server.activities.find(ACTIVITY_ID).state).toBe('live');
  });

  it.each([
    ['recorder', 'other'],
    ['other', 'recorder'],
  ])("keeps the recorder's end time when the %s phone reconnects last", async (late, early) => {
    const phones = await launchTwoPhones({ endedAt: null });
    const expectedEndedAt = Date.now() + (late === 'recorder' ? 0 : 1_000);

    await runConcurrently(
      [phones[late], endActivity, ACTIVITY_ID],
      [phones[early], endActivity, ACTIVITY_ID],
    );

    expect(phones.other.getActivity().endedAt).toBe(expectedEndedAt);
  });

  it('removes an activity that its recording phone deleted', async () => {
    const { recorder, other } = await launchTwoPhones();

    await recorder.runAction(deleteActivity, ACTIVITY_ID);

    expect(other.getActivity()).toBeUndefined();
  });

  it('does not restore a deleted activity from an acknowledgement that arrives later', async () => {
    const { recorder, other } = await launchTwoPhones();
    const collection = other.cloud.getActivityCollection(other.account.user.id);
    jest.spyOn(other.cloud, 'getActivityCollection').mockReturnValue({
      ...collection,
      writeDocument: (document) =>
        new Promise((resolve) => setTimeout(resolve, 1_000, collection.writeDocument(document))),
    });
    await other.runAction(renameActivity, ACTIVITY_ID, 'Sprints');
    await recorder.runAction(deleteActivity, ACTIVITY_ID);

    await advanceTime(1_000);

    expect(other.getActivity()).toBeUndefined();
  });

  it('keeps a remotely deleted activity on its recording phone', async () => {
    const { recorder, other } = await launchTwoPhones();

    await other.runAction(deleteActivity, ACTIVITY_ID);

    expect(recorder.getActivity()).toMatchObject({
      name: 'Top-up runs',
      deletedAt: null,
      isRemovedFromCloud: true,
      periods: [PERIOD_KEY],
    });
  });

  it('takes the periods of a remotely deleted activity out of the queue', async () => {
    const { recorder, other, server } = await launchTwoPhones();

    await runConcurrently(
      [recorder, renamePeriod, PERIOD_KEY, 'Warm-up'],
      [other, deleteActivity, ACTIVITY_ID],
    );

    expect(await recorder.syncNow()).toBe('synced');
    expect(server.periods.list()).toEqual([]);
  });
});

describe('loadRemotePeriods', () => {
  it("reads another phone's periods", async () => {
    const { recorder, other } = await launchTwoPhones();

    await other.account.syncEngine.loadRemotePeriods(ACTIVITY_ID);

    expect(other.getPeriod()).toEqual({ ...recorder.getPeriod(), attemptCount: 0 });
  });

  it('keeps the row if the periods are unchanged', async () => {
    const { other } = await launchTwoPhones();
    await other.account.syncEngine.loadRemotePeriods(ACTIVITY_ID);
    const activity = other.getActivity();

    await other.account.syncEngine.loadRemotePeriods(ACTIVITY_ID);

    expect(other.getActivity()).toBe(activity);
  });

  it("never replaces the recording phone's periods", async () => {
    const { recorder, server } = await launchTwoPhones();
    server.periods.clear();

    await recorder.account.syncEngine.loadRemotePeriods(ACTIVITY_ID);

    expect(recorder.getActivity().periods).toHaveLength(1);
  });

  it('reports that the phone is offline', async () => {
    const { other } = await launchTwoPhones();
    await other.setOnline(false);

    const result = await other.account.syncEngine.loadRemotePeriods(ACTIVITY_ID);

    expect(result).toEqual({ ok: false, code: 'offline' });
  });
});
