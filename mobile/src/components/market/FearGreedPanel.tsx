import { HOUR_MS, MINUTE_MS } from '@goldwick/market-data';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isExpired } from '../../domain/prices/staleness';
import { refreshSentiment } from '../../tasks/market/refreshDashboard';
import { space } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import Skeleton from '../common/Skeleton';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import { useAppSelector, useFormatter } from '../hooks/storeHooks';
import { useClockValue } from '../hooks/useNow';
import { usePolling } from '../hooks/usePolling';
import { FEAR_GREED_BANDS } from './fearGreedBands';
import FearGreedGauge, { GAUGE_WIDTH } from './FearGreedGauge';
import FearGreedSheet from './FearGreedSheet';
import StaleNote from './StaleNote';

export default function FearGreedPanel(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sentiment = useAppSelector(state => state.dashboard.sentiment);
  const hasFailed = useAppSelector(state => state.dashboard.hasSentimentFailed);
  const updatedAt = sentiment && Date.parse(sentiment.updatedAt);
  const isStale = useClockValue(
    now => updatedAt !== null && (hasFailed || isExpired(updatedAt, now, HOUR_MS)),
  );
  const band = sentiment && FEAR_GREED_BANDS[sentiment.label];
  const label = band && t(`market.fearGreed.label.${band.name}`);
  usePolling(refreshSentiment(), MINUTE_MS);

  return (
    <>
      <FocusPressable
        aria-label={
          sentiment ? t('market.fearGreed.value', { value: sentiment.fearGreed, label }) : undefined
        }
        accessibilityHint={
          isStale && updatedAt !== null
            ? t('market.staleSince', { time: formatter.formatDateTime(updatedAt) })
            : undefined
        }
        onPress={() => setIsSheetOpen(true)}
        style={styles.panel}
      >
        <View style={styles.titleRow}>
          <ThemedText variant="bodySmall" color="textSecondary" style={styles.title}>
            {t('market.fearGreed.title')}
          </ThemedText>
          <ThemedIcon icon={Info} color="textTertiary" size={12} />
        </View>
        <FearGreedGauge value={sentiment?.fearGreed ?? null} isStale={isStale} />
        {band && (
          <ThemedText variant="labelMedium" align="center" style={{ color: band.color }}>
            {label}
          </ThemedText>
        )}
        {!band && hasFailed && (
          <ThemedText variant="bodySmall" color="textSecondary" align="center">
            {t('market.unavailable')}
          </ThemedText>
        )}
        {!band && !hasFailed && <Skeleton width={56} height={18} />}
        {isStale && updatedAt !== null && <StaleNote updatedAt={updatedAt} hasFailed={hasFailed} />}
      </FocusPressable>
      {isSheetOpen && (
        <FearGreedSheet sentiment={sentiment} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: space.x1,
    padding: space.x3,
    width: GAUGE_WIDTH + 2 * space.x3,
  },
  titleRow: { alignItems: 'center', alignSelf: 'stretch', flexDirection: 'row', gap: space.x1 },
  title: { flexShrink: 1 },
});
