import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PriceAlert } from '../../domain/alerts/priceAlert';
import { computeDistancePct, computeProximity } from '../../domain/alerts/target';
import { describeCrossing } from '../../i18n/describeCrossing';
import { selectIsChannelBlocked } from '../../store/core/selectors';
import { ALERT_CHANNELS } from '../../tasks/alerts/alertNotifications';
import { palette, radii, space, textStyles } from '../../theme';
import Skeleton from '../common/Skeleton';
import ThemedText from '../common/ThemedText';
import { useAppSelector, useLocalization } from '../hooks/storeHooks';
import { usePriceState } from '../hooks/usePriceState';
import AlertFlag from './AlertFlag';
import { formatDistance } from './describeAlert';

type Props = { alert: PriceAlert };

/** The lower part of an alert's card: distance to the target or the crossing, price and flags. */
export default function AlertStatus({ alert }: Props): ReactElement {
  const localization = useLocalization();
  const { ticker, isStale, isUnavailable, hasFetchFailed } = usePriceState(alert.pair);
  const isChannelBlocked = useAppSelector(state =>
    selectIsChannelBlocked(state, ALERT_CHANNELS[alert.notify]),
  );
  const { t, formatter } = localization;
  const { priceDecimals } = alert.pair;
  const hasProgress = alert.state === 'active' && !isUnavailable;
  const distancePct = ticker ? computeDistancePct(alert.target, ticker.lastPrice) : Infinity;

  function renderPrice(): ReactElement {
    if (isUnavailable) {
      return <AlertFlag icon={TriangleAlert} label={t('common.pairUnavailable')} />;
    }
    if (!ticker && !hasFetchFailed) {
      return <Skeleton width="30%" height={textStyles.bodySmall.lineHeight} />;
    }
    const priceKey = isStale ? 'alerts.card.stalePrice' : 'alerts.card.currentPrice';
    return (
      <ThemedText variant="bodySmall" color="textSecondary">
        {ticker
          ? t(priceKey, { price: formatter.formatExact(ticker.lastPrice, priceDecimals) })
          : t('alerts.card.noPrice')}
      </ThemedText>
    );
  }

  return (
    <View style={styles.status}>
      {hasProgress && (
        <View aria-hidden style={styles.track}>
          <View
            style={[
              styles.fill,
              isStale && styles.staleFill,
              { width: `${computeProximity(distancePct) * 100}%` },
            ]}
          />
        </View>
      )}
      <View style={styles.row}>
        {alert.trigger && (
          <ThemedText variant="bodySmall" color="accent" style={styles.crossing}>
            {describeCrossing(localization, alert.trigger.crossing, priceDecimals, Date.now())}
          </ThemedText>
        )}
        {renderPrice()}
        {hasProgress && ticker && (
          <ThemedText variant="bodySmall" color="textSecondary">
            {t('alerts.card.distance', { percent: formatDistance(formatter, distancePct) })}
          </ThemedText>
        )}
      </View>
      {isChannelBlocked && alert.state !== 'disabled' && (
        <AlertFlag icon={BellOff} label={t('common.notificationsOff.flag')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.x2, pointerEvents: 'none' },
  track: { backgroundColor: palette.border, borderRadius: radii.full, height: space.x1 },
  fill: { backgroundColor: palette.accent, borderRadius: radii.full, height: '100%' },
  staleFill: { backgroundColor: palette.textTertiary },
  row: {
    columnGap: space.x3,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.x1,
  },
  crossing: { flexShrink: 1 },
});
