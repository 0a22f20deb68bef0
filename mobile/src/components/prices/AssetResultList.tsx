import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import CardListItem from '../common/CardListItem';

type Props = {
  assets: readonly string[];
  notice: ReactElement | null;
  emptyState: ReactElement;
  renderRow: (asset: string) => ReactElement;
};

/** The results of an asset search, below its search field. */
export default function AssetResultList({
  assets,
  notice,
  emptyState,
  renderRow,
}: Props): ReactElement {
  return (
    <FlatList
      data={assets}
      keyExtractor={asset => asset}
      initialNumToRender={14}
      windowSize={7}
      // The D-pad cannot move focus to a row that Android has detached.
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={notice && <View style={styles.notice}>{notice}</View>}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === assets.length - 1}>
          {renderRow(item)}
        </CardListItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: space.x6, paddingHorizontal: space.gutter },
  notice: { marginBottom: space.x3 },
});
