import Ban from 'lucide-react-native/icons/ban';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChartError from '../../components/charts/ChartError';
import ChartMessage from '../../components/charts/ChartMessage';
import ChartSkeleton from '../../components/charts/ChartSkeleton';
import CircleButton from '../../components/common/CircleButton';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import PairPicker from '../../components/pairPicker/PairPicker';
import type { TabScreenProps } from '../../config/routes';
import { space } from '../../theme';
import PairChartView from './PairChartView';
import { useChartPair } from './useChartPair';

export default function ChartsScreen({ route }: TabScreenProps<'Charts'>): ReactElement {
  const { t } = useTranslation();
  const { selection, selectPair, retryLink } = useChartPair(route.params);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  const pickerAction = { label: t('charts.choosePair'), onPress: openPicker };
  const pair = selection.status === 'selected' ? selection.pair : undefined;

  return (
    <ScreenLayout isFullWidth>
      {pair ? (
        <PairChartView pair={pair} onChoosePair={openPicker} />
      ) : (
        <>
          <ScreenHeader title={t('common.tab.charts')}>
            <CircleButton icon={Search} label={t('pairPicker.search')} onPress={openPicker} />
          </ScreenHeader>
          <View style={styles.status}>
            {selection.status === 'resolving' && <ChartSkeleton />}
            {selection.status === 'failed' && (
              <ChartError
                exchange={selection.exchange}
                errorKind={selection.errorKind}
                onRetry={retryLink}
                onChoosePair={openPicker}
              />
            )}
            {selection.status === 'unknown' && (
              <ChartMessage
                isError
                icon={Ban}
                title={t('common.pairUnavailable')}
                message={t('charts.unavailable.invalidLink')}
                action={pickerAction}
              />
            )}
            {selection.status === 'empty' && (
              <ChartMessage
                icon={ChartCandlestick}
                title={t('charts.noPair.title')}
                message={t('charts.noPair.message')}
                action={pickerAction}
              />
            )}
          </View>
        </>
      )}
      {isPickerOpen && (
        <PairPicker
          initialExchange={pair?.exchange}
          onSelect={selectPair}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, paddingHorizontal: space.gutter },
});
