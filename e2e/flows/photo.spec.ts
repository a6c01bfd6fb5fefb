import sharp from 'sharp';
import { createShow, listShows, uploadPhoto } from '../../dev/client/shows';
import { drawConcertPhoto } from '../../dev/seed/drawConcertPhoto';
import { getButton, getTicket, pressButton } from '../support/controls';
import type { Phone } from '../support/Phone';
import { expect, test } from '../support/test';

async function attachPhoto(phone: Phone, buffer: Buffer) {
  const { page } = phone;
  await getTicket(page, 'Wilco').click();
  await pressButton(page, 'Edit');
  await pressButton(page, 'Add a photo');
  await phone.chooseFile(getButton(page, 'Choose from library'), {
    name: 'night.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await pressButton(page, 'Save ticket');
  await expect(getButton(page, 'View photo')).toBeVisible();
}

test('keeps a photo whose upload fails across a restart, and uploads it later', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createShow(account, { artistName: 'Wilco' });
  const phone = await openPhone(account);
  const { page } = phone;
  await page.route('**/api/media', route => route.fulfill({ status: 503 }));
  await attachPhoto(phone, await drawConcertPhoto(280, 1));
  await phone.restartApp();
  const ticket = getTicket(page, 'Wilco');
  await expect(ticket).toContainText('Syncing');
  await expect(ticket.getByTestId('photo-print')).toBeVisible();

  await page.unrouteAll();

  await expect(ticket).not.toContainText('Syncing', { timeout: 30_000 });
  expect(await listShows(account)).toMatchObject([
    { photoKey: expect.any(String) },
  ]);
});

test('resizes a photo to a long edge of 2048 pixels', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createShow(account, { artistName: 'Wilco' });
  const phone = await openPhone(account);
  const largePhoto = await sharp(await drawConcertPhoto(280, 1))
    .resize(3000, 4000)
    .toBuffer();
  await attachPhoto(phone, largePhoto);

  await getButton(phone.page, 'View photo').press('Enter');

  const image = phone.page.getByRole('img', { name: 'Photo from the night' });
  await expect(image.locator('img').or(image).last()).toHaveJSProperty(
    'naturalHeight',
    2048,
  );
});

test('removes a photo', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  const photoKey = await uploadPhoto(account, await drawConcertPhoto(20, 2));
  await createShow(account, { artistName: 'Wilco', photoKey });
  const { page } = await openPhone(account);
  await getTicket(page, 'Wilco').click();
  await pressButton(page, 'Edit');

  await pressButton(page, 'Change photo');
  await pressButton(page, 'Remove photo');
  await pressButton(page, 'Save ticket');

  await expect
    .poll(() => listShows(account))
    .toMatchObject([{ photoKey: null }]);
});

test('keeps the photo of a show that is deleted elsewhere while it is edited', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const photoKey = await uploadPhoto(account, await drawConcertPhoto(20, 2));
  const { id } = await createShow(account, { artistName: 'Wilco', photoKey });
  const phone = await openPhone(account);
  const { page } = phone;
  const download = page.waitForResponse(/size=full/);
  await getTicket(page, 'Wilco').click();
  await download;
  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: '3 stars' }).click();
  await phone.goOffline();
  await account.api.request('DELETE', `/shows/${id}`);
  await phone.goOnline();
  await expect(page.getByText('Log your first show')).toBeAttached();

  await pressButton(page, 'Save ticket');

  await expect
    .poll(() => listShows(account))
    .toMatchObject([{ stars: 3, photoKey: expect.any(String) }]);
});
