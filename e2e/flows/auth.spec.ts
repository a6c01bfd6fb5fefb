import { createShow, listShows } from '../../dev/client/shows';
import { getMailLink, listMails, waitForMail } from '../../dev/mail/inbox';
import { getButton, getTicket, pressButton } from '../support/controls';
import type { Phone } from '../support/Phone';
import { createEmail, expect, test } from '../support/test';

async function submitEmail({ page }: Phone, email: string) {
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send me a code');
  await expect(page.getByText('Check your email')).toBeVisible();
}

test('acceptance check 1: a new account stays on the confirmation screen until the code is entered', async ({
  openPhone,
  readMailedCode,
}) => {
  const email = createEmail();
  const phone = await openPhone();
  const { page } = phone;
  await submitEmail(phone, email);

  await phone.restartApp('houselights://shows/1');
  await expect(page.getByText('Check your email')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await page.getByLabel('6-digit code').fill(await readMailedCode(email));

  await expect(page.getByText('Log your first show')).toBeVisible();
});

test('reports the remaining attempts after a wrong code', async ({
  openPhone,
  readMailedCode,
}) => {
  const email = createEmail();
  const phone = await openPhone();
  await submitEmail(phone, email);
  const code = await readMailedCode(email);

  await phone.page
    .getByLabel('6-digit code')
    .fill(code === '000000' ? '111111' : '000000');

  await expect(
    phone.page.getByText('That code isn’t right. 4 tries left.'),
  ).toBeVisible();
});

test('signs in with the link in the mail', async ({
  openPhone,
  page: browserPage,
  stack,
}) => {
  const email = createEmail().replace('@', '+live@');
  const phone = await openPhone();
  await submitEmail(phone, email);

  await browserPage.goto(getMailLink(await waitForMail(stack.inboxUrl, email)));
  const appLink = browserPage.locator('a[href^="houselights://"]');
  await phone.openLink((await appLink.getAttribute('href')) ?? '');

  await expect(phone.page.getByText('Log your first show')).toBeVisible();
});

test('offers Retry when the server has not answered in 15 seconds', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await page.route('**/api/auth/*', () => {});
  await page.getByLabel('Email address').fill(createEmail());

  await pressButton(page, 'Send me a code');

  await expect(getButton(page, 'Send me a code')).toBeDisabled();
  await expect(getButton(page, 'Retry')).toBeVisible({ timeout: 25_000 });
});

test('returns to Welcome on a 401 and sends the unsynced edit after the next sign-in', async ({
  createAccount,
  openPhone,
  readMailedCode,
  stack,
}) => {
  const account = await createAccount();
  const { email } = account.user;
  await createShow(account, { artistName: 'Wilco' });
  const phone = await openPhone(account);
  const { page } = phone;
  await getTicket(page, 'Wilco').click();
  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: '3 stars' }).click();

  await page.route('**/api/shows/*', route => route.fulfill({ status: 401 }));
  await pressButton(page, 'Save ticket');
  await expect(page.getByText('You were signed out.')).toBeVisible();
  await page.unrouteAll();
  const mailCount = (await listMails(stack.inboxUrl, email)).length;
  await submitEmail(phone, email);
  await page
    .getByLabel('6-digit code')
    .fill(await readMailedCode(email, mailCount));

  await expect.poll(() => listShows(account)).toMatchObject([{ stars: 3 }]);
});

test('keeps the email field in view with large text above a keyboard', async ({
  openPhone,
}) => {
  const { page } = await openPhone(undefined, { fontScale: 2 });

  await page.setViewportSize({ width: 320, height: 260 });

  await expect(page.getByLabel('Email address')).toBeInViewport({ ratio: 1 });
});

test('keeps the code form in view in the space above a keyboard', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await submitEmail(phone, createEmail());

  await phone.page.setViewportSize({ width: 320, height: 320 });

  await expect(getButton(phone.page, 'Confirm')).toBeInViewport();
});
