import { screen } from '@testing-library/react-native';
import { BTC_CHART_LINK, openLink } from '../chartDriver';
import { buildHolding } from '../fixtures/holdings';
import { fillField, pressControl } from '../portfolioDriver';
import { startPortfolioApp } from '../portfolioTestApp';
import { renderApp } from '../renderApp';

jest.useFakeTimers();

let app;

beforeEach(async () => {
  app = await startPortfolioApp([buildHolding()]);
  await renderApp(app);
});

test('a link to a tab closes the screen above the tabs', async () => {
  await pressControl('Edit watchlist');

  await openLink(app, 'goldwick://portfolio');

  expect(screen.getByRole('tab', { name: 'Portfolio' })).toBeSelected();
});

test.each(['goldwick://', 'goldwick://unknown', 'goldwick://%E0%A4%A', 'other://portfolio'])(
  'the link %s is ignored',
  async url => {
    await openLink(app, url);

    expect(screen.getByRole('tab', { name: 'Market' })).toBeSelected();
  },
);

test('a chart link with a malformed escape opens Charts', async () => {
  await openLink(app, 'goldwick://chart?exchange=binance&symbol=%E0%A4%A');

  expect(screen.getByRole('tab', { name: 'Charts' })).toBeSelected();
});

describe('a picker on Market', () => {
  beforeEach(() => pressControl('Search pairs'));

  test('closes on a link to Market', async () => {
    await openLink(app, 'goldwick://market');

    expect(screen.queryByRole('radio', { name: 'OKX' })).not.toBeOnTheScreen();
  });

  test('stays closed after a link to another tab', async () => {
    await openLink(app, BTC_CHART_LINK);

    await pressControl('Market', 'tab');

    expect(screen.queryByRole('radio', { name: 'OKX' })).not.toBeOnTheScreen();
  });
});

describe('a holding with unsaved changes', () => {
  beforeEach(async () => {
    await pressControl('Portfolio', 'tab');
    await pressControl(/1 BTC/);
    await fillField('Amount', '2.5');
  });

  test('keeps its input when the user declines to follow a link', async () => {
    await openLink(app, BTC_CHART_LINK);

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2.5');
  });

  test('closes when the user discards it to follow a link', async () => {
    await openLink(app, BTC_CHART_LINK);

    await pressControl('Discard');

    expect(screen.getByRole('tab', { name: 'Charts' })).toBeSelected();
  });

  test('does not fill the form that a link opens for a new holding', async () => {
    await openLink(app, 'goldwick://holding');

    expect(screen.queryByDisplayValue('2.5')).not.toBeOnTheScreen();
  });
});
