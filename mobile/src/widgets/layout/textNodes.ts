import type { SizeDp } from '../../domain/displayList';
import {
  ALIGNMENT_FRACTIONS,
  createColumn,
  createRow,
  EMPTY_NODE,
  type Alignment,
  type LayoutNode,
} from './LayoutNode';
import { measureText, truncateText, wrapText, type Font } from './measureText';

/** Both are multiples of the font size. */
export const LINE_HEIGHT = 1.15;
const CAP_HEIGHT = 0.71;

export type TextStyle = Font & { color: string; align?: Alignment };

/** Capitals and figures are centred vertically in the node. */
export function createText(text: string, style: TextStyle): LayoutNode {
  if (text === '') {
    return EMPTY_NODE;
  }
  const { fontSize, fontWeight, color, align = 'left' } = style;
  const width = measureText(text, style);
  const height = fontSize * LINE_HEIGHT;
  return {
    width,
    height,
    draw: (x, y) => [
      {
        type: 'text',
        text,
        x: x + width * ALIGNMENT_FRACTIONS[align],
        y: y + (height + fontSize * CAP_HEIGHT) / 2,
        fontSize,
        fontWeight,
        align,
        color,
        opacity: 1,
        maxWidth: width,
      },
    ],
  };
}

/** Returns the largest size up to `font.fontSize` at which `text` fits in `maxSize`. */
export function fitFontSize(text: string, font: Font, maxSize: Partial<SizeDp>): number {
  const { width = Infinity, height = Infinity } = maxSize;
  const widthLimit = (font.fontSize * width) / measureText(text, font);
  return Math.floor(Math.min(font.fontSize, widthLimit, height / LINE_HEIGHT) * 10) / 10;
}

/** Reduces the font size and never drops a character. Every price and amount is drawn with this. */
export function createFittedText(
  text: string,
  style: TextStyle,
  maxSize: Partial<SizeDp>,
): LayoutNode {
  return createText(text, { ...style, fontSize: fitFontSize(text, style, maxSize) });
}

export function createTruncatedText(text: string, style: TextStyle, maxWidth: number): LayoutNode {
  return createText(truncateText(text, style, maxWidth), style);
}

/** Draws the first of `texts` that fits in `maxWidth`, or nothing. */
export function createFirstFittingText(
  texts: string[],
  style: TextStyle,
  maxWidth: number,
): LayoutNode {
  return createText(texts.find(text => measureText(text, style) <= maxWidth) ?? '', style);
}

export function createWrappedText(text: string, style: TextStyle, maxWidth: number): LayoutNode {
  const lines = wrapText(text, style, maxWidth).map(line => createText(line, style));
  return createColumn(lines, 1, style.align);
}

/** Joins two single-line text nodes on the baseline of `text`. `suffix` must not be taller. */
export function appendOnBaseline(text: LayoutNode, suffix: LayoutNode, gap: number): LayoutNode {
  if (text === EMPTY_NODE || suffix === EMPTY_NODE) {
    return createRow([text, suffix], gap);
  }
  const offset = ((text.height - suffix.height) * CAP_HEIGHT) / LINE_HEIGHT / 2;
  return createRow([text, { ...suffix, draw: (x, y) => suffix.draw(x, y + offset) }], gap);
}
