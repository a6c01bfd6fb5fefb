import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import type { Notification } from '../../api/generated';
import { useNotificationListInfiniteQuery } from '../../api/notifications';
import { usePlatform } from '../../platform/PlatformContext';
import type { PagedList } from '../../store/friends/usePagedList';
import { useSavedPagedList } from '../../store/friends/useSavedPagedList';
import { useAppDispatch } from '../../store/hooks';
import { markNotificationsRead } from '../../store/push/notificationThunks';

function getUnreadIds(notifications: Notification[] = []): string[] {
  return notifications.filter(({ read }) => !read).map(({ id }) => id);
}

/**
 * The notifications, or the saved first page until the server answers. Seeing
 * the list marks it as read, but an item's `read` stays false until the screen closes.
 */
export function useNotifications(): PagedList<Notification> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { localNotifications } = usePlatform();
  const list = useSavedPagedList(
    'notifications',
    useNotificationListInfiniteQuery(),
  );
  const freshItems = list.isSavedCopy ? undefined : list.items;
  const [markedIds, setMarkedIds] = useState<string[]>([]);

  // Marking reaches every notification, also one that has not loaded yet, so
  // only a newly loaded unread item may cause it.
  useEffect(() => {
    const newIds = getUnreadIds(freshItems).filter(
      id => !markedIds.includes(id),
    );
    if (isFocused && newIds.length > 0) {
      setMarkedIds([...markedIds, ...newIds]);
      dispatch(markNotificationsRead());
      localNotifications.cancelAll();
    }
  }, [dispatch, isFocused, freshItems, localNotifications, markedIds]);

  const items = useMemo(() => {
    const newIds = new Set([...markedIds, ...getUnreadIds(freshItems)]);
    return list.items?.map(item => ({ ...item, read: !newIds.has(item.id) }));
  }, [freshItems, list.items, markedIds]);

  return { ...list, items };
}
