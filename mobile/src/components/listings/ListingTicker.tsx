import { EXCHANGE_NAMES } from '@goldwick/market-data';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, space, tints } from '../../theme';
import Card from '../common/Card';
import FocusPressable from '../common/FocusPressable';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import { useFormatter } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import StaleNote from '../market/StaleNote';
import TickerContent from './TickerContent';
import { useListingFeed } from './useListingFeed';

const TICKER_LISTING_COUNT = 8;
const ANNOUNCED_LISTING_COUNT = 3;

/** The latest listings in one line. A tap opens the feed. */
export default function ListingTicker(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { listings, status } = useListingFeed();
  const emptyText = t(
    status.kind === 'failed' ? 'listings.feed.errorTitle' : 'listings.ticker.empty',
  );
  const announcedTokens = listings
    .slice(0, ANNOUNCED_LISTING_COUNT)
    .map(({ base, exchange }) =>
      t('listings.ticker.token', { token: base, exchange: EXCHANGE_NAMES[exchange] }),
    );

  return (
    <Card variant="rows">
      <FocusPressable
        aria-label={t('listings.ticker.label', {
          summary: announcedTokens.join(', ') || emptyText,
        })}
        accessibilityHint={
          status.kind === 'stale'
            ? t('market.staleSince', { time: formatter.formatDateTime(status.updatedAt) })
            : undefined
        }
        onPress={() => navigation.navigate('Listings')}
        style={styles.row}
      >
        <View style={styles.badge}>
          <ThemedText variant="bodySmall" weight="bold" color="accent">
            {t('listings.ticker.badge')}
          </ThemedText>
        </View>
        <View style={styles.content}>
          <TickerContent
            listings={listings.slice(0, TICKER_LISTING_COUNT)}
            isLoading={status.kind === 'loading'}
            emptyText={emptyText}
          />
          {status.kind === 'stale' && (
            <View style={styles.staleNote}>
              <StaleNote updatedAt={status.updatedAt} hasFailed={status.hasFailed} />
            </View>
          )}
        </View>
        <ThemedIcon icon={ChevronRight} size={sizes.iconSmall} />
      </FocusPressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.control,
    paddingHorizontal: space.x3,
  },
  badge: {
    backgroundColor: tints.accent,
    borderRadius: radii.badge,
    paddingHorizontal: space.x2,
    paddingVertical: 2,
  },
  content: { flex: 1, padding: space.x1 },
  staleNote: { paddingLeft: space.x2 },
});
