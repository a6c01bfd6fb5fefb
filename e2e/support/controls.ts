import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string) {
  return getButton(page, name).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** The pressable tickets whose sentence contains text. */
export function getTicket(page: Page, text: string) {
  return page
    .getByRole('button', { name: text })
    .and(page.getByRole('button', { name: /, (first time|repeat|surprise)/ }));
}
