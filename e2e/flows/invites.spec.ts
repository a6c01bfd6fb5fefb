import type { Page } from '@playwright/test';
import { createShow, listShows } from '../../dev/client/shows';
import {
  getButton,
  getTicket,
  openTab,
  pressButton,
} from '../support/controls';
import { getFeedCard, getHandle, openFriends } from '../support/friends';
import {
  chooseInviteShow,
  createInvite,
  expireInvite,
  pasteInviteLink,
} from '../support/invites';
import { getBell, getNotificationRow } from '../support/notifications';
import { createEmail, expect, test } from '../support/test';

async function submitEmail(page: Page, email: string) {
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send me a code');
  await expect(page.getByText('Check your email')).toBeVisible();
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name });
}

test('acceptance check 8: a new user who signs up through a texted link finds the show under Suggestions', async ({
  createAccount,
  openPhone,
  readMailedCode,
}) => {
  test.slow();
  const inviter = await createAccount();
  await createShow(inviter, { artistName: 'Big Thief' });
  const inviterPhone = await openPhone(inviter);
  await openFriends(inviterPhone.page);
  await chooseInviteShow(inviterPhone.page, 'Big Thief');
  await pressButton(inviterPhone.page, 'Write the text');
  const link = (await inviterPhone.readSharedSms()).split(' ').at(-1);
  await inviterPhone.closeShareSheet();

  const email = createEmail();
  const phone = await openPhone();
  const { page } = phone;
  await phone.restartApp(link);
  await expect(
    page.getByText(
      `${getHandle(inviter)} saved you a ticket from Ryman Auditorium.`,
    ),
  ).toBeVisible();
  await submitEmail(page, email);
  await phone.restartApp();
  await page.getByLabel('6-digit code').fill(await readMailedCode(email));
  await pressButton(page, 'Later');
  await openFriends(page);
  await pressButton(page, 'Add it: Big Thief');

  await expect(page.getByText('Nashville · 12 Apr 2024')).toBeVisible();
  await expect(getButton(page, 'Save ticket')).toBeVisible();
  await inviterPhone.restartApp();
  await getBell(inviterPhone.page).click();
  await expect(
    getNotificationRow(inviterPhone.page, 'accepted your invite for Big Thief'),
  ).toBeVisible();
});

test('an existing user logs the show from the link on the landing page', async ({
  createAccount,
  openPhone,
  page: browserPage,
}) => {
  const { url } = await createInvite(await createAccount());
  const invitee = await createAccount();
  const phone = await openPhone(invitee);

  await browserPage.goto(url);
  const appLink = browserPage.getByRole('link', {
    name: 'Open in Houselights',
  });
  await phone.openLink((await appLink.getAttribute('href')) ?? '');
  await pressButton(phone.page, 'Add to my archive');
  await pressButton(phone.page, 'Save ticket');

  await expect
    .poll(() => listShows(invitee))
    .toMatchObject([{ artistName: 'Big Thief' }]);
});

test('offers to follow the inviter after a cold start from the link', async ({
  createAccount,
  openPhone,
}) => {
  const inviter = await createAccount();
  const { url } = await createInvite(inviter);
  const phone = await openPhone(await createAccount());

  await phone.restartApp(url);
  await pressButton(phone.page, `Follow ${getHandle(inviter)}`);
  await pressButton(phone.page, 'Later');
  await openTab(phone.page, 'Feed');

  await expect(getFeedCard(phone.page, 'Big Thief')).toBeVisible();
});

test('opens the existing ticket of an invitee who has logged the show', async ({
  createAccount,
  openPhone,
}) => {
  const { url } = await createInvite(await createAccount());
  const invitee = await createAccount();
  await createShow(invitee, { review: 'Front row.' });
  const phone = await openPhone(invitee);

  await phone.openLink(url);
  await pressButton(phone.page, 'Open your ticket');

  await expect(phone.page.getByText('Front row.')).toBeVisible();
});

