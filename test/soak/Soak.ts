import { MINUTE_MS, SECOND_MS } from '@goldwick/market-data';
import type { ExchangeSimulator } from '../../dev/simulator/startExchangeSimulator';
import type { BackgroundEvent } from '../../mobile/src/platform/backgroundEvent';
import { AlertOracle } from './AlertOracle';
import { Sampler } from './Sampler';
import type { SoakClock } from './SoakClock';
import { SoakMarket } from './SoakMarket';
import { SoakPhone } from './SoakPhone';
import { SoakReport } from './SoakReport';
import { SoakUser } from './SoakUser';
import { WidgetOracle } from './WidgetOracle';

const MAX_STORAGE_BYTES = 500_000;
const MAX_STORAGE_KEY_COUNT = 50;
const MAX_STATE_BYTES = 500_000;

/** The parts of one run, and the step that advances them. */
export class Soak {
  readonly report = new SoakReport();
  readonly newTokens: string[] = [];
  readonly sampler: Sampler;
  readonly market: SoakMarket;
  readonly phone: SoakPhone;
  readonly user: SoakUser;
  readonly alertOracle: AlertOracle;
  private readonly widgetOracle: WidgetOracle;
  private stepIndex = 0;
  private recoveries: { stepIndex: number; recover: () => unknown }[] = [];

  constructor(
    simulator: ExchangeSimulator,
    readonly clock: SoakClock,
    seed: number,
  ) {
    const { report } = this;
    const market = new SoakMarket(simulator, clock, seed);
    this.market = market;
    this.sampler = new Sampler(seed, 'events');
    this.phone = new SoakPhone(market, report);
    const { notifier, widgetHost } = this.phone.device;
    this.alertOracle = new AlertOracle(notifier, market, clock, report);
    this.user = new SoakUser(
      this.phone,
      market,
      clock,
      this.alertOracle,
      new Sampler(seed, 'user'),
    );
    this.widgetOracle = new WidgetOracle(widgetHost, this.user.savedData, market, clock, report);
    market.handleTickers = tickers => this.widgetOracle.recordTickers(tickers);
  }

  get hasPendingRecovery() {
    return this.recoveries.length > 0;
  }

  /** Calls `recover` after 1 to `maxStepCount` steps. */
  scheduleRecovery(maxStepCount: number, recover: () => unknown) {
    const stepIndex = this.stepIndex + this.sampler.sampleInteger(1, maxStepCount);
    this.recoveries.push({ stepIndex, recover });
  }

  /** Lets time pass without running the app. */
  advanceTime(durationMs: number) {
    this.alertOracle.checkNotifications();
    this.widgetOracle.checkPriceAges(durationMs);
    this.clock.advanceTime(durationMs);
  }

  /** Advances by one service tick, or by up to 9 minutes in classic mode, and runs what is due. */
  async runStep() {
    const { scheduler, isOnline } = this.phone.device;
    const durationMs = scheduler.isServiceRunning()
      ? MINUTE_MS / 2
      : this.sampler.sampleInteger(5, 540) * SECOND_MS;
    this.advanceTime(durationMs);
    const events = scheduler.takeDueEvents(Date.now(), isOnline);
    if (events.length > 0) {
      await this.runCycle(events);
    }

    this.stepIndex += 1;
    const dueRecoveries = this.recoveries.filter(({ stepIndex }) => stepIndex <= this.stepIndex);
    this.recoveries = this.recoveries.filter(({ stepIndex }) => stepIndex > this.stepIndex);
    for (const { recover } of dueRecoveries) {
      await recover();
    }
  }

  /** Runs `events` as headless tasks, and checks their outcome. */
  async runCycle(events: BackgroundEvent[]) {
    const { market, phone, report } = this;
    this.takeRequestCount();
    market.failedExchanges.clear();
    await phone.sendEvents(events);
    report.addCount('cycle', events.length);
    const requestCount = this.takeRequestCount();
    this.alertOracle.checkNotifications();

    const isManual = events.some(event => event.type === 'refresh' && event.trigger === 'manual');
    const hasQuietHours = this.user.savedData.settings.quietHours !== null;
    const isPaused = hasQuietHours && this.clock.isQuietTime && !isManual;
    if (isPaused && requestCount > 0) {
      report.addViolation('quiet_hours_request', `a cycle sent ${requestCount} requests`);
    }
    if (isPaused) {
      report.addCount('quiet_cycle');
    } else if (phone.isProcessRunning) {
      await this.checkCompletedCycle();
    }
  }

  async checkStorage() {
    const { storage } = this.phone.device;
    const values = Object.values(storage.values);
    this.report.checkLimit('storage_bytes', Buffer.byteLength(values.join('')), MAX_STORAGE_BYTES);
    this.report.checkLimit('storage_key_count', values.length, MAX_STORAGE_KEY_COUNT);
    await this.user.savedData.checkStoredData(storage, this.report);
  }

  private async checkCompletedCycle() {
    const { market, phone, report } = this;
    const stateJson = JSON.stringify((await phone.getStore()).getState());
    report.checkLimit('state_bytes', Buffer.byteLength(stateJson), MAX_STATE_BYTES);
    this.widgetOracle.checkFailedExchanges();
    if (phone.device.storage.isWriteFailing) {
      return;
    }
    // The user clears the shade, so that a later post of the same id counts as a duplicate.
    phone.device.notifier.displayed = [];
    if (!this.clock.isRepeatingTime) {
      report.addCount('miss_check');
      this.alertOracle.checkForMisses(pair => market.isCheckable(pair));
    }
  }

  /** Returns the number of HTTP requests since the previous call. */
  private takeRequestCount() {
    const { simulator } = this.market;
    const requestCount = simulator.getRequestLog().length;
    simulator.clearRequestLog();
    this.report.addCount('request', requestCount);
    return requestCount;
  }
}
