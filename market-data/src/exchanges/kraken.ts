import { z } from 'zod';
import { KRAKEN_HISTORY_CANDLE_COUNT } from '../candles/candleHistory';
import { OHLCV_COLUMNS, readCandles } from '../candles/candleRows';
import {
  ExchangeClient,
  type Failure,
  type Query,
  type RawResponse,
  type ResponseTimes,
} from '../http/ExchangeClient';
import { computeChangePct, isWireRow, parseDecimal, type WireRow } from '../http/wireValues';
import { MarketSourceError } from '../MarketSourceError';
import { readSymbolList, type SymbolList, type WireSymbol } from '../symbols/readSymbolList';
import {
  buildTickerResponse,
  type TickerFormat,
  type TickerResponse,
} from '../tickers/tickerResponse';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../time';
import type { ExchangeApi, StatisticsFallback } from './ExchangeApi';

const TRADING_STATUSES = ['online', 'limit_only', 'reduce_only'];
/** Index 0 of a ticker statistic covers only the time since 00:00 UTC. */
const LAST_24H_INDEX = 1;
/** Column 5 is the volume-weighted average price. */
const CANDLE_COLUMNS = { ...OHLCV_COLUMNS, volume: 6 };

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
const resultSchema = z.object({ result: z.custom<WireRow>(isWireRow) });

function getElement(values: unknown, index: number): unknown {
  return Array.isArray(values) ? values[index] : undefined;
}

const TICKER_FORMAT: TickerFormat = {
  idField: 'key',
  listRowIds: ({ base, quote }) =>
    (TICKER_KEY_NAMES.get(base) ?? [base]).map(name => `${name}/${quote}`),
  convertRow({ row }) {
    if (!isWireRow(row)) {
      return 'malformed';
    }
    const lastPrice = getElement(row.c, 0);
    const baseVolume = parseDecimal(getElement(row.v, LAST_24H_INDEX));
    const averagePrice = parseDecimal(getElement(row.p, LAST_24H_INDEX));
    return {
      lastPrice,
      change24hPct: computeChangePct(row.o, lastPrice),
      changeBasis: 'utcDay',
      high24h: getElement(row.h, LAST_24H_INDEX),
      low24h: getElement(row.l, LAST_24H_INDEX),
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

function convertSymbolRow(row: WireRow): WireSymbol {
  const [base, quote] = String(row.wsname)
    .split('/')
    .map(name => COMMON_ASSET_NAMES.get(name) ?? name);
  // Some trading pairs have no status.
  const isTrading = TRADING_STATUSES.includes(String(row.status ?? 'online'));
  return { symbol: row.altname, base, quote, tickSize: `1e-${row.pair_decimals}`, isTrading };
}

async function fetchSymbolList(client: ExchangeClient): Promise<SymbolList> {
  const { entries } = await fetchResult(client, 'AssetPairs');
  // A key such as BTC/USD:BTNL or XBTUSD.d repeats a pair for another venue.
  const mainEntries = entries.filter(({ key }) => !key.includes(':') && !key.endsWith('.d'));
  const rows = mainEntries.map(({ row }) => row);
  return readSymbolList(rows, convertSymbolRow);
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
        return readCandles(rows, CANDLE_COLUMNS, SECOND_MS);
      },
    },
    statisticsFallback: ROLLING_CHANGE_FALLBACK,
  };
}
