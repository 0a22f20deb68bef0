import { getDepeggedUsdPrice } from '../../domain/prices/conversion';
import {
  createBox,
  createRow,
  createSplitRow,
  EMPTY_NODE,
  getOccupiedWidth,
  type LayoutNode,
} from '../layout/LayoutNode';
import { createIcon } from '../layout/shapeNodes';
import { createFirstFittingText, createTruncatedText } from '../layout/textNodes';
import { createTimelineNode } from '../layout/timeline';
import type { StatusTimeline, UpdateStatus } from '../updateStatus';
import type { WidgetContext } from '../WidgetContext';
import { FONTS } from '../widgetTheme';

export const FOOTER_HEIGHT = 14;
export const STATUS_ICON_SIZE = 12;
const STATUS_ICON_GAP = 4;
const CAPTION_GAP = 6;

export type FooterCaption = {
  /** Alternatives from the longest to the shortest, in the width that the status leaves. */
  texts: string[];
  /** Replaces `texts`, and takes its width before the status does. */
  warning?: string;
};

/** The icon is always drawn. The text is the longest alternative that fits in `maxWidth`. */
export function createStatus(
  { colors }: WidgetContext,
  status: UpdateStatus,
  maxWidth: number,
): LayoutNode {
  const color = status.icon ? colors.secondary : colors.primary;
  const icon = status.icon ? createIcon(status.icon, STATUS_ICON_SIZE, color) : EMPTY_NODE;
  const textWidth = maxWidth - getOccupiedWidth(icon, STATUS_ICON_GAP);
  const text = createFirstFittingText(
    status.texts,
    { ...FONTS.caption, color, align: 'right' },
    textWidth,
  );
  return createRow([icon, text], STATUS_ICON_GAP);
}

/** The stale or paused icon alone, for layouts without a footer. */
export function createStatusIcon(
  context: WidgetContext,
  statusTimeline: StatusTimeline,
): LayoutNode {
  return createTimelineNode(statusTimeline, status =>
    createStatus(context, status, STATUS_ICON_SIZE),
  );
}

export function createFooter(
  context: WidgetContext,
  statusTimeline: StatusTimeline,
  caption: FooterCaption,
  width = context.size.width,
): LayoutNode {
  const { colors } = context;
  const warningWidth = width - STATUS_ICON_SIZE - CAPTION_GAP;
  const warning = createTruncatedText(
    caption.warning ?? '',
    { ...FONTS.caption, color: colors.accent },
    warningWidth,
  );
  const rows = createTimelineNode(statusTimeline, updateStatus => {
    const status = createStatus(
      context,
      updateStatus,
      width - getOccupiedWidth(warning, CAPTION_GAP),
    );
    const captionWidth = width - getOccupiedWidth(status, CAPTION_GAP);
    const leading = caption.warning
      ? warning
      : createFirstFittingText(
          caption.texts,
          { ...FONTS.caption, color: colors.secondary },
          captionWidth,
        );
    return createSplitRow(leading, status, width);
  });
  return createBox(rows, { height: FOOTER_HEIGHT });
}

/** Returns the notice for conversions that use USDT's market rate in place of 1 USD. */
export function findDepegWarning({
  conversionData,
  localization,
}: WidgetContext): string | undefined {
  const usdPrice = getDepeggedUsdPrice('USDT', conversionData.fx);
  if (usdPrice === null) {
    return undefined;
  }
  const price = localization.formatter.formatExact(usdPrice.toFixed(3), 2);
  return localization.t('widget.depegged', { coin: 'USDT', price });
}
