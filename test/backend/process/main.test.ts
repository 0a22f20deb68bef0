import { join } from 'node:path';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../../dev/database';
import {
  startExchangeSimulator,
  type ExchangeSimulator,
} from '../../../dev/simulator/startExchangeSimulator';
import { waitUntil } from '../waitUntil';
import { BackendProcess } from './BackendProcess';
import { startDatabaseProxy } from './startDatabaseProxy';

const MAIN_PATH = join(__dirname, '../../../backend/src/main.ts');

let simulator: ExchangeSimulator;
let database: TemporaryDatabase;
let unavailableProxy: Awaited<ReturnType<typeof startDatabaseProxy>>;
let backend: BackendProcess | undefined;

beforeAll(async () => {
  simulator = await startExchangeSimulator();
  database = await createTemporaryDatabase();
  unavailableProxy = await startDatabaseProxy(database.url);
  unavailableProxy.startOutage();
});

afterEach(() => backend?.sendSignal('SIGKILL'));

afterAll(async () => {
  await simulator.close();
  unavailableProxy?.close();
  await database?.drop();
});

test('exits with one line when DATABASE_URL is missing', async () => {
  backend = new BackendProcess(MAIN_PATH, simulator.url, {});

  expect(await backend.exitCode).toBe(1);
  expect(backend.output).toBe(
    'DATABASE_URL: must be set to a PostgreSQL URL (postgres://user:password@host:5432/database)\n',
  );
});

test('exits with one line, without credentials, when PostgreSQL is unreachable', async () => {
  backend = new BackendProcess(MAIN_PATH, simulator.url, { DATABASE_URL: unavailableProxy.url });

  expect(await backend.exitCode).toBe(1);
  expect(backend.output).toMatch(
    /^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+\/\w+ \(DATABASE_URL\): [^@\n]+\n$/,
  );
});

test('migrates an empty database and runs its jobs at startup', async () => {
  backend = new BackendProcess(MAIN_PATH, simulator.url, { DATABASE_URL: database.url });
  const ratesUrl = `${await backend.waitForUrl()}/fx`;

  await waitUntil(async () => (await fetch(ratesUrl)).ok);

  expect(await (await fetch(ratesUrl)).json()).toHaveProperty('rates.EUR');
});

test('a test database names PostgreSQL and its address when the server is unreachable', async () => {
  await expect(createTemporaryDatabase(unavailableProxy.url)).rejects.toThrow(
    `Cannot connect to PostgreSQL at ${new URL(unavailableProxy.url).host}`,
  );
});
