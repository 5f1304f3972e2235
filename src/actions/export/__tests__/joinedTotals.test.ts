import fc from 'fast-check';

import { buildAssignment, buildPeriod } from '../../../../dev/fakes/builders';
import { buildSeries } from '../../../lib/sampleSeries';
import { listSegments } from '../../../lib/segments';
import { computeTotals } from '../../../lib/totals';
import { buildTrackerRecording, exportArchive } from './exportFixtures';

const SAMPLES_PATH = 'samples/Amara-Okafor.csv';
const PARAMETERS = { seed: 6, numRuns: 60 };
const ENDED_AT = 29_750;

/** Consecutive windows from 0 to ENDED_AT, with edges on and between sample times. */
const windowsArbitrary = fc
  .uniqueArray(fc.integer({ min: 1, max: ENDED_AT / 125 - 1 }), { maxLength: 4 })
  .map((steps) => steps.map((step) => step * 125).sort((first, second) => first - second))
  .map((edges) =>
    [0, ...edges].map((startAt, index) => ({ startAt, endAt: edges[index] ?? ENDED_AT })),
  );

const trackerArbitrary = fc.record({
  speedMs: fc.integer({ min: 1, max: 85 }).map((speed) => speed / 10),
  lostSeconds: fc.array(fc.integer({ min: 1, max: 30 }), { maxLength: 25, size: 'max' }),
});

/** One athlete alternates between two trackers that lose packets. */
const activityArbitrary = fc
  .tuple(fc.tuple(trackerArbitrary, trackerArbitrary), windowsArbitrary, windowsArbitrary)
  .map(([trackers, assignmentWindows, periodWindows]) => ({
    endedAt: ENDED_AT,
    recordings: trackers.map((tracker, index) =>
      buildTrackerRecording({ ...tracker, id: index + 1, serial: `LL-${index}`, durationS: 31 }),
    ),
    assignments: assignmentWindows.map((window, index) =>
      buildAssignment({ ...window, serial: `LL-${index % 2}` }),
    ),
    periods: periodWindows
      .filter((_, index) => index % 2 === 1)
      .map((window, index) => buildPeriod({ ...window, index: index + 1 })),
  }));

function assertExportProperty(assertArchive) {
  const property = fc.asyncProperty(activityArbitrary, async (activity) => {
    assertArchive(await exportArchive(activity), activity);
  });
  return fc.assert(property, PARAMETERS);
}

function computeAppTotals({ recordings, assignments }) {
  const seriesByRecordingId = Object.fromEntries(
    recordings.map(({ recording, liveSamples }) => [recording.id, buildSeries(liveSamples)]),
  );
  const segments = listSegments(
    recordings.map(({ recording }) => recording),
    assignments,
    seriesByRecordingId,
  );
  return computeTotals(segments, { startAt: 0, endAt: ENDED_AT });
}

describe('with any device changes, lost packets and periods', () => {
  it("the summary's distance is the app's, to two decimals", () =>
    assertExportProperty((archive, activity) => {
      const [distanceM] = archive.readColumn('summary.csv', 'Distance (m)');

      const errorM = Math.abs(Number(distanceM) - computeAppTotals(activity).distanceM);

      expect(errorM).toBeLessThan(0.0051);
    }));

  it("the counters end at the summary's totals", () =>
    assertExportProperty((archive) => {
      const [totals] = archive.readCsv('summary.csv');

      expect(archive.readCsv(SAMPLES_PATH).at(-1)).toMatchObject({
        Odometer: totals['Distance (m)'],
        'Player Load': totals['Player Load (AU)'],
      });
    }));

  it.each(['Seconds', 'Odometer'])('%s increases with every row', (header) =>
    assertExportProperty((archive) => {
      const values = archive.readColumn(SAMPLES_PATH, header).map(Number);

      expect(values).toEqual([...new Set(values)].sort((first, second) => first - second));
    }),
  );

  it('the TCX file has one trackpoint for each CSV row', () =>
    assertExportProperty((archive) => {
      const tcx = archive.readXml('tcx/Amara-Okafor.tcx');

      const distances = [...tcx.getElementsByTagName('Trackpoint')].map(
        (trackpoint) => trackpoint.getElementsByTagName('DistanceMeters')[0].textContent,
      );

      expect(distances).toEqual(archive.readColumn(SAMPLES_PATH, 'Odometer'));
    }));
});
