import { BLACK, WHITE } from '../../domain/colorContrast';
import type { DrawCommand, Fill, RectCommand, SizeDp } from '../../domain/displayList';
import type { WidgetAppearance } from '../../domain/widgetConfig';
import type { LayoutNode } from '../layout/LayoutNode';
import { scaleCommand } from '../layout/scaleCommand';
import { createSolidFill } from '../layout/shapeNodes';
import {
  FAINT_OPACITY,
  getSurfaceColor,
  isMostlyTransparent,
  PHOTO_SCRIM_OPACITY,
} from '../widgetTheme';
import { addTextShadow } from './textShadow';

const MAX_GLOW_MARGIN = 7;
const MIN_GLOW_STROKE_WIDTH = 1;
/** A rounded corner cuts 1 - 1/√2 of its radius off each side of an inscribed rectangle. */
const CORNER_INSET_RATIO = 0.3;
const GLASS_RIM_OPACITY = 0.35;
/** Fractions of the glow margin. One blurred copy of a thin stroke is too faint to read as a glow. */
const GLOW_SIGMA_RATIOS = [0.5, 0.3];

type Area = SizeDp & { x: number; y: number };
type RoundedArea = Area & { cornerRadius: number };

function insetArea({ x, y, width, height, cornerRadius }: RoundedArea, inset: number): RoundedArea {
  return {
    x: x + inset,
    y: y + inset,
    width: width - 2 * inset,
    height: height - 2 * inset,
    cornerRadius: Math.max(0, cornerRadius - inset),
  };
}

/** A glowing card leaves a margin, because nothing can be drawn outside the widget's bitmap. */
function getCardArea(appearance: WidgetAppearance, size: SizeDp): RoundedArea {
  const shortSide = Math.min(size.width, size.height);
  const margin = appearance.neonGlow ? Math.min(MAX_GLOW_MARGIN, Math.round(shortSide / 14)) : 0;
  const cornerRadius = Math.min(appearance.cornerRadius + margin, shortSide / 2);
  return insetArea({ x: 0, y: 0, ...size, cornerRadius }, margin);
}

function getVerticalPadding(height: number): number {
  if (height >= 140) {
    return 12;
  }
  return height >= 80 ? 9 : 6;
}

/** Returns the area that is clear of the glow margin, the border and the rounded corners. */
export function getContentArea(appearance: WidgetAppearance, size: SizeDp, contentScale = 1): Area {
  const card = getCardArea(appearance, size);
  const interior = insetArea(card, appearance.borderWidth);
  const cornerInset = interior.cornerRadius * CORNER_INSET_RATIO;
  const paddingX = (size.width >= 150 ? 14 : 10) * contentScale;
  const paddingY = getVerticalPadding(size.height) * contentScale;
  const x = Math.max(paddingX, interior.x + Math.max(cornerInset, paddingX * 0.75));
  const y = Math.max(paddingY, interior.y + Math.max(cornerInset, paddingY - 4));
  return { x, y, width: size.width - 2 * x, height: size.height - 2 * y };
}

/** The highlight fades as the card turns opaque, so it never lowers the contrast on a solid colour. */
function createGlassHighlight({ x, y, width, height }: Area, transparency: number): Fill {
  return {
    kind: 'linearGradient',
    x1: x,
    y1: y,
    x2: x + width,
    y2: y + height,
    stops: [
      { offset: 0, color: WHITE, opacity: 0.42 * transparency },
      { offset: 1, color: WHITE, opacity: 0.1 * transparency },
    ],
  };
}

function drawOutline(
  appearance: WidgetAppearance,
  card: RoundedArea,
  isGlass: boolean,
): RectCommand[] {
  const { borderColor: color, neonGlow } = appearance;
  const width = Math.max(appearance.borderWidth, neonGlow ? MIN_GLOW_STROKE_WIDTH : 0);
  if (width === 0) {
    const opacity = isGlass ? GLASS_RIM_OPACITY : (FAINT_OPACITY * appearance.opacity) / 100;
    return [{ type: 'rect', ...insetArea(card, 0.5), stroke: { color: WHITE, opacity, width: 1 } }];
  }
  const outline: RectCommand = {
    type: 'rect',
    ...insetArea(card, width / 2),
    stroke: { color, opacity: 1, width },
  };
  if (!neonGlow) {
    return [outline];
  }
  return GLOW_SIGMA_RATIOS.map(ratio => ({
    ...outline,
    glow: { color, opacity: 1, sigma: card.x * ratio },
  }));
}

export function drawFrame(
  appearance: WidgetAppearance,
  size: SizeDp,
  isGlass = false,
): DrawCommand[] {
  const card = getCardArea(appearance, size);
  const opacity = appearance.opacity / 100;
  // The colour stays under a photo, because a photo whose file is missing draws nothing.
  const commands: DrawCommand[] = [
    { type: 'rect', ...card, fill: createSolidFill(appearance.bgColor, opacity) },
  ];
  if (appearance.photoFileName !== null) {
    commands.push(
      {
        type: 'image',
        ...card,
        source: { kind: 'photo', fileName: appearance.photoFileName },
        opacity,
      },
      { type: 'rect', ...card, fill: createSolidFill(BLACK, PHOTO_SCRIM_OPACITY * opacity) },
    );
  }
  if (isGlass && opacity < 1) {
    commands.push({ type: 'rect', ...card, fill: createGlassHighlight(card, 1 - opacity) });
  }
  return [...commands, ...drawOutline(appearance, card, isGlass)];
}

/** Draws `node`, enlarged by `scale`, from the left edge of `area` and centred vertically. */
export function drawContent(
  appearance: WidgetAppearance,
  node: LayoutNode,
  area: Area,
  scale = 1,
): DrawCommand[] {
  const top = area.y + (area.height - node.height * scale) / 2;
  const commands = node
    .draw(area.x / scale, top / scale)
    .map(command => scaleCommand(command, scale));
  return isMostlyTransparent(appearance)
    ? addTextShadow(commands, getSurfaceColor(appearance))
    : commands;
}
