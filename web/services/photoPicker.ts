import type {PhotoPicker} from '../../src/services/types';
import {selectFile} from './selectFile';

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    // Safari converts HEIC to JPEG when the accepted types exclude it.
    const file = await selectFile('image/jpeg,image/png,image/webp');
    if (!file) {
      return null;
    }
    const body = new FormData();
    body.append('file', file);
    return {
      name: file.name,
      byteCount: file.size,
      contentType: 'multipart/form-data',
      body,
      previewUri: URL.createObjectURL(file),
    };
  },
};
