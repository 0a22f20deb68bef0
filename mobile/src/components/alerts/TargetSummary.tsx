import type { PairRef } from '@goldwick/market-data';
import type Big from 'big.js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AlertCondition } from '../../domain/alerts/priceAlert';
import { computeDistancePct } from '../../domain/alerts/target';
import { space } from '../../theme';
import ThemedText from '../common/ThemedText';
import { useLocalization } from '../hooks/storeHooks';
import ConditionIcon, { CONDITION_COLORS } from './ConditionIcon';
import { formatDistance } from './describeAlert';

type Props = {
  pair: PairRef;
  /** Null while the field holds no positive number. */
  target: Big | null;
  condition: AlertCondition | null;
  livePrice: number | null;
};

/** Reads the parsed target and its condition back to the user before they are saved. */
export default function TargetSummary({ pair, target, condition, livePrice }: Props): ReactElement {
  const { t, formatter } = useLocalization();

  function describeTarget(): string {
    if (!target) {
      return t('alerts.form.targetHint');
    }
    if (!condition && livePrice !== null) {
      return t('alerts.form.targetEqualsPrice');
    }
    return t(`alerts.form.summary.${condition ?? 'unknown'}`, {
      coin: pair.base,
      target: formatter.formatExact(target, pair.priceDecimals),
    });
  }

  return (
    <View style={styles.summary}>
      <View style={styles.condition}>
        {condition && <ConditionIcon condition={condition} />}
        <ThemedText
          variant="labelMedium"
          color={condition ? CONDITION_COLORS[condition] : 'textSecondary'}
          align="center"
          style={styles.text}
        >
          {describeTarget()}
        </ThemedText>
      </View>
      {target && condition && livePrice !== null && (
        <ThemedText variant="labelMedium" color="textSecondary">
          {t('alerts.form.distance', {
            percent: formatDistance(formatter, computeDistancePct(target, livePrice)),
          })}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    columnGap: space.x2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  condition: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: space.x1 },
  text: { flexShrink: 1 },
});
