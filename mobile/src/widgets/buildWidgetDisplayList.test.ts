import {
  buildSampleCandles,
  buildSamplePrices,
  buildSampleWidget,
  buildWidgetPrice,
  findAccessibilityLabel,
  findTextCommand,
  listTexts,
  SAMPLE_LOCALIZATION,
} from '../../../test/fixtures/widgets';
import { buildSetupDisplayList } from './buildSetupDisplayList';

describe('content', () => {
  test.each([
    [
      'standard',
      ['BTC', '/USDT', '69,412.50', '+2.14%', 'L 67,746.60', 'H 70,800.75', 'Binance', '14:32'],
    ],
    ['compact', ['BTC', '/USDT', '69,412.50', '+2.14%', '14:32']],
    ['glass', ['BTC', '/USDT', '69,412.50', '+2.14%', 'Binance', '14:32']],
  ])('draws the texts of the %s style', (style, expectedTexts) => {
    expect(listTexts(buildSampleWidget(style))).toEqual(expectedTexts);
  });

  test('announces pair, price, change, range, exchange and time', () => {
    expect(findAccessibilityLabel(buildSampleWidget('standard'))).toBe(
      'BTC/USDT, 69,412.50 USDT, +2.14% in 24 hours. Low 67,746.60, high 70,800.75. Binance. Updated 14:32',
    );
  });

  test('draws a letter badge for a coin without a logo', () => {
    const prices = [buildWidgetPrice({ base: 'ABC' })];

    expect(listTexts(buildSampleWidget('standard', { data: { prices } })).slice(0, 2)).toEqual([
      'A',
      'ABC',
    ]);
  });

  test('labels a change since 00:00 UTC as today', () => {
    const prices = [buildWidgetPrice({ changeBasis: 'utcDay' })];

    expect(listTexts(buildSampleWidget('standard', { data: { prices } }))).toContain(
      '+2.14% today',
    );
  });

  test('starts each topVolume row with rank, coin and volume', () => {
    expect(listTexts(buildSampleWidget('topVolume')).slice(1, 6)).toEqual([
      '1',
      'BTC',
      '1.92B',
      '69,412.50',
      '+2.14%',
    ]);
  });

  test.each([56, 90, 112, 130])(
    'puts multiCoin prices on one baseline in a row of %d dp',
    height => {
      const displayList = buildSampleWidget('multiCoin', { size: { width: 336, height } });

      expect(findTextCommand(displayList, '171.35').y).toBe(
        findTextCommand(displayList, '69,412.50').y,
      );
    },
  );

  test('puts multiCoin prices in one column when tall', () => {
    const displayList = buildSampleWidget('multiCoin', { size: { width: 356, height: 170 } });

    expect(findTextCommand(displayList, '171.35').x).toBe(
      findTextCommand(displayList, '69,412.50').x,
    );
  });

  test('names the quote of a multiCoin pair when the currencies are mixed', () => {
    const prices = [buildWidgetPrice(), buildWidgetPrice({ base: 'ETH', quote: 'BTC' })];

    expect(listTexts(buildSampleWidget('multiCoin', { data: { prices } }))).toContain('ETH/BTC');
  });

  test.each([
    ['null', null, 'Loading chart'],
    ['empty', [], 'No chart data'],
  ])('keeps the timeframe and price when candles is %s', (_name, candles, expectedText) => {
    const texts = listTexts(buildSampleWidget('large', { data: { candles } }));

    expect(texts).toEqual(expect.arrayContaining(['4h', '69,412.50', expectedText]));
  });

  test('draws a falling line chart in the negative colour', () => {
    const overrides = {
      config: { chartType: 'line' },
      data: { candles: buildSampleCandles().reverse() },
    };

    const area = buildSampleWidget('large', overrides).commands.find(
      command => command.fill?.stops,
    );

    expect(area.fill.stops[0].color).toBe('#F05A5A');
  });

  test('announces the timeframe in words', () => {
    const displayList = buildSampleWidget('large', { config: { timeframe: '1M' } });

    expect(findAccessibilityLabel(displayList)).toContain('Chart timeframe: 1 month');
  });

  test('enlarges the price of a compact widget that fills the screen', () => {
    const displayList = buildSampleWidget('compact', { size: { width: 340, height: 600 } });

    expect(findTextCommand(displayList, '69,412.50').fontSize).toBe(56);
  });

  test('lays out at the minimum size when the launcher reports 0', () => {
    expect(buildSampleWidget('compact', { size: { width: 0, height: 0 } })).toMatchObject({
      width: 180,
      height: 40,
    });
  });
});

describe.each(['standard', 'compact', 'large', 'glass', 'multiCoin', 'topVolume'])(
  '%s without a price',
  style => {
    test.each([
      [
        'Pair unavailable',
        { prices: buildSamplePrices(1, {}, { isUnavailable: true }) },
        { kind: 'configure' },
      ],
      ['Change exchange', { exchangeErrorKind: 'regionBlocked' }, { kind: 'configure' }],
      [
        'Tap to retry',
        { prices: buildSamplePrices(1, {}, { ticker: null, hasFetchFailed: true }) },
        { command: 'refresh' },
      ],
    ])('offers a way out under "%s"', (expectedText, data, expectedAction) => {
      const displayList = buildSampleWidget(style, { data });

      expect(listTexts(displayList)).toContain(expectedText);
      expect(displayList.tapActions.body).toMatchObject(expectedAction);
    });

    test('announces loading before the first fetch', () => {
      const prices = buildSamplePrices(1, {}, { ticker: null });

      expect(findAccessibilityLabel(buildSampleWidget(style, { data: { prices } }))).toContain(
        'Loading',
      );
    });
  },
);

test('keeps the other multiCoin prices when one pair is unavailable', () => {
  const prices = [
    buildWidgetPrice({ base: 'SOL', lastPrice: 5 }, { isUnavailable: true }),
    buildWidgetPrice(),
  ];

  expect(listTexts(buildSampleWidget('multiCoin', { data: { prices } })).slice(0, 4)).toEqual([
    'SOL',
    'Pair unavailable',
    'BTC',
    '69,412.50',
  ]);
});

describe('tap actions', () => {
  const chartLink = { url: 'goldwick://chart?exchange=binance&symbol=BTCUSDT' };

  test.each([
    ['standard', chartLink],
    ['compact', chartLink],
    ['glass', chartLink],
    ['large', { command: 'cycleTimeframe' }],
    ['multiCoin', { url: 'goldwick://market' }],
    ['topVolume', { url: 'goldwick://market' }],
    ['wallet', { url: 'goldwick://portfolio' }],
    ['portfolioPro', { url: 'goldwick://portfolio' }],
  ])('assigns the body action of the %s style', (style, expectedAction) => {
    expect(buildSampleWidget(style).tapActions.body).toMatchObject(expectedAction);
  });

  test.each([
    [95, ['body', 'settings']],
    [96, ['body', 'privacy', 'refresh', 'settings']],
  ])('enables the targets that fit in a height of %d dp', (height, expectedTargets) => {
    const { tapActions } = buildSampleWidget('wallet', { size: { width: 170, height } });

    expect(Object.keys(tapActions).sort()).toEqual(expectedTargets);
  });

  test('opens the configurator from a widget that is not set up', () => {
    const { tapActions } = buildSetupDisplayList(SAMPLE_LOCALIZATION, { width: 170, height: 170 });

    expect(tapActions).toEqual({ body: { kind: 'configure', label: 'Tap to set up' } });
  });
});
