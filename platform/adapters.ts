import type { BackgroundFetch } from './backgroundFetch';
import type { DatePicker } from './datePicker';
import type { DocumentPicker } from './documentPicker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { ImagePicker } from './imagePicker';
import type { ImageResizer } from './imageResizer';
import type { Keychain } from './keychain';
import type { KeyValueStorage } from './keyValueStorage';
import type { Links } from './links';
import type { LocalNotifications } from './localNotifications';
import type { NetworkStatus } from './networkStatus';
import type { Permissions } from './permissions';
import type { ShareSheet } from './shareSheet';
import type { SplashScreen } from './splashScreen';
import type { TextRecognizer } from './textRecognizer';
import type { ViewCapture } from './viewCapture';

/** Every device capability that the app uses. The entry point passes them to App. */
export interface PlatformAdapters {
  backgroundFetch: BackgroundFetch;
  DatePicker: DatePicker;
  documentPicker: DocumentPicker;
  files: Files;
  haptics: Haptics;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  keychain: Keychain;
  links: Links;
  localNotifications: LocalNotifications;
  networkStatus: NetworkStatus;
  permissions: Permissions;
  shareSheet: ShareSheet;
  splashScreen: SplashScreen;
  storage: KeyValueStorage;
  textRecognizer: TextRecognizer;
  viewCapture: ViewCapture;
}

export interface AppConfig {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
}
