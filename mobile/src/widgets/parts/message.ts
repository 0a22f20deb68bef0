import type { SizeDp } from '../../domain/displayList';
import {
  createBox,
  createColumn,
  createRow,
  selectFitting,
  type LayoutNode,
} from '../layout/LayoutNode';
import { createIcon, type IconName } from '../layout/shapeNodes';
import {
  createText,
  createTruncatedText,
  createWrappedText,
  fitFontSize,
  type TextStyle,
} from '../layout/textNodes';
import { FONTS, type WidgetColors } from '../widgetTheme';

const ICON_SIZE = 26;
const INLINE_ICON_SIZE = 18;
const GAP = 6;

export type Message = { icon: IconName; text: string; actionText?: string };

/** Centres the most complete arrangement of `message` that fits in `size`. */
export function createMessage(
  { icon, text, actionText = '' }: Message,
  colors: WidgetColors,
  size: SizeDp,
): LayoutNode {
  const { width, height } = size;
  // Without an action text, the message itself is the call to action.
  const iconColor = actionText === '' ? colors.accent : colors.secondary;
  const textStyle: TextStyle = { ...FONTS.heading, color: colors.primary, align: 'center' };
  const actionStyle: TextStyle = {
    ...FONTS.label,
    fontWeight: 700,
    color: colors.accent,
    align: 'center',
  };
  const fontSize = fitFontSize(text, FONTS.caption, { height });
  const smallTextStyle = { ...textStyle, fontSize };

  const lines = createWrappedText(text, textStyle, width);
  const action = createWrappedText(actionText, actionStyle, width);
  const smallLines = createWrappedText(text, smallTextStyle, width);
  const smallAction = createText(actionText, { ...actionStyle, fontSize });
  const candidates = [
    createColumn([createIcon(icon, ICON_SIZE, iconColor), lines, action], GAP, 'center'),
    createRow([createIcon(icon, INLINE_ICON_SIZE, iconColor), lines, action], GAP),
    createColumn([lines, action], GAP / 2, 'center'),
    createColumn([smallLines, smallAction], 1, 'center'),
    smallLines,
    createTruncatedText(text, smallTextStyle, width),
  ];
  return createBox(selectFitting(candidates, size), size, 'center');
}
