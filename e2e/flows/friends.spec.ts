import type { Account } from '../../dev/client/accounts';
import {
  followUser,
  listNotifications,
  requireFollowApproval,
} from '../../dev/client/friends';
import { createShow, listShows } from '../../dev/client/shows';
import {
  getButton,
  getTicket,
  openTab,
  pressButton,
} from '../support/controls';
import {
  getHandle,
  openFriends,
  openUserProfile,
  searchHandle,
} from '../support/friends';
import { getCandidate, openLogTab, searchShows } from '../support/logShow';
import { openSettings } from '../support/profile';
import { expect, test } from '../support/test';

async function listSuggestedArtists({ api }: Account) {
  const { items } = await api.request('GET', '/suggestions');
  return items.map(({ show }) => show.artistName);
}

async function countSharedShowNotifications(account: Account) {
  const notifications = await listNotifications(account);
  return notifications.filter(({ type }) => type === 'shared_show').length;
}

test('acceptance 7: two users who log one setlist are notified and become show mates', async ({
  createAccount,
  openPhone,
}) => {
  const [userA, userB] = [await createAccount(), await createAccount()];
  const { page: pageA } = await openPhone(userA);
  const { page: pageB } = await openPhone(userB);
  await openFriends(pageA);
  await searchHandle(pageA, getHandle(userB));
  await pressButton(pageA, `Follow ${getHandle(userB)}`);
  await pressButton(pageA, 'Back');

  for (const page of [pageA, pageB]) {
    await openLogTab(page);
    await searchShows(page, 'Phoebe Bridgers at Red Rocks');
    await getCandidate(page, '14 September 2022').click();
    await pressButton(page, 'Save ticket');
    await expect(getTicket(page, 'Phoebe Bridgers')).toBeVisible();
  }

  await expect.poll(() => countSharedShowNotifications(userA)).toBe(1);
  await expect.poll(() => countSharedShowNotifications(userB)).toBe(1);
  await openFriends(pageA);
  await pressButton(pageA, `${getHandle(userB)}, 1 show together`);
  await expect(getTicket(pageA, 'Phoebe Bridgers')).toBeVisible();
});

test.describe('following', () => {
  test('changes the button before the server answers, and back when it fails', async ({
    createAccount,
    openPhone,
  }) => {
    const handle = getHandle(await createAccount());
    const { page } = await openPhone(await createAccount());
    const request = Promise.withResolvers<void>();
    await page.route('**/api/follows/*', async route => {
      await request.promise;
      await route.fulfill({ status: 503 });
    });
    await openFriends(page);
    await searchHandle(page, handle);

    await pressButton(page, `Follow ${handle}`);
    await expect(getButton(page, `Following ${handle}`)).toBeVisible();
    request.resolve();

    await expect(getButton(page, `Follow ${handle}`)).toBeVisible();
    await expect(page.getByText('having trouble right now')).toBeVisible();
  });

  test('shows an archive only after the owner approves the request', async ({
    createAccount,
    openPhone,
  }) => {
    const [owner, fan] = [await createAccount(), await createAccount()];
    await requireFollowApproval(owner);
    await createShow(owner, { artistName: 'Wilco' });
    const { page } = await openPhone(fan);
    await openFriends(page);
    await openUserProfile(page, getHandle(owner));
    await expect(page.getByText('For followers only')).toBeVisible();
    await pressButton(page, `Follow ${getHandle(owner)}`);
    await expect(page.getByText('Waiting for approval')).toBeVisible();

    const { page: ownerPage } = await openPhone(owner);
    await openFriends(ownerPage);
    await pressButton(ownerPage, `Approve ${getHandle(fan)}`);
    await expect(ownerPage.getByText('Follow requests')).toBeHidden();

    await pressButton(page, 'Back');
    await openUserProfile(page, getHandle(owner));
    await expect(getTicket(page, 'Wilco')).toBeVisible();
  });

  test('removes a follower from the list', async ({
    createAccount,
    openPhone,
  }) => {
    const [owner, fan] = [await createAccount(), await createAccount()];
    await followUser(fan, owner);
    const { page } = await openPhone(owner);
    await openFriends(page);
    await page.getByRole('button', { name: 'Followers' }).click();

    await pressButton(page, `More about ${getHandle(fan)}`);
    await page.getByRole('button', { name: 'Remove follower' }).click();
    await pressButton(page, 'Remove');

    await expect(page.getByText('No followers yet')).toBeVisible();
  });

  test('blocks a user, which empties the feed, and unblocks them in Settings', async ({
    createAccount,
    openPhone,
  }) => {
    const [account, other] = [await createAccount(), await createAccount()];
    const handle = getHandle(other);
    await followUser(account, other);
    await createShow(other);
    const { page } = await openPhone(account);
    await openTab(page, 'Feed');
    await pressButton(page, handle);

    await pressButton(page, `More about ${handle}`);
    await page.getByRole('button', { name: `Block ${handle}` }).click();
    await pressButton(page, 'Block');
    await expect(page.getByText('Follow friends to fill')).toBeVisible();

    await openSettings(page);
    await page.getByRole('button', { name: 'Blocked people' }).click();
    await pressButton(page, `Unblock ${handle}`);
    await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  });

  test('hides a loaded archive when the server withholds it', async ({
    createAccount,
    openPhone,
  }) => {
    const [account, other] = [await createAccount(), await createAccount()];
    await followUser(account, other);
    await createShow(other, { artistName: 'Wilco' });
    const { page } = await openPhone(account);
    await openFriends(page);
    await openUserProfile(page, getHandle(other));
    await getTicket(page, 'Wilco').click();

    await page.route('**/api/users/*/shows*', route =>
      route.fulfill({ status: 404 }),
    );
    await pressButton(page, 'Back');

    await expect(page.getByText('No tickets to show')).toBeVisible();
  });
});

