import type { Permissions } from '../../platform/permissions';
import { deviceSettings } from '../preview/device/deviceSettings';
import { recordOpenedUrl } from './links';

export const permissions: Permissions = {
  requestCamera: async () => deviceSettings.get().cameraPermission,
  // The preview's control panel is always in view, so there is nothing to open.
  openSettings: async () => recordOpenedUrl('app-settings:'),
};
