const FULL_TURN = 2 * Math.PI;
const QUARTER_TURN = Math.PI / 2;

type DonutGeometry = {
  centerX: number;
  centerY: number;
  outerRadius: number;
  innerRadius: number;
  /** The distance between adjacent slices. */
  gap: number;
};

/** Returns the start point of an arc, then cubic curves of at most a quarter turn each. */
function buildArc(
  geometry: DonutGeometry,
  radius: number,
  startAngle: number,
  endAngle: number,
): string {
  function formatPoint(angle: number, tangentOffset: number): string {
    const x = geometry.centerX + radius * Math.sin(angle) + tangentOffset * Math.cos(angle);
    const y = geometry.centerY - radius * Math.cos(angle) + tangentOffset * Math.sin(angle);
    return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
  }

  const curveCount = Math.ceil(Math.abs(endAngle - startAngle) / QUARTER_TURN);
  const step = (endAngle - startAngle) / curveCount;
  const handleLength = (4 / 3) * Math.tan(step / 4) * radius;
  let arc = formatPoint(startAngle, 0);
  for (let index = 0; index < curveCount; index += 1) {
    const from = startAngle + index * step;
    const to = from + step;
    arc += `C${formatPoint(from, handleLength)} ${formatPoint(to, -handleLength)} ${formatPoint(to, 0)}`;
  }
  return arc;
}

/**
 * Returns one fillable path of absolute `M L C Z` commands per fraction, clockwise from the top.
 * A fraction of 1 is a closed ring, and a fraction of 0 is an empty string.
 */
export function buildDonutPaths(fractions: readonly number[], geometry: DonutGeometry): string[] {
  const { outerRadius, innerRadius } = geometry;
  let endAngle = 0;
  return fractions.map(fraction => {
    if (fraction <= 0) {
      return '';
    }
    const startAngle = endAngle;
    const sweepAngle = fraction * FULL_TURN;
    endAngle += sweepAngle;
    // A thin slice gives at most half of its inner arc to the gaps.
    const inset = fraction < 1 ? Math.min(geometry.gap / 2, (sweepAngle * innerRadius) / 4) : 0;
    const outerInset = inset / outerRadius;
    const innerInset = inset / innerRadius;
    const outerArc = buildArc(
      geometry,
      outerRadius,
      startAngle + outerInset,
      endAngle - outerInset,
    );
    const innerArc = buildArc(
      geometry,
      innerRadius,
      endAngle - innerInset,
      startAngle + innerInset,
    );
    return `M${outerArc}L${innerArc}Z`;
  });
}
