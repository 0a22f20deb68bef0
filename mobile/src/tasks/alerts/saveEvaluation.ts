import type { TrackedAlert } from '../../domain/alerts/alertProgress';
import { advanceProgress } from '../../store/alerts/alertProgressSlice';
import { recordCrossings, type DetectionsByArmingKey } from '../../store/alerts/alertsSlice';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk } from '../../store/types';

export type Evaluation = { detections: DetectionsByArmingKey; unreachedAlerts: TrackedAlert[] };

/** Writes user data only when a target was reached. */
export function saveEvaluation({
  detections,
  unreachedAlerts,
}: Evaluation): AppThunk<Promise<void>> {
  return async dispatch => {
    if (unreachedAlerts.length > 0) {
      dispatch(advanceProgress(unreachedAlerts));
    }
    if (Object.keys(detections).length > 0) {
      await dispatch(saveChange(recordCrossings(detections)));
    }
  };
}
