import { buildSample, buildTarget } from '../../../dev/fakes/builders';
import { evaluateTarget, findEffectiveTarget } from '../targets';

it.each([
  ['min', 3_000, 2_999, 'inProgress', 99],
  ['min', 3_000, 3_000, 'met', 100],
  ['min', 3_000, 4_500, 'met', 100],
  ['min', 0, 0, 'met', 100],
  ['max', 3_000, 3_000, 'withinLimit', 100],
  ['max', 3_000, 3_001, 'exceeded', 100],
  ['max', 0, 0, 'withinLimit', 0],
  ['max', 0, 0.1, 'exceeded', 100],
])(
  'judges a %s target of %d at %d as %s, %d%%',
  (direction, value, distanceM, status, progressPct) => {
    expect(evaluateTarget(buildTarget({ direction, value }), { distanceM })).toMatchObject({
      status,
      progressPct,
    });
  },
);

it('keeps a speed target met while its bar follows the current speed', () => {
  const progress = evaluateTarget(
    buildTarget({ metric: 'speed', value: 8 }),
    { maxSpeedMs: 8.2 },
    buildSample({ speedMs: 2 }),
  );

  expect(progress).toMatchObject({ status: 'met', progressPct: 25 });
});

it('does not judge a metric that was not measured', () => {
  expect(evaluateTarget(buildTarget(), { distanceM: null })).toBeNull();
});

it.each([
  ['amara', 2_000],
  ['jonas', 3_000],
  [null, 3_000],
])('gives athlete %s the target %d', (athleteId, value) => {
  const targets = [
    buildTarget({ value: 3_000 }),
    buildTarget({ athleteId: 'amara', value: 2_000 }),
  ];

  expect(findEffectiveTarget(targets, athleteId, 'distance').value).toBe(value);
});
