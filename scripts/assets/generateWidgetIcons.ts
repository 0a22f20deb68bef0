import { readFileSync } from 'node:fs';
import { parseSync, traverse } from '@babel/core';
import svgpath from 'svgpath';
import { z } from 'zod';
import { writeGeneratedJson } from './writeGeneratedJson';

const LUCIDE_NAMES = {
  add: 'circle-plus',
  blocked: 'globe-lock',
  paused: 'moon',
  portfolio: 'chart-pie',
  privacyOff: 'eye',
  privacyOn: 'eye-off',
  stale: 'cloud-off',
  topVolume: 'flame',
  unavailable: 'circle-off',
  wallet: 'wallet',
};

const length = z.coerce.number();
const shapeSchema = z.union([
  z.object({ d: z.string() }).transform(({ d }) => d),
  z
    .object({ cx: length, cy: length, r: length })
    .transform(
      ({ cx, cy, r }) => `M${cx - r} ${cy}a${r} ${r} 0 0 1 ${2 * r} 0a${r} ${r} 0 0 1 ${-2 * r} 0z`,
    ),
  z
    .object({ x: length, y: length, width: length, height: length })
    .transform(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}z`),
]);
const iconNodeSchema = z.array(z.tuple([z.string(), shapeSchema]));

/** Parses the icon's module, because importing it would load React Native. */
function readIconPaths(lucideName: string): string[] {
  const source = readFileSync(require.resolve(`lucide-react-native/icons/${lucideName}`), 'utf8');
  const syntaxTree = parseSync(source, { configFile: false });
  let iconNode: unknown;
  if (syntaxTree) {
    traverse(syntaxTree, {
      ArrayExpression(arrayPath) {
        iconNode = arrayPath.evaluate().value;
        arrayPath.stop();
      },
    });
  }
  return iconNodeSchema.parse(iconNode).map(([, pathData]) => pathData);
}

function convertQuadraticToCubic(startX: number, startY: number, coordinates: number[]): number[] {
  const [controlX = 0, controlY = 0, endX = 0, endY = 0] = coordinates;
  const controlSums = [
    startX + 2 * controlX,
    startY + 2 * controlY,
    endX + 2 * controlX,
    endY + 2 * controlY,
  ];
  return [...controlSums.map(sum => Number((sum / 3).toFixed(2))), endX, endY];
}

/** Returns absolute `M`, `L`, `C` and `Z` segments. */
function normalizePath(pathData: string): { command: string; coordinates: number[] }[] {
  const segments: { command: string; coordinates: number[] }[] = [];
  const absolutePath = svgpath(pathData).abs().unarc().unshort().round(2);
  absolutePath.iterate(([command, ...coordinates], _index, x, y) => {
    if (command === 'H') {
      segments.push({ command: 'L', coordinates: [...coordinates, y] });
    } else if (command === 'V') {
      segments.push({ command: 'L', coordinates: [x, ...coordinates] });
    } else if (command === 'Q') {
      segments.push({ command: 'C', coordinates: convertQuadraticToCubic(x, y, coordinates) });
    } else if ('MLCZ'.includes(command)) {
      segments.push({ command, coordinates });
    } else {
      throw new Error(`unsupported path command ${command} in ${pathData}`);
    }
  });
  return segments;
}

export async function generateWidgetIcons(): Promise<void> {
  const icons = Object.entries(LUCIDE_NAMES).map(([name, lucideName]) => [
    name,
    readIconPaths(lucideName).flatMap(normalizePath),
  ]);
  await writeGeneratedJson('widgetIcons.json', Object.fromEntries(icons));
}
