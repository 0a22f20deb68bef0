import { DAY_MS, HOUR_MS, MINUTE_MS } from '@goldwick/market-data';
import { isRequestDue } from './requestStatus';

test.each([
  ['one hour', DAY_MS, HOUR_MS],
  ['the usual interval', 15 * MINUTE_MS, 15 * MINUTE_MS],
])('limits the retry delay to %s', (_description, intervalMs, expectedDelayMs) => {
  const status = { attemptedAt: 0, succeededAt: null, failureCount: 5000 };

  expect(isRequestDue(status, intervalMs, expectedDelayMs - 1)).toBe(false);
  expect(isRequestDue(status, intervalMs, expectedDelayMs)).toBe(true);
});

test('is due when the clock was set back before the last attempt', () => {
  const status = { attemptedAt: DAY_MS, succeededAt: DAY_MS, failureCount: 0 };

  expect(isRequestDue(status, DAY_MS, HOUR_MS)).toBe(true);
});
