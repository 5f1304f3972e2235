import { buildActivity, buildAthlete, buildPeriod } from '../../../../dev/fakes/builders';
import { renameActivity } from '../../../actions/activities/editActivity';
import { endActivity } from '../../../actions/activities/endActivity';
import { deleteAthlete, updateAthlete } from '../../../actions/athletes/editAthlete';
import { deletePeriod, renamePeriod } from '../../../actions/periods/editPeriod';
import { buildActivityTombstone } from '../../../lib/localChanges';
import { getNextPeriodIndex } from '../../../lib/periods';

function selectRecord(records, choice) {
  const visibleRecords = records.filter(({ deletedAt }) => deletedAt === null);
  return visibleRecords[choice % visibleRecords.length];
}

function listOwnActivities(phone) {
  return phone
    .listActivities()
    .filter(({ installationId }) => installationId === phone.installationId);
}

function saveActivity(account, activity) {
  account.stores.activities.getState().saveActivities([activity]);
}

/** A step that applies `editRecord` to one of `listRecords`, if there is one. */
function buildEditStep(listRecords, editRecord) {
  return ({ phone, choice, uniqueText }) => {
    const record = selectRecord(listRecords(phone), choice);
    return record && { id: record.id, ...editRecord(phone.account, record, uniqueText) };
  };
}

const listAthletes = (phone) => phone.listAthletes();
const listActivities = (phone) => phone.listActivities();
const listOwnPeriods = (phone) => listOwnActivities(phone).flatMap(({ periods }) => periods);
const listOwnLiveActivities = (phone) =>
  listOwnActivities(phone).filter(({ endedAt }) => endedAt === null);

/** Each returns the id and field that it changed; a text field's new value is `uniqueText`. */
export const EDIT_STEPS = {
  addAthlete({ phone, uniqueText: id }) {
    phone.account.stores.athletes.getState().saveAthletes([buildAthlete({ id })]);
    return { id, field: 'id' };
  },
  startActivity({ phone: { account, installationId }, uniqueText: id }) {
    saveActivity(account, buildActivity({ id, installationId, endedAt: null }));
    return { id, field: 'id' };
  },
  addPeriod: buildEditStep(listOwnLiveActivities, (account, activity, id) => {
    const period = buildPeriod({
      id,
      activityId: activity.id,
      index: getNextPeriodIndex(activity.periods),
    });
    saveActivity(account, { ...activity, periods: [...activity.periods, period] });
    return { id, field: 'id', activityId: activity.id };
  }),
  renameAthlete: buildEditStep(listAthletes, (account, { id }, name) => {
    updateAthlete(account, id, { name });
    return { field: 'name' };
  }),
  changePosition: buildEditStep(listAthletes, (account, { id }, position) => {
    updateAthlete(account, id, { position });
    return { field: 'position' };
  }),
  deleteAthlete: buildEditStep(listAthletes, (account, { id }) => {
    deleteAthlete(account, id);
    return { field: 'deletedAt' };
  }),
  renameActivity: buildEditStep(listActivities, (account, { id }, name) => {
    renameActivity(account, id, name);
    return { field: 'name' };
  }),
  endActivity: buildEditStep(listActivities, (account, { id }) => {
    endActivity(account, id);
    return { field: 'endedAt' };
  }),
  deleteActivity: buildEditStep(listActivities, (account, activity) => {
    saveActivity(account, buildActivityTombstone(activity, account.services.clock.getTime()));
    return { field: 'deletedAt' };
  }),
  renamePeriod: buildEditStep(listOwnPeriods, (account, period, name) => {
    renamePeriod(account, period, name);
    return { field: 'name', activityId: period.activityId };
  }),
  deletePeriod: buildEditStep(listOwnPeriods, (account, period) => {
    deletePeriod(account, period);
    return { field: 'deletedAt', activityId: period.activityId };
  }),
};

export const EVENT_STEPS = {
  pressSync: ({ phone }) => void phone.account.syncEngine.syncNow(),
  enterForeground: ({ phone }) => phone.enterForeground(),
  goOffline: ({ phone }) => phone.network.setOnline(false),
  stallLink: ({ phone }) => phone.cloud.setFault('stall'),
  dropReplies: ({ phone }) => phone.cloud.setFault('dropReplies'),
  refuseWrites: ({ phone }) => phone.cloud.setFault('refuse'),
  restoreLink({ phone }) {
    phone.cloud.setFault('none');
    phone.network.setOnline(true);
  },
  pauseValidation: ({ phone }) => phone.cloud.server.setValidationPaused(true),
  resumeValidation: ({ phone }) => phone.cloud.server.setValidationPaused(false),
  deliverLateRequests: ({ lateDeliveries }) => lateDeliveries.pop()?.(),
};
