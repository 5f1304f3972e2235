import { getBackoffDelayMs } from '../backoff';

const OPTIONS = { initialDelayMs: 500, maxDelayMs: 3_000 };

it('doubles the delay from the initial one', () => {
  const delaysMs = [1, 2, 3].map((attemptCount) => getBackoffDelayMs(attemptCount, OPTIONS));

  expect(delaysMs).toEqual([500, 1_000, 2_000]);
});

it.each([4, 5_000])('caps the delay at attempt %i', (attemptCount) => {
  expect(getBackoffDelayMs(attemptCount, OPTIONS)).toBe(3_000);
});
