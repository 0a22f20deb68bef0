import { z } from 'zod';
import { KRAKEN_HISTORY_CANDLE_COUNT } from '../candles/candleHistory';
import { buildCandleRowSchema, OHLCV_COLUMNS } from '../candles/candleRows';
import {
  ExchangeClient,
  type Failure,
  type Query,
  type RawResponse,
  type ResponseTimes,
} from '../http/ExchangeClient';
import {
  computeChangePct,
  nameSchema,
  numericFieldSchema,
  parseDecimal,
  parseRows,
} from '../http/wireValues';
import { MarketSourceError } from '../MarketSourceError';
import { symbolInfoSchema, type SymbolInfo } from '../pair';
import {
  buildTickerResponse,
  type TickerFormat,
  type TickerResponse,
} from '../tickers/tickerResponse';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../time';
import type { ExchangeApi, StatisticsFallback, SymbolList } from './ExchangeApi';

const TRADING_STATUSES = ['online', 'limit_only', 'reduce_only'];

/** Maps the asset names in `wsname` to those of the other exchanges. */
const COMMON_ASSET_NAMES = new Map([
  ['XBT', 'BTC'],
  ['XDG', 'DOGE'],
  ['LUNA', 'LUNC'],
  ['LUNA2', 'LUNA'],
  ['UST', 'USTC'],
  ['REP', 'REPV1'],
  ['REPV2', 'REP'],
  ['NANO', 'XNO'],
]);

/** A ticker key may use either name of these assets, so the unambiguous one is tried first. */
const TICKER_KEY_NAMES = new Map([
  ['LUNC', ['LUNC', 'LUNA']],
  ['LUNA', ['LUNA2', 'LUNA']],
  ['USTC', ['USTC', 'UST']],
  ['REPV1', ['REPV1', 'REP']],
  ['REP', ['REPV2', 'REP']],
  ['XNO', ['XNO', 'NANO']],
]);

const errorSchema = z.object({ error: z.array(z.string()) });
const resultSchema = z.object({ result: z.record(z.string(), z.unknown()) });
const symbolRowSchema = z.object({
  altname: nameSchema,
  wsname: z.string().regex(/^[^/]+\/[^/]+$/),
  pair_decimals: symbolInfoSchema.shape.priceDecimals,
  // Some trading pairs have no status.
  status: z.string().default('online'),
});
/** Index 0 covers the time since 00:00 UTC, and index 1 the last 24 hours. */
const statisticSchema = z.array(z.unknown()).catch([]);
const tickerEntrySchema = z.object({
  row: z.object({
    c: z.array(z.unknown()),
    o: numericFieldSchema,
    h: statisticSchema,
    l: statisticSchema,
    v: statisticSchema,
    p: statisticSchema,
  }),
});
// Column 5 is the volume-weighted average price.
const candleRowSchema = buildCandleRowSchema({ ...OHLCV_COLUMNS, volume: 6 }, SECOND_MS);

const TICKER_FORMAT: TickerFormat = {
  idField: 'key',
  listRowIds: ({ base, quote }) =>
    (TICKER_KEY_NAMES.get(base) ?? [base]).map(name => `${name}/${quote}`),
  convertRow(entry) {
    const row = tickerEntrySchema.safeParse(entry).data?.row;
    if (!row) {
      return 'malformed';
    }
    const baseVolume = parseDecimal(row.v[1]);
    const averagePrice = parseDecimal(row.p[1]);
    return {
      lastPrice: row.c[0],
      change24hPct: computeChangePct(row.o, row.c[0]),
      changeBasis: 'utcDay',
      high24h: row.h[1],
      low24h: row.l[1],
      quoteVolume24h:
        baseVolume === null || averagePrice === null ? null : baseVolume * averagePrice,
    };
  },
};

const ROLLING_CHANGE_FALLBACK: StatisticsFallback = {
  // One response holds the reference prices of the next 24 hours.
  maxCandleAgeMs: 12 * HOUR_MS,
  // The OHLC rate limit applies to each pair separately.
  maxRequestsPerCall: 10,
  isIncomplete: pair => pair.changeBasis === 'utcDay',
  completePair(pair, [oldestCandle]) {
    if (!oldestCandle || oldestCandle.openTime > pair.exchangeTime - DAY_MS) {
      return pair;
    }
    const change24hPct = computeChangePct(oldestCandle.open, pair.lastPrice);
    return { ...pair, change24hPct, changeBasis: 'rolling24h' };
  },
};

