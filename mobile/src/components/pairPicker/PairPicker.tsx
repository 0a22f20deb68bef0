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

  function handleSelect(pair: PairRef): void {
    dispatch(addRecentPair(pair));
    onClose();
    onSelect(pair);
  }

  return (
    <ModalWindow animation="slide" onClose={onClose}>
      <ScreenLayout>
        <ScreenHeader title={title ?? t('pairPicker.title')} onClose={onClose} />
        {!isExchangeLocked && (
          <ChipScroller
            label={t('pairPicker.exchange')}
            options={EXCHANGE_OPTIONS}
            selectedValue={exchange}
            onSelect={setExchange}
          />
        )}
        <View style={styles.search}>
          <SearchField
            label={t('pairPicker.search')}
            placeholder={t('pairPicker.searchHint')}
            query={query}
            onChangeQuery={setQuery}
          />
        </View>
        <ExchangePairList
          key={exchange}
          exchange={exchange}
          query={query}
          onClearQuery={() => setQuery('')}
          onSelect={handleSelect}
        />
      </ScreenLayout>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingVertical: space.x3 },
});
