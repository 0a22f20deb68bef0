import type { DocumentPicker } from '../../../mobile/src/platform/DocumentPicker';

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserDocumentPicker: DocumentPicker = {
  async pickTextDocument(maxBytes) {
    const file = await chooseFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    return file.size > maxBytes
      ? { status: 'tooLarge' }
      : { status: 'picked', text: await file.text() };
  },
};
