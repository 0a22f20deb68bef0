import {
  createBox,
  createColumn,
  createRow,
  EMPTY_NODE,
  type LayoutNode,
} from '../layout/LayoutNode';
import { createTruncatedText } from '../layout/textNodes';
import { createTimelineNode } from '../layout/timeline';
import type { StatusTimeline } from '../updateStatus';
import type { WidgetContext } from '../WidgetContext';
import { FONTS } from '../widgetTheme';
import { createCoinColumns } from './coinColumns';
import type { CoinEntry } from './coinEntry';
import { createFooter, createStatus, STATUS_ICON_SIZE, type FooterCaption } from './footer';
import { createSettingsIcon, getCustomTitle, HEADER_GAP } from './header';

const MIN_TITLE_LAYOUT_HEIGHT = 40;
const MIN_FOOTER_LAYOUT_HEIGHT = 60;
const MAX_TITLE_WIDTH_RATIO = 0.55;
const GAP = 4;
const GUTTER_TIME_WIDTH = 48;
/** The width that each pair keeps when the gutter includes the time. */
const MIN_PAIR_WIDTH_BESIDE_TIME = 84;

type PairList = { entries: CoinEntry[]; statusTimeline: StatusTimeline; caption: FooterCaption };

/** One line above the pairs holds the title, the caption, the status and the settings icon. */
function createTitleLayout(
  context: WidgetContext,
  { entries, statusTimeline, caption }: PairList,
): LayoutNode {
  const { width, height } = context.size;
  const title = createTruncatedText(
    getCustomTitle(context),
    { ...FONTS.label, fontWeight: 700, color: context.colors.primary },
    width * MAX_TITLE_WIDTH_RATIO,
  );
  const settingsIcon = createSettingsIcon(context);
  const captionWidth = width - title.width - settingsIcon.width - 2 * HEADER_GAP;
  const header = createRow(
    [title, createFooter(context, statusTimeline, caption, captionWidth), settingsIcon],
    HEADER_GAP,
  );
  const columnsSize = { width, height: height - header.height - GAP };
  return createColumn(
    [header, createBox(createCoinColumns(context, entries, columnsSize), columnsSize)],
    GAP,
  );
}

/** The gutter is as wide as `status`, which it holds at the bottom, below the settings icon. */
function createColumnsWithGutter(
  context: WidgetContext,
  entries: CoinEntry[],
  status: LayoutNode,
  height: number,
): LayoutNode {
  const settingsIcon = createSettingsIcon(context);
  const gutterGap = Math.max(0, height - settingsIcon.height - status.height);
  const gutter = createColumn([settingsIcon, status], gutterGap, 'right');
  const width = context.size.width - gutter.width - GAP;
  return createRow([createCoinColumns(context, entries, { width, height }), gutter], GAP);
}

function createFooterLayout(
  context: WidgetContext,
  { entries, statusTimeline, caption }: PairList,
): LayoutNode {
  const footer = createFooter(context, statusTimeline, caption);
  const height = context.size.height - footer.height;
  const blankStatus = createBox(EMPTY_NODE, { width: STATUS_ICON_SIZE });
  const columns = createColumnsWithGutter(context, entries, blankStatus, height - GAP);
  return createColumn([createBox(columns, { height }), footer], 0);
}

function createGutterLayout(
  context: WidgetContext,
  { entries, statusTimeline }: PairList,
): LayoutNode {
  const { size, config } = context;
  const pairWidth = (size.width - GUTTER_TIME_WIDTH) / entries.length;
  const hasTime = config.appearance.showUpdateTime && pairWidth >= MIN_PAIR_WIDTH_BESIDE_TIME;
  const width = hasTime ? GUTTER_TIME_WIDTH : STATUS_ICON_SIZE;
  const status = createTimelineNode(statusTimeline, updateStatus =>
    createBox(createStatus(context, updateStatus, width), { width }, 'right'),
  );
  return createColumnsWithGutter(context, entries, status, size.height);
}

/** Puts the pairs side by side in a cell that is too short for both a header and a footer. */
export function createShortPairList(context: WidgetContext, list: PairList): LayoutNode {
  const { height } = context.size;
  if (getCustomTitle(context) !== '' && height >= MIN_TITLE_LAYOUT_HEIGHT) {
    return createTitleLayout(context, list);
  }
  return height >= MIN_FOOTER_LAYOUT_HEIGHT
    ? createFooterLayout(context, list)
    : createGutterLayout(context, list);
}