test('reports a user from their profile', async ({
  createAccount,
  openPhone,
}) => {
  const other = await createAccount();
  const handle = getHandle(other);
  const { page } = await openPhone(await createAccount());
  await openFriends(page);
  await openUserProfile(page, handle);
  await pressButton(page, `More about ${handle}`);
  await page.getByRole('button', { name: `Report ${handle}` }).click();
  await page.getByRole('radio', { name: 'Harassment or hate' }).click();

  const request = page.waitForRequest('**/api/reports');
  await pressButton(page, 'Send report');

  await expect(page.getByText('Report sent.')).toBeVisible();
  expect((await request).postDataJSON()).toEqual({
    userId: other.user.id,
    reason: 'harassment',
    comment: null,
  });
});

test.describe('tags', () => {
  let account: Account;
  let friend: Account;

  test.beforeEach(async ({ createAccount }) => {
    [account, friend] = [await createAccount(), await createAccount()];
    await followUser(account, friend);
  });

  test('tags a friend offline after a restart, and suggests the show once online', async ({
    openPhone,
  }) => {
    await createShow(account, { artistName: 'Wilco' });
    const phone = await openPhone(account);
    const { page } = phone;
    await Promise.all([
      page.waitForResponse('**/api/friends'),
      phone.restartApp(),
    ]);
    await expect(getTicket(page, 'Wilco')).toBeVisible();
    await phone.goOffline();
    await phone.restartApp();

    await getTicket(page, 'Wilco').click();
    await pressButton(page, 'Edit');
    await pressButton(page, 'Tag friends');
    await page.getByRole('checkbox', { name: getHandle(friend) }).click();
    await pressButton(page, 'Done');
    await page.getByRole('button', { name: /^Save/ }).click();
    await expect(page.getByText(`With ${getHandle(friend)}`)).toBeVisible();
    await phone.goOnline();

    await expect.poll(() => listSuggestedArtists(friend)).toEqual(['Wilco']);
  });

  test('suggests a show from its detail, and withdraws the tag', async ({
    openPhone,
  }) => {
    await createShow(account, { artistName: 'Wilco' });
    const { page } = await openPhone(account);
    await getTicket(page, 'Wilco').click();

    await pressButton(page, 'Suggest');
    await page.getByRole('checkbox', { name: getHandle(friend) }).click();
    await pressButton(page, 'Send suggestion');
    await expect.poll(() => listSuggestedArtists(friend)).toEqual(['Wilco']);

    await page.getByText(`With ${getHandle(friend)}`).click();
    await pressButton(page, `Remove tag of ${getHandle(friend)}`);
    await expect.poll(() => listSuggestedArtists(friend)).toEqual([]);
  });

  test('accepts a suggestion through the pre-filled editor, without the review', async ({
    openPhone,
  }) => {
    await createShow(friend, {
      artistName: 'Wilco',
      review: 'Only mine',
      taggedUserIds: [account.user.id],
    });
    const { page } = await openPhone(account);
    await openFriends(page);

    await pressButton(page, 'Add it: Wilco');
    await expect(page.getByRole('textbox', { name: 'Review' })).toHaveValue('');
    await pressButton(page, 'Save ticket');

    await openFriends(page);
    await expect(
      getButton(page, `${getHandle(friend)}, 1 show together`),
    ).toBeVisible();
    await expect(getButton(page, 'Add it: Wilco')).toBeHidden();
  });

  test('offers a retry when the suggestions fail to load', async ({
    openPhone,
  }) => {
    await createShow(friend, { taggedUserIds: [account.user.id] });
    const { page } = await openPhone(account);
    await page.route('**/api/suggestions*', route =>
      route.fulfill({ status: 503 }),
    );
    await openFriends(page);
    await expect(page.getByText('having trouble right now')).toBeVisible();

    await page.unroute('**/api/suggestions*');
    await pressButton(page, 'Retry');

    await expect(getButton(page, 'Add it: Big Thief')).toBeVisible();
  });

  test('dismisses a suggestion for good', async ({ openPhone }) => {
    await createShow(friend, { taggedUserIds: [account.user.id] });
    const { page } = await openPhone(account);
    await openFriends(page);

    await pressButton(page, 'Dismiss: Big Thief');

    await expect(page.getByText(/^Suggestions/)).toBeHidden();
    expect(await listSuggestedArtists(account)).toEqual([]);
  });

  test('lets the tagged user remove the tag from their own ticket', async ({
    openPhone,
  }) => {
    await createShow(account);
    await createShow(friend, { taggedUserIds: [account.user.id] });
    const { page } = await openPhone(account);
    await getTicket(page, 'Big Thief').click();

    await page.getByText(`With ${getHandle(friend)}`).click();
    await pressButton(page, `Remove tag of ${getHandle(friend)}`);

    await expect
      .poll(async () => (await listShows(friend))[0].taggedUserIds)
      .toEqual([]);
  });
});
