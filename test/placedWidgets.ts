import { isVisibleAt } from '../mobile/src/domain/displayList';
import type { WidgetConfig } from '../mobile/src/domain/widgetConfig';
import { upsertWidgetConfig } from '../mobile/src/store/widgets/widgetsSlice';
import { waitForWidgetDraws } from '../mobile/src/tasks/widgets/drawWidgets';
import { buildDraftConfig, createWidgetDraft } from '../mobile/src/widgets/widgetDrafts';
import type { TestApp } from './TestApp';

/** Places and configures a widget (default: standard, BTC/USDT on Binance). Returns its id. */
export async function placeConfiguredWidget(app: TestApp, overrides: Partial<WidgetConfig> = {}) {
  const { style = 'standard', exchange = 'binance' } = overrides;
  const draft = createWidgetDraft(style, app.device.widgetHost.addWidget(style));
  const config = buildDraftConfig(
    { ...draft, ...overrides, appearance: { ...draft.appearance, ...overrides.appearance } },
    { exchange, symbols: [...app.markets[exchange].tickers.values()] },
  );
  await app.saveChange(upsertWidgetConfig(config));
  await app.store.dispatch(waitForWidgetDraws());
  return draft.widgetId;
}

/** Returns the commands that the home screen draws for `widgetId` at the current time. */
export function listVisibleCommands(app: TestApp, widgetId: number) {
  const { commands } = app.device.widgetHost.records[widgetId].portrait;
  return commands.filter(command => isVisibleAt(command, Date.now()));
}

export function getWidgetText(app: TestApp, widgetId: number) {
  return listVisibleCommands(app, widgetId)
    .flatMap(command => command.text ?? [])
    .join(' ');
}

export function getWidgetLabel(app: TestApp, widgetId: number) {
  const { accessibilityLabels } = app.device.widgetHost.records[widgetId].portrait;
  return accessibilityLabels.find(label => isVisibleAt(label, Date.now())).text;
}
