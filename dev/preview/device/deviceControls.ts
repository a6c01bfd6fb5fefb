import {
  DEFAULT_SETTINGS,
  writeSettings,
} from '../../../services/deviceStorage';
import { runBackgroundTask } from '../../standIns/backgroundFetch';
import { getTapCount } from '../../standIns/haptics';
import { getOpenedUrls, openLink } from '../../standIns/links';
import { storage } from '../../standIns/storage';
import { updateDeviceSettings } from './deviceSettings';

/** Resets the app's settings with the theme "System". Takes effect when the app restarts. */
function selectSystemTheme(): Promise<void> {
  return writeSettings(storage, {
    ...DEFAULT_SETTINGS,
    themePreference: 'system',
  });
}

/** What the control panel and the end-to-end tests do to the phone from outside the app. */
export const deviceControls = {
  getOpenedUrls,
  getTapCount,
  openLink,
  runBackgroundTask,
  selectSystemTheme,
  updateDeviceSettings,
};

declare global {
  interface Window {
    deviceControls: typeof deviceControls;
  }
}
