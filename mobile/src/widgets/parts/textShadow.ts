import { BLACK, isLightColor, WHITE } from '../../domain/colorContrast';
import type { DrawCommand, RectCommand } from '../../domain/displayList';

/** A wide shadow tones the wallpaper around the text, and a narrow one outlines thin glyphs. */
const SHADOW_SIGMAS = [2.2, 0.9];

function isOpaqueRect(command: DrawCommand): command is RectCommand {
  return command.type === 'rect' && command.fill?.kind === 'solid' && command.fill.opacity === 1;
}

function containsPoint(rect: RectCommand, x: number, y: number): boolean {
  return x > rect.x && x < rect.x + rect.width && y > rect.y && y < rect.y + rect.height;
}

/** True for line art, and for text that is not on a badge. */
function needsShadow(command: DrawCommand, opaqueRects: RectCommand[]): boolean {
  if (command.type === 'text') {
    return !opaqueRects.some(rect => containsPoint(rect, command.x, command.y));
  }
  return command.type === 'path' && !command.fill;
}

/** Moves text and line art last, so that a renderer can blur all their shadows together. */
export function addTextShadow(commands: DrawCommand[], surface: string): DrawCommand[] {
  const color = isLightColor(surface) ? WHITE : BLACK;
  const opaqueRects = commands.filter(isOpaqueRect);
  const background = commands.filter(command => !needsShadow(command, opaqueRects));
  const foreground = commands.filter(command => needsShadow(command, opaqueRects));
  const shadowedCommands = SHADOW_SIGMAS.flatMap(sigma =>
    foreground.map(command => ({ ...command, glow: { color, opacity: 1, sigma } })),
  );
  return [...background, ...shadowedCommands];
}
