import type { PairRef } from '@goldwick/market-data';
import type { RootState } from '../types';

/** Defaults to the first watchlist pair; null when the watchlist is empty too. */
export function selectBubblePair(state: RootState): PairRef | null {
  return state.settings.bubblePair ?? state.watchlist[0] ?? null;
}

/** Null while the bubble is off. */
export function selectEnabledBubblePair(state: RootState): PairRef | null {
  return state.settings.bubbleEnabled ? selectBubblePair(state) : null;
}
