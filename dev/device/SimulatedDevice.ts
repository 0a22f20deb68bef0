import type { SizeDp, TapTarget } from '../../mobile/src/domain/displayList';
import type { WidgetStyle } from '../../mobile/src/domain/widgetConfig';
import type { BackgroundEvent } from '../../mobile/src/platform/backgroundEvent';
import type { Device, DeviceLocale } from '../../mobile/src/platform/Device';
import type { Haptics } from '../../mobile/src/platform/Haptics';
import { FakeActivityMonitor } from './FakeActivityMonitor';
import { FakeBackButton } from './FakeBackButton';
import { FakeBackgroundRestrictions } from './FakeBackgroundRestrictions';
import { FakeLinks } from './FakeLinks';
import { FakeNotifier } from './FakeNotifier';
import { FakeOverlay } from './FakeOverlay';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeScheduler } from './FakeScheduler';
import { FakeWidgetHost } from './FakeWidgetHost';
import { MemoryStorage } from './MemoryStorage';

type EventHandler = (event: BackgroundEvent) => Promise<void>;

/** Stands in for Android and the app's Kotlin code. It outlives the app's process, as they do. */
export class SimulatedDevice implements Device, Haptics {
  readonly storage = new MemoryStorage();
  readonly notifier = new FakeNotifier();
  readonly scheduler = new FakeScheduler();
  readonly backgroundRestrictions = new FakeBackgroundRestrictions();
  readonly overlay = new FakeOverlay();
  readonly photoPicker = new FakePhotoPicker();
  readonly activityMonitor = new FakeActivityMonitor();
  readonly backButton = new FakeBackButton();
  readonly links = new FakeLinks();
  readonly widgetHost = new FakeWidgetHost({
    onWidgetPinned: () => this.sendEvent({ type: 'widgetsChanged' }),
    onConfigurationFinished: isSaved => this.closeConfigurator(isSaved),
  });

  isTv = false;
  isOnline = true;
  locale: DeviceLocale = { languageTags: ['en-US'], uses24HourClock: true };
  hapticTickCount = 0;
  /** The configuration activity's widget; null while that activity is closed. */
  configuration: { widgetId: number; isPlacement: boolean } | null = null;
  /** Runs the headless task of the current process. */
  sendEvent: EventHandler = async () => {};

  getLocale(): DeviceLocale {
    return { ...this.locale };
  }

  playTick(): void {
    this.hapticTickCount += 1;
  }

  /** Replaces the app's process, dropping the listeners of the previous one. */
  attachProcess(handleEvent: EventHandler): void {
    [this.activityMonitor, this.backButton, this.links].forEach(source =>
      source.removeAllListeners(),
    );
    this.sendEvent = handleEvent;
  }

  /** Delivers what WorkManager and the service would deliver at `Date.now()`. */
  async runDueWork(): Promise<void> {
    const events = this.scheduler.takeDueEvents(Date.now(), this.isOnline);
    await Promise.all(events.map(event => this.sendEvent(event)));
  }

  /** Adds a widget from the launcher's picker, which opens the configurator. Returns its id. */
  placeWidget(style: WidgetStyle): number {
    const widgetId = this.widgetHost.addWidget(style);
    this.openConfigurator(widgetId, true);
    void this.sendEvent({ type: 'widgetsChanged' });
    return widgetId;
  }

  async resizeWidget(widgetId: number, size: SizeDp): Promise<void> {
    this.widgetHost.setWidgetSize(widgetId, size);
    await this.sendEvent({ type: 'widgetsChanged' });
  }

  async removeWidget(widgetId: number): Promise<void> {
    this.widgetHost.deleteWidget(widgetId);
    await this.sendEvent({ type: 'widgetsDeleted', widgetIds: [widgetId] });
  }

  async tapWidget(widgetId: number, target: TapTarget): Promise<void> {
    const action = this.widgetHost.records[widgetId]?.portrait.tapActions[target];
    if (!action) {
      throw new Error(`Widget ${widgetId} has no action for the ${target} target`);
    }
    if (action.kind === 'openLink') {
      this.openDeepLink(action.url);
    } else if (action.kind === 'configure') {
      this.openConfigurator(widgetId, false);
    } else {
      await this.sendEvent({ type: 'widgetTap', widgetId, command: action.command });
    }
  }

  openDeepLink(url: string): void {
    this.activityMonitor.setResumedActivity('main');
    this.links.deliverDeepLink(url);
  }

  private openConfigurator(widgetId: number, isPlacement: boolean): void {
    this.configuration = { widgetId, isPlacement };
    this.activityMonitor.setResumedActivity('configurator');
  }

  private async closeConfigurator(isSaved: boolean): Promise<void> {
    const { configuration } = this;
    this.configuration = null;
    this.activityMonitor.setResumedActivity(null);
    if (configuration?.isPlacement && !isSaved) {
      await this.removeWidget(configuration.widgetId);
    }
  }
}
