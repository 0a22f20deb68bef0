import type { WidgetCommand } from '../../domain/displayList';
import { updateSettings } from '../../store/core/settingsSlice';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk } from '../../store/types';
import { cycleWidgetTimeframe, flipWidgetPage } from '../../store/widgets/widgetsSlice';

/** Queued, so that the second of two quick taps reads the result of the first. */
function togglePrivacyMode(): AppThunk<Promise<void>> {
  return (dispatch, getState, { taskCoordinator }) =>
    taskCoordinator.runExclusive('togglePrivacyMode', () =>
      dispatch(saveChange(updateSettings({ privacyMode: !getState().settings.privacyMode }))),
    );
}

/**
 * Saves the change of a tap; a store listener then draws it from the cache. Android gives the task
 * about 10 s, so it sends no request and leaves fetching to one-time work.
 */
export function handleWidgetTap(widgetId: number, command: WidgetCommand): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { scheduler }) => {
    switch (command) {
      case 'cycleTimeframe':
        await dispatch(saveChange(cycleWidgetTimeframe(widgetId)));
        return scheduler.enqueueRefresh();
      case 'flipPage':
        return dispatch(saveChange(flipWidgetPage(widgetId)));
      case 'togglePrivacy':
        return dispatch(togglePrivacyMode());
      case 'refresh':
        return scheduler.enqueueRefresh();
    }
  };
}
