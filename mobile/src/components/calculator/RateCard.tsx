import { EXCHANGE_NAMES } from '@goldwick/market-data';
import Big from 'big.js';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { convertPrecisely } from '../../domain/calculator/amount';
import { getConversionRate, invertRate, type ConversionRate } from '../../domain/prices/conversion';
import { selectReferencePairs } from '../../store/calculator/selectors';
import { selectConversionData } from '../../store/core/selectors';
import { space, textStyles } from '../../theme';
import Card from '../common/Card';
import NoticeBanner from '../common/NoticeBanner';
import Skeleton from '../common/Skeleton';
import ThemedText from '../common/ThemedText';
import { useAppSelector, useFormatter } from '../hooks/storeHooks';
import { useNow } from '../hooks/useNow';

type Props = { fromAsset: string; toAsset: string; isLoading: boolean; onRetry: () => void };

/** The rate in both directions with its time and exchanges, or the assets that have no rate. */
export default function RateCard({ fromAsset, toAsset, isLoading, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const data = useAppSelector(selectConversionData);
  const pairs = useAppSelector(
    state => selectReferencePairs(state, [fromAsset, toAsset]),
    shallowEqual,
  );
  const rate = getConversionRate(fromAsset, toAsset, data);

  if (!rate && isLoading) {
    return (
      <Card style={styles.card}>
        <Skeleton width="30%" height={textStyles.bodySmall.lineHeight} />
        <Skeleton width="70%" height={textStyles.titleMedium.lineHeight} />
        <Skeleton width="50%" height={textStyles.bodyMedium.lineHeight} />
      </Card>
    );
  }
  if (!rate) {
    const missingAssets = [fromAsset, toAsset].filter(
      asset => !getConversionRate(asset, 'USD', data),
    );
    return (
      <NoticeBanner
        icon={CloudOff}
        message={t('calculator.rate.missing', { assets: missingAssets.join(', ') })}
        action={{ label: t('common.action.retry'), onPress: onRetry }}
      />
    );
  }

  const formatRate = (unitRate: ConversionRate): string =>
    formatter.formatSignificant(convertPrecisely(new Big(1), unitRate));
  const timeText =
    rate.updatedAt === null
      ? t('calculator.rate.atPar')
      : t('calculator.rate.asOf', { time: formatter.formatTimestamp(rate.updatedAt, now) });
  const exchangeNames = new Set(pairs.map(pair => EXCHANGE_NAMES[pair.exchange]));

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <ThemedText variant="bodySmall" color="textSecondary">
          {[t('calculator.rate.title'), ...exchangeNames].join(' · ')}
        </ThemedText>
        <ThemedText variant="bodySmall" color="textSecondary">
          {timeText}
        </ThemedText>
      </View>
      <ThemedText variant="titleMedium">{`1 ${fromAsset} = ${formatRate(rate)} ${toAsset}`}</ThemedText>
      <ThemedText color="textSecondary">
        {`1 ${toAsset} = ${formatRate(invertRate(rate))} ${fromAsset}`}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.x1, paddingHorizontal: space.x4 },
  heading: {
    columnGap: space.x3,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
