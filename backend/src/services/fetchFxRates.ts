import { isFiatCurrency, type FxResponse } from '@goldwick/market-data';
import { z } from 'zod';
import { downloadBytes } from './downloadBytes';
import type { Upstreams } from './Upstreams';

type RateEntry = [currency: string, unitsPerUsd: number];

const coinbaseRatesSchema = z.object({
  data: z.object({ currency: z.literal('USD'), rates: z.record(z.string(), z.unknown()) }),
});

function isServedCurrency(code: string): boolean {
  return isFiatCurrency(code) || code === 'USDT' || code === 'USDC';
}

function buildFxResponse(entries: RateEntry[], now: number): FxResponse {
  const usableEntries = entries.filter(
    ([code, rate]) => code !== 'USD' && isServedCurrency(code) && Number.isFinite(rate) && rate > 0,
  );
  if (!usableEntries.some(([code]) => isFiatCurrency(code))) {
    throw new Error(`None of the ${entries.length} received rates is a usable fiat rate`);
  }
  const rates = { USD: 1, ...Object.fromEntries(usableEntries) };
  return { base: 'USD', rates, updatedAt: new Date(now).toISOString() };
}

export async function fetchCoinbaseRates(upstreams: Upstreams, now: number): Promise<FxResponse> {
  const body = await downloadBytes(upstreams.coinbaseRatesUrl);
  const { rates } = coinbaseRatesSchema.parse(JSON.parse(body.toString())).data;
  const entries = Object.entries(rates).map(([code, rate]): RateEntry => [code, Number(rate)]);
  return buildFxResponse(entries, now);
}

/** Kraken trades six fiat currencies against USD: some as the base (EUR/USD), some as the quote (USD/JPY). */
export async function fetchKrakenRates(upstreams: Upstreams, now: number): Promise<FxResponse> {
  const { kraken } = upstreams.marketSources;
  const symbols = (await kraken.fetchSymbols()).filter(
    ({ base, quote }) => [base, quote].includes('USD') && [base, quote].every(isServedCurrency),
  );
  const { pairs } = await kraken.fetchTickers(symbols);
  const entries = pairs.map(({ base, quote, lastPrice }): RateEntry =>
    base === 'USD' ? [quote, lastPrice] : [base, 1 / lastPrice],
  );
  return buildFxResponse(entries, now);
}
