import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '../../theme';
import ThemedText from '../common/ThemedText';

type Props = { risingPct: number; isStale: boolean };

export default function SentimentBar({ risingPct, isStale }: Props): ReactElement {
  const { t } = useTranslation();
  const fallingPct = 100 - risingPct;
  return (
    <View>
      <View style={[styles.bar, isStale && styles.stale]}>
        <View style={[styles.segment, { flex: risingPct, backgroundColor: palette.positive }]} />
        <View style={[styles.segment, { flex: fallingPct, backgroundColor: palette.negative }]} />
      </View>
      <View style={styles.labels}>
        <ThemedText variant="bodySmall" weight="medium" color="positive">
          {t('market.summary.rising', { percent: risingPct })}
        </ThemedText>
        <ThemedText variant="bodySmall" weight="medium" color="negative">
          {t('market.summary.falling', { percent: fallingPct })}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, marginVertical: space.x1 },
  stale: { opacity: 0.45 },
  segment: { borderRadius: radii.full, height: 6 },
  labels: {
    columnGap: space.x2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
