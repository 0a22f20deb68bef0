import { fireEvent, screen } from '@testing-library/react-native';
import { placeConfiguredWidget } from '../placedWidgets';
import { advanceTime, renderApp } from '../renderApp';
import { startTestApp } from '../TestApp';

jest.useFakeTimers();

const PROMO_TITLE = 'Prices on your home screen';

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  await advanceTime();
}

async function openGallery() {
  const app = await startTestApp();
  await renderApp(app);
  await pressControl('button', PROMO_TITLE);
  return app;
}

describe('the card on Market', () => {
  test('stays dismissed in a new process', async () => {
    const app = await startTestApp();
    await renderApp(app);
    await pressControl('button', 'Dismiss');
    screen.unmount();

    await app.startProcess();
    await renderApp(app);

    expect(screen.queryByText(PROMO_TITLE)).toBeNull();
  });

  test.each([
    ['once a widget exists', app => placeConfiguredWidget(app)],
    ['on TV', app => Object.assign(app.device, { isTv: true })],
  ])('is hidden %s', async (_case, arrangeApp) => {
    const app = await startTestApp();
    await arrangeApp(app);

    await renderApp(app);

    expect(screen.queryByText(PROMO_TITLE)).toBeNull();
  });
});

test('a pinned widget opens in the editor with its style', async () => {
  await openGallery();

  await pressControl('button', 'Add to home screen: Glass');

  expect(screen.getByText('Glass widget')).toBeOnTheScreen();
});

test('a saved widget is listed with its pair and exchange', async () => {
  await openGallery();
  await pressControl('button', 'Add to home screen: Standard');
  await pressControl('radio', 'OKX');

  await pressControl('button', 'Save widget');

  expect(screen.getByText('BTC/USDT · OKX')).toBeOnTheScreen();
});

test('the editor asks before it discards a change', async () => {
  await openGallery();
  await pressControl('button', 'Add to home screen: Standard');
  await pressControl('radio', 'OKX');

  await pressControl('button', 'Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a launcher that cannot pin gets instructions', async () => {
  const app = await openGallery();
  app.device.widgetHost.canPin = false;

  await pressControl('button', 'Add to home screen: Glass');

  expect(screen.getByText('Drag “Glass” to where you want it.')).toBeOnTheScreen();
});
