import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../documentPicker';

async function openPicker(): Promise<DocumentPickerResponse | null> {
  try {
    // No type filter: storage providers label CSV, TSV and iCalendar files
    // inconsistently, and the server detects the format from the content.
    const [document] = await pick();
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const document = await openPicker();
    if (document === null) {
      return null;
    }
    const name = document.name ?? 'document';
    // Access to the picked URI can end before the user confirms the import.
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: name }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`Copying ${name} failed: ${copy.copyError}`);
    }
    return {
      uri: copy.localUri,
      name,
      mimeType: document.type ?? 'application/octet-stream',
      byteCount: document.size,
    };
  },
};
