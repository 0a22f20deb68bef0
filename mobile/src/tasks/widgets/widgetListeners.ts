import type { AppThunk, RootState, StartAppListening } from '../../store/types';
import { selectWidgetConfigs } from '../../store/widgets/selectors';
import { drawWidgets } from './drawWidgets';

/** The user's choices, other than a widget's config, that change what widgets show. */
function selectSharedInputs({ settings, session, holdings }: RootState): unknown[] {
  return [
    settings.language,
    session.deviceLocale,
    settings.privacyMode,
    settings.baseCurrency,
    settings.refreshMode,
    settings.classicIntervalMin,
    settings.quietHours,
    holdings,
  ];
}

function hasSharedInputChanged(state: RootState, previousState: RootState): boolean {
  const previousInputs = selectSharedInputs(previousState);
  return selectSharedInputs(state).some((input, index) => input !== previousInputs[index]);
}

function hasActivityPaused(state: RootState, previousState: RootState): boolean {
  return previousState.session.resumedActivity !== null && state.session.resumedActivity === null;
}

/** Draws at once after a change by the user, and on leaving the app, whose prices are newer. */
export function registerWidgetListeners(startListening: StartAppListening): AppThunk {
  return dispatch => {
    startListening({
      predicate: (_action, state, previousState) =>
        hasSharedInputChanged(state, previousState) || hasActivityPaused(state, previousState),
      effect: () => dispatch(drawWidgets()),
    });
    startListening({
      predicate: (_action, state, previousState) =>
        selectWidgetConfigs(state) !== selectWidgetConfigs(previousState),
      effect: (_action, { getState, getOriginalState }) => {
        const previousConfigs = selectWidgetConfigs(getOriginalState());
        const changedConfigs = selectWidgetConfigs(getState()).filter(
          config => !previousConfigs.includes(config),
        );
        return dispatch(drawWidgets(changedConfigs.map(config => config.widgetId)));
      },
    });
  };
}
