import type { Asset } from './assets';
import { combineSeed, createRandom, sampleNoise, sampleNormal, type Random } from './random';

// Read once, because each access to a global is slow inside Jest's sandbox.
const { abs, exp, log, max, min, sqrt } = Math;

/** A day has 576 steps of 150 s, and a step has 75 ticks of 2 s. A segment is 15 minutes. */
export const STEPS_PER_DAY = 576;
export const STEPS_PER_SEGMENT = 6;
export const TICKS_PER_STEP = 75;

const TREND_PERIODS_DAYS = [1, 2, 4, 9, 19, 41, 87, 183, 391];
const PAST_DAILY_GROWTH = 0.0007;
const JUMP_PROBABILITY = 0.015;

/**
 * Equally spaced points. `logPrices` are relative to the start price, and `cumulativeVolumes` are
 * in units of an average day's volume.
 */
export type PricePath = { logPrices: Float64Array; cumulativeVolumes: Float64Array };

type Bridge = { start: number; end: number; stepCount: number; deviation: number; volume: number };

function allocatePath(intervalCount: number): PricePath {
  const pointCount = intervalCount + 1;
  return {
    logPrices: new Float64Array(pointCount),
    cumulativeVolumes: new Float64Array(pointCount),
  };
}

/** Returns a random walk from `start` to `end`, with bursts of volatility that also raise the volume. */
function generateBridge(
  random: Random,
  { start, end, stepCount, deviation, volume }: Bridge,
): PricePath {
  const stepDeviation = deviation / sqrt(stepCount);
  const { logPrices, cumulativeVolumes } = allocatePath(stepCount);
  let offset = 0;
  let weight = 0;
  let activity = 0.8;
  for (let step = 1; step <= stepCount; step += 1) {
    const isJump = random() < JUMP_PROBABILITY;
    activity = isJump ? activity + random() : 0.96 * activity + 0.04 * 0.65;
    const move = sampleNormal(random) * activity * (isJump ? 2.5 : 1);
    offset += move * stepDeviation;
    weight += activity * (0.2 + abs(move));
    logPrices[step] = offset;
    cumulativeVolumes[step] = weight;
  }
  const drift = (end - start - offset) / stepCount;
  for (let step = 0; step <= stepCount; step += 1) {
    logPrices[step] = start + (logPrices[step] ?? 0) + drift * step;
    cumulativeVolumes[step] = ((cumulativeVolumes[step] ?? 0) * volume) / weight;
  }
  logPrices[stepCount] = end;
  return { logPrices, cumulativeVolumes };
}

/** Sums noise of several periods, which resembles a random walk but needs no earlier value. */
function sampleTrend(seed: number, dayIndex: number): number {
  return TREND_PERIODS_DAYS.reduce(
    (sum, period) =>
      sum + 0.7 * sqrt(period) * sampleNoise(combineSeed(seed, period), (dayIndex + 1000) / period),
    0,
  );
}

function getDayOpenLogPrice(asset: Asset, seed: number, dayIndex: number): number {
  if (dayIndex >= 0) {
    return asset.volatility * (sampleTrend(seed, dayIndex) - sampleTrend(seed, 0));
  }
  const trend = asset.volatility * (sampleTrend(seed, dayIndex) - sampleTrend(seed, -1));
  const growth = asset.volatility > 0.01 ? PAST_DAILY_GROWTH * (dayIndex + 1) : 0;
  return trend + growth - log(1 + asset.changePct / 100);
}

/** Returns the steps of the 24 hours that begin `dayIndex` days after the simulator's start. */
export function generateDayPath(asset: Asset, seed: number, dayIndex: number): PricePath {
  const random = createRandom(combineSeed(seed + 1, dayIndex));
  const start = getDayOpenLogPrice(asset, seed, dayIndex);
  const end = getDayOpenLogPrice(asset, seed, dayIndex + 1);
  const activity = exp(
    0.4 * sampleNoise(seed + 2, dayIndex / 70) +
      0.3 * sampleNoise(seed + 3, dayIndex / 6) +
      0.2 * sampleNormal(random),
  );
  return generateBridge(random, {
    start,
    end,
    stepCount: STEPS_PER_DAY,
    deviation: asset.volatility * sqrt(activity),
    volume: activity * (0.8 + 10 * abs(end - start)),
  });
}

/**
 * Fills the segment that begins at `firstStep` of `dayPath` with ticks. They are reflected into the
 * range of the segment's steps, so the steps alone give the exact high and low of any longer candle.
 */
export function generateSegmentPath(
  dayPath: PricePath,
  firstStep: number,
  seed: number,
): PricePath {
  const random = createRandom(seed);
  const stepPrices = dayPath.logPrices.slice(firstStep, firstStep + STEPS_PER_SEGMENT + 1);
  const stepVolumes = dayPath.cumulativeVolumes.slice(firstStep, firstStep + STEPS_PER_SEGMENT + 1);
  const { high, low } = findRange(stepPrices);
  const reflectPrice = (price: number): number =>
    price > high ? max(2 * high - price, low) : min(max(price, 2 * low - price), high);

  const path = allocatePath(STEPS_PER_SEGMENT * TICKS_PER_STEP);
  for (let step = 0; step < STEPS_PER_SEGMENT; step += 1) {
    const [start = 0, end = 0] = stepPrices.slice(step);
    const [startVolume = 0, endVolume = 0] = stepVolumes.slice(step);
    const ticks = generateBridge(random, {
      start,
      end,
      stepCount: TICKS_PER_STEP,
      deviation: 0.4 * (high - low),
      volume: endVolume - startVolume,
    });
    const firstTick = step * TICKS_PER_STEP;
    path.logPrices.set(ticks.logPrices.map(reflectPrice), firstTick);
    path.cumulativeVolumes.set(
      ticks.cumulativeVolumes.map(volume => startVolume + volume),
      firstTick,
    );
  }
  return path;
}

/** Returns the highest and lowest of `logPrices`. */
export function findRange(logPrices: Float64Array): { high: number; low: number } {
  let high = -Infinity;
  let low = Infinity;
  for (const logPrice of logPrices) {
    high = max(high, logPrice);
    low = min(low, logPrice);
  }
  return { high, low };
}
