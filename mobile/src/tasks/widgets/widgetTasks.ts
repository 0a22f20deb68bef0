import type { BackgroundEvent } from '../../platform/backgroundEvent';
import type { AppThunk } from '../../store/types';
import { selectWidgetConfigs } from '../../store/widgets/selectors';
import type { FeatureTasks } from '../core/FeatureTasks';
import { waitForWidgetDraws } from './drawWidgets';
import { handleWidgetTap } from './handleWidgetTap';
import { selectWidgetPriceRequest } from './refreshWidgetData';
import { drawPortfolioWidgets, updatePriceWidgets } from './widgetCycle';
import { deleteWidgets, reconcileWidgets, restoreWidgets } from './widgetLifecycle';
import { registerWidgetListeners } from './widgetListeners';

function handleBackgroundEvent(event: BackgroundEvent): AppThunk<Promise<void>> {
  switch (event.type) {
    case 'widgetTap':
      return handleWidgetTap(event.widgetId, event.command);
    case 'widgetsDeleted':
      return deleteWidgets(event.widgetIds);
    case 'widgetsRestored':
      return restoreWidgets(event.oldWidgetIds, event.newWidgetIds);
    case 'widgetsChanged':
    case 'systemChanged':
      return reconcileWidgets();
    default:
      return async () => {};
  }
}

export const widgetTasks: FeatureTasks = {
  initialize: registerWidgetListeners,
  selectHasBackgroundWork: state => selectWidgetConfigs(state).length > 0,
  selectPriceRequest: state => selectWidgetPriceRequest(state, selectWidgetConfigs(state)),
  fetchCycleData: updatePriceWidgets,
  finishCycle: drawPortfolioWidgets,
  handleAppResume: reconcileWidgets,
  handleBackgroundEvent,
  finishBackgroundEvent: waitForWidgetDraws,
};
