import { getPairId, HOUR_MS, MINUTE_MS, type Pair } from '@goldwick/market-data';
import { isVisibleAt, type DisplayList } from '../../mobile/src/domain/displayList';
import type { WidgetConfig } from '../../mobile/src/domain/widgetConfig';
import { getWidgetColors } from '../../mobile/src/widgets/widgetTheme';
import type { FakeWidgetHost } from '../../dev/device/FakeWidgetHost';
import type { SoakClock } from './SoakClock';
import type { SoakMarket } from './SoakMarket';
import type { SoakReport } from './SoakReport';
import type { UserData } from './UserData';

const PORTFOLIO_STYLES = ['wallet', 'portfolioPro'];
const AMOUNT_PATTERN = /^\d[\d,]*\.\d+$/;
/** Above twice the longest refresh interval plus the largest clock change. */
const PRICE_RETENTION_MS = 13 * HOUR_MS;

/** Returns the amounts that are drawn unmuted at `phoneTime`. */
function listLiveAmounts(config: WidgetConfig, { commands }: DisplayList, phoneTime: number) {
  const { primary } = getWidgetColors(config.appearance);
  return commands
    .filter(command => command.type === 'text')
    .filter(command => command.color === primary && isVisibleAt(command, phoneTime))
    .filter(({ text }) => AMOUNT_PATTERN.test(text))
    .map(({ text }) => Number(text.replaceAll(',', '')));
}

function hasUnpricedNotice({ commands }: DisplayList) {
  return commands.some(
    command => command.type === 'text' && /no price|unpriced/i.test(command.text),
  );
}

/** Compares what the home screen draws with the prices that the adapters returned, and when. */
export class WidgetOracle {
  /** The newest ticker by `<exchange>:<price>`. */
  private readonly tickersByPrice = new Map<string, Pair>();
  private readonly tickersByPairId = new Map<string, Pair>();

  constructor(
    private readonly widgetHost: FakeWidgetHost,
    private readonly userData: UserData,
    private readonly market: SoakMarket,
    private readonly clock: SoakClock,
    private readonly report: SoakReport,
  ) {}

  recordTickers(tickers: Pair[]) {
    for (const ticker of tickers) {
      this.tickersByPrice.set(`${ticker.exchange}:${ticker.lastPrice}`, ticker);
      this.tickersByPairId.set(ticker.id, ticker);
    }
  }

  /**
   * Checks the stored drawings for the next `durationMs`, in which no JS runs. A price is oldest in
   * the last millisecond for which it is drawn, so those times stand for all others.
   */
  checkPriceAges(durationMs: number) {
    const endTime = Date.now() + durationMs;
    for (const { config, displayList } of this.listDrawings()) {
      const changeTimes = displayList.commands
        .map(command => command.visibleUntil ?? Infinity)
        .filter(time => time > Date.now() && time < endTime);
      for (const time of new Set([...changeTimes, endTime])) {
        listLiveAmounts(config, displayList, time - 1).forEach(amount =>
          this.checkAmount(config, displayList, amount, time - 1),
        );
      }
    }
    this.discardOldTickers();
  }

  /** Requires a cycle to have muted each price of an exchange whose ticker request failed in it. */
  checkFailedExchanges() {
    for (const { config, displayList } of this.listDrawings()) {
      const exchanges = PORTFOLIO_STYLES.includes(config.style)
        ? this.listHeldPairs().map(pair => pair.exchange)
        : [config.exchange];
      const failedExchange = exchanges.find(exchange => this.market.failedExchanges.has(exchange));
      if (failedExchange && listLiveAmounts(config, displayList, Date.now()).length > 0) {
        this.reportViolation(config, `is live although the request to ${failedExchange} failed`);
      }
    }
  }

  private checkAmount(
    config: WidgetConfig,
    displayList: DisplayList,
    amount: number,
    phoneTime: number,
  ) {
    const tickers = PORTFOLIO_STYLES.includes(config.style)
      ? this.listTotalTickers(displayList)
      : [this.tickersByPrice.get(`${config.exchange}:${amount}`)];
    const ageMs = Math.max(...tickers.map(ticker => this.getAgeMs(ticker, phoneTime)));
    this.report.addCount(`live_amount.${config.style}`);
    if (ageMs > this.getMaxAgeMs(config)) {
      this.reportViolation(config, `draws ${amount} as live at an age of ${ageMs} ms`);
    }
  }

  /** Time by which the clock was set back is not counted, because the phone cannot observe it. */
  private getAgeMs(ticker: Pair | undefined, phoneTime: number) {
    const trueTime = this.clock.trueTime + phoneTime - Date.now();
    return ticker
      ? Math.min(trueTime - ticker.exchangeTime, phoneTime - ticker.updatedAt)
      : Infinity;
  }

  private getMaxAgeMs({ style }: WidgetConfig) {
    const { refreshMode, classicIntervalMin } = this.userData.settings;
    if (refreshMode === 'classic') {
      return 2 * classicIntervalMin * MINUTE_MS;
    }
    // Holdings that need a full ticker list are refreshed every 15 minutes.
    return PORTFOLIO_STYLES.includes(style) ? 30 * MINUTE_MS : 2 * MINUTE_MS;
  }

  private listDrawings() {
    return this.userData.widgetConfigs.flatMap(config =>
      Object.values(this.widgetHost.records[config.widgetId]).map(displayList => ({
        config,
        displayList,
      })),
    );
  }

  private listHeldPairs() {
    return [...this.userData.holdings.values()]
      .flatMap(({ asset }) => (asset.kind === 'market' ? asset.pair : []))
      .filter(pair => this.market.isTrading(pair));
  }

  /** A total may leave out a pair that has no price yet, provided that the widget says so. */
  private listTotalTickers(displayList: DisplayList) {
    const tickers = this.listHeldPairs().map(pair => this.tickersByPairId.get(getPairId(pair)));
    return hasUnpricedNotice(displayList)
      ? tickers.filter(ticker => ticker !== undefined)
      : tickers;
  }

  private discardOldTickers() {
    for (const [key, ticker] of this.tickersByPrice) {
      if (this.getAgeMs(ticker, Date.now()) > PRICE_RETENTION_MS) {
        this.tickersByPrice.delete(key);
      }
    }
  }

  private reportViolation({ widgetId, style, exchange }: WidgetConfig, message: string) {
    this.report.addViolation(
      'stale_as_live',
      `${style} widget ${widgetId} (${exchange}) ${message}`,
    );
  }
}
