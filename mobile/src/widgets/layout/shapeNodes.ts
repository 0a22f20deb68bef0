import widgetIcons from '../../config/generated/widgetIcons.json';
import type { Fill, SizeDp } from '../../domain/displayList';
import type { LayoutNode } from './LayoutNode';
import { roundLength } from './scaleCommand';

export type IconName = keyof typeof widgetIcons;

const ICON_VIEW_BOX_SIZE = 24;
const ICON_STROKE_WIDTH = 2;

export function createSolidFill(color: string, opacity = 1): Fill {
  return { kind: 'solid', color, opacity };
}

/** The default `cornerRadius` gives a pill, or a circle for a square. */
export function createRect(
  { width, height }: SizeDp,
  fill: Fill,
  cornerRadius = Math.min(width, height) / 2,
): LayoutNode {
  return {
    width,
    height,
    draw: (x, y) => [{ type: 'rect', x, y, width, height, cornerRadius, fill }],
  };
}

export function createIcon(name: IconName, size: number, color: string): LayoutNode {
  const scale = size / ICON_VIEW_BOX_SIZE;
  return {
    width: size,
    height: size,
    draw(x, y) {
      const segments = widgetIcons[name].map(({ command, coordinates }) => {
        const points = coordinates.map((value, index) =>
          roundLength(value * scale + (index % 2 === 0 ? x : y)),
        );
        return command + points.join(' ');
      });
      const stroke = { color, opacity: 1, width: ICON_STROKE_WIDTH * scale };
      return [{ type: 'path', data: segments.join(''), stroke }];
    },
  };
}
