import type { Candle } from '@goldwick/market-data';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computeMovingAverage, MOVING_AVERAGE_PERIODS } from '../../domain/chart/movingAverage';
import { space } from '../../theme';
import { useFormatter } from '../hooks/storeHooks';
import AxisText from './AxisText';
import { MOVING_AVERAGE_COLORS } from './movingAverageColors';

type Props = { candles: Candle[]; index: number; priceDecimals: number };

/** The moving averages at the candle of `index`. */
function MovingAverageLegend({ candles, index, priceDecimals }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View style={styles.legend}>
      {MOVING_AVERAGE_PERIODS.map(period => {
        const [average] = computeMovingAverage(candles, period, index, index + 1);
        const price = average === undefined ? '–' : formatter.formatFixed(average, priceDecimals);
        return (
          <AxisText key={period} weight="medium" style={{ color: MOVING_AVERAGE_COLORS[period] }}>
            {t('charts.movingAverage', { period, price })}
          </AxisText>
        );
      })}
    </View>
  );
}

export default memo(MovingAverageLegend);

const styles = StyleSheet.create({
  legend: { columnGap: space.x2, flexDirection: 'row', flexWrap: 'wrap', paddingBottom: space.x1 },
});
