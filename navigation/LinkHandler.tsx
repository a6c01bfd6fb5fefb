import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { parseInviteToken } from '../model/invites/inviteToken';
import { parseNotificationId } from '../model/notifications/notificationTarget';
import { usePlatform } from '../platform/PlatformContext';
import type { RootStackParams } from '../screens/routeParams';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  selectPendingInviteToken,
  setPendingInviteToken,
} from '../store/invites';
import { markNotificationsRead } from '../store/push/notificationThunks';
import { selectSession } from '../store/session';
import { getLinkAction } from './linking';

interface LinkHandlerProps {
  navigationRef: NavigationContainerRefWithCurrent<RootStackParams>;
}

/** Opens the link that launched the app, later links, pressed notifications and a pending invite. */
export function LinkHandler({ navigationRef }: LinkHandlerProps): null {
  const dispatch = useAppDispatch();
  const { links, localNotifications } = usePlatform();
  const { status } = useAppSelector(selectSession);
  const pendingInviteToken = useAppSelector(selectPendingInviteToken);

  function openInvite(token: string | null): void {
    if (token !== null && status === 'signedIn') {
      navigationRef.navigate('ClaimInvite', { token });
    }
  }

  const openLink = useEffectEvent((url: string) => {
    const inviteToken = parseInviteToken(url);
    if (inviteToken !== null) {
      // Stored first: the user may leave the app to read the sign-in mail.
      dispatch(setPendingInviteToken(inviteToken));
      openInvite(inviteToken);
      return;
    }
    const action = getLinkAction(url, status);
    if (action) {
      navigationRef.dispatch(action);
    }
    const notificationId = parseNotificationId(url);
    if (action && notificationId !== null) {
      dispatch(markNotificationsRead([notificationId]));
    }
  });

  const openPendingInvite = useEffectEvent(() =>
    openInvite(pendingInviteToken),
  );

  useEffect(() => openPendingInvite(), [status]);

  useEffect(() => {
    links.getInitialUrl().then(url => url && openLink(url));
    return links.subscribe(url => openLink(url));
  }, [links]);

  useEffect(
    () => localNotifications.subscribeToPresses(url => openLink(url)),
    [localNotifications],
  );

  return null;
}
