import { EXCHANGE_NAMES, getPairId, type PairRef } from '@goldwick/market-data';
import Ban from 'lucide-react-native/icons/ban';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useCallback, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { getSeriesKey } from '../../domain/chart/candleSeries';
import { formatPairName } from '../../domain/pairs/formatPairName';
import type { RootState } from '../../store/types';
import { loadOlderCandles } from '../../tasks/charts/loadCandles';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import ChartError from './ChartError';
import ChartMessage from './ChartMessage';
import ChartSkeleton from './ChartSkeleton';
import ChartStatusBanner from './ChartStatusBanner';
import InteractiveChart, { type ChartHandle } from './InteractiveChart';
import type { CandleSeriesState } from './useCandleSeries';

const PHONE_CANDLE_SPACING = 7;
const WIDE_CANDLE_SPACING = 10;

type Props = Pick<CandleSeriesState, 'series' | 'errorKind'> & {
  pair: PairRef;
  isUnavailable: boolean;
  chartRef: Ref<ChartHandle>;
  onRetry: () => void;
  onChoosePair: () => void;
};

function selectActiveAlertPrices(state: RootState, pair: PairRef): number[] {
  const pairId = getPairId(pair);
  return state.alerts
    .filter(alert => alert.state === 'active' && getPairId(alert.pair) === pairId)
    .map(alert => Number(alert.target));
}

/** The chart, or the state that takes its area. */
export default function ChartPanel({
  pair,
  series,
  errorKind,
  isUnavailable,
  chartRef,
  ...recoveryActions
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isWideLayout = useIsWideLayout();
  const { timeframe, options } = useAppSelector(state => state.chartSettings);
  const alertPrices = useAppSelector(state => selectActiveAlertPrices(state, pair), shallowEqual);
  const handleLoadOlder = useCallback(
    () => dispatch(loadOlderCandles(pair, timeframe)),
    [dispatch, pair, timeframe],
  );
  const names = { pair: formatPairName(pair), exchange: EXCHANGE_NAMES[pair.exchange] };
  const originCandle = series?.candles[series.originIndex];

  if (isUnavailable) {
    return (
      <ChartMessage
        isError
        icon={Ban}
        title={t('common.pairUnavailable')}
        message={t('charts.unavailable.message', names)}
        action={{ label: t('charts.choosePair'), onPress: recoveryActions.onChoosePair }}
      />
    );
  }
  if (series && originCandle) {
    return (
      <>
        <ChartStatusBanner
          {...recoveryActions}
          pair={pair}
          candlesUpdatedAt={series.updatedAt}
          candleErrorKind={errorKind}
        />
        <InteractiveChart
          key={`${getSeriesKey(pair, timeframe)}:${originCandle.openTime}`}
          ref={chartRef}
          pair={pair}
          timeframe={timeframe}
          series={series}
          options={options}
          alertPrices={alertPrices}
          initialCandleSpacing={isWideLayout ? WIDE_CANDLE_SPACING : PHONE_CANDLE_SPACING}
          onLoadOlder={handleLoadOlder}
        />
      </>
    );
  }
  if (errorKind) {
    return <ChartError {...recoveryActions} exchange={pair.exchange} errorKind={errorKind} />;
  }
  if (series) {
    return (
      <ChartMessage
        icon={ChartCandlestick}
        title={t('charts.empty.title')}
        message={t('charts.empty.message', names)}
      />
    );
  }
  return <ChartSkeleton />;
}
