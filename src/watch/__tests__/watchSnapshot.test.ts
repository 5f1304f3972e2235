import {
  buildActivity,
  buildAssignment,
  buildPeriod,
  buildRecording,
  buildSample,
  buildTarget,
} from '../../../dev/fakes/builders';
import { listParticipants } from '../../lib/participants';
import { buildSeries } from '../../lib/sampleSeries';
import { buildWatchSnapshot } from '../watchSnapshot';
import { computeReading } from '../wearerReading';

const NOW = 965_000;
const SAMPLES = [
  buildSample({ ts: 1_000, speedMs: 5.5, peakSpeedMs: 5.7, hrBpm: 171, distanceM: 5 }),
  buildSample({ ts: NOW, speedMs: 5.2, peakSpeedMs: 5.3, hrBpm: 158, distanceM: 1_640 }),
];

function buildInput({ samples = SAMPLES, lastPacketAt = NOW, ...activityFields } = {}) {
  const assignments = [buildAssignment()];
  const activity = buildActivity({
    endedAt: null,
    assignments,
    recordings: [buildRecording()],
    ...activityFields,
  });
  const reading = computeReading(
    { activity, participant: listParticipants(assignments)[0] },
    {
      seriesByRecordingId: { 1: buildSeries(samples) },
      linksBySerial: { 'LL-1041': { lastPacketAt } },
      now: NOW,
    },
  );
  return {
    launchId: '00000000-0000-4000-8000-000000000001',
    sequenceNumber: 100_000,
    now: NOW,
    format: { units: 'metric', locale: 'en-GB' },
    metrics: ['distance', 'speed', 'heartRate'],
    athleteName: 'Tom Hale',
    reading,
  };
}

function listValues({ metrics }) {
  return metrics.map(({ label, valueText, unit }) => `${label} ${valueText} ${unit}`.trimEnd());
}

it('formats the chosen metrics in order', () => {
  expect(listValues(buildWatchSnapshot(buildInput()))).toEqual([
    'Distance 1,640 m',
    'Speed 5.2 m/s',
    'Heart rate 158 bpm',
  ]);
});

it('follows the units and the locale', () => {
  const input = { ...buildInput(), format: { units: 'imperial', locale: 'de-DE' } };

  expect(listValues(buildWatchSnapshot(input))).toEqual([
    'Distance 1.794 yd',
    'Speed 11,6 mph',
    'Heart rate 158 bpm',
  ]);
});

it('formats the update time in the phone’s time zone', () => {
  expect(buildWatchSnapshot(buildInput()).updatedAtText).toBe('19:16:05');
});

it('shows the open period and its clock', () => {
  const periods = [buildPeriod({ name: 'Tempo runs', startAt: 600_000, endAt: null })];

  expect(buildWatchSnapshot(buildInput({ periods }))).toMatchObject({
    periodName: 'Tempo runs',
    periodClockText: '06:05',
  });
});

it('shows the activity and its clock between periods', () => {
  expect(buildWatchSnapshot(buildInput({ periods: [buildPeriod()] }))).toMatchObject({
    periodName: 'Top-up runs',
    periodClockText: '16:05',
  });
});

it('shows a dash and no progress for a metric that the device cannot measure', () => {
  const input = buildInput({
    samples: [buildSample({ distanceM: null })],
    targets: [buildTarget()],
  });

  expect(buildWatchSnapshot(input).metrics[0]).toEqual({
    label: 'Distance',
    valueText: '—',
    unit: '',
  });
});

it('measures progress against the individual target', () => {
  const targets = [buildTarget(), buildTarget({ athleteId: 'athlete-1', value: 2_000 })];

  expect(buildWatchSnapshot(buildInput({ targets })).metrics[0].target).toEqual({
    progressPct: 82,
    status: 'inProgress',
    statusText: '82% of target',
  });
});

it('keeps a speed limit exceeded after the athlete slows down', () => {
  const targets = [buildTarget({ metric: 'speed', direction: 'max', value: 5.6 })];

  expect(buildWatchSnapshot(buildInput({ targets })).metrics[1].target).toEqual({
    progressPct: 92,
    status: 'exceeded',
    statusText: 'Over limit',
  });
});

it('keeps totals and hides instantaneous values without a signal', () => {
  const snapshot = buildWatchSnapshot(buildInput({ lastPacketAt: NOW - 5_000 }));

  expect(listValues(snapshot)).toEqual(['Distance 1,640 m', 'Speed —', 'Heart rate —']);
});

it('shows totals and peaks after the activity ends', () => {
  const snapshot = buildWatchSnapshot(buildInput({ endedAt: NOW }));

  expect(listValues(snapshot)).toEqual(['Distance 1,640 m', 'Top speed 5.7 m/s', 'Max HR 171 bpm']);
});

it('stays under 1 kB with the longest names, three targets and an alert', () => {
  const metrics = ['highSpeedDistance', 'playerLoad', 'accelerations'];
  const targets = metrics.map((metric) =>
    buildTarget({ metric, direction: 'max', value: 999_999 }),
  );
  const samples = [buildSample({ hsDistanceM: 999_999, playerLoad: 999_999, accelCount: 999_999 })];

  const snapshot = buildWatchSnapshot({
    ...buildInput({ name: '🏃'.repeat(60), samples, targets }),
    athleteName: '🏃'.repeat(40),
    metrics,
    crossing: { id: 1_000, status: 'exceeded', target: targets[0] },
  });

  expect(Buffer.byteLength(JSON.stringify(snapshot))).toBeLessThan(1_000);
});
