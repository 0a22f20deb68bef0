import { TIMEFRAMES, type Timeframe } from '@goldwick/market-data';
import { useTranslation } from 'react-i18next';
import type { ChartOptions } from '../../domain/chart/chartSettings';
import { saveChartSettings } from '../../tasks/charts/saveChartSettings';
import type { SelectProps } from '../common/SelectOption';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';

/** The props of a control that selects the chart's timeframe. */
export function useTimeframeSelect(): SelectProps<Timeframe> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return {
    options: TIMEFRAMES.map(value => ({
      value,
      label: t(`charts.timeframe.short.${value}`),
      accessibilityLabel: t(`charts.timeframe.long.${value}`),
    })),
    selectedValue: useAppSelector(state => state.chartSettings.timeframe),
    onSelect: timeframe => dispatch(saveChartSettings({ timeframe })),
  };
}

export function useChartOptions(): [ChartOptions, (changes: Partial<ChartOptions>) => void] {
  const dispatch = useAppDispatch();
  const options = useAppSelector(state => state.chartSettings.options);
  return [options, changes => dispatch(saveChartSettings({ options: { ...options, ...changes } }))];
}
