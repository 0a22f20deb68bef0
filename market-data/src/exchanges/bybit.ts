import { z } from 'zod';
import { OHLCV_COLUMNS, readCandles } from '../candles/candleRows';
import {
  applyServerTime,
  ExchangeClient,
  type Failure,
  type Query,
  type RawResponse,
  type ResponseTimes,
} from '../http/ExchangeClient';
import { isWireRow, numericFieldSchema, parseFractionAsPct, rowsSchema } from '../http/wireValues';
import type { MarketSourceErrorKind } from '../MarketSourceError';
import { readSymbolList, type SymbolList } from '../symbols/readSymbolList';
import {
  buildTickerResponse,
  type TickerFormat,
  type TickerResponse,
} from '../tickers/tickerResponse';
import { MINUTE_MS } from '../time';
import type { ExchangeApi } from './ExchangeApi';

const INVALID_PARAMETER_CODE = 10001;
const FAILURE_KINDS = new Map<number, MarketSourceErrorKind>([
  [10006, 'rateLimited'],
  [10009, 'regionBlocked'],
]);
const BAN_DURATION_MS = 10 * MINUTE_MS;

const outcomeSchema = z.object({ retCode: z.number(), retMsg: z.string() });
const listSchema = z.object({ result: z.object({ list: rowsSchema }), time: numericFieldSchema });

const TICKER_FORMAT: TickerFormat = {
  idField: 'symbol',
  convertRow: row => ({
    lastPrice: row.lastPrice,
    change24hPct: parseFractionAsPct(row.price24hPcnt),
    high24h: row.highPrice24h,
    low24h: row.lowPrice24h,
    quoteVolume24h: row.turnover24h,
  }),
};

function classifyFailure({ status, text, json }: RawResponse): Failure | null {
  // HTTP 403 is either a ban for exceeding the rate limit or a regional block.
  if (status === 403) {
    return /too frequent/i.test(text)
      ? { kind: 'rateLimited', retryDelayMs: BAN_DURATION_MS }
      : { kind: 'regionBlocked' };
  }
  const outcome = outcomeSchema.safeParse(json).data;
  if (!outcome || outcome.retCode === 0) {
    return null;
  }
  const namesSymbol = /not supported symbols|symbol (is )?invalid|invalid symbol/i.test(
    outcome.retMsg,
  );
  if (outcome.retCode === INVALID_PARAMETER_CODE && namesSymbol) {
    return { kind: 'unknownSymbol' };
  }
  return { kind: FAILURE_KINDS.get(outcome.retCode) ?? 'server' };
}

/** Without `category=spot`, Bybit answers for the perpetual contract of the same name. */
async function fetchSpotRows(
  client: ExchangeClient,
  resource: string,
  query: Query = {},
): Promise<ResponseTimes & { rows: unknown[] }> {
  const { body, ...times } = await client.fetchJson(
    `/v5/market/${resource}`,
    { category: 'spot', ...query },
    listSchema,
  );
  return { rows: body.result.list, ...applyServerTime(times, body.time) };
}

async function fetchSymbolList(client: ExchangeClient): Promise<SymbolList> {
  const { rows } = await fetchSpotRows(client, 'instruments-info');
  return readSymbolList(rows, row => ({
    symbol: row.symbol,
    base: row.baseCoin,
    quote: row.quoteCoin,
    tickSize: isWireRow(row.priceFilter) ? row.priceFilter.tickSize : undefined,
    isTrading: row.status === 'Trading',
  }));
}

async function fetchTickers(client: ExchangeClient, symbol?: string): Promise<TickerResponse> {
  const { rows, ...times } = await fetchSpotRows(client, 'tickers', { symbol });
  return buildTickerResponse(rows, times, TICKER_FORMAT);
}

export function createBybitApi(baseUrl = 'https://api.bybit.com'): ExchangeApi {
  const client = new ExchangeClient(baseUrl, classifyFailure);
  return {
    client,
    fetchSymbolList: () => fetchSymbolList(client),
    tickers: {
      maxBatchSize: 1,
      maxSingleRequestCount: 20,
      fetchSelected: ([symbol]) => fetchTickers(client, symbol),
      fetchAll: () => fetchTickers(client),
    },
    candles: {
      intervals: {
        '1m': '1',
        '15m': '15',
        '30m': '30',
        '1h': '60',
        '4h': '240',
        '1d': 'D',
        '1w': 'W',
        '1M': 'M',
      },
      pageSize: 1000,
      paging: 'count',
      async fetchPage({ symbol, interval, limit, endTime, isLatest }) {
        const query = { symbol, interval, limit, end: isLatest ? undefined : endTime - 1 };
        const { rows } = await fetchSpotRows(client, 'kline', query);
        return readCandles(rows, OHLCV_COLUMNS);
      },
    },
  };
}
