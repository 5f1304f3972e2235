import { buildPeriod } from '../../../../dev/fakes/builders';
import { buildStrapRecording, buildTrackerRecording, exportArchive } from './exportFixtures';

const TCX_NAMESPACE = 'http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2';
const EXTENSION_NAMESPACE = 'http://www.garmin.com/xmlschemas/ActivityExtension/v2';
const PERIODS = [
  buildPeriod({ index: 1, startAt: 2_000, endAt: 4_500 }),
  buildPeriod({ index: 2, startAt: 4_500, endAt: 9_000 }),
];

async function exportTcx(options) {
  const archive = await exportArchive(options);
  return archive.readXml('tcx/Amara-Okafor.tcx');
}

function listElements(parent, name) {
  return [...parent.getElementsByTagNameNS(TCX_NAMESPACE, name)];
}

/** The name and trimmed text of each child element, in document order. */
function listChildren(element) {
  return [...element.childNodes]
    .filter((node) => node.nodeType === node.ELEMENT_NODE)
    .map((node) => [node.localName, node.textContent.trim()]);
}

function listLapValues(tcx, name) {
  return listElements(tcx, 'Lap').map((lap) => Object.fromEntries(listChildren(lap))[name]);
}

describe('a TCX file', () => {
  it('describes a run', async () => {
    const tcx = await exportTcx();

    expect(listElements(tcx, 'Activity')[0].getAttribute('Sport')).toBe('Running');
  });

  it("writes a lap's elements in schema order", async () => {
    const tcx = await exportTcx({ periods: PERIODS });

    expect(listChildren(listElements(tcx, 'Lap')[1])).toEqual([
      ['TotalTimeSeconds', '2.5'],
      ['DistanceMeters', '7.5'],
      ['MaximumSpeed', '3.5'],
      ['Calories', '0'],
      ['MaximumHeartRateBpm', '140'],
      ['Intensity', 'Active'],
      ['TriggerMethod', 'Manual'],
      ['Track', expect.any(String)],
      ['Notes', 'Period 1'],
    ]);
  });

  it("writes a trackpoint's elements in schema order", async () => {
    const tcx = await exportTcx();

    expect(listChildren(listElements(tcx, 'Trackpoint')[1])).toEqual([
      ['Time', '1970-01-01T00:00:02Z'],
      ['DistanceMeters', '6'],
      ['HeartRateBpm', '140'],
      ['Extensions', expect.any(String)],
    ]);
  });

  it('gives times in whole seconds', async () => {
    const tcx = await exportTcx({ recordings: [buildTrackerRecording({ startedAt: 639 })] });

    expect(listElements(tcx, 'Time')[0].textContent).toBe('1970-01-01T00:00:01Z');
  });

  it('writes speed in the activity extension', async () => {
    const tcx = await exportTcx();

    const [extension] = tcx.getElementsByTagNameNS(EXTENSION_NAMESPACE, 'TPX');

    expect(listChildren(extension)).toEqual([['Speed', '3']]);
  });

  it('omits from a trackpoint what a strap cannot measure', async () => {
    const tcx = await exportTcx({ recordings: [buildStrapRecording()] });

    expect(listChildren(listElements(tcx, 'Trackpoint')[0])).toEqual([
      ['Time', '1970-01-01T00:00:01Z'],
      ['HeartRateBpm', '140'],
    ]);
  });

  it('keeps every trackpoint of a lap that spans many chunks', async () => {
    const tcx = await exportTcx({
      endedAt: 1_001_000,
      recordings: [buildTrackerRecording({ durationS: 1_001 })],
    });

    expect(listElements(tcx, 'Trackpoint').length).toBe(1_001);
  });
});

describe('TCX laps', () => {
  it('start with the activity and in the second of each period edge', async () => {
    const tcx = await exportTcx({ periods: PERIODS });

    const startTimes = listElements(tcx, 'Lap').map((lap) => lap.getAttribute('StartTime'));

    expect(startTimes.map(Date.parse)).toEqual([0, 2_000, 4_000, 9_000]);
  });

  it('contain the samples of their interval', async () => {
    const tcx = await exportTcx({ periods: PERIODS });

    const secondsByLap = listElements(tcx, 'Lap').map((lap) =>
      listElements(lap, 'Time').map(({ textContent }) => Date.parse(textContent) / 1000),
    );

    expect(secondsByLap).toEqual([[1, 2], [3, 4], [5, 6, 7, 8, 9], [10]]);
  });

  it('are resting outside periods', async () => {
    const tcx = await exportTcx({ periods: PERIODS });

    expect(listLapValues(tcx, 'Intensity')).toEqual(['Resting', 'Active', 'Active', 'Resting']);
  });

  it('are one active lap for an activity without periods', async () => {
    const tcx = await exportTcx();

    expect(listLapValues(tcx, 'Intensity')).toEqual(['Active']);
  });

  it('have no Track without samples, since the schema forbids an empty one', async () => {
    const tcx = await exportTcx({
      periods: PERIODS,
      recordings: [buildTrackerRecording({ lostSeconds: [3, 4] })],
    });

    const trackCounts = listElements(tcx, 'Lap').map((lap) => listElements(lap, 'Track').length);

    expect(trackCounts).toEqual([1, 0, 1, 1]);
  });

  it.each(['</Track>', '4 < 5 & "6"', '&amp;', ']]>', '前半 ⚽️🏃'])(
    'keep the period name %s as text',
    async (name) => {
      const tcx = await exportTcx({ periods: [buildPeriod({ name, endAt: 10_000 })] });

      expect(listLapValues(tcx, 'Notes')).toEqual([name]);
    },
  );

  it('drop the characters of a period name that XML forbids', async () => {
    const name = 'a\u0000b\u001Bc\uFFFFd\uD83Ce';

    const tcx = await exportTcx({ periods: [buildPeriod({ name, endAt: 10_000 })] });

    expect(listLapValues(tcx, 'Notes')).toEqual(['abcde']);
  });
});
