import { isFiatCurrency } from '@goldwick/market-data';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import {
  listHoldingCurrencies,
  listHoldingPairs,
  type Holding,
} from '../../domain/portfolio/holding';
import type { PortfolioValuation } from '../../domain/portfolio/valuePortfolio';
import { getDepeggedUsdPrice, requiresReferenceTicker } from '../../domain/prices/conversion';
import {
  selectAssetStatus,
  selectHasUsdRate,
  selectHoldings,
} from '../../store/portfolio/selectors';
import NoticeBanner from '../common/NoticeBanner';
import { useAppSelector, useLocalization } from '../hooks/storeHooks';
import PriceStatusBanner from '../prices/PriceStatusBanner';
import BalanceCard from './BalanceCard';

const DEPEG_PRICE_DECIMALS = 3;

type Props = {
  valuation: PortfolioValuation;
  onRetry: () => void;
  onEditHolding: (holding: Holding) => void;
};

function isStablecoin(currency: string): boolean {
  return !isFiatCurrency(currency) && !requiresReferenceTicker(currency);
}

function DepegBanner({ coin }: { coin: string }): ReactElement | null {
  const { t, formatter } = useLocalization();
  const usdPrice = useAppSelector(state => getDepeggedUsdPrice(coin, state.conversion.fx));
  if (usdPrice === null) {
    return null;
  }
  const price = formatter.formatFixed(usdPrice, DEPEG_PRICE_DECIMALS);
  return <NoticeBanner icon={TriangleAlert} message={t('portfolio.depegged', { coin, price })} />;
}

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
  const currencies = new Set([valuation.currency, ...listHoldingCurrencies(holdings)]);
  return (
    <>
      <PriceStatusBanner
        pairs={[...listHoldingPairs(unpricedHoldings), ...valuation.tickers]}
        onRetry={onRetry}
      />
      {[...currencies].filter(isStablecoin).map(coin => (
        <DepegBanner key={coin} coin={coin} />
      ))}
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
