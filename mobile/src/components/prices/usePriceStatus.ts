import type { PairRef } from '@goldwick/market-data';
import { shallowEqual } from 'react-redux';
import { selectPriceState } from '../../store/core/selectors';
import { selectPriceStatus } from '../../store/core/selectPriceStatus';
import { useAppSelector } from '../hooks/storeHooks';
import { useIsStaleNoticeDue } from '../hooks/useIsStaleNoticeDue';

type PriceStatus = ReturnType<typeof selectPriceStatus>;

/** The status that a banner reports: stale prices count as live until their notice is due. */
export function usePriceStatus(pairs: PairRef[], now: number): PriceStatus {
  const status = useAppSelector(state => selectPriceStatus(state, pairs, now), shallowEqual);
  const hasFailed = useAppSelector(state =>
    pairs.some(pair => selectPriceState(state, pair).hasFetchFailed),
  );
  const isStale = status.kind === 'stale';
  const isNoticeDue = useIsStaleNoticeDue({ isStale, hasFailed });
  return isStale && !isNoticeDue ? { kind: 'live' } : status;
}
