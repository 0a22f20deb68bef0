import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCurrencyDecimals } from '../../domain/numbers/numberFormatter';
import { listHoldingPairs, type Holding } from '../../domain/portfolio/holding';
import { valuePortfolio } from '../../domain/portfolio/valuePortfolio';
import { selectConversionData } from '../../store/core/selectors';
import { buildPortfolioPrices } from '../../store/portfolio/selectors';
import { buildHoldingsRequest } from '../../tasks/portfolio/refreshPortfolio';
import { getChangeColor, space } from '../../theme';
import Card from '../common/Card';
import ThemedText from '../common/ThemedText';
import { useAppSelector, useLocalization } from '../hooks/storeHooks';
import { usePricePolling } from '../hooks/usePricePolling';
import PriceStatusBanner from '../prices/PriceStatusBanner';
import TotalValue from './TotalValue';
import { useHasStaleTicker } from './useHasStaleTicker';

type Props = { draft: Pick<Holding, 'asset' | 'amount' | 'buyPrice' | 'manualPrice'> };

/** Polls the prices of `draft`, and shows what it would add to the portfolio. */
export default function ValuePreview({ draft }: Props): ReactElement {
  const { t, formatter } = useLocalization();
  const currency = useAppSelector(state => state.settings.baseCurrency);
  const cachedPrices = useAppSelector(state => state.prices);
  const conversionData = useAppSelector(selectConversionData);
  const holdings = [{ ...draft, id: 'draft', createdAt: 0, updatedAt: 0 }];
  const refreshPrices = usePricePolling(buildHoldingsRequest(holdings, [currency]));
  const prices = buildPortfolioPrices(holdings, cachedPrices, conversionData);
  const { totalValue, totalPnl, tickers } = valuePortfolio(holdings, prices, currency);
  const isStale = useHasStaleTicker(tickers);
  return (
    <>
      <PriceStatusBanner pairs={listHoldingPairs(holdings)} onRetry={refreshPrices} />
      <Card accessible variant="headline" style={styles.card}>
        <View style={styles.row}>
          <ThemedText variant="labelMedium" color="textSecondary" weight="regular">
            {t('portfolio.form.value')}
          </ThemedText>
          <ThemedText variant="labelMedium" color="textSecondary">
            {currency}
          </ThemedText>
        </View>
        <TotalValue
          text={totalValue ? formatter.formatMoney(totalValue, currency) : '–'}
          isMuted={isStale || !totalValue?.gt(0)}
        />
        {totalPnl && (
          <View style={styles.row}>
            <ThemedText variant="labelMedium" color="textSecondary" weight="regular">
              {t(totalPnl.lt(0) ? 'portfolio.loss' : 'portfolio.profit')}
            </ThemedText>
            <ThemedText
              variant="labelMedium"
              weight="bold"
              color={getChangeColor(totalPnl.toNumber())}
            >
              {formatter.formatSigned(totalPnl, getCurrencyDecimals(currency))}
            </ThemedText>
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.x1, marginTop: space.x1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.x2, justifyContent: 'space-between' },
});
