import { getCandleOpenTime, listDollarQuotes } from '@goldwick/market-data';
import { getAsset } from './assets';
import { joinSummaries, PriceSeries, type PriceSummary } from './PriceSeries';

const DOLLAR_QUOTES = listDollarQuotes('binance');

type PriceChange = { time: number; coin: string; usdPrice: number | null };

/** A period in which neither asset's held price changes. A null price follows the seeded series. */
type HoldPeriod = {
  startTime: number;
  endTime: number;
  basePrice: number | null;
  quotePrice: number | null;
};

type PricedPair = { base: string; quote: string; priceDecimals: number };

/** Summarizes [`startTime`, `endTime`). `volume` is in units of an average day's volume. */
type PeriodSummarizer = (startTime: number, endTime: number) => PriceSummary;

/** The clock and the prices that all exchanges share: seeded series, overlaid with held prices. */
export class SimulatedPrices {
  clockOffsetMs = 0;
  readonly originTime = getCandleOpenTime(Date.now(), '15m');
  private readonly seriesByPair = new Map<string, PriceSeries>();
  private readonly priceChanges: PriceChange[] = [];

  constructor(private readonly seed: number) {}

  getTime(): number {
    return Date.now() + this.clockOffsetMs;
  }

  setPrice(coin: string, usdPrice: number | null): void {
    this.rewindPriceChanges();
    this.priceChanges.push({ time: this.getTime(), coin, usdPrice });
  }

  /** After the clock was set back, moves each coin's last change from the future to the present. */
  rewindPriceChanges(): void {
    const time = this.getTime();
    const futureIndex = this.priceChanges.findLastIndex(change => change.time <= time) + 1;
    const futureChanges = this.priceChanges.splice(futureIndex);
    const lastChanges = new Map(futureChanges.map(change => [change.coin, { ...change, time }]));
    this.priceChanges.push(...lastChanges.values());
  }

  getUsdPrice(code: string): number {
    const time = this.getTime();
    return this.createSummarizer({ base: code, quote: 'USD', priceDecimals: 20 })(time, time + 1)
      .close;
  }

  createSummarizer(pair: PricedPair): PeriodSummarizer {
    const quote = DOLLAR_QUOTES.includes(pair.quote) ? 'USD' : pair.quote;
    const periods = this.listHoldPeriods(pair.base, quote);
    return (startTime, endTime) => {
      // The last condition keeps a price that was held for 0 ms, as happens under a frozen clock.
      const overlappingPeriods = periods.filter(
        period =>
          period.startTime < endTime &&
          (period.endTime > startTime || period.startTime >= startTime),
      );
      return joinSummaries(
        overlappingPeriods.map(period =>
          this.summarizeHoldPeriod(
            { ...pair, quote },
            {
              ...period,
              startTime: Math.max(period.startTime, startTime),
              endTime: Math.min(period.endTime, endTime),
            },
          ),
        ),
      );
    };
  }

  private listHoldPeriods(base: string, quote: string): HoldPeriod[] {
    const periods: HoldPeriod[] = [];
    let period: HoldPeriod = {
      startTime: -Infinity,
      endTime: Infinity,
      basePrice: null,
      quotePrice: null,
    };
    for (const { time, coin, usdPrice } of this.priceChanges) {
      if (coin === base || coin === quote) {
        periods.push({ ...period, endTime: time });
        period = {
          ...period,
          startTime: time,
          [coin === base ? 'basePrice' : 'quotePrice']: usdPrice,
        };
      }
    }
    return [...periods, period];
  }

  private summarizeHoldPeriod(
    { base, quote, priceDecimals }: PricedPair,
    { startTime, endTime, basePrice, quotePrice }: HoldPeriod,
  ): PriceSummary {
    // A held asset is a constant multiple of USD.
    const movingBase = basePrice === null ? base : 'USD';
    const movingQuote = quotePrice === null ? quote : 'USD';
    const summary = this.getSeries(movingBase, movingQuote).summarizePeriod(startTime, endTime);
    const isExact = basePrice !== null && quote === 'USD';
    const scalePrice = (price: number): number =>
      isExact
        ? basePrice
        : Number(((price * (basePrice ?? 1)) / (quotePrice ?? 1)).toFixed(priceDecimals));
    return {
      open: scalePrice(summary.open),
      high: scalePrice(summary.high),
      low: scalePrice(summary.low),
      close: scalePrice(summary.close),
      volume: summary.volume,
    };
  }

  private getSeries(base: string, quote: string): PriceSeries {
    const key = `${base}/${quote}`;
    const series =
      this.seriesByPair.get(key) ??
      new PriceSeries(getAsset(base), getAsset(quote), this.seed, this.originTime);
    this.seriesByPair.set(key, series);
    return series;
  }
}
