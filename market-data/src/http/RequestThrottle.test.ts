import { RequestThrottle } from './RequestThrottle';

jest.useFakeTimers({ now: 1_800_000_000_000 });

let throttle: RequestThrottle;

beforeEach(() => {
  throttle = new RequestThrottle({ burstSize: 2, requestsPerSecond: 4 });
});

async function measureDelaysMs(requestCount: number) {
  const startTime = Date.now();
  const delays = Array.from({ length: requestCount }, async () => {
    await throttle.acquireToken();
    return Date.now() - startTime;
  });
  await jest.runAllTimersAsync();
  return Promise.all(delays);
}

test('starts a burst at once, and further requests at the steady rate', async () => {
  expect(await measureDelaysMs(4)).toEqual([0, 0, 250, 500]);
});

test('accumulates no more than one burst while idle', async () => {
  await measureDelaysMs(4);

  jest.advanceTimersByTime(60_000);

  expect(await measureDelaysMs(3)).toEqual([0, 0, 250]);
});

test('waits only one interval after the clock is set back by an hour', async () => {
  await measureDelaysMs(4);

  jest.setSystemTime(Date.now() - 3_600_000);

  expect(await measureDelaysMs(1)).toEqual([250]);
});
