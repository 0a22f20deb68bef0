import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import AccessibleView from '../common/AccessibleView';
import Skeleton from '../common/Skeleton';

/** Percentages of the height. Each bar spans from one level to the next, as candle bodies do. */
const BAR_LEVELS = [78, 68, 74, 60, 66, 72, 56, 44, 52, 46, 58, 40, 28, 36, 30, 42, 24, 14, 22];
const AXIS_LABEL_COUNT = 5;

export default function ChartSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <AccessibleView role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {BAR_LEVELS.slice(1).map((level, index) => {
        const previousLevel = BAR_LEVELS[index] ?? level;
        return (
          <View key={index} style={styles.column}>
            <View style={{ height: `${Math.min(level, previousLevel)}%` }} />
            <Skeleton width={space.x2} height={`${Math.abs(level - previousLevel)}%`} />
          </View>
        );
      })}
      <View style={styles.axis}>
        {Array.from({ length: AXIS_LABEL_COUNT }, (_item, index) => (
          <Skeleton key={index} width={44} height={10} />
        ))}
      </View>
    </AccessibleView>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, flexDirection: 'row' },
  column: { alignItems: 'center', flex: 1 },
  axis: { justifyContent: 'space-around', paddingLeft: space.x3 },
});
