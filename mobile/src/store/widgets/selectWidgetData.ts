import type { MarketSourceErrorKind } from '@goldwick/market-data';
import { getWidgetMaxAgeMs } from '../../domain/prices/staleness';
import { listQuietIntervals } from '../../domain/quietHours';
import type { WidgetConfig } from '../../domain/widgetConfig';
import { isPortfolioStyle } from '../../domain/widgets/widgetStyles';
import type { WidgetData, WidgetPrice } from '../../widgets/WidgetData';
import { selectConversionData, selectLocalization, selectPriceState } from '../core/selectors';
import { selectPortfolioWidgetData } from '../portfolio/selectPortfolioWidgetData';
import type { RootState } from '../types';
import { selectWidgetCandleSeries, selectWidgetPairs } from './selectors';

function selectExchangeErrorKind(
  state: RootState,
  { style, exchange }: WidgetConfig,
): MarketSourceErrorKind | null {
  const ranking = state.topVolume[exchange];
  if (style === 'topVolume' && ranking.pairs.length === 0) {
    return ranking.errorKind;
  }
  return state.exchangeStatus[exchange].failure?.kind ?? null;
}

function limitUpdateTime(price: WidgetPrice, maxUpdatedAt: number): WidgetPrice {
  if (!price.ticker || price.ticker.updatedAt <= maxUpdatedAt) {
    return price;
  }
  return { ...price, ticker: { ...price.ticker, updatedAt: maxUpdatedAt } };
}

/** The input of `buildWidgetDisplayList`, for the home screen and for every preview. */
export function selectWidgetData(state: RootState, config: WidgetConfig, now: number): WidgetData {
  const prices = selectWidgetPairs(state, config).map(pair => ({
    pair,
    ...selectPriceState(state, pair),
  }));
  const chartPair = config.style === 'large' ? config.pairs[0] : undefined;
  const series = chartPair && selectWidgetCandleSeries(state, chartPair, config.timeframe);
  return {
    now,
    localization: selectLocalization(state),
    maxAgeMs: getWidgetMaxAgeMs(state.settings),
    quietInterval: listQuietIntervals(state.settings.quietHours, now, 1)[0] ?? null,
    exchangeErrorKind: selectExchangeErrorKind(state, config),
    // A widget is as old as its oldest part, so a new price never makes old candles look current.
    prices: series ? prices.map(price => limitUpdateTime(price, series.fetchedAt)) : prices,
    candles: series?.candles ?? null,
    conversionData: selectConversionData(state),
    portfolio: null,
    isPrivacyModeOn: state.settings.privacyMode,
    ...(isPortfolioStyle(config.style) && selectPortfolioWidgetData(state, config.baseCurrency)),
  };
}
