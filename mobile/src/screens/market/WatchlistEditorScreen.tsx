import { getPairId, type PairRef } from '@goldwick/market-data';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import ActionButton from '../../components/common/ActionButton';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import StatusMessage from '../../components/common/StatusMessage';
import { useAppSelector } from '../../components/hooks/storeHooks';
import { useSaveChange } from '../../components/hooks/useSaveChange';
import AddPairPicker from '../../components/market/AddPairPicker';
import type { RowDrag } from '../../components/market/useRowDrag';
import WatchlistEditorRow from '../../components/market/WatchlistEditorRow';
import type { StackScreenProps } from '../../config/routes';
import { moveWatchlistPair } from '../../store/core/watchlistSlice';
import { space } from '../../theme';

export default function WatchlistEditorScreen({
  navigation,
}: StackScreenProps<'WatchlistEditor'>): ReactElement {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const pairs = useAppSelector(state => state.watchlist);
  const drag = useSharedValue<RowDrag | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function movePair(pair: PairRef, toIndex: number): Promise<void> {
    await saveChange(moveWatchlistPair({ pairId: getPairId(pair), toIndex }));
    drag.set(null);
  }

  return (
    <ScreenLayout
      footer={
        <ActionButton
          icon={Plus}
          label={t('market.watchlist.add')}
          onPress={() => setIsPickerOpen(true)}
        />
      }
    >
      <ScreenHeader title={t('market.watchlist.edit')} onBack={navigation.goBack} />
      <FlatList
        data={pairs}
        keyExtractor={getPairId}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <StatusMessage
            icon={Star}
            title={t('market.watchlist.emptyTitle')}
            message={t('market.watchlist.emptyMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <WatchlistEditorRow
            pair={item}
            index={index}
            rowCount={pairs.length}
            drag={drag}
            onMove={toIndex => movePair(item, toIndex)}
          />
        )}
      />
      {isPickerOpen && <AddPairPicker onClose={() => setIsPickerOpen(false)} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.gutter },
});
