import { buildPeriod } from '../../../../dev/fakes/builders';
import { buildSquad, buildTrackerRecording, exportArchive } from './exportFixtures';

describe('the zip', () => {
  it('contains the shared files and two files for each athlete', async () => {
    const archive = await exportArchive(buildSquad(['Amara Okafor', 'Jonas Weber']));

    expect(archive.paths.sort()).toEqual([
      'manifest.json',
      'periods.csv',
      'samples/Amara-Okafor.csv',
      'samples/Jonas-Weber.csv',
      'summary.csv',
      'tcx/Amara-Okafor.tcx',
      'tcx/Jonas-Weber.tcx',
    ]);
  });

  it('has a byte-order mark in the CSV files only', async () => {
    const archive = await exportArchive();

    const markedPaths = archive.paths.filter((path) => archive.readText(path).startsWith('\uFEFF'));

    expect(markedPaths.sort()).toEqual(['periods.csv', 'samples/Amara-Okafor.csv', 'summary.csv']);
  });

  it('marks entries as readable Unix files, so that unzip keeps their UTF-8 names', async () => {
    const archive = await exportArchive();

    const { made, fileAttr } = archive.readHeader('summary.csv');

    expect({ origin: made >> 8, mode: fileAttr }).toEqual({ origin: 3, mode: 0o644 });
  });

  it('keeps every row of a recording that spans many chunks', async () => {
    const archive = await exportArchive({
      endedAt: 5_400_000,
      recordings: [buildTrackerRecording({ durationS: 5_400 })],
    });

    expect(archive.readColumn('samples/Amara-Okafor.csv', 'Seconds')).toEqual(
      Array.from({ length: 5_400 }, (_, index) => String(index + 1)),
    );
  });
});

describe('periods.csv', () => {
  it('gives times in UTC', async () => {
    const archive = await exportArchive({
      periods: [buildPeriod({ name: 'Warm-up', startAt: 1_500, endAt: 4_000 })],
    });

    expect(archive.readCsv('periods.csv')).toEqual([
      {
        'Period Name': 'Warm-up',
        'Period Number': '1',
        'Start Time (UTC)': '1970-01-01T00:00:01.500Z',
        'End Time (UTC)': '1970-01-01T00:00:04.000Z',
        'Duration (s)': '2.5',
      },
    ]);
  });

  it('omits a deleted period and keeps the numbers of the others', async () => {
    const archive = await exportArchive({
      periods: [
        buildPeriod({ index: 1, startAt: 0, endAt: 4_000, deletedAt: 20_000 }),
        buildPeriod({ index: 2, startAt: 4_000, endAt: 8_000 }),
      ],
    });

    expect(archive.readColumn('periods.csv', 'Period Number')).toEqual(['2']);
  });

  it('has no rows for an activity without periods', async () => {
    const archive = await exportArchive();

    expect(archive.readCsv('periods.csv')).toEqual([]);
  });
});

describe('manifest.json', () => {
  async function exportManifest() {
    const archive = await exportArchive();
    return JSON.parse(archive.readText('manifest.json'));
  }

  it("gives the format version and the phone's time zone", async () => {
    expect(await exportManifest()).toMatchObject({
      formatVersion: 1,
      timeZone: 'America/New_York',
    });
  });

  it.each([
    ['speed', 'm/s'],
    ['distance', 'm'],
    ['highSpeedDistance', 'm'],
    ['heartRate', 'bpm'],
    ['playerLoad', 'AU'],
    ['accelerations', 'count'],
    ['workRate', 'm/min'],
  ])('defines %s in %s', async (metric, unit) => {
    const { metrics } = await exportManifest();

    expect(metrics[metric]).toEqual({ unit, definition: expect.any(String) });
  });

  it('links each player to their files and recordings', async () => {
    const { players } = await exportManifest();

    expect(players).toEqual([
      {
        id: 'athlete-1',
        name: 'Amara Okafor',
        files: { samples: 'samples/Amara-Okafor.csv', tcx: 'tcx/Amara-Okafor.tcx' },
        recordings: [{ device: 'LL-1041', startAt: '1970-01-01T00:00:00.000Z', source: 'live' }],
      },
    ]);
  });
});
