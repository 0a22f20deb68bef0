import { getCustomTitle } from '../parts/header';
import { buildPortfolioContent } from '../parts/portfolioCard';
import { buildPortfolioSummary, createPortfolioSummary } from '../parts/portfolioSummary';
import type { WidgetContent, WidgetContext } from '../WidgetContext';

/** The portfolio's total and its 24h change. */
export function buildWalletContent(widgetContext: WidgetContext): WidgetContent {
  const title =
    getCustomTitle(widgetContext) || widgetContext.localization.t('widget.title.wallet');
  return buildPortfolioContent(widgetContext, { icon: 'wallet', title }, context => {
    const summary = buildPortfolioSummary(context, context.portfolio.change24h);
    return {
      createBody: size => createPortfolioSummary(context, summary, size),
      spokenSentences: summary.spokenSentences,
    };
  });
}
