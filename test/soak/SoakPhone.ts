import { SimulatedDevice } from '../../dev/device/SimulatedDevice';
import type { BackgroundEvent } from '../../mobile/src/platform/backgroundEvent';
import { InterruptibleProcess } from '../InterruptibleProcess';
import type { SoakMarket } from './SoakMarket';
import type { SoakReport } from './SoakReport';

export function isSimulatedWriteFailure(error: unknown) {
  return error instanceof Error && error.message === 'Simulated storage write failure';
}

/** A simulated device that starts the app's process on demand, as Android does. */
export class SoakPhone {
  readonly device = new SimulatedDevice();
  private appProcess: InterruptibleProcess | null = null;
  private checkpointCount = 0;
  private readonly interruptions = new Map<number, () => void>();

  constructor(
    private readonly market: SoakMarket,
    private readonly report: SoakReport,
  ) {
    this.device.notifier.permission = 'granted';
  }

  get isProcessRunning() {
    return this.appProcess !== null;
  }

  getStore() {
    return this.ensureProcess().runtime.getStore();
  }

  terminateProcess() {
    this.appProcess?.terminateProcess();
    this.appProcess = null;
  }

  /** Calls `interrupt` inside a later headless task, after `checkpointCount` more checkpoints. */
  scheduleInterruption(checkpointCount: number, interrupt: () => void) {
    this.interruptions.set(this.checkpointCount + checkpointCount, interrupt);
  }

  cancelInterruptions() {
    this.interruptions.clear();
  }

  /** Runs `events` as overlapping headless tasks. */
  async sendEvents(events: BackgroundEvent[]) {
    await Promise.all(events.map(event => this.ensureProcess().runBackgroundEvent(event)));
    await this.market.waitUntilIdle();
  }

  async runInForeground(task: () => Promise<unknown>) {
    await this.getStore();
    this.device.activityMonitor.setResumedActivity('main');
    await this.market.waitUntilIdle();
    await task();
    this.device.activityMonitor.setResumedActivity(null);
    await this.market.waitUntilIdle();
  }

  private ensureProcess() {
    if (!this.appProcess) {
      const logger = { logError: (message, error) => this.reportError(message, error) };
      const services = { marketSources: this.market.createSources(), logger };
      this.appProcess = new InterruptibleProcess(this.device, services, () =>
        this.handleCheckpoint(),
      );
      this.report.addCount('process');
    }
    return this.appProcess;
  }

  private handleCheckpoint() {
    if (this.device.activityMonitor.getResumedActivity() === null) {
      this.checkpointCount += 1;
      this.interruptions.get(this.checkpointCount)?.();
      this.interruptions.delete(this.checkpointCount);
    }
  }

  private reportError(message: string, error: unknown) {
    if (isSimulatedWriteFailure(error)) {
      this.report.addCount('failed_write');
    } else {
      this.report.addViolation('unexpected_error', `${message}: ${error}`);
    }
  }
}
