import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme';
import Skeleton from '../common/Skeleton';
import ThemedText from '../common/ThemedText';
import { useFormatter } from '../hooks/storeHooks';
import ChangeBadge from './ChangeBadge';
import type { RowPrice } from './useRowPrice';

/** The width of a row without its price: gutters, logo, pair name and badge. */
const ROW_WIDTH_WITHOUT_PRICE = 262;
const DIGIT_WIDTH = 8;

type Props = RowPrice & {
  /** The part of the window's width that a button or another column takes. */
  reservedWidth?: number;
};

/** The right part of a pair's row. The badge moves below the price when they do not fit in line. */
export default function PriceWithChange({
  lastPrice,
  priceDecimals,
  change24hPct,
  changeBasis,
  isStale,
  isUnavailable,
  hasFetchFailed,
  reservedWidth = 0,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();

  if (isUnavailable) {
    return (
      <ThemedText variant="labelMedium" color="statusWarning">
        {t('common.pairUnavailable')}
      </ThemedText>
    );
  }
  const priceText = lastPrice === undefined ? '' : formatter.formatExact(lastPrice, priceDecimals);
  const requiredWidth =
    (ROW_WIDTH_WITHOUT_PRICE + Math.max(priceText.length, 9) * DIGIT_WIDTH) * fontScale;
  const isInline = requiredWidth + reservedWidth <= width;
  const layoutStyle = isInline ? styles.inline : styles.stacked;
  if (lastPrice === undefined && !hasFetchFailed) {
    return (
      <View style={layoutStyle}>
        <Skeleton width={56} height={14} />
        <Skeleton width={72} height={isInline ? 28 : 22} />
      </View>
    );
  }
  return (
    <View style={layoutStyle}>
      <ThemedText
        weight="medium"
        color={isStale ? 'textSecondary' : 'textPrimary'}
        align="right"
        style={styles.price}
      >
        {priceText}
      </ThemedText>
      <ChangeBadge
        changePct={change24hPct}
        changeBasis={changeBasis}
        isStale={isStale}
        variant={isInline ? 'filled' : 'tinted'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { alignItems: 'center', flexDirection: 'row', gap: space.x2 },
  stacked: { alignItems: 'flex-end', gap: 2, paddingVertical: space.x1 },
  price: { minWidth: 8 * DIGIT_WIDTH },
});
