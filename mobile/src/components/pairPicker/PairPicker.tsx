import type { ExchangeId, PairRef } from '@goldwick/market-data';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addRecentPair } from '../../store/core/recentPairsSlice';
import { selectDefaultExchange } from '../../store/core/selectors';
import { space } from '../../theme';
import ChipScroller from '../common/ChipScroller';
import ModalWindow from '../common/ModalWindow';
import ScreenHeader from '../common/ScreenHeader';
import ScreenLayout from '../common/ScreenLayout';
import SearchField from '../common/SearchField';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useHasTwoColumns } from '../hooks/useHasTwoColumns';
import { EXCHANGE_OPTIONS } from '../prices/exchangeOptions';
import ExchangePairList from './ExchangePairList';

type Props = {
  /** Default: the user's default exchange. */
  initialExchange?: ExchangeId;
  /** Hides the exchange list. */
  isExchangeLocked?: boolean;
  title?: string;
  onSelect: (pair: PairRef) => void;
  onClose: () => void;
};

/** A full-screen modal, shown while mounted. Choosing a pair calls `onClose` and `onSelect`. */
export default function PairPicker({
  initialExchange,
  isExchangeLocked = false,
  title,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const defaultExchange = useAppSelector(selectDefaultExchange);
  const [exchange, setExchange] = useState(initialExchange ?? defaultExchange);
  const [query, setQuery] = useState('');
  // In landscape, the keyboard would cover a field below the exchanges.
  const isSearchInHeader = useHasTwoColumns();

  function handleSelect(pair: PairRef): void {
    dispatch(addRecentPair(pair));
    onClose();
    onSelect(pair);
  }

  const searchField = (
    <SearchField
      label={t('pairPicker.search')}
      placeholder={t('pairPicker.searchHint')}
      query={query}
      onChangeQuery={setQuery}
    />
  );

  return (
    <ModalWindow animation="slide" onClose={onClose}>
      <ScreenLayout>
        <ScreenHeader title={title ?? t('pairPicker.title')} onClose={onClose}>
          {isSearchInHeader && <View style={styles.headerSearch}>{searchField}</View>}
        </ScreenHeader>
        <View style={styles.body}>
          {!isExchangeLocked && (
            <ChipScroller
              label={t('pairPicker.exchange')}
              options={EXCHANGE_OPTIONS}
              selectedValue={exchange}
              onSelect={setExchange}
            />
          )}
          {!isSearchInHeader && <View style={styles.search}>{searchField}</View>}
          <ExchangePairList
            key={exchange}
            exchange={exchange}
            query={query}
            onClearQuery={() => setQuery('')}
            onSelect={handleSelect}
          />
        </View>
      </ScreenLayout>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.x3 },
  search: { paddingHorizontal: space.gutter },
  headerSearch: { width: 320 },
});
