import type { NewsItem } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type RefreshControlProps } from 'react-native';
import { space } from '../../theme';
import AdFooter from '../common/AdFooter';
import CardListItem from '../common/CardListItem';
import ScreenScrollView from '../common/ScreenScrollView';
import SectionHeading from '../common/SectionHeading';
import { useHasTwoColumns } from '../hooks/useHasTwoColumns';
import ArticleRow from './ArticleRow';
import LeadArticle from './LeadArticle';
import NewsNotices from './NewsNotices';

type Props = {
  items: NewsItem[];
  refreshControl: ReactElement<RefreshControlProps>;
  onOpen: (item: NewsItem) => void;
  onRetry: () => void;
};

/** The newest article is above the list of the others, or beside it in two columns. */
export default function NewsFeed({ items, refreshControl, onOpen, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const hasTwoColumns = useHasTwoColumns();
  const [leadItem, ...rowItems] = items;
  const leadSection = (
    <>
      <NewsNotices onRetry={onRetry} />
      {leadItem && <LeadArticle item={leadItem} onPress={onOpen} />}
    </>
  );

  return (
    <View style={styles.columns}>
      {hasTwoColumns && (
        <View style={styles.column}>
          <ScreenScrollView contentContainerStyle={styles.leadColumn}>
            {leadSection}
          </ScreenScrollView>
        </View>
      )}
      <View style={styles.column}>
        <FlatList
          data={rowItems}
          keyExtractor={item => item.id}
          windowSize={7}
          // The D-pad cannot move focus to a row that Android has detached.
          removeClippedSubviews={false}
          refreshControl={refreshControl}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            hasTwoColumns ? undefined : (
              <View style={styles.listHeader}>
                {leadSection}
                {rowItems.length > 0 && <SectionHeading title={t('news.moreStories')} />}
              </View>
            )
          }
          ListFooterComponent={<AdFooter placement="news" />}
          renderItem={({ item, index }) => (
            <CardListItem isFirst={index === 0} isLast={index === rowItems.length - 1}>
              <ArticleRow item={item} onPress={onOpen} />
            </CardListItem>
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  leadColumn: { paddingRight: 0 },
  list: { paddingBottom: space.x6, paddingHorizontal: space.gutter },
  listHeader: { gap: space.x3, marginBottom: space.x3 },
});
