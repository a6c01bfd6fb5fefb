import { runBackgroundTask } from '../../standIns/backgroundFetch';
import { getTapCount } from '../../standIns/haptics';
import { getOpenedUrls, openLink } from '../../standIns/links';
import { updateDeviceSettings } from './deviceSettings';

/** What the control panel and the end-to-end tests do to the phone from outside the app. */
export const deviceControls = {
  getOpenedUrls,
  getTapCount,
  openLink,
  runBackgroundTask,
  updateDeviceSettings,
};

declare global {
  interface Window {
    deviceControls: typeof deviceControls;
  }
}
