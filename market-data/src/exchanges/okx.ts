import { z } from 'zod';
import { OHLCV_COLUMNS, readCandles } from '../candles/candleRows';
import { ExchangeClient, type Failure, type Query, type RawResponse } from '../http/ExchangeClient';
import { computeChangePct, parseDecimal, rowsSchema, type WireRow } from '../http/wireValues';
import type { MarketSourceErrorKind } from '../MarketSourceError';
import { readSymbolList, type SymbolList } from '../symbols/readSymbolList';
import {
  buildTickerResponse,
  type TickerFormat,
  type TickerResponse,
} from '../tickers/tickerResponse';
import { SECOND_MS, TIMEFRAME_DURATIONS_MS } from '../time';
import type { ExchangeApi } from './ExchangeApi';

const SUCCESS_CODE = '0';
const FAILURE_KINDS = new Map<string, MarketSourceErrorKind>([
  ['51001', 'unknownSymbol'],
  ['50011', 'rateLimited'],
  ['50121', 'regionBlocked'],
]);
/** The limit is 20 requests in 2 s. */
const REQUEST_LIMIT = { burstSize: 10, requestsPerSecond: 5 };
/** Several times the 2 s window of OKX's rate limits. */
const RATE_LIMIT_DELAY_MS = 10 * SECOND_MS;
/** `/candles` serves the last 1,440 rows; the remainder allows for an error of the clock. */
const RECENT_CANDLE_COUNT = 1400;
/** A larger step back of `ts` is a clock correction, not a lagging cache. */
const MAX_CACHE_LAG_MS = 30 * SECOND_MS;

const codeSchema = z.object({ code: z.string() });
const dataSchema = z.object({ data: rowsSchema });

/** OKX's servers cache separately, so a later response can hold an older row. The newer one wins. */
function createTickerFormat(): TickerFormat {
  const newestRows = new Map<unknown, WireRow>();
  return {
    idField: 'instId',
    convertRow(row) {
      const previousRow = newestRows.get(row.instId) ?? row;
      const lagMs = Number(previousRow.ts) - Number(row.ts);
      const newestRow = lagMs > 0 && lagMs <= MAX_CACHE_LAG_MS ? previousRow : row;
      newestRows.set(row.instId, newestRow);
      return {
        lastPrice: newestRow.last,
        change24hPct: computeChangePct(newestRow.open24h, newestRow.last),
        high24h: newestRow.high24h,
        low24h: newestRow.low24h,
        quoteVolume24h: newestRow.volCcy24h,
      };
    },
  };
}

function classifyFailure({ json }: RawResponse): Failure | null {
  const code = codeSchema.safeParse(json).data?.code;
  if (code === undefined || code === SUCCESS_CODE) {
    return null;
  }
  return { kind: FAILURE_KINDS.get(code) ?? 'server', retryDelayMs: RATE_LIMIT_DELAY_MS };
}

function isTrading(row: WireRow, exchangeTime: number): boolean {
  // `contTdSwTime` is the end of the opening auction, when there is one.
  const startTime = parseDecimal(row.contTdSwTime) ?? parseDecimal(row.listTime) ?? 0;
  return row.state === 'live' && startTime <= exchangeTime;
}

async function fetchSymbolList(client: ExchangeClient): Promise<SymbolList> {
  const { body, exchangeTime } = await client.fetchJson(
    '/api/v5/public/instruments',
    { instType: 'SPOT' },
    dataSchema,
  );
  return readSymbolList(body.data, row => ({
    symbol: row.instId,
    base: row.baseCcy,
    quote: row.quoteCcy,
    tickSize: row.tickSz,
    isTrading: isTrading(row, exchangeTime),
  }));
}

export function createOkxApi(baseUrl = 'https://www.okx.com'): ExchangeApi {
  const client = new ExchangeClient(baseUrl, classifyFailure);
  const tickerFormat = createTickerFormat();

  async function fetchTickers(path: string, query: Query): Promise<TickerResponse> {
    const response = await client.fetchJson(path, query, dataSchema);
    return buildTickerResponse(response.body.data, response, tickerFormat);
  }

  return {
    client,
    requestLimit: REQUEST_LIMIT,
    fetchSymbolList: () => fetchSymbolList(client),
    tickers: {
      maxBatchSize: 1,
      maxSingleRequestCount: REQUEST_LIMIT.burstSize,
      fetchSelected: ([instId]) => fetchTickers('/api/v5/market/ticker', { instId }),
      fetchAll: () => fetchTickers('/api/v5/market/tickers', { instType: 'SPOT' }),
    },
    candles: {
      // Without the `utc` suffix, days, weeks and months open at 00:00 UTC+8.
      intervals: {
        '1m': '1m',
        '15m': '15m',
        '30m': '30m',
        '1h': '1H',
        '4h': '4H',
        '1d': '1Dutc',
        '1w': '1Wutc',
        '1M': '1Mutc',
      },
      pageSize: 300,
      paging: 'count',
      async fetchPage({ symbol, timeframe, interval, limit, startTime, endTime, isLatest }) {
        const ageMs = client.estimateExchangeTime() - startTime;
        const isRecent = ageMs < RECENT_CANDLE_COUNT * TIMEFRAME_DURATIONS_MS[timeframe];
        const path = isRecent ? '/api/v5/market/candles' : '/api/v5/market/history-candles';
        // `after` selects the rows that are older than its value.
        const query = {
          instId: symbol,
          bar: interval,
          limit,
          after: isLatest ? undefined : endTime,
        };
        const { body } = await client.fetchJson(path, query, dataSchema);
        return readCandles(body.data, OHLCV_COLUMNS);
      },
    },
  };
}
