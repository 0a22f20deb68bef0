import type { Candle, Timeframe } from '../candle';
import type { ExchangeId } from '../exchange';
import type { CandlePageQuery, ExchangeApi } from '../exchanges/ExchangeApi';
import type { CandleQuery } from '../MarketSource';
import { hasErrorKind } from '../MarketSourceError';
import { getCandleCloseTime, getCandleOpenTime, MINUTE_MS, shiftCandleOpenTime } from '../time';
import { getCandleHistoryStartTime } from './candleHistory';
import { aggregateCandles, sortDistinctCandles } from './candleSeries';

/** The error of the estimated exchange clock that a range ending at the present allows for. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;
/** Precedes every exchange, and keeps the start of a long range positive. */
const EARLIEST_TIME = Date.UTC(2010, 0, 1);
/** A range that idle periods left short is followed by a few requests for ever wider ones. */
const MAX_EXTRA_PAGE_COUNT = 4;
const RANGE_GROWTH_FACTOR = 8;

type Series = Pick<CandlePageQuery, 'symbol' | 'timeframe' | 'interval'>;

/** Builds a candle series from an exchange's pages. */
export class CandleFetcher {
  constructor(
    private readonly exchange: ExchangeId,
    private readonly api: ExchangeApi,
  ) {}

  /** Repeats the request once when its response shows that the range came from a wrong clock. */
  async fetchCandles(symbol: string, timeframe: Timeframe, query: CandleQuery): Promise<Candle[]> {
    const { client, candles: endpoint } = this.api;
    const assumedOffsetMs = client.clockOffsetMs;
    const dependsOnClock = endpoint.paging !== 'count' || query.endTime !== undefined;
    const wasRangeWrong = (): boolean =>
      dependsOnClock && Math.abs(client.clockOffsetMs - assumedOffsetMs) > CLOCK_TOLERANCE_MS;
    try {
      const candles = await this.fetchSeries(symbol, timeframe, query);
      if (!wasRangeWrong()) {
        return candles;
      }
    } catch (error) {
      // An exchange may refuse a range that starts in its future.
      if (!hasErrorKind(error, 'server') || !wasRangeWrong()) {
        throw error;
      }
    }
    return this.fetchSeries(symbol, timeframe, query);
  }

  private fetchSeries(symbol: string, timeframe: Timeframe, query: CandleQuery): Promise<Candle[]> {
    const interval = this.api.candles.intervals[timeframe];
    return interval === null
      ? this.fetchAggregated(symbol, timeframe, query)
      : this.fetchPages({ symbol, timeframe, interval }, query);
  }

  private async fetchAggregated(
    symbol: string,
    timeframe: Timeframe,
    { limit, endTime, startTime = EARLIEST_TIME }: CandleQuery,
  ): Promise<Candle[]> {
    const days = await this.fetchSeries(symbol, '1d', {
      limit: limit * (timeframe === '1w' ? 7 : 31),
      startTime: getCandleOpenTime(startTime, timeframe),
      endTime: endTime && getCandleCloseTime(getCandleOpenTime(endTime - 1, timeframe), timeframe),
    });
    // A bucket that opens before the history does lacks its first days.
    const historyStartTime = getCandleHistoryStartTime(
      this.exchange,
      timeframe,
      this.api.client.estimateExchangeTime(),
    );
    return aggregateCandles(days, timeframe)
      .filter(({ openTime }) => openTime >= historyStartTime)
      .slice(-limit);
  }

  private async fetchPages(
    series: Series,
    { limit, endTime, startTime = EARLIEST_TIME }: CandleQuery,
  ): Promise<Candle[]> {
    const { pageSize, paging, fetchPage } = this.api.candles;
    const maxPageCount = Math.ceil(limit / pageSize) + MAX_EXTRA_PAGE_COUNT;
    const firstOpenTime = getCandleOpenTime(startTime, series.timeframe);
    let candles: Candle[] = [];
    let cursorTime = endTime ?? Infinity;

    for (let pageIndex = 0; pageIndex < maxPageCount; pageIndex += 1) {
      const missingCount = limit - candles.length;
      if (missingCount <= 0 || cursorTime <= Math.max(firstOpenTime, EARLIEST_TIME)) {
        break;
      }
      const growth = paging === 'timeRange' ? RANGE_GROWTH_FACTOR ** pageIndex : 1;
      const query = this.buildPageQuery(
        series,
        Math.min(missingCount * growth, pageSize),
        cursorTime,
      );
      const rows = await fetchPage(query);
      const page = sortDistinctCandles(rows).filter(({ openTime }) => openTime < cursorTime);
      candles = [...page, ...candles];
      if (this.isLastPage(query, page.length, firstOpenTime)) {
        break;
      }
      cursorTime = page[0]?.openTime ?? query.startTime;
    }
    return candles.filter(({ openTime }) => openTime >= firstOpenTime).slice(-limit);
  }

  private buildPageQuery(series: Series, limit: number, cursorTime: number): CandlePageQuery {
    const { timeframe } = series;
    const exchangeTime = this.api.client.estimateExchangeTime();
    const latestTime = exchangeTime + CLOCK_TOLERANCE_MS;
    const lastCertainTime = Math.min(cursorTime - 1, exchangeTime - CLOCK_TOLERANCE_MS);
    const lastOpenTime = getCandleOpenTime(lastCertainTime, timeframe);
    return {
      ...series,
      limit,
      startTime: Math.max(shiftCandleOpenTime(lastOpenTime, timeframe, 1 - limit), EARLIEST_TIME),
      endTime: Math.ceil(Math.min(cursorTime, latestTime)),
      isLatest: cursorTime > latestTime,
    };
  }

  private isLastPage(
    { limit, startTime }: CandlePageQuery,
    rowCount: number,
    firstOpenTime: number,
  ): boolean {
    const { paging, pageSize } = this.api.candles;
    if (paging === 'timeRange') {
      return startTime <= firstOpenTime || (rowCount === 0 && limit === pageSize);
    }
    return paging === 'none' || rowCount < limit;
  }
}
