import type { SizeDp } from './displayList';
import type { WidgetStyle } from './widgetConfig';

type WidgetSizeSpec = {
  /** The launcher cells that a new widget takes. */
  columnCount: number;
  rowCount: number;
  /** The provider's `minResizeWidth` and `minResizeHeight`. */
  minSize: SizeDp;
  /** Those cells on a typical phone in portrait. */
  defaultSize: SizeDp;
};

const SQUARE: WidgetSizeSpec = {
  columnCount: 2,
  rowCount: 2,
  minSize: { width: 110, height: 56 },
  defaultSize: { width: 170, height: 170 },
};

export const WIDGET_SIZES: Record<WidgetStyle, WidgetSizeSpec> = {
  standard: SQUARE,
  glass: SQUARE,
  wallet: { ...SQUARE, minSize: { width: 110, height: 110 } },
  compact: {
    columnCount: 4,
    rowCount: 1,
    minSize: { width: 180, height: 40 },
    defaultSize: { width: 356, height: 56 },
  },
  large: {
    columnCount: 4,
    rowCount: 3,
    minSize: { width: 180, height: 130 },
    defaultSize: { width: 356, height: 256 },
  },
  multiCoin: {
    columnCount: 4,
    rowCount: 1,
    minSize: { width: 250, height: 56 },
    defaultSize: { width: 356, height: 90 },
  },
  topVolume: {
    columnCount: 4,
    rowCount: 3,
    minSize: { width: 220, height: 150 },
    defaultSize: { width: 356, height: 244 },
  },
  portfolioPro: {
    columnCount: 4,
    rowCount: 2,
    minSize: { width: 220, height: 110 },
    defaultSize: { width: 356, height: 156 },
  },
};
