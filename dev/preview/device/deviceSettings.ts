import type { NotificationPermission } from '../../../platform/localNotifications';
import type { PermissionResult } from '../../../platform/permissions';
import { AIRPLANE_MODE_COOKIE, DEVICE_SETTINGS_KEY } from '../constants';
import { createObservable } from './createObservable';

/** What a user sets in the phone's Settings app. */
export interface DeviceSettings {
  isAirplaneMode: boolean;
  cameraPermission: PermissionResult;
  photosPermission: 'granted' | 'denied';
  /** When it is undetermined, the app's request is granted. */
  notificationPermission: NotificationPermission;
  /** Takes effect when the app restarts. */
  fontScale: number;
}

const DEFAULT_SETTINGS: DeviceSettings = {
  isAirplaneMode: false,
  cameraPermission: 'granted',
  photosPermission: 'granted',
  notificationPermission: 'undetermined',
  fontScale: 1,
};

function readSettings(): DeviceSettings {
  const storedJson = localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}';
  return { ...DEFAULT_SETTINGS, ...JSON.parse(storedJson) };
}

export const deviceSettings = createObservable(readSettings());

export function updateDeviceSettings(changes: Partial<DeviceSettings>): void {
  const settings = { ...deviceSettings.get(), ...changes };
  localStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify(settings));
  // The preview's server reads the cookie and drops this browser's API requests.
  document.cookie = `${AIRPLANE_MODE_COOKIE}=${settings.isAirplaneMode}; path=/`;
  deviceSettings.set(settings);
}

// Restores the cookie, which does not outlive the browser.
updateDeviceSettings({});

// The control panel and the phone are separate documents.
window.addEventListener('storage', () => deviceSettings.set(readSettings()));