function classifyFailure({ json, exchangeTime }: RawResponse): Failure | null {
  // Errors start with E, and warnings with W.
  const errors = errorSchema.safeParse(json).data?.error.filter(entry => entry.startsWith('E'));
  if (!errors?.length) {
    return null;
  }
  const message = errors.join();
  if (/Too many requests|Rate limit exceeded|Throttled/.test(message)) {
    const retrySeconds = /Throttled: ?(\d+)/.exec(message)?.[1];
    const retryDelayMs = retrySeconds ? Number(retrySeconds) * SECOND_MS - exchangeTime : undefined;
    return { kind: 'rateLimited', retryDelayMs };
  }
  return { kind: /(Unknown|Invalid) asset pair/.test(message) ? 'unknownSymbol' : 'server' };
}

/** `assetVersion=1` makes the result's keys display names such as BTC/USD, not XXBTZUSD. */
async function fetchResult(
  client: ExchangeClient,
  method: string,
  query: Query = {},
): Promise<ResponseTimes & { entries: { key: string; row: unknown }[] }> {
  const { body, ...times } = await client.fetchJson(
    `/0/public/${method}`,
    { assetVersion: 1, ...query },
    resultSchema,
  );
  return { entries: Object.entries(body.result).map(([key, row]) => ({ key, row })), ...times };
}

function convertSymbolRow(row: z.infer<typeof symbolRowSchema>): SymbolInfo {
  const [base = '', quote = ''] = row.wsname
    .split('/')
    .map(name => COMMON_ASSET_NAMES.get(name) ?? name);
  return { symbol: row.altname, base, quote, priceDecimals: row.pair_decimals };
}

async function fetchSymbolList(client: ExchangeClient): Promise<SymbolList> {
  const { entries } = await fetchResult(client, 'AssetPairs');
  // A key such as BTC/USD:BTNL or XBTUSD.d repeats a pair for another venue.
  const mainEntries = entries.filter(({ key }) => !key.includes(':') && !key.endsWith('.d'));
  const rows = parseRows(
    mainEntries.map(({ row }) => row),
    symbolRowSchema,
  );
  return {
    tradingSymbols: rows.filter(row => TRADING_STATUSES.includes(row.status)).map(convertSymbolRow),
    haltedSymbols: rows
      .filter(row => !TRADING_STATUSES.includes(row.status))
      .map(row => row.altname),
  };
}

async function fetchTickers(client: ExchangeClient, symbols?: string[]): Promise<TickerResponse> {
  const { entries, ...times } = await fetchResult(client, 'Ticker', { pair: symbols?.join(',') });
  return buildTickerResponse(entries, times, TICKER_FORMAT);
}

export function createKrakenApi(baseUrl = 'https://api.kraken.com'): ExchangeApi {
  const client = new ExchangeClient(baseUrl, classifyFailure);
  return {
    client,
    fetchSymbolList: () => fetchSymbolList(client),
    tickers: {
      // A much longer `pair` list fails with HTTP 520.
      maxBatchSize: 100,
      maxSingleRequestCount: 3,
      fetchSelected: symbols => fetchTickers(client, symbols),
      fetchAll: () => fetchTickers(client),
    },
    candles: {
      // Kraken's own weeks open on Thursday.
      intervals: {
        '1m': '1',
        '15m': '15',
        '30m': '30',
        '1h': '60',
        '4h': '240',
        '1d': '1440',
        '1w': null,
        '1M': null,
      },
      pageSize: KRAKEN_HISTORY_CANDLE_COUNT,
      paging: 'none',
      async fetchPage({ symbol, interval, startTime }) {
        const query = { pair: symbol, interval, since: startTime / SECOND_MS - 1 };
        const { entries } = await fetchResult(client, 'OHLC', query);
        const rows = entries.map(({ row }) => row).find(Array.isArray);
        if (!rows) {
          throw new MarketSourceError(
            'invalidResponse',
            `The OHLC result has no rows for ${symbol}`,
          );
        }
        return parseRows(rows, candleRowSchema);
      },
    },
    statisticsFallback: ROLLING_CHANGE_FALLBACK,
  };
}
