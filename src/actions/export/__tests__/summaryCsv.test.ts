import { buildAssignment, buildAthlete, buildPeriod } from '../../../../dev/fakes/builders';
import { buildStrapRecording, buildTrackerRecording, exportArchive } from './exportFixtures';

const HALVES = [
  buildPeriod({ index: 1, name: 'Warm-up', startAt: 0, endAt: 5_000 }),
  buildPeriod({ index: 2, name: 'Strides', startAt: 5_000, endAt: 10_000 }),
];

describe('summary.csv', () => {
  it('starts with the player and period columns', async () => {
    const archive = await exportArchive();

    expect(archive.readText('summary.csv')).toMatch(
      /^\uFEFFPlayer Name,Period Name,Period Number,/,
    );
  });

  it('has a row for the whole activity, then one for each period', async () => {
    const archive = await exportArchive({ periods: HALVES });

    expect(archive.readCsv('summary.csv')).toMatchObject([
      { 'Period Name': 'Whole activity', 'Period Number': '0', 'Distance (m)': '30' },
      { 'Period Name': 'Warm-up', 'Period Number': '1', 'Distance (m)': '15' },
      { 'Period Name': 'Strides', 'Period Number': '2', 'Distance (m)': '15' },
    ]);
  });

  it('writes each value under its header', async () => {
    const recording = buildTrackerRecording();
    Object.assign(recording.liveSamples.at(-1), { hsDistanceM: 2.5, accelCount: 2 });

    const archive = await exportArchive({
      athletes: [buildAthlete({ jerseyNumber: 0 })],
      recordings: [recording],
    });

    expect(archive.readCsv('summary.csv')).toEqual([
      {
        'Player Name': 'Amara Okafor',
        'Period Name': 'Whole activity',
        'Period Number': '0',
        'Duration (s)': '10',
        'Distance (m)': '30',
        'High-Speed Distance (m)': '2.5',
        'Max Velocity (m/s)': '3.5',
        'Max Heart Rate (bpm)': '140',
        'Player Load (AU)': '1',
        'Accelerations (count)': '2',
        'Work Rate (m/min)': '180',
        'High-Speed Threshold (m/s)': '5.5',
        Source: 'live',
        Device: 'LL-1041',
        Date: '1969-12-31',
        'Activity Name': 'Top-up runs',
        'Jersey Number': '0',
        'Player ID': 'athlete-1',
      },
    ]);
  });

  it('rounds a threshold that was entered in miles per hour', async () => {
    const archive = await exportArchive({ highSpeedThresholdMs: 12.3 * 0.44704 });

    expect(archive.readColumn('summary.csv', 'High-Speed Threshold (m/s)')).toEqual(['5.5']);
  });

  it('leaves empty what a heart-rate strap cannot measure', async () => {
    const archive = await exportArchive({ recordings: [buildStrapRecording()] });

    expect(archive.readCsv('summary.csv')[0]).toMatchObject({
      'Max Heart Rate (bpm)': '140',
      'Distance (m)': '',
      'High-Speed Distance (m)': '',
      'Max Velocity (m/s)': '',
      'Player Load (AU)': '',
      'Accelerations (count)': '',
      'Work Rate (m/min)': '',
    });
  });

  it('leaves empty a period that ended before the athlete joined', async () => {
    const archive = await exportArchive({
      periods: HALVES,
      assignments: [buildAssignment({ startAt: 6_000 })],
    });

    expect(archive.readCsv('summary.csv')[1]).toMatchObject({
      'Distance (m)': '',
      Source: '',
      Device: '',
    });
  });

  it('lists an athlete whose device never started recording', async () => {
    const archive = await exportArchive({ recordings: [] });

    expect(archive.readCsv('summary.csv')).toMatchObject([
      { 'Player Name': 'Amara Okafor', 'Distance (m)': '' },
    ]);
  });
});

describe('the Source column of summary.csv', () => {
  it('is download for a complete download', async () => {
    const archive = await exportArchive({
      recordings: [buildTrackerRecording({ isDownloaded: true })],
    });

    expect(archive.readColumn('summary.csv', 'Source')).toEqual(['download']);
  });

  it('is live for an incomplete download', async () => {
    const archive = await exportArchive({
      downloadFiles: [{ recordingId: 1, path: 'partial', bytes: 200, complete: false }],
    });

    expect(archive.readColumn('summary.csv', 'Source')).toEqual(['live']);
  });

  it('is live for a standard sensor', async () => {
    const archive = await exportArchive({ recordings: [buildStrapRecording()] });

    expect(archive.readColumn('summary.csv', 'Source')).toEqual(['live']);
  });

  it('is download only in rows whose recordings are all downloaded', async () => {
    const archive = await exportArchive({
      periods: HALVES,
      recordings: [
        buildTrackerRecording({ id: 1, durationS: 5 }),
        buildTrackerRecording({ id: 2, durationS: 5, startedAt: 5_000, isDownloaded: true }),
      ],
    });

    expect(archive.readColumn('summary.csv', 'Source')).toEqual(['live', 'live', 'download']);
  });

  it('is live if a recording that lost every packet is not downloaded', async () => {
    const archive = await exportArchive({
      recordings: [
        buildTrackerRecording({ id: 1, durationS: 8, isDownloaded: true }),
        buildTrackerRecording({ id: 2, durationS: 2, startedAt: 8_000, lostSeconds: [1, 2] }),
      ],
    });

    expect(archive.readColumn('summary.csv', 'Source')).toEqual(['live']);
  });
});
