import {
  MAX_MULTI_COIN_PAIR_COUNT,
  MIN_MULTI_COIN_PAIR_COUNT,
  type WidgetConfig,
  type WidgetStyle,
} from '../widgetConfig';

type PairCountLimits = { minCount: number; defaultCount: number; maxCount: number };

const NO_PAIRS: PairCountLimits = { minCount: 0, defaultCount: 0, maxCount: 0 };
const ONE_PAIR: PairCountLimits = { minCount: 1, defaultCount: 1, maxCount: 1 };

/** The number of pairs that the user chooses for each style. */
export const PAIR_COUNT_LIMITS: Record<WidgetStyle, PairCountLimits> = {
  standard: ONE_PAIR,
  compact: ONE_PAIR,
  large: ONE_PAIR,
  glass: ONE_PAIR,
  multiCoin: {
    minCount: MIN_MULTI_COIN_PAIR_COUNT,
    defaultCount: 3,
    maxCount: MAX_MULTI_COIN_PAIR_COUNT,
  },
  topVolume: NO_PAIRS,
  wallet: NO_PAIRS,
  portfolioPro: NO_PAIRS,
};

export function isPortfolioStyle(style: WidgetStyle): boolean {
  return style === 'wallet' || style === 'portfolioPro';
}

export function hasRequiredPairs({ style, pairs }: WidgetConfig): boolean {
  return pairs.length >= PAIR_COUNT_LIMITS[style].minCount;
}
