import {
  buildWidgetPrice,
  findAccessibilityLabel,
  findTextColor,
  listTexts,
  SAMPLE_LOCALIZATION,
  SAMPLE_TIME,
} from '../../../test/fixtures/widgets';
import { buildBubbleDisplayList } from './buildBubbleDisplayList';

const MAX_AGE_MS = 120_000;

function buildBubble(price = buildWidgetPrice()) {
  return buildBubbleDisplayList({
    price,
    now: SAMPLE_TIME,
    localization: SAMPLE_LOCALIZATION,
    maxAgeMs: MAX_AGE_MS,
  });
}

test.each([
  [{}, ['BTC', '+2.14%', '69,412.50']],
  [{ ticker: null }, ['BTC', 'Loading']],
  [{ ticker: null, hasFetchFailed: true }, ['BTC', 'No price']],
  [{ isUnavailable: true }, ['BTC', 'Pair unavailable']],
])('draws the price state %j', (state, expectedTexts) => {
  expect(listTexts(buildBubble(buildWidgetPrice({}, state)))).toEqual(expectedTexts);
});

test('opens the chart on tap', () => {
  expect(buildBubble().tapActions.body.url).toBe(
    'goldwick://chart?exchange=binance&symbol=BTCUSDT',
  );
});

test('turns stale after maxAgeMs', () => {
  const displayList = buildBubble();

  expect(findTextColor(displayList, '69,412.50', SAMPLE_TIME + MAX_AGE_MS)).toBe('#8F9EA3');
  expect(findAccessibilityLabel(displayList, SAMPLE_TIME + MAX_AGE_MS)).toContain('Stale since');
});

test('widens for a longer price', () => {
  expect(buildBubble(buildWidgetPrice({ lastPrice: 1_650_000_000 })).width).toBeGreaterThan(
    buildBubble().width,
  );
});
