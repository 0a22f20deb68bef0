import type { WidgetConfig } from '../../domain/widgetConfig';
import { TOP_VOLUME_QUOTE } from '../../domain/widgets/topVolume';
import { isPortfolioStyle } from '../../domain/widgets/widgetStyles';
import type { AppThunk, RootState } from '../../store/types';
import { selectWidgetPairs } from '../../store/widgets/selectors';
import { runIsolated } from '../core/runIsolated';
import { refreshPortfolio } from '../portfolio/refreshPortfolio';
import type { ConversionAsset, PriceRequest, RefreshOptions } from '../refresh/PriceRequest';
import { runRefreshCycle } from '../refresh/runRefreshCycle';
import { refreshTopVolume } from './refreshTopVolume';
import { refreshWidgetCandles } from './refreshWidgetCandles';

function listConversionAssets(config: WidgetConfig): ConversionAsset[] {
  const { style, exchange, pairs, baseCurrency } = config;
  if (isPortfolioStyle(style)) {
    // `portfolioTasks` requests the holdings and the base currency of the settings.
    return baseCurrency === null ? [] : [{ asset: baseCurrency }];
  }
  const quotes = style === 'topVolume' ? [TOP_VOLUME_QUOTE] : pairs.map(pair => pair.quote);
  if (baseCurrency === null || quotes.every(quote => quote === baseCurrency)) {
    return [];
  }
  return [...quotes, baseCurrency].map(asset => ({ asset, exchange }));
}

export function selectWidgetPriceRequest(state: RootState, configs: WidgetConfig[]): PriceRequest {
  return {
    pairs: configs.flatMap(config => selectWidgetPairs(state, config)),
    conversionAssets: configs.flatMap(listConversionAssets),
  };
}

function refreshStyleData(
  { style, exchange, pairs: [pair], timeframe }: WidgetConfig,
  options: RefreshOptions,
): AppThunk<Promise<void>> | undefined {
  if (style === 'large' && pair) {
    return refreshWidgetCandles(pair, timeframe, options);
  }
  if (isPortfolioStyle(style)) {
    return refreshPortfolio(options);
  }
  return style === 'topVolume' ? refreshTopVolume(exchange, options) : undefined;
}

/** Fetches the prices, rates, candles and rankings that `configs` show. Never rejects. */
export function refreshWidgetData(
  configs: WidgetConfig[],
  options: RefreshOptions = {},
): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      runIsolated([
        runRefreshCycle(selectWidgetPriceRequest(getState(), configs), options),
        ...configs.map(config => refreshStyleData(config, options)),
      ]),
    );
}
