import type { SizeDp } from '../domain/displayList';
import type { WidgetStyle } from '../domain/widgetConfig';
import { WIDGET_SIZES } from '../domain/widgetSizes';

/** The least height of a landscape cell. The compact style's own minimum is lower. */
const MIN_LAYOUT_HEIGHT = 48;

/** Launchers can report less than the provider's minimum, or 0. The host scales the larger list to fit. */
export function clampWidgetSize(style: WidgetStyle, { width, height }: SizeDp): SizeDp {
  const { minSize } = WIDGET_SIZES[style];
  return {
    width: Math.max(width, minSize.width),
    height: Math.max(height, Math.min(minSize.height, MIN_LAYOUT_HEIGHT)),
  };
}
