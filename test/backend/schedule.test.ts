import { runJobIfDue } from '../../backend/src/jobs/scheduledJobs';
import { createTemporaryDatabase } from '../../dev/database';
import { setUpTestBackend } from './TestBackend';
import { waitUntil } from './waitUntil';

/** The longest that pg-boss accepts. */
const LONG_INTERVAL_SECONDS = 12 * 60 * 60;

const backend = setUpTestBackend();

test('runs a job once per interval across two instances', async () => {
  const secondInstance = await backend.createInstance();
  const job = {
    queueName: 'refresh-news',
    intervalSeconds: LONG_INTERVAL_SECONDS,
    runJob: jest.fn(),
  };

  await runJobIfDue(backend.context, job);
  await runJobIfDue(secondInstance.context, job);

  expect(job.runJob).toHaveBeenCalledTimes(1);
});

test('runs a failed job again in its next interval', async () => {
  const runJob = jest.fn().mockRejectedValue(new Error('Simulated failure'));

  await waitUntil(async () => {
    await runJobIfDue(backend.context, { queueName: 'refresh-news', intervalSeconds: 2, runJob });
    return runJob.mock.calls.length > 1;
  });

  expect(runJob).toHaveBeenCalledTimes(2);
});

test('checks the other exchanges while one hangs and one fails', async () => {
  let releaseResponse: () => void;
  backend.markets.binance.responseDelay = new Promise<void>(resolve => (releaseResponse = resolve));
  backend.markets.coinbase.failRequests();
  const instance = await backend.createInstance();
  const getCoverage = async () =>
    (await instance.server.inject('/listings')).json().coveredExchanges;

  instance.startJobs();
  await waitUntil(async () => (await getCoverage())?.length >= 4);
  const coveredExchanges = await getCoverage();
  releaseResponse();
  await backend.closeInstance(instance);

  expect(coveredExchanges).toEqual(['kraken', 'okx', 'bybit', 'kucoin']);
});

test('starts two instances concurrently on an empty database', async () => {
  const database = await createTemporaryDatabase();
  try {
    const instances = await Promise.all([
      backend.createInstance({ databaseUrl: database.url }),
      backend.createInstance({ databaseUrl: database.url }),
    ]);

    const responses = await Promise.all(instances.map(({ server }) => server.inject('/health')));

    expect(responses.map(response => response.statusCode)).toEqual([200, 200]);
  } finally {
    await database.drop();
  }
});
