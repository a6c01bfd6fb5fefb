import { captureScreen } from '../support/captureScreen';
import { createEmail, expect, test } from '../support/test';

test('welcome and confirmation', async ({ openPhone, readMailedCode }) => {
  const phone = await openPhone();
  const { page } = phone;
  await captureScreen(page, 'welcome');

  await page.getByLabel('Email address').fill('front row');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await captureScreen(page, 'welcome-invalid-email');

  const email = createEmail();
  await page.getByLabel('Email address').fill(email);
  await phone.goOffline();
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText('Can’t reach Houselights')).toBeVisible();
  await captureScreen(page, 'welcome-offline');

  await phone.goOnline();
  await page.getByRole('button', { name: 'Send me a code' }).click();
  const code = await readMailedCode(email);
  await captureScreen(page, 'confirm');

  await page
    .getByLabel('6-digit code')
    .fill(code === '482913' ? '482914' : '482913');
  await expect(page.getByText('4 tries left')).toBeVisible();
  await captureScreen(page, 'confirm-wrong-code');

  await phone.openLink(
    'houselights://confirm?email=you@example.com&code=123456',
  );
  await captureScreen(page, 'confirm-other-link');
});
