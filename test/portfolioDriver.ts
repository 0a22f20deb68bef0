import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from './renderApp';
import type { TestApp } from './TestApp';

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function openPortfolio(app: TestApp) {
  await renderApp(app);
  await pressControl('Portfolio', 'tab');
  return app;
}

/** Opens the form for a new holding of BTC on `exchangeName`. */
export async function openBitcoinForm(exchangeName = 'Binance') {
  await pressControl('Add holding');
  await fillField('Search coins', 'bitcoin');
  await pressControl(/Bitcoin/);
  await pressControl(exchangeName);
}
