import type {
  LocalNotification,
  LocalNotifications,
} from '../../platform/localNotifications';
import { createObservable } from '../preview/device/createObservable';
import {
  deviceSettings,
  updateDeviceSettings,
} from '../preview/device/deviceSettings';

export const displayedNotifications = createObservable<LocalNotification[]>([]);
const pressListeners = new Set<(url: string) => void>();

export const localNotifications: LocalNotifications = {
  getPermission: async () => deviceSettings.get().notificationPermission,
  async requestPermission() {
    if (deviceSettings.get().notificationPermission === 'undetermined') {
      updateDeviceSettings({ notificationPermission: 'granted' });
    }
    return deviceSettings.get().notificationPermission;
  },
  async displayNotification(notification) {
    if (deviceSettings.get().notificationPermission === 'granted') {
      dismissNotification(notification.id);
      displayedNotifications.set([
        notification,
        ...displayedNotifications.get(),
      ]);
    }
  },
  cancelAll: async () => displayedNotifications.set([]),
  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};

export function dismissNotification(id: string): void {
  displayedNotifications.set(
    displayedNotifications.get().filter(notification => notification.id !== id),
  );
}

export function pressNotification({ id, url }: LocalNotification): void {
  dismissNotification(id);
  pressListeners.forEach(listener => listener(url));
}