test('closes an open sheet when a link opens another screen', async ({
  createAccount,
  openPhone,
}) => {
  const { url } = await createInvite(await createAccount());
  const invitee = await createAccount();
  await createShow(invitee, { artistName: 'Wilco' });
  const phone = await openPhone(invitee);
  await getTicket(phone.page, 'Wilco').click();
  await pressButton(phone.page, 'Suggest');

  await phone.openLink(url);

  await expect(getButton(phone.page, 'Add to my archive')).toBeVisible();
  await expect(getHeading(phone.page, 'Suggest to a friend')).toBeHidden();
});

test('claims an invite that was opened offline at the next launch', async ({
  createAccount,
  openPhone,
}) => {
  const { url } = await createInvite(await createAccount());
  const phone = await openPhone(await createAccount());
  await phone.goOffline();
  await phone.openLink(url);
  await expect(
    getHeading(phone.page, 'Couldn’t open your invite'),
  ).toBeVisible();

  await phone.goOnline();
  await phone.restartApp();

  await expect(getButton(phone.page, 'Add to my archive')).toBeVisible();
});

test('accepts a whole message pasted on Welcome', async ({
  createAccount,
  openPhone,
}) => {
  const { url } = await createInvite(await createAccount());
  const { page } = await openPhone();

  await pasteInviteLink(page, `Remember Big Thief? ${url}`);

  await expect(page.getByText('saved you a ticket from Ryman')).toBeVisible();
});

test('refuses pasted text without a link', async ({ openPhone }) => {
  const { page } = await openPhone();

  await pasteInviteLink(page, 'Remember Big Thief?');

  await expect(page.getByText('That isn’t an invite link.')).toBeVisible();
});

test('has a message for each invite that cannot be claimed', async ({
  createAccount,
  openPhone,
  stack,
}) => {
  const [inviter, invitee, otherUser] = [
    await createAccount(),
    await createAccount(),
    await createAccount(),
  ];
  const expired = await createInvite(inviter, { artistName: 'Wilco' });
  await expireInvite(stack, expired.showId);
  const claimed = await createInvite(inviter, { artistName: 'Pulp' });
  await otherUser.api.request('POST', `/invites/${claimed.token}/claim`);
  const deleted = await createInvite(inviter, { artistName: 'Mitski' });
  await inviter.api.request('DELETE', `/shows/${deleted.showId}`);
  const own = await createInvite(invitee);
  const phone = await openPhone(invitee);

  for (const [url, expectedTitle] of [
    [expired.url, 'This invite has expired'],
    [claimed.url, 'This invite has been used'],
    [deleted.url, 'This show is no longer shared'],
    [own.url, 'This is your own invite'],
    [own.url.slice(0, -3), 'We can’t find this invite'],
  ]) {
    await phone.openLink(url);
    await expect(getHeading(phone.page, expectedTitle)).toBeVisible();
  }
});

test('explains why a private show cannot be sent', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createShow(account, { visibility: 'private' });
  const { page } = await openPhone(account);

  await openFriends(page);
  await chooseInviteShow(page, 'Big Thief');

  await expect(getHeading(page, 'Only you can see this show')).toBeVisible();
});

test('offers to send an unsynced show once it has synced', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createShow(account);
  const phone = await openPhone(account);
  const { page } = phone;
  await getTicket(page, 'Big Thief').click();
  await phone.goOffline();
  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: '3 stars' }).click();
  await pressButton(page, 'Save ticket');
  await pressButton(page, 'Back');
  await openFriends(page);
  await chooseInviteShow(page, 'Big Thief');
  await expect(getHeading(page, 'This ticket hasn’t synced yet')).toBeVisible();

  await phone.goOnline();

  await expect(getButton(page, 'Write the text')).toBeVisible();
});

test('the landing page loads its typefaces from the server', async ({
  createAccount,
  page,
}) => {
  const { url } = await createInvite(await createAccount());

  await page.goto(url);
  const statuses = await page.evaluate(async () =>
    Array.from(await document.fonts.ready, font => font.status),
  );

  expect(new Set(statuses)).toEqual(new Set(['loaded']));
});
