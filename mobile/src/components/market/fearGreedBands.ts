import type { SentimentResponse } from '@goldwick/market-data';
import { sentimentColors } from '../../theme';

/** The gauge's segments, keyed by the backend's label. */
export const FEAR_GREED_BANDS = {
  'Extreme Fear': { name: 'extremeFear', start: 0, end: 25.5, color: sentimentColors[0] },
  Fear: { name: 'fear', start: 25.5, end: 46.5, color: sentimentColors[1] },
  Neutral: { name: 'neutral', start: 46.5, end: 54.5, color: sentimentColors[2] },
  Greed: { name: 'greed', start: 54.5, end: 75.5, color: sentimentColors[3] },
  'Extreme Greed': { name: 'extremeGreed', start: 75.5, end: 100, color: sentimentColors[4] },
} as const satisfies Record<SentimentResponse['label'], unknown>;
