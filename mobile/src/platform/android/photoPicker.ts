import ImageCropPicker from 'react-native-image-crop-picker';
import { palette } from '../../theme';
import type { PhotoPicker } from '../PhotoPicker';
import { hasErrorCode } from './hasErrorCode';
import NativeFiles from './specs/NativeFiles';

const LONGER_SIDE_PX = 1080;

/** Resolves to the cropped file's URI, or to null when the user cancels. */
async function cropGalleryPhoto(aspectRatio: number): Promise<string | null> {
  try {
    const image = await ImageCropPicker.openPicker({
      mediaType: 'photo',
      cropping: true,
      width: Math.round(LONGER_SIDE_PX * Math.min(1, aspectRatio)),
      height: Math.round(LONGER_SIDE_PX / Math.max(1, aspectRatio)),
      cropperActiveWidgetColor: palette.accent,
      cropperToolbarColor: palette.background,
      cropperToolbarWidgetColor: palette.textPrimary,
      cropperStatusBarLight: false,
      cropperNavigationBarLight: false,
    });
    return image.path;
  } catch (error) {
    if (hasErrorCode(error, 'E_PICKER_CANCELLED')) {
      return null;
    }
    throw error;
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(aspectRatio) {
    const fileUri = await cropGalleryPhoto(aspectRatio);
    return fileUri === null ? null : NativeFiles.importPhoto(fileUri);
  },
  getPhotoUri: fileName => NativeFiles.getPhotoUri(fileName),
  listPhotos: () => NativeFiles.listPhotos(),
  deletePhoto: fileName => NativeFiles.deletePhoto(fileName),
};
