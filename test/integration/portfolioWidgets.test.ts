import { MINUTE_MS } from '@goldwick/market-data';
import { upsertHolding } from '../../mobile/src/store/portfolio/holdingsSlice';
import { waitForWidgetDraws } from '../../mobile/src/tasks/widgets/drawWidgets';
import { buildHolding, buildHoldings } from '../fixtures/holdings';
import { getWidgetLabel, getWidgetText, placeConfiguredWidget } from '../placedWidgets';
import { startPortfolioApp } from '../portfolioTestApp';

const HALF_BITCOIN = buildHolding({ amount: '0.5' });

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) }));

async function startWithWidget(config, holdings = [HALF_BITCOIN]) {
  const app = await startPortfolioApp(holdings);
  const widgetId = await placeConfiguredWidget(app, config);
  await app.runCycle();
  return { app, widgetId };
}

describe.each(['wallet', 'portfolioPro'])('the %s widget', style => {
  test('shows the total', async () => {
    const { app, widgetId } = await startWithWidget({ style });

    expect(getWidgetText(app, widgetId)).toContain('34,950.00');
  });

  test('is drawn again when a holding changes', async () => {
    const { app, widgetId } = await startWithWidget({ style });

    await app.saveChange(upsertHolding({ ...HALF_BITCOIN, amount: '2' }));
    await app.store.dispatch(waitForWidgetDraws());

    expect(getWidgetText(app, widgetId)).toContain('139,800.00');
  });

  test('refreshes the rate of its own currency', async () => {
    const { app, widgetId } = await startWithWidget({ style, baseCurrency: 'ETH' });
    app.markets.binance.setTicker({ base: 'ETH', lastPrice: 3495 });

    await app.runCycle();

    expect(getWidgetText(app, widgetId)).toContain('10.000000');
  });

  test('counts a holding without a price', async () => {
    const holdings = [HALF_BITCOIN, buildHolding({ asset: { kind: 'custom', coin: 'GOLD' } })];

    const { app, widgetId } = await startWithWidget({ style }, holdings);

    expect(getWidgetLabel(app, widgetId)).toContain('1 holding has no price');
  });

  test('keeps its total and turns stale after a failed fetch', async () => {
    const { app, widgetId } = await startWithWidget({ style });
    app.markets.binance.failRequests();

    await app.runCycle();

    expect(getWidgetLabel(app, widgetId)).toMatch(/34,950.00.*Stale since/);
  });

  test('masks the total after one tap on the eye', async () => {
    const { app, widgetId } = await startWithWidget({ style });

    await app.device.tapWidget(widgetId, 'privacy');

    expect(getWidgetLabel(app, widgetId)).toContain('•••• USDT');
  });
});

test('a tap on the center target flips portfolioPro to the holdings', async () => {
  const { app, widgetId } = await startWithWidget({ style: 'portfolioPro' });

  await app.device.tapWidget(widgetId, 'center');

  expect(getWidgetText(app, widgetId)).toContain('0.5 BTC');
});

test.each([
  { style: 'wallet' },
  { style: 'portfolioPro', page: 0 },
  { style: 'portfolioPro', page: 1 },
])('in privacy mode, totals of 90 and 900,000 store the same record for %j', async config => {
  async function drawPrivateRecord(amount) {
    const asset = { kind: 'currency', coin: 'USDT' };
    const holding = buildHolding({ asset, amount, buyPrice: { price: '0.5', currency: 'USD' } });
    const { app, widgetId } = await startWithWidget(config, [holding]);
    await app.device.tapWidget(widgetId, 'privacy');
    return app.device.widgetHost.records[widgetId];
  }

  expect(await drawPrivateRecord('90')).toEqual(await drawPrivateRecord('900000'));
});

describe('holdings that need a full ticker list', () => {
  async function startWithFullList(refreshMode) {
    const holdings = buildHoldings(101);
    const app = await startPortfolioApp(holdings);
    const setPrices = lastPrice =>
      holdings.forEach(({ asset }) =>
        app.markets.binance.setTicker({ base: asset.coin, lastPrice }),
      );
    await app.saveSettings({ refreshMode });
    const widgetId = await placeConfiguredWidget(app, { style: 'wallet' });
    setPrices(1);
    await app.runCycle();
    setPrices(2);
    await app.startProcess();
    return { app, widgetId };
  }

  test.each([
    ['aggressive', 'service', 14, '101.00'],
    ['aggressive', 'service', 15, '202.00'],
    ['aggressive', 'manual', 1, '202.00'],
    ['classic', 'periodic', 14, '202.00'],
  ])('in %s mode, a %s cycle after %d minutes shows %s', async (mode, trigger, minutes, total) => {
    const { app, widgetId } = await startWithFullList(mode);
    jest.advanceTimersByTime(minutes * MINUTE_MS);

    await app.runCycle(trigger);

    expect(getWidgetText(app, widgetId)).toContain(total);
  });

  test('do not look stale between two downloads in aggressive mode', async () => {
    const { app, widgetId } = await startWithFullList('aggressive');
    jest.advanceTimersByTime(14 * MINUTE_MS);

    await app.runCycle('service');

    expect(getWidgetLabel(app, widgetId)).toContain('Updated 12:00');
  });
});
