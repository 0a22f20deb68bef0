import type { WidgetStyle } from '../../mobile/src/domain/widgetConfig';
import { hasRequiredPairs } from '../../mobile/src/domain/widgets/widgetStyles';
import { selectDefaultExchange } from '../../mobile/src/store/core/selectors';
import type { AppStore } from '../../mobile/src/store/types';
import { loadSymbolsOrCached } from '../../mobile/src/tasks/refresh/symbolLists';
import { saveWidget } from '../../mobile/src/tasks/widgets/widgetLifecycle';
import { buildDraftConfig, createWidgetDraft } from '../../mobile/src/widgets/widgetDrafts';
import type { SimulatedDevice } from '../device/SimulatedDevice';

const SAMPLE_STYLES: WidgetStyle[] = ['standard', 'wallet', 'large', 'multiCoin', 'portfolioPro'];

/** Places widgets with their default configs. */
export default async function seedWidgets(
  { dispatch, getState }: AppStore,
  device: SimulatedDevice,
): Promise<void> {
  const exchange = selectDefaultExchange(getState());
  const symbols = await dispatch(loadSymbolsOrCached(exchange));
  for (const style of SAMPLE_STYLES) {
    const draft = createWidgetDraft(style, device.widgetHost.addWidget(style));
    const config = buildDraftConfig(draft, { exchange, symbols });
    if (hasRequiredPairs(config)) {
      await dispatch(saveWidget(config));
    }
  }
}
