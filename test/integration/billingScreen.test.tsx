import { screen } from '@testing-library/react-native';
import { FakeBilling } from '../FakeBilling';
import { renderSettingsScreen } from '../renderSettingsScreen';
import { startTestApp } from '../TestApp';
import { pressControl } from '../renderApp';

jest.useFakeTimers();

async function renderRemoveAds(storeResponse = 'purchased') {
  const billing = Object.assign(new FakeBilling(), { storeResponse });
  await renderSettingsScreen(await startTestApp({ billing }), 'RemoveAds');
  return billing;
}

test.each([
  ['purchased', /Purchase complete/],
  ['cancelled', /Purchase cancelled/],
  ['refused', /The store declined the payment/],
  ['unreachable', /Can’t reach the store/],
])('explains the store response %s', async (storeResponse, expectedText) => {
  await renderRemoveAds(storeResponse);

  await pressControl('Continue to purchase');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a retry completes the purchase once the store is reachable', async () => {
  const billing = await renderRemoveAds('unreachable');
  await pressControl('Continue to purchase');
  billing.storeResponse = 'purchased';

  await pressControl('Try again');

  expect(screen.getByRole('heading', { name: 'You’re ad-free' })).toBeOnTheScreen();
});

test('retrying a restore does not start a purchase', async () => {
  const billing = await renderRemoveAds('unreachable');
  await pressControl('Restore purchase');
  billing.storeResponse = 'purchased';

  await pressControl('Try again');

  expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
});

test('disables the purchase button while the store responds', async () => {
  const billing = await renderRemoveAds();
  jest.spyOn(billing, 'purchase').mockReturnValue(new Promise(() => {}));

  await pressControl('Continue to purchase');

  expect(screen.getByRole('button', { name: 'Continue to purchase' })).toBeDisabled();
});

test('the More tab restores a purchase', async () => {
  const billing = new FakeBilling();
  await renderSettingsScreen(await startTestApp({ billing }), 'More');
  billing.isProductOwned = true;

  await pressControl('Restore purchase');

  expect(screen.getByRole('button', { name: 'You’re ad-free' })).toBeOnTheScreen();
});

test('a build without billing offers neither purchase nor restore', async () => {
  await renderSettingsScreen(await startTestApp({ billing: null }), 'More');

  expect(screen.queryByText(/Remove ads|Restore purchase/)).toBeNull();
});
