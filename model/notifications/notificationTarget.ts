import type { Notification } from '../../api/generated';
import { isFollowRequest } from './notificationText';

type TargetRoute =
  | { name: 'ShowDetail'; params: { showId: string } }
  | { name: 'UserProfile'; params: { userId: string } }
  | { name: 'FollowList'; params: { list: 'requests' } }
  | { name: 'Friends'; params?: undefined };

/** One screen, as a row of the list and as a link name it. */
interface NotificationTarget {
  route: TargetRoute;
  path: string;
}

const FRIENDS_TARGET: NotificationTarget = {
  route: { name: 'Friends' },
  path: 'friends',
};

const REQUESTS_TARGET: NotificationTarget = {
  route: { name: 'FollowList', params: { list: 'requests' } },
  path: 'follows/requests',
};

function getShowTarget(showId: string): NotificationTarget {
  return {
    route: { name: 'ShowDetail', params: { showId } },
    path: `shows/${showId}`,
  };
}

function getUserTarget(userId: string): NotificationTarget {
  return {
    route: { name: 'UserProfile', params: { userId } },
    path: `users/${userId}`,
  };
}

export function getNotificationTarget(
  notification: Notification,
): NotificationTarget {
  const { type, refId, actor, group } = notification;
  switch (type) {
    case 'shared_show':
      if (group === null || group.showCount === 1) {
        return getShowTarget(refId);
      }
      return group.actorCount === 1 ? getUserTarget(actor.id) : FRIENDS_TARGET;
    case 'suggestion':
      return FRIENDS_TARGET;
    case 'invite_claimed':
      return getShowTarget(refId);
    case 'new_follower':
      return isFollowRequest(notification)
        ? REQUESTS_TARGET
        : getUserTarget(actor.id);
  }
}

export function getNotificationLink(notification: Notification): string {
  const { path } = getNotificationTarget(notification);
  return `houselights://${path}?notificationId=${notification.id}`;
}

/** Returns null unless url came from getNotificationLink. */
export function parseNotificationId(url: string): string | null {
  return url.match(/\?notificationId=([\w-]+)$/)?.[1] ?? null;
}
