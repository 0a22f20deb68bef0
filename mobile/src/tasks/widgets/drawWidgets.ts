import type { DisplayList, SizeDp, WidgetRecord } from '../../domain/displayList';
import type { PlacedWidget } from '../../platform/WidgetHost';
import { selectLocalization } from '../../store/core/selectors';
import type { AppThunk, RootState } from '../../store/types';
import { selectDisplayedConfig } from '../../store/widgets/selectors';
import { selectWidgetData } from '../../store/widgets/selectWidgetData';
import { storePlacedWidgets } from '../../store/widgets/widgetSessionSlice';
import { buildSetupDisplayList } from '../../widgets/buildSetupDisplayList';
import { buildWidgetDisplayList } from '../../widgets/buildWidgetDisplayList';
import { detectMissingPhotos } from './widgetPhotos';

const DRAW_QUEUE_KEY = 'drawWidgets';

/** Reads the launcher's widgets, and which of their photos are missing, into the store. */
export function loadPlacedWidgets(): AppThunk<Promise<PlacedWidget[]>> {
  return async (dispatch, _getState, { widgetHost }) => {
    await dispatch(detectMissingPhotos());
    const placedWidgets = await widgetHost.listPlacedWidgets();
    dispatch(storePlacedWidgets(placedWidgets));
    return placedWidgets;
  };
}

function buildBothOrientations(
  { portraitSize, landscapeSize }: PlacedWidget,
  buildDisplayList: (size: SizeDp) => DisplayList,
): WidgetRecord {
  return { portrait: buildDisplayList(portraitSize), landscape: buildDisplayList(landscapeSize) };
}

function buildWidgetRecord(state: RootState, widget: PlacedWidget): WidgetRecord {
  const config = selectDisplayedConfig(state, widget.widgetId);
  if (!config) {
    const localization = selectLocalization(state);
    return buildBothOrientations(widget, size => buildSetupDisplayList(localization, size));
  }
  const data = selectWidgetData(state, config, Date.now());
  return buildBothOrientations(widget, size => buildWidgetDisplayList(config, data, size));
}

/**
 * Draws the placed widgets of `widgetIds` (default: all) from the store, without any request.
 * Calls run in order and read the state last, so an older record never replaces a newer one.
 */
export function drawWidgets(widgetIds?: number[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { taskCoordinator, widgetHost }) => {
    if (widgetIds?.length === 0) {
      return;
    }
    await taskCoordinator.runExclusive(DRAW_QUEUE_KEY, async () => {
      const placedWidgets = await dispatch(loadPlacedWidgets());
      const records = placedWidgets
        .filter(({ widgetId }) => !widgetIds || widgetIds.includes(widgetId))
        .map(widget => ({
          widgetId: widget.widgetId,
          record: buildWidgetRecord(getState(), widget),
        }));
      if (records.length > 0) {
        await widgetHost.publishRecords(records);
      }
    });
  };
}

/** Resolves when every draw started so far has settled, those of store listeners included. */
export function waitForWidgetDraws(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { taskCoordinator }) =>
    taskCoordinator.runExclusive(DRAW_QUEUE_KEY, async () => {});
}
