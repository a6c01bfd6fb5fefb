import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { STORAGE_ERROR_MESSAGE } from '../../formatters/errors';
import type { NotificationPermission } from '../../platform/localNotifications';
import { usePlatform } from '../../platform/PlatformContext';
import { Icon } from '../../primitives/Icon';
import { ListRow } from '../../primitives/ListRow';
import { SwitchRow } from '../../primitives/SwitchRow';
import { useToast } from '../../primitives/Toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings, updateSettings } from '../../store/settings';

export function NotificationSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { localNotifications, permissions } = usePlatform();
  const { areNotificationsEnabled } = useAppSelector(selectSettings);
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

  async function changeSetting(isOn: boolean): Promise<void> {
    dispatch(updateSettings({ areNotificationsEnabled: isOn })).catch(() =>
      showToast(STORAGE_ERROR_MESSAGE),
    );
    if (isOn) {
      setPermission(await localNotifications.requestPermission());
    }
  }

  return (
    <>
      <SwitchRow
        icon="bell-outline"
        title="Notify me"
        subtitle="Shared shows, tags and followers"
        isOn={areNotificationsEnabled && permission !== 'undetermined'}
        onChange={changeSetting}
      />
      {areNotificationsEnabled && permission === 'denied' && (
        <ListRow
          icon="bell-off-outline"
          title="Allow on this phone"
          subtitle="Your phone blocks notifications, so they only appear inside the app"
          trailing={<Icon name="open-in-new" size={20} color="pending" />}
          onPress={() => permissions.openSettings()}
        />
      )}
    </>
  );
}
