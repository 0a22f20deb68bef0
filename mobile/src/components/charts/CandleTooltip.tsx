import type { Candle, PairRef } from '@goldwick/market-data';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getChangeColor, palette, space } from '../../theme';
import Card from '../common/Card';
import ThemedText from '../common/ThemedText';
import { useFormatter } from '../hooks/storeHooks';
import FigureRow from './FigureRow';

export const TOOLTIP_MIN_WIDTH = 136;

const PRICE_FIELDS = ['open', 'high', 'low', 'close'] as const;

type Props = { candle: Candle; pair: PairRef; timeText: string };

function CandleTooltip({ candle, pair, timeText }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const changePct = candle.open > 0 ? (candle.close / candle.open - 1) * 100 : 0;
  return (
    <Card testID="candle-tooltip" aria-live="polite" style={styles.tooltip}>
      <ThemedText variant="bodySmall" weight="bold">
        {timeText}
      </ThemedText>
      {PRICE_FIELDS.map(field => (
        <FigureRow
          key={field}
          label={t(`charts.candle.${field}`)}
          value={formatter.formatExact(candle[field], pair.priceDecimals)}
        />
      ))}
      <FigureRow
        label={t('charts.candle.change')}
        value={formatter.formatPercentChange(changePct)}
        color={getChangeColor(changePct)}
      />
      <FigureRow
        label={t('charts.candle.volume')}
        value={`${formatter.formatCompact(candle.volume)} ${pair.base}`}
      />
    </Card>
  );
}

export default memo(CandleTooltip);

const styles = StyleSheet.create({
  tooltip: {
    backgroundColor: palette.surfaceRaised,
    gap: 2,
    minWidth: TOOLTIP_MIN_WIDTH,
    padding: space.x2,
  },
});
