import { setImmediate } from 'node:timers/promises';
import {
  buildExchangeRecord,
  createMarketSource,
  getPairId,
  MarketSourceError,
  type ExchangeId,
  type MarketSource,
  type Pair,
  type PairRef,
} from '@goldwick/market-data';
import { SimulatedPrices } from '../../dev/simulator/market/SimulatedPrices';
import { getExchangeBaseUrl, SIMULATED_FAILURES } from '../../dev/simulator/SimulatorControls';
import type { ExchangeSimulator } from '../../dev/simulator/startExchangeSimulator';
import { RECOVERY_DURATION_MS, type SoakClock } from './SoakClock';

export const EXCHANGE_FAULTS = [...SIMULATED_FAILURES, 'candleTimeout'] as const;
type ExchangeFault = (typeof EXCHANGE_FAULTS)[number];

/** The exchange simulator with its faults, and the true prices that the oracles compare against. */
export class SoakMarket {
  /** The exchanges whose last ticker request failed. */
  readonly failedExchanges = new Set<ExchangeId>();
  handleTickers: (tickers: Pair[]) => void = () => {};
  private isOnline = true;
  private networkRecoveryTime = 0;
  private readonly prices: SimulatedPrices;
  private readonly faults = new Map<ExchangeId, ExchangeFault | null>();
  private readonly recoveryTimes = new Map<ExchangeId, number>();
  private readonly delistedPairIds = new Set<string>();
  /** Listed again, but without a price since. */
  private readonly resumingPairIds = new Set<string>();
  private readonly pendingRequests = new Set<Promise<unknown>>();

  /** `seed` must be that of `simulator`, which must have started at the present time. */
  constructor(
    readonly simulator: ExchangeSimulator,
    private readonly clock: SoakClock,
    seed: number,
  ) {
    this.prices = new SimulatedPrices(seed);
  }

  /** Reads the seeded series itself, at its resolution of 2 s. Includes both times. */
  summarizePrices(pair: PairRef, startTime: number, endTime: number) {
    return this.prices.createSummarizer(pair)(startTime, endTime + 1);
  }

  setFault(exchange: ExchangeId, fault: ExchangeFault | null) {
    this.faults.set(exchange, fault);
    this.recoveryTimes.set(exchange, fault ? Infinity : this.clock.trueTime + RECOVERY_DURATION_MS);
    const isTimeout = fault === 'timeout' || fault === 'candleTimeout';
    this.simulator.setFailure(exchange, isTimeout ? null : fault);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.networkRecoveryTime = isOnline ? this.clock.trueTime + RECOVERY_DURATION_MS : Infinity;
  }

  delistPair(pair: PairRef) {
    this.delistedPairIds.add(getPairId(pair));
    this.simulator.delistToken(pair.exchange, pair.base);
  }

  relistPair(pair: PairRef) {
    this.delistedPairIds.delete(getPairId(pair));
    this.resumingPairIds.add(getPairId(pair));
    this.simulator.listToken(pair.exchange, pair.base);
  }

  isTrading(pair: PairRef) {
    return !this.delistedPairIds.has(getPairId(pair)) && !this.resumingPairIds.has(getPairId(pair));
  }

  /** False during a fault, and for as long afterwards as the app may still be backing off. */
  isCheckable(pair: PairRef) {
    const recoveryTime = Math.max(
      this.recoveryTimes.get(pair.exchange) ?? 0,
      this.networkRecoveryTime,
    );
    return this.isTrading(pair) && this.clock.trueTime >= recoveryTime;
  }

  /** Returns new instances of the real adapters. A timeout rejects at once, outside the adapter. */
  createSources() {
    return buildExchangeRecord((exchange): MarketSource => {
      const baseUrl = getExchangeBaseUrl(this.simulator.url, exchange);
      const source = createMarketSource(exchange, { baseUrl, isThrottled: false });
      return {
        ...source,
        fetchSymbols: (...parameters) =>
          this.sendRequest(exchange, ['timeout'], () => source.fetchSymbols(...parameters)),
        fetchCandles: (...parameters) =>
          this.sendRequest(exchange, ['timeout', 'candleTimeout'], () =>
            source.fetchCandles(...parameters),
          ),
        fetchTickers: async (...parameters) => {
          try {
            const result = await this.sendRequest(exchange, ['timeout'], () =>
              source.fetchTickers(...parameters),
            );
            this.recordTickers(exchange, result.pairs);
            return result;
          } catch (error) {
            this.failedExchanges.add(exchange);
            throw error;
          }
        },
      };
    });
  }

  /** Also waits for requests that no task awaits, so that time never jumps during one. */
  async waitUntilIdle() {
    do {
      await Promise.allSettled(this.pendingRequests);
      await setImmediate();
    } while (this.pendingRequests.size > 0);
  }

  private recordTickers(exchange: ExchangeId, tickers: Pair[]) {
    this.failedExchanges.delete(exchange);
    tickers.forEach(({ id }) => this.resumingPairIds.delete(id));
    this.handleTickers(tickers);
  }

  private async sendRequest<Result>(
    exchange: ExchangeId,
    timeoutFaults: ExchangeFault[],
    callAdapter: () => Promise<Result>,
  ) {
    if (!this.isOnline) {
      throw new MarketSourceError('network', 'Simulated network failure');
    }
    if (timeoutFaults.includes(this.faults.get(exchange))) {
      throw new MarketSourceError('timeout', 'Simulated timeout');
    }
    const request = callAdapter();
    this.pendingRequests.add(request);
    return request.finally(() => this.pendingRequests.delete(request));
  }
}
