import type { ChartSettings } from '../../domain/chart/chartSettings';
import { updateChartSettings } from '../../store/charts/chartSettingsSlice';
import { writeCaches } from '../../store/persistence/writeCaches';
import type { AppThunk } from '../../store/types';

/** Applies `changes` at once, and writes them without waiting for the next cache write. */
export function saveChartSettings(changes: Partial<ChartSettings>): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(updateChartSettings(changes));
    return dispatch(writeCaches({ isThrottled: false }));
  };
}
