import type { NewsItem } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type RefreshControlProps } from 'react-native';
import { space } from '../../theme';
import AdFooter from '../common/AdFooter';
import CardListItem from '../common/CardListItem';
import SectionHeading from '../common/SectionHeading';
import SidePanelLayout from '../common/SidePanelLayout';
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
    <SidePanelLayout panel={hasTwoColumns ? leadSection : null}>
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
    </SidePanelLayout>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.x6, paddingHorizontal: space.gutter },
  listHeader: { gap: space.x3, marginBottom: space.x3 },
});
