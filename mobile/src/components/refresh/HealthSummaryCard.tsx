import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { updateBackgroundRuns } from '../../store/background/backgroundRunsSlice';
import { selectHasHealthProblem } from '../../store/background/healthChecks';
import { applyOpacity, palette, radii, space, TINT_OPACITY } from '../../theme';
import AccessibleView from '../common/AccessibleView';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import { useAppDispatch, useAppSelector, useLocalization } from '../hooks/storeHooks';
import { describeFrequency } from './describeRefresh';
import { useBackgroundStatus } from './useBackgroundStatus';

const STATUS_ICON_SIZE = 24;

export default function HealthSummaryCard(): ReactElement {
  const { t, formatter } = useLocalization();
  const dispatch = useAppDispatch();
  const frequency = useAppSelector(state => describeFrequency(t, state.settings));
  const lastCheckAt = useAppSelector(state => state.backgroundRuns.lastCheckAt);
  const hasProblem = useAppSelector(selectHasHealthProblem);
  const { status, icon, color, now } = useBackgroundStatus();

  function explainStatus(): string {
    switch (status.kind) {
      case 'idle':
        return t('refresh.health.idleMessage');
      case 'pending':
      case 'checked':
        return hasProblem
          ? t('refresh.health.problemMessage')
          : t('refresh.checked', { frequency });
      case 'paused':
        return t('refresh.health.pausedMessage', {
          time: formatter.formatClockTime(status.pausedUntil),
        });
      case 'failing':
        return t('refresh.status.failing', { exchanges: status.exchangeNames });
      case 'missed':
        return t('refresh.health.missedMessage', {
          start: formatter.formatTimestamp(status.startTime, now),
          end: formatter.formatTimestamp(status.endTime, now),
        });
    }
  }

  return (
    <Card variant="headline" style={styles.card}>
      <View style={styles.row}>
        <View
          style={[styles.icon, { backgroundColor: applyOpacity(palette[color], TINT_OPACITY) }]}
        >
          <ThemedIcon icon={icon} color={color} size={STATUS_ICON_SIZE} />
        </View>
        <View style={styles.texts}>
          <ThemedText aria-live="polite" variant="titleMedium">
            {t(`refresh.health.summary.${status.kind}`)}
          </ThemedText>
          <ThemedText variant="labelMedium" weight="regular" color="textSecondary">
            {explainStatus()}
          </ThemedText>
        </View>
      </View>
      <AccessibleView style={[styles.row, styles.lastCheck]}>
        <ThemedText color="textSecondary" style={styles.texts}>
          {t('refresh.health.lastCheck')}
        </ThemedText>
        <ThemedText weight="bold">
          {lastCheckAt === null
            ? t('refresh.health.noCheck')
            : formatter.formatTimestamp(lastCheckAt, now)}
        </ThemedText>
      </AccessibleView>
      {status.kind === 'missed' && (
        <ActionButton
          variant="neutral"
          label={t('refresh.health.dismiss')}
          onPress={() => dispatch(updateBackgroundRuns({ missedInterval: null }))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.x3 },
  row: { alignItems: 'center', flexDirection: 'row', gap: space.x3 },
  icon: { alignSelf: 'flex-start', borderRadius: radii.full, padding: space.x3 },
  texts: { flex: 1, gap: 2 },
  lastCheck: { borderColor: palette.border, borderTopWidth: 1, paddingTop: space.x3 },
});
