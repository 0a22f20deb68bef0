import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { FakePushGateway } from '../FakePushGateway';
import { LONG_POLL_DURATION_MS, PUSH_MESSAGES_PATH } from './longPoll';

const requestSchema = z.object({ token: z.string() });

export function addPushMessagesRoute(server: FastifyInstance, gateway: FakePushGateway): void {
  server.post(PUSH_MESSAGES_PATH, async request => {
    const { token } = requestSchema.parse(request.body);
    await gateway.waitForMessage(token, LONG_POLL_DURATION_MS);
    // The messages of a receiver that disconnected stay queued for its next request.
    return request.socket.destroyed ? [] : gateway.takeMessages(token);
  });

  // An open long poll would otherwise delay `server.close()`.
  server.addHook('preClose', async () => server.server.closeAllConnections());
}
