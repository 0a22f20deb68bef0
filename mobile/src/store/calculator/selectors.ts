import { MINUTE_MS, type PairRef } from '@goldwick/market-data';
import { isExpired } from '../../domain/prices/staleness';
import { selectPausedUntil } from '../core/selectors';
import type { RootState } from '../types';

/** Three refresh intervals of `/fx`. */
const FX_MAX_AGE_MS = 15 * MINUTE_MS;

/** Returns a new array on each call; components compare it with `shallowEqual`. */
export function selectReferencePairs(state: RootState, assets: string[]): PairRef[] {
  return assets.flatMap(asset => state.conversion.referencePairs[asset] ?? []);
}

/** Returns null while the fiat rates are current, missing, or old only because of quiet hours. */
export function selectFxStaleSince(state: RootState, now: number): number | null {
  const { fx, hasFxRequestFailed } = state.conversion;
  if (!fx) {
    return null;
  }
  const updatedAt = Date.parse(fx.updatedAt);
  const isOverdue =
    selectPausedUntil(state, now) === null && isExpired(updatedAt, now, FX_MAX_AGE_MS);
  return hasFxRequestFailed || isOverdue ? updatedAt : null;
}
