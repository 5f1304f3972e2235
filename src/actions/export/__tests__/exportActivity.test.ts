import { restartAccount } from '../../../../dev/fakes/launchAccount';
import { getActivityDirectory } from '../../../storage/paths';
import { exportActivity, shareSummary } from '../exportActivity';
import {
  ACTIVITY_ID,
  buildTrackerRecording,
  launchWithActivity,
  readArchive,
} from './exportFixtures';

/** 9 January 2027, 21:00 in the test time zone, which is 10 January in UTC. */
const EVENING = new Date(2027, 0, 9, 21).getTime();

afterEach(() => jest.useRealTimers());

function listExportPaths({ services }) {
  return [...services.files.listFiles().keys()].filter((path) => path.includes('/exports/'));
}

/** The clock moves by `clockStepMs` on each reading, so time slices expire deterministically. */
async function launchWithLongActivity(clockStepMs = 25) {
  const account = await launchWithActivity({
    endedAt: 1_000_000,
    recordings: [buildTrackerRecording({ durationS: 1_000 })],
  });
  let time = EVENING;
  account.services.clock.getTime = () => (time += clockStepMs);
  return account;
}

/** Calls `interrupt` once half of the export is written. */
function exportWithInterruption(account, interrupt, signal) {
  const onProgress = (fraction) => fraction >= 0.5 && interrupt();
  return exportActivity(account, ACTIVITY_ID, { onProgress, signal });
}

describe('exportActivity', () => {
  it('shares one zip, named for the local date and the activity', async () => {
    const account = await launchWithActivity({ startedAt: EVENING, endedAt: EVENING + 10_000 });
    const shareFile = jest.spyOn(account.services.sharing, 'shareFile');

    await exportActivity(account, ACTIVITY_ID);

    expect(shareFile.mock.calls).toEqual([
      [expect.stringMatching(/\/2027-01-09-Top-up-runs\.zip$/), 'zip'],
    ]);
  });

  it.each([
    ['not-found', { deletedAt: 20_000 }],
    ['still-live', { endedAt: null }],
    ['no-local-data', { installationId: 'another-phone', assignments: [], recordings: [] }],
  ])('returns %s for an activity with %j', async (code, activityFields) => {
    const account = await launchWithActivity(activityFields);

    expect(await exportActivity(account, ACTIVITY_ID)).toEqual({ ok: false, code });
  });

  it('releases the samples that it loaded', async () => {
    const account = await launchWithActivity();

    await exportActivity(account, ACTIVITY_ID);

    expect(account.stores.samples.getState().seriesByRecordingId).toEqual({});
  });

  it("succeeds when the phone's clock is before the zip epoch", async () => {
    const account = await launchWithActivity();
    account.services.clock.getTime = () => 0;

    expect(await exportActivity(account, ACTIVITY_ID)).toMatchObject({ ok: true });
  });
});

describe('a long export', () => {
  it('reports progress from 0 to 1', async () => {
    const account = await launchWithLongActivity(1_000);
    const fractions = new Set();

    await exportActivity(account, ACTIVITY_ID, { onProgress: (value) => fractions.add(value) });

    expect([...fractions]).toEqual([0, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1]);
  });

  it.each([
    ['forwards', 25],
    ['backwards', -25],
  ])('lets a timer fire before sharing while the clock runs %s', async (_, clockStepMs) => {
    const account = await launchWithLongActivity(clockStepMs);
    const onTimeout = jest.fn();

    await exportWithInterruption(account, () => setTimeout(onTimeout, 0));

    expect(onTimeout).toHaveBeenCalled();
  });

  it('keeps the screen awake', async () => {
    const account = await launchWithLongActivity();
    const lockCounts = new Set();

    await exportWithInterruption(account, () =>
      lockCounts.add(account.services.effects.keepAwakeLockCount),
    );

    expect([...lockCounts]).toEqual([1]);
  });

  it('completes under fake timers that are advanced', async () => {
    jest.useFakeTimers();
    const account = await launchWithLongActivity();

    const result = exportActivity(account, ACTIVITY_ID);
    await jest.advanceTimersByTimeAsync(100);

    expect(await result).toMatchObject({ ok: true });
  });
});

