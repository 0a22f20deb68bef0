import { advanceProgress, type ProgressByArmingKey } from '../../store/alerts/alertProgressSlice';
import { recordCrossings, type DetectionsByArmingKey } from '../../store/alerts/alertsSlice';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk } from '../../store/types';

export type Evaluation = { detections: DetectionsByArmingKey; progress: ProgressByArmingKey };

/** Writes user data only when a target was reached. */
export function saveEvaluation({ detections, progress }: Evaluation): AppThunk<Promise<void>> {
  return async dispatch => {
    if (Object.keys(progress).length > 0) {
      dispatch(advanceProgress(progress));
    }
    if (Object.keys(detections).length > 0) {
      await dispatch(saveChange(recordCrossings(detections)));
    }
  };
}
