import { expect } from '@playwright/test';
import { requestCode } from '../../dev/client/accounts';
import type { StackAddresses } from '../../dev/stack/startStack';
import type { Phone } from './Phone';

/** Signs in as a user does with the mail's link, so that each phone has its own session. */
export async function signInPhone(
  phone: Phone,
  stack: StackAddresses,
  email: string,
) {
  const code = await requestCode(stack, email);
  await phone.restartApp(
    `houselights://confirm?${new URLSearchParams({ email, code })}`,
  );
  await phone.page
    .getByRole('button', { name: 'Sign in', exact: true })
    .click();
  await expect(phone.page.getByRole('tab', { name: 'Archive' })).toBeVisible();
}
