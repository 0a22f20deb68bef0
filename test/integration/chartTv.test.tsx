import { screen } from '@testing-library/react-native';
import { pressControl, renderChart, startChartApp } from '../chartDriver';
import type { TestApp } from '../TestApp';

let app: TestApp;

beforeEach(async () => {
  app = await startChartApp();
  app.device.isTv = true;
  await renderChart(app);
});

/** Android lets the D-pad focus each `accessible` view, and only a pressable one has a focus ring. */
function countFocusStopsWithoutRing() {
  return screen.root.findAll(
    ({ type, props }) => type === 'View' && props.accessible && !props.onClick,
  ).length;
}

test('the D-pad skips the statistics and the figures of the crosshair', async () => {
  await pressControl('button', 'Show crosshair');

  expect(countFocusStopsWithoutRing()).toBe(0);
});

test('the D-pad skips the skeleton', async () => {
  app.markets.binance.responseDelay = new Promise(resolve => setTimeout(resolve, 2000));

  await pressControl('tab', '4 hours');

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(countFocusStopsWithoutRing()).toBe(0);
});
