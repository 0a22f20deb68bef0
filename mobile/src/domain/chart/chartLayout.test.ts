import { buildCandles, buildRisingPrices } from '../../../../test/fixtures/candles';
import { buildChartLayout } from './chartLayout';
import { DEFAULT_CHART_SETTINGS } from './chartSettings';

function buildLayout(closes: number[], overrides = {}) {
  return buildChartLayout({
    series: { candles: buildCandles(closes), originIndex: 0 },
    viewport: { endPosition: closes.length - 1, candleSpacing: 10 },
    options: { ...DEFAULT_CHART_SETTINGS.options, hasMovingAverages: false },
    plotWidth: 410,
    plotHeight: 300,
    overscanWidth: 32,
    priceDecimals: 2,
    alertPrices: [],
    alertFitRatio: 0.3,
    ...overrides,
  });
}

test('fits the price axis to the visible candles only', () => {
  const viewport = { endPosition: 499, candleSpacing: 10 };

  const { priceScale } = buildLayout(buildRisingPrices(1000, 1000), { viewport });

  expect(priceScale.ticks).toEqual([460, 470, 480, 490, 500]);
});

test.each([1000, 10_000])('draws 41 visible and 4 overscan candles out of %p', candleCount => {
  expect(buildLayout(buildRisingPrices(candleCount)).candles).toHaveLength(45);
});

test.each([
  ['extends the axis to a near alert', 1010, 1010],
  ['does not flatten the candles for a distant alert', 5000, 1000],
])('%s', (_description, alertPrice, highestTick) => {
  const { priceScale } = buildLayout(buildRisingPrices(100, 1000), { alertPrices: [alertPrice] });

  expect(priceScale.ticks.at(-1)).toBe(highestTick);
});

test('has no layout before the plot is measured', () => {
  expect(buildLayout([1, 2], { plotWidth: 0, plotHeight: 0 })).toBeNull();
});

test.each([
  ['highest', buildRisingPrices(100, 1000), 5000, 10, 32],
  ['lowest', buildRisingPrices(100, 1000).reverse(), 5, 245, 223],
])(
  'tags a distant alert when the last price is the %s one',
  (_description, closes, alertPrice, alertTagY, lastPriceY) => {
    const { priceLevels } = buildLayout(closes, { alertPrices: [alertPrice] });

    expect(priceLevels).toMatchObject([
      { kind: 'alert', tagY: expect.closeTo(alertTagY) },
      { kind: 'lastPrice', lineY: expect.closeTo(lastPriceY), tagY: expect.closeTo(lastPriceY) },
    ]);
  },
);
