import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useGetUnreadCountQuery } from '../../api/generated';
import { IconButton } from '../../primitives/IconButton';

export function NotificationBell(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useGetUnreadCountQuery().data?.unreadCount ?? 0;
  return (
    <IconButton
      icon="bell-outline"
      label={
        unreadCount > 0
          ? `Notifications, ${unreadCount} unread`
          : 'Notifications'
      }
      hasBadge={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
