import type { PairRef } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { useFormatter } from '../hooks/storeHooks';
import FigureRow from './FigureRow';
import { MISSING_FIGURE, useHeadlinePrice } from './useHeadlinePrice';

type Props = { pair: PairRef };

export default function DailyStatistics({ pair }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { ticker } = useHeadlinePrice(pair);
  const volume = ticker?.quoteVolume24h ?? null;

  function formatExtreme(price: number | null | undefined): string {
    return price ? formatter.formatExact(price, pair.priceDecimals) : MISSING_FIGURE;
  }

  return (
    <View style={styles.statistics}>
      <FigureRow label={t('charts.statistic.high')} value={formatExtreme(ticker?.high24h)} />
      <FigureRow label={t('charts.statistic.low')} value={formatExtreme(ticker?.low24h)} />
      <FigureRow
        label={t('charts.statistic.volume')}
        value={
          volume === null ? MISSING_FIGURE : `${formatter.formatCompact(volume)} ${pair.quote}`
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  statistics: { gap: space.x1 },
});
