import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import type { Notification } from '../../api/generated';
import { useNotificationListInfiniteQuery } from '../../api/notifications';
import { usePlatform } from '../../platform/PlatformContext';
import { usePagedList, type PagedList } from '../../store/friends/usePagedList';
import { useAppDispatch } from '../../store/hooks';
import { markNotificationsRead } from '../../store/push/notificationThunks';
import { useOfflineCopyState } from '../../store/useOfflineCopy';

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
  const query = useNotificationListInfiniteQuery();
  const list = usePagedList(query);
  const copy = useOfflineCopyState(
    'notifications',
    query.currentData?.pages[0]?.items,
  );
  const [markedIds, setMarkedIds] = useState<string[]>([]);

  useEffect(() => {
    const unreadIds = getUnreadIds(list.items);
    if (isFocused && unreadIds.length > 0) {
      setMarkedIds(ids => [...ids, ...unreadIds]);
      dispatch(markNotificationsRead());
      localNotifications.cancelAll();
    }
  }, [dispatch, isFocused, list.items, localNotifications]);

  const items = useMemo(() => {
    const newIds = new Set([...markedIds, ...getUnreadIds(list.items)]);
    return (list.items ?? copy.value)?.map(item => ({
      ...item,
      read: !newIds.has(item.id),
    }));
  }, [copy.value, list.items, markedIds]);

  return { ...list, items, error: copy.isLoading ? undefined : list.error };
}
