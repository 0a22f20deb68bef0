import { DAY_MS, type Candle } from '@goldwick/market-data';
import type { Asset } from './assets';
import {
  findRange,
  generateDayPath,
  generateSegmentPath,
  STEPS_PER_DAY,
  STEPS_PER_SEGMENT,
  TICKS_PER_STEP,
  type PricePath,
} from './pricePaths';
import { combineSeed, combineTextSeed } from './random';

const TICKS_PER_SEGMENT = TICKS_PER_STEP * STEPS_PER_SEGMENT;
const TICKS_PER_DAY = TICKS_PER_STEP * STEPS_PER_DAY;
const TICK_MS = DAY_MS / TICKS_PER_DAY;
const MAX_CACHED_PATH_COUNT = 6;

export type PriceSummary = Omit<Candle, 'openTime'>;

/** Joins the summaries of consecutive periods. `summaries` must not be empty. */
export function joinSummaries(summaries: PriceSummary[]): PriceSummary {
  return summaries.reduce((earlier, later) => ({
    open: earlier.open,
    high: Math.max(earlier.high, later.high),
    low: Math.min(earlier.low, later.low),
    close: later.close,
    volume: earlier.volume + later.volume,
  }));
}

function loadPath(
  cache: Map<number, PricePath>,
  index: number,
  generatePath: () => PricePath,
): PricePath {
  const path = cache.get(index) ?? generatePath();
  if (cache.size > MAX_CACHED_PATH_COUNT) {
    cache.clear();
  }
  cache.set(index, path);
  return path;
}

/** The seeded price of `base` in units of `quote`, as a pure function of time. */
export class PriceSeries {
  private readonly dayPaths = new Map<number, PricePath>();
  private readonly segmentPaths = new Map<number, PricePath>();

  /** `originTime` is a multiple of 15 minutes, at which both assets have their `usdPrice`. */
  constructor(
    private readonly base: Asset,
    private readonly quote: Asset,
    private readonly seed: number,
    private readonly originTime: number,
  ) {}

  /** Includes the prices at both times. `volume` is in units of an average day's volume. */
  summarizePeriod(startTime: number, endTime: number): PriceSummary {
    const endTick = Math.floor((endTime - this.originTime) / TICK_MS);
    let tick = Math.floor((startTime - this.originTime) / TICK_MS);
    const summaries: PriceSummary[] = [];
    do {
      const dayIndex = Math.floor(tick / TICKS_PER_DAY);
      const segmentIndex = Math.floor(tick / TICKS_PER_SEGMENT);
      const dayOffset = tick - dayIndex * TICKS_PER_DAY;
      const segmentOffset = tick - segmentIndex * TICKS_PER_SEGMENT;
      const segmentCount = Math.floor(
        Math.min(endTick - tick, TICKS_PER_DAY - dayOffset) / TICKS_PER_SEGMENT,
      );
      // Whole segments are read from the day's steps; only a partial one requires its ticks.
      if (segmentOffset === 0 && segmentCount > 0) {
        const dayPath = this.getDayPath(dayIndex);
        summaries.push(
          this.summarizePath(dayPath, dayOffset / TICKS_PER_STEP, segmentCount * STEPS_PER_SEGMENT),
        );
        tick += segmentCount * TICKS_PER_SEGMENT;
      } else {
        const tickCount = Math.min(endTick - tick, TICKS_PER_SEGMENT - segmentOffset);
        summaries.push(
          this.summarizePath(this.getSegmentPath(segmentIndex), segmentOffset, tickCount),
        );
        tick += tickCount;
      }
    } while (tick < endTick);
    return joinSummaries(summaries);
  }

  private summarizePath(path: PricePath, firstIndex: number, intervalCount: number): PriceSummary {
    const lastIndex = firstIndex + intervalCount;
    const logPrices = path.logPrices.subarray(firstIndex, lastIndex + 1);
    const { high, low } = findRange(logPrices);
    const convertPrice = (logPrice = 0): number =>
      (Math.exp(logPrice) * this.base.usdPrice) / this.quote.usdPrice;
    return {
      open: convertPrice(logPrices[0]),
      high: convertPrice(high),
      low: convertPrice(low),
      close: convertPrice(logPrices[intervalCount]),
      volume: (path.cumulativeVolumes[lastIndex] ?? 0) - (path.cumulativeVolumes[firstIndex] ?? 0),
    };
  }

  private getDayPath(dayIndex: number): PricePath {
    const generateAssetPath = (asset: Asset): PricePath =>
      generateDayPath(asset, combineTextSeed(this.seed, asset.code), dayIndex);
    return loadPath(this.dayPaths, dayIndex, () => {
      const basePath = generateAssetPath(this.base);
      if (this.quote.volatility === 0) {
        return basePath;
      }
      const quotePrices = generateAssetPath(this.quote).logPrices;
      const logPrices = basePath.logPrices.map((price, index) => price - (quotePrices[index] ?? 0));
      return { ...basePath, logPrices };
    });
  }

  private getSegmentPath(segmentIndex: number): PricePath {
    return loadPath(this.segmentPaths, segmentIndex, () => {
      const firstStep = segmentIndex * STEPS_PER_SEGMENT;
      const dayIndex = Math.floor(firstStep / STEPS_PER_DAY);
      const seed = combineSeed(combineTextSeed(this.seed, this.base.code), segmentIndex);
      return generateSegmentPath(
        this.getDayPath(dayIndex),
        firstStep - dayIndex * STEPS_PER_DAY,
        seed,
      );
    });
  }
}
