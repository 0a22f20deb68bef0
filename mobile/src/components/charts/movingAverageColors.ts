import type { MovingAveragePeriod } from '../../domain/chart/movingAverage';
import { seriesColors } from '../../theme';

const [gold, violet, , pink] = seriesColors;

export const MOVING_AVERAGE_COLORS: Record<MovingAveragePeriod, string> = {
  5: gold,
  10: pink,
  20: violet,
};
