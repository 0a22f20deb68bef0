import { z } from 'zod';
import { OHLCV_COLUMNS, readCandles } from '../candles/candleRows';
import { ExchangeClient, type Failure, type RawResponse } from '../http/ExchangeClient';
import { computeChangePct, isWireRow, rowsSchema, type WireRow } from '../http/wireValues';
import { readSymbolList, type SymbolList } from '../symbols/readSymbolList';
import {
  buildTickerResponse,
  type TickerFormat,
  type TickerResponse,
} from '../tickers/tickerResponse';
import type { ExchangeApi } from './ExchangeApi';

/** Invalid symbol, illegal character in a symbol, and a symbol that is not trading. */
const UNKNOWN_SYMBOL_CODES = [-1121, -1100, -1220];
const RATE_LIMIT_CODE = -1003;
const FIREWALL_LIMIT_STATUS = 403;

const errorSchema = z.object({ code: z.number() });
const symbolListSchema = z.object({ symbols: rowsSchema });

const TICKER_FORMAT: TickerFormat = {
  idField: 'symbol',
  convertRow: row => ({
    lastPrice: row.lastPrice,
    change24hPct: computeChangePct(row.openPrice, row.lastPrice),
    high24h: row.highPrice,
    low24h: row.lowPrice,
    quoteVolume24h: row.quoteVolume,
  }),
};

function classifyFailure({ status, json }: RawResponse): Failure | null {
  const code = errorSchema.safeParse(json).data?.code ?? 0;
  if (status === FIREWALL_LIMIT_STATUS || code === RATE_LIMIT_CODE) {
    return { kind: 'rateLimited' };
  }
  return UNKNOWN_SYMBOL_CODES.includes(code) ? { kind: 'unknownSymbol' } : null;
}

function findTickSize({ filters }: WireRow): unknown {
  const isPriceFilter = (filter: unknown): filter is WireRow =>
    isWireRow(filter) && filter.filterType === 'PRICE_FILTER';
  return Array.isArray(filters) ? filters.find(isPriceFilter)?.tickSize : undefined;
}

async function fetchSymbolList(client: ExchangeClient): Promise<SymbolList> {
  const query = { permissions: 'SPOT', showPermissionSets: 'false', symbolStatus: 'TRADING' };
  const { body } = await client.fetchJson('/api/v3/exchangeInfo', query, symbolListSchema);
  return readSymbolList(body.symbols, row => ({
    symbol: row.symbol,
    base: row.baseAsset,
    quote: row.quoteAsset,
    tickSize: findTickSize(row),
    isTrading: row.status === 'TRADING',
  }));
}

async function fetchTickers(client: ExchangeClient, symbols?: string[]): Promise<TickerResponse> {
  // Without `symbolStatus`, a delisted symbol keeps returning its last price.
  const query = {
    symbols: symbols && JSON.stringify(symbols),
    type: 'MINI',
    symbolStatus: 'TRADING',
  };
  const response = await client.fetchJson('/api/v3/ticker/24hr', query, rowsSchema);
  return buildTickerResponse(response.body, response, TICKER_FORMAT);
}

export function createBinanceApi(baseUrl = 'https://data-api.binance.vision'): ExchangeApi {
  const client = new ExchangeClient(baseUrl, classifyFailure);
  return {
    client,
    fetchSymbolList: () => fetchSymbolList(client),
    tickers: {
      maxBatchSize: 100,
      maxSingleRequestCount: 12,
      fetchSelected: symbols => fetchTickers(client, symbols),
      fetchAll: () => fetchTickers(client),
    },
    candles: {
      intervals: {
        '1m': '1m',
        '15m': '15m',
        '30m': '30m',
        '1h': '1h',
        '4h': '4h',
        '1d': '1d',
        '1w': '1w',
        '1M': '1M',
      },
      pageSize: 1000,
      paging: 'count',
      async fetchPage({ symbol, interval, limit, endTime, isLatest }) {
        const query = { symbol, interval, limit, endTime: isLatest ? undefined : endTime - 1 };
        const { body } = await client.fetchJson('/api/v3/klines', query, rowsSchema);
        return readCandles(body, OHLCV_COLUMNS);
      },
    },
  };
}
