import type { PairRef } from '@goldwick/market-data';
import Big from 'big.js';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ChartHeader from '../../components/charts/ChartHeader';
import ChartPanel from '../../components/charts/ChartPanel';
import ChartSideMenu from '../../components/charts/ChartSideMenu';
import ChartStyleControls from '../../components/charts/ChartStyleControls';
import type { ChartHandle } from '../../components/charts/InteractiveChart';
import { useCandleSeries } from '../../components/charts/useCandleSeries';
import { useChartShare } from '../../components/charts/useChartShare';
import ActionButton from '../../components/common/ActionButton';
import { useAppSelector } from '../../components/hooks/storeHooks';
import { useAppNavigation } from '../../components/hooks/useAppNavigation';
import { useIsWideLayout } from '../../components/hooks/useIsWideLayout';
import {
  SCREEN_POLLING_INTERVAL_MS,
  usePricePolling,
} from '../../components/hooks/usePricePolling';
import { usePriceState } from '../../components/hooks/usePriceState';
import { palette, space } from '../../theme';

type Props = { pair: PairRef; onChoosePair: () => void };

/** The Charts tab for one pair. Both orientations share one tree, so a rotation keeps the viewport. */
export default function PairChartView({ pair, onChoosePair }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWideLayout = useIsWideLayout();
  const { width, height } = useWindowDimensions();
  const { timeframe, options, isSideMenuCollapsed } = useAppSelector(state => state.chartSettings);
  const priceState = usePriceState(pair);
  const refreshPrice = usePricePolling({ pairs: [pair] });
  const { series, errorKind, refreshSeries } = useCandleSeries(
    pair,
    timeframe,
    SCREEN_POLLING_INTERVAL_MS,
  );
  const { shareCard, shareChart } = useChartShare();
  const chartRef = useRef<ChartHandle>(null);

  const isLandscape = width > height;
  const isUnavailable = priceState.isUnavailable || errorKind === 'unknownSymbol';
  const hasChart = !isUnavailable && series !== undefined && series.candles.length > 0;

  function handleRefresh(): void {
    void refreshPrice();
    void refreshSeries();
  }

  function handleShare(): void {
    if (series && chartRef.current) {
      shareChart({ pair, timeframe, series, options, visibleRange: chartRef.current.visibleRange });
    }
  }

  function openAlertForm(): void {
    const price = chartRef.current?.crosshairPrice ?? priceState.ticker?.lastPrice;
    navigation.navigate('AlertForm', {
      pair,
      target: price ? new Big(price).toFixed() : undefined,
    });
  }

  const alertButton = (
    <ActionButton
      icon={BellPlus}
      label={t('charts.setAlert')}
      isDisabled={isUnavailable}
      onPress={openAlertForm}
    />
  );

  return (
    <>
      {shareCard}
      <View style={[styles.screen, isWideLayout && styles.wideScreen]}>
        {isLandscape && !isSideMenuCollapsed && (
          <ChartSideMenu pair={pair} alertButton={alertButton} onChoosePair={onChoosePair} />
        )}
        <View style={styles.main}>
          <ChartHeader
            pair={pair}
            isLandscape={isLandscape}
            canShare={hasChart}
            canSetAlert={!isUnavailable}
            onChoosePair={onChoosePair}
            onSetAlert={openAlertForm}
            onShare={handleShare}
            onRefresh={handleRefresh}
          />
          <ChartPanel
            pair={pair}
            series={series}
            errorKind={errorKind}
            isUnavailable={isUnavailable}
            chartRef={chartRef}
            onRetry={handleRefresh}
            onChoosePair={onChoosePair}
          />
          {!isLandscape && (
            <View style={styles.toolbar}>
              <ChartStyleControls />
              <View style={styles.alertButton}>{alertButton}</View>
            </View>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: palette.background, flex: 1, flexDirection: 'row' },
  wideScreen: { paddingRight: space.x4, paddingVertical: space.x4 },
  main: { flex: 1, gap: space.x2, paddingBottom: space.x1, paddingHorizontal: space.gutter },
  toolbar: { alignItems: 'center', flexDirection: 'row', gap: space.x2, paddingBottom: space.x2 },
  alertButton: { flex: 1 },
});
