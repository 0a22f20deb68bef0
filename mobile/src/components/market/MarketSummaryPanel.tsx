import { EXCHANGE_NAMES } from '@goldwick/market-data';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeExchangeError } from '../../i18n/describeExchangeError';
import { setDashboardExchange } from '../../store/market/dashboardSlice';
import { refreshMarketSummary } from '../../tasks/market/refreshDashboard';
import { space } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import OptionSheet from '../common/OptionSheet';
import Skeleton from '../common/Skeleton';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import { useAppDispatch, useFormatter } from '../hooks/storeHooks';
import { usePolling } from '../hooks/usePolling';
import { SCREEN_POLLING_INTERVAL_MS } from '../hooks/usePricePolling';
import { EXCHANGE_OPTIONS } from '../prices/exchangeOptions';
import SentimentBar from './SentimentBar';
import StaleNote from './StaleNote';
import { useMarketSummary } from './useMarketSummary';

/** Total volume and the sentiment bar. A tap chooses their exchange. */
export default function MarketSummaryPanel(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { exchange, summary, errorKind, isStale } = useMarketSummary();
  usePolling(refreshMarketSummary(exchange), SCREEN_POLLING_INTERVAL_MS, exchange);

  return (
    <>
      <FocusPressable onPress={() => setIsSheetOpen(true)} style={styles.panel}>
        <View style={styles.titleRow}>
          <ThemedText variant="bodySmall" color="textSecondary" style={styles.title}>
            {t('market.summary.volume', { exchange: EXCHANGE_NAMES[exchange] })}
          </ThemedText>
          <ThemedIcon icon={ChevronDown} size={14} />
        </View>
        {summary && (
          <>
            <ThemedText
              variant="titleLarge"
              color={isStale ? 'textSecondary' : 'textPrimary'}
              style={styles.volume}
            >
              {`$${formatter.formatCompact(summary.totalQuoteVolume)}`}
            </ThemedText>
            {summary.risingPct !== null && (
              <>
                <ThemedText variant="bodySmall" color="textSecondary">
                  {t(
                    summary.changeBasis === 'utcDay'
                      ? 'market.summary.sentimentToday'
                      : 'market.summary.sentiment',
                  )}
                </ThemedText>
                <SentimentBar risingPct={summary.risingPct} isStale={isStale} />
              </>
            )}
            {isStale && <StaleNote updatedAt={summary.updatedAt} hasFailed={errorKind !== null} />}
          </>
        )}
        {!summary && (
          <View style={styles.placeholder}>
            {errorKind ? (
              <ThemedText variant="labelMedium">
                {describeExchangeError(t, exchange, errorKind)}
              </ThemedText>
            ) : (
              <>
                <Skeleton width={88} height={24} />
                <Skeleton height={28} />
              </>
            )}
          </View>
        )}
      </FocusPressable>
      {isSheetOpen && (
        <OptionSheet
          title={t('market.summary.chooseExchange')}
          options={EXCHANGE_OPTIONS}
          selectedValue={exchange}
          onSelect={value => dispatch(setDashboardExchange(value))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, padding: space.x3, paddingLeft: space.x2 },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: 2 },
  title: { flexShrink: 1 },
  volume: { flexGrow: 1, marginBottom: space.x2, marginTop: 2 },
  placeholder: { flexGrow: 1, gap: space.x4, justifyContent: 'center' },
});
