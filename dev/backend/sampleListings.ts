import {
  extractPairRef,
  findDollarSymbol,
  HOUR_MS,
  type ExchangeId,
  type Listing,
} from '@goldwick/market-data';
import { callSimulatorControl } from '../simulator/SimulatorControls';
import type { DevEnvironment } from './DevEnvironment';

const SAMPLE_TOKENS: { exchange: ExchangeId; coin: string; ageHours: number }[] = [
  { exchange: 'binance', coin: 'LUMA', ageHours: 0.4 },
  { exchange: 'okx', coin: 'KITO', ageHours: 3 },
  { exchange: 'bybit', coin: 'ORBX', ageHours: 9 },
  { exchange: 'kucoin', coin: 'FERN', ageHours: 27 },
  { exchange: 'coinbase', coin: 'TIDAL', ageHours: 52 },
  { exchange: 'kraken', coin: 'EMBR', ageHours: 120 },
  { exchange: 'binance', coin: 'QUILL', ageHours: 290 },
];

/** Lists the sample tokens on the simulator, so that each returned listing has a price and a chart. */
export function createSampleListings(environment: DevEnvironment): Promise<Listing[]> {
  return Promise.all(
    SAMPLE_TOKENS.map(async ({ exchange, coin, ageHours }) => {
      const ageMs = ageHours * HOUR_MS;
      await callSimulatorControl(environment.simulatorUrl, 'listToken', exchange, coin, ageMs);
      const symbols = await environment.upstreams.marketSources[exchange].fetchSymbols();
      const symbolInfo = findDollarSymbol(exchange, symbols, coin);
      if (!symbolInfo) {
        throw new Error(`The simulator has no dollar pair for ${coin} on ${exchange}`);
      }
      const listedAt = new Date(environment.getTime() - ageMs).toISOString();
      return { ...extractPairRef({ exchange, ...symbolInfo }), listedAt };
    }),
  );
}
