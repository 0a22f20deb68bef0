import { isFiatCurrency } from '@goldwick/market-data';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import {
  listHoldingCurrencies,
  listHoldingPairs,
  type Holding,
} from '../../domain/portfolio/holding';
import type { PortfolioValuation } from '../../domain/portfolio/valuePortfolio';
import {
  selectAssetStatus,
  selectHasUsdRate,
  selectHoldings,
} from '../../store/portfolio/selectors';
import NoticeBanner from '../common/NoticeBanner';
import { useAppSelector, useLocalization } from '../hooks/storeHooks';
import DepegBanners from '../prices/DepegBanners';
import PriceStatusBanner from '../prices/PriceStatusBanner';
import StaleFxBanner from '../prices/StaleFxBanner';
import BalanceCard from './BalanceCard';

type Props = {
  valuation: PortfolioValuation;
  onRetry: () => void;
  onEditHolding: (holding: Holding) => void;
};

/** The total with its history, below the notices that qualify it. */
export default function PortfolioOverview({
  valuation,
  onRetry,
  onEditHolding,
}: Props): ReactElement {
  const { t } = useLocalization();
  const holdings = useAppSelector(selectHoldings);
  const unpricedHoldings = valuation.holdings.flatMap(item => (item.value ? [] : item.holding));
  const isLoading = useAppSelector(state =>
    unpricedHoldings.some(({ asset }) => selectAssetStatus(state, asset) === 'loading'),
  );
  const hasBaseRate = useAppSelector(state => selectHasUsdRate(state, valuation.currency));
  const [firstUnpricedHolding] = unpricedHoldings;
  const currencies = [valuation.currency, ...listHoldingCurrencies(holdings)];
  const usesFiatRate = currencies.some(currency => currency !== 'USD' && isFiatCurrency(currency));
  return (
    <>
      <PriceStatusBanner
        pairs={[...listHoldingPairs(unpricedHoldings), ...valuation.tickers]}
        onRetry={onRetry}
      />
      {usesFiatRate && <StaleFxBanner onRetry={onRetry} />}
      <DepegBanners assets={currencies} />
      {firstUnpricedHolding && !isLoading && !hasBaseRate && (
        <NoticeBanner
          icon={CircleAlert}
          message={t('portfolio.noRate', { currency: valuation.currency })}
          action={{ label: t('common.action.retry'), onPress: onRetry }}
        />
      )}
      {firstUnpricedHolding && !isLoading && hasBaseRate && (
        <NoticeBanner
          icon={CircleAlert}
          message={t('widget.unpriced', { count: unpricedHoldings.length })}
          action={{
            label: t('portfolio.setPrice'),
            onPress: () => onEditHolding(firstUnpricedHolding),
          }}
        />
      )}
      <BalanceCard valuation={valuation} isLoading={isLoading} />
    </>
  );
}
