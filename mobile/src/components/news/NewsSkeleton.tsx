import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, textStyles } from '../../theme';
import AccessibleView from '../common/AccessibleView';
import Card from '../common/Card';
import RowGroup from '../common/RowGroup';
import Skeleton from '../common/Skeleton';
import { useHasTwoColumns } from '../hooks/useHasTwoColumns';
import { LEAD_THUMBNAIL_ASPECT_RATIO, ROW_THUMBNAIL_SIZE } from './ArticleThumbnail';

const ROW_COUNT = 4;

function renderTextLines(titleHeight: number): ReactElement {
  return (
    <>
      <Skeleton height={titleHeight} />
      <Skeleton width="70%" height={titleHeight} />
      <Skeleton width="40%" height={textStyles.bodySmall.fontSize} />
    </>
  );
}

export default function NewsSkeleton(): ReactElement {
  const { t } = useTranslation();
  const hasTwoColumns = useHasTwoColumns();
  return (
    <AccessibleView
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, hasTwoColumns && styles.columns]}
    >
      <View style={hasTwoColumns && styles.column}>
        <Card style={styles.lead}>
          <View style={styles.leadImage}>
            <Skeleton height="100%" />
          </View>
          <View style={styles.leadTexts}>{renderTextLines(textStyles.titleHeader.fontSize)}</View>
        </Card>
      </View>
      <View style={hasTwoColumns && styles.column}>
        <RowGroup>
          {Array.from({ length: ROW_COUNT }, (_item, index) => (
            <View key={index} style={styles.row}>
              <View style={styles.rowTexts}>{renderTextLines(textStyles.bodyMedium.fontSize)}</View>
              <Skeleton {...ROW_THUMBNAIL_SIZE} />
            </View>
          ))}
        </RowGroup>
      </View>
    </AccessibleView>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.gutter },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  lead: { padding: space.x1 },
  leadImage: { aspectRatio: LEAD_THUMBNAIL_ASPECT_RATIO },
  leadTexts: { gap: space.x3, paddingHorizontal: space.x2, paddingVertical: space.x3 },
  row: { flexDirection: 'row', gap: space.x3, padding: space.x3 },
  rowTexts: { flex: 1, justifyContent: 'space-around' },
});
