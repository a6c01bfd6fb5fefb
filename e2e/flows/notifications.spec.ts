import type { Account } from '../../dev/client/accounts';
import {
  followUser,
  listNotifications,
  requireFollowApproval,
} from '../../dev/client/friends';
import { createShow } from '../../dev/client/shows';
import { getButton, pressButton } from '../support/controls';
import { getHandle } from '../support/friends';
import { getCandidate, openLogTab, searchShows } from '../support/logShow';
import { getBell, getNotificationRow } from '../support/notifications';
import { expect, test } from '../support/test';

const GRANTED = { notificationPermission: 'granted' } as const;
const NEXT_POLL = { timeout: 30_000 };

async function countUnread(account: Account) {
  const notifications = await listNotifications(account);
  return notifications.filter(({ read }) => !read).length;
}

test('acceptance check 7: both users get the shared_show notification, on the phone and in the list', async ({
  createAccount,
  openPhone,
}) => {
  test.slow();
  const [userA, userB] = [await createAccount(), await createAccount()];
  await followUser(userA, userB);
  const sides = [
    { phone: await openPhone(userA, GRANTED), friend: userB },
    { phone: await openPhone(userB, GRANTED), friend: userA },
  ].map(({ phone, friend }) => ({
    phone,
    sentence: `${getHandle(friend)} also saw Phoebe Bridgers`,
  }));

  for (const { phone } of sides) {
    await openLogTab(phone.page);
    await searchShows(phone.page, 'Phoebe Bridgers at Red Rocks');
    await getCandidate(phone.page, '14 September 2022').click();
    await pressButton(phone.page, 'Save ticket');
  }

  await Promise.all(
    sides.map(async ({ phone, sentence }) => {
      await expect(phone.notifications).toContainText([sentence], NEXT_POLL);
      await getBell(phone.page).click();
      await expect(getNotificationRow(phone.page, sentence)).toHaveCount(1);
    }),
  );
});

test('a pressed system notification opens its show and is marked as read', async ({
  createAccount,
  openPhone,
}) => {
  const [user, friend] = [await createAccount(), await createAccount()];
  await followUser(user, friend);
  await createShow(user, { review: 'Front row.' });
  const phone = await openPhone(user, GRANTED);
  await createShow(friend);

  await phone.runBackgroundTask();
  await phone.notifications.click();

  await expect(phone.page.getByText('Front row.')).toBeVisible();
  await expect.poll(() => countUnread(user)).toBe(0);
});

test('does not display a notification again after a restart', async ({
  createAccount,
  openPhone,
}) => {
  const user = await createAccount();
  const phone = await openPhone(user, GRANTED);
  await followUser(await createAccount(), user);
  await phone.runBackgroundTask();
  await expect(phone.notifications).toHaveCount(1);

  await phone.restartApp();
  await phone.runBackgroundTask();

  expect(await phone.notifications.count()).toBe(0);
});

test('lists a new notification when system notifications are denied', async ({
  createAccount,
  openPhone,
}) => {
  const [user, follower] = [await createAccount(), await createAccount()];
  const phone = await openPhone(user, { notificationPermission: 'denied' });
  await followUser(follower, user);

  await phone.runBackgroundTask();
  await pressButton(phone.page, 'Notifications, 1 unread');

  await expect(
    getNotificationRow(
      phone.page,
      `New: ${getHandle(follower)} started following you.`,
    ),
  ).toBeVisible();
});

test('shows a notification as new when it arrived while a row was open', async ({
  createAccount,
  openPhone,
}) => {
  const [user, first, second] = [
    await createAccount(),
    await createAccount(),
    await createAccount(),
  ];
  await followUser(first, user);
  const { page } = await openPhone(user);
  await page.route('**/api/push-tokens/**', route => route.abort());
  await getBell(page).click();
  await getNotificationRow(page, `${getHandle(first)} started`).click();
  await expect.poll(() => countUnread(user)).toBe(0);

  await followUser(second, user);
  // Lets a request to mark the list overtake its reload.
  await page.route(/\/api\/notifications(\?|$)/, async route => {
    await page.waitForTimeout(500);
    await route.continue();
  });
  await pressButton(page, 'Back');

  await expect(
    getNotificationRow(page, `New: ${getHandle(second)} started`),
  ).toBeVisible();
});

test('clears the badge once the list has been seen', async ({
  createAccount,
  openPhone,
}) => {
  const user = await createAccount();
  await followUser(await createAccount(), user);
  const { page } = await openPhone(user);
  await pressButton(page, 'Notifications, 1 unread');
  await expect(getNotificationRow(page, 'started following')).toBeVisible();

  await pressButton(page, 'Back');

  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('opens Suggestions from a tag', async ({ createAccount, openPhone }) => {
  const [user, friend] = [await createAccount(), await createAccount()];
  await followUser(user, friend);
  await createShow(friend, { taggedUserIds: [user.user.id] });
  const { page } = await openPhone(user);

  await getBell(page).click();
  await getNotificationRow(page, 'says you saw Big Thief').click();

  await expect(getButton(page, 'Add it: Big Thief')).toBeVisible();
});

test('approves a follow request in the list', async ({
  createAccount,
  openPhone,
}) => {
  const [user, follower] = [await createAccount(), await createAccount()];
  await requireFollowApproval(user);
  await followUser(follower, user);
  const { page } = await openPhone(user);

  await getBell(page).click();
  await pressButton(page, `Approve ${getHandle(follower)}`);

  await expect(
    getNotificationRow(page, 'started following you.'),
  ).toBeVisible();
});

test('loads the second page at the end of the first', async ({
  createAccount,
  openPhone,
}) => {
  const [user, friend] = [await createAccount(), await createAccount()];
  await followUser(user, friend);
  for (let index = 0; index < 22; index += 1) {
    await createShow(friend, {
      artistName: `Band ${index}`,
      taggedUserIds: [user.user.id],
    });
  }
  const { page } = await openPhone(user);
  await getBell(page).click();
  await getNotificationRow(page, 'Band 21 at').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(getNotificationRow(page, 'Band 0 at')).toBeVisible({
      timeout: 1_000,
    });
  }).toPass();
});

test('shows the saved list offline', async ({ createAccount, openPhone }) => {
  const user = await createAccount();
  await followUser(await createAccount(), user);
  const phone = await openPhone(user);
  const row = getNotificationRow(phone.page, 'started following you.');
  await getBell(phone.page).click();
  await expect(row).toBeVisible();

  await phone.goOffline();
  await pressButton(phone.page, 'Back');
  await getBell(phone.page).click();

  await expect(row).toBeVisible();
  await expect(
    phone.page.getByText('Offline. Showing your saved notifications.'),
  ).toBeVisible();
});
