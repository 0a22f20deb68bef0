import { errorCodes, pick } from '@react-native-documents/picker';
import type { DocumentPicker } from '../DocumentPicker';
import { hasErrorCode } from './hasErrorCode';
import NativeFiles from './specs/NativeFiles';

export const documentPicker: DocumentPicker = {
  async pickTextDocument(maxBytes) {
    try {
      // Any type is offered, because providers disagree on the MIME type of a .json file.
      const [document] = await pick();
      const text = await NativeFiles.readDocument(document.uri, maxBytes);
      return text === null ? { status: 'tooLarge' } : { status: 'picked', text };
    } catch (error) {
      if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
        return { status: 'cancelled' };
      }
      throw error;
    }
  },
};
