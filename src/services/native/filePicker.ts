import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';
import type {FilePicker} from '../types';

const LOCAL_FILE_NAME = 'import.ics';

async function pickDocument() {
  try {
    // There is no type filter, because Android providers often report .ics files as binary data.
    const [document] = await pick();
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const filePicker: FilePicker = {
  async pickCalendar() {
    const document = await pickDocument();
    if (!document) {
      return null;
    }
    // The file is uploaded twice, for the preview and the import, and may be in cloud storage.
    const [copy] = await keepLocalCopy({
      files: [{uri: document.uri, fileName: LOCAL_FILE_NAME}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return {
      name: document.name ?? LOCAL_FILE_NAME,
      byteCount: document.size ?? undefined,
      contentType: 'text/calendar',
      body: {uri: copy.localUri},
    };
  },
};
