import { upsertAlert } from '../mobile/src/store/alerts/alertsSlice';
import { pressControl, renderApp } from './renderApp';
import type { TestApp } from './TestApp';

/** Saves `alerts`, renders the app and selects the Alerts tab. */
export async function openAlertsTab(app: TestApp, alerts = []) {
  for (const alert of alerts) {
    await app.saveChange(upsertAlert(alert));
  }
  await renderApp(app);
  await pressControl('Alerts', 'tab');
}
