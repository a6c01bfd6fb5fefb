import type { PlatformAdapters } from '../../platform/adapters';
import { backgroundFetch } from './backgroundFetch';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { haptics } from './haptics';
import { imageResizer } from './imageResizer';
import { keychain } from './keychain';
import { links } from './links';
import { localNotifications } from './localNotifications';
import { networkStatus } from './networkStatus';
import { permissions } from './permissions';
import { documentPicker, imagePicker } from './pickers';
import { shareSheet } from './shareSheet';
import { splashScreen } from './splashScreen';
import { storage } from './storage';
import { textRecognizer } from './textRecognizer';
import { viewCapture } from './viewCapture';

export const standInAdapters: PlatformAdapters = {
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
  networkStatus,
  permissions,
  shareSheet,
  splashScreen,
  storage,
  textRecognizer,
  viewCapture,
};
