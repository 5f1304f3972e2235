import { createFakeCloudServer } from '../../../../dev/fakes/fakeCloudServer';
import { launchCrashablePhone } from './crashablePhone';
import { EDIT_STEPS, EVENT_STEPS } from './simulationSteps';

const SETTLING_TIME_MS = 300_000;

export function serializePeriod({ id, revision, index, name, startAt, endAt, deletedAt }) {
  return JSON.stringify({ id, revision, index, name, startAt, endAt, deletedAt });
}

/** Collects violations of the invariants that must hold at every moment. */
function createInvariantMonitor(server) {
  const violations = [];
  const acceptedVersions = new Set();
  const versionsByRevision = new Map();

  server.periods.onSave((period) => {
    const version = serializePeriod(period);
    const key = `${period.id}@${period.revision}`;
    if ((versionsByRevision.get(key) ?? version) !== version)
      violations.push(`Reused revision: ${version}`);
    versionsByRevision.set(key, version);
    if (period.syncState === 'synced') acceptedVersions.add(version);
  });

  function checkActivities(activities) {
    const syncedPeriods = activities
      .filter(({ id }) => !server.activities.find(id)?.deletedAt)
      .flatMap(({ periods }) => periods.filter(({ syncState }) => syncState === 'synced'));
    for (const period of syncedPeriods) {
      const version = serializePeriod(period);
      const isStored = serializePeriod(server.periods.find(period.id) ?? {}) === version;
      if (!isStored || !acceptedVersions.has(version)) violations.push(`False synced: ${version}`);
    }
  }

  return { violations, checkActivities };
}

/** Runs `steps` on two phones with different clocks, then ends all faults and lets them settle. */
export async function runSimulation(steps) {
  const server = createFakeCloudServer();
  const { violations, checkActivities } = createInvariantMonitor(server);
  const phones = await Promise.all(
    [0, -3_600_000].map((clockOffsetMs, index) =>
      launchCrashablePhone({
        server,
        installationId: `phone-${index}`,
        clockOffsetMs,
        onActivities: checkActivities,
      }),
    ),
  );
  const edits = [];
  const lateDeliveries = [];

  function recordEdit(phone, edit) {
    const { account, installationId } = phone;
    const entry = { ...edit, installationId, isStored: false };
    edits.push(entry);
    void account.flushWrites().then(() => (entry.isStored = phone.account === account));
  }

  for (const [stepIndex, { name, phoneIndex, choice, delayMs, endsWithCrash }] of steps.entries()) {
    const phone = phones[phoneIndex];
    const uniqueText = `step-${stepIndex}`;
    await EVENT_STEPS[name]?.({ phone, lateDeliveries });
    const edit = EDIT_STEPS[name]?.({ phone, choice, uniqueText });
    if (edit) recordEdit(phone, { ...edit, value: uniqueText });
    if (delayMs !== null) await jest.advanceTimersByTimeAsync(delayMs);
    if (endsWithCrash) lateDeliveries.push(await phone.crash());
  }

  server.setValidationPaused(false);
  for (const phone of phones) {
    EVENT_STEPS.restoreLink({ phone });
    phone.enterForeground();
  }
  await jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);
  for (const deliverRequests of lateDeliveries) deliverRequests();
  await jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);
  for (const phone of phones) phone.account.syncEngine.dispose();
  return { server, phones, edits, violations };
}
