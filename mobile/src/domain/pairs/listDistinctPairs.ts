import { getPairId, type PairRef } from '@goldwick/market-data';

export function listDistinctPairs(pairs: PairRef[]): PairRef[] {
  return [...new Map(pairs.map(pair => [getPairId(pair), pair])).values()];
}
