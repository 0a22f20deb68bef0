import type { PortfolioValuation } from './valuePortfolio';

const MIN_SLICE_FRACTION = 0.02;

/** `coin` is null for the slice that groups the small holdings. */
type AllocationSlice = { coin: string | null; fraction: number; color: string };

/** Returns a slice for each of the largest holdings in order, then one for all the others. */
export function buildAllocation(
  valuation: PortfolioValuation,
  colors: { series: readonly string[]; remainder: string },
): AllocationSlice[] {
  const { holdings, totalValue, unpricedCount } = valuation;
  const total = totalValue?.toNumber() ?? 0;
  if (total === 0) {
    return [];
  }
  const pricedCount = holdings.length - unpricedCount;
  const slices = holdings
    .slice(0, Math.min(pricedCount, colors.series.length + 1))
    .map(({ holding, value }, index) => ({
      coin: holding.asset.coin,
      fraction: Number(value) / total,
      color: colors.series[index] ?? colors.remainder,
    }));
  const largeSlices = slices
    .slice(0, colors.series.length)
    .filter(({ fraction }) => fraction >= MIN_SLICE_FRACTION);
  // A group of one holding would only hide its name.
  if (pricedCount - largeSlices.length <= 1) {
    return slices;
  }
  const fraction = largeSlices.reduce((remainder, slice) => remainder - slice.fraction, 1);
  return [...largeSlices, { coin: null, fraction, color: colors.remainder }];
}
