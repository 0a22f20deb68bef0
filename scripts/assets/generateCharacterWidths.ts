import sharp from 'sharp';
import { writeGeneratedJson } from './writeGeneratedJson';

const UNITS_PER_EM = 1000;
const FONT_SIZE_PX = 500;
const FONT_WEIGHTS = [400, 500, 700];
const ROBOTO_DIGIT_WIDTH = 562;
const WIDTH_TOLERANCE = 4;

/** ASCII, Latin-1 without the soft hyphen, and Russian. */
const CODE_POINT_RANGES = [
  [0x20, 0x7e],
  [0xa0, 0xac],
  [0xae, 0xff],
  [0x410, 0x44f],
] as const;
const OTHER_CHARACTERS = 'ĞğİıŞşŒœЁё–—‘’“”•…€\u2212\u202f';

async function measureInkWidth(text: string, fontWeight: number): Promise<number> {
  const escapedText = [...text].map(character => `&#${character.codePointAt(0)};`).join('');
  const markup = `<span weight="${fontWeight}" font_features="kern=0,tnum=1">${escapedText}</span>`;
  const { width } = await sharp({
    text: { text: markup, font: `Roboto ${FONT_SIZE_PX}` },
  }).metadata();
  return (width * UNITS_PER_EM) / FONT_SIZE_PX;
}

/** Each character is measured between two bars, so that its side bearings are included. */
async function measureAdvanceWidths(characters: string[], fontWeight: number): Promise<number[]> {
  const barsWidth = await measureInkWidth('||', fontWeight);
  const widths: number[] = [];
  for (const character of characters) {
    widths.push((await measureInkWidth(`|${character}|`, fontWeight)) - barsWidth);
  }
  return widths;
}

export async function generateCharacterWidths(): Promise<void> {
  const [digitWidth = 0] = await measureAdvanceWidths(['0'], 400);
  if (Math.abs(digitWidth - ROBOTO_DIGIT_WIDTH) > WIDTH_TOLERANCE) {
    throw new Error(
      `Roboto must be installed: expected a digit width of ${ROBOTO_DIGIT_WIDTH}, measured ${digitWidth}`,
    );
  }
  const characters = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_item, index) => String.fromCodePoint(first + index)),
  ).concat([...OTHER_CHARACTERS]);
  const table: Record<string, unknown> = { characters: characters.join('') };
  for (const fontWeight of FONT_WEIGHTS) {
    table[fontWeight] = await measureAdvanceWidths(characters, fontWeight);
  }
  await writeGeneratedJson('characterWidths.json', table);
}
