import type { DrawCommand, Glow } from '../../../domain/displayList';

type GlowGroup = { glow: Glow | undefined; commands: DrawCommand[] };

function isSameGlow(first: Glow | undefined, second: Glow | undefined): boolean {
  return (
    first?.color === second?.color &&
    first?.opacity === second?.opacity &&
    first?.sigma === second?.sigma
  );
}

/** Groups consecutive commands with an equal glow, because each SVG filter costs a bitmap on Android. */
export function groupByGlow(commands: DrawCommand[]): GlowGroup[] {
  const groups: GlowGroup[] = [];
  for (const command of commands) {
    const glow = command.type === 'image' ? undefined : command.glow;
    const lastGroup = groups[groups.length - 1];
    if (lastGroup && isSameGlow(lastGroup.glow, glow)) {
      lastGroup.commands.push(command);
    } else {
      groups.push({ glow, commands: [command] });
    }
  }
  return groups;
}
