import { processNextJob } from '../../backend/src/jobs/processNextJob';
import {
  deliverPushBatch,
  PUSH_QUEUE_NAME,
  type PushBatch,
} from '../../backend/src/services/pushDelivery';
import { setUpTestBackend } from './TestBackend';
import { waitUntil } from './waitUntil';

const backend = setUpTestBackend();

/** Returns false when no batch is due. */
function deliverNextBatch(overrides: Partial<PushBatch> = {}) {
  return processNextJob<PushBatch>(backend.context, PUSH_QUEUE_NAME, batch =>
    deliverPushBatch(backend.context, backend.pushGateway, { ...batch, ...overrides }),
  );
}

function listSentTokens() {
  return backend.pushGateway.calls.filter(call => call.method === 'send').map(call => call.token);
}

test('pushes only to subscribers of the exchange', async () => {
  await backend.registerDevice('subscriber', ['okx', 'binance']);
  await backend.registerDevice('other', ['okx']);
  await backend.detectTokens('ZZZ');

  await deliverNextBatch();

  expect(listSentTokens()).toEqual(['subscriber']);
});

test('replaces the subscriptions of a device that registers again', async () => {
  await backend.registerDevice('token-1', ['binance']);
  await backend.registerDevice('token-1', ['okx']);

  await backend.detectTokens('ZZZ');

  expect(await deliverNextBatch()).toBe(false);
});

test('sends the listings of one check in one message', async () => {
  await backend.registerDevice('token-1');
  await backend.detectTokens('WWW', 'XXX', 'YYY', 'ZZZ');

  await deliverNextBatch();

  expect(backend.pushGateway.takeMessages('token-1')).toMatchObject([
    { listings: [{ base: 'WWW' }, { base: 'XXX' }, { base: 'YYY' }, { base: 'ZZZ' }] },
  ]);
});

test('reaches each of 501 devices once in three batches', async () => {
  const tokens = Array.from({ length: 501 }, (_item, index) => `token-${index}`);
  const rows = tokens.map(token => ({ token, exchanges: ['binance' as const] }));
  await backend.context.db.insertInto('devices').values(rows).execute();
  await backend.detectTokens('ZZZ');

  let batchCount = 0;
  while (await deliverNextBatch()) {
    batchCount += 1;
  }

  expect(batchCount).toBe(3);
  expect(listSentTokens().sort()).toEqual(tokens.sort());
});

test('skips a device that unregistered after the listing was recorded', async () => {
  await backend.registerDevice('token-1');
  await backend.registerDevice('token-2');
  await backend.detectTokens('ZZZ');

  await backend.sendPost('/devices/unregister', { token: 'token-1' });
  await deliverNextBatch();

  expect(listSentTokens()).toEqual(['token-2']);
});

test('deletes a device whose token the gateway rejects', async () => {
  await backend.registerDevice('valid');
  await backend.registerDevice('expired');
  backend.pushGateway.rejectedTokens.add('expired');
  await backend.detectTokens('ZZZ');

  await deliverNextBatch();

  const devices = await backend.context.db.selectFrom('devices').select('token').execute();
  expect(devices).toEqual([{ token: 'valid' }]);
});

test('retries only the device whose send failed', async () => {
  await backend.registerDevice('token-1');
  await backend.registerDevice('token-2');
  await backend.detectTokens('ZZZ');
  jest.spyOn(backend.pushGateway, 'send').mockRejectedValueOnce(new Error('Simulated failure'));

  await deliverNextBatch();
  await waitUntil(deliverNextBatch);

  expect(backend.pushGateway.takeMessages('token-1')).toHaveLength(1);
  expect(backend.pushGateway.takeMessages('token-2')).toHaveLength(1);
});

test('abandons a batch after its 40th retry', async () => {
  await backend.registerDevice('token-1');
  await backend.detectTokens('ZZZ');
  backend.pushGateway.isAvailable = false;

  await deliverNextBatch({ retryCount: 40 });

  expect(await backend.context.jobQueue.getQueueSize(PUSH_QUEUE_NAME)).toBe(0);
});

test('answers a registration with 503 while the gateway is down', async () => {
  backend.pushGateway.isAvailable = false;

  const response = await backend.registerDevice('token-1');

  expect(response.statusCode).toBe(503);
});

test('has no registration route without a gateway', async () => {
  backend.instance = await backend.createInstance({ pushGateway: null });

  const response = await backend.registerDevice('token-1');

  expect(response.statusCode).toBe(404);
});
