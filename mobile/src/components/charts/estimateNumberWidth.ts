/** Upper bounds for bold tabular figures, as shares of the font size. */
const DIGIT_WIDTH_RATIO = 0.58;
const SEPARATOR_WIDTH_RATIO = 0.3;

/** Sizes a formatted number before it is laid out. */
export function estimateNumberWidth(text: string, fontSize: number): number {
  const digitCount = text.replace(/\D/g, '').length;
  const separatorCount = text.length - digitCount;
  return (digitCount * DIGIT_WIDTH_RATIO + separatorCount * SEPARATOR_WIDTH_RATIO) * fontSize;
}
