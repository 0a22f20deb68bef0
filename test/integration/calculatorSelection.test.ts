import { storeReferencePair } from '../../mobile/src/store/core/conversionSlice';
import { selectConversionData } from '../../mobile/src/store/core/selectors';
import { saveAssetSelection } from '../../mobile/src/tasks/calculator/saveAssetSelection';
import { runRefreshCycle } from '../../mobile/src/tasks/refresh/runRefreshCycle';
import { buildPairRef } from '../fixtures/pairs';
import { startTestApp } from '../TestApp';

let app;

beforeEach(async () => {
  app = await startTestApp();
});

async function selectCoin(from) {
  await app.store.dispatch(saveAssetSelection({ from, to: { asset: 'EUR' } }));
  await app.store.dispatch(runRefreshCycle({ conversionAssets: [from] }));
}

test('remembers the selection after a restart', async () => {
  await selectCoin({ asset: 'SOL', exchange: 'okx' });

  await app.startProcess();

  expect(app.state.calculator).toEqual({
    from: { asset: 'SOL', exchange: 'okx' },
    to: { asset: 'EUR' },
  });
});

test('prices a small coin on the exchange where it was chosen', async () => {
  app.markets.binance.setTicker({ base: 'ABC', lastPrice: 0.3 });
  app.markets.okx.setTicker({ base: 'ABC', lastPrice: 0.002 });
  await selectCoin({ asset: 'ABC', exchange: 'binance' });

  await selectCoin({ asset: 'ABC', exchange: 'okx' });

  expect(selectConversionData(app.state).referenceTickers.ABC.lastPrice).toBe(0.002);
});

test('keeps the reference pair of a large coin, which widgets share', async () => {
  await selectCoin({ asset: 'BTC', exchange: 'binance' });

  await selectCoin({ asset: 'BTC', exchange: 'okx' });

  expect(app.state.conversion.referencePairs.BTC.exchange).toBe('binance');
});

test('evicts the oldest reference pair after 600', () => {
  for (let index = 0; index <= 600; index++) {
    app.store.dispatch(storeReferencePair(buildPairRef({ base: `COIN${index}` })));
  }

  const coins = Object.keys(app.state.conversion.referencePairs);
  expect(coins).toHaveLength(600);
  expect(coins).not.toContain('COIN0');
});
