import { EXCHANGE_NAMES, type ExchangeId } from '@goldwick/market-data';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { searchSymbols } from '../../domain/pairs/searchSymbols';
import type { CatalogEntry } from '../../domain/portfolio/coinCatalog';
import type { Asset } from '../../domain/portfolio/holding';
import { space } from '../../theme';
import ActionButton from '../common/ActionButton';
import CardListItem from '../common/CardListItem';
import NoticeBanner from '../common/NoticeBanner';
import ScreenHeader from '../common/ScreenHeader';
import ScreenLayout from '../common/ScreenLayout';
import SearchField from '../common/SearchField';
import SkeletonRows from '../common/SkeletonRows';
import StatusMessage from '../common/StatusMessage';
import AssetRow from './AssetRow';
import { describePriceSource } from './describePriceSource';
import PriceSourceSheet from './PriceSourceSheet';
import { useCoinCatalog } from './useCoinCatalog';

type Props = { onSelect: (asset: Asset) => void; onClose: () => void };

function joinExchangeNames(exchanges: ExchangeId[]): string {
  return exchanges.map(exchange => EXCHANGE_NAMES[exchange]).join(', ');
}

/** A full screen that searches the coins of all exchanges, the stablecoins and the fiat currencies. */
export default function AssetPicker({ onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { searchIndex, loadingExchanges, failedExchanges, loadLists } = useCoinCatalog();
  const [query, setQuery] = useState('');
  const [chosenCoin, setChosenCoin] = useState<string | null>(null);
  const matches = useMemo(() => searchSymbols(searchIndex, query), [query, searchIndex]);
  const chosenEntry = matches.find(entry => entry.base === chosenCoin);
  const isLoading = loadingExchanges.length > 0;

  function chooseEntry({ base, assets: [asset, ...otherAssets] }: CatalogEntry): void {
    const hasOneSource = asset?.kind === 'currency' || (otherAssets.length === 0 && !isLoading);
    if (asset && hasOneSource) {
      onSelect(asset);
    } else {
      Keyboard.dismiss();
      setChosenCoin(base);
    }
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
      <FlatList
        data={matches}
        keyExtractor={entry => entry.base}
        initialNumToRender={12}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          isLoading || failedExchanges.length > 0 ? (
            <View style={styles.notice}>
              {isLoading ? (
                <NoticeBanner
                  icon={Hourglass}
                  tone="neutral"
                  message={t('portfolio.search.loading', {
                    exchanges: joinExchangeNames(loadingExchanges),
                  })}
                />
              ) : (
                <NoticeBanner
                  icon={CloudOff}
                  message={t('portfolio.search.failed', {
                    exchanges: joinExchangeNames(failedExchanges),
                  })}
                  action={{ label: t('common.action.retry'), onPress: loadLists }}
                />
              )}
            </View>
          ) : null
        }
        ListEmptyComponent={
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
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <AssetRow
              coin={item.base}
              subtitle={item.assets.map(asset => describePriceSource(t, asset)).join(', ')}
              onPress={() => chooseEntry(item)}
            />
          </CardListItem>
        )}
      />
      {chosenEntry && (
        <PriceSourceSheet
          entry={chosenEntry}
          onSelect={onSelect}
          onClose={() => setChosenCoin(null)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: space.x3, paddingHorizontal: space.gutter },
  list: { flexGrow: 1, paddingHorizontal: space.gutter },
  notice: { marginBottom: space.x3 },
});
