import { buildAssignment, buildPeriod } from '../../../../dev/fakes/builders';
import {
  buildSquad,
  buildStrapRecording,
  buildTrackerRecording,
  exportArchive,
} from './exportFixtures';

const SAMPLES_PATH = 'samples/Amara-Okafor.csv';

/** Amara wears LL-1041 for 2 s, then the device `serial`. */
function buildReplacement(serial) {
  return [buildAssignment({ endAt: 2_000 }), buildAssignment({ serial, startAt: 2_000 })];
}

describe('a samples file', () => {
  it("starts with the field's usual columns", async () => {
    const archive = await exportArchive();

    expect(archive.readText(SAMPLES_PATH)).toMatch(
      /^\uFEFFTimestamp,Seconds,Velocity,Odometer,Heart Rate,Player Load,/,
    );
  });

  it('writes each value under its header', async () => {
    const recording = buildTrackerRecording({ startedAt: 1_250, durationS: 1, speedMs: 6.1 });
    Object.assign(recording.liveSamples[0], { distanceM: 5.9, hsDistanceM: 4.2, accelCount: 1 });

    const archive = await exportArchive({
      startedAt: 1_000,
      periods: [buildPeriod({ index: 3, startAt: 1_000, endAt: 10_000 })],
      recordings: [recording],
    });

    expect(archive.readCsv(SAMPLES_PATH)).toEqual([
      {
        Timestamp: '1970-01-01T00:00:02.250Z',
        Seconds: '1.25',
        Velocity: '6.1',
        Odometer: '5.9',
        'Heart Rate': '140',
        'Player Load': '0.1',
        'Peak Velocity (m/s)': '6.6',
        'High-Speed Distance (m)': '4.2',
        'Accelerations (count)': '1',
        'Period Number': '3',
        Device: 'LL-1041',
        Source: 'live',
      },
    ]);
  });

  it('continues the counters on a replacement device, without floating-point noise', async () => {
    const archive = await exportArchive({
      assignments: buildReplacement('LL-1042'),
      recordings: [
        buildTrackerRecording({ id: 1 }),
        buildTrackerRecording({ id: 2, serial: 'LL-1042', startedAt: 4_000, durationS: 1 }),
      ],
    });

    expect(archive.readCsv(SAMPLES_PATH)).toMatchObject([
      { Seconds: '1', Odometer: '3', 'Player Load': '0.1', Device: 'LL-1041' },
      { Seconds: '2', Odometer: '6', 'Player Load': '0.2', Device: 'LL-1041' },
      { Seconds: '5', Odometer: '9', 'Player Load': '0.3', Device: 'LL-1042' },
    ]);
  });

  it('continues the odometer after a reboot', async () => {
    const archive = await exportArchive({
      recordings: [
        buildTrackerRecording({ id: 1, durationS: 2 }),
        buildTrackerRecording({ id: 2, durationS: 2, startedAt: 6_000 }),
      ],
    });

    expect(archive.readColumn(SAMPLES_PATH, 'Odometer')).toEqual(['3', '6', '9', '12']);
  });

  it('leaves empty what a strap that replaced a tracker cannot measure', async () => {
    const archive = await exportArchive({
      assignments: buildReplacement('strap-1'),
      recordings: [
        buildTrackerRecording({ id: 1 }),
        buildStrapRecording({ id: 2, serial: 'strap-1', startedAt: 2_000 }),
      ],
    });

    expect(archive.readCsv(SAMPLES_PATH).at(-1)).toMatchObject({
      'Heart Rate': '140',
      Velocity: '',
      Odometer: '',
      'Player Load': '',
      'Accelerations (count)': '',
    });
  });

  it('has no rows for lost live packets', async () => {
    const archive = await exportArchive({
      recordings: [buildTrackerRecording({ durationS: 4, lostSeconds: [2, 3] })],
    });

    expect(archive.readColumn(SAMPLES_PATH, 'Seconds')).toEqual(['1', '4']);
  });

  it('restores lost packets from a complete download', async () => {
    const archive = await exportArchive({
      recordings: [
        buildTrackerRecording({ durationS: 4, lostSeconds: [2, 3], isDownloaded: true }),
      ],
    });

    expect(archive.readColumn(SAMPLES_PATH, 'Seconds')).toEqual(['1', '2', '3', '4']);
  });

  it('gives each row the source of its recording', async () => {
    const archive = await exportArchive({
      recordings: [
        buildTrackerRecording({ id: 1, durationS: 1, isDownloaded: true }),
        buildTrackerRecording({ id: 2, durationS: 1, startedAt: 6_000 }),
      ],
    });

    expect(archive.readColumn(SAMPLES_PATH, 'Source')).toEqual(['download', 'live']);
  });

  it('assigns a sample on a period edge to the interval that ends there', async () => {
    const archive = await exportArchive({
      endedAt: 4_000,
      periods: [buildPeriod({ startAt: 1_000, endAt: 3_000 })],
    });

    expect(archive.readColumn(SAMPLES_PATH, 'Period Number')).toEqual(['', '1', '1', '']);
  });

  it('stops at the end of the activity when the device recorded for longer', async () => {
    const archive = await exportArchive({ endedAt: 1_500 });

    expect(archive.readColumn(SAMPLES_PATH, 'Odometer')).toEqual(['3', '4.5']);
  });
});

describe('a handover between two samples', () => {
  function exportHandover() {
    return exportArchive({
      endedAt: 4_000,
      athletes: buildSquad(['Amara Okafor', 'Jonas Weber']).athletes,
      assignments: [
        buildAssignment({ athleteId: 'athlete-1', endAt: 2_500 }),
        buildAssignment({ athleteId: 'athlete-2', startAt: 2_500 }),
      ],
    });
  }

  it("closes the first athlete's file with their totals and no readings", async () => {
    const archive = await exportHandover();

    expect(archive.readCsv(SAMPLES_PATH).at(-1)).toMatchObject({
      Seconds: '2.5',
      Odometer: '7.5',
      'Player Load': '0.25',
      Velocity: '',
      'Heart Rate': '',
    });
  });

  it("counts the second athlete's distance from the handover", async () => {
    const archive = await exportHandover();

    expect(archive.readColumn('samples/Jonas-Weber.csv', 'Odometer')).toEqual(['1.5', '4.5']);
  });
});
