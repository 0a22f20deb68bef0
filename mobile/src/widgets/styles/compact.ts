import { createPriceLine } from '../parts/priceStrip';
import { buildSinglePairContent } from '../parts/singlePair';
import type { WidgetContent, WidgetContext } from '../WidgetContext';

/** One line at every size. */
export function buildCompactContent(widgetContext: WidgetContext): WidgetContent {
  return buildSinglePairContent(widgetContext, context => ({ node: createPriceLine(context) }));
}
