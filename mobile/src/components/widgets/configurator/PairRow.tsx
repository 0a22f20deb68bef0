import type { PairRef } from '@goldwick/market-data';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findCoinName } from '../../../config/coins';
import { formatPairName } from '../../../domain/pairs/formatPairName';
import { sizes, space } from '../../../theme';
import FocusPressable from '../../common/FocusPressable';
import ThemedIcon from '../../common/ThemedIcon';
import { usePriceState } from '../../hooks/usePriceState';
import PairLabel from '../../prices/PairLabel';

type Props = {
  pair: PairRef;
  onPress: () => void;
  /** Buttons that replace the chevron. */
  children?: ReactNode;
};

export default function PairRow({ pair, onPress, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { isUnavailable } = usePriceState(pair);
  const notice = isUnavailable ? t('common.pairUnavailable') : undefined;
  return (
    <View style={styles.row}>
      <FocusPressable
        aria-label={t('configurator.data.changePair', { pair: formatPairName(pair) })}
        accessibilityHint={notice}
        onPress={onPress}
        style={[styles.row, styles.pair]}
      >
        <PairLabel pair={pair} subtitle={notice ?? findCoinName(pair.base)} />
        {isUnavailable && <ThemedIcon icon={TriangleAlert} color="statusWarning" />}
        {!children && <ThemedIcon icon={ChevronRight} color="textTertiary" />}
      </FocusPressable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  pair: { flex: 1, minHeight: sizes.row, paddingHorizontal: space.x3 },
});
