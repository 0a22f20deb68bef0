import type { WidgetConfig } from '../../domain/widgetConfig';
import type { AppThunk } from '../../store/types';
import { selectWidgetConfigs } from '../../store/widgets/selectors';
import { storeMissingPhotos } from '../../store/widgets/widgetSessionSlice';

function listPhotoFileNames(configs: WidgetConfig[]): string[] {
  return configs.flatMap(config => config.appearance.photoFileName ?? []);
}

/** Never rejects: a widget is drawn even when its photo cannot be checked. */
export function detectMissingPhotos(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { photoPicker, logger }) => {
    const usedFileNames = listPhotoFileNames(selectWidgetConfigs(getState()));
    if (usedFileNames.length === 0) {
      return;
    }
    try {
      const storedFileNames = await photoPicker.listPhotos();
      dispatch(storeMissingPhotos(usedFileNames.filter(name => !storedFileNames.includes(name))));
    } catch (error) {
      logger.logError('listPhotos failed', error);
    }
  };
}

/**
 * Deletes the photos that no config refers to. Does nothing while a configurator is open, because
 * the picker writes its file before any draft knows the name. Closing a configurator runs it again.
 */
export function deleteUnusedPhotos(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { photoPicker }) => {
    const storedFileNames = await photoPicker.listPhotos();
    const { widgets, widgetSession } = getState();
    if (widgetSession.openDraftCount > 0) {
      return;
    }
    const orphanedConfigs = widgets.orphans.map(orphan => orphan.config);
    const usedFileNames = listPhotoFileNames([...widgets.configs, ...orphanedConfigs]);
    await Promise.all(
      storedFileNames
        .filter(fileName => !usedFileNames.includes(fileName))
        .map(fileName => photoPicker.deletePhoto(fileName)),
    );
  };
}
