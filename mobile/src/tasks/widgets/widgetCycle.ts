import { hasElapsed } from '@goldwick/market-data';
import { AGGRESSIVE_INTERVAL_MS } from '../../domain/settings';
import type { WidgetConfig } from '../../domain/widgetConfig';
import { isPortfolioStyle } from '../../domain/widgets/widgetStyles';
import type { AppThunk, RootState } from '../../store/types';
import { selectWidgetConfigs } from '../../store/widgets/selectors';
import { recordCycleDraw } from '../../store/widgets/widgetSessionSlice';
import type { CycleContext } from '../core/FeatureTasks';
import { runIsolated } from '../core/runIsolated';
import { drawWidgets } from './drawWidgets';
import { refreshWidgetData } from './refreshWidgetData';

/** A draw is skipped only while an activity is resumed, because leaving it draws every widget. */
function selectIsDrawDue(state: RootState, widgetId: number, context: CycleContext): boolean {
  if (context.isManual || state.session.resumedActivity === null) {
    return true;
  }
  const lastDrawTime = state.widgetSession.cycleDrawTimes[widgetId] ?? null;
  return hasElapsed(lastDrawTime, AGGRESSIVE_INTERVAL_MS, context.startedAt);
}

function drawDueWidgets(configs: WidgetConfig[], context: CycleContext): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const widgetIds = configs
      .map(config => config.widgetId)
      .filter(widgetId => selectIsDrawDue(getState(), widgetId, context));
    dispatch(recordCycleDraw({ widgetIds, startedAt: context.startedAt }));
    return dispatch(drawWidgets(widgetIds));
  };
}

/** A converted price also waits for its rate, which can come from another server. */
function groupByDataSource(configs: WidgetConfig[]): WidgetConfig[][] {
  const groups = new Map<string, WidgetConfig[]>();
  for (const config of configs) {
    const key = `${config.exchange}:${config.baseCurrency}`;
    groups.set(key, [...(groups.get(key) ?? []), config]);
  }
  return [...groups.values()];
}

function updateWidgetGroup(
  configs: WidgetConfig[],
  context: CycleContext,
): AppThunk<Promise<void>> {
  return async dispatch => {
    // The cycle has already started the ticker requests, so this call joins them.
    await dispatch(refreshWidgetData(configs, context));
    await dispatch(drawDueWidgets(configs, context));
  };
}

/** Draws each price widget once, as soon as its own responses have arrived. */
export function updatePriceWidgets(context: CycleContext): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const configs = selectWidgetConfigs(getState()).filter(({ style }) => !isPortfolioStyle(style));
    return dispatch(
      runIsolated(groupByDataSource(configs).map(group => updateWidgetGroup(group, context))),
    );
  };
}

/** A total can depend on every exchange, so these widgets are drawn at the end of the cycle. */
export function drawPortfolioWidgets(context: CycleContext): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const configs = selectWidgetConfigs(getState()).filter(({ style }) => isPortfolioStyle(style));
    return dispatch(drawDueWidgets(configs, context));
  };
}
