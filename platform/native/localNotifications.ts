import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  LocalNotifications,
  NotificationPermission,
} from '../localNotifications';
import { hasInstallFlag, setInstallFlag } from './installFlags';

const CHANNEL = { id: 'activity', name: 'Friends and shows' };

const pressListeners = new Set<(url: string) => void>();
let lastPressKey: unknown;

function reportPress(notification: Notification | undefined): void {
  const { url, pressKey } = notification?.data ?? {};
  // The press that launches the app arrives both as an event and as the initial notification.
  if (
    typeof url !== 'string' ||
    pressKey === lastPressKey ||
    pressListeners.size === 0
  ) {
    return;
  }
  lastPressKey = pressKey;
  pressListeners.forEach(listener => listener(url));
}

/** Handles foreground events, and background events once index.js has registered it. */
export async function handleNotificationEvent(event: Event): Promise<void> {
  if (event.type === EventType.PRESS) {
    reportPress(event.detail.notification);
  }
}

async function toPermission(
  status: AuthorizationStatus,
): Promise<NotificationPermission> {
  if (status >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android reports DENIED also before the first request.
  const isUndetermined =
    Platform.OS === 'android'
      ? !(await hasInstallFlag('hasRequestedNotifications'))
      : status === AuthorizationStatus.NOT_DETERMINED;
  return isUndetermined ? 'undetermined' : 'denied';
}

export const localNotifications: LocalNotifications = {
  async getPermission() {
    const settings = await notifee.getNotificationSettings();
    return toPermission(settings.authorizationStatus);
  },

  async requestPermission() {
    const settings = await notifee.requestPermission();
    await setInstallFlag('hasRequestedNotifications');
    return toPermission(settings.authorizationStatus);
  },

  async displayNotification({ id, title, body, url }) {
    await notifee.createChannel(CHANNEL);
    await notifee.displayNotification({
      id,
      title,
      body,
      data: { url, pressKey: `${id}:${Date.now()}` },
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        // Without a press action Android does not open the app.
        pressAction: { id: 'default' },
      },
    });
  },

  cancelAll: () => notifee.cancelAllNotifications(),

  subscribeToPresses(listener) {
    pressListeners.add(listener);
    const unsubscribe = notifee.onForegroundEvent(handleNotificationEvent);
    notifee
      .getInitialNotification()
      .then(initial => reportPress(initial?.notification));
    return () => {
      pressListeners.delete(listener);
      unsubscribe();
    };
  },
};
