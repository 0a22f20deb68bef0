import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RANKING_NAMES } from '../../domain/market/marketSummary';
import { space } from '../../theme';
import CircleButton from '../common/CircleButton';
import UnderlineTabs from '../common/UnderlineTabs';
import { useAppNavigation } from '../hooks/useAppNavigation';

const LIST_NAMES = ['watchlist', ...RANKING_NAMES] as const;
export type MarketListName = (typeof LIST_NAMES)[number];

type Props = { listName: MarketListName; onSelect: (listName: MarketListName) => void };

export default function MarketListTabs({ listName, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const options = LIST_NAMES.map(value => ({ value, label: t(`market.list.${value}`) }));
  return (
    <View style={styles.row}>
      <UnderlineTabs options={options} selectedValue={listName} onSelect={onSelect} />
      {listName === 'watchlist' && (
        <CircleButton
          icon={Pencil}
          label={t('market.watchlist.edit')}
          color="textSecondary"
          isBorderless
          onPress={() => navigation.navigate('WatchlistEditor')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: -space.x2,
    marginRight: -space.x3,
    marginTop: -space.x1,
  },
});
