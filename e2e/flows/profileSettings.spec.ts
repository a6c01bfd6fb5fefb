import { signIn } from '../../dev/client/accounts';
import { createShow, listShows } from '../../dev/client/shows';
import { getButton, getTicket, pressButton } from '../support/controls';
import { openSettings } from '../support/profile';
import { expect, test } from '../support/test';

test('keeps the light theme after a restart', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone(await createAccount());
  const { page } = phone;
  await openSettings(page);
  await page.getByRole('radio', { name: 'Light' }).click();

  await phone.restartApp();
  await expect(page.getByRole('heading', { name: 'Archive' })).toHaveCSS(
    'color',
    'rgb(21, 21, 22)',
  );
});

test('leaves follower approval off until the server has it', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone(await createAccount());
  const { page } = phone;
  const approval = page.getByRole('switch', { name: 'Approve new followers' });
  await openSettings(page);

  await phone.goOffline();
  await approval.click();
  await expect(page.getByText('Can’t reach Houselights')).toBeVisible();
  await expect(approval).not.toBeChecked();

  await phone.goOnline();
  await approval.click();
  await expect(approval).toBeChecked();
});

test('signs out to Welcome', async ({ createAccount, openPhone }) => {
  const phone = await openPhone(await createAccount());
  const { page } = phone;
  await openSettings(page);
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
});

test('warns before signing out with unsynced work', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createShow(account, { artistName: 'Alvvays' });
  const phone = await openPhone(account);
  const { page } = phone;
  await getTicket(page, 'Alvvays').click();
  await phone.goOffline();
  await pressButton(page, 'Pin');
  await pressButton(page, 'Back');

  await openSettings(page);
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await expect(page.getByText('1 change hasn’t synced')).toBeVisible();
  await expect(getButton(page, 'Sign out and erase')).toBeVisible();
});

test('deletes the account after the phrase is typed, and frees the address', async ({
  createAccount,
  openPhone,
  stack,
}) => {
  const account = await createAccount();
  await createShow(account);
  const { page } = await openPhone(account);
  await openSettings(page);
  await pressButton(page, 'Delete account');
  await expect(getButton(page, 'Delete my account')).toBeDisabled();

  await page.getByRole('textbox').fill('Delete my account');
  await pressButton(page, 'Delete my account');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();

  expect(await listShows(await signIn(stack, account.user.email))).toEqual([]);
});

test('leaves the deleted account when the response to its deletion is lost', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone(await createAccount());
  const { page } = phone;
  await page.route('**/api/account', async route => {
    if (route.request().method() !== 'DELETE') {
      return route.continue();
    }
    await route.fetch();
    await route.abort();
  });
  await openSettings(page);
  await pressButton(page, 'Delete account');
  await page.getByRole('textbox').fill('Delete my account');
  await pressButton(page, 'Delete my account');
  await expect(page.getByText('Can’t reach Houselights')).toBeVisible();

  await phone.restartApp();

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  await expect(page.getByText('your shows will be waiting')).toBeHidden();
});

for (const title of ['Blocked people', 'Export', 'Font licenses']) {
  test(`opens ${title} from Settings`, async ({ createAccount, openPhone }) => {
    const { page } = await openPhone(await createAccount());
    await openSettings(page);
    await page.getByRole('button', { name: title }).click();
    await expect(
      page.getByRole('heading', { name: title, exact: true }),
    ).toBeVisible();
  });
}

test('deletes the account on the web page', async ({
  createAccount,
  page,
  readMailedCode,
  stack,
}) => {
  const account = await createAccount();
  await page.goto(`${stack.apiUrl}/delete-account`);
  await page.getByLabel('Your email address').fill(account.user.email);
  await pressButton(page, 'Email me a code');
  await page
    .getByLabel('Six-digit code')
    .fill(await readMailedCode(account.user.email, 1));
  await pressButton(page, 'Delete my account');

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(listShows(account)).rejects.toThrow('401');
});

test("opens the operator's privacy policy", async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const { privacyUrl } = await account.api.request<{ privacyUrl: string }>(
    'GET',
    '/links',
  );
  const phone = await openPhone(account);
  await openSettings(phone.page);
  await phone.page.getByRole('link', { name: 'Privacy policy' }).click();
  await expect.poll(() => phone.getOpenedUrls()).toEqual([privacyUrl]);
});
