import { getCustomTitle } from '../parts/header';
import { buildPairEntry, buildPairListContent } from '../parts/pairList';
import type { WidgetContent, WidgetContext } from '../WidgetContext';

/** Two to six chosen pairs, each with its own stale and unavailable state. */
export function buildMultiCoinContent(context: WidgetContext): WidgetContent {
  const title = getCustomTitle(context) || context.localization.t('widget.title.multiCoin');
  const entries = context.prices.map(price => buildPairEntry(context, price));
  return buildPairListContent(context, { title }, entries);
}
