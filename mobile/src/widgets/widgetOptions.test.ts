import { buildSamplePrices, buildSampleWidget, listTexts } from '../../../test/fixtures/widgets';
import { WIDGET_STYLES } from '../domain/widgetConfig';

const WIDEST_FRAME = { borderWidth: 8, cornerRadius: 32, neonGlow: true };

describe.each(WIDGET_STYLES)('the %s style at its default size', style => {
  test.each([{}, WIDEST_FRAME])('draws the custom title with the appearance %j', appearance => {
    const displayList = buildSampleWidget(style, { config: { title: 'Savings' }, appearance });

    expect(listTexts(displayList)).toContain('Savings');
  });

  test.each([{}, WIDEST_FRAME])('draws the update time with the appearance %j', appearance => {
    expect(listTexts(buildSampleWidget(style, { appearance }))).toContain('14:32');
  });

  test('draws the update time together with a custom title', () => {
    expect(listTexts(buildSampleWidget(style, { config: { title: 'Savings' } }))).toContain(
      '14:32',
    );
  });

  test('omits the update time when showUpdateTime is false', () => {
    const displayList = buildSampleWidget(style, { appearance: { showUpdateTime: false } });

    expect(listTexts(displayList)).not.toContain('14:32');
  });

  test('omits the name when showName is false', () => {
    const displayList = buildSampleWidget(style, { appearance: { showName: false } });

    expect(listTexts(displayList).join()).not.toMatch(/BTC|Wallet|Portfolio/);
  });
});

test.each([
  [3, { width: 250, height: 56 }],
  [6, { width: 250, height: 56 }],
  [3, { width: 356, height: 110 }],
  [3, { width: 620, height: 60 }],
])('draws the custom title of %d pairs in %j', (pairCount, size) => {
  const displayList = buildSampleWidget('multiCoin', {
    config: { title: 'Savings' },
    data: { prices: buildSamplePrices(pairCount) },
    size,
  });

  expect(listTexts(displayList)).toContain('Savings');
});

test.each([
  ['standard', 'Binance · BTC/USDT'],
  ['compact', 'BTC/USDT'],
])('names the pair under a custom title in the %s style', (style, expectedText) => {
  const displayList = buildSampleWidget(style, { config: { title: 'Savings' } });

  expect(listTexts(displayList)).toContain(expectedText);
});
