import type { NewsItem } from '@goldwick/market-data';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import ThemedText from '../common/ThemedText';
import ArticleByline from './ArticleByline';
import ArticleThumbnail from './ArticleThumbnail';

type Props = { item: NewsItem; onPress: (item: NewsItem) => void };

function ArticleRow({ item, onPress }: Props): ReactElement {
  return (
    <FocusPressable onPress={() => onPress(item)} style={styles.row}>
      <View style={styles.texts}>
        <ThemedText weight="medium" numberOfLines={3}>
          {item.title}
        </ThemedText>
        <ArticleByline item={item} />
      </View>
      <ArticleThumbnail key={item.imageUrl} item={item} variant="row" />
    </FocusPressable>
  );
}

export default memo(ArticleRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.x3, padding: space.x3 },
  texts: { flex: 1, gap: space.x1, justifyContent: 'space-between' },
});
