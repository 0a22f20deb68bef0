import { EXCHANGE_NAMES, isFiatCurrency } from '@goldwick/market-data';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CalculatorAsset } from '../../domain/calculator/selection';
import { selectDefaultExchange } from '../../store/core/selectors';
import { sizes, space } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import ModalWindow from '../common/ModalWindow';
import OptionSheet from '../common/OptionSheet';
import ScreenHeader from '../common/ScreenHeader';
import ScreenLayout from '../common/ScreenLayout';
import SearchField from '../common/SearchField';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import UnderlineTabs from '../common/UnderlineTabs';
import { useAppSelector } from '../hooks/storeHooks';
import { EXCHANGE_OPTIONS } from '../prices/exchangeOptions';
import AssetPickerList, { type AssetKind } from './AssetPickerList';

const ASSET_KINDS: AssetKind[] = ['crypto', 'fiat'];

type Props = {
  title: string;
  selectedAsset: CalculatorAsset;
  onSelect: (asset: CalculatorAsset) => void;
  onClose: () => void;
};

/** A full-screen modal, shown while mounted. Choosing an asset calls `onClose` and `onSelect`. */
export default function AssetPicker({
  title,
  selectedAsset,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const defaultExchange = useAppSelector(selectDefaultExchange);
  const [exchange, setExchange] = useState(selectedAsset.exchange ?? defaultExchange);
  const [kind, setKind] = useState<AssetKind>(
    isFiatCurrency(selectedAsset.asset) ? 'fiat' : 'crypto',
  );
  const [query, setQuery] = useState('');
  const [isExchangeSheetOpen, setIsExchangeSheetOpen] = useState(false);
  const isSearching = query !== '';

  function handleSelect(asset: string): void {
    onClose();
    onSelect(isFiatCurrency(asset) ? { asset } : { asset, exchange });
  }

  return (
    <ModalWindow animation="slide" onClose={onClose}>
      <ScreenLayout>
        <ScreenHeader title={title} onClose={onClose} />
        <View style={styles.filters}>
          <SearchField
            label={t('calculator.picker.search')}
            placeholder={t('calculator.picker.searchHint')}
            query={query}
            onChangeQuery={setQuery}
          />
          <View style={styles.tabRow}>
            {!isSearching && (
              <UnderlineTabs
                options={ASSET_KINDS.map(value => ({
                  value,
                  label: t(`calculator.picker.${value}`),
                }))}
                selectedValue={kind}
                onSelect={setKind}
              />
            )}
            {(isSearching || kind === 'crypto') && (
              <FocusPressable
                aria-label={t('calculator.picker.coinSource', {
                  exchange: EXCHANGE_NAMES[exchange],
                })}
                onPress={() => setIsExchangeSheetOpen(true)}
                style={styles.exchangeButton}
              >
                <ThemedText variant="labelMedium" color="textSecondary">
                  {EXCHANGE_NAMES[exchange]}
                </ThemedText>
                <ThemedIcon icon={ChevronDown} size={sizes.iconSmall} />
              </FocusPressable>
            )}
          </View>
        </View>
        <AssetPickerList
          key={exchange}
          exchange={exchange}
          kind={kind}
          query={query}
          selectedAsset={selectedAsset.asset}
          onClearQuery={() => setQuery('')}
          onSelect={handleSelect}
        />
      </ScreenLayout>
      {isExchangeSheetOpen && (
        <OptionSheet
          title={t('pairPicker.exchange')}
          options={EXCHANGE_OPTIONS}
          selectedValue={exchange}
          onSelect={setExchange}
          onClose={() => setIsExchangeSheetOpen(false)}
        />
      )}
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.x1, paddingHorizontal: space.gutter, paddingVertical: space.x1 },
  tabRow: { flexDirection: 'row' },
  exchangeButton: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.x1,
    marginLeft: 'auto',
    minHeight: sizes.control,
    paddingHorizontal: space.x2,
  },
});
