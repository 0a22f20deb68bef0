import { buildExchangeRecord } from '@goldwick/market-data';
import { ReplayMarketSource } from '../dev/ReplayMarketSource';
import { getArmingKey, type PriceAlert } from '../mobile/src/domain/alerts/priceAlert';
import { armAlert } from '../mobile/src/tasks/alerts/armAlerts';
import { runRefreshCycle } from '../mobile/src/tasks/refresh/runRefreshCycle';
import { buildPriceAlert } from './fixtures/alerts';
import { buildPairRef } from './fixtures/pairs';
import { startTestApp, type TestApp } from './TestApp';

/** Reads `12:07:30` as local time on 8 January 2027, and `01-20 12:07` as another day of that year. */
export function parseTime(text: string): number {
  const [clockTime, monthDay = '01-08'] = text.split(' ').reverse();
  return new Date(`2027-${monthDay}T${clockTime}`).getTime();
}

/** The app against a scripted BTC/USDT market. Times are on the exchange clock; needs fake timers. */
class AlertScenario {
  constructor(
    readonly app: TestApp,
    readonly market: ReplayMarketSource,
  ) {}

  get notifications() {
    return this.app.device.notifier.history;
  }

  get alert() {
    return this.app.state.alerts[0];
  }

  get lastEvaluatedAt() {
    const { byArmingKey } = this.app.state.alertProgress['binance:BTCUSDT'];
    return byArmingKey[getArmingKey(this.alert)].lastEvaluatedAt;
  }

  setTime(time: string) {
    jest.setSystemTime(parseTime(time) - this.market.clockOffsetMs);
  }

  /** The poll of a visible screen. */
  pollAt(time: string) {
    this.setTime(time);
    return this.app.store.dispatch(runRefreshCycle({ pairs: [buildPairRef()] }));
  }

  /** The background cycle. */
  runCycleAt(time: string) {
    this.setTime(time);
    return this.app.runCycle();
  }

  /** Polls and then saves, as the form does. */
  async armAt(time: string, overrides: Partial<PriceAlert> = {}) {
    await this.pollAt(time);
    await this.app.store.dispatch(armAlert(buildPriceAlert(overrides)));
  }

  async armOfflineAt(time: string, overrides: Partial<PriceAlert> = {}) {
    this.market.isOffline = true;
    await this.armAt(time, overrides);
    this.market.isOffline = false;
  }

  /** Holds back candle responses until the returned function is called. */
  blockCandleResponses() {
    let unblockResponses;
    const responseDelay = new Promise(resolve => (unblockResponses = resolve));
    const fetchCandles = this.market.fetchCandles.bind(this.market);
    this.market.fetchCandles = (...parameters) =>
      responseDelay.then(() => fetchCandles(...parameters));
    return unblockResponses;
  }
}

/** BTC trades at 69,900 until the first of `pricesByTime`, and holds each price until the next. */
export async function startAlertScenario(pricesByTime: Record<string, number> = {}) {
  const trades = Object.entries({ '01-01 00:00': 69_900, ...pricesByTime }).map(
    ([time, price]) => ({ time: parseTime(time), price }),
  );
  const market = new ReplayMarketSource(buildPairRef(), trades);
  jest.setSystemTime(parseTime('00:00'));
  const app = await startTestApp({ marketSources: buildExchangeRecord(() => market) });
  return new AlertScenario(app, market);
}
