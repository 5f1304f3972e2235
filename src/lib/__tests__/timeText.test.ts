import { buildActivity } from '../../../dev/fakes/builders';
import { formatDuration, formatRelativeDay } from '../timeText';
import { computeWeekStats } from '../weekStats';

it.each([
  [252_999, '04:12'],
  [3_852_000, '1:04:12'],
  [-5_000, '00:00'],
])('formats %d ms as %s', (durationMs, text) => {
  expect(formatDuration(durationMs)).toBe(text);
});

it('changes the day at local midnight', () => {
  expect(
    formatRelativeDay(
      new Date(2027, 0, 8, 23, 30).getTime(),
      new Date(2027, 0, 9, 0, 30).getTime(),
    ),
  ).toBe('Yesterday');
});

it('starts the week at local midnight on Monday', () => {
  const activities = [new Date(2027, 0, 3, 23), new Date(2027, 0, 4, 0)].map((date) =>
    buildActivity({ startedAt: date.getTime(), endedAt: date.getTime() + 60_000 }),
  );

  expect(computeWeekStats(activities, new Date(2027, 0, 9).getTime())).toEqual({
    activityCount: 1,
    durationMs: 60_000,
  });
});
