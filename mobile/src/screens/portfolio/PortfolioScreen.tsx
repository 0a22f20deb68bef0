import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import AdFooter from '../../components/common/AdFooter';
import CardListItem from '../../components/common/CardListItem';
import CircleButton from '../../components/common/CircleButton';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import ScreenScrollView from '../../components/common/ScreenScrollView';
import SectionHeading from '../../components/common/SectionHeading';
import SidePanelLayout from '../../components/common/SidePanelLayout';
import StatusMessage from '../../components/common/StatusMessage';
import { useAppDispatch, useAppSelector } from '../../components/hooks/storeHooks';
import { useHasTwoColumns } from '../../components/hooks/useHasTwoColumns';
import { usePolling } from '../../components/hooks/usePolling';
import { SCREEN_POLLING_INTERVAL_MS } from '../../components/hooks/usePricePolling';
import { usePullToRefresh } from '../../components/hooks/usePullToRefresh';
import AllocationCard from '../../components/portfolio/AllocationCard';
import HoldingRow from '../../components/portfolio/HoldingRow';
import PortfolioOverview from '../../components/portfolio/PortfolioOverview';
import type { TabScreenProps } from '../../config/routes';
import type { Holding } from '../../domain/portfolio/holding';
import { useServices } from '../../platform/ServicesContext';
import { selectValuation } from '../../store/portfolio/selectors';
import { refreshPortfolio } from '../../tasks/portfolio/refreshPortfolio';
import { space } from '../../theme';

export default function PortfolioScreen({ navigation }: TabScreenProps<'Portfolio'>): ReactElement {
  const { t } = useTranslation();
  const { isTv } = useServices().device;
  const dispatch = useAppDispatch();
  const hasTwoColumns = useHasTwoColumns();
  const valuation = useAppSelector(state => selectValuation(state));
  const { holdings, currency } = valuation;
  usePolling(refreshPortfolio(), SCREEN_POLLING_INTERVAL_MS);
  const refreshPrices = (): Promise<void> => dispatch(refreshPortfolio({ isManual: true }));
  const refreshControl = usePullToRefresh(refreshPrices);

  const addAction = {
    label: t('portfolio.addHolding'),
    onPress: () => navigation.navigate('HoldingForm'),
  };
  const editHolding = ({ id }: Holding): void =>
    navigation.navigate('HoldingForm', { holdingId: id });

  if (holdings.length === 0) {
    return (
      <ScreenLayout isFullWidth={hasTwoColumns}>
        <ScreenHeader title={t('common.tab.portfolio')} />
        <ScreenScrollView>
          <StatusMessage
            icon={Wallet}
            title={t('portfolio.empty.title')}
            message={t('portfolio.empty.message')}
            action={addAction}
          />
        </ScreenScrollView>
      </ScreenLayout>
    );
  }

  const overview = (
    <PortfolioOverview valuation={valuation} onRetry={refreshPrices} onEditHolding={editHolding} />
  );
  return (
    <ScreenLayout isFullWidth={hasTwoColumns}>
      <ScreenHeader title={t('common.tab.portfolio')}>
        {isTv && (
          <CircleButton
            icon={RefreshCw}
            label={t('common.action.refresh')}
            onPress={refreshPrices}
          />
        )}
        <CircleButton icon={Plus} {...addAction} />
      </ScreenHeader>
      <SidePanelLayout panel={hasTwoColumns ? overview : null}>
        <FlatList
          data={holdings}
          keyExtractor={item => item.holding.id}
          refreshControl={refreshControl}
          windowSize={5}
          // The D-pad cannot move focus to a row that Android has detached.
          removeClippedSubviews={false}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              {!hasTwoColumns && overview}
              <AllocationCard valuation={valuation} />
              <SectionHeading title={t('portfolio.holdings')} />
            </View>
          }
          ListFooterComponent={<AdFooter placement="portfolio" />}
          renderItem={({ item, index }) => (
            <CardListItem isFirst={index === 0} isLast={index === holdings.length - 1}>
              <HoldingRow valuation={item} currency={currency} onPress={editHolding} />
            </CardListItem>
          )}
        />
      </SidePanelLayout>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.x4, paddingHorizontal: space.gutter },
  listHeader: { gap: space.x3, marginBottom: space.x2 },
});
