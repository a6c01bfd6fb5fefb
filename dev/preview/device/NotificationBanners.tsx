import type { ReactElement } from 'react';
import {
  dismissNotification,
  displayedNotifications,
  pressNotification,
} from '../../standIns/localNotifications';
import { useObservable } from './createObservable';

export function NotificationBanners(): ReactElement {
  const notifications = useObservable(displayedNotifications);
  return (
    <div className="notifications">
      {notifications.map(notification => (
        <button
          key={notification.id}
          className="notification"
          data-testid="system-notification"
          onClick={() => pressNotification(notification)}
          onAnimationEnd={() => dismissNotification(notification.id)}
        >
          <strong>{notification.title}</strong>
          {notification.body}
        </button>
      ))}
    </div>
  );
}
