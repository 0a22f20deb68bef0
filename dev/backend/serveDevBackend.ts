import cors from '@fastify/cors';
import { listingsResponseSchema, type Listing } from '@goldwick/market-data';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { LISTINGS_CACHE_CONTROL, sendCachedResponse } from '../../backend/src/routers/cachedRoutes';
import { sendUnavailable } from '../../backend/src/routers/errors';
import { serializeResponse, type ResponseCache } from '../../backend/src/services/ResponseCache';
import { addPushMessagesRoute } from '../push/addPushMessagesRoute';
import { BACKEND_ROUTES, type BackendControls, type BackendRoute } from './BackendControls';
import type { DevBackend } from './DevBackend';
import type { DevEnvironment } from './DevEnvironment';
import { createSampleListings } from './sampleListings';

/** The part that the fake and the real backend implement differently. */
export type BackendImplementation = Pick<BackendControls, 'checkListings' | 'refreshMarketData'> & {
  /** Has the production routes and is not listening yet. */
  server: FastifyInstance;
  responseCache: ResponseCache;
  /** Adds `listings` to the feed without a push. */
  storeListings(listings: Listing[]): Promise<void>;
};

type Overrides = {
  isFeedEnabled: boolean;
  isCoverageEnabled: boolean;
  routeFailures: Partial<Record<BackendRoute, boolean>>;
};

function createControls(
  { checkListings, refreshMarketData, storeListings }: BackendImplementation,
  environment: DevEnvironment,
  overrides: Overrides,
): BackendControls {
  return {
    checkListings,
    refreshMarketData,
    async injectListing(listing) {
      await storeListings([listing]);
      environment.pushGateway.injectListing(listing);
    },
    async seedSampleListings() {
      await storeListings(await createSampleListings(environment));
    },
    setPushEnabled(isEnabled) {
      environment.pushGateway.isDeliveryEnabled = isEnabled;
    },
    setFeedEnabled(isEnabled) {
      overrides.isFeedEnabled = isEnabled;
    },
    setCoverageEnabled(isEnabled) {
      overrides.isCoverageEnabled = isEnabled;
    },
    setRouteFailure(route, isFailing) {
      overrides.routeFailures[route] = isFailing;
    },
    async setClockOffset(offsetMs) {
      environment.clockOffsetMs = offsetMs;
      await Promise.all([checkListings(), refreshMarketData()]);
    },
  };
}

function addOverrideHook(
  { server, responseCache }: BackendImplementation,
  overrides: Overrides,
): void {
  server.addHook('preHandler', (request, reply, done) => {
    const { isFeedEnabled, isCoverageEnabled, routeFailures } = overrides;
    const route = BACKEND_ROUTES.find(name => request.url.startsWith(`/${name}`));
    const cachedFeed = responseCache.get('listings');
    if (route && routeFailures[route]) {
      sendUnavailable(reply, `Simulated failure of /${route}`);
    } else if (route === 'listings' && cachedFeed && !(isFeedEnabled && isCoverageEnabled)) {
      const feed = listingsResponseSchema.parse(JSON.parse(cachedFeed.body.toString()));
      const response = serializeResponse({
        listings: isFeedEnabled ? feed.listings : [],
        coveredExchanges: isCoverageEnabled ? feed.coveredExchanges : [],
      });
      sendCachedResponse(reply, response, LISTINGS_CACHE_CONTROL);
    } else {
      done();
    }
  });
}

function addBrowserSupport(server: FastifyInstance): void {
  server.register(cors, { exposedHeaders: ['ETag'] });
  // A response in the browser's cache would hide the effect of a control for a minute.
  server.addHook('onSend', async (request, reply) => {
    if (request.headers.origin) {
      reply.header('cache-control', 'no-store');
    }
  });
}

/** Adds CORS, the controls and push collection to `implementation`, and listens on loopback. */
export async function serveDevBackend(
  implementation: BackendImplementation,
  environment: DevEnvironment,
  port: number,
): Promise<DevBackend> {
  const { server } = implementation;
  const { pushGateway } = environment;
  const overrides: Overrides = { isFeedEnabled: true, isCoverageEnabled: true, routeFailures: {} };
  const controls = createControls(implementation, environment, overrides);

  addBrowserSupport(server);
  addOverrideHook(implementation, overrides);
  addPushMessagesRoute(server, pushGateway);
  for (const [name, control] of Object.entries(controls)) {
    server.post(`/dev/control/${name}`, async (request, reply) => {
      await control(...z.array(z.unknown()).parse(request.body));
      return reply.code(204).send();
    });
  }

  const url = await server.listen({ host: '127.0.0.1', port });
  return { ...controls, url, pushGateway, close: () => server.close() };
}
