import { MINUTE_MS } from '@goldwick/market-data';
import { isExpired } from '../../domain/prices/staleness';
import type { RootState } from '../types';
import { selectPausedUntil } from './selectors';

/** Three refresh intervals of `/fx`. */
const FX_MAX_AGE_MS = 15 * MINUTE_MS;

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
