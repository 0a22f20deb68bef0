import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../theme';
import AccessibleView from './AccessibleView';
import RowGroup from './RowGroup';
import Skeleton from './Skeleton';

type Props = { rowCount: number };

/** The loading state of a list of coins. */
export default function SkeletonRows({ rowCount }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <AccessibleView role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_item, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={sizes.coinLogo} height={sizes.coinLogo} isRound />
            <View style={styles.texts}>
              <Skeleton width={88} height={14} />
              <Skeleton width={56} height={10} />
            </View>
            <Skeleton width={72} height={16} />
          </View>
        ))}
      </RowGroup>
    </AccessibleView>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.x2,
    height: sizes.row,
    paddingHorizontal: space.x3,
  },
  texts: { flex: 1, gap: space.x2 },
});
