import { act } from '@testing-library/react-native';
import { Profiler } from 'react';
import { buildPairRef } from '../../../../test/fixtures/pairs';
import { renderWithProviders } from '../../../../test/renderApp';
import { startTestApp } from '../../../../test/TestApp';
import { runRefreshCycle } from '../../tasks/refresh/runRefreshCycle';
import WatchlistRow from './WatchlistRow';

jest.useFakeTimers();

test('a poll renders only the row whose price changed', async () => {
  const app = await startTestApp();
  const pairs = ['BTC', 'ETH', 'SOL'].map(base => buildPairRef({ base }));
  const onRender = jest.fn();
  await app.store.dispatch(runRefreshCycle({ pairs }));
  await renderWithProviders(
    app,
    pairs.map(pair => (
      <Profiler key={pair.base} id={pair.base} onRender={onRender}>
        <WatchlistRow pair={pair} onPress={jest.fn()} />
      </Profiler>
    )),
  );
  onRender.mockClear();
  app.markets.binance.setTicker({ base: 'ETH', lastPrice: 3001 });

  await act(() => app.store.dispatch(runRefreshCycle({ pairs })));

  expect(onRender.mock.calls.map(([id]) => id)).toEqual(['ETH']);
});
