import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { NotificationPermission } from '../../platform/localNotifications';
import { usePlatform } from '../../platform/PlatformContext';

interface NotificationPermissionState {
  /** null until the system has answered. */
  permission: NotificationPermission | null;
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { localNotifications } = usePlatform();
  const [permission, setPermission] = useState<NotificationPermission | null>(
    null,
  );

  // The user may come back from the system's settings with another answer.
  useEffect(() => {
    const readPermission = (): void => {
      localNotifications.getPermission().then(setPermission);
    };
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [localNotifications]);

  return {
    permission,
    requestPermission: () =>
      localNotifications.requestPermission().then(setPermission),
  };
}
