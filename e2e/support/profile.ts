import type { Page } from '@playwright/test';
import type { Account } from '../../dev/client/accounts';
import { createShow, setFavorites } from '../../dev/client/shows';
import { openTab, pressButton } from './controls';

const HOLD_MS = 600;

export async function openSettings(page: Page) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');
}

export async function openStats(page: Page) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Stats');
}

export async function createFavorites(account: Account, artistNames: string[]) {
  const showIds = [];
  for (const artistName of artistNames) {
    showIds.push((await createShow(account, { artistName })).id);
  }
  await setFavorites(account, showIds);
}

/** slotNumber starts at 1. */
export function getFavorite(page: Page, slotNumber: number, artistName = '') {
  return page.getByRole('button', {
    name: `Favorite ${slotNumber}: ${artistName}`,
  });
}

/** Holds a favorite and moves it by a number of slots. The caller releases the mouse. */
export async function dragFavorite(
  page: Page,
  slotNumber: number,
  slotDistance: number,
) {
  const favorite = getFavorite(page, slotNumber);
  await favorite.hover();
  const box = await favorite.boundingBox();
  if (box === null) {
    throw new Error(`favorite ${slotNumber} is not visible`);
  }
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
  await page.mouse.move(
    box.x + box.width * (0.5 + slotDistance * 1.1),
    box.y + box.height / 2,
    { steps: 10 },
  );
}
