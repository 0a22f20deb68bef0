import { z } from 'zod';
import { readCandles } from '../candles/candleRows';
import {
  ExchangeClient,
  type Failure,
  type Query,
  type RawResponse,
  type ResponseTimes,
} from '../http/ExchangeClient';
import { parseDecimal, rowsSchema, type WireRow } from '../http/wireValues';
import { MarketSourceError } from '../MarketSourceError';
import { readSymbolList, type SymbolList } from '../symbols/readSymbolList';
import {
  buildTickerResponse,
  type TickerFormat,
  type TickerResponse,
} from '../tickers/tickerResponse';
import { MINUTE_MS, SECOND_MS } from '../time';
import type { ExchangeApi, StatisticsFallback } from './ExchangeApi';

const PRODUCTS_PATH = '/api/v3/brokerage/market/products';
const ALL_PRODUCTS_QUERY = { product_type: 'SPOT' };
const MAX_PRODUCT_PAGE_COUNT = 10;
/** The limit is 10 requests a second. */
const REQUEST_LIMIT = { burstSize: 5, requestsPerSecond: 5 };
const COMMON_ASSET_NAMES = new Map<unknown, string>([['CGLD', 'CELO']]);
const CANDLE_COLUMNS = {
  openTime: 'start',
  open: 'open',
  high: 'high',
  low: 'low',
  close: 'close',
  volume: 'volume',
};

const errorSchema = z.object({ error: z.string(), message: z.string() });
const productPageSchema = z.object({
  products: rowsSchema,
  pagination: z
    .object({ has_next: z.boolean().nullish(), next_cursor: z.string().nullish() })
    .nullish(),
});
const candlePageSchema = z.object({ candles: rowsSchema });

/** Orders match in `limit_only` mode, and in none of the modes below. */
function isTrading(row: WireRow): boolean {
  const isRestricted =
    row.trading_disabled || row.is_disabled || row.cancel_only || row.post_only || row.auction_mode;
  return row.status === 'online' && !isRestricted;
}

const TICKER_FORMAT: TickerFormat = {
  idField: 'product_id',
  convertRow(row) {
    if (typeof row.status !== 'string') {
      return 'malformed';
    }
    if (!isTrading(row)) {
      return 'notTrading';
    }
    return {
      lastPrice: row.price,
      change24hPct: parseDecimal(String(row.price_percentage_change_24h).replace('%', '')),
      high24h: row.high_24h,
      low24h: row.low_24h,
      quoteVolume24h: row.approximate_quote_24h_volume,
    };
  },
};

const RANGE_FALLBACK: StatisticsFallback = {
  maxCandleAgeMs: 5 * MINUTE_MS,
  maxRequestsPerCall: 5,
  isIncomplete: pair => pair.high24h === null || pair.low24h === null,
  completePair: (pair, candles) => ({
    ...pair,
    high24h: Math.max(pair.lastPrice, ...candles.map(candle => candle.high)),
    low24h: Math.min(pair.lastPrice, ...candles.map(candle => candle.low)),
    isRangeApproximate: true,
  }),
};

function classifyFailure({ json }: RawResponse): Failure | null {
  const body = errorSchema.safeParse(json).data;
  const isRejected = body?.error === 'NOT_FOUND' || body?.error === 'INVALID_ARGUMENT';
  // Both codes also describe other faults, such as a removed route.
  return isRejected && /product/i.test(body.message) ? { kind: 'unknownSymbol' } : null;
}

async function fetchProducts(
  client: ExchangeClient,
  query: Query,
): Promise<ResponseTimes & { rows: unknown[] }> {
  let rows: unknown[] = [];
  let cursor: string | undefined;
  for (let pageIndex = 0; pageIndex < MAX_PRODUCT_PAGE_COUNT; pageIndex += 1) {
    const { body, ...times } = await client.fetchJson(
      PRODUCTS_PATH,
      { ...query, cursor },
      productPageSchema,
    );
    rows = rows.concat(body.products);
    if (!body.pagination?.has_next || !body.pagination.next_cursor) {
      return { rows, ...times };
    }
    cursor = body.pagination.next_cursor;
  }
  throw new MarketSourceError(
    'invalidResponse',
    `${PRODUCTS_PATH} has more than ${MAX_PRODUCT_PAGE_COUNT} pages`,
  );
}

async function fetchSymbolList(client: ExchangeClient): Promise<SymbolList> {
  const { rows } = await fetchProducts(client, ALL_PRODUCTS_QUERY);
  const { tradingSymbols } = readSymbolList(rows, row => ({
    symbol: row.product_id,
    base: COMMON_ASSET_NAMES.get(row.base_currency_id) ?? row.base_currency_id,
    quote: row.quote_currency_id,
    tickSize: row.price_increment,
    isTrading: isTrading(row),
    isAlias: Boolean(row.alias),
  }));
  // Each ticker has its own status, which is newer than the list's.
  return { tradingSymbols, haltedSymbols: [] };
}

async function fetchTickers(client: ExchangeClient, query: Query): Promise<TickerResponse> {
  const { rows, ...times } = await fetchProducts(client, query);
  return buildTickerResponse(rows, times, TICKER_FORMAT);
}

export function createCoinbaseApi(baseUrl = 'https://api.coinbase.com'): ExchangeApi {
  const client = new ExchangeClient(baseUrl, classifyFailure);
  return {
    client,
    requestLimit: REQUEST_LIMIT,
    fetchSymbolList: () => fetchSymbolList(client),
    tickers: {
      maxBatchSize: 100,
      maxSingleRequestCount: 8,
      fetchSelected: symbols => fetchTickers(client, { product_ids: symbols }),
      fetchAll: () => fetchTickers(client, ALL_PRODUCTS_QUERY),
    },
    candles: {
      intervals: {
        '1m': 'ONE_MINUTE',
        '15m': 'FIFTEEN_MINUTE',
        '30m': 'THIRTY_MINUTE',
        '1h': 'ONE_HOUR',
        '4h': 'FOUR_HOUR',
        '1d': 'ONE_DAY',
        '1w': null,
        '1M': null,
      },
      // A range of 350 candles or more is refused.
      pageSize: 300,
      paging: 'timeRange',
      async fetchPage({ symbol, interval, startTime, endTime }) {
        const path = `${PRODUCTS_PATH}/${encodeURIComponent(symbol)}/candles`;
        const query = {
          granularity: interval,
          start: startTime / SECOND_MS,
          end: Math.floor((endTime - 1) / SECOND_MS),
        };
        const { body } = await client.fetchJson(path, query, candlePageSchema);
        return readCandles(body.candles, CANDLE_COLUMNS, SECOND_MS);
      },
    },
    statisticsFallback: RANGE_FALLBACK,
  };
}
