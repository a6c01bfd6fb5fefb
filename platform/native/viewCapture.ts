import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../viewCapture';

export const viewCapture: ViewCapture = {
  capturePng: (view, { width, height }) =>
    captureRef(view, {
      format: 'png',
      result: 'data-uri',
      width,
      height,
      // The default unit is points on iOS and pixels on Android.
      sizeUnit: 'px',
    }),
};
