import { convertAmount } from '../../domain/prices/conversion';
import type { DisplayPrice } from '../displayPrice';
import { getCustomTitle } from '../parts/header';
import { buildPairEntry, buildPairListContent } from '../parts/pairList';
import type { WidgetContent, WidgetContext } from '../WidgetContext';

function formatVolume(
  { localization }: WidgetContext,
  { ticker, rate }: DisplayPrice,
): string | undefined {
  const volume = ticker.quoteVolume24h;
  if (volume === null) {
    return undefined;
  }
  return localization.formatter.formatCompact(
    rate ? convertAmount(volume, rate).toNumber() : volume,
  );
}

/** The ranked pairs of `context.prices`, with their 24h volume. */
export function buildTopVolumeContent(context: WidgetContext): WidgetContent {
  const title = getCustomTitle(context) || context.localization.t('widget.title.topVolume');
  const entries = context.prices.map((price, index) => {
    const entry = buildPairEntry(context, price);
    return {
      ...entry,
      rank: index + 1,
      detail: entry.value ? formatVolume(context, entry.value) : undefined,
    };
  });
  return buildPairListContent(context, { icon: 'topVolume', title }, entries);
}
