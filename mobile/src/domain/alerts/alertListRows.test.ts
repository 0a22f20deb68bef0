import { buildPriceAlert, buildTriggeredAlert } from '../../../../test/fixtures/alerts';
import { buildAlertListRows } from './alertListRows';

test('lists the newest alert first under the heading of each non-empty section', () => {
  const rows = buildAlertListRows([
    buildPriceAlert({ id: 'off', state: 'disabled' }),
    buildPriceAlert({ id: 'older' }),
    buildPriceAlert({ id: 'newer' }),
  ]);

  expect(rows.map(row => row.key)).toEqual([
    'heading:active',
    'alert:newer',
    'alert:older',
    'heading:disabled',
    'alert:off',
  ]);
});

test('orders triggered alerts by their latest crossing', () => {
  const rows = buildAlertListRows([
    buildTriggeredAlert({ id: 'later' }, 2000),
    buildTriggeredAlert({ id: 'earlier' }, 1000),
  ]);

  expect(rows.map(row => row.key)).toEqual(['heading:triggered', 'alert:later', 'alert:earlier']);
});