const FAILURES = {
  cancelled(account) {
    const controller = new AbortController();
    return exportWithInterruption(account, () => controller.abort(), controller.signal);
  },
  'not-found': (account) =>
    exportWithInterruption(account, () => {
      account.stores.activities.getState().removeActivity(ACTIVITY_ID);
      account.services.files.deleteDirectory(getActivityDirectory(account.user.id, ACTIVITY_ID));
    }),
  'disk-full': (account) =>
    exportWithInterruption(account, () => (account.services.files.faults.isDiskFull = true)),
  'unreadable-samples'(account) {
    account.services.files.faults.isReadFailing = true;
    return exportActivity(account, ACTIVITY_ID);
  },
  'share-failed'(account) {
    account.services.sharing.shareFile = () => Promise.reject(new Error('Share sheet is open'));
    return exportActivity(account, ACTIVITY_ID);
  },
  unexpected: (account) =>
    exportWithInterruption(account, () => {
      throw new Error('onProgress failed');
    }),
};

describe.each(Object.entries(FAILURES))('an export that fails with %s', (code, runExport) => {
  it('returns the code', async () => {
    const account = await launchWithLongActivity();

    expect(await runExport(account)).toEqual({ ok: false, code });
  });

  it('leaves no file', async () => {
    const account = await launchWithLongActivity();

    await runExport(account);

    expect(listExportPaths(account)).toEqual([]);
  });

  it('releases the keep-awake lock', async () => {
    const account = await launchWithLongActivity();

    await runExport(account);

    expect(account.services.effects.keepAwakeLockCount).toBe(0);
  });
});

describe('shared files', () => {
  it('are limited to the latest two', async () => {
    const account = await launchWithActivity();

    await exportActivity(account, ACTIVITY_ID);
    const second = await exportActivity(account, ACTIVITY_ID);
    const third = await shareSummary(account, ACTIVITY_ID);

    expect(listExportPaths(account)).toEqual([second.path, third.path]);
  });

  it('survive a later export that fails', async () => {
    const account = await launchWithActivity();
    const { path } = await exportActivity(account, ACTIVITY_ID);
    account.services.files.faults.isDiskFull = true;

    await exportActivity(account, ACTIVITY_ID);

    expect(listExportPaths(account)).toEqual([path]);
  });

  it('from an earlier launch are deleted by the next export', async () => {
    const account = await launchWithActivity();
    await exportActivity(account, ACTIVITY_ID);
    const restartedAccount = await restartAccount(account);

    const { path } = await exportActivity(restartedAccount, ACTIVITY_ID);
    restartedAccount.dispose();

    expect(listExportPaths(account)).toEqual([path]);
  });

  it("are deleted with the activity's directory", async () => {
    const account = await launchWithActivity();
    await exportActivity(account, ACTIVITY_ID);

    account.services.files.deleteDirectory(getActivityDirectory(account.user.id, ACTIVITY_ID));

    expect(account.services.files.listFiles().size).toBe(0);
  });

  it('stay intact when two exports overlap', async () => {
    const account = await launchWithLongActivity();

    const [first] = await Promise.all([
      exportActivity(account, ACTIVITY_ID),
      FAILURES.cancelled(account),
    ]);

    const archive = await readArchive(account, first.path);
    expect(archive.readCsv('samples/Amara-Okafor.csv')).toHaveLength(1_000);
  });
});

describe('shareSummary', () => {
  it('shares one CSV file, named for the local date and the activity', async () => {
    const account = await launchWithActivity({ startedAt: EVENING, endedAt: EVENING + 10_000 });
    const shareFile = jest.spyOn(account.services.sharing, 'shareFile');

    await shareSummary(account, ACTIVITY_ID);

    expect(shareFile.mock.calls).toEqual([
      [expect.stringMatching(/\/2027-01-09-Top-up-runs-summary\.csv$/), 'csv'],
    ]);
  });

  it("writes the same text as the zip's summary.csv", async () => {
    const account = await launchWithActivity();
    const archive = await readArchive(account, (await exportActivity(account, ACTIVITY_ID)).path);

    const { path } = await shareSummary(account, ACTIVITY_ID);

    const text = Buffer.from(await account.services.files.readBytes(path)).toString('utf8');
    expect(text).toBe(archive.readText('summary.csv'));
  });
});
