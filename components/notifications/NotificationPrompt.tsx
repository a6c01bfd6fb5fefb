import type { ReactElement } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { Banner } from '../../primitives/Banner';
import { useAppSelector } from '../../store/hooks';
import { useNotificationPermission } from '../../store/push/useNotificationPermission';
import { selectSettings } from '../../store/settings';

interface NotificationPromptProps {
  /** What the user gains from notifications on this screen. */
  reason: string;
}

/** Offers the system's permission, unless it is granted or the user turned notifications off. */
export function NotificationPrompt({
  reason,
}: NotificationPromptProps): ReactElement | null {
  const { permissions } = usePlatform();
  const { permission, requestPermission } = useNotificationPermission();
  const { areNotificationsEnabled } = useAppSelector(selectSettings);

  if (areNotificationsEnabled && permission === 'undetermined') {
    return (
      <Banner
        icon="bell-ring-outline"
        tone="accent"
        message={reason}
        action={{ label: 'Turn on', onPress: requestPermission }}
      />
    );
  }
  if (areNotificationsEnabled && permission === 'denied') {
    return (
      <Banner
        icon="bell-off-outline"
        message="Alerts are off on this phone."
        action={{
          label: 'Settings',
          onPress: () => permissions.openSettings(),
        }}
      />
    );
  }
  return null;
}
