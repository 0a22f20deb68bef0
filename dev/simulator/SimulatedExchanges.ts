import type { ExchangeId } from '@goldwick/market-data';
import { ExchangeMarket } from './market/ExchangeMarket';
import { SimulatedPrices } from './market/SimulatedPrices';
import { binanceProtocol } from './protocols/binance';
import { bybitProtocol } from './protocols/bybit';
import { coinbaseProtocol } from './protocols/coinbase';
import type { ExchangeProtocol, RoutedResponse, WireResponse } from './protocols/ExchangeProtocol';
import { krakenProtocol } from './protocols/kraken';
import { kucoinProtocol } from './protocols/kucoin';
import { okxProtocol } from './protocols/okx';
import type { SimulatedFailure, SimulatorControls } from './SimulatorControls';

const PROTOCOLS: Record<ExchangeId, ExchangeProtocol> = {
  binance: binanceProtocol,
  coinbase: coinbaseProtocol,
  kraken: krakenProtocol,
  okx: okxProtocol,
  bybit: bybitProtocol,
  kucoin: kucoinProtocol,
};

/** A null `response` is never sent, so that the client times out. */
type Outcome = Pick<RoutedResponse, 'kind'> & { response: WireResponse | null };

function applyFailure(
  failure: SimulatedFailure,
  protocol: ExchangeProtocol,
  response: WireResponse,
): WireResponse | null {
  switch (failure) {
    case 'server':
      return { status: 503, body: '<html><body>503 Service Unavailable</body></html>' };
    case 'timeout':
      return null;
    case 'rateLimited':
      return protocol.rateLimitedResponse;
    case 'regionBlocked':
      return (
        protocol.regionBlockedResponse ?? { status: 451, body: 'Unavailable For Legal Reasons' }
      );
    case 'htmlBody':
      return { body: '<html><body>Sign in to this Wi-Fi network</body></html>' };
    case 'truncatedBody': {
      const text = JSON.stringify(response.body);
      return { body: text.slice(0, text.length / 2) };
    }
  }
}

/** The state of all six exchanges, without the HTTP server. */
export class SimulatedExchanges implements SimulatorControls {
  readonly prices: SimulatedPrices;
  private readonly markets = new Map<ExchangeId, ExchangeMarket>();
  private readonly failures = new Map<ExchangeId, SimulatedFailure | null>();

  constructor(seed: number) {
    this.prices = new SimulatedPrices(seed);
  }

  setPrice(coin: string, usdPrice: number | null): void {
    this.prices.setPrice(coin, usdPrice);
  }

  setClockOffset(offsetMs: number): void {
    this.prices.clockOffsetMs = Math.round(offsetMs);
  }

  setFailure(exchange: ExchangeId, failure: SimulatedFailure | null): void {
    this.failures.set(exchange, failure);
  }

  listToken(exchange: ExchangeId, coin: string, ageMs?: number): void {
    this.getMarket(exchange).listToken(coin, ageMs);
  }

  delistToken(exchange: ExchangeId, coin: string): void {
    this.getMarket(exchange).delistToken(coin);
  }

  /** Returns null for an unknown `path`. */
  handleRequest(exchange: ExchangeId, path: string, query: URLSearchParams): Outcome | null {
    this.prices.rewindPriceChanges();
    const protocol = PROTOCOLS[exchange];
    const response = protocol.routeRequest(this.getMarket(exchange), path, query);
    if (!response) {
      return null;
    }
    const failure = this.failures.get(exchange);
    return {
      kind: response.kind,
      response: failure ? applyFailure(failure, protocol, response) : response,
    };
  }

  private getMarket(exchange: ExchangeId): ExchangeMarket {
    const market =
      this.markets.get(exchange) ?? new ExchangeMarket(PROTOCOLS[exchange].catalog, this.prices);
    this.markets.set(exchange, market);
    return market;
  }
}
