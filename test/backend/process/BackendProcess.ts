import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { EXCHANGE_IDS } from '@goldwick/market-data';
import { getExchangeBaseUrl } from '../../../dev/simulator/SimulatorControls';
import { waitUntil } from '../waitUntil';

const LISTENING_PATTERN = /Server listening at (http:[^"]+)/;
/** Allows for a busy machine, and for a first job that fails and runs again a minute later. */
const STARTUP_TIMEOUT_MS = 90_000;

/** A backend in a child process. Every exchange is the simulator, and the feed list is empty. */
export class BackendProcess {
  /** stdout and stderr. */
  output = '';
  readonly exitCode: Promise<number | null>;
  private readonly child: ChildProcess;

  constructor(entryPath: string, simulatorUrl: string, variables: NodeJS.ProcessEnv) {
    const baseUrls = EXCHANGE_IDS.map(exchange => [
      `${exchange.toUpperCase()}_BASE_URL`,
      getExchangeBaseUrl(simulatorUrl, exchange),
    ]);
    const env = {
      ...Object.fromEntries(baseUrls),
      NEWS_FEEDS_PATH: join(__dirname, '../../fixtures/feeds/empty-feed-list.json'),
      PORT: '0',
      ...variables,
    };
    this.child = spawn(process.execPath, ['--import', 'tsx', entryPath], { env });
    this.child.stdout.on('data', chunk => (this.output += chunk));
    this.child.stderr.on('data', chunk => (this.output += chunk));
    this.exitCode = once(this.child, 'close').then(([code]) => code);
  }

  get isRunning() {
    return this.child.exitCode === null && this.child.signalCode === null;
  }

  /** Rejects with the output of the process when it exits, or when `isMet` times out. */
  async waitForStartupStep(isMet: () => boolean) {
    await waitUntil(() => isMet() || !this.isRunning, STARTUP_TIMEOUT_MS).catch(() => {
      throw new Error(`Startup exceeded ${STARTUP_TIMEOUT_MS} ms at ${isMet}: ${this.output}`);
    });
    if (!this.isRunning) {
      throw new Error(`The backend exited during startup: ${this.output}`);
    }
  }

  async waitForUrl() {
    await this.waitForStartupStep(() => LISTENING_PATTERN.test(this.output));
    return LISTENING_PATTERN.exec(this.output)[1];
  }

  /** Resolves to the exit code. */
  sendSignal(signal: NodeJS.Signals) {
    this.child.kill(signal);
    return this.exitCode;
  }
}
