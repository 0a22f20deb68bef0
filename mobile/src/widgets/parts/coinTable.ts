import { findCoinName } from '../../config/coins';
import type { SizeDp } from '../../domain/displayList';
import { createExpiringNode } from '../freshness';
import {
  createBox,
  createColumn,
  createRow,
  createSplitRow,
  EMPTY_NODE,
  type LayoutNode,
} from '../layout/LayoutNode';
import { measureText, type Font } from '../layout/measureText';
import { createRect, createSolidFill } from '../layout/shapeNodes';
import {
  createFittedText,
  createText,
  createTruncatedText,
  LINE_HEIGHT,
} from '../layout/textNodes';
import type { WidgetContext } from '../WidgetContext';
import { FAINT_OPACITY, FONTS } from '../widgetTheme';
import { createCoinLogo, getChangeTextColor } from './badges';
import { createMissingValue, type CoinEntry, type CoinValue } from './coinEntry';

const MAX_ROW_HEIGHT = 88;
/** A row of this height has a second line with the coin's full name, and a divider. */
const MIN_TALL_ROW_HEIGHT = 44;
const MIN_LOGO_TABLE_WIDTH = 120;
const MIN_REGULAR_TABLE_WIDTH = 230;
const DIVIDER_HEIGHT = 0.75;
const RANK_WIDTH = 8;
const MAX_VALUE_WIDTH_RATIO = 0.7;
/** Measured in place of a missing value, to reserve width for its notice or skeleton. */
const MISSING_VALUE_SAMPLE = '00000000';
/** A longer name is truncated before the change column is dropped. */
const MAX_RESERVED_NAME_WIDTH = 72;

/** A column of width 0 is omitted. */
type TableMetrics = {
  isTall: boolean;
  gap: number;
  fonts: Record<'name' | 'value' | 'change' | 'detail', Font>;
  widths: Record<'rank' | 'logo' | 'name' | 'detail' | 'value' | 'change', number>;
};

function getTableFonts(rowSize: SizeDp, isTall: boolean): TableMetrics['fonts'] {
  const regularSize = isTall ? 14 : 13;
  const fontSize = Math.min(
    rowSize.width < MIN_REGULAR_TABLE_WIDTH ? 11 : regularSize,
    rowSize.height / LINE_HEIGHT,
  );
  return {
    name: { fontSize, fontWeight: 700 },
    value: { fontSize, fontWeight: 500 },
    change: { fontSize: fontSize * 0.92, fontWeight: 500 },
    detail: { fontSize: fontSize * 0.85, fontWeight: 400 },
  };
}

function getSecondLine({ coin, name }: CoinEntry, isTall: boolean): string {
  const coinName = findCoinName(coin) ?? '';
  return isTall && coinName !== name ? coinName : '';
}

/** Hands out the row's width in order of importance: value, name, change, detail. */
function measureTable(
  { config }: WidgetContext,
  entries: CoinEntry[],
  rowSize: SizeDp,
): TableMetrics {
  const isTall = rowSize.height >= MIN_TALL_ROW_HEIGHT;
  const isNarrow = rowSize.width < MIN_REGULAR_TABLE_WIDTH;
  const fonts = getTableFonts(rowSize, isTall);
  const gap = isNarrow ? 4 : 8;
  const addGap = (width: number): number => (width > 0 ? width + gap : 0);
  const measureColumn = (font: Font, getText: (entry: CoinEntry) => string | undefined): number =>
    Math.ceil(Math.max(...entries.map(entry => measureText(getText(entry) ?? '', font))));

  const hasLogo = rowSize.width >= MIN_LOGO_TABLE_WIDTH;
  const logo = hasLogo
    ? Math.min(fonts.name.fontSize * (isTall ? 2 : 1.5), rowSize.height * 0.82)
    : 0;
  const rank = !isNarrow && entries.some(entry => entry.rank) ? RANK_WIDTH : 0;
  let freeWidth = rowSize.width - addGap(rank) - addGap(logo);

  const value = Math.min(
    measureColumn(fonts.value, entry => entry.value?.text ?? MISSING_VALUE_SAMPLE),
    freeWidth * MAX_VALUE_WIDTH_RATIO,
  );
  freeWidth -= addGap(value);

  const hasName = config.appearance.showName || !hasLogo;
  const nameWidth = hasName ? measureColumn(fonts.name, entry => entry.name) : 0;
  const changeWidth =
    measureColumn(fonts.change, entry => entry.value?.change?.text) + (isNarrow ? 0 : gap);
  const change =
    Math.min(nameWidth, MAX_RESERVED_NAME_WIDTH) + addGap(changeWidth) <= freeWidth
      ? changeWidth
      : 0;
  freeWidth -= addGap(change);

  const secondLineWidth = hasName
    ? measureColumn(FONTS.caption, entry => getSecondLine(entry, isTall))
    : 0;
  const name = Math.min(Math.max(nameWidth, secondLineWidth), freeWidth);
  const detailWidth = addGap(measureColumn(fonts.detail, entry => entry.detail));
  const detail = name + addGap(detailWidth) <= freeWidth ? detailWidth : 0;
  return { isTall, gap, fonts, widths: { rank, logo, name, detail, value, change } };
}

