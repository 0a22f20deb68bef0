import { DAY_MS, HOUR_MS } from '@goldwick/market-data';
import fc from 'fast-check';
import { buildPair } from '../../../test/fixtures/pairs';
import {
  buildFxResponse,
  buildSampleCandles,
  buildSampleWidget,
  buildWidgetPrice,
  listTextCommands,
  listTexts,
  SAMPLE_LOCALIZATION,
  SAMPLE_PAIR_COUNTS,
  SAMPLE_PORTFOLIO,
  SAMPLE_TIME,
} from '../../../test/fixtures/widgets';
import { BASE_CURRENCIES } from '../domain/baseCurrency';
import { blendColors, getContrastRatio } from '../domain/colorContrast';
import { isVisibleAt } from '../domain/displayList';
import { LANGUAGES } from '../domain/settings';
import { WIDGET_STYLES } from '../domain/widgetConfig';
import { WIDGET_SIZES } from '../domain/widgetSizes';
import { createLocalization } from '../i18n/localization';
import { measureText } from './layout/measureText';

const PARAMETERS = { seed: 20270109, numRuns: 1000 };
/** Fresh, stale, paused, and stale on the next day. */
const TIMES = [0, HOUR_MS, 9 * HOUR_MS, DAY_MS].map(offset => SAMPLE_TIME + offset);
const QUIET_INTERVAL = {
  startTime: SAMPLE_TIME + 8 * HOUR_MS,
  endTime: SAMPLE_TIME + 16 * HOUR_MS,
};
const PRICES = [
  { lastPrice: 0.0000000031, priceDecimals: 10, expectedText: '0.0000000031' },
  { lastPrice: 0.00001226, priceDecimals: 8, expectedText: '0.00001226' },
  { lastPrice: 0.5231, priceDecimals: 4, expectedText: '0.5231' },
  { lastPrice: 7, priceDecimals: 0, expectedText: '7' },
  { lastPrice: 69_999.6, priceDecimals: 2, expectedText: '69,999.60' },
  { lastPrice: 1_650_000_000, priceDecimals: 2, expectedText: '1,650,000,000.00' },
];
const REFERENCE_TICKERS = {
  BTC: buildPair({ updatedAt: SAMPLE_TIME }),
  ETH: buildPair({ base: 'ETH', lastPrice: 3000, updatedAt: SAMPLE_TIME }),
};

const rareFlag = fc.constantFrom(false, false, false, false, false, false, false, true);
const hexColor = fc
  .noBias(fc.nat(0xffffff))
  .map(value => `#${value.toString(16).padStart(6, '0').toUpperCase()}`);

const opaqueAppearance = fc.record({
  bgColor: hexColor,
  opacity: fc.constant(100),
  borderColor: hexColor,
  borderWidth: fc.nat(8),
  cornerRadius: fc.nat(32),
  neonGlow: fc.boolean(),
  showName: fc.boolean(),
  showUpdateTime: fc.boolean(),
});

const widgetPrice = fc
  .tuple(
    fc.constantFrom(...PRICES),
    fc.record({
      base: fc.constantFrom('BTC', 'W', '1000000BABYDOGE', '币安人生'),
      quote: fc.constantFrom('USDT', 'BTC', 'IDR'),
      change24hPct: fc.constantFrom(2.14, -99.99, 0, 12_345, null),
      changeBasis: fc.constantFrom('rolling24h', 'utcDay'),
    }),
    fc.record({ isUnavailable: rareFlag, hasFetchFailed: rareFlag }),
    rareFlag,
  )
  .map(([price, ticker, state, isLoading]) =>
    buildWidgetPrice({ ...price, ...ticker }, isLoading ? { ...state, ticker: null } : state),
  );

const portfolio = fc
  .tuple(
    fc.constantFrom('0.00000001', '56587.59', '1650000000000'),
    fc.constantFrom(...BASE_CURRENCIES),
    fc.nat(2),
    rareFlag,
  )
  .map(([value, currency, unpricedCount, isEmpty]) => ({
    ...SAMPLE_PORTFOLIO,
    currency,
    totalValue: value,
    totalPnl: `-${value}`,
    unpricedCount,
    holdings: isEmpty
      ? []
      : [
          { coin: '1000000BABYDOGE', amount: value, value, change24hPct: 12_345 },
          ...SAMPLE_PORTFOLIO.holdings,
          ...Array(unpricedCount).fill({
            coin: 'ABC',
            amount: '1',
            value: null,
            change24hPct: null,
          }),
        ],
  }));

const localization = fc
  .tuple(fc.constantFrom(...LANGUAGES), fc.boolean())
  .map(([language, uses24HourClock]) =>
    createLocalization(language, { languageTags: [], uses24HourClock }),
  );

