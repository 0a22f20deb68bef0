import { useState } from 'react';
import { listOtherAssets, type AssetSelection } from '../../domain/calculator/selection';
import type { AppThunk } from '../../store/types';
import { runRefreshCycle } from '../../tasks/refresh/runRefreshCycle';
import { useAppDispatch } from '../hooks/storeHooks';
import { usePolling } from '../hooks/usePolling';
import { SCREEN_POLLING_INTERVAL_MS } from '../hooks/usePricePolling';

type RatePolling = {
  /** Every asset on the screen. */
  assets: string[];
  /** True until the first refresh of the selected assets has ended. */
  isLoading: boolean;
  /** True once any refresh has ended since the screen opened. */
  hasRefreshed: boolean;
  refreshRates: () => Promise<void>;
};

/** Like `usePricePolling`, and also tells a rate that is still loading from one that is missing. */
export function useRatePolling(selection: AssetSelection): RatePolling {
  const dispatch = useAppDispatch();
  const [refreshedKeys, setRefreshedKeys] = useState<string[]>([]);
  const selectedAssets = [selection.from, selection.to];
  const conversionAssets = [
    ...selectedAssets,
    ...listOtherAssets(selection).map(asset => ({ asset })),
  ];
  const pollingKey = selectedAssets
    .map(({ asset, exchange }) => `${exchange}:${asset}`)
    .sort()
    .join();

  const pollRates: AppThunk<Promise<void>> = async () => {
    await dispatch(runRefreshCycle({ conversionAssets }));
    setRefreshedKeys(keys => (keys.includes(pollingKey) ? keys : [...keys, pollingKey]));
  };
  usePolling(pollRates, SCREEN_POLLING_INTERVAL_MS, pollingKey);

  return {
    assets: conversionAssets.map(({ asset }) => asset),
    isLoading: !refreshedKeys.includes(pollingKey),
    hasRefreshed: refreshedKeys.length > 0,
    refreshRates: () => dispatch(runRefreshCycle({ conversionAssets }, { isManual: true })),
  };
}
