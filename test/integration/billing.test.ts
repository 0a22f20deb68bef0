import { purchaseAdFree, restoreAdFree } from '../../mobile/src/tasks/billing/billingTasks';
import { resumeApp } from '../backgroundTestApp';
import { FakeBilling } from '../FakeBilling';
import { startTestApp } from '../TestApp';

jest.useFakeTimers();

async function startAppWithStore() {
  const billing = new FakeBilling();
  return { billing, app: await startTestApp({ billing }) };
}

test.each([
  ['purchased', true],
  ['cancelled', false],
  ['refused', false],
  ['unreachable', false],
] as const)('the store response %s stores adFree %s', async (storeResponse, expected) => {
  const { app, billing } = await startAppWithStore();
  billing.storeResponse = storeResponse;

  await app.store.dispatch(purchaseAdFree());
  await app.startProcess();

  expect(app.state.settings.adFree).toBe(expected);
});

test('an unreachable store never revokes adFree', async () => {
  const { app, billing } = await startAppWithStore();
  await app.store.dispatch(purchaseAdFree());
  billing.storeResponse = 'unreachable';

  await resumeApp(app);
  await app.store.dispatch(restoreAdFree());

  expect(app.state.settings.adFree).toBe(true);
});

test('a build without billing never revokes adFree', async () => {
  const app = await startTestApp();
  await app.saveSettings({ adFree: true });

  await resumeApp(app);

  expect(app.state.settings.adFree).toBe(true);
});

test('a refund revokes adFree at the next resume', async () => {
  const { app, billing } = await startAppWithStore();
  await app.store.dispatch(purchaseAdFree());
  billing.isProductOwned = false;

  await resumeApp(app);

  expect(app.state.settings.adFree).toBe(false);
});

test('a purchase that could not be saved applies at the next resume', async () => {
  const { app } = await startAppWithStore();
  app.device.storage.isWriteFailing = true;
  await expect(app.store.dispatch(purchaseAdFree())).rejects.toThrow('write failure');
  app.device.storage.isWriteFailing = false;

  await resumeApp(app);

  expect(app.state.settings.adFree).toBe(true);
});

test('a slow ownership check does not undo a purchase', async () => {
  const { app, billing } = await startAppWithStore();
  jest
    .spyOn(billing, 'isOwned')
    .mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 1000, false)));
  await resumeApp(app);

  void app.store.dispatch(purchaseAdFree());
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.state.settings.adFree).toBe(true);
});
