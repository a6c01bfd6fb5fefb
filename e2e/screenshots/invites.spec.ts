import { requestCode } from '../../dev/client/accounts';
import { createShow } from '../../dev/client/shows';
import { getMailLink, waitForMail } from '../../dev/mail/inbox';
import { captureScreen } from '../support/captureScreen';
import { getButton, pressButton } from '../support/controls';
import { openFriends } from '../support/friends';
import {
  chooseInviteShow,
  createInvite,
  expireInvite,
  pasteInviteLink,
} from '../support/invites';
import { createEmail, test } from '../support/test';

test('sending an invite', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  await createShow(account, { stars: 4 });
  await createShow(account, { artistName: 'Mitski', visibility: 'private' });
  const phone = await openPhone(account);
  const { page } = phone;
  await openFriends(page);
  await pressButton(page, 'Invite by text');
  await captureScreen(page, 'invite-choose');

  await page.getByRole('button', { name: 'Mitski' }).click();
  await captureScreen(page, 'invite-private');

  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Big Thief' }).click();
  await captureScreen(page, 'invite');

  await pressButton(page, 'Write the text');
  await phone.shareSheet.waitFor();
  await captureScreen(page, 'invite-sms');

  await phone.closeShareSheet();
  await captureScreen(page, 'invite-sent');

  await phone.goOffline();
  await captureScreen(page, 'invite-offline');
});

test('receiving an invite', async ({
  createAccount,
  openPhone,
  readMailedCode,
  stack,
}) => {
  const inviter = await createAccount({ handle: 'side_of_stage' });
  const invite = await createInvite(inviter);
  const expired = await createInvite(inviter, { artistName: 'Wilco' });
  await expireInvite(stack, expired.showId);
  const phone = await openPhone();
  const { page } = phone;
  await phone.openLink(expired.url);
  await page.getByText('This invite has expired').waitFor();
  await captureScreen(page, 'invite-welcome-expired');

  await pressButton(page, 'Dismiss the invite');
  await pasteInviteLink(page, 'See you there');
  await captureScreen(page, 'invite-paste');

  await page.getByRole('textbox', { name: 'Invite link' }).fill(invite.url);
  await pressButton(page, 'Use this invite');
  await page.getByText('saved you a ticket').waitFor();
  await captureScreen(page, 'invite-welcome');

  const email = createEmail();
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send me a code');
  await page.getByText('Check your email').waitFor();
  await captureScreen(page, 'invite-confirm');

  await page.getByLabel('6-digit code').fill(await readMailedCode(email));
  await getButton(page, 'Add to my archive').waitFor();
  await captureScreen(page, 'invite-claimed');

  await phone.openLink(expired.url);
  await page.getByText('This invite has expired').waitFor();
  await captureScreen(page, 'invite-expired');

  await phone.goOffline();
  await phone.openLink(invite.url);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'invite-claim-offline');
});

test('pages and mail', async ({ createAccount, page, stack }) => {
  const { url } = await createInvite(await createAccount());
  await page.goto(url);
  await captureScreen(page, 'page-invite');

  await page.goto(`${url}x`);
  await captureScreen(page, 'page-invite-not-found');

  const email = createEmail();
  await requestCode(stack, email);
  const mail = await waitForMail(stack.inboxUrl, email);
  await page.goto(getMailLink(mail));
  await captureScreen(page, 'page-confirm');

  await page.goto('about:blank');
  await page.setContent(mail.html);
  await captureScreen(page, 'mail-code');
});

test('invite states', async ({ createAccount, openPhone }) => {
  const { url } = await createInvite(
    await createAccount({ handle: 'a_very_long_handle_x' }),
  );
  const account = await createAccount();
  const phone = await openPhone(account);
  const { page } = phone;
  await openFriends(page);
  await pressButton(page, 'Invite by text');
  await captureScreen(page, 'invite-choose-empty');

  await createShow(account);
  const { promise: response, resolve: sendResponse } =
    Promise.withResolvers<void>();
  await page.route('**/claim', route => response.then(() => route.continue()));
  await phone.restartApp(url);
  await captureScreen(page, 'invite-claim-loading');

  sendResponse();
  await getButton(page, 'Open your ticket').waitFor();
  await captureScreen(page, 'invite-already-logged');

  await pressButton(page, 'Open your ticket');
  await phone.goOffline();
  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: '3 stars' }).click();
  await pressButton(page, 'Save ticket');
  await pressButton(page, 'Back');
  await openFriends(page);
  await chooseInviteShow(page, 'Big Thief');
  await captureScreen(page, 'invite-unsynced');
});