const widget = fc.constantFrom(...WIDGET_STYLES).chain(style => {
  const { minSize } = WIDGET_SIZES[style];
  const pairCount = SAMPLE_PAIR_COUNTS[style];
  const pairCountRange =
    style === 'multiCoin'
      ? { minLength: 2, maxLength: 6 }
      : { minLength: pairCount, maxLength: pairCount };
  // Layouts change most often near the smallest size, so half of the lengths are drawn from there.
  const createLength = (min, max) =>
    fc.oneof(fc.integer({ min, max: min + 120 }), fc.integer({ min, max }));
  return fc.record({
    style: fc.constant(style),
    size: fc.record({ width: createLength(minSize.width, 720), height: createLength(40, 600) }),
    appearance: opaqueAppearance,
    config: fc.record({
      title: fc
        .string({
          unit: fc.constantFrom('W', 'i', ' ', 'Ж', '🚀', '月', '한'),
          maxLength: 24,
          size: 'max',
        })
        .chain(title => fc.constantFrom('', title)),
      baseCurrency: fc.constantFrom(null, ...BASE_CURRENCIES),
      chartType: fc.constantFrom('candle', 'line'),
      page: fc.constantFrom(0, 1),
    }),
    data: fc
      .record({
        localization,
        prices: fc.array(widgetPrice, pairCountRange),
        portfolio: pairCount === 0 ? portfolio : fc.constant(null),
        isPrivacyModeOn: rareFlag,
        exchangeErrorKind: rareFlag.map(isBlocked => (isBlocked ? 'regionBlocked' : null)),
        conversionData: fc.constantFrom(1, 1.05).map(USDT => ({
          fx: buildFxResponse({ EUR: 0.9, USDT }),
          referenceTickers: REFERENCE_TICKERS,
        })),
      })
      .map(data => ({
        ...data,
        quietInterval: QUIET_INTERVAL,
        candles: style === 'large' ? buildSampleCandles(data.prices[0].pair.lastPrice, 20) : null,
      })),
  });
});

/** The box spans Roboto's and Noto Sans CJK's glyphs above and below the baseline. */
function getTextBox(command) {
  const width = measureText(command.text, command);
  const left = command.x - width * { left: 0, center: 0.5, right: 1 }[command.align];
  return {
    text: command.text,
    left,
    right: left + width,
    top: command.y - 0.85 * command.fontSize,
    bottom: command.y + 0.21 * command.fontSize,
  };
}

function findBackgroundColor(displayList, textCommand, time) {
  const { left, right, top, bottom } = getTextBox(textCommand);
  const centerX = (left + right) / 2;
  const centerY = (top + bottom) / 2;
  return displayList.commands
    .filter(command => command.type === 'rect' && command.fill && isVisibleAt(command, time))
    .filter(({ x, width }) => x <= centerX && centerX <= x + width)
    .filter(({ y, height }) => y <= centerY && centerY <= y + height)
    .reduce((color, { fill }) => blendColors(color, fill.color, fill.opacity), '#000000');
}

/** Asserts that `findViolations(displayList, time, overrides)` is empty for every generated widget. */
function expectNoViolations(findViolations, arbitrary = widget) {
  const property = fc.property(arbitrary, ({ style, ...overrides }) => {
    const displayList = buildSampleWidget(style, overrides);
    expect(TIMES.flatMap(time => findViolations(displayList, time, overrides))).toEqual([]);
  });
  fc.assert(property, PARAMETERS);
}

test('keeps all text inside the border', () => {
  expectNoViolations((displayList, time, { appearance: { borderWidth } }) =>
    listTextCommands(displayList, time)
      .map(getTextBox)
      .filter(
        ({ left, top, right, bottom }) =>
          !(
            Math.min(left, top, displayList.width - right, displayList.height - bottom) >=
            borderWidth
          ),
      ),
  );
});

test('never overlaps two texts', () => {
  expectNoViolations((displayList, time) => {
    const boxes = listTextCommands(displayList, time).map(getTextBox);
    return boxes.flatMap((box, index) =>
      boxes
        .slice(index + 1)
        .filter(other => box.left < other.right && other.left < box.right)
        .filter(other => box.top < other.bottom && other.top < box.bottom)
        .map(other => [box, other]),
    );
  });
});

test('gives all text 4.5:1 contrast on an opaque background', () => {
  expectNoViolations((displayList, time) =>
    listTextCommands(displayList, time).filter(
      command =>
        getContrastRatio(command.color, findBackgroundColor(displayList, command, time)) < 4.5,
    ),
  );
});

test('draws every available price in full', () => {
  const unconvertedWidget = widget.map(({ config, data, ...rest }) => ({
    ...rest,
    config: { ...config, baseCurrency: null },
    data: { ...data, localization: SAMPLE_LOCALIZATION, exchangeErrorKind: null },
  }));

  expectNoViolations(
    (displayList, time, { data }) =>
      data.prices
        .filter(price => price.ticker && !price.isUnavailable)
        .map(price => price.ticker.expectedText)
        .filter(expectedText => !listTexts(displayList, time).includes(expectedText)),
    unconvertedWidget,
  );
});

test('emits only finite, non-negative numbers and absolute M, L, C and Z path commands', () => {
  expectNoViolations((displayList, time) =>
    displayList.commands
      .filter(command => isVisibleAt(command, time))
      .filter(
        command =>
          Object.values(command).some(
            value => typeof value === 'number' && !(value >= 0 && value < Infinity),
          ) ||
          (command.type === 'path' && !/^M[MLCZ\d. ]+$/.test(command.data)),
      ),
  );
});
