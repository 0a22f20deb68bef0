import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HISTORY_METRICS, type HistoryMetric } from '../../domain/portfolio/history';
import { radii, sizes, space, tints } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import ThemedText from '../common/ThemedText';

type Props = { metric: HistoryMetric; onSelect: (metric: HistoryMetric) => void };

export default function MetricSwitch({ metric, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('portfolio.history.metric')} style={styles.group}>
      {HISTORY_METRICS.map(option => (
        <FocusPressable
          key={option}
          role="radio"
          aria-checked={option === metric}
          onPress={() => onSelect(option)}
          style={styles.option}
        >
          <View style={[styles.badge, option === metric && styles.selected]}>
            <ThemedText
              variant="bodySmall"
              weight="bold"
              color={option === metric ? 'accent' : 'textSecondary'}
            >
              {t(`portfolio.history.${option}`)}
            </ThemedText>
          </View>
        </FocusPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  option: { justifyContent: 'center', minHeight: sizes.control, minWidth: sizes.control },
  badge: {
    alignItems: 'center',
    borderRadius: radii.badge,
    paddingHorizontal: space.x3,
    paddingVertical: space.x1,
  },
  selected: { backgroundColor: tints.accent },
});
