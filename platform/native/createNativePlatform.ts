import type { PlatformAdapters } from '../adapters';
import { backgroundFetch } from './backgroundFetch';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { imageResizer } from './imageResizer';
import { keychain } from './keychain';
import { storage } from './keyValueStorage';
import { links } from './links';
import { localNotifications } from './localNotifications';
import { createNetworkStatus } from './networkStatus';
import { permissions } from './permissions';
import { shareSheet } from './shareSheet';
import { splashScreen } from './splashScreen';
import { textRecognizer } from './textRecognizer';
import { viewCapture } from './viewCapture';

export function createNativePlatform(): PlatformAdapters {
  return {
    backgroundFetch,
    DatePicker,
    documentPicker,
    files,
    haptics,
    imagePicker,
    imageResizer,
    keychain,
    links,
    localNotifications,
    networkStatus: createNetworkStatus(),
    permissions,
    shareSheet,
    splashScreen,
    storage,
    textRecognizer,
    viewCapture,
  };
}
