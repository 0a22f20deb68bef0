import { widenRange, type PriceRange } from './priceRange';

const STEP_MANTISSAS = [1, 2, 5, 10];
/** A round step may be this much smaller than the exact one, so tick counts centre on the request. */
const STEP_TOLERANCE = 1.5;
/** From the densest to the sparsest set of ticks within one power of ten. */
const LOG_MANTISSA_SETS = [[1, 2, 3, 4, 5, 7], [1, 2, 5], [1, 3], [1]];
/** Below this ratio of `max` to `min`, evenly stepped prices are still well spread on a log scale. */
const MIN_LOG_TICK_RATIO = 4;
/** A span below this share of the values is floating-point noise. */
const FLAT_TOLERANCE = 1e-12;
const FLAT_SPAN_RATIO = 0.02;

type PriceScaleOptions = {
  range: PriceRange;
  /** The y of `range.max`. */
  top: number;
  /** The y of `range.min`. */
  bottom: number;
  /** Approximate, because ticks are round numbers. Default: 5. */
  tickCount?: number;
  /** A power of ten below which ticks are not subdivided, such as a pair's price increment. */
  minTickStep?: number;
  /** Ignored unless the whole range is positive. */
  isLogarithmic?: boolean;
};

type Ticks = {
  /** Round values inside the range, ascending. */
  ticks: number[];
  /** The decimals that tell all `ticks` apart. */
  tickDecimals: number;
};

export type PriceScale = Ticks & {
  getY: (price: number) => number;
  getPrice: (y: number) => number;
};

/** Parsing gives the nearest double, whereas `3 * 10 ** -1` is 0.30000000000000004. */
function buildDecimal(mantissa: number, exponent: number): number {
  return Number(`${mantissa}e${exponent}`);
}

function getExponent(value: number): number {
  return Number(value.toExponential().split('e')[1]);
}

function buildLinearTicks({ min, max }: PriceRange, tickCount: number, minStep: number): Ticks {
  const smallestStep = Math.max((max - min) / tickCount / STEP_TOLERANCE, minStep / STEP_TOLERANCE);
  const exponent = getExponent(smallestStep);
  const mantissa = STEP_MANTISSAS.find(item => buildDecimal(item, exponent) >= smallestStep) ?? 10;
  const step = buildDecimal(mantissa, exponent);
  const ticks = [];
  for (let multiple = Math.floor(min / step); multiple <= Math.ceil(max / step); multiple += 1) {
    ticks.push(buildDecimal(multiple * mantissa, exponent));
  }
  return {
    ticks: ticks.filter(tick => tick >= min && tick <= max),
    tickDecimals: Math.max(0, -getExponent(step)),
  };
}

function buildLogTicks({ min, max }: PriceRange, tickCount: number): Ticks {
  const minExponent = getExponent(min);
  const exponents = Array.from(
    { length: getExponent(max) - minExponent + 1 },
    (_item, index) => minExponent + index,
  );
  let ticks: number[] = [];
  for (const mantissas of LOG_MANTISSA_SETS) {
    ticks = exponents
      .flatMap(exponent => mantissas.map(mantissa => buildDecimal(mantissa, exponent)))
      .filter(tick => tick >= min && tick <= max);
    if (ticks.length <= tickCount * STEP_TOLERANCE) {
      break;
    }
  }
  return { ticks, tickDecimals: Math.max(0, -getExponent(ticks[0] ?? min)) };
}

/** Gives a flat range a span, so that its value is drawn at mid-height between distinct ticks. */
function ensureSpan(range: PriceRange, minTickStep: number): PriceRange {
  const magnitude = Math.abs(range.max);
  if (range.max - range.min > magnitude * FLAT_TOLERANCE) {
    return range;
  }
  return widenRange(range, Math.max(magnitude * FLAT_SPAN_RATIO, 2 * minTickStep) || 2);
}

/** Maps prices, or any values including negative ones, to y coordinates that grow downwards. */
export function createPriceScale(options: PriceScaleOptions): PriceScale {
  const { top, bottom, tickCount = 5, minTickStep = 0, isLogarithmic = false } = options;
  const range = ensureSpan(options.range, minTickStep);
  const { min, max } = range;

  if (isLogarithmic && min > 0) {
    const heightPerLogUnit = (bottom - top) / Math.log(max / min);
    return {
      ...(max / min < MIN_LOG_TICK_RATIO
        ? buildLinearTicks(range, tickCount, minTickStep)
        : buildLogTicks(range, tickCount)),
      // A price of 0 outside the range would give Infinity, on which Android's path parser throws.
      getY: price => bottom - Math.log(Math.max(price / min, Number.EPSILON)) * heightPerLogUnit,
      getPrice: y => min * Math.exp((bottom - y) / heightPerLogUnit),
    };
  }

  const heightPerUnit = (bottom - top) / (max - min);
  return {
    ...buildLinearTicks(range, tickCount, minTickStep),
    getY: price => bottom - (price - min) * heightPerUnit,
    getPrice: y => min + (bottom - y) / heightPerUnit,
  };
}
