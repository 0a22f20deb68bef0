import type { DisplayList, SizeDp } from '../domain/displayList';
import type { WidgetConfig } from '../domain/widgetConfig';
import type { LayoutNode } from './layout/LayoutNode';
import type { WidgetData } from './WidgetData';
import type { WidgetColors } from './widgetTheme';

/** The input of every style. `size` is the content area inside the border and padding. */
export type WidgetContext = WidgetData & {
  config: WidgetConfig;
  colors: WidgetColors;
  size: SizeDp;
  /** False when the widget is too short for the privacy and refresh corners. */
  hasBottomTargets: boolean;
};

/** The output of every style. The frame and the settings and refresh actions are added to it. */
export type WidgetContent = Pick<DisplayList, 'accessibilityLabels' | 'tapActions'> & {
  node: LayoutNode;
};
