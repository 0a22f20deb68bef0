import { palette, seriesColors } from '.';

const BADGE_COLORS = [...seriesColors, palette.positive, palette.statusWarning];

/** Returns the stable letter and colour that stand in for a missing logo. */
export function getLetterBadge(name: string): { letter: string; color: string } {
  const characters = [...name];
  const hash = characters.reduce((sum, character) => sum + (character.codePointAt(0) ?? 0), 0);
  return {
    letter: (characters[0] ?? '').toUpperCase(),
    color: BADGE_COLORS[hash % BADGE_COLORS.length] ?? palette.accent,
  };
}
