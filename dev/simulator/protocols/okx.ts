import { DAY_MS, getCandleCloseTime, HOUR_MS, TIMEFRAME_DURATIONS_MS } from '@goldwick/market-data';
import type { ExchangeMarket, Instrument } from '../market/ExchangeMarket';
import type { ExchangeProtocol, WireResponse } from './ExchangeProtocol';
import {
  findTimeframe,
  formatDecimal,
  formatStatistics,
  formatTickSize,
  readInteger,
} from './wireFormat';

const INTERVALS = ['1m', '15m', '30m', '1H', '4H', '1Dutc', '1Wutc', '1Mutc'];
const RECENT_CANDLE_COUNT = 1440;
const UNKNOWN_INSTRUMENT = {
  body: { code: '51001', msg: "Instrument ID doesn't exist.", data: [] },
};

// prettier-ignore
const CONSTANT_INSTRUMENT_FIELDS = {
  instType: 'SPOT', state: 'live', alias: '', auctionEndTime: '', category: '1', contTdSwTime: '',
  ctMult: '', ctType: '', ctVal: '', ctValCcy: '', expTime: '', floatPxLmtPct: '0.01', freq: '',
  futureSettlement: false, groupId: '1', initPxLmtPct: '', instCategory: '1', instFamily: '',
  lever: '5', longPosRemainingQuota: '', lotSz: '0.000001', maxLmtAmt: '10000000',
  maxIcebergSz: '999999999999.0000000000000000', maxLmtSz: '999999999999', maxMktAmt: '500000',
  maxMktSz: '500000', maxPlatOICoinLmt: '', maxPlatOILmt: '', maxPxLmtPct: '0.02',
  maxStopSz: '500000', maxTriggerSz: '999999999999.0000000000000000', method: '', minSz: '0.001',
  maxTwapSz: '999999999999.0000000000000000', openType: 'fix_price', optType: '', posLmtAmt: '',
  posLmtPct: '', preMktSwTime: '', ruleType: 'normal', seriesId: '', settleCcy: '',
  shortPosRemainingQuota: '', stk: '', uly: '', upcChg: [],
};

function buildSuccess(data: unknown[]): WireResponse {
  return { body: { code: '0', msg: '', data } };
}

function serveSymbols(market: ExchangeMarket): WireResponse {
  return buildSuccess(
    market.listTradingInstruments().map(instrument => ({
      instId: instrument.symbol,
      baseCcy: instrument.base,
      quoteCcy: instrument.quote,
      tickSz: formatTickSize(instrument),
      // Whole hours, as on the exchange, and never ahead of a clock that was set back.
      listTime: String(
        Math.floor(Math.min(instrument.listedAt, market.getTime()) / HOUR_MS) * HOUR_MS,
      ),
      tradeQuoteCcyList: [instrument.quote],
      ...CONSTANT_INSTRUMENT_FIELDS,
    })),
  );
}

function buildTickerRow(market: ExchangeMarket, instrument: Instrument): object {
  const time = market.getTime();
  const text = formatStatistics(market.getStatistics(instrument));
  const formatDayOpen = (zoneOffsetMs: number): string =>
    formatDecimal(market.getStatistics(instrument, (time + zoneOffsetMs) % DAY_MS).open);
  return {
    instType: 'SPOT',
    instId: instrument.symbol,
    last: text.close,
    lastSz: '0.250000',
    askPx: text.close,
    askSz: '3.141592',
    bidPx: text.close,
    bidSz: '2.718281',
    open24h: text.open,
    high24h: text.high,
    low24h: text.low,
    volCcy24h: text.quoteVolume,
    vol24h: text.volume,
    ts: String(time),
    sodUtc0: formatDayOpen(0),
    sodUtc8: formatDayOpen(8 * HOUR_MS),
  };
}

function serveTicker(market: ExchangeMarket, query: URLSearchParams): WireResponse {
  const instrument = market.findTradingInstrument(query.get('instId'));
  return instrument ? buildSuccess([buildTickerRow(market, instrument)]) : UNKNOWN_INSTRUMENT;
}

function serveAllTickers(market: ExchangeMarket): WireResponse {
  return buildSuccess(
    market.listTradingInstruments().map(instrument => buildTickerRow(market, instrument)),
  );
}

function serveCandles(
  market: ExchangeMarket,
  query: URLSearchParams,
  historyCandleCount: number,
): WireResponse {
  const instrument = market.findTradingInstrument(query.get('instId'));
  const timeframe = findTimeframe(INTERVALS, query.get('bar'));
  if (!instrument) {
    return UNKNOWN_INSTRUMENT;
  }
  if (!timeframe) {
    return { status: 400, body: { code: '51000', msg: 'Parameter bar error', data: [] } };
  }
  const time = market.getTime();
  const candles = market.listCandles(instrument, timeframe, {
    limit: Math.min(readInteger(query, 'limit') ?? 100, 300),
    startTime: time - historyCandleCount * TIMEFRAME_DURATIONS_MS[timeframe],
    endTime: readInteger(query, 'after'),
  });
  const rows = candles.map(candle => {
    const { open, high, low, close, volume, quoteVolume } = formatStatistics(candle);
    const closedFlag = getCandleCloseTime(candle.openTime, timeframe) <= time ? '1' : '0';
    return [
      String(candle.openTime),
      open,
      high,
      low,
      close,
      volume,
      quoteVolume,
      quoteVolume,
      closedFlag,
    ];
  });
  return buildSuccess(rows.reverse());
}

export const okxProtocol: ExchangeProtocol = {
  catalog: {
    mainQuote: 'USDT',
    coinCountsByQuote: { USDC: 36, BTC: 16, EUR: 12 },
    extraPairs: ['USDC/USDT', 'USDT/EUR'],
    volumeShare: 0.36,
    formatSymbol: (base, quote) => `${base}-${quote}`,
  },
  rateLimitedResponse: { status: 429, body: { code: '50011', msg: 'Too Many Requests' } },
  regionBlockedResponse: {
    body: { code: '50121', msg: 'Access from this IP address is refused.', data: [] },
  },
  routeRequest(market, path, query) {
    switch (path) {
      case '/api/v5/public/instruments':
        return { kind: 'symbols', ...serveSymbols(market) };
      case '/api/v5/market/ticker':
        return { kind: 'tickers', ...serveTicker(market, query) };
      case '/api/v5/market/tickers':
        return { kind: 'fullTickers', ...serveAllTickers(market) };
      case '/api/v5/market/candles':
        return { kind: 'candles', ...serveCandles(market, query, RECENT_CANDLE_COUNT) };
      case '/api/v5/market/history-candles':
        return { kind: 'candles', ...serveCandles(market, query, Infinity) };
      default:
        return null;
    }
  },
};
