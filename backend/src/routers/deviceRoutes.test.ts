import { FakePushGateway } from '../../../dev/FakePushGateway';
import { addRoutes } from './addRoutes';
import { createServer } from './createServer';

/** Returns a server whose client 192.0.2.1 has used its 60 requests of this minute. */
async function createExhaustedServer(trustedProxies: string[] = []) {
  const server = createServer({ logLevel: 'silent', trustedProxies });
  const deviceRegistry = new FakePushGateway();
  addRoutes(server, { responseCache: new Map(), deviceRegistry, checkHealth: async () => {} });
  const registerFrom = (address: string) =>
    server.inject({
      method: 'POST',
      url: '/devices/register',
      headers: { 'x-forwarded-for': address },
      payload: { token: 'token-1', exchanges: ['okx'] },
    });
  for (let requestCount = 0; requestCount < 60; requestCount += 1) {
    expect((await registerFrom('192.0.2.1')).statusCode).toBe(204);
  }
  return { server, registerFrom };
}

test('answers the 61st registration of a minute with 429 and Retry-After', async () => {
  const { registerFrom } = await createExhaustedServer();

  const response = await registerFrom('192.0.2.1');

  expect(response.statusCode).toBe(429);
  expect(response.headers).toHaveProperty('retry-after');
});

test('does not rate-limit other routes', async () => {
  const { server } = await createExhaustedServer();

  expect((await server.inject('/health')).statusCode).toBe(200);
});

test('limits each client behind a trusted proxy separately', async () => {
  const { registerFrom } = await createExhaustedServer(['127.0.0.1']);

  expect((await registerFrom('192.0.2.2')).statusCode).toBe(204);
});

test('ignores X-Forwarded-For without a trusted proxy', async () => {
  const { registerFrom } = await createExhaustedServer();

  expect((await registerFrom('192.0.2.2')).statusCode).toBe(429);
});
