import { SECOND_MS } from '@goldwick/market-data';
import Fastify, { type FastifyInstance, type LogLevel } from 'fastify';
import { handleError } from './errors';

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export type ServerOptions = { logLevel: LogLevel; trustedProxies: string[] };

export function createServer({ logLevel, trustedProxies }: ServerOptions): FastifyInstance {
  const server = Fastify({
    logger: { level: logLevel },
    trustProxy: trustedProxies.length > 0 ? trustedProxies : false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  server.setErrorHandler(handleError);
  return server;
}
