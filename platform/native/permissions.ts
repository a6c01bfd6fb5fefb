import { Platform } from 'react-native';
import { PERMISSIONS, openSettings, request } from 'react-native-permissions';
import type { Permissions } from '../permissions';

export const permissions: Permissions = {
  async requestCamera() {
    // On Android the system's camera app takes the photo, which needs no permission.
    if (Platform.OS === 'android') {
      return 'granted';
    }
    const status = await request(PERMISSIONS.IOS.CAMERA);
    return status === 'granted' || status === 'unavailable' ? status : 'denied';
  },

  openSettings: () => openSettings('application'),
};
