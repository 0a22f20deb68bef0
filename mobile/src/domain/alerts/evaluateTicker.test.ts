import { HOUR_MS } from '@goldwick/market-data';
import { buildPriceAlert } from '../../../../test/fixtures/alerts';
import { buildPair } from '../../../../test/fixtures/pairs';
import { getInitialProgress } from './alertProgress';
import { evaluateTicker } from './evaluateTicker';

test.each([
  [{ lastPrice: 70_000 }, 'reached'],
  [{ lastPrice: 70_000, high24h: 69_990 }, 'reached'],
  [{ high24h: 69_999.99 }, 'outsideRange'],
  [{ high24h: 70_000 }, 'needsCandles'],
  [{ high24h: null }, 'needsCandles'],
  [{ high24h: 69_950, isRangeApproximate: true }, 'needsCandles'],
  [{ high24h: 69_950, exchangeTime: 24 * HOUR_MS }, 'needsCandles'],
])('evaluates ticker %j against above 70,000 as %s', (tickerOverrides, expectedKind) => {
  const alert = buildPriceAlert({ armedAt: 0 });
  const ticker = buildPair({ exchangeTime: HOUR_MS, ...tickerOverrides });

  const evaluation = evaluateTicker({ alert, progress: getInitialProgress(alert) }, ticker);

  expect(evaluation.kind).toBe(expectedKind);
});
