import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { ImagePicker, ImagePickerResult } from '../imagePicker';
import { permissions } from './permissions';

// A size limit and a quality below 1 make iOS redraw the image upright, as a JPEG.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

const STATUS_BY_ERROR_CODE = {
  camera_unavailable: 'unavailable',
  permission: 'denied',
  others: 'failed',
} as const;

function toResult(response: ImagePickerResponse): ImagePickerResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  const uri = response.assets?.[0]?.uri;
  return uri
    ? { status: 'picked', uri }
    : { status: STATUS_BY_ERROR_CODE[response.errorCode ?? 'others'] };
}

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    if (source === 'library') {
      return toResult(await launchImageLibrary(PICKER_OPTIONS));
    }
    // Without permission iOS opens a black camera and the picker reports no error.
    const permission = await permissions.requestCamera();
    if (permission !== 'granted') {
      return { status: permission };
    }
    return toResult(await launchCamera(PICKER_OPTIONS));
  },
};
