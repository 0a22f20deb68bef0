import { getPairId, type PairRef, type Timeframe } from '@goldwick/market-data';
import { createSelector } from '@reduxjs/toolkit';
import type { WidgetConfig } from '../../domain/widgetConfig';
import type { RootState } from '../types';
import type { WidgetCandleSeries } from './widgetCandlesSlice';

export function selectWidgetConfigs(state: RootState): WidgetConfig[] {
  return state.widgets.configs;
}

function selectWidgetConfig(state: RootState, widgetId: number): WidgetConfig | undefined {
  return state.widgets.configs.find(config => config.widgetId === widgetId);
}

export function selectIsPhotoMissing(state: RootState, widgetId: number): boolean {
  const photoFileName = selectWidgetConfig(state, widgetId)?.appearance.photoFileName;
  return state.widgetSession.missingPhotos.some(fileName => fileName === photoFileName);
}

/** Omits a missing photo, so that the text colours follow the background colour again. */
export const selectDisplayedConfig = createSelector(
  [selectWidgetConfig, selectIsPhotoMissing],
  (config, isPhotoMissing): WidgetConfig | undefined =>
    config && isPhotoMissing
      ? { ...config, appearance: { ...config.appearance, photoFileName: null } }
      : config,
);

/** The pairs whose prices the widget shows. */
export function selectWidgetPairs(state: RootState, config: WidgetConfig): PairRef[] {
  return config.style === 'topVolume' ? state.topVolume[config.exchange].pairs : config.pairs;
}

export function selectWidgetCandleSeries(
  state: RootState,
  pair: PairRef,
  timeframe: Timeframe,
): WidgetCandleSeries | undefined {
  const pairId = getPairId(pair);
  return state.widgetCandles.find(
    series => series.pairId === pairId && series.timeframe === timeframe,
  );
}
