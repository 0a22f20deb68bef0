import type { PairRef } from '@goldwick/market-data';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getChangeColor, palette, sizes, space, textStyles } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import Skeleton from '../common/Skeleton';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import { useLocalization } from '../hooks/storeHooks';
import { usePriceState } from '../hooks/usePriceState';
import PairPicker from '../pairPicker/PairPicker';
import PairLabel from '../prices/PairLabel';
import AlertFlag from './AlertFlag';

type Props = { pair: PairRef; onSelect: (pair: PairRef) => void };

/** The form's pair with its price. Pressing it opens the pair picker. */
export default function AlertPairRow({ pair, onSelect }: Props): ReactElement {
  const { t, formatter } = useLocalization();
  const { ticker, isStale, isUnavailable, hasFetchFailed } = usePriceState(pair);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function renderPrice(): ReactElement | null {
    if (isUnavailable) {
      return <AlertFlag icon={TriangleAlert} label={t('common.pairUnavailable')} />;
    }
    if (!ticker) {
      return hasFetchFailed ? null : (
        <Skeleton width="25%" height={textStyles.bodyMedium.lineHeight} />
      );
    }
    const { lastPrice, change24hPct, changeBasis } = ticker;
    return (
      <View style={styles.price}>
        <ThemedText weight="bold" color={isStale ? 'textSecondary' : 'textPrimary'}>
          {formatter.formatExact(lastPrice, pair.priceDecimals)}
        </ThemedText>
        {change24hPct !== null && (
          <ThemedText
            variant="bodySmall"
            weight="medium"
            color={isStale ? 'textSecondary' : getChangeColor(change24hPct)}
          >
            {formatter.formatPercentChange(change24hPct)}
            {changeBasis === 'utcDay' && ` ${t('common.changeToday')}`}
          </ThemedText>
        )}
      </View>
    );
  }

  return (
    <>
      <FocusPressable
        accessibilityHint={t('alerts.form.changePairHint')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.row}
      >
        <PairLabel pair={pair} />
        {renderPrice()}
        <ThemedIcon icon={ChevronRight} color="textTertiary" />
      </FocusPressable>
      {isPickerOpen && (
        <PairPicker
          initialExchange={pair.exchange}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.x2,
    minHeight: sizes.row,
    paddingHorizontal: space.x3,
    paddingVertical: space.x2,
  },
  price: { alignItems: 'flex-end' },
});
