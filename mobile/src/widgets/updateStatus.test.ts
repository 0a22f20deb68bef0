import { HOUR_MS } from '@goldwick/market-data';
import {
  buildSamplePrices,
  buildSampleWidget,
  buildWidgetPrice,
  findAccessibilityLabel,
  findTextColor,
  listTexts,
  SAMPLE_MAX_AGE_MS,
  SAMPLE_TIME,
} from '../../../test/fixtures/widgets';
import { isVisibleAt } from '../domain/displayList';
import { WIDGET_STYLES } from '../domain/widgetConfig';
import { WIDGET_SIZES } from '../domain/widgetSizes';

const FRESH_COLOR = '#F4F7F8';
const MUTED_COLOR = '#8F9EA3';
const STALE_TIME = SAMPLE_TIME + SAMPLE_MAX_AGE_MS;
const MIDNIGHT = new Date(2027, 0, 10).getTime();
const QUIET_INTERVAL = { startTime: MIDNIGHT - HOUR_MS, endTime: MIDNIGHT + 7 * HOUR_MS };

function countPaths({ commands }, time) {
  return commands.filter(command => command.type === 'path' && isVisibleAt(command, time)).length;
}

test('mutes the price at updatedAt + maxAgeMs without a new list', () => {
  const displayList = buildSampleWidget('standard');

  expect(findTextColor(displayList, '69,412.50', STALE_TIME - 1)).toBe(FRESH_COLOR);
  expect(findTextColor(displayList, '69,412.50', STALE_TIME)).toBe(MUTED_COLOR);
});

test('mutes the time at once after a failed fetch', () => {
  const prices = buildSamplePrices(1, {}, { hasFetchFailed: true });

  expect(findTextColor(buildSampleWidget('standard', { data: { prices } }), '14:32')).toBe(
    MUTED_COLOR,
  );
});

test('treats a price from the future as stale', () => {
  const prices = buildSamplePrices(1, { updatedAt: SAMPLE_TIME + HOUR_MS });

  expect(findTextColor(buildSampleWidget('standard', { data: { prices } }), '69,412.50')).toBe(
    MUTED_COLOR,
  );
});

test('adds the date to a stale time at midnight', () => {
  const displayList = buildSampleWidget('standard');

  expect(listTexts(displayList, MIDNIGHT - 1).at(-1)).toBe('14:32');
  expect(listTexts(displayList, MIDNIGHT).at(-1)).toBe('Jan 9, 14:32');
});

test('turns the accessibility label stale with the drawing', () => {
  expect(findAccessibilityLabel(buildSampleWidget('compact'), STALE_TIME)).toMatch(
    /Stale since Jan 9, 14:32$/,
  );
});

test('mutes only the stale pair of a multiCoin widget', () => {
  const prices = [
    buildWidgetPrice(),
    buildWidgetPrice({ base: 'ETH', lastPrice: 3000, updatedAt: SAMPLE_TIME - HOUR_MS }),
  ];

  const displayList = buildSampleWidget('multiCoin', { data: { prices } });

  expect(findTextColor(displayList, '69,412.50')).toBe(FRESH_COLOR);
  expect(findTextColor(displayList, '3,000.00')).toBe(MUTED_COLOR);
});

describe.each(WIDGET_STYLES)('%s', style => {
  const { minSize, defaultSize } = WIDGET_SIZES[style];

  test.each([minSize, defaultSize, { width: 620, height: 60 }])(
    'adds the stale icon with the time hidden at %j',
    size => {
      const displayList = buildSampleWidget(style, { size, appearance: { showUpdateTime: false } });

      expect(countPaths(displayList, STALE_TIME) - countPaths(displayList, SAMPLE_TIME)).toBe(1);
    },
  );
});

test.each([
  ['before the start', QUIET_INTERVAL.startTime - 1, '14:32'],
  ['at the start', QUIET_INTERVAL.startTime, 'Paused until 07:00'],
  ['before the end', QUIET_INTERVAL.endTime - 1, 'Paused until 07:00'],
  ['at the end', QUIET_INTERVAL.endTime, 'Jan 9, 14:32'],
])('shows the status %s of quiet hours', (_name, time, expectedText) => {
  const displayList = buildSampleWidget('standard', { data: { quietInterval: QUIET_INTERVAL } });

  expect(listTexts(displayList, time).at(-1)).toBe(expectedText);
});

test('builds an equal list while only now advances', () => {
  expect(buildSampleWidget('standard', { data: { now: SAMPLE_TIME + 5000 } })).toEqual(
    buildSampleWidget('standard'),
  );
});
