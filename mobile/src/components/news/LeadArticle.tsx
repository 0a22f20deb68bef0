import type { NewsItem } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, radii, space, tints } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import ThemedText from '../common/ThemedText';
import ArticleByline from './ArticleByline';
import ArticleThumbnail from './ArticleThumbnail';

type Props = { item: NewsItem; onPress: (item: NewsItem) => void };

export default function LeadArticle({ item, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FocusPressable onPress={() => onPress(item)} style={styles.card}>
      <ArticleThumbnail key={item.imageUrl} item={item} variant="lead" />
      <View style={styles.texts}>
        <ThemedText variant="titleHeader" numberOfLines={4}>
          {item.title}
        </ThemedText>
        <View style={styles.footer}>
          <ThemedText variant="bodySmall" weight="bold" color="accent" style={styles.badge}>
            {t('news.latest')}
          </ThemedText>
          <ArticleByline item={item} />
        </View>
      </View>
    </FocusPressable>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the image from covering the focus ring.
  card: {
    backgroundColor: palette.surface,
    borderColor: tints.accentBorder,
    borderWidth: 1,
    padding: space.x1,
  },
  texts: { gap: space.x2, padding: space.x2, paddingTop: space.x3 },
  footer: { alignItems: 'center', flexDirection: 'row', gap: space.x2 },
  badge: {
    backgroundColor: tints.accent,
    borderRadius: radii.badge,
    paddingHorizontal: space.x2,
    paddingVertical: space.x1,
  },
});
