import type { Page } from '@playwright/test';
import type { Account } from '../../dev/client/accounts';
import { createShow } from '../../dev/client/shows';
import { captureScreen } from '../support/captureScreen';
import {
  getButton,
  getTicket,
  openTab,
  pressButton,
} from '../support/controls';
import {
  createFavorites,
  dragFavorite,
  getFavorite,
  openSettings,
  openStats,
} from '../support/profile';
import { expect, test } from '../support/test';

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name })
    .evaluate(heading =>
      heading.parentElement?.parentElement?.scrollIntoView(),
    );
}

/** Imports 5,000 shows over 40 years, with more in the later years. */
async function importLongHistory({ api }: Account) {
  const rows = Array.from({ length: 5_000 }, (_, index) => {
    const year = 1986 + Math.floor(40 * Math.sqrt(index / 5_000));
    const date = new Date(Date.UTC(year, 0, 1 + ((index * 37) % 365)))
      .toISOString()
      .slice(0, 10);
    const artistName =
      index % 9 === 0
        ? '…And You Will Know Us by the Trail of Dead'
        : `Band ${index % (97 + (index % 1_500))}`;
    return `${artistName},The Royal Albert Hall of Arts and Sciences ${index % 61},London,${date}`;
  });
  const body = new FormData();
  body.append(
    'file',
    new File([['Artist,Venue,City,Date', ...rows].join('\n')], 'shows.csv'),
  );
  const { importId } = await api.request<{ importId: string }>(
    'POST',
    '/imports/preview',
    body,
  );
  await api.request('POST', `/imports/${importId}/confirm`, {});
}

test('profile and stats', async ({ openPhone, sampleAccount }) => {
  const { page } = await openPhone(sampleAccount);
  await openTab(page, 'Profile');
  await expect(getFavorite(page, 1)).toBeVisible();
  await captureScreen(page, 'profile');

  await pressButton(page, 'Stats');
  await page.getByRole('button', { name: 'Year:' }).click();
  await captureScreen(page, 'stats-year-sheet');
  await page.getByRole('radio').nth(1).click();
  await captureScreen(page, 'stats');
  await scrollToHeading(page, 'Ratings');
  await captureScreen(page, 'stats-ratings');
  await scrollToHeading(page, 'Top festivals');
  await captureScreen(page, 'stats-years');
});

test('new profile', async ({ createAccount, openPhone, sampleAccount }) => {
  const { page } = await openPhone(await createAccount());
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-new');

  await pressButton(page, 'Choose a handle');
  await page.getByRole('textbox').fill(sampleAccount.user.handle);
  await pressButton(page, 'Save handle');
  await expect(page.getByText('is taken')).toBeVisible();
  await captureScreen(page, 'profile-handle-taken');
  await page.keyboard.press('Escape');

  await pressButton(page, 'Pick a show for slot 1');
  await captureScreen(page, 'favorite-picker-empty');
  await pressButton(page, 'Close');
  await pressButton(page, 'Stats');
  await captureScreen(page, 'stats-empty');
});

test('favorites', async ({ createAccount, openPhone }) => {
  const account = await createAccount({ handle: 'a_very_long_handle_0' });
  await createFavorites(account, [
    'Phoebe Bridgers',
    'Rosalía',
    'Little Simz',
    'Waxahatchee',
  ]);
  await createShow(account, { artistName: 'Sigur Rós', date: '2024-12-02' });
  const { page } = await openPhone(account);
  await getTicket(page, 'Sigur Rós').click();
  await pressButton(page, 'Pin');
  await captureScreen(page, 'favorite-replace');
  await pressButton(page, 'Keep my four');
  await pressButton(page, 'Back');

  await openTab(page, 'Profile');
  await getFavorite(page, 4).click();
  await pressButton(page, 'Unpin');
  await pressButton(page, 'Back');
  await pressButton(page, 'Pick a show for slot 4');
  await captureScreen(page, 'favorite-picker');
  await pressButton(page, 'Close');
  await dragFavorite(page, 3, -1);
  await captureScreen(page, 'favorite-drag');
});

test('stats with one show', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  await createShow(account, { venueName: '' });
  const { page } = await openPhone(account);
  await openStats(page);
  await expect(getButton(page, 'Big Thief, 1 show')).toBeVisible();
  await captureScreen(page, 'stats-one-show');
  await scrollToHeading(page, 'Top festivals');
  await captureScreen(page, 'stats-one-show-years');
});

test('stats with 40 years', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  await importLongHistory(account);
  const { page } = await openPhone(account);
  await openTab(page, 'Profile');
  await expect(page.getByText('5,000', { exact: true })).toBeVisible({
    timeout: 60_000,
  });
  await captureScreen(page, 'profile-long-history');
  await pressButton(page, 'Stats');
  await captureScreen(page, 'stats-long-history');
  await scrollToHeading(page, 'Top festivals');
  await captureScreen(page, 'stats-long-history-years');
});

test('settings', async ({ openPhone, sampleAccount }) => {
  const phone = await openPhone(sampleAccount, {
    notificationPermission: 'denied',
  });
  const { page } = phone;
  await openSettings(page);
  await captureScreen(page, 'settings');
  await pressButton(page, 'Font licenses');
  await captureScreen(page, 'settings-font-licenses');
  await pressButton(page, 'Back');

  await page.getByRole('button', { name: /^Sign out/ }).click();
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, 'Stay signed in');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'settings-delete-account');
});

test('deletion page', async ({ page, stack }) => {
  await page.goto(`${stack.apiUrl}/delete-account`);
  await captureScreen(page, 'web-delete-account');
  await page.getByRole('textbox').fill('someone@example.com');
  await pressButton(page, 'Email me a code');
  await page.getByRole('textbox').fill('123456');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'web-delete-account-code');
});
