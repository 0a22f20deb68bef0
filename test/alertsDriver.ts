import { fireEvent, screen } from '@testing-library/react-native';
import { upsertAlert } from '../mobile/src/store/alerts/alertsSlice';
import { advanceTime, renderApp } from './renderApp';
import type { TestApp } from './TestApp';

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Saves `alerts`, renders the app and selects the Alerts tab. */
export async function openAlertsTab(app: TestApp, alerts = []) {
  for (const alert of alerts) {
    await app.saveChange(upsertAlert(alert));
  }
  await renderApp(app);
  await pressControl('Alerts', 'tab');
}
