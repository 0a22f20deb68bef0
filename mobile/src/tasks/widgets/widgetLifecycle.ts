import { widgetConfigSchema, type WidgetConfig } from '../../domain/widgetConfig';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk } from '../../store/types';
import { selectWidgetConfigs } from '../../store/widgets/selectors';
import {
  deleteWidgetConfigs,
  orphanWidgetConfigs,
  remapWidgetIds,
  upsertWidgetConfig,
} from '../../store/widgets/widgetsSlice';
import { runIsolated } from '../core/runIsolated';
import { drawWidgets, loadPlacedWidgets, waitForWidgetDraws } from './drawWidgets';
import { deleteUnusedPhotos } from './widgetPhotos';

const LIFECYCLE_QUEUE_KEY = 'widgetLifecycle';

/** Resolves once the widget is drawn. Rejects only when `config` could not be stored. */
export function saveWidget(config: WidgetConfig): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { scheduler, logger }) => {
    await dispatch(saveChange(upsertWidgetConfig(widgetConfigSchema.parse(config))));
    await dispatch(waitForWidgetDraws());
    // The preview's requests may still be pending, and Android can end them with the activity.
    await scheduler
      .enqueueRefresh()
      .catch(error => logger.logError('enqueueRefresh failed', error));
  };
}

export function deleteWidgets(widgetIds: number[]): AppThunk<Promise<void>> {
  return (dispatch, _getState, { taskCoordinator, widgetHost }) =>
    taskCoordinator.runExclusive(LIFECYCLE_QUEUE_KEY, async () => {
      await dispatch(loadPlacedWidgets());
      await dispatch(saveChange(deleteWidgetConfigs(widgetIds)));
      // A draw that listed the widget before its deletion would store the record again.
      await dispatch(waitForWidgetDraws());
      await widgetHost.removeRecords(widgetIds);
      await dispatch(deleteUnusedPhotos());
    });
}

export function restoreWidgets(
  oldWidgetIds: number[],
  newWidgetIds: number[],
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { taskCoordinator, widgetHost }) =>
    taskCoordinator.runExclusive(LIFECYCLE_QUEUE_KEY, async () => {
      await dispatch(saveChange(remapWidgetIds({ oldWidgetIds, newWidgetIds, now: Date.now() })));
      await widgetHost.removeRecords(oldWidgetIds);
      await dispatch(drawWidgets());
    });
}

/** Stops refreshing the widgets that left the home screen without a deletion event. */
function orphanUnplacedWidgets(): AppThunk<Promise<void>> {
  return (dispatch, getState, { taskCoordinator, widgetHost }) =>
    taskCoordinator.runExclusive(LIFECYCLE_QUEUE_KEY, async () => {
      // Read first, so that a widget configured while the launcher answers is not counted.
      const configuredIds = selectWidgetConfigs(getState()).map(config => config.widgetId);
      const placedIds = (await dispatch(loadPlacedWidgets())).map(widget => widget.widgetId);
      const widgetIds = configuredIds.filter(widgetId => !placedIds.includes(widgetId));
      await dispatch(saveChange(orphanWidgetConfigs({ widgetIds, now: Date.now() })));
      if (widgetIds.length > 0) {
        await widgetHost.removeRecords(widgetIds);
      }
      await dispatch(deleteUnusedPhotos());
    });
}

/** Brings the configs, records and photos in line with the launcher's widgets. */
export function reconcileWidgets(): AppThunk<Promise<void>> {
  return runIsolated([drawWidgets(), orphanUnplacedWidgets()]);
}
