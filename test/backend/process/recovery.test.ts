// Each test has its own database and process. Those that wait on real time run concurrently.
import { setTimeout as sleep } from 'node:timers/promises';
import { createBackendClient } from '../../../mobile/src/api/createBackendClient';
import { waitUntil } from '../waitUntil';
import { runDeliveryScenario, type DeliveryScenario } from './runDeliveryScenario';

const OUTAGE_DURATION_MS = 30_000;
const DELIVERY_DEADLINE_MS = 90_000;

jest.setTimeout(300_000);

/** Resolves to the time from `faultTime` until all 1,000 devices have the push. */
async function measureRecoveryMs(scenario: DeliveryScenario, faultTime: number) {
  await waitUntil(() => scenario.countNotifiedDevices() === 1000, DELIVERY_DEADLINE_MS);
  return Date.now() - faultTime;
}

test.concurrent('delivers every push within 90 s of a SIGKILL during delivery', () =>
  runDeliveryScenario(async scenario => {
    const faultTime = Date.now();
    await scenario.backend.sendSignal('SIGKILL');
    scenario.discardHeldSends();

    scenario.startBackend();

    expect(await measureRecoveryMs(scenario, faultTime)).toBeLessThan(DELIVERY_DEADLINE_MS);
  }),
);

test.concurrent('survives a 30 s database outage and delivers every push within 90 s', () =>
  runDeliveryScenario(async scenario => {
    const faultTime = Date.now();
    scenario.databaseProxy.startOutage();
    scenario.resumeGateway();

    await sleep(OUTAGE_DURATION_MS);
    scenario.databaseProxy.endOutage();

    expect(await measureRecoveryMs(scenario, faultTime)).toBeLessThan(DELIVERY_DEADLINE_MS);
    expect(scenario.backend.isRunning).toBe(true);
  }),
);

test.concurrent('delivers every push within 90 s after its database connections stall', () =>
  runDeliveryScenario(async scenario => {
    const faultTime = Date.now();
    scenario.databaseProxy.stallConnections();

    scenario.resumeGateway();

    expect(await measureRecoveryMs(scenario, faultTime)).toBeLessThan(DELIVERY_DEADLINE_MS);
  }),
);

test.concurrent('survives a 30 s gateway outage and delivers every push within 90 s', () =>
  runDeliveryScenario(async scenario => {
    const faultTime = Date.now();
    scenario.gateway.isAvailable = false;
    scenario.resumeGateway();

    await sleep(OUTAGE_DURATION_MS);
    scenario.gateway.isAvailable = true;

    expect(await measureRecoveryMs(scenario, faultTime)).toBeLessThan(DELIVERY_DEADLINE_MS);
    expect(scenario.backend.isRunning).toBe(true);
  }),
);

test('finishes its batches on SIGTERM, so that a restart repeats no push', () =>
  runDeliveryScenario(async scenario => {
    const exitCode = scenario.backend.sendSignal('SIGTERM');
    await waitUntil(() => scenario.backend.output.includes('Shutting down'));
    scenario.resumeGateway();
    expect(await exitCode).toBe(0);

    scenario.startBackend();
    await waitUntil(() => scenario.countNotifiedDevices() === 1000, DELIVERY_DEADLINE_MS);

    expect(scenario.gateway.calls).toHaveLength(1000);
  }));

test('fails its health check but serves cached routes during a database outage', () =>
  runDeliveryScenario(async ({ backend, databaseProxy }) => {
    const url = await backend.waitForUrl();
    await waitUntil(async () => (await fetch(`${url}/fx`)).ok);

    databaseProxy.startOutage();
    await waitUntil(() => backend.output.includes('"loopName":"reload-cache"'));

    expect((await fetch(`${url}/health`)).status).toBe(503);
    expect((await fetch(`${url}/fx`)).status).toBe(200);
  }));

test('logs no device token, even when gateway errors contain one', () =>
  runDeliveryScenario(async ({ backend, gateway, resumeGateway }) => {
    const client = createBackendClient(await backend.waitForUrl());
    gateway.isAvailable = false;
    resumeGateway();

    await expect(client.registerDevice('device-token-new', ['okx'])).rejects.toThrow('503');
    await backend.sendSignal('SIGTERM');

    expect(backend.output).toContain('outage in send for [token]');
    expect(backend.output).toContain('outage in registerDevice for [token]');
    expect(backend.output).not.toContain('device-token');
  }));
