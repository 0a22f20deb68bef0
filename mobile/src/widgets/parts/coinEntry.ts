import type { SizeDp } from '../../domain/displayList';
import type { DisplayChange } from '../displayPrice';
import type { Freshness } from '../freshness';
import type { LayoutNode } from '../layout/LayoutNode';
import { createTruncatedText, fitFontSize } from '../layout/textNodes';
import type { WidgetContext } from '../WidgetContext';
import { FONTS } from '../widgetTheme';
import { createSkeletonBar } from './placeholders';

export type CoinValue = { text: string; change: DisplayChange | null; freshness: Freshness | null };

/** One pair or holding of a list widget. */
export type CoinEntry = {
  coin: string;
  name: string;
  rank?: number;
  /** A secondary column, omitted when it does not fit. */
  detail?: string;
  value: CoinValue | null;
  /** Says why `value` is null. Without it, the value is loading. */
  notice?: string;
};

export function createMissingValue(
  context: WidgetContext,
  { notice }: CoinEntry,
  size: SizeDp,
): LayoutNode {
  if (notice === undefined) {
    return createSkeletonBar(context, {
      width: Math.min(64, size.width),
      height: Math.min(14, size.height * 0.8),
    });
  }
  const fontSize = fitFontSize(notice, FONTS.caption, { height: size.height });
  return createTruncatedText(
    notice,
    { ...FONTS.caption, fontSize, color: context.colors.accent },
    size.width,
  );
}
