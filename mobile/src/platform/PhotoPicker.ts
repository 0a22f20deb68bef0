/** Widget photos, stored in the app's private files and identified by file name. */
export interface PhotoPicker {
  /** Crops to `aspectRatio` (width / height). Resolves to the file name, or null when cancelled. */
  pickPhoto(aspectRatio: number): Promise<string | null>;
  getPhotoUri(fileName: string): string;
  listPhotos(): Promise<string[]>;
  deletePhoto(fileName: string): Promise<void>;
}
