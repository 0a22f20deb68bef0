import type { SentimentResponse } from '@goldwick/market-data';

export const INDEX_WINDOW_DAYS = 300;
const RSI_PERIOD_DAYS = 14;
const TREND_PERIOD_DAYS = 50;

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function computeWilderAverage(values: number[]): number {
  const seed = computeMean(values.slice(0, RSI_PERIOD_DAYS));
  return values
    .slice(RSI_PERIOD_DAYS)
    .reduce((average, value) => (average * (RSI_PERIOD_DAYS - 1) + value) / RSI_PERIOD_DAYS, seed);
}

function computeRsi(closes: number[]): number {
  const changes = closes.slice(1).map((close, index) => close - (closes[index] ?? close));
  const averageGain = computeWilderAverage(changes.map(change => Math.max(change, 0)));
  const averageLoss = computeWilderAverage(changes.map(change => Math.max(-change, 0)));
  const averageMove = averageGain + averageLoss;
  return averageMove === 0 ? 50 : (100 * averageGain) / averageMove;
}

/** Maps `minimum` to 0 and `maximum` to 100, and clamps values outside that range. */
function scaleToScore(value: number, minimum: number, maximum: number): number {
  return 100 * Math.min(Math.max((value - minimum) / (maximum - minimum), 0), 1);
}

/** Returns 0 to 100 from the last `INDEX_WINDOW_DAYS` of BTC's `dailyCloses`, oldest first. */
export function computeFearGreedIndex(dailyCloses: number[]): number {
  const closes = dailyCloses.slice(-INDEX_WINDOW_DAYS);
  const lastClose = closes[INDEX_WINDOW_DAYS - 1];
  if (lastClose === undefined) {
    throw new Error(
      `dailyCloses must hold at least ${INDEX_WINDOW_DAYS} values, received ${closes.length}`,
    );
  }
  if (!closes.every(close => Number.isFinite(close) && close > 0)) {
    throw new Error('dailyCloses must hold only finite values above 0');
  }

  const movingAverage = computeMean(closes.slice(-TREND_PERIOD_DAYS));
  const momentum = computeRsi(closes);
  const trend = scaleToScore(lastClose / movingAverage - 1, -0.2, 0.3);
  const drawdown = scaleToScore(lastClose / Math.max(...closes) - 1, -0.4, 0);
  return Math.round(0.4 * momentum + 0.3 * trend + 0.3 * drawdown);
}

export function getFearGreedLabel(index: number): SentimentResponse['label'] {
  if (index <= 25) {
    return 'Extreme Fear';
  }
  if (index <= 46) {
    return 'Fear';
  }
  if (index <= 54) {
    return 'Neutral';
  }
  return index <= 75 ? 'Greed' : 'Extreme Greed';
}
