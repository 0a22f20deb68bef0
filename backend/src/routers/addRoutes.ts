import type { FastifyInstance } from 'fastify';
import type { DeviceRegistry } from '../services/PushGateway';
import type { ResponseCache } from '../services/ResponseCache';
import { addCachedRoutes } from './cachedRoutes';
import { addDeviceRoutes } from './deviceRoutes';

type RouteServices = {
  responseCache: ResponseCache;
  /** Null turns the registration routes off. */
  deviceRegistry: DeviceRegistry | null;
  /** Rejects while the instance is unhealthy. */
  checkHealth(): Promise<void>;
};

export function addRoutes(server: FastifyInstance, services: RouteServices): void {
  server.get('/health', async (_request, reply) => {
    await services.checkHealth();
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });
  addCachedRoutes(server, services.responseCache);
  if (services.deviceRegistry) {
    addDeviceRoutes(server, services.deviceRegistry);
  }
}
