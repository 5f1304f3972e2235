import { buildSample } from '../../../dev/fakes/builders';
import { restartAccount } from '../../../dev/fakes/launchAccount';
import { createMemoryFileStore } from '../../../dev/fakes/memoryFileStore';
import { readDistances, recordActivity } from '../../../tests/support/squad';
import { launchTestAccount } from '../../../tests/support/testAccount';
import { appendToSampleFile, readSampleFile } from '../sampleFile';
import { WRITE_RETRY_DELAY_MS } from '../writeQueue';

describe('sample file', () => {
  const sample = buildSample({
    ts: 5_000,
    speedMs: 5.27,
    distanceM: 5_896.8,
    hrBpm: 158,
    playerLoad: null,
  });

  function createTruncatedFile() {
    const files = createMemoryFileStore();
    appendToSampleFile(files, 'path', 0, [sample]);
    files.writeBytes('path', files.getSize('path'), new Uint8Array(7));
    return files;
  }

  it('ignores a truncated last record', async () => {
    expect(await readSampleFile(createTruncatedFile(), 'path', 0)).toEqual([sample]);
  });

  it('keeps records aligned when appending after a truncated record', async () => {
    const files = createTruncatedFile();

    appendToSampleFile(files, 'path', 0, [sample]);

    expect(await readSampleFile(files, 'path', 0)).toEqual([sample, sample]);
  });
});

describe('samples of an account', () => {
  it('gives the same totals after a restart', async () => {
    const account = await launchTestAccount();
    const activityId = await recordActivity(account);

    expect(await readDistances(await restartAccount(account), activityId)).toEqual({
      amara: 240,
      jonas: 120,
    });
  });

  it('frees the memory of an ended activity', async () => {
    const account = await launchTestAccount();

    await recordActivity(account);

    expect(account.stores.samples.getState().seriesByRecordingId).toEqual({});
  });

  async function recordOnFullDisk() {
    const account = await launchTestAccount();
    account.services.files.faults.isDiskFull = true;
    return { account, activityId: await recordActivity(account) };
  }

  it('includes unsaved samples in the totals while the disk is full', async () => {
    const { account, activityId } = await recordOnFullDisk();

    expect(await readDistances(account, activityId)).toEqual({ amara: 240, jonas: 120 });
  });

  it('saves the buffered samples once space is free', async () => {
    const { account, activityId } = await recordOnFullDisk();

    account.services.files.faults.isDiskFull = false;
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(await readDistances(await restartAccount(account), activityId)).toEqual({
      amara: 240,
      jonas: 120,
    });
  });
});
