import dayjs from 'dayjs';
import { createShow } from '../../dev/client/shows';
import { captureScreen } from '../support/captureScreen';
import { getButton, getTicket, pressButton } from '../support/controls';
import { expect, test } from '../support/test';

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
