import { buildDonutPaths } from '../../domain/buildDonutPaths';
import type { SizeDp } from '../../domain/displayList';
import {
  createColumn,
  createRow,
  createSplitRow,
  selectFitting,
  type LayoutNode,
} from '../layout/LayoutNode';
import { createRect, createSolidFill } from '../layout/shapeNodes';
import { createText, createTruncatedText } from '../layout/textNodes';
import { FONTS } from '../widgetTheme';
import type { PortfolioContext } from './portfolioCard';

const INNER_RADIUS_RATIO = 0.66;
const SLICE_GAP = 2;
const LEGEND_GAP = 8;
const SWATCH_SIZE = 8;

export function createDonut({ portfolio }: PortfolioContext, diameter: number): LayoutNode {
  const slices = portfolio.allocation.filter(slice => slice.fraction > 0);
  const outerRadius = diameter / 2;
  return {
    width: diameter,
    height: diameter,
    draw(x, y) {
      const paths = buildDonutPaths(
        slices.map(slice => slice.fraction),
        {
          centerX: x + outerRadius,
          centerY: y + outerRadius,
          outerRadius,
          innerRadius: outerRadius * INNER_RADIUS_RATIO,
          gap: SLICE_GAP,
        },
      );
      return slices.map(({ color }, index) => ({
        type: 'path',
        data: paths[index] ?? '',
        fill: createSolidFill(color),
      }));
    },
  };
}

/** Slices follow the order of the holdings, and the last one may group all remaining holdings. */
export function createLegend(
  { portfolio, colors, localization }: PortfolioContext,
  { width, height }: SizeDp,
): LayoutNode {
  const { allocation, holdings, unpricedCount } = portfolio;
  const { t, formatter } = localization;
  const hasGroupedSlice = holdings.length - unpricedCount > allocation.length;
  const rows = allocation.map(({ fraction, color }, index) => {
    const isGrouped = hasGroupedSlice && index === allocation.length - 1;
    const name = isGrouped ? t('widget.otherHoldings') : (holdings[index]?.coin ?? '');
    const swatch = createRect({ width: SWATCH_SIZE, height: SWATCH_SIZE }, createSolidFill(color));
    const share = createText(`${formatter.formatFixed(fraction * 100, 0)}%`, {
      ...FONTS.label,
      color: colors.secondary,
      align: 'right',
    });
    const nameWidth = width - SWATCH_SIZE - share.width - 2 * LEGEND_GAP;
    const label = createTruncatedText(name, { ...FONTS.label, color: colors.primary }, nameWidth);
    return createSplitRow(createRow([swatch, label], LEGEND_GAP), share, width);
  });
  return selectFitting([createColumn(rows, LEGEND_GAP), createColumn(rows, 1)], { height });
}
