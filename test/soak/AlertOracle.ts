import { getPairId, HOUR_MS, MINUTE_MS, type PairRef } from '@goldwick/market-data';
import type { FakeNotifier } from '../../dev/device/FakeNotifier';
import type { AlertDraft } from '../../mobile/src/domain/alerts/priceAlert';
import type { SoakClock } from './SoakClock';
import type { SoakMarket } from './SoakMarket';
import type { SoakReport } from './SoakReport';

/** A pair's candles are searched once a minute, up to a ticker that can be 30 s old. */
const MAX_DETECTION_DELAY_MS = 1.5 * MINUTE_MS;
const KRAKEN_MINUTE_HISTORY_MS = 12 * HOUR_MS;

type Arming = {
  alert: AlertDraft;
  armedAt: number;
  state: 'waiting' | 'undecidable' | 'missed' | 'notified';
  /** True from an offline save until the pair can be checked again. */
  isUnconfirmed: boolean;
};

function describeArming({ alert, armedAt }: Arming) {
  const { id, pair, condition, target } = alert;
  return `${id}, ${getPairId(pair)} ${condition} ${target}, armed at ${new Date(armedAt).toISOString()}`;
}

/** Compares notifications with the true prices. Reads no state of the app, and none of its rules. */
export class AlertOracle {
  private readonly armings = new Map<string, Arming>();
  private checkedNotificationCount = 0;

  constructor(
    private readonly notifier: FakeNotifier,
    private readonly market: SoakMarket,
    private readonly clock: SoakClock,
    private readonly report: SoakReport,
  ) {}

  recordArming(alert: AlertDraft) {
    this.checkNotifications();
    const isUnconfirmed = !this.market.isCheckable(alert.pair);
    this.armings.set(alert.id, {
      alert,
      armedAt: this.clock.trueTime,
      state: 'waiting',
      isUnconfirmed,
    });
    this.report.addCount(isUnconfirmed ? 'offline_arming' : 'online_arming');
  }

  recordDisarming(alertId: string) {
    this.checkNotifications();
    this.armings.delete(alertId);
  }

  /** With a clock change on both sides of an offline save, the phone cannot know its true time. */
  recordClockChange() {
    for (const arming of this.armings.values()) {
      if (arming.state === 'waiting' && arming.isUnconfirmed) {
        arming.state = 'undecidable';
        this.report.addCount('undecidable_arming');
      }
    }
  }

  isWaiting(alertId: string) {
    return this.armings.get(alertId)?.state === 'waiting';
  }

  /** Checks each new notification for a false or duplicate alert. */
  checkNotifications() {
    for (const { id } of this.notifier.history.slice(this.checkedNotificationCount)) {
      const [kind, alertId] = id.split(':');
      if (kind === 'alert') {
        this.checkNotification(alertId);
      }
    }
    this.checkedNotificationCount = this.notifier.history.length;
  }

  /** Requires a notification for each crossing on a pair for which `wasCheckable` is true. */
  checkForMisses(wasCheckable: (pair: PairRef) => boolean) {
    const endTime = this.clock.trueTime - MAX_DETECTION_DELAY_MS;
    for (const arming of this.armings.values()) {
      const { alert, state } = arming;
      if (state !== 'waiting' || !wasCheckable(alert.pair)) {
        continue;
      }
      arming.isUnconfirmed = false;
      if (this.isReached(alert, this.getArmingCandleCloseTime(arming), endTime)) {
        arming.state = 'missed';
        this.report.addViolation('missed_alert', describeArming(arming));
      }
    }
  }

  private checkNotification(alertId: string) {
    const arming = this.armings.get(alertId);
    const now = this.clock.trueTime;
    this.report.addCount('alert_notification');
    if (!arming) {
      this.report.addViolation('false_alert', `${alertId} is disabled or deleted`);
      return;
    }
    if (arming.state === 'notified') {
      this.report.addViolation('duplicate_alert', describeArming(arming));
    } else if (
      arming.state !== 'undecidable' &&
      !this.isReached(arming.alert, arming.armedAt, now)
    ) {
      this.report.addViolation('false_alert', describeArming(arming));
    } else if (!this.isReached(arming.alert, now, now)) {
      this.report.addCount('backfilled_alert');
    }
    arming.state = 'notified';
  }

  /** Candles cannot tell whether an extreme inside the arming candle followed arming. */
  private getArmingCandleCloseTime({ alert, armedAt }: Arming) {
    const hasMinuteHistory =
      alert.pair.exchange !== 'kraken' || this.clock.trueTime - armedAt < KRAKEN_MINUTE_HISTORY_MS;
    const candleDurationMs = hasMinuteHistory ? MINUTE_MS : 15 * MINUTE_MS;
    return (Math.floor(armedAt / candleDurationMs) + 1) * candleDurationMs;
  }

  private isReached({ pair, condition, target }: AlertDraft, startTime: number, endTime: number) {
    if (endTime < startTime) {
      return false;
    }
    const { high, low } = this.market.summarizePrices(pair, startTime, endTime);
    return condition === 'above' ? high >= Number(target) : low <= Number(target);
  }
}
