import type { DevBackend } from '../../dev/backend/DevBackend';
import { startFakeBackend } from '../../dev/backend/startFakeBackend';
import { startRealBackend } from '../../dev/backend/startRealBackend';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/database';
import {
  startExchangeSimulator,
  type ExchangeSimulator,
} from '../../dev/simulator/startExchangeSimulator';
import type { BackendClient } from '../../mobile/src/api/BackendClient';
import { createBackendClient } from '../../mobile/src/api/createBackendClient';

export const BACKEND_KINDS = ['fake', 'real'] as const;

class DevBackendFixture {
  simulator: ExchangeSimulator;
  backend: DevBackend;
  /** The app's client, which validates every response against the shared schemas. */
  client: BackendClient;

  sendRequest(path: string, options?: RequestInit) {
    return fetch(this.backend.url + path, options);
  }

  async fetchListings() {
    const result = await this.client.fetchListings(null);
    if (result.status !== 'modified') {
      throw new Error(`Expected status modified without an ETag, received ${result.status}`);
    }
    return { ...result.feed, etag: result.etag };
  }
}

/** Starts one simulator and one backend for the enclosing `describe` block. */
export function setUpDevBackend(kind: (typeof BACKEND_KINDS)[number]) {
  const fixture = new DevBackendFixture();
  let database: TemporaryDatabase | undefined;

  beforeAll(async () => {
    fixture.simulator = await startExchangeSimulator();
    const simulatorUrl = fixture.simulator.url;
    if (kind === 'real') {
      database = await createTemporaryDatabase();
      fixture.backend = await startRealBackend({ simulatorUrl, databaseUrl: database.url });
    } else {
      fixture.backend = await startFakeBackend({ simulatorUrl });
    }
    fixture.client = createBackendClient(fixture.backend.url);
  });
  afterAll(async () => {
    await fixture.backend?.close();
    await fixture.simulator.close();
    await database?.drop();
  });
  return fixture;
}
