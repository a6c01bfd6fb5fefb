import { followUser, requireFollowApproval } from '../../dev/client/friends';
import { createShow } from '../../dev/client/shows';
import { captureScreen } from '../support/captureScreen';
import {
  getButton,
  getTicket,
  openTab,
  pressButton,
} from '../support/controls';
import {
  getFeedCard,
  openFeedShow,
  openFriends,
  openUserProfile,
  searchHandle,
} from '../support/friends';
import { openSettings } from '../support/profile';
import { expect, test } from '../support/test';

test('feed', async ({ sampleAccount, openPhone }) => {
  const phone = await openPhone(sampleAccount);
  const { page } = phone;
  await openTab(page, 'Feed');
  await expect(getFeedCard(page, 'Fred again..')).toBeVisible();
  await captureScreen(page, 'feed');

  await getFeedCard(page, 'Lost my voice').getByText('Lost my voice').click();
  await expect(getButton(page, 'View photo')).toBeVisible();
  await captureScreen(page, 'feed-show-shared');
  await pressButton(page, 'Back');
  await openFeedShow(page, 'Rosalía');
  await captureScreen(page, 'feed-show');
  await pressButton(page, 'More about @encore_only');
  await page.getByRole('button', { name: 'Report this show' }).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await captureScreen(page, 'friends-report');
  await getButton(page, 'Dismiss').click({ position: { x: 5, y: 5 } });
  await pressButton(page, 'Back');

  await getFeedCard(page, 'Rosalía').evaluate(card => card.scrollIntoView());
  await phone.goOffline();
  await captureScreen(page, 'feed-offline');
  await phone.goOnline();
  await pressButton(page, 'See 7 sets');
  await expect(getButton(page, 'Circle the sets you saw')).toBeVisible();
  await captureScreen(page, 'feed-festival');
});

test('friends', async ({ sampleAccount, openPhone }) => {
  const { page } = await openPhone(sampleAccount);
  await openFriends(page);
  await expect(getButton(page, 'Add it: Big Thief')).toBeVisible();
  await captureScreen(page, 'friends');

  await page.getByRole('button', { name: 'Followers' }).click();
  await expect(getButton(page, 'More about @railrider')).toBeVisible();
  await captureScreen(page, 'friends-followers');
  await pressButton(page, 'Back');

  await page.getByRole('button', { name: /^@railrider, .* together/ }).click();
  await captureScreen(page, 'friends-shows-together');
  await pressButton(page, '@railrider, View profile');
  await expect(getTicket(page, 'Fred again..')).toBeVisible();
  await captureScreen(page, 'friends-profile');
  await pressButton(page, 'More about @railrider');
  await captureScreen(page, 'friends-profile-menu');
  await page.getByRole('button', { name: 'Block @railrider' }).click();
  await captureScreen(page, 'friends-block');
});

test('tags', async ({ sampleAccount, openPhone }) => {
  const { page } = await openPhone(sampleAccount);
  await openTab(page, 'Feed');
  await getFeedCard(page, 'Lost my voice')
    .getByRole('button', { name: 'You were both there' })
    .click();
  await page.getByText('With @b_sides').scrollIntoViewIfNeeded();
  await captureScreen(page, 'friends-show-detail');
  await page.getByText('With @b_sides').click();
  await captureScreen(page, 'friends-show-mates');
  await pressButton(page, 'Dismiss');

  await pressButton(page, 'Suggest');
  await page.getByRole('checkbox', { name: '@railrider' }).click();
  await captureScreen(page, 'friends-suggest');
  await getButton(page, 'Dismiss').click({ position: { x: 5, y: 5 } });

  await pressButton(page, 'Edit');
  await pressButton(page, 'Tag friends');
  await page.getByRole('checkbox', { name: '@railrider' }).click();
  await captureScreen(page, 'friends-tag-sheet');
  await pressButton(page, 'Done');
  await captureScreen(page, 'friends-tag-field');
});

test('empty, loading and failed', async ({ createAccount, openPhone }) => {
  const phone = await openPhone(await createAccount());
  const { page } = phone;
  const response = Promise.withResolvers<void>();
  await page.route('**/api/feed*', async route => {
    await response.promise;
    await route.fulfill({ status: 503 });
  });
  await openTab(page, 'Feed');
  await captureScreen(page, 'feed-loading');
  response.resolve();
  await expect(page.getByText('Couldn’t load your feed')).toBeVisible();
  await captureScreen(page, 'feed-error');
  await page.unroute('**/api/feed*');
  await pressButton(page, 'Retry');
  await expect(getButton(page, 'Find friends')).toBeVisible();
  await captureScreen(page, 'feed-empty');

  await pressButton(page, 'Find friends');
  await captureScreen(page, 'friends-empty');
  await searchHandle(page, 'nobody_here');
  await expect(page.getByText('No one by that handle')).toBeVisible();
  await captureScreen(page, 'friends-search-empty');
  await phone.goOffline();
  await searchHandle(page, 'rail');
  await expect(page.getByText('Couldn’t search')).toBeVisible();
  await captureScreen(page, 'friends-search-offline');
  await searchHandle(page, '');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'friends-offline');
});

test('requests, long names and blocks', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount({ handle: 'soundcheck' });
  const verbose = await createAccount({ handle: 'wall_of_sound_woman1' });
  const guarded = await createAccount({ handle: 'wallflower' });
  const blocked = await createAccount({ handle: 'ticket_tout' });
  await requireFollowApproval(account);
  await requireFollowApproval(guarded);
  await followUser(account, verbose);
  await followUser(verbose, account);
  await followUser(guarded, account);
  await account.api.request('PUT', `/blocks/${blocked.user.id}`);
  await createShow(verbose, {
    artistName: '…And You Will Know Us by the Trail of Dead',
    venueName: 'The Royal Albert Hall of Arts and Sciences',
    city: 'London',
    stars: 3,
    review: 'They broke the drum kit, and then the spare one. '.repeat(10),
    taggedUserIds: [account.user.id],
  });
  const { page } = await openPhone(account);

  await openTab(page, 'Feed');
  await expect(getFeedCard(page, 'drum kit')).toBeVisible();
  await captureScreen(page, 'feed-long');
  await pressButton(page, 'Friends');
  await expect(getButton(page, 'Approve @wallflower')).toBeVisible();
  await captureScreen(page, 'friends-requests');
  await searchHandle(page, 'wall');
  await pressButton(page, 'Follow @wallflower');
  await captureScreen(page, 'friends-search');
  await openUserProfile(page, '@wallflower');
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await captureScreen(page, 'friends-profile-requested');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openSettings(page);
  await page.getByRole('button', { name: 'Blocked people' }).click();
  await expect(getButton(page, 'Unblock @ticket_tout')).toBeVisible();
  await captureScreen(page, 'friends-blocked');
});
