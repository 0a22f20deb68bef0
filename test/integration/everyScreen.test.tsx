import { fireEvent, screen } from '@testing-library/react-native';
import { upsertAlert } from '../../mobile/src/store/alerts/alertsSlice';
import { addWatchlistPair } from '../../mobile/src/store/core/watchlistSlice';
import { upsertHolding } from '../../mobile/src/store/portfolio/holdingsSlice';
import { FakeBilling } from '../FakeBilling';
import { buildPriceAlert } from '../fixtures/alerts';
import { buildHolding } from '../fixtures/holdings';
import { buildCandle, buildPairRef } from '../fixtures/pairs';
import { placeConfiguredWidget } from '../placedWidgets';
import { advanceTime, renderApp } from '../renderApp';
import { startTestApp } from '../TestApp';

jest.useFakeTimers();

async function startAppWithData() {
  const app = await startTestApp({ billing: new FakeBilling() });
  const publishedAt = new Date().toISOString();
  app.backendClient.fetchNews.mockResolvedValue({
    language: 'en',
    updatedAt: publishedAt,
    items: [
      {
        id: '1',
        title: 'Fees fall',
        source: 'Sample Wire',
        url: 'https://example.com/1',
        language: 'en',
        publishedAt,
      },
    ],
  });
  app.markets.binance.fetchCandles.mockResolvedValue([
    buildCandle({ openTime: Date.now() - 1000 }),
  ]);
  await app.saveChange(addWatchlistPair({ pair: buildPairRef() }));
  await app.saveChange(upsertAlert(buildPriceAlert()));
  await app.saveChange(upsertHolding(buildHolding()));
  await placeConfiguredWidget(app);
  return app;
}

/** On Android, a string whose nearest host ancestor is not a text component crashes the app. */
function findStringsOutsideText(node, parentType = 'View') {
  if (typeof node === 'string') {
    return /Text|TSpan/.test(parentType) ? [] : [node];
  }
  return (node.children ?? []).flatMap(child => findStringsOutsideText(child, node.type));
}

test.each([
  ['Market', [], 'Watchlist'],
  ['Market', ['Edit watchlist'], 'Add pair'],
  ['Market', ['Search pairs'], 'Choose a pair'],
  ['Market', ['New alert'], 'Target price'],
  ['Charts', [], 'Set alert'],
  ['Portfolio', [], 'Total balance'],
  ['Portfolio', ['Add holding'], 'Choose a coin'],
  ['Portfolio', [/^BTC/], 'Edit holding'],
  ['Alerts', [], 'Price alerts'],
  ['More', [], 'Language'],
  ['More', [/^Widgets/], 'Add to home screen'],
  ['More', [/^Widgets/, /BTC\/USDT · Binance/], 'Save widget'],
  ['More', [/^Calculator/], 'Calculator'],
  ['More', [/^News/], 'Fees fall'],
  ['More', [/^News/, /Fees fall/], 'Sample Wire'],
  ['More', [/^New listings/], 'New listings'],
  ['More', [/^Refresh/], 'Quiet hours'],
  ['More', [/^Background health/], 'Send test alert'],
  ['More', [/^Floating bubble/], 'Floating bubble'],
  ['More', [/^Remove ads/], 'Remove ads'],
  ['More', [/^Backup/], 'Backup'],
  ['More', [/^About/], 'About'],
  ['More', [/^About/, /licen[cs]es/i], /licen[cs]es/i],
])('%s > %p renders on Android', async (tabName, buttonNames, expectedText) => {
  const app = await startAppWithData();
  await renderApp(app);

  fireEvent.press(screen.getByRole('tab', { name: tabName }));
  await advanceTime();
  for (const name of buttonNames) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceTime();
  }

  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  expect(findStringsOutsideText(screen.toJSON())).toEqual([]);
  expect(app.logger.logError).not.toHaveBeenCalled();
});
