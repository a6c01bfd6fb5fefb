import type { ReactElement } from 'react';
import { ClaimInviteScreen } from '../../screens/invites/ClaimInviteScreen';
import { InviteScreen } from '../../screens/invites/InviteScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { MODAL_OPTIONS, Stack } from '../stack';

export function renderNotificationScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen
        name="ClaimInvite"
        component={ClaimInviteScreen}
        options={MODAL_OPTIONS}
      />
    </>
  );
}
