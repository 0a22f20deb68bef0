import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BASE_CURRENCIES } from '../../domain/baseCurrency';
import type { PortfolioValuation } from '../../domain/portfolio/valuePortfolio';
import { updateSettings } from '../../store/core/settingsSlice';
import { sizes, space, textStyles } from '../../theme';
import AccessibleView from '../common/AccessibleView';
import Card from '../common/Card';
import FocusPressable from '../common/FocusPressable';
import Skeleton from '../common/Skeleton';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import { useAppSelector } from '../hooks/storeHooks';
import { useSaveChange } from '../hooks/useSaveChange';
import ChangeBadge from '../prices/ChangeBadge';
import CurrencyButton from './CurrencyButton';
import HistoryPanel from './HistoryPanel';
import TotalValue from './TotalValue';
import { useAmountFormatter } from './useAmountFormatter';
import { useHasStaleTicker } from './useHasStaleTicker';

type Props = { valuation: PortfolioValuation; isLoading: boolean };

export default function BalanceCard({ valuation, isLoading }: Props): ReactElement {
  const { currency, totalValue, totalPnl, change24h, change24hPct, tickers } = valuation;
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const { formatValue, formatChange, getColor } = useAmountFormatter();
  const isPrivacyModeOn = useAppSelector(state => state.settings.privacyMode);
  const isStale = useHasStaleTicker(tickers);
  const isChangeApproximate = tickers.some(({ changeBasis }) => changeBasis === 'utcDay');
  const pnlLabel = t(totalPnl?.lt(0) ? 'portfolio.loss' : 'portfolio.profit');
  return (
    <Card variant="headline" style={styles.card}>
      <View style={styles.header}>
        <FocusPressable
          aria-label={t(`widget.action.${isPrivacyModeOn ? 'showBalance' : 'hideBalance'}`)}
          onPress={() => saveChange(updateSettings({ privacyMode: !isPrivacyModeOn }))}
          style={styles.privacyButton}
        >
          <ThemedText variant="labelMedium" color="textSecondary" weight="regular">
            {t('portfolio.totalBalance')}
          </ThemedText>
          <ThemedIcon icon={isPrivacyModeOn ? EyeOff : Eye} size={sizes.iconSmall} />
        </FocusPressable>
        <CurrencyButton
          label={t('portfolio.currency')}
          currencies={BASE_CURRENCIES}
          currency={currency}
          onSelect={baseCurrency => saveChange(updateSettings({ baseCurrency }))}
        />
      </View>
      {!totalValue && isLoading ? (
        <Skeleton width="55%" height={textStyles.displayLarge.lineHeight} />
      ) : (
        <TotalValue text={totalValue ? formatValue(totalValue) : '–'} isMuted={isStale} />
      )}
      <View style={styles.figures}>
        {change24h && (
          <AccessibleView style={styles.figure}>
            <ThemedText
              variant="labelMedium"
              color={isStale ? 'textSecondary' : getColor(change24h)}
            >
              {isChangeApproximate && '≈ '}
              {formatChange(change24h)}
            </ThemedText>
            <ChangeBadge changePct={change24hPct} variant="tinted" isStale={isStale} />
            <ThemedText variant="bodySmall" color="textSecondary">
              {t('portfolio.change24h')}
            </ThemedText>
          </AccessibleView>
        )}
        {totalPnl && (
          <AccessibleView style={styles.figure}>
            <ThemedText variant="bodySmall" color="textSecondary">
              {isPrivacyModeOn ? t('portfolio.pnl') : pnlLabel}
            </ThemedText>
            <ThemedText
              variant="labelMedium"
              weight="bold"
              color={isStale ? 'textSecondary' : getColor(totalPnl)}
            >
              {formatChange(totalPnl)}
            </ThemedText>
          </AccessibleView>
        )}
      </View>
      <HistoryPanel currency={currency} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0, paddingTop: 0 },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: -space.x1,
    marginTop: space.x1,
  },
  privacyButton: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: space.x2,
    marginLeft: -space.x2,
    minHeight: sizes.control,
    paddingHorizontal: space.x2,
  },
  figures: {
    alignItems: 'center',
    columnGap: space.x3,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: space.x1,
    rowGap: space.x1,
  },
  figure: {
    alignItems: 'center',
    columnGap: space.x2,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
  },
});
