import { getPairId } from '@goldwick/market-data';
import type { WidgetConfig } from '../../../domain/widgetConfig';
import { refreshWidgetData } from '../../../tasks/widgets/refreshWidgetData';
import { useAppDispatch } from '../../hooks/storeHooks';
import { usePolling } from '../../hooks/usePolling';
import { SCREEN_POLLING_INTERVAL_MS } from '../../hooks/usePricePolling';

/** Excludes the appearance and title, so that editing them causes no request. */
function getDataKey({ style, exchange, pairs, timeframe, baseCurrency }: WidgetConfig): string {
  return [style, exchange, timeframe, baseCurrency, ...pairs.map(getPairId).sort()].join();
}

/** Polls the data of `configs` while the screen is visible. Returns the manual refresh. */
export function usePreviewPolling(configs: WidgetConfig[]): () => Promise<void> {
  const dispatch = useAppDispatch();
  usePolling(
    refreshWidgetData(configs),
    SCREEN_POLLING_INTERVAL_MS,
    configs.map(getDataKey).join(),
  );
  return () => dispatch(refreshWidgetData(configs, { isManual: true }));
}
