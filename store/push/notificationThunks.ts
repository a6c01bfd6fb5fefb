import { generatedApi } from '../../api/generated';
import { getNotificationLink } from '../../model/notifications/notificationTarget';
import {
  formatNotification,
  getDisplayId,
} from '../../model/notifications/notificationText';
import type { PushMessage } from '../../platform/pushGateway';
import { selectSettings } from '../settings';
import type { AppThunk } from '../types';

/** Reloads the lists that message changes, and displays it if the user wants that. */
export function receiveMessage(message: PushMessage): AppThunk {
  return async (dispatch, getState, { platform: { localNotifications } }) => {
    dispatch(
      generatedApi.util.invalidateTags(['Notifications', 'Friends', 'Mates']),
    );
    if (
      selectSettings(getState()).areNotificationsEnabled &&
      (await localNotifications.getPermission()) === 'granted'
    ) {
      const { title, subject, predicate } = formatNotification(message);
      await localNotifications.displayNotification({
        id: getDisplayId(message),
        title,
        body: `${subject} ${predicate}`,
        url: getNotificationLink(message),
      });
    }
  };
}

/** Shows the system's question, unless it was answered or the user turned notifications off. */
export function requestPermissionOnce(): AppThunk {
  return async (_, getState, { platform: { localNotifications } }) => {
    if (
      selectSettings(getState()).areNotificationsEnabled &&
      (await localNotifications.getPermission()) === 'undetermined'
    ) {
      await localNotifications.requestPermission();
    }
  };
}

/** Without ids, marks all. After a failure they stay unread. */
export function markNotificationsRead(ids?: string[]): AppThunk<void> {
  return dispatch => {
    dispatch(
      generatedApi.endpoints.markNotificationsRead.initiate(
        { readRequest: { ids } },
        { track: false },
      ),
    );
  };
}
