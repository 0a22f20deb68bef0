import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import { languageTagSchema } from '../config/languageTag';
import type { ResponseCache, SerializedResponse } from '../services/ResponseCache';
import { sendUnavailable } from './errors';

const FALLBACK_LANGUAGE = 'en';
const ONE_MINUTE_CACHE = 'public, max-age=60';
/** A cached copy would delay a listing notification, so every read revalidates. */
export const LISTINGS_CACHE_CONTROL = 'public, no-cache';

const fxQuerySchema = z.object({ base: z.literal('USD', 'must be USD').optional() });
const newsQuerySchema = z.object({ lang: languageTagSchema.default(FALLBACK_LANGUAGE) });

export function sendCachedResponse(
  reply: FastifyReply,
  response: SerializedResponse | undefined,
  cacheControl: string,
): void {
  if (!response) {
    sendUnavailable(reply, 'No data has been fetched yet');
    return;
  }
  reply.header('etag', response.etag).header('cache-control', cacheControl);
  // A compressing proxy adds W/ before the quotes, or a suffix such as -gzip inside them.
  const unquotedEtag = response.etag.slice(1, -1);
  if (reply.request.headers['if-none-match']?.includes(unquotedEtag)) {
    reply.code(304).send();
    return;
  }
  reply.type('application/json; charset=utf-8').send(response.body);
}

export function addCachedRoutes(server: FastifyInstance, cache: ResponseCache): void {
  server.get('/listings', (_request, reply) => {
    sendCachedResponse(reply, cache.get('listings'), LISTINGS_CACHE_CONTROL);
  });

  server.get('/sentiment', (_request, reply) => {
    sendCachedResponse(reply, cache.get('sentiment'), ONE_MINUTE_CACHE);
  });

  server.get('/fx', (request, reply) => {
    fxQuerySchema.parse(request.query);
    sendCachedResponse(reply, cache.get('fx'), ONE_MINUTE_CACHE);
  });

  server.get('/news', (request, reply) => {
    const { lang } = newsQuerySchema.parse(request.query);
    const response = cache.get(`news:${lang}`) ?? cache.get(`news:${FALLBACK_LANGUAGE}`);
    sendCachedResponse(reply, response, ONE_MINUTE_CACHE);
  });
}
