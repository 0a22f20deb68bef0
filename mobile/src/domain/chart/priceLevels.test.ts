import { listPriceLevels } from './priceLevels';

const pane = { height: 200, getY: (price: number) => 300 - price };

test('moves an alert tag clear of the last price tag, and leaves its line', () => {
  const [alert] = listPriceLevels(200, [205], pane);

  expect(alert).toMatchObject({ lineY: 95, tagY: 80 });
});

test.each([
  [900, 'above', 10],
  [5, 'below', 190],
])('keeps the tag of an alert at %p on the edge %s the pane', (price, placement, tagY) => {
  expect(listPriceLevels(200, [price], pane)[0]).toMatchObject({ placement, tagY });
});

test('tags only the three nearest alerts of a side', () => {
  const levels = listPriceLevels(200, [204, 203, 202, 201], pane);

  expect(levels.filter(level => level.tagY === null).map(level => level.price)).toEqual([204]);
});

test('draws alerts with the same target once', () => {
  const levels = listPriceLevels(200, [250, 250], pane);

  expect(levels.map(level => level.kind)).toEqual(['alert', 'lastPrice']);
});

test('moves the last price tag off the edge to make room for an alert tag', () => {
  const levels = listPriceLevels(295, [298], pane);

  expect(levels.map(level => level.tagY)).toEqual([10, 30]);
});
