import type { ReactElement } from 'react';
import { STORAGE_ERROR_MESSAGE } from '../../formatters/errors';
import { usePlatform } from '../../platform/PlatformContext';
import { Icon } from '../../primitives/Icon';
import { ListRow } from '../../primitives/ListRow';
import { SwitchRow } from '../../primitives/SwitchRow';
import { useToast } from '../../primitives/Toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useNotificationPermission } from '../../store/push/useNotificationPermission';
import { selectSettings, updateSettings } from '../../store/settings';

export function NotificationSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { permissions } = usePlatform();
  const { areNotificationsEnabled } = useAppSelector(selectSettings);
  const { permission, requestPermission } = useNotificationPermission();

  async function changeSetting(isOn: boolean): Promise<void> {
    dispatch(updateSettings({ areNotificationsEnabled: isOn })).catch(() =>
      showToast(STORAGE_ERROR_MESSAGE),
    );
    if (isOn) {
      await requestPermission();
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
