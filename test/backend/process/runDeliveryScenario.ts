import { join } from 'node:path';
import { json as readJson } from 'node:stream/consumers';
import { createBackend } from '../../../backend/src/createBackend';
import { checkListings } from '../../../backend/src/services/checkListings';
import { DevEnvironment } from '../../../dev/backend/DevEnvironment';
import { createTemporaryDatabase } from '../../../dev/database';
import type { FakePushGateway } from '../../../dev/FakePushGateway';
import { startExchangeSimulator } from '../../../dev/simulator/startExchangeSimulator';
import { TaskCoordinator } from '../../../mobile/src/store/TaskCoordinator';
import { startHttpServer } from '../startHttpServer';
import { BackendProcess } from './BackendProcess';
import { startDatabaseProxy } from './startDatabaseProxy';

const TOKENS = Array.from({ length: 1000 }, (_item, index) => `device-token-${index}`);
const CALL_COUNT_BEFORE_PAUSE = 100;

/** Startup is CPU-bound, so concurrent scenarios start one at a time. */
const startupCoordinator = new TaskCoordinator();

export type DeliveryScenario = {
  backend: BackendProcess;
  gateway: FakePushGateway;
  databaseProxy: Awaited<ReturnType<typeof startDatabaseProxy>>;
  /** Lets the gateway answer the sends that it holds, and all later ones. */
  resumeGateway(): void;
  /** Resumes without answering or delivering the held sends. */
  discardHeldSends(): void;
  startBackend(): BackendProcess;
  countNotifiedDevices(): number;
};

async function seedDatabase(databaseUrl: string, { upstreams, getTime }: DevEnvironment) {
  const { context, close } = await createBackend({
    databaseUrl,
    upstreams,
    getTime,
    newsFeeds: [],
    pushGateway: null,
    logLevel: 'silent',
    trustedProxies: [],
  });
  await checkListings(context, 'binance');
  const devices = TOKENS.map(token => ({ token, exchanges: ['binance' as const] }));
  await context.db.insertInto('devices').values(devices).execute();
  await close();
}

/**
 * Starts a backend process that detects a listing with 1,000 subscribers, and calls `runTest`
 * mid-delivery: the gateway has accepted 100 pushes and holds the others unanswered.
 */
export async function runDeliveryScenario(runTest: (scenario: DeliveryScenario) => Promise<void>) {
  const database = await createTemporaryDatabase();
  const databaseProxy = await startDatabaseProxy(database.url);
  const simulator = await startExchangeSimulator();
  const environment = new DevEnvironment(simulator.url);
  const gateway = environment.pushGateway;
  const backends: BackendProcess[] = [];
  const notifiedTokens = new Set<string>();
  const heldCalls: (() => void)[] = [];
  let isResumed = false;

  const gatewayServer = await startHttpServer(async (request, response) => {
    try {
      const call = (await readJson(request)) as { method: string; parameters: unknown[] };
      if (!isResumed && gateway.calls.length >= CALL_COUNT_BEFORE_PAUSE) {
        await new Promise<void>(resolve => heldCalls.push(resolve));
      }
      response.end(JSON.stringify({ result: await gateway[call.method](...call.parameters) }));
    } catch (error) {
      response.end(JSON.stringify({ error: error.message }));
    }
  });

  function startBackend() {
    const backend = new BackendProcess(join(__dirname, 'entryWithGateway.ts'), simulator.url, {
      DATABASE_URL: databaseProxy.url,
      GATEWAY_URL: gatewayServer.url,
      LOG_LEVEL: 'debug',
    });
    backends.push(backend);
    return backend;
  }

  async function startDelivery() {
    await seedDatabase(database.url, environment);
    simulator.listToken('binance', 'ZZZ');
    const backend = startBackend();
    await backend.waitForStartupStep(() => heldCalls.length > 0);
    return backend;
  }

  try {
    await runTest({
      backend: await startupCoordinator.runExclusive('startup', startDelivery),
      gateway,
      databaseProxy,
      startBackend,
      resumeGateway() {
        isResumed = true;
        heldCalls.forEach(releaseCall => releaseCall());
      },
      discardHeldSends() {
        isResumed = true;
      },
      countNotifiedDevices() {
        const newTokens = TOKENS.filter(token => gateway.takeMessages(token).length > 0);
        newTokens.forEach(token => notifiedTokens.add(token));
        return notifiedTokens.size;
      },
    });
  } finally {
    await Promise.all(backends.map(backend => backend.sendSignal('SIGKILL')));
    gatewayServer.close();
    databaseProxy.close();
    await simulator.close();
    await database.drop();
  }
}
