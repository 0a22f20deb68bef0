import {
  createColumn,
  createRow,
  createSplitRow,
  EMPTY_NODE,
  getOccupiedWidth,
  type LayoutNode,
} from '../layout/LayoutNode';
import { measureText } from '../layout/measureText';
import { createFittedText } from '../layout/textNodes';
import { createTimelineNode } from '../layout/timeline';
import type { UpdateStatus } from '../updateStatus';
import { FONTS, muteColors } from '../widgetTheme';
import { BADGE_HEIGHT, createChangeBadge, createCoinLogo } from './badges';
import { createStatus, STATUS_ICON_SIZE } from './footer';
import { createHeader, createHeadingText, createSettingsIcon, getCustomTitle } from './header';
import { createInlinePrice } from './priceBlock';
import { getOmittedPairName, type PairContext } from './singlePair';

const GAP = 6;
const MAX_LOGO_SIZE = 22;
const MIN_WIDE_STRIP_WIDTH = 200;
const MIN_TWO_LINE_HEIGHT = 32;
const MAX_RESERVED_TITLE_RATIO = 0.3;

/** Hands out `width` in order of importance: status icon, title, price, change, time, quote. */
function createLineContent(
  context: PairContext,
  updateStatus: UpdateStatus,
  width: number,
): LayoutNode {
  const { price, heading, size } = context;
  const colors = updateStatus.isStale ? muteColors(context.colors) : context.colors;
  const iconWidth = updateStatus.icon ? STATUS_ICON_SIZE + GAP : 0;
  const titleWidth = Math.min(
    Math.ceil(measureText(heading.title, FONTS.heading)),
    width * MAX_RESERVED_TITLE_RATIO,
  );
  const valuesWidth = width - titleWidth - GAP;

  const font = size.width >= MIN_WIDE_STRIP_WIDTH ? FONTS.value : FONTS.heading;
  const priceText = createFittedText(
    price.text,
    { ...font, color: colors.primary },
    { width: valuesWidth - iconWidth, height: size.height },
  );
  const widthAfterPrice = valuesWidth - getOccupiedWidth(priceText, GAP);
  const change = createChangeBadge(
    price.change,
    colors,
    size.height >= BADGE_HEIGHT ? widthAfterPrice - iconWidth : 0,
  );
  const status = createStatus(
    context,
    updateStatus,
    widthAfterPrice - getOccupiedWidth(change, GAP),
  );
  const values = createRow([priceText, change, status], GAP);
  const subtitle = getCustomTitle(context) === '' ? heading.subtitle : getOmittedPairName(context);
  return createSplitRow(
    createHeadingText(context, { ...heading, subtitle }, width - values.width - GAP),
    values,
    width,
  );
}

export function createPriceLine(context: PairContext): LayoutNode {
  const { price, heading, size, statusTimeline } = context;
  const hasLogo = size.width >= MIN_WIDE_STRIP_WIDTH || heading.title === '';
  const logoSize = Math.min(MAX_LOGO_SIZE, size.height, size.width / 7);
  const logo = hasLogo ? createCoinLogo(price.ticker.base, logoSize) : EMPTY_NODE;
  const settingsIcon = createSettingsIcon(context);
  const width = size.width - getOccupiedWidth(logo, GAP) - getOccupiedWidth(settingsIcon, GAP);
  const content = createTimelineNode(statusTimeline, status =>
    createLineContent(context, status, width),
  );
  return createRow([logo, content, settingsIcon], GAP);
}

/** The layout of a single pair in a cell that is too short for a card: one line, or two when narrow. */
export function createPriceStrip(context: PairContext): LayoutNode {
  const { price, heading, size, statusTimeline } = context;
  if (size.width >= MIN_WIDE_STRIP_WIDTH || size.height < MIN_TWO_LINE_HEIGHT) {
    return createPriceLine(context);
  }
  const header = createHeader(context, heading);
  const priceRow = createTimelineNode(statusTimeline, updateStatus => {
    const colors = updateStatus.isStale ? muteColors(context.colors) : context.colors;
    const statusIcon = createStatus(context, updateStatus, STATUS_ICON_SIZE);
    const priceSize = {
      width: size.width - getOccupiedWidth(statusIcon, GAP),
      height: size.height - header.height - 1,
    };
    return createSplitRow(createInlinePrice(price, colors, priceSize), statusIcon, size.width);
  });
  return createColumn([header, priceRow], 1);
}
