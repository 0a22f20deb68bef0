import type { PairRef } from '@goldwick/market-data';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, space } from '../../theme';
import ChipGroup from '../common/ChipGroup';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import ChartStyleControls from './ChartStyleControls';
import DailyStatistics from './DailyStatistics';
import PairButton from './PairButton';
import { useTimeframeSelect } from './useChartSettings';

const MENU_WIDTH = 4 * sizes.control + 3 * space.x2;
/** In a shorter window the statistics would push the alert button out of view. */
const MIN_STATISTICS_WINDOW_HEIGHT = 384;

type Props = { pair: PairRef; alertButton: ReactNode; onChoosePair: () => void };

export default function ChartSideMenu({ pair, alertButton, onChoosePair }: Props): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const columnCount = useIsWideLayout() ? 2 : 4;
  const timeframeSelect = useTimeframeSelect();
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      style={styles.menu}
      contentContainerStyle={styles.content}
    >
      <PairButton pair={pair} variant="field" onPress={onChoosePair} />
      <ChipGroup
        {...timeframeSelect}
        label={t('charts.timeframe.label')}
        columnCount={columnCount}
      />
      <ChartStyleControls />
      <View style={styles.statistics}>
        {height >= MIN_STATISTICS_WINDOW_HEIGHT && <DailyStatistics pair={pair} />}
      </View>
      {alertButton}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { flexGrow: 0, flexShrink: 0, width: MENU_WIDTH + space.gutter },
  content: { flexGrow: 1, gap: space.x2, paddingLeft: space.gutter, paddingVertical: space.x2 },
  statistics: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.x1 },
});
