import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BaseCurrency } from '../../domain/baseCurrency';
import type { Holding } from '../../domain/portfolio/holding';
import type { HoldingValuation } from '../../domain/portfolio/valueHolding';
import { selectAssetStatus } from '../../store/portfolio/selectors';
import { sizes, space } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import Skeleton from '../common/Skeleton';
import ThemedText from '../common/ThemedText';
import { useAppSelector } from '../hooks/storeHooks';
import AssetLogo from '../prices/AssetLogo';
import { describePriceSource } from './describePriceSource';
import { useAmountFormatter } from './useAmountFormatter';
import { useHasStaleTicker } from './useHasStaleTicker';

type Props = {
  valuation: HoldingValuation;
  currency: BaseCurrency;
  onPress: (holding: Holding) => void;
};

export default function HoldingRow({ valuation, currency, onPress }: Props): ReactElement {
  const { holding, value, pnl, isManuallyPriced, tickers } = valuation;
  const { asset } = holding;
  const { t } = useTranslation();
  const { formatValue, formatChange, formatQuantity, getColor } = useAmountFormatter(currency);
  const status = useAppSelector(state => selectAssetStatus(state, asset));
  const isStale = useHasStaleTicker(tickers);
  const source = isManuallyPriced
    ? t('portfolio.source.manualPrice')
    : describePriceSource(t, asset);
  return (
    <FocusPressable onPress={() => onPress(holding)} style={styles.row}>
      <AssetLogo asset={asset.coin} />
      <View style={styles.names}>
        <ThemedText weight="bold" numberOfLines={2}>
          {asset.coin}
          <ThemedText variant="bodySmall" color="textTertiary">{`  ${source}`}</ThemedText>
        </ThemedText>
        <ThemedText variant="bodySmall" color="textSecondary">
          {`${formatQuantity(holding.amount)} ${asset.coin}`}
        </ThemedText>
        {status === 'unavailable' && (
          <ThemedText variant="bodySmall" color="statusWarning">
            {t('common.pairUnavailable')}
          </ThemedText>
        )}
      </View>
      <View style={styles.figures}>
        {value && (
          <ThemedText
            weight="medium"
            color={isStale ? 'textSecondary' : 'textPrimary'}
            align="right"
          >
            {formatValue(value)}
          </ThemedText>
        )}
        {pnl && (
          <ThemedText
            variant="bodySmall"
            weight="medium"
            color={isStale ? 'textSecondary' : getColor(pnl)}
            align="right"
          >
            {formatChange(pnl)}
          </ThemedText>
        )}
        {!value && status === 'loading' && <Skeleton width={72} height={16} />}
        {!value && status !== 'loading' && (
          <ThemedText variant="labelMedium" color="statusWarning" align="right">
            {t('widget.noPrice')}
          </ThemedText>
        )}
      </View>
    </FocusPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.x2,
    minHeight: sizes.row,
    paddingHorizontal: space.x3,
    paddingVertical: space.x2,
  },
  names: { flex: 1 },
  figures: { maxWidth: '55%' },
});
