import { EXCHANGE_NAMES } from '@goldwick/market-data';
import type { SizeDp, TapAction } from '../../domain/displayList';
import { describeExchangeError } from '../../i18n/describeExchangeError';
import { radii } from '../../theme';
import {
  createBox,
  createColumn,
  createRow,
  EMPTY_NODE,
  getOccupiedWidth,
  selectFitting,
  type LayoutNode,
} from '../layout/LayoutNode';
import { createRect, createSolidFill } from '../layout/shapeNodes';
import { createText } from '../layout/textNodes';
import { joinSentences } from '../updateStatus';
import type { WidgetContent, WidgetContext } from '../WidgetContext';
import { FAINT_OPACITY, FONTS } from '../widgetTheme';
import { createCard, hasCardHeight } from './card';
import {
  createHeader,
  createHeading,
  createSettingsIcon,
  HEADER_GAP,
  type Heading,
} from './header';
import { createMessage, type Message } from './message';

const SKELETON_GAP = 8;
const MIN_SKELETON_BLOCK_HEIGHT = 60;
const MIN_CAPTION_HEIGHT = 110;
const MIN_INLINE_HEADING_WIDTH = 280;
const INLINE_HEADING_WIDTH = 96;

export function createSkeletonBar({ colors }: WidgetContext, size: SizeDp): LayoutNode {
  return createRect(
    size,
    createSolidFill(colors.primary, FAINT_OPACITY),
    Math.min(radii.badge, size.height / 2),
  );
}

function createSkeleton(context: WidgetContext, { width, height }: SizeDp): LayoutNode {
  const barWidth = Math.min(width * 0.85, 150);
  const priceBar = createSkeletonBar(context, {
    width: barWidth,
    height: Math.min(24, height * 0.5),
  });
  const changeBar = createSkeletonBar(context, { width: barWidth * 0.45, height: 18 });
  const bars = selectFitting([createColumn([priceBar, changeBar], SKELETON_GAP), priceBar], {
    height,
  });
  const blockHeight = height - bars.height - 3 * SKELETON_GAP;
  const block =
    blockHeight >= MIN_SKELETON_BLOCK_HEIGHT
      ? createSkeletonBar(context, { width, height: blockHeight })
      : EMPTY_NODE;
  return createColumn([bars, block], SKELETON_GAP);
}

function createPlaceholder(
  context: WidgetContext,
  heading: Heading,
  createBody: (size: SizeDp) => LayoutNode,
): LayoutNode {
  const { size, colors, config, portfolio } = context;
  if (hasCardHeight(context)) {
    const hasCaption = !portfolio && size.height >= MIN_CAPTION_HEIGHT;
    const caption = hasCaption ? EXCHANGE_NAMES[config.exchange] : '';
    const footer = createText(caption, { ...FONTS.caption, color: colors.secondary });
    return createCard(context, { header: createHeader(context, heading), footer, createBody });
  }
  const leading =
    size.width >= MIN_INLINE_HEADING_WIDTH
      ? createHeading(context, heading, INLINE_HEADING_WIDTH)
      : EMPTY_NODE;
  const settingsIcon = createSettingsIcon(context);
  const width =
    size.width - getOccupiedWidth(leading, HEADER_GAP) - getOccupiedWidth(settingsIcon, HEADER_GAP);
  const body = createBox(createBody({ width, height: size.height }), { width }, 'right');
  return createRow([leading, body, settingsIcon], HEADER_GAP);
}

export function buildMessageContent(
  context: WidgetContext,
  heading: Heading,
  message: Message,
  bodyAction: TapAction,
): WidgetContent {
  return {
    node: createPlaceholder(context, heading, size => createMessage(message, context.colors, size)),
    accessibilityLabels: [
      { text: joinSentences([heading.title, message.text, message.actionText ?? '']) },
    ],
    tapActions: { body: bodyAction },
  };
}

function buildReconfigureContent(
  context: WidgetContext,
  heading: Heading,
  message: Required<Message>,
): WidgetContent {
  return buildMessageContent(context, heading, message, {
    kind: 'configure',
    label: message.actionText,
  });
}

/** The content of a price style that has no price to show: blocked, unavailable, failed or loading. */
export function buildNoPriceContent(context: WidgetContext, heading: Heading): WidgetContent {
  const { config, prices, exchangeErrorKind } = context;
  const { t } = context.localization;
  if (exchangeErrorKind === 'regionBlocked') {
    return buildReconfigureContent(context, heading, {
      icon: 'blocked',
      text: describeExchangeError(t, config.exchange, exchangeErrorKind),
      actionText: t('widget.message.chooseExchange'),
    });
  }
  if (prices.length > 0 && prices.every(price => price.isUnavailable)) {
    return buildReconfigureContent(context, heading, {
      icon: 'unavailable',
      text: t('common.pairUnavailable'),
      actionText: t('widget.message.choosePair'),
    });
  }
  const retryAction: TapAction = {
    kind: 'runCommand',
    command: 'refresh',
    label: t('common.action.retry'),
  };
  if (exchangeErrorKind !== null || prices.some(price => price.hasFetchFailed)) {
    const text = t('widget.message.fetchFailed', { exchange: EXCHANGE_NAMES[config.exchange] });
    return buildMessageContent(
      context,
      heading,
      { icon: 'stale', text, actionText: t('widget.message.retry') },
      retryAction,
    );
  }
  return {
    node: createPlaceholder(context, heading, size => createSkeleton(context, size)),
    accessibilityLabels: [{ text: joinSentences([heading.title, t('common.loading')]) }],
    tapActions: { body: retryAction },
  };
}
