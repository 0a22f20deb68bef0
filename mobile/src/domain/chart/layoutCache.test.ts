import { buildCandles } from '../../../../test/fixtures/candles';
import { DEFAULT_CHART_SETTINGS } from './chartSettings';
import { createCachedLayoutBuilder } from './layoutCache';

const FLAT_CANDLES = buildCandles(Array(200).fill(100));

/** Shows the candles from 110 to 149 and then applies `changes`. A pan to 148 reveals candle 109. */
function isLayoutReused(changes: object, candle109Fields = {}) {
  const buildLayout = createCachedLayoutBuilder();
  const candles = FLAT_CANDLES.with(109, { ...FLAT_CANDLES[109], ...candle109Fields });
  const input = {
    series: { candles, originIndex: 0 },
    viewport: { endPosition: 149, candleSpacing: 10 },
    options: DEFAULT_CHART_SETTINGS.options,
    plotWidth: 400,
    plotHeight: 300,
    overscanWidth: 60,
    priceDecimals: 2,
    alertPrices: [],
    alertFitRatio: 0.3,
  };
  return buildLayout(input) === buildLayout({ ...input, ...changes });
}

function buildPan(endPosition: number) {
  return { viewport: { endPosition, candleSpacing: 10 } };
}

test.each([146, 149, 152])('reuses the layout at %p, within half of the overscan', endPosition => {
  expect(isLayoutReused(buildPan(endPosition))).toBe(true);
});

test.each([145, 153])('builds a layout at %p, beyond half of the overscan', endPosition => {
  expect(isLayoutReused(buildPan(endPosition))).toBe(false);
});

test.each([{ high: 120 }, { low: 80 }, { volume: 5000 }])(
  'builds a layout when a pan reveals a candle with %p',
  fields => {
    expect(isLayoutReused(buildPan(148), fields)).toBe(false);
  },
);

test.each([
  ['viewport', { endPosition: 149, candleSpacing: 11 }],
  ['series', { candles: FLAT_CANDLES, originIndex: 0 }],
  ['options', { ...DEFAULT_CHART_SETTINGS.options, isLogarithmic: true }],
  ['alertPrices', [5000]],
  ['plotHeight', 280],
])('builds a layout when %s changes', (key, value) => {
  expect(isLayoutReused({ [key]: value })).toBe(false);
});
