import type { Candle } from '@goldwick/market-data';
import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useFormatter } from '../hooks/storeHooks';
import { estimatePriceAxisWidth } from './AxisTag';

type PlotSize = {
  /** Zero until the chart's view has been measured. */
  plotWidth: number;
  plotHeight: number;
  /** The `onLayout` of the view that holds the plot and both axes. */
  handleLayout: (event: LayoutChangeEvent) => void;
};

/** The price axis fits the highest price of all `candles`, so that a pan never resizes the plot. */
export function usePlotSize(
  candles: readonly Candle[],
  priceDecimals: number,
  timeAxisHeight: number,
): PlotSize {
  const formatter = useFormatter();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const priceAxisWidth = useMemo(() => {
    const maxPrice = candles.reduce((max, candle) => Math.max(max, candle.high), 0);
    return estimatePriceAxisWidth(formatter.formatFixed(maxPrice, priceDecimals));
  }, [candles, formatter, priceDecimals]);

  return {
    plotWidth: Math.max(0, Math.floor(size.width - priceAxisWidth)),
    plotHeight: Math.max(0, Math.floor(size.height - timeAxisHeight)),
    handleLayout: ({ nativeEvent: { layout } }) => setSize(layout),
  };
}
