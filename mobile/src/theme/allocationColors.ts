import { palette, seriesColors } from '.';

export const allocationColors = { series: seriesColors, remainder: palette.textTertiary } as const;
