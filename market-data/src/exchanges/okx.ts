import { z } from 'zod';
import { buildCandleRowSchema, OHLCV_COLUMNS } from '../candles/candleRows';
import { ExchangeClient, type Failure, type Query, type RawResponse } from '../http/ExchangeClient';
import {
  computeChangePct,
  countTickDecimals,
  nameSchema,
  numericFieldSchema,
  parseDecimal,
  parseRows,
  rowsSchema,
  tickSizeSchema,
} from '../http/wireValues';
import type { MarketSourceErrorKind } from '../MarketSourceError';
import {
  buildTickerResponse,
  type TickerFormat,
  type TickerResponse,
  type WireRow,
} from '../tickers/tickerResponse';
import { SECOND_MS, TIMEFRAME_DURATIONS_MS } from '../time';
import type { ExchangeApi, SymbolList } from './ExchangeApi';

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
const symbolRowSchema = z.object({
  instId: nameSchema,
  baseCcy: nameSchema,
  quoteCcy: nameSchema,
  tickSz: tickSizeSchema,
  state: z.string(),
  listTime: numericFieldSchema,
  contTdSwTime: numericFieldSchema,
});
const candleRowSchema = buildCandleRowSchema(OHLCV_COLUMNS);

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

async function fetchSymbolList(client: ExchangeClient): Promise<SymbolList> {
  const { body, exchangeTime } = await client.fetchJson(
    '/api/v5/public/instruments',
    { instType: 'SPOT' },
    dataSchema,
  );
  const rows = parseRows(body.data, symbolRowSchema);
  const isTrading = (row: z.infer<typeof symbolRowSchema>): boolean => {
    // `contTdSwTime` is the end of the opening auction, when there is one.
    const startTime = parseDecimal(row.contTdSwTime) ?? parseDecimal(row.listTime) ?? 0;
    return row.state === 'live' && startTime <= exchangeTime;
  };
  return {
    tradingSymbols: rows.filter(isTrading).map(row => ({
      symbol: row.instId,
      base: row.baseCcy,
      quote: row.quoteCcy,
      priceDecimals: countTickDecimals(row.tickSz),
    })),
    haltedSymbols: rows.filter(row => !isTrading(row)).map(row => row.instId),
  };
}

export function createOkxApi(baseUrl = 'https://www.okx.com'): ExchangeApi {
  const client = new ExchangeClient(baseUrl, classifyFailure, REQUEST_LIMIT);
  const tickerFormat = createTickerFormat();

  async function fetchTickers(path: string, query: Query): Promise<TickerResponse> {
    const response = await client.fetchJson(path, query, dataSchema);
    return buildTickerResponse(response.body.data, response, tickerFormat);
  }

  return {
    client,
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
        return parseRows(body.data, candleRowSchema);
      },
    },
  };
}
