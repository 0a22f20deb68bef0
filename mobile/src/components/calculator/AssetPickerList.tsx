import { EXCHANGE_NAMES, FIAT_CURRENCIES, type ExchangeId } from '@goldwick/market-data';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { POPULAR_COINS } from '../../config/coins';
import { listConvertibleCoins } from '../../domain/calculator/listConvertibleCoins';
import { buildAssetSearchIndex } from '../../domain/pairs/assetSearch';
import { searchSymbols } from '../../domain/pairs/searchSymbols';
import { describeExchangeError } from '../../i18n/describeExchangeError';
import { space } from '../../theme';
import NoticeBanner from '../common/NoticeBanner';
import RadioRow from '../common/RadioRow';
import SkeletonRows from '../common/SkeletonRows';
import StatusMessage from '../common/StatusMessage';
import { useSymbolList } from '../pairPicker/useSymbolList';
import AssetLogo from '../prices/AssetLogo';
import AssetResultList from '../prices/AssetResultList';
import { findAssetName } from '../prices/findAssetName';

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
      <View style={styles.skeleton}>
        <SkeletonRows rowCount={6} />
      </View>
    );
  }
  return (
    <AssetResultList
      key={kind}
      assets={assets}
      notice={
        errorKind && listedKind !== 'fiat' ? (
          <NoticeBanner
            icon={CloudOff}
            message={describeExchangeError(t, exchange, errorKind)}
            action={{ label: t('common.action.retry'), onPress: reloadList }}
          />
        ) : null
      }
      emptyState={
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
      renderRow={asset => (
        <RadioRow
          title={asset}
          subtitle={findAssetName(t, asset)}
          leading={<AssetLogo asset={asset} />}
          isSelected={asset === selectedAsset}
          onPress={() => onSelect(asset)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: space.gutter },
});
