import sharp from 'sharp';
import { createShow } from '../../dev/client/shows';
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
  openStats,
} from '../support/profile';
import { expect, test } from '../support/test';

const FOUR_ARTISTS = ['Alvvays', 'Beach House', 'Caribou', 'Deerhunter'];

test('acceptance check 10: pinning a fifth favorite asks which slot to replace', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createFavorites(account, FOUR_ARTISTS);
  await createShow(account, { artistName: 'Sigur Rós' });
  const { page } = await openPhone(account);

  await getTicket(page, 'Sigur Rós').click();
  await pressButton(page, 'Pin');
  await expect(
    page.getByText('Which show should Sigur Rós replace?'),
  ).toBeVisible();
  await page
    .getByRole('button', { name: 'Replace slot 2: Beach House' })
    .click();

  await pressButton(page, 'Back');
  await openTab(page, 'Profile');
  await expect(getFavorite(page, 2, 'Sigur Rós')).toBeVisible();
});

test('keeps the order of a favorite dragged offline after a restart, and syncs it', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createFavorites(account, FOUR_ARTISTS);
  const phone = await openPhone(account);
  const { page } = phone;
  await openTab(page, 'Profile');
  await expect(getFavorite(page, 1, 'Alvvays')).toBeVisible();
  await phone.goOffline();

  await dragFavorite(page, 1, 2);
  await page.mouse.up();
  await expect(getFavorite(page, 3, 'Alvvays')).toBeVisible();

  await phone.restartApp();
  await openTab(page, 'Profile');
  await expect(getFavorite(page, 1, 'Beach House')).toBeVisible();
  await expect(getFavorite(page, 3, 'Alvvays')).toBeVisible();

  const upload = page.waitForResponse(/\/favorites$/);
  await phone.goOnline();
  await upload;
  const otherPhone = await openPhone(account);
  await openTab(otherPhone.page, 'Profile');
  await expect(getFavorite(otherPhone.page, 3, 'Alvvays')).toBeVisible();
});

test('fills the empty slot that was pressed', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createShow(account, { artistName: 'Alvvays' });
  const { page } = await openPhone(account);
  await openTab(page, 'Profile');
  await pressButton(page, 'Pick a show for slot 3');
  await getTicket(page, 'Alvvays').click();
  await expect(getFavorite(page, 3, 'Alvvays')).toBeVisible();
});

test('frees the slot of an unpinned show and of a deleted show', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createFavorites(account, FOUR_ARTISTS);
  const { page } = await openPhone(account);
  await openTab(page, 'Profile');

  await getFavorite(page, 1).click();
  await pressButton(page, 'Unpin');
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Pick a show for slot 1')).toBeVisible();

  await getFavorite(page, 2).click();
  await pressButton(page, 'More');
  await pressButton(page, 'Delete show');
  await pressButton(page, 'Delete ticket');
  await expect(getButton(page, 'Pick a show for slot 2')).toBeVisible();
});

test('refuses a taken handle and saves a free one', async ({
  createAccount,
  openPhone,
}) => {
  const other = await createAccount();
  const { page } = await openPhone(await createAccount());
  await openTab(page, 'Profile');
  await pressButton(page, 'Choose a handle');

  await page.getByRole('textbox', { name: 'Handle' }).fill(other.user.handle);
  await pressButton(page, 'Save handle');
  await expect(page.getByText(`@${other.user.handle} is taken.`)).toBeVisible();

  await page.getByRole('textbox', { name: 'Handle' }).fill('@Rail_Rider ');
  await pressButton(page, 'Save handle');
  await expect(page.getByText('@rail_rider', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Choose a handle')).toBeHidden();
});

test('sets and removes the profile photo', async ({
  createAccount,
  openPhone,
}) => {
  const buffer = await sharp({
    create: { width: 900, height: 700, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
  const phone = await openPhone(await createAccount());
  const { page } = phone;
  await openTab(page, 'Profile');

  await pressButton(page, 'Change profile photo');
  await phone.chooseFile(getButton(page, 'Choose from library'), {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await expect(page.getByTestId('avatar-photo')).toBeVisible();

  await pressButton(page, 'Change profile photo');
  await pressButton(page, 'Remove photo');
  await expect(page.getByTestId('avatar-photo')).toBeHidden();
});

test('opens the matching tickets from each part of Stats, offline', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createShow(account, { artistName: 'Alvvays', date: '2024-04-12' });
  await createShow(account, {
    artistName: 'Caribou',
    venueName: 'Roundhouse',
    city: 'London',
    date: '2025-07-01',
    stars: 4,
  });
  const phone = await openPhone(account);
  const { page } = phone;
  await expect(getTicket(page, 'Caribou')).toBeVisible();
  await phone.goOffline();
  await openStats(page);

  for (const name of [
    'July 2025',
    '2025',
    'Caribou',
    'Roundhouse, London',
    '4 stars',
  ]) {
    await pressButton(page, `${name}, 1 show`);
    await expect(getTicket(page, 'Caribou')).toBeVisible();
    await expect(getTicket(page, 'Alvvays')).toBeHidden();
    await pressButton(page, 'Back');
  }

  await pressButton(page, 'Year: 2025');
  await page.getByRole('radio', { name: '2024' }).click();
  await expect(getButton(page, 'April 2024, 1 show')).toBeVisible();
});

test('counts a new follower and opens the list', async ({
  createAccount,
  openPhone,
}) => {
  const [account, follower] = [await createAccount(), await createAccount()];
  const { page } = await openPhone(account);
  await openTab(page, 'Profile');
  await expect(getButton(page, '0 followers')).toBeVisible();

  await follower.api.request('PUT', `/follows/${account.user.id}`);
  await openTab(page, 'Archive');
  await openTab(page, 'Profile');
  await pressButton(page, '1 follower');
  await expect(
    page.getByText(`@${follower.user.handle}`, { exact: true }),
  ).toBeVisible();
});

for (const [rowTitle, title] of [
  ['Stats', 'Stats'],
  ['Friends', 'Friends'],
  ['Share archive', 'Share archive'],
  ['Import shows', 'Import'],
]) {
  test(`opens ${title} from Profile`, async ({ createAccount, openPhone }) => {
    const { page } = await openPhone(await createAccount());
    await openTab(page, 'Profile');
    await pressButton(page, rowTitle);
    await expect(
      page.getByRole('heading', { name: title, exact: true }),
    ).toBeVisible();
  });
}

test('drags a favorite again from the slot that it was moved to', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createFavorites(account, FOUR_ARTISTS);
  const { page } = await openPhone(account);
  await openTab(page, 'Profile');
  await dragFavorite(page, 1, 3);
  await page.mouse.up();
  await expect(getFavorite(page, 4, 'Alvvays')).toBeVisible();

  await dragFavorite(page, 4, -2);
  await page.mouse.up();

  await expect(getFavorite(page, 2, 'Alvvays')).toBeVisible();
});
