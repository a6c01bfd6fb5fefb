import type { Account } from '../../dev/client/accounts';
import { editShow, followUser } from '../../dev/client/friends';
import { createShow } from '../../dev/client/shows';
import {
  getButton,
  getTicket,
  openTab,
  pressButton,
} from '../support/controls';
import {
  getFeedCard,
  getHandle,
  openFeedShow,
  scrollToLastFeedCard,
} from '../support/friends';
import { expect, test } from '../support/test';

let account: Account;
let friend: Account;

test.beforeEach(async ({ createAccount }) => {
  [account, friend] = [await createAccount(), await createAccount()];
  await followUser(account, friend);
});

test('shows a new show on returning to the empty feed', async ({
  openPhone,
}) => {
  const { page } = await openPhone(account);
  await openTab(page, 'Feed');
  await expect(
    page.getByText('Follow friends to fill your feed.'),
  ).toBeVisible();

  await openTab(page, 'Archive');
  await createShow(friend, { artistName: 'Wilco' });
  await openTab(page, 'Feed');

  await expect(getFeedCard(page, 'Wilco')).toBeVisible();
});

test('loads the second page at the end of the first', async ({ openPhone }) => {
  await createShow(friend, { artistName: 'Oldest Band' });
  for (let index = 0; index < 22; index += 1) {
    await createShow(friend, { artistName: `Band ${index}` });
  }
  const { page } = await openPhone(account);
  await openTab(page, 'Feed');

  await expect(async () => {
    await scrollToLastFeedCard(page);
    await expect(getFeedCard(page, 'Oldest Band')).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
});

test('opens the saved feed and its shows offline after a restart', async ({
  openPhone,
}) => {
  await createShow(friend, { artistName: 'Wilco', review: 'Three guitars' });
  const phone = await openPhone(account);
  const { page } = phone;
  await openTab(page, 'Feed');
  await expect(getFeedCard(page, 'Wilco')).toBeVisible();

  await phone.goOffline();
  await phone.restartApp();
  await openTab(page, 'Feed');

  await expect(
    page.getByText('Offline. Showing your saved feed'),
  ).toBeVisible();
  await openFeedShow(page, 'Wilco');
  await expect(page.getByText('“Three guitars”')).toBeVisible();
});

test('"I was there too" logs the show, and the feed says so before any sync', async ({
  openPhone,
}) => {
  await createShow(friend, { artistName: 'Wilco' });
  const phone = await openPhone(account);
  const { page } = phone;
  await openTab(page, 'Feed');
  await openFeedShow(page, 'Wilco');
  await phone.goOffline();

  await pressButton(page, 'I was there too');
  await pressButton(page, 'Save ticket');

  await expect(getTicket(page, 'Wilco').last()).toBeVisible();
  await openTab(page, 'Feed');
  await expect(getFeedCard(page, 'You were both there')).toBeVisible();
});

test('"I was there too" also links a show that has only a month', async ({
  openPhone,
}) => {
  await createShow(friend, { date: '2009-06-01', datePrecision: 'month' });
  const { page } = await openPhone(account);
  await openTab(page, 'Feed');

  await pressButton(page, 'I was there too');
  await pressButton(page, 'Save ticket');

  await openTab(page, 'Feed');
  await expect(getFeedCard(page, 'You were both there')).toBeVisible();
});

test('"I was there too" cannot log a show that has only a month twice offline', async ({
  openPhone,
}) => {
  await createShow(friend, { date: '2009-06-01', datePrecision: 'month' });
  const phone = await openPhone(account);
  const { page } = phone;
  await openTab(page, 'Feed');
  await expect(getButton(page, 'I was there too')).toBeVisible();
  await phone.goOffline();

  await pressButton(page, 'I was there too');
  await pressButton(page, 'Save ticket');

  await openTab(page, 'Feed');
  await expect(getFeedCard(page, 'You were both there')).toBeVisible();
});

test('renders a review with HTML and SQL as text', async ({ openPhone }) => {
  const review = `<img src=x onerror="alert(1)"><b>loud</b>'); DROP TABLE shows;--`;
  await createShow(friend, { artistName: 'Wilco', review });
  const { page } = await openPhone(account);

  await openTab(page, 'Feed');
  await expect(page.getByText(review, { exact: true })).toBeVisible();
  await openFeedShow(page, 'Wilco');

  await expect(page.getByText(`“${review}”`)).toBeVisible();
});

test('withholds a listed show that has since become private', async ({
  openPhone,
}) => {
  const show = await createShow(friend, { artistName: 'Wilco' });
  const staleFeed = await account.api.request('GET', '/feed');
  await editShow(friend, show.id, { visibility: 'private' });
  const { page } = await openPhone(account);
  await page.route('**/api/feed*', route => route.fulfill({ json: staleFeed }));

  await openTab(page, 'Feed');
  await openFeedShow(page, 'Wilco');

  await expect(page.getByText('This ticket isn’t available')).toBeVisible();
  await expect(getButton(page, 'I was there too')).toBeHidden();
});

test('reports a show with its reason and comment', async ({ openPhone }) => {
  const show = await createShow(friend, { artistName: 'Wilco' });
  const { page } = await openPhone(account);
  await openTab(page, 'Feed');
  await openFeedShow(page, 'Wilco');
  await pressButton(page, `More about ${getHandle(friend)}`);
  await page.getByRole('button', { name: 'Report this show' }).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByRole('textbox', { name: 'Anything to add?' }).fill('An ad');

  const request = page.waitForRequest('**/api/reports');
  await pressButton(page, 'Send report');

  await expect(page.getByText('Report sent.')).toBeVisible();
  expect((await request).postDataJSON()).toEqual({
    userId: friend.user.id,
    showId: show.id,
    reason: 'spam',
    comment: 'An ad',
  });
});
