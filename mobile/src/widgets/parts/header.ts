import {
  createBox,
  createRow,
  createSplitRow,
  EMPTY_NODE,
  getOccupiedWidth,
  type LayoutNode,
} from '../layout/LayoutNode';
import { roundLength } from '../layout/scaleCommand';
import { createIcon, type IconName } from '../layout/shapeNodes';
import {
  appendOnBaseline,
  createFirstFittingText,
  createTruncatedText,
  fitFontSize,
  LINE_HEIGHT,
} from '../layout/textNodes';
import type { WidgetContext } from '../WidgetContext';
import { FONTS } from '../widgetTheme';
import { createCoinLogo } from './badges';

export const HEADER_GAP = 6;
const HEADING_ICON_SIZE = 16;
const SUBTITLE_GAP = 3;
const SETTINGS_ICON_SIZE = { width: 8, height: 12 };
const SETTINGS_DOT_OFFSETS = [1.5, 6, 10.5];
const SETTINGS_DOT_DIAMETER = 2.4;

export type Heading = {
  coin?: string;
  icon?: IconName;
  title: string;
  /** Omitted when it does not fit. */
  subtitle?: string;
};

/** Returns '' without a title. Whitespace is collapsed, because SVG collapses it and Canvas does not. */
export function getCustomTitle({ config }: WidgetContext): string {
  return config.title.replace(/\s+/g, ' ').trim();
}

/** Three dots, each a short line with round caps. */
export function createSettingsIcon({ colors }: WidgetContext): LayoutNode {
  return {
    ...SETTINGS_ICON_SIZE,
    draw(x, y) {
      const centerX = roundLength(x + SETTINGS_ICON_SIZE.width / 2);
      const dots = SETTINGS_DOT_OFFSETS.map(
        offset =>
          `M${centerX} ${roundLength(y + offset)}L${centerX} ${roundLength(y + offset + 0.1)}`,
      );
      const stroke = { color: colors.secondary, opacity: 1, width: SETTINGS_DOT_DIAMETER };
      return [{ type: 'path', data: dots.join(''), stroke }];
    },
  };
}

function createHeadingSymbol(
  { colors }: WidgetContext,
  { coin, icon }: Heading,
  size: number,
): LayoutNode {
  if (coin) {
    return createCoinLogo(coin, size);
  }
  return icon ? createIcon(icon, Math.min(size, HEADING_ICON_SIZE), colors.accent) : EMPTY_NODE;
}

export function createHeadingText(
  { colors, size }: WidgetContext,
  { title, subtitle = '' }: Heading,
  maxWidth: number,
): LayoutNode {
  // A long title shrinks to the caption's size before it is truncated.
  const widthLimit = Math.max(
    FONTS.caption.fontSize,
    fitFontSize(title, FONTS.heading, { width: maxWidth }),
  );
  const fontSize = Math.min(widthLimit, size.height / LINE_HEIGHT);
  const titleNode = createTruncatedText(
    title,
    { ...FONTS.heading, fontSize, color: colors.primary },
    maxWidth,
  );
  const gap = subtitle.startsWith('/') ? SUBTITLE_GAP : HEADER_GAP;
  const subtitleNode = createFirstFittingText(
    [subtitle],
    { ...FONTS.caption, color: colors.secondary },
    maxWidth - titleNode.width - gap,
  );
  return appendOnBaseline(titleNode, subtitleNode, gap);
}

function getHeaderHeight({ size }: WidgetContext): number {
  return size.height >= 100 ? 20 : 16;
}

export function createHeading(
  context: WidgetContext,
  heading: Heading,
  maxWidth: number,
): LayoutNode {
  const symbol = createHeadingSymbol(context, heading, getHeaderHeight(context));
  const text = createHeadingText(context, heading, maxWidth - getOccupiedWidth(symbol, HEADER_GAP));
  return createRow([symbol, text], HEADER_GAP);
}

/** The top row: heading, an optional `accessory` after it, and the settings icon. */
export function createHeader(
  context: WidgetContext,
  heading: Heading,
  accessory = EMPTY_NODE,
): LayoutNode {
  const { width } = context.size;
  const settingsIcon = createSettingsIcon(context);
  const headingWidth =
    width - getOccupiedWidth(accessory, HEADER_GAP) - getOccupiedWidth(settingsIcon, HEADER_GAP);
  const leading = createRow([createHeading(context, heading, headingWidth), accessory], HEADER_GAP);
  const row = createSplitRow(leading, settingsIcon, width);
  return createBox(row, { height: Math.max(row.height, getHeaderHeight(context)) });
}
