import {launchImageLibrary} from 'react-native-image-picker';
import type {PhotoPicker} from '../types';

const MAX_DIMENSION = 2560;

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    // Unless these options make it re-encode, the library labels HEIC data as JPEG.
    const {assets, errorCode, errorMessage} = await launchImageLibrary({
      mediaType: 'photo',
      quality: 0.9,
      maxWidth: MAX_DIMENSION,
      maxHeight: MAX_DIMENSION,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`);
    }
    const {uri, fileName: name = 'photo.jpg', type = 'image/jpeg', fileSize} = assets?.[0] ?? {};
    if (!uri) {
      return null;
    }
    const body = new FormData();
    body.append('file', {uri, name, type});
    return {name, byteCount: fileSize, contentType: 'multipart/form-data', body, previewUri: uri};
  },
};
