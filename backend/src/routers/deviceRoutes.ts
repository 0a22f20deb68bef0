import rateLimit from '@fastify/rate-limit';
import { EXCHANGE_IDS, exchangeIdSchema, MINUTE_MS } from '@goldwick/market-data';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { DeviceRegistry } from '../services/PushGateway';

const MAX_REQUESTS_PER_MINUTE = 60;
/** Keeps a token below the size limit of a PostgreSQL B-tree index row. */
const MAX_TOKEN_LENGTH = 2048;

const unregistrationSchema = z.object({
  token: z
    .string()
    .max(MAX_TOKEN_LENGTH)
    .regex(/^[!-~]+$/, 'must be printable ASCII without spaces'),
});

const registrationSchema = unregistrationSchema.extend({
  exchanges: z.array(exchangeIdSchema).min(1).max(EXCHANGE_IDS.length),
});

/** Tokens travel in request bodies, so that no access log records them. */
export function addDeviceRoutes(server: FastifyInstance, registry: DeviceRegistry): void {
  server.register(async rateLimitedScope => {
    await rateLimitedScope.register(rateLimit, {
      max: MAX_REQUESTS_PER_MINUTE,
      timeWindow: MINUTE_MS,
    });

    rateLimitedScope.post('/devices/register', async (request, reply) => {
      const { token, exchanges } = registrationSchema.parse(request.body);
      await registry.registerDevice(token, exchanges);
      return reply.code(204).send();
    });

    rateLimitedScope.post('/devices/unregister', async (request, reply) => {
      const { token } = unregistrationSchema.parse(request.body);
      await registry.unregister(token);
      return reply.code(204).send();
    });
  });
}
