import { createShow, listShows, uploadPhoto } from '../../dev/client/shows';
import { drawConcertPhoto } from '../../dev/seed/drawConcertPhoto';
import { SAMPLE_USER_ID } from '../../dev/setlistfm/catalog';
import {
  chooseImportFile,
  openExport,
  openImport,
  startSetlistFmImport,
} from '../support/importFiles';
import { expect, test as baseTest } from '../support/test';

const HISTORY =
  'Artist;Venue;Date\nLow;Paradiso;24.07.2019\nWilco;Melkweg;01.05.2018\nBeck;Melkweg;';

/** A new account, on the Import screen. */
const test = baseTest.extend({
  account: ({ createAccount }, provide) => createAccount().then(provide),
  phone: async ({ account, openPhone }, provide) => {
    const phone = await openPhone(account);
    await openImport(phone);
    await provide(phone);
  },
});

function pressButton({ page }, name) {
  return page.getByRole('button', { name }).click();
}

test('imports a file into the archive once it is confirmed', async ({
  account,
  phone,
}) => {
  await chooseImportFile(phone, HISTORY);
  await expect(
    phone.page.getByRole('heading', { name: '2 shows' }),
  ).toBeVisible();
  expect(await listShows(account)).toEqual([]);

  await pressButton(phone, 'Import 2 shows');
  await pressButton(phone, 'Open archive');

  await expect(
    phone.page.getByRole('button', { name: /Low.*24 July 2019/ }),
  ).toBeVisible();
});

test('lists each skipped row with its line and reason', async ({ phone }) => {
  await chooseImportFile(phone, HISTORY);
  await pressButton(phone, /1 row skipped/);

  await expect(phone.page.getByRole('dialog')).toContainText(
    /No date.*Beck · Melkweg.*Line 4/,
  );
});

test('asks for the date order when the file cannot settle it', async ({
  account,
  phone,
}) => {
  await chooseImportFile(phone, 'Artist,Date\nLow,04/07/2019');
  await expect(
    phone.page.getByRole('button', { name: 'Choose the date first' }),
  ).toBeDisabled();

  await pressButton(phone, '4 July 2019');
  await pressButton(phone, 'Import 1 show');

  await expect
    .poll(() => listShows(account))
    .toMatchObject([{ date: '2019-07-04' }]);
});

test('imports with the column, rating scale and visibility that the user chose', async ({
  account,
  phone,
}) => {
  await chooseImportFile(
    phone,
    'Artist,Date,Hangout,Rating\nLow,2019-07-04,Paradiso,4',
  );
  await pressButton(phone, /^Columns/);
  await pressButton(phone, 'Hangout: Not imported');
  await phone.page.getByRole('radio', { name: 'Venue', exact: true }).click();
  await pressButton(phone, 'Done');
  await phone.page.getByRole('radio', { name: '10', exact: true }).click();
  await phone.page.getByRole('radio', { name: 'Only me' }).click();
  await pressButton(phone, 'Import 1 show');

  await expect
    .poll(() => listShows(account))
    .toMatchObject([
      { venueName: 'Paradiso', stars: 2, visibility: 'private' },
    ]);
});

test('undoes a past import', async ({ phone }) => {
  await chooseImportFile(phone, HISTORY);
  await pressButton(phone, 'Import 2 shows');
  await expect(phone.page.getByText('2 shows imported')).toBeVisible();
  await pressButton(phone, 'Back');

  await pressButton(phone, /My concerts\.csv/);
  await pressButton(phone, 'Undo import');
  await pressButton(phone, 'Remove the tickets');
  await expect(phone.page.getByText('Import undone')).toBeVisible();
  await pressButton(phone, 'Open archive');

  await expect(phone.page.getByText('Log your first show')).toBeVisible();
});

test('names the limit of a file that is too large', async ({ phone }) => {
  await chooseImportFile(phone, Buffer.alloc(11 * 2 ** 20, 'a'));

  await expect(phone.page.getByRole('alert')).toContainText('limit of 10 MB');
});

test('confirms again after a lost connection', async ({ account, phone }) => {
  await chooseImportFile(phone, HISTORY);
  await expect(
    phone.page.getByRole('heading', { name: '2 shows' }),
  ).toBeVisible();
  await phone.goOffline();
  await pressButton(phone, 'Import 2 shows');
  await expect(phone.page.getByText(/Can’t reach Houselights/)).toBeVisible();

  await phone.goOnline();
  await pressButton(phone, 'Import 2 shows');

  await expect.poll(() => listShows(account)).toHaveLength(2);
});

test('resumes a setlist.fm import after the app restarts, and groups its nights', async ({
  account,
  phone,
}) => {
  await startSetlistFmImport(phone, SAMPLE_USER_ID);
  await expect(
    phone.page.getByRole('button', { name: 'Cancel import' }),
  ).toBeVisible();
  await phone.restartApp();
  await openImport(phone);
  await pressButton(phone, /sample on setlist\.fm/);

  await phone.page.getByRole('switch', { name: /One ticket a night/ }).click();
  await pressButton(phone, /^Import \d+ shows/);

  await expect(phone.page.getByText(/shows imported/)).toBeVisible();
  const shows = await listShows(account);
  expect(shows.flatMap(show => show.supportingArtists)).not.toEqual([]);
});

test('offers to change a setlist.fm user name that has no shows', async ({
  phone,
}) => {
  await startSetlistFmImport(phone, 'nobody');
  await pressButton(phone, 'Change the name');

  await expect(
    phone.page.getByRole('textbox', { name: 'User name' }),
  ).toHaveValue('nobody');
});

test('restores an exported zip with its look and photo', async ({
  account,
  phone,
  createAccount,
  openPhone,
}) => {
  const oldAccount = await createAccount();
  const photoKey = await uploadPhoto(
    oldAccount,
    await drawConcertPhoto(200, 1),
  );
  const { designSeed } = await createShow(oldAccount, { photoKey });
  const oldPhone = await openPhone(oldAccount);
  await openExport(oldPhone);
  await pressButton(oldPhone, 'Export everything');
  const zip = await oldPhone.readSharedFile();

  await chooseImportFile(phone, zip.content, zip.name);
  await pressButton(phone, 'Import 1 show');

  await expect(phone.page.getByText('1 show imported')).toBeVisible();
  expect(await listShows(account)).toMatchObject([
    { designSeed, photoKey: expect.any(String) },
  ]);
});
