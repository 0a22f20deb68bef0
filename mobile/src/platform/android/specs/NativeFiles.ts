import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Moves the file into the app's private files. Resolves to its new file name. */
  importPhoto(fileUri: string): Promise<string>;
  getPhotoUri(fileName: string): string;
  listPhotos(): Promise<string[]>;
  deletePhoto(fileName: string): Promise<void>;
  /** Both resolve to a `file://` URI that react-native-share can serve. */
  writeSharedText(fileName: string, text: string): Promise<string>;
  writeSharedBytes(fileName: string, base64: string): Promise<string>;
  /** Resolves to null when the document is larger than `maxBytes`. */
  readDocument(contentUri: string, maxBytes: number): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('GoldwickFiles');
