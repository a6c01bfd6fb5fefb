import type { Page } from '@playwright/test';

export function getBell(page: Page) {
  return page.getByRole('button', { name: /^Notifications/ });
}

/** A row of the list. A system notification's name starts with its title, so it does not match. */
export function getNotificationRow(page: Page, sentence: string) {
  return page
    .getByRole('button', { name: sentence })
    .and(page.getByRole('button', { name: /^(New: )?@/ }));
}
