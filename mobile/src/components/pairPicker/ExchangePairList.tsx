import type { ExchangeId, PairRef } from '@goldwick/market-data';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeExchangeError } from '../../i18n/describeExchangeError';
import { space } from '../../theme';
import NoticeBanner from '../common/NoticeBanner';
import ScreenScrollView from '../common/ScreenScrollView';
import SkeletonRows from '../common/SkeletonRows';
import StatusMessage from '../common/StatusMessage';
import { useFormatter } from '../hooks/storeHooks';
import PairResultList from './PairResultList';
import { useSymbolList } from './useSymbolList';

type Props = {
  exchange: ExchangeId;
  query: string;
  onClearQuery: () => void;
  onSelect: (pair: PairRef) => void;
};

/** Loads the symbols of `exchange`, and shows their loading, error, cached or current state. */
export default function ExchangePairList(props: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { list, errorKind, reloadList } = useSymbolList(props.exchange);
  const retryAction = { label: t('common.action.retry'), onPress: reloadList };

  if (!list) {
    return errorKind ? (
      <ScreenScrollView>
        <StatusMessage
          isError
          icon={CloudOff}
          title={t('pairPicker.loadFailed')}
          message={describeExchangeError(t, props.exchange, errorKind)}
          action={retryAction}
        />
      </ScreenScrollView>
    ) : (
      <View style={styles.section}>
        <SkeletonRows rowCount={6} />
      </View>
    );
  }
  return (
    <>
      {errorKind && (
        <View style={styles.section}>
          <NoticeBanner
            icon={CloudOff}
            message={t('pairPicker.cachedList', { time: formatter.formatDateTime(list.fetchedAt) })}
            action={retryAction}
          />
        </View>
      )}
      <PairResultList {...props} symbols={list.symbols} onRefresh={reloadList} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: space.gutter },
});
