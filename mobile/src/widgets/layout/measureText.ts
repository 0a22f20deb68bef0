import characterWidths from '../../config/generated/characterWidths.json';
import type { TextCommand } from '../../domain/displayList';

export type Font = Pick<TextCommand, 'fontSize' | 'fontWeight'>;

const UNITS_PER_EM = 1000;
/** CJK glyphs are one em wide, which is also an upper estimate for other scripts outside the table. */
const FULL_WIDTH = 1000;
const EMOJI_WIDTH = 1250;
const ELLIPSIS = '…';

/** Combining accents, the zero-width joiner and variation selectors. */
const ZERO_WIDTH_PATTERN = /[\u0300-\u036f]|\u200d|[\ufe00-\ufe0f]/;
/** Symbols, dingbats and all supplementary planes. */
const EMOJI_PATTERN = /[\u2300-\u2bff\ud800-\udbff]/;
/** A flag, or one code point with its accents, skin tone and joined emoji. Hermes has no `Intl.Segmenter`. */
const GRAPHEME_PATTERN =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\u0300-\u036f]|[\ufe00-\ufe0f]|\u20e3|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu;
/** One Chinese or Japanese character, or a word with its trailing space. */
const WRAP_UNIT_PATTERN = /[\u3000-\u9fff] ?|[^ \u3000-\u9fff]+ ?/g;

function getCharacterWidth(character: string, widths: number[]): number {
  const width = widths[characterWidths.characters.indexOf(character)];
  if (width !== undefined) {
    return width;
  }
  if (ZERO_WIDTH_PATTERN.test(character)) {
    return 0;
  }
  return EMOJI_PATTERN.test(character) ? EMOJI_WIDTH : FULL_WIDTH;
}

/** Returns the width in Roboto without kerning. Headless tasks have no native text measurement. */
export function measureText(text: string, { fontSize, fontWeight }: Font): number {
  const widths = characterWidths[fontWeight];
  let width = 0;
  for (const character of text) {
    width += getCharacterWidth(character, widths);
  }
  return (width * fontSize) / UNITS_PER_EM;
}

/** Ends `text` with an ellipsis if it exceeds `maxWidth`. Returns '' when no character fits. */
export function truncateText(text: string, font: Font, maxWidth: number): string {
  if (measureText(text, font) <= maxWidth) {
    return text;
  }
  let prefix = '';
  let width = measureText(ELLIPSIS, font);
  for (const grapheme of text.match(GRAPHEME_PATTERN) ?? []) {
    width += measureText(grapheme, font);
    if (width > maxWidth) {
      break;
    }
    prefix += grapheme;
  }
  return prefix === '' ? '' : prefix.trimEnd() + ELLIPSIS;
}

/** A single word that exceeds `maxWidth` is truncated. */
export function wrapText(text: string, font: Font, maxWidth: number): string[] {
  const lines: string[] = [];
  let currentLine = '';
  for (const unit of text.match(WRAP_UNIT_PATTERN) ?? []) {
    if (currentLine !== '' && measureText(currentLine + unit.trimEnd(), font) > maxWidth) {
      lines.push(currentLine);
      currentLine = '';
    }
    currentLine += unit;
  }
  return [...lines, currentLine].map(line => truncateText(line.trimEnd(), font, maxWidth));
}
