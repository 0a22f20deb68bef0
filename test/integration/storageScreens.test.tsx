import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp, renderWithProviders } from '../renderApp';
import { startTestApp } from '../TestApp';

jest.useFakeTimers();

test('names the value that could not be read', async () => {
  const app = await startTestApp();
  app.device.storage.values['user:alerts'] = '{';
  await app.startProcess();

  await renderApp(app);

  expect(screen.getByText(/kept a copy on this device and reset: alerts/)).toBeOnTheScreen();
});

test('asks for an update when the data is from a newer version', async () => {
  const app = await startTestApp();
  app.device.storage.values['user:alerts'] = '{"version":2}';
  app.createRuntime();

  await renderApp(app);

  expect(screen.getByText('Update Goldwick')).toBeOnTheScreen();
});

test('opens on a retry after a failed read', async () => {
  const app = await startTestApp();
  app.device.storage.isReadFailing = true;
  app.createRuntime();
  await renderApp(app);
  app.device.storage.isReadFailing = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime();
  await advanceTime();

  expect(screen.getByRole('tab', { name: 'Market' })).toBeOnTheScreen();
});

test('shows a failure screen when rendering throws', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  function ThrowingComponent() {
    throw new Error('Simulated render failure');
  }

  await renderWithProviders(await startTestApp(), <ThrowingComponent />);

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
