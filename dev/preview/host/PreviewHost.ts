import type { UnknownAction } from '@reduxjs/toolkit';
import type { PushReceiver } from '../../../mobile/src/platform/PushReceiver';
import type { AppStore } from '../../../mobile/src/store/types';
import { FakeBilling } from '../../../test/FakeBilling';
import { callBackendControl } from '../../backend/BackendControls';
import { SimulatedDevice } from '../../device/SimulatedDevice';
import { createDevPushReceiver } from '../../push/createDevPushReceiver';
import { callSimulatorControl } from '../../simulator/SimulatorControls';

export type SharedItem = { name: string; url: string };

type AppProcess = { store: AppStore; saveChange(action: UnknownAction): Promise<void> };

/**
 * The simulated phone of one browser tab. On /launcher it lives in the top window and the app's
 * process is an iframe, so replacing the iframe is a real process death.
 */
export class PreviewHost {
  device = new SimulatedDevice();
  readonly pushReceiver: PushReceiver;
  readonly billing = new FakeBilling();
  /** What the share sheet received. A file's `url` is a data URL. */
  sharedItems: SharedItem[] = [];
  clockOffsetMs = 0;
  /** Resolves once the exchanges and the backend have this tab's clock. */
  clockSynchronization = Promise.resolve();
  needsSampleData = false;
  /** Incremented to replace the app's process. */
  processId = 1;
  /** Null while the process starts. */
  appProcess: AppProcess | null = null;

  constructor(
    readonly simulatorUrl: string,
    readonly backendUrl: string,
  ) {
    this.pushReceiver = createDevPushReceiver(backendUrl);
  }

  /** Moves the clocks of the phone, the exchanges and the backend together. */
  async advanceClock(durationMs: number): Promise<void> {
    const clockOffsetMs = this.clockOffsetMs + durationMs;
    await callSimulatorControl(this.simulatorUrl, 'setClockOffset', clockOffsetMs);
    await callBackendControl(this.backendUrl, 'setClockOffset', clockOffsetMs);
    await callBackendControl(this.backendUrl, 'refreshMarketData');
    this.clockOffsetMs = clockOffsetMs;
  }

  rebootDevice(): void {
    this.stopProcess();
    this.device.notifier.displayed = [];
    this.device.configuration = null;
    this.device.activityMonitor.setResumedActivity(null);
  }

  /** Keeps only the store account and the device's own settings. */
  reinstallApp(): void {
    this.stopProcess();
    const { isTv, isOnline, locale } = this.device;
    this.device = Object.assign(new SimulatedDevice(), { isTv, isOnline, locale });
    this.device.activityMonitor.setResumedActivity('main');
  }

  /** Pauses and resumes the current activity, as a visit to system settings does. */
  returnFromSystemSettings(): void {
    const { activityMonitor } = this.device;
    const activity = activityMonitor.getResumedActivity();
    activityMonitor.setResumedActivity(null);
    activityMonitor.setResumedActivity(activity);
  }

  private stopProcess(): void {
    this.device.attachProcess(async () => {});
    this.appProcess = null;
    this.processId += 1;
  }
}
