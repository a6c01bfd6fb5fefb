import type { Page } from '@playwright/test';
import dayjs from 'dayjs';
import { createShow, uploadPhoto } from '../../dev/client/shows';
import { drawConcertPhoto } from '../../dev/seed/drawConcertPhoto';
import { captureScreen } from '../support/captureScreen';
import { getButton, getTicket, pressButton } from '../support/controls';
import { signInPhone } from '../support/signInPhone';
import { expect, test } from '../support/test';

const PULL_ROUTE = /\/api\/shows(\?|$)/;

async function rateShow(page: Page, artistName: string) {
  await getTicket(page, artistName).click();
  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: '3 stars' }).click();
  await pressButton(page, 'Save ticket');
}

test('archive', async ({ openPhone, sampleAccount }) => {
  const { page } = await openPhone(sampleAccount);
  await expect(getButton(page, 'Year')).toBeVisible();
  await captureScreen(page, 'archive');

  await pressButton(page, 'Artist');
  await captureScreen(page, 'archive-artist-filter');
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'archive-filtered');

  await pressButton(page, 'Search your archive');
  await captureScreen(page, 'archive-search');
  await page.getByRole('textbox').fill('phoebe brigers');
  await captureScreen(page, 'archive-search-results');
  await page.getByRole('textbox').fill('the wrens');
  await captureScreen(page, 'archive-search-no-results');
});

test('show detail and editor', async ({ openPhone, sampleAccount }) => {
  const { page } = await openPhone(sampleAccount);
  await pressButton(page, 'Search your archive');
  await page.getByRole('textbox').fill('phoebe red rocks');
  await getTicket(page, 'Phoebe Bridgers').first().click();
  await expect(getButton(page, 'View photo')).toBeVisible();
  await captureScreen(page, 'show-detail');

  await getButton(page, 'View photo').press('Enter');
  await captureScreen(page, 'photo');
  await pressButton(page, 'Close');

  await pressButton(page, 'More');
  await captureScreen(page, 'show-detail-menu');
  await pressButton(page, 'Delete show');
  await captureScreen(page, 'show-detail-delete');
  await pressButton(page, 'Keep it');

  await pressButton(page, 'Edit');
  await captureScreen(page, 'editor');
  await pressButton(page, 'Change photo');
  await captureScreen(page, 'editor-photo');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Add an opener');
  await captureScreen(page, 'editor-openers');
  await pressButton(page, 'Done');
  await pressButton(page, 'Edit details');
  await page.getByRole('textbox', { name: 'Artist' }).fill('');
  await page.getByRole('radio', { name: 'Month' }).click();
  await pressButton(page, 'Save ticket');
  await captureScreen(page, 'editor-details');
  await pressButton(page, 'Close');
  await captureScreen(page, 'editor-discard');
});

test('first pull', async ({ createAccount, openPhone }) => {
  const { page } = await openPhone(await createAccount());
  await expect(page.getByText('Log your first show')).toBeVisible();
  await captureScreen(page, 'archive-empty');
});

test('first pull that is slow and fails', async ({
  createAccount,
  openPhone,
  stack,
}) => {
  const account = await createAccount();
  const phone = await openPhone();
  const { page } = phone;
  await page.route(PULL_ROUTE, () => {});
  await signInPhone(phone, stack, account.user.email);
  await captureScreen(page, 'archive-loading');

  await page.route(PULL_ROUTE, route => route.fulfill({ status: 503 }));
  await phone.restartApp();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'archive-failed');
});

test('sync problems', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  const { id } = await createShow(account, { artistName: 'Wilco' });
  await createShow(account, { artistName: 'Low' });
  const phone = await openPhone(account);
  const { page } = phone;
  await expect(getTicket(page, 'Low')).toBeVisible();

  await phone.goOffline();
  await rateShow(page, 'Wilco');
  await account.api.request('DELETE', `/shows/${id}`);
  await phone.goOnline();
  await expect(page.getByText('Deleted on another phone')).toBeVisible();
  await captureScreen(page, 'sync-deleted-elsewhere');
  await pressButton(page, 'Discard this ticket');
  await captureScreen(page, 'sync-discard');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await page.route('**/api/shows/*', route =>
    route.fulfill({ status: 422, json: { error: { code: 'future_date' } } }),
  );
  await rateShow(page, 'Low');
  await expect(page.getByText('This ticket couldn’t sync')).toBeVisible();
  await captureScreen(page, 'sync-refused');
  await pressButton(page, 'Back');
  await captureScreen(page, 'archive-needs-attention');
});

test('merge', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  await createShow(account, {
    artistName: 'Wilko',
    photoKey: await uploadPhoto(account, await drawConcertPhoto(20, 2)),
    stars: 4,
    review: 'Impossible Germany, eleven minutes of it.',
  });
  const phone = await openPhone(account);
  const { page } = phone;
  await getTicket(page, 'Wilko').click();
  await phone.goOffline();
  await pressButton(page, 'Edit');
  await pressButton(page, 'Edit details');
  await page.getByRole('textbox', { name: 'Artist' }).fill('Wilco');
  await pressButton(page, 'Save ticket');
  await createShow(account, {
    artistName: 'Wilco',
    photoKey: await uploadPhoto(account, await drawConcertPhoto(280, 1)),
    stars: 2,
    review: 'Stuck behind a pillar.',
  });
  await phone.goOnline();

  await expect(getButton(page, 'Merge tickets')).toBeVisible();
  await captureScreen(page, 'sync-duplicate');
  await pressButton(page, 'Merge tickets');
  await captureScreen(page, 'sync-merge');
});

test('expired session', async ({ createAccount, openPhone }) => {
  const phone = await openPhone(await createAccount());
  await phone.page.route(PULL_ROUTE, route => route.fulfill({ status: 401 }));
  await phone.restartApp();
  await expect(phone.page.getByText('You were signed out.')).toBeVisible();
  await captureScreen(phone.page, 'welcome-expired');
});

test('recovery', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new DOMException('storage cannot be read', 'UnknownError');
    };
  });
  await phone.restartApp();
  await expect(getButton(phone.page, 'Try again')).toBeVisible();
  await captureScreen(phone.page, 'recovery');
});

test('anniversary, long content and pending sync', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createShow(account, {
    artistName: '…And You Will Know Us by the Trail of Dead',
    venueName: 'The Royal Albert Hall of Arts and Sciences, South Kensington',
    city: 'London',
    date: dayjs().subtract(4, 'year').format('YYYY-MM-DD'),
    supportingArtists: ['宇多田ヒカル', 'Мумий Тролль'],
    visibility: 'private',
    review: 'Two drummers, no encore, ears ringing until Tuesday. '.repeat(9),
  });
  const phone = await openPhone(account);
  const { page } = phone;
  await getTicket(page, '…And You').click();
  await phone.goOffline();
  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: '3 stars' }).click();
  await pressButton(page, 'Save ticket');
  await captureScreen(page, 'show-detail-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'archive-on-this-day');
});
