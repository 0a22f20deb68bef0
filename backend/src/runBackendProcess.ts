import { once } from 'node:events';
import { SECOND_MS } from '@goldwick/market-data';
import { loadConfig } from './config/loadConfig';
import { createBackend } from './createBackend';
import { describeError } from './describeError';
import { enforceTimeout } from './enforceTimeout';
import type { PushGateway } from './services/PushGateway';
import { createUpstreams } from './services/Upstreams';

const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

async function serveUntilSignal(pushGateway: PushGateway | null): Promise<void> {
  const { host, port, exchangeBaseUrls, ...config } = loadConfig(process.env);
  const upstreams = createUpstreams(exchangeBaseUrls);
  const backend = await createBackend({ ...config, upstreams, pushGateway, getTime: Date.now });
  const shutdownSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await backend.server.listen({ host, port });
  backend.startJobs();

  const [signal] = await shutdownSignal;
  backend.server.log.info({ signal }, 'Shutting down');
  await enforceTimeout(backend.close(), SHUTDOWN_TIMEOUT_MS, 'Shutdown');
}

/** Runs until SIGINT or SIGTERM. A failure to start or stop prints one line and exits with code 1. */
export function runBackendProcess({ pushGateway }: { pushGateway: PushGateway | null }): void {
  serveUntilSignal(pushGateway).catch(error => {
    console.error(describeError(error));
    process.exit(1);
  });
}
