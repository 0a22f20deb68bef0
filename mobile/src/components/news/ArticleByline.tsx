import type { NewsItem } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import ThemedText from '../common/ThemedText';
import { useArticleAge } from './useArticleAge';

type Props = { item: NewsItem };

export default function ArticleByline({ item }: Props): ReactElement {
  const age = useArticleAge(item);
  return (
    <View style={styles.byline}>
      <ThemedText variant="bodySmall" color="textSecondary" weight="medium">
        {`${item.source} ·`}
      </ThemedText>
      <ThemedText variant="bodySmall" color="textTertiary">
        {age}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { columnGap: space.x1, flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap' },
});