function createLeadingCells(
  { colors }: WidgetContext,
  entry: CoinEntry,
  { fonts, widths, gap, isTall }: TableMetrics,
): LayoutNode {
  const detailStyle = { ...fonts.detail, color: colors.secondary };
  const cells: LayoutNode[] = [];
  if (widths.rank > 0) {
    cells.push(createBox(createText(String(entry.rank), detailStyle), { width: widths.rank }));
  }
  if (widths.logo > 0) {
    cells.push(createCoinLogo(entry.coin, widths.logo));
  }
  if (widths.name > 0) {
    const name = createTruncatedText(
      entry.name,
      { ...fonts.name, color: colors.primary },
      widths.name,
    );
    const fullName = createTruncatedText(
      getSecondLine(entry, isTall),
      { ...FONTS.caption, color: colors.secondary },
      widths.name,
    );
    cells.push(createBox(createColumn([name, fullName], 1), { width: widths.name }));
  }
  if (widths.detail > 0 && entry.detail) {
    cells.push(
      createBox(
        createText(entry.detail, { ...detailStyle, align: 'right' }),
        { width: widths.detail },
        'right',
      ),
    );
  }
  return createRow(cells, gap);
}

function createValueCells(
  context: WidgetContext,
  { text, change, freshness }: CoinValue,
  { fonts, widths, gap }: TableMetrics,
): LayoutNode {
  return createExpiringNode(context, freshness, colors => {
    const value = createFittedText(
      text,
      { ...fonts.value, color: colors.primary, align: 'right' },
      { width: widths.value },
    );
    if (widths.change === 0) {
      return value;
    }
    const changeText = change
      ? createText(change.text, {
          ...fonts.change,
          color: getChangeTextColor(change, colors),
          align: 'right',
        })
      : EMPTY_NODE;
    return createRow([value, createBox(changeText, { width: widths.change }, 'right')], gap);
  });
}

/** One row per entry with aligned columns. `rowCount` above `entries.length` leaves the last rows blank. */
export function createCoinTable(
  context: WidgetContext,
  entries: CoinEntry[],
  size: SizeDp,
  rowCount = entries.length,
): LayoutNode {
  const { width } = size;
  const rowHeight = Math.min(MAX_ROW_HEIGHT, size.height / rowCount);
  const metrics = measureTable(context, entries, { width, height: rowHeight });
  const divider = createRect(
    { width, height: DIVIDER_HEIGHT },
    createSolidFill(context.colors.primary, FAINT_OPACITY),
  );
  const rows = entries.map((entry, index) => {
    const leading = createLeadingCells(context, entry, metrics);
    const trailing = entry.value
      ? createValueCells(context, entry.value, metrics)
      : createMissingValue(context, entry, {
          width: width - leading.width - metrics.gap,
          height: rowHeight,
        });
    const topEdge = metrics.isTall && index > 0 ? divider : EMPTY_NODE;
    const row = createBox(createSplitRow(leading, trailing, width), {
      height: rowHeight - topEdge.height,
    });
    return createColumn([topEdge, row], 0);
  });
  return { ...createColumn(rows, 0), height: size.height };
}
