import { z } from 'zod';
import { readCandles } from '../candles/candleRows';
import {
  applyServerTime,
  ExchangeClient,
  type Failure,
  type RawResponse,
} from '../http/ExchangeClient';
import {
  numericFieldSchema,
  parseDecimal,
  parseFractionAsPct,
  rowsSchema,
  type WireRow,
} from '../http/wireValues';
import { readSymbolList, type SymbolList } from '../symbols/readSymbolList';
import { buildTickerResponse, type TickerFormat } from '../tickers/tickerResponse';
import { SECOND_MS } from '../time';
import type { ExchangeApi } from './ExchangeApi';

const SUCCESS_CODE = '200000';
const RATE_LIMIT_CODE = '429000';
/** The limit is a weight of 2,000 in 30 s, or 133 tickers. */
const REQUEST_LIMIT = { burstSize: 12, requestsPerSecond: 4 };
const RATE_LIMIT_WINDOW_MS = 30 * SECOND_MS;
const CANDLE_COLUMNS = { openTime: 0, open: 1, close: 2, high: 3, low: 4, volume: 5 };

const outcomeSchema = z.object({ code: z.string(), msg: z.string().catch('') });
const dataSchema = z.object({ data: rowsSchema.nullable() });
const statisticsSchema = z.object({ data: z.looseObject({ time: numericFieldSchema }).nullable() });
const allTickersSchema = z.object({
  data: z.object({ time: numericFieldSchema, ticker: rowsSchema }),
});

const TICKER_FORMAT: TickerFormat = {
  idField: 'symbol',
  convertRow(row) {
    // KuCoin returns the success code with every figure null for an unknown symbol.
    if (row.last === null && row.volValue === null) {
      return 'notTrading';
    }
    return {
      lastPrice: row.last,
      change24hPct: parseFractionAsPct(row.changeRate),
      high24h: row.high,
      low24h: row.low,
      quoteVolume24h: row.volValue,
    };
  },
};

function classifyFailure({ json, getHeader }: RawResponse): Failure | null {
  const outcome = outcomeSchema.safeParse(json).data;
  if (!outcome || outcome.code === SUCCESS_CODE) {
    return null;
  }
  if (outcome.code === RATE_LIMIT_CODE) {
    const retryDelayMs = parseDecimal(getHeader('gw-ratelimit-reset')) ?? RATE_LIMIT_WINDOW_MS;
    return { kind: 'rateLimited', retryDelayMs };
  }
  // The code of an unknown symbol, 400100, also covers every other invalid parameter.
  return { kind: /unsupported trading pair/i.test(outcome.msg) ? 'unknownSymbol' : 'server' };
}

function isTrading(row: WireRow, exchangeTime: number): boolean {
  const startTime = parseDecimal(row.tradingStartTime);
  const hasStarted = startTime === null ? !row.callauctionIsEnabled : startTime <= exchangeTime;
  return row.enableTrading === true && hasStarted;
}

async function fetchSymbolList(client: ExchangeClient): Promise<SymbolList> {
  const { body, exchangeTime } = await client.fetchJson('/api/v2/symbols', {}, dataSchema);
  return readSymbolList(body.data ?? [], row => ({
    symbol: row.symbol,
    // A renamed coin keeps its `symbol`, so only `baseCurrency` has the current name.
    base: row.baseCurrency,
    quote: row.quoteCurrency,
    tickSize: row.priceIncrement,
    isTrading: isTrading(row, exchangeTime),
  }));
}

export function createKucoinApi(baseUrl = 'https://api.kucoin.com'): ExchangeApi {
  const client = new ExchangeClient(baseUrl, classifyFailure);
  return {
    client,
    requestLimit: REQUEST_LIMIT,
    fetchSymbolList: () => fetchSymbolList(client),
    tickers: {
      maxBatchSize: 1,
      maxSingleRequestCount: REQUEST_LIMIT.burstSize,
      async fetchSelected([symbol]) {
        const response = await client.fetchJson(
          '/api/v1/market/stats',
          { symbol },
          statisticsSchema,
        );
        const { data } = response.body;
        const times = applyServerTime(response, data?.time);
        return buildTickerResponse(data ? [data] : [], times, TICKER_FORMAT);
      },
      async fetchAll() {
        const response = await client.fetchJson('/api/v1/market/allTickers', {}, allTickersSchema);
        const { ticker, time } = response.body.data;
        return buildTickerResponse(ticker, applyServerTime(response, time), TICKER_FORMAT);
      },
    },
    candles: {
      // KuCoin's own weeks open on Thursday.
      intervals: {
        '1m': '1min',
        '15m': '15min',
        '30m': '30min',
        '1h': '1hour',
        '4h': '4hour',
        '1d': '1day',
        '1w': null,
        '1M': '1month',
      },
      // Below the maximum of 1,500, because the clock tolerance widens a range by a few rows.
      pageSize: 1490,
      paging: 'timeRange',
      async fetchPage({ symbol, interval, startTime, endTime }) {
        const query = {
          symbol,
          type: interval,
          startAt: startTime / SECOND_MS,
          endAt: Math.ceil(endTime / SECOND_MS),
        };
        const { body } = await client.fetchJson('/api/v1/market/candles', query, dataSchema);
        return readCandles(body.data ?? [], CANDLE_COLUMNS, SECOND_MS);
      },
    },
  };
}
