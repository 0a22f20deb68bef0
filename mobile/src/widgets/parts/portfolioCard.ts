import { NEW_HOLDING_LINK, PORTFOLIO_LINK } from '../../config/deepLinks';
import type { SizeDp, TapAction } from '../../domain/displayList';
import { getFreshness, type Freshness } from '../freshness';
import {
  createBox,
  createSplitRow,
  createStack,
  EMPTY_NODE,
  type LayoutNode,
} from '../layout/LayoutNode';
import { createIcon } from '../layout/shapeNodes';
import { createTimelineNode } from '../layout/timeline';
import {
  buildAccessibilityLabels,
  buildStatusTimeline,
  type StatusTimeline,
} from '../updateStatus';
import type { WidgetContent, WidgetContext } from '../WidgetContext';
import type { WidgetPortfolio } from '../WidgetData';
import { createCard, hasCardHeight } from './card';
import { createStatus, createStatusIcon, FOOTER_HEIGHT, STATUS_ICON_SIZE } from './footer';
import {
  createHeader,
  createSettingsIcon,
  getCustomTitle,
  HEADER_GAP,
  type Heading,
} from './header';
import { buildMessageContent } from './placeholders';

const PRIVACY_ICON_SIZE = 16;

export type PortfolioContext = WidgetContext & {
  portfolio: WidgetPortfolio;
  freshness: Freshness | null;
};

export type PortfolioPage = {
  subtitle?: string;
  createBody(size: SizeDp): LayoutNode;
  spokenSentences: string[];
};

type Pager = { indicator: LayoutNode; flipAction: TapAction };

function createPortfolioFooter(
  context: WidgetContext,
  statusTimeline: StatusTimeline,
  indicator: LayoutNode,
): LayoutNode {
  const { colors, isPrivacyModeOn, hasBottomTargets } = context;
  const { width } = context.size;
  const privacyIcon = createIcon(
    isPrivacyModeOn ? 'privacyOn' : 'privacyOff',
    PRIVACY_ICON_SIZE,
    colors.secondary,
  );
  const statusWidth =
    indicator === EMPTY_NODE ? width - PRIVACY_ICON_SIZE : (width - indicator.width) / 2;
  const status = createTimelineNode(statusTimeline, updateStatus =>
    createBox(createStatus(context, updateStatus, statusWidth - HEADER_GAP), { width }, 'right'),
  );
  const layers = [
    hasBottomTargets ? privacyIcon : EMPTY_NODE,
    createBox(indicator, { width }, 'center'),
    status,
  ];
  return createBox(createStack(layers), { height: FOOTER_HEIGHT });
}

/** For landscape cells below the styles' minimum height: the body, then the status and settings icons. */
function createPortfolioStrip(
  context: WidgetContext,
  statusTimeline: StatusTimeline,
  page: PortfolioPage,
): LayoutNode {
  const { width, height } = context.size;
  const statusIcon = createStatusIcon(context, statusTimeline);
  const icons = createSplitRow(statusIcon, createSettingsIcon(context), 2 * STATUS_ICON_SIZE);
  return createSplitRow(
    page.createBody({ width: width - icons.width - HEADER_GAP, height }),
    icons,
    width,
  );
}

/** Handles what wallet and portfolioPro share, and calls `buildPage` only when there are holdings. */
export function buildPortfolioContent(
  context: WidgetContext,
  heading: Heading,
  buildPage: (portfolioContext: PortfolioContext) => PortfolioPage,
  pager?: Pager,
): WidgetContent {
  const { portfolio, isPrivacyModeOn } = context;
  const { t } = context.localization;
  const title = context.config.appearance.showName ? heading.title : getCustomTitle(context);
  if (!portfolio || portfolio.holdings.length === 0) {
    const text = t('widget.message.emptyPortfolio');
    return buildMessageContent(
      context,
      { ...heading, title },
      { icon: 'add', text },
      { kind: 'openLink', url: NEW_HOLDING_LINK, label: text },
    );
  }
  const { updatedAt, hasFetchFailed } = portfolio;
  const freshness = updatedAt === null ? null : getFreshness(updatedAt, context, hasFetchFailed);
  const statusTimeline = buildStatusTimeline(context, freshness);
  const page = buildPage({ ...context, portfolio, freshness });
  const node = hasCardHeight(context)
    ? createCard(context, {
        header: createHeader(context, { ...heading, title, subtitle: page.subtitle }),
        footer: createPortfolioFooter(context, statusTimeline, pager?.indicator ?? EMPTY_NODE),
        createBody: page.createBody,
      })
    : createPortfolioStrip(context, statusTimeline, page);
  const privacyLabel = t(
    isPrivacyModeOn ? 'widget.action.showBalance' : 'widget.action.hideBalance',
  );
  return {
    node,
    accessibilityLabels: buildAccessibilityLabels(
      [heading.title, ...page.spokenSentences],
      statusTimeline,
    ),
    tapActions: {
      body: { kind: 'openLink', url: PORTFOLIO_LINK, label: t('widget.action.openPortfolio') },
      ...(pager && { center: pager.flipAction }),
      ...(context.hasBottomTargets && {
        privacy: { kind: 'runCommand', command: 'togglePrivacy', label: privacyLabel },
      }),
    },
  };
}
