import type { Page } from '@playwright/test';
import type { Account } from '../../dev/client/accounts';
import { openTab, pressButton } from './controls';

export function getHandle({ user }: Account) {
  return `@${user.handle}`;
}

export function getFeedCard(page: Page, text: string) {
  return page.getByRole('article').filter({ hasText: text });
}

export async function openFriends(page: Page) {
  await openTab(page, 'Feed');
  await pressButton(page, 'Friends');
}

export function searchHandle(page: Page, handle: string) {
  return page.getByRole('textbox', { name: 'Search by handle' }).fill(handle);
}

/** Opens a profile from the Friends screen. */
export async function openUserProfile(page: Page, handle: string) {
  await searchHandle(page, handle);
  await page
    .getByRole('button', { name: new RegExp(`^${handle}(, Follows you)?$`) })
    .click();
}

/** Opens the detail of a show in the feed. */
export function openFeedShow(page: Page, artistName: string) {
  return getFeedCard(page, artistName)
    .getByRole('button', { name: artistName })
    .first()
    .click();
}

export function scrollToLastFeedCard(page: Page) {
  return page
    .getByRole('article')
    .evaluateAll(cards =>
      cards
        .sort(
          (left, right) =>
            right.getBoundingClientRect().top -
            left.getBoundingClientRect().top,
        )[0]
        ?.scrollIntoView(),
    );
}
