import { DAY_MS } from '@goldwick/market-data';
import {
  buildSampleWidget,
  listTextCommands,
  listTexts,
  SAMPLE_PORTFOLIO,
  SAMPLE_TIME,
} from '../../../../test/fixtures/widgets';

const PAGES = [
  ['wallet', 0],
  ['portfolioPro', 0],
  ['portfolioPro', 1],
];
const UNPRICED_HOLDING = { coin: 'ABC', amount: '1000', value: null, change24hPct: null };

function buildPortfolioWidget(style, page, portfolioOverrides = {}, isPrivacyModeOn = false) {
  return buildSampleWidget(style, {
    config: { page },
    data: { portfolio: { ...SAMPLE_PORTFOLIO, ...portfolioOverrides }, isPrivacyModeOn },
  });
}

function buildAmounts(value, signedValue) {
  return {
    totalValue: value,
    change24h: signedValue,
    totalPnl: signedValue,
    holdings: [{ coin: 'BTC', amount: value, value, change24hPct: 1 }],
  };
}

test('wallet shows the total and its 24h change', () => {
  expect(listTexts(buildPortfolioWidget('wallet', 0))).toEqual([
    'Wallet',
    '56,587.59',
    'USDT',
    '+1.38%',
    '+768.42',
    '14:32',
  ]);
});

test.each([
  ['6907.59', ['Profit', '+6,907.59']],
  ['-12.5', ['Loss', '−12.50']],
])('portfolioPro labels a PnL of %s', (totalPnl, expectedTexts) => {
  expect(listTexts(buildPortfolioWidget('portfolioPro', 0, { totalPnl })).slice(4, 6)).toEqual(
    expectedTexts,
  );
});

test('the holdings page shows quantity, value and change', () => {
  expect(listTexts(buildPortfolioWidget('portfolioPro', 1)).slice(2, 5)).toEqual([
    '0.5 BTC',
    '34,706.25',
    '+2.14%',
  ]);
});

test('the holdings page counts the rows that do not fit', () => {
  const holdings = Array(500).fill(SAMPLE_PORTFOLIO.holdings[0]);

  expect(listTexts(buildPortfolioWidget('portfolioPro', 1, { holdings }))).toContain(
    'USDT · +497 more',
  );
});

test('the holdings page marks an unpriced holding', () => {
  const displayList = buildPortfolioWidget('portfolioPro', 1, {
    holdings: [UNPRICED_HOLDING],
    unpricedCount: 1,
  });

  expect(listTexts(displayList)).toContain('No price');
});

test.each([0, 1])('a centre tap flips page %d', page => {
  expect(buildPortfolioWidget('portfolioPro', page).tapActions.center).toMatchObject({
    command: 'flipPage',
  });
});

test.each(['wallet', 'portfolioPro'])('%s counts unpriced holdings', style => {
  expect(listTexts(buildPortfolioWidget(style, 0, { unpricedCount: 1 }))).toContain(
    '1 holding has no price',
  );
});

test('a total of manual prices never turns stale', () => {
  const displayList = buildPortfolioWidget('wallet', 0, { updatedAt: null });

  expect(listTextCommands(displayList, SAMPLE_TIME + DAY_MS)).toEqual(
    listTextCommands(displayList),
  );
});

describe.each(PAGES)('%s page %d', (style, page) => {
  test('leads from an empty portfolio to the holding form', () => {
    expect(buildPortfolioWidget(style, page, { holdings: [] }).tapActions.body).toEqual({
      kind: 'openLink',
      url: 'goldwick://holding',
      label: 'Add your first holding',
    });
  });

  test('draws the mask in privacy mode', () => {
    expect(listTexts(buildPortfolioWidget(style, page, {}, true))).toContain('••••');
  });

  test('builds the same list for 90 and 900,000 in privacy mode', () => {
    expect(buildPortfolioWidget(style, page, buildAmounts('90', '-1'), true)).toEqual(
      buildPortfolioWidget(style, page, buildAmounts('900000', '50000'), true),
    );
  });
});
