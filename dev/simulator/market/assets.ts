import type { FiatCurrency } from '@goldwick/market-data';
import { combineTextSeed, createRandom } from './random';

export type Asset = {
  code: string;
  /** The price when the simulator starts. */
  usdPrice: number;
  /** The change over the 24 hours before the simulator starts. */
  changePct: number;
  /** On the largest exchange. */
  dailyUsdVolume: number;
  /** Standard deviation of the daily log return. */
  volatility: number;
};

/** Code, price in USD, 24h change in percent, daily volume in millions of USD; largest coin first. */
// prettier-ignore
const COIN_ROWS: [string, number, number, number][] = [
  ['BTC', 69_000, 2.3, 1900], ['ETH', 3480, 1.6, 1050], ['SOL', 172.4, -1.9, 520],
  ['XRP', 0.5284, 0.8, 210], ['DOGE', 0.1612, -3.2, 240], ['BNB', 598.3, 0.5, 190],
  ['ADA', 0.4571, -1.1, 62], ['AVAX', 36.42, 3.9, 58], ['SHIB', 0.00002431, -2.4, 88],
  ['LINK', 17.26, 5.2, 71], ['DOT', 7.184, -0.7, 34], ['TRX', 0.1187, 0.3, 39],
  ['LTC', 83.61, 1.2, 44], ['BCH', 471.8, -1.5, 31], ['PEPE', 0.00001226, 11.8, 310],
  ['TON', 6.874, 2.8, 47], ['NEAR', 7.213, -4.1, 66], ['UNI', 10.12, 3.1, 36],
  ['POL', 0.6948, -0.9, 28], ['SUI', 1.046, 7.4, 83], ['APT', 8.932, -2.2, 21],
  ['XLM', 0.1063, 0.6, 12], ['ATOM', 8.417, -1.3, 15], ['ICP', 11.93, 1.9, 17],
  ['ETC', 29.14, -0.4, 19], ['FIL', 5.812, 2.2, 26], ['HBAR', 0.1008, -2.9, 18],
  ['ARB', 1.118, -3.6, 49], ['OP', 2.463, 1.4, 33], ['AAVE', 104.7, 4.6, 22],
  ['INJ', 26.38, 8.9, 41], ['RENDER', 9.874, -5.3, 38], ['WIF', 3.218, -8.7, 142],
  ['BONK', 0.00003174, 6.3, 77], ['FLOKI', 0.0002683, 9.6, 95], ['FET', 2.094, -6.2, 54],
  ['TAO', 402.6, 3.4, 24], ['IMX', 2.187, -1.8, 8.4], ['STX', 1.924, 4.1, 16],
  ['GRT', 0.2946, -2.6, 11], ['VET', 0.03418, 0.9, 7.9], ['MKR', 2684, -0.8, 9.6],
  ['LDO', 2.276, 2.6, 23], ['TIA', 10.47, -7.1, 35], ['SEI', 0.5127, 1.1, 14],
  ['RUNE', 6.108, 3.7, 43], ['ALGO', 0.1863, -0.5, 6.2], ['JUP', 1.092, -3.9, 27],
  ['ONDO', 1.347, 5.8, 32], ['ENA', 0.9136, -5.7, 68], ['WLD', 4.716, -4.5, 51],
  ['PYTH', 0.4382, 2.1, 13], ['THETA', 2.141, -1.6, 5.8], ['QNT', 89.7, 0.4, 2.9],
  ['FLOW', 0.8794, -1.2, 3.6], ['SAND', 0.4413, 1.8, 9.1], ['MANA', 0.4526, 1.3, 6.7],
  ['AXS', 7.893, -2.1, 7.3], ['GALA', 0.04387, 4.9, 29], ['EGLD', 39.46, -0.6, 4.2],
  ['XTZ', 0.9482, 0.7, 2.4], ['EOS', 0.8067, -1.4, 8.8], ['NEO', 14.72, 0.2, 4.9],
  ['CHZ', 0.1439, 6.8, 25], ['SNX', 2.738, -2.8, 5.1], ['CRV', 0.4615, -4.8, 12],
  ['MINA', 0.8241, 1.5, 4.4], ['APE', 1.263, -3.4, 10], ['DYDX', 2.047, 2.4, 9.3],
  ['COMP', 59.28, 0.9, 3.8], ['CAKE', 2.864, 1.7, 11], ['ENS', 25.91, 7.9, 37],
  ['IOTA', 0.2194, -0.3, 3.1], ['KAVA', 0.6683, -1.7, 3.4], ['ZEC', 27.35, 3.3, 4.6],
  ['DASH', 29.82, -0.9, 3.2], ['1INCH', 0.4738, 2.9, 6.1], ['BAT', 0.2417, 0.5, 1.9],
  ['ZRX', 0.5349, -2.3, 2.7], ['LRC', 0.2671, -1.1, 2.8], ['ENJ', 0.3092, 1.1, 3.5],
  ['SUSHI', 1.137, -3.1, 5.4], ['YFI', 6942, 0.6, 2.2], ['KSM', 31.07, -2.5, 2.1],
  ['ANKR', 0.04263, 1.9, 4.1], ['ZIL', 0.02384, -0.8, 3.9], ['ROSE', 0.0937, 4.3, 8.2],
  ['JASMY', 0.03571, 14.2, 74], ['STRK', 1.214, -6.6, 20], ['BLUR', 0.3968, -2.7, 7.6],
  ['AR', 42.19, -5.1, 30], ['ORDI', 48.63, 6.1, 63], ['PENDLE', 6.037, 3.6, 28],
  ['MASK', 3.384, -1.9, 6.4], ['STORJ', 0.5461, 0.8, 2.6], ['QTUM', 3.612, -0.2, 1.8],
];

