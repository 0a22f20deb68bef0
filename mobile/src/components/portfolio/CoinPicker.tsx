import { EXCHANGE_NAMES, type ExchangeId } from '@goldwick/market-data';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { searchSymbols } from '../../domain/pairs/searchSymbols';
import { listAssetPairs, type Asset } from '../../domain/portfolio/holding';
import { space } from '../../theme';
import ActionButton from '../common/ActionButton';
import NoticeBanner from '../common/NoticeBanner';
import ScreenHeader from '../common/ScreenHeader';
import ScreenLayout from '../common/ScreenLayout';
import SearchField from '../common/SearchField';
import SkeletonRows from '../common/SkeletonRows';
import StatusMessage from '../common/StatusMessage';
import AssetResultList from '../prices/AssetResultList';
import AssetRow from './AssetRow';
import { describePriceSource } from './describePriceSource';
import PriceSourceSheet from './PriceSourceSheet';
import { useCoinCatalog } from './useCoinCatalog';

type Props = { onSelect: (asset: Asset) => void; onClose: () => void };

function joinExchangeNames(exchanges: ExchangeId[]): string {
  return exchanges.map(exchange => EXCHANGE_NAMES[exchange]).join(', ');
}

/** A full screen that searches the coins of all exchanges, the stablecoins and the fiat currencies. */
export default function CoinPicker({ onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { catalog, searchIndex, loadingExchanges, failedExchanges, loadLists } = useCoinCatalog();
  const [query, setQuery] = useState('');
  const [chosenCoin, setChosenCoin] = useState<string | null>(null);
  const matches = useMemo(() => searchSymbols(searchIndex, query), [query, searchIndex]);
  const isLoading = loadingExchanges.length > 0;
  const getAssets = (coin: string): Asset[] => catalog.get(coin) ?? [];

  function chooseCoin(coin: string): void {
    const [asset, ...otherAssets] = getAssets(coin);
    const hasOneSource = asset?.kind === 'currency' || (otherAssets.length === 0 && !isLoading);
    if (asset && hasOneSource) {
      onSelect(asset);
    } else {
      Keyboard.dismiss();
      setChosenCoin(coin);
    }
  }

  function renderNotice(): ReactElement | null {
    if (isLoading) {
      const exchanges = joinExchangeNames(loadingExchanges);
      const message = t('portfolio.search.loading', { exchanges });
      return <NoticeBanner icon={Hourglass} tone="neutral" message={message} />;
    }
    if (failedExchanges.length === 0) {
      return null;
    }
    return (
      <NoticeBanner
        icon={CloudOff}
        message={t('portfolio.search.failed', { exchanges: joinExchangeNames(failedExchanges) })}
        action={{ label: t('common.action.retry'), onPress: loadLists }}
      />
    );
  }

  return (
    <ScreenLayout
      footer={
        <ActionButton
          icon={Plus}
          label={t('portfolio.search.addCustom')}
          variant="outlined"
          onPress={() => onSelect({ kind: 'custom', coin: query.trim() })}
        />
      }
    >
      <ScreenHeader title={t('portfolio.search.title')} onClose={onClose} />
      <View style={styles.search}>
        <SearchField
          label={t('portfolio.search.label')}
          placeholder={t('portfolio.search.hint')}
          query={query}
          onChangeQuery={setQuery}
        />
      </View>
      <AssetResultList
        assets={matches}
        notice={renderNotice()}
        emptyState={
          isLoading ? (
            <SkeletonRows rowCount={3} />
          ) : (
            <StatusMessage
              icon={SearchX}
              title={t('portfolio.search.noMatchTitle')}
              message={t('portfolio.search.noMatchMessage', { query: query.trim() })}
            />
          )
        }
        renderRow={coin => (
          <AssetRow
            coin={coin}
            subtitle={getAssets(coin)
              .map(asset => describePriceSource(t, asset))
              .join(', ')}
            onPress={() => chooseCoin(coin)}
          />
        )}
      />
      {chosenCoin !== null && (
        <PriceSourceSheet
          coin={chosenCoin}
          pairs={listAssetPairs(getAssets(chosenCoin))}
          onSelect={onSelect}
          onClose={() => setChosenCoin(null)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: space.x3, paddingHorizontal: space.gutter },
});
