import type { SizeDp } from '../../domain/displayList';
import { createExpiringNode } from '../freshness';
import {
  createColumn,
  createRow,
  EMPTY_NODE,
  selectFitting,
  type LayoutNode,
} from '../layout/LayoutNode';
import { createRect, createSolidFill } from '../layout/shapeNodes';
import {
  createFittedText,
  createTruncatedText,
  createWrappedText,
  fitFontSize,
} from '../layout/textNodes';
import type { WidgetContext } from '../WidgetContext';
import { FAINT_OPACITY, FONTS } from '../widgetTheme';
import { createCoinLogo, getChangeTextColor } from './badges';
import { createMissingValue, type CoinEntry } from './coinEntry';
import { createCoinTable } from './coinTable';

const DIVIDER_WIDTH = 0.75;
const DIVIDER_GAP = 8;
const LOGO_GAP = 5;
const MIN_TILE_SIZE = { width: 50, height: 34 };
const MAX_TILE_HEIGHT = 56;
const MIN_TABLE_ROW_HEIGHT = 11;
/** The shares of a tile's height. The remainder is the two gaps between the lines. */
const LINE_RATIOS = { name: 0.28, value: 0.38, change: 0.27, gap: 0.035 };

function getColumnWidth(width: number, columnCount: number): number {
  return (width - (columnCount - 1) * (2 * DIVIDER_GAP + DIVIDER_WIDTH)) / columnCount;
}

function joinColumns({ colors }: WidgetContext, columns: LayoutNode[], height: number): LayoutNode {
  const divider = createRect(
    { width: DIVIDER_WIDTH, height },
    createSolidFill(colors.primary, FAINT_OPACITY),
  );
  return createRow(
    columns.flatMap((column, index) => (index === 0 ? [column] : [divider, column])),
    DIVIDER_GAP,
  );
}

function createTileValue(
  context: WidgetContext,
  entry: CoinEntry,
  { width, height }: SizeDp,
  fontSize: number,
): LayoutNode {
  if (!entry.value) {
    const size = { width, height: height * (LINE_RATIOS.value + LINE_RATIOS.change) };
    const singleLine = createMissingValue(context, entry, size);
    const noticeStyle = { ...FONTS.caption, color: context.colors.accent };
    return entry.notice
      ? selectFitting([createWrappedText(entry.notice, noticeStyle, width), singleLine], size)
      : singleLine;
  }
  const { text, change, freshness } = entry.value;
  return createExpiringNode(context, freshness, colors => {
    const value = createFittedText(
      text,
      { ...FONTS.value, fontSize, color: colors.primary },
      { width },
    );
    const changeSize = { width, height: height * LINE_RATIOS.change };
    const changeText = change
      ? createFittedText(
          change.text,
          { ...FONTS.badge, fontWeight: 500, color: getChangeTextColor(change, colors) },
          changeSize,
        )
      : EMPTY_NODE;
    return createColumn([value, changeText], height * LINE_RATIOS.gap);
  });
}

function createTile(
  context: WidgetContext,
  entry: CoinEntry,
  size: SizeDp,
  valueFontSize: number,
): LayoutNode {
  const { colors, config } = context;
  const logoSize = size.height * LINE_RATIOS.name;
  const fontSize = fitFontSize(entry.name, FONTS.badge, { height: logoSize });
  const name = createTruncatedText(
    config.appearance.showName ? entry.name : '',
    { ...FONTS.badge, fontSize, color: colors.secondary },
    size.width - logoSize - LOGO_GAP,
  );
  const nameRow = createRow([createCoinLogo(entry.coin, logoSize), name], LOGO_GAP);
  const value = createTileValue(context, entry, size, valueFontSize);
  return { ...createColumn([nameRow, value], size.height * LINE_RATIOS.gap), ...size };
}

/** Puts the entries side by side: one tile each, or short tables when the tiles would be too small. */
export function createCoinColumns(
  context: WidgetContext,
  entries: CoinEntry[],
  size: SizeDp,
): LayoutNode {
  const tileSize = {
    width: getColumnWidth(size.width, entries.length),
    height: Math.min(size.height, MAX_TILE_HEIGHT),
  };
  if (tileSize.width >= MIN_TILE_SIZE.width && tileSize.height >= MIN_TILE_SIZE.height) {
    const valueSize = { width: tileSize.width, height: tileSize.height * LINE_RATIOS.value };
    const fontSize = Math.min(
      ...entries.map(({ value }) => fitFontSize(value?.text ?? '', FONTS.value, valueSize)),
    );
    return joinColumns(
      context,
      entries.map(entry => createTile(context, entry, tileSize, fontSize)),
      tileSize.height,
    );
  }
  const maxRowCount = Math.max(2, Math.floor(size.height / MIN_TABLE_ROW_HEIGHT));
  const rowCount = Math.min(maxRowCount, Math.ceil(entries.length / 2));
  const columnCount = Math.ceil(entries.length / rowCount);
  const tableSize = { width: getColumnWidth(size.width, columnCount), height: size.height };
  const tables = Array.from({ length: columnCount }, (_item, index) =>
    createCoinTable(
      context,
      entries.slice(index * rowCount, (index + 1) * rowCount),
      tableSize,
      rowCount,
    ),
  );
  return joinColumns(context, tables, size.height);
}