// prettier-ignore
const FIAT_UNITS_PER_USD: Record<FiatCurrency, number> = {
  USD: 1, EUR: 0.92, GBP: 0.785, JPY: 156.8, CNY: 7.24, KRW: 1372, CHF: 0.897, CAD: 1.368,
  AUD: 1.504, BRL: 5.26, TRY: 32.3, RUB: 89.1, INR: 83.4, MXN: 17.6, ARS: 897, AED: 3.673,
  CLP: 912, COP: 3905, CZK: 22.7, DKK: 6.86, HKD: 7.81, HUF: 360, IDR: 16_240, ILS: 3.71,
  NGN: 1480, NOK: 10.55, NZD: 1.617, PHP: 58.6, PLN: 3.95, SEK: 10.44, SGD: 1.347, THB: 36.6,
  TWD: 32.3, UAH: 40.3, VND: 25_430, ZAR: 18.8,
};

const MAJOR_COIN_VOLATILITIES: Record<string, number> = { BTC: 0.019, ETH: 0.024, BNB: 0.022 };

export const COINS: Asset[] = COIN_ROWS.map(([code, usdPrice, changePct, volumeMillions]) => ({
  code,
  usdPrice,
  changePct,
  dailyUsdVolume: volumeMillions * 1e6,
  volatility: MAJOR_COIN_VOLATILITIES[code] ?? 0.028 + Math.abs(changePct) / 500,
}));

const STABLECOINS: Asset[] = ['USDT', 'USDC'].map(code => ({
  code,
  usdPrice: 1,
  changePct: 0,
  dailyUsdVolume: 430e6,
  volatility: 0.0001,
}));

const FIAT_ASSETS: Asset[] = Object.entries(FIAT_UNITS_PER_USD).map(([code, unitsPerUsd]) => ({
  code,
  usdPrice: 1 / unitsPerUsd,
  changePct: 0,
  dailyUsdVolume: 120e6,
  volatility: code === 'USD' ? 0 : 0.002,
}));

export const ASSETS = [...COINS, ...STABLECOINS, ...FIAT_ASSETS];

const ASSETS_BY_CODE = new Map(ASSETS.map(asset => [asset.code, asset]));

/** A code outside the table gets the figures of a small new token, derived from the code. */
export function getAsset(code: string): Asset {
  const knownAsset = ASSETS_BY_CODE.get(code);
  if (knownAsset) {
    return knownAsset;
  }
  const random = createRandom(combineTextSeed(0, code));
  const usdPrice = 10 ** (2.5 * random() - 2);
  return { code, usdPrice, changePct: 0, dailyUsdVolume: 40e6, volatility: 0.09 };
}
