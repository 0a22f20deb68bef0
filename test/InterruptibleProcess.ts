import type { SimulatedDevice } from '../dev/device/SimulatedDevice';
import { startHeadlessRuntime, type ServiceOverrides } from '../dev/device/startHeadlessRuntime';
import type { BackgroundEvent } from '../mobile/src/platform/backgroundEvent';
import type { AppRuntime } from '../mobile/src/tasks/AppRuntime';

/**
 * An app process that calls `handleCheckpoint` before and after each storage write, notification
 * and widget draw. Once it is terminated, none of those starts or returns.
 */
export class InterruptibleProcess {
  readonly runtime: AppRuntime;
  isTerminated = false;
  private readonly terminationListeners = new Set<() => void>();

  constructor(
    device: SimulatedDevice,
    overrides: ServiceOverrides,
    private readonly handleCheckpoint: () => void,
  ) {
    this.runtime = startHeadlessRuntime(device, {
      ...overrides,
      storage: this.interceptMethod(device.storage, 'setMany'),
      notifier: this.interceptMethod(device.notifier, 'postNotification'),
      widgetHost: this.interceptMethod(device.widgetHost, 'publishRecords'),
    });
  }

  terminateProcess() {
    this.isTerminated = true;
    this.terminationListeners.forEach(listener => listener());
  }

  /** Resolves when the headless task ends or the process is terminated. */
  runBackgroundEvent(event: BackgroundEvent) {
    return new Promise<void>(resolve => {
      this.terminationListeners.add(resolve);
      void this.runtime.runBackgroundEvent(event).then(() => {
        this.terminationListeners.delete(resolve);
        resolve();
      });
    });
  }

  private async passCheckpoint() {
    if (!this.isTerminated) {
      this.handleCheckpoint();
    }
    if (this.isTerminated) {
      await new Promise(() => {});
    }
  }

  private interceptMethod(service, methodName: string) {
    const callMethod = async parameter => {
      await this.passCheckpoint();
      await service[methodName](parameter);
      await this.passCheckpoint();
    };
    return Object.assign(Object.create(service), { [methodName]: callMethod });
  }
}
