import { followUser, requireFollowApproval } from '../../dev/client/friends';
import { createShow } from '../../dev/client/shows';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { createInvite } from '../support/invites';
import { getBell, getNotificationRow } from '../support/notifications';
import { test } from '../support/test';

const LIST_ROUTE = /\/api\/notifications(\?|$)/;

test('notification list', async ({ createAccount, openPhone }) => {
  const user = await createAccount();
  const friend = await createAccount({ handle: 'balcony_left' });
  const invitee = await createAccount({ handle: 'encore_please' });
  const requester = await createAccount({ handle: 'the_longest_handle_x' });
  await followUser(friend, user);
  const { token } = await createInvite(user);
  await invitee.api.request('POST', `/invites/${token}/claim`);
  await user.api.request('POST', '/notifications/read', {});
  await createShow(friend, {
    artistName: '…And You Will Know Us by the Trail of Dead',
    venueName: 'Music Hall of Williamsburg',
    city: 'Brooklyn',
    taggedUserIds: [user.user.id],
  });
  await requireFollowApproval(user);
  await followUser(requester, user);
  const phone = await openPhone(user, { notificationPermission: 'granted' });
  const { page } = phone;
  await phone.runBackgroundTask();
  await captureScreen(page, 'notifications-badge');

  await createShow(friend);
  await phone.runBackgroundTask();
  await captureScreen(page, 'notifications-system');
  await phone.updateSettings({ notificationPermission: 'undetermined' });
  await getBell(page).click();
  await getNotificationRow(page, 'also saw').waitFor();
  await captureScreen(page, 'notifications');

  await pressButton(page, 'Back');
  await phone.updateSettings({ notificationPermission: 'denied' });
  await phone.goOffline();
  await getBell(page).click();
  await getNotificationRow(page, 'also saw').waitFor();
  await captureScreen(page, 'notifications-offline-denied');
});

test('notification states', async ({ createAccount, openPhone }) => {
  const { page } = await openPhone(await createAccount());
  const { promise: failure, resolve: failRequest } =
    Promise.withResolvers<void>();
  await page.route(LIST_ROUTE, route =>
    failure.then(() => route.fulfill({ status: 503 })),
  );
  await getBell(page).click();
  await captureScreen(page, 'notifications-loading');

  failRequest();
  await page.getByText('Couldn’t load your notifications').waitFor();
  await captureScreen(page, 'notifications-error');

  await page.unroute(LIST_ROUTE);
  await pressButton(page, 'Retry');
  await page.getByText('All quiet for now').waitFor();
  await captureScreen(page, 'notifications-empty');
});
