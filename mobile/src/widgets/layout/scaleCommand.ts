import type { DrawCommand, Fill, PathCommand, RectCommand } from '../../domain/displayList';

type Bounds = Pick<RectCommand, 'x' | 'y' | 'width' | 'height' | 'cornerRadius'>;
type Paint = Pick<PathCommand, 'fill' | 'stroke'>;

const PATH_NUMBER_PATTERN = /-?[\d.]+/g;

/** Two decimals are finer than a pixel, and keep the stored JSON short. */
export function roundLength(length: number): number {
  return Math.round(length * 100) / 100;
}

function scaleBounds({ x, y, width, height, cornerRadius }: Bounds, scale: number): Bounds {
  return {
    x: roundLength(x * scale),
    y: roundLength(y * scale),
    width: roundLength(width * scale),
    height: roundLength(height * scale),
    cornerRadius: roundLength(cornerRadius * scale),
  };
}

function scaleFill(fill: Fill, scale: number): Fill {
  if (fill.kind === 'solid') {
    return fill;
  }
  return {
    ...fill,
    x1: roundLength(fill.x1 * scale),
    y1: roundLength(fill.y1 * scale),
    x2: roundLength(fill.x2 * scale),
    y2: roundLength(fill.y2 * scale),
  };
}

function scalePaint({ fill, stroke }: Paint, scale: number): Paint {
  return {
    ...(fill && { fill: scaleFill(fill, scale) }),
    ...(stroke && { stroke: { ...stroke, width: roundLength(stroke.width * scale) } }),
  };
}

function scalePathData(data: string, scale: number): string {
  return scale === 1
    ? data
    : data.replace(PATH_NUMBER_PATTERN, value => String(roundLength(Number(value) * scale)));
}

/** Scales `command` about the origin and rounds its lengths. */
export function scaleCommand(command: DrawCommand, scale: number): DrawCommand {
  switch (command.type) {
    case 'text':
      return {
        ...command,
        x: roundLength(command.x * scale),
        y: roundLength(command.y * scale),
        fontSize: roundLength(command.fontSize * scale),
        maxWidth: Math.ceil(command.maxWidth * scale),
      };
    case 'image':
      return { ...command, ...scaleBounds(command, scale) };
    case 'rect':
      return { ...command, ...scaleBounds(command, scale), ...scalePaint(command, scale) };
    case 'path':
      return {
        ...command,
        data: scalePathData(command.data, scale),
        ...scalePaint(command, scale),
      };
  }
}
