import { EXCHANGE_NAMES, FIAT_CURRENCIES, type ExchangeId } from '@goldwick/market-data';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { POPULAR_COINS } from '../../config/coins';
import { buildAssetSearchIndex, listConvertibleCoins } from '../../domain/calculator/assetSearch';
import { searchSymbols } from '../../domain/pairs/searchSymbols';
import { describeExchangeError } from '../../i18n/describeExchangeError';
import { space } from '../../theme';
import CardListItem from '../common/CardListItem';
import NoticeBanner from '../common/NoticeBanner';
import RadioRow from '../common/RadioRow';
import SkeletonRows from '../common/SkeletonRows';
import StatusMessage from '../common/StatusMessage';
import { useSymbolList } from '../pairPicker/useSymbolList';
import AssetLogo from './AssetLogo';
import { findAssetName } from './findAssetName';

export type AssetKind = 'crypto' | 'fiat';

type Props = {
  exchange: ExchangeId;
  /** Applies while `query` is empty. A search covers both kinds. */
  kind: AssetKind;
  query: string;
  selectedAsset: string;
  onClearQuery: () => void;
  onSelect: (asset: string) => void;
};

/** Fiat currencies stay selectable while the coins of `exchange` load or fail. */
export default function AssetPickerList({
  exchange,
  kind,
  query,
  selectedAsset,
  onClearQuery,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { list, errorKind, reloadList } = useSymbolList(exchange);
  const coins = useMemo(
    () => listConvertibleCoins(exchange, list?.symbols ?? [], POPULAR_COINS),
    [exchange, list],
  );
  const searchIndex = useMemo(
    () => buildAssetSearchIndex([...coins, ...FIAT_CURRENCIES], asset => findAssetName(t, asset)),
    [coins, t],
  );
  const assetsOfKind = kind === 'fiat' ? FIAT_CURRENCIES : coins;
  const assets: readonly string[] = query === '' ? assetsOfKind : searchSymbols(searchIndex, query);
  const listedKind = query === '' ? kind : 'both';
  const isLoadingCoins = !list && !errorKind;

  if (isLoadingCoins && (listedKind === 'crypto' || assets.length === 0)) {
    return (
      <View style={styles.list}>
        <SkeletonRows rowCount={6} />
      </View>
    );
  }
  return (
    <FlatList
      key={kind}
      data={assets}
      keyExtractor={asset => asset}
      initialNumToRender={14}
      windowSize={7}
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        errorKind && listedKind !== 'fiat' ? (
          <View style={styles.banner}>
            <NoticeBanner
              icon={CloudOff}
              message={describeExchangeError(t, exchange, errorKind)}
              action={{ label: t('common.action.retry'), onPress: reloadList }}
            />
          </View>
        ) : undefined
      }
      ListEmptyComponent={
        <StatusMessage
          icon={SearchX}
          title={t('calculator.picker.noMatchTitle')}
          message={t('calculator.picker.noMatchMessage', {
            exchange: EXCHANGE_NAMES[exchange],
            query: query.trim(),
          })}
          action={{ label: t('calculator.picker.clearSearch'), onPress: onClearQuery }}
        />
      }
      renderItem={({ item: asset, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === assets.length - 1}>
          <RadioRow
            title={asset}
            subtitle={findAssetName(t, asset)}
            leading={<AssetLogo asset={asset} />}
            isSelected={asset === selectedAsset}
            onPress={() => onSelect(asset)}
          />
        </CardListItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: space.x6, paddingHorizontal: space.gutter },
  banner: { marginBottom: space.x3 },
});
