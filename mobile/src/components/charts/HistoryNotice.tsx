import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { CandleSeries } from '../../domain/chart/candleSeries';
import { palette, space } from '../../theme';
import ActionButton from '../common/ActionButton';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';

const MIN_WIDTH = 88;

type Props = {
  status: CandleSeries['historyStatus'];
  /** The empty width before the first candle. */
  width: number;
  onRetry: () => void;
};

export default function HistoryNotice({ status, width, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'idle' || width < MIN_WIDTH) {
    return null;
  }
  return (
    <View style={[styles.notice, { width }]}>
      <View style={styles.message}>
        {status === 'loading' ? (
          <ActivityIndicator color={palette.accent} />
        ) : (
          <ThemedIcon icon={History} color="textTertiary" />
        )}
        <ThemedText variant="bodySmall" color="textSecondary" align="center">
          {t(`charts.history.${status}`)}
        </ThemedText>
      </View>
      {status === 'failed' && (
        <ActionButton variant="text" label={t('common.action.retry')} onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    height: '100%',
    justifyContent: 'center',
    paddingRight: space.x2,
    pointerEvents: 'box-none',
    position: 'absolute',
  },
  message: {
    alignItems: 'center',
    backgroundColor: palette.background,
    gap: space.x2,
    padding: space.x1,
    pointerEvents: 'none',
  },
});
