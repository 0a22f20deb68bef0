import type { PairRef } from '@goldwick/market-data';
import type { RootState } from '../types';

/** Returns a new array on each call; components compare it with `shallowEqual`. */
export function selectReferencePairs(state: RootState, assets: string[]): PairRef[] {
  return assets.flatMap(asset => state.conversion.referencePairs[asset] ?? []);
}
