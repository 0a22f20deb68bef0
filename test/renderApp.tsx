import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MainRoot from '../mobile/src/app/MainRoot';
import RootProviders from '../mobile/src/app/RootProviders';
import type { TestApp } from './TestApp';

/** Runs due timers and promises inside `act`. Requires `jest.useFakeTimers()`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses a control and runs the work that it starts. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

async function renderResumed(app: TestApp, element) {
  app.device.activityMonitor.setResumedActivity('main');
  render(element);
  await advanceTime();
  await advanceTime();
}

/** Renders the whole main activity. */
export function renderApp(app: TestApp) {
  return renderResumed(app, <MainRoot runtime={app.runtime} />);
}

/** Renders `element` inside the app's providers, without a navigator. */
export function renderWithProviders(app: TestApp, element) {
  return renderResumed(
    app,
    <RootProviders runtime={app.runtime} activity="main">
      {element}
    </RootProviders>,
  );
}
