import type { Page } from '@playwright/test';
import { listShows } from '../../dev/client/shows';
import { SAMPLE_USER_ID } from '../../dev/setlistfm/catalog';
import { captureScreen } from '../support/captureScreen';
import {
  chooseImportFile,
  openExport,
  openImport,
  startSetlistFmImport,
} from '../support/importFiles';
import { expect, test } from '../support/test';

const HISTORY = `Date,Band,Support,Venue,City,Score,Notes,Price
04/07/2019,Sigur Rós,Amiina,Paradiso,Amsterdam,10,,45
02/03/2018,"Tyler, The Creator",,Zénith,Paris,8,${'Worth the queue. '.repeat(40)},52
11/06/2015,AC/DC,Vintage Trouble,Olympiastadion,Munich,9,,90
05/11/2012,Beach House,,Roundhouse,London,7,,20
2006,Arctic Monkeys,,Leadmill,Sheffield,5,,12
09/09/2004,Franz Ferdinand,,Barrowland,Glasgow,3,,15
31/31/2003,The Strokes,,Alexandra Palace,London,,,25
,Robyn,,Berns,Stockholm,,,30
01/02/2999,Radiohead,,O2 Arena,London,,,85`;

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

function closeSheet(page: Page) {
  return page
    .getByRole('button', { name: 'Dismiss' })
    .click({ position: { x: 8, y: 8 } });
}

/** Shows a state that the local server passes through too quickly. */
function overrideImport(page: Page, fields: object) {
  return page.route(/\/imports\/[\da-f-]{36}$/, async route => {
    const record = await (await route.fetch()).json();
    await route.fulfill({ json: { ...record, ...fields } });
  });
}

test('file import', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  const phone = await openPhone(account);
  const { page } = phone;
  await openImport(phone);
  await captureScreen(page, 'import-sources');

  await chooseImportFile(phone, HISTORY);
  await expect(page.getByText(/Which day is/)).toBeVisible();
  await captureScreen(page, 'import-date-question');
  await pressButton(page, '4 July 2019');
  await captureScreen(page, 'import-preview');
  await page.getByLabel(/becomes 1 of 4 stars/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-preview-ratings');

  for (const [name, screenName] of [
    [/rows skipped/, 'import-skipped-rows'],
    [/to know about/, 'import-warnings'],
    [/See every show/, 'import-all-shows'],
  ] as const) {
    await pressButton(page, name);
    await captureScreen(page, screenName);
    await closeSheet(page);
  }
  await pressButton(page, /^Columns/);
  await captureScreen(page, 'import-columns');
  await pressButton(page, 'Score: Rating');
  await captureScreen(page, 'import-column-field');
  await closeSheet(page);
  await pressButton(page, 'Done');

  await pressButton(page, 'Import 6 shows');
  await expect(page.getByText('6 shows imported')).toBeVisible();
  await captureScreen(page, 'import-result');

  await pressButton(page, 'Back');
  await chooseImportFile(phone, HISTORY);
  await pressButton(page, '4 July 2019');
  await expect(page.getByText('Nothing new')).toBeVisible();
  await captureScreen(page, 'import-nothing-new');
  await pressButton(page, 'Back');
  await captureScreen(page, 'import-past');

  const [show] = await listShows(account);
  await account.api.request('PATCH', `/shows/${show.id}`, {
    review: 'Unforgettable.',
    updatedAt: new Date(),
  });
  await pressButton(page, /My concerts\.csv/);
  await pressButton(page, 'Undo import');
  await captureScreen(page, 'import-undo');
  await pressButton(page, 'Remove the tickets');
  await expect(page.getByText('Import undone')).toBeVisible();
  await captureScreen(page, 'import-undone');
});

test('file import problems', async ({ createAccount, openPhone }) => {
  const phone = await openPhone(await createAccount());
  const { page } = phone;
  await openImport(phone);

  await chooseImportFile(phone, '%PDF-1.7', 'Tickets.pdf');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-refused');

  await chooseImportFile(phone, 'Artist,Venue\nLow,Paradiso');
  await expect(page.getByText('No shows found')).toBeVisible();
  await captureScreen(page, 'import-no-shows');
  await pressButton(page, 'Back');

  await page.route('**/imports/preview', () => {});
  await chooseImportFile(phone, HISTORY);
  await captureScreen(page, 'import-uploading');
  await pressButton(page, 'Cancel');

  await phone.goOffline();
  await captureScreen(page, 'import-offline');
});

test('setlist.fm import', async ({ createAccount, openPhone }) => {
  const phone = await openPhone(await createAccount());
  const { page } = phone;
  await openImport(phone);
  await startSetlistFmImport(phone, 'nobody');
  await expect(page.getByText(/No shows for/)).toBeVisible();
  await captureScreen(page, 'import-setlistfm-unknown');

  await pressButton(page, 'Change the name');
  await page.getByRole('textbox', { name: 'User name' }).fill(SAMPLE_USER_ID);
  await captureScreen(page, 'import-setlistfm');

  const progress = { state: 'fetching', processedCount: 240, totalCount: 612 };
  await overrideImport(page, progress);
  await pressButton(page, 'Find my shows');
  await expect(page.getByText('240 of 612 sets')).toBeVisible();
  await captureScreen(page, 'import-setlistfm-progress');

  await overrideImport(page, { ...progress, state: 'saving' });
  await expect(page.getByText('Restoring your photos')).toBeVisible();
  await captureScreen(page, 'import-restoring-photos');

  await overrideImport(page, {
    ...progress,
    resumesAt: new Date(Date.now() + 3 * 3_600_000),
  });
  await expect(page.getByText(/setlist\.fm is busy/)).toBeVisible();
  await captureScreen(page, 'import-setlistfm-waiting');

  await page.unrouteAll({ behavior: 'wait' });
  await expect(page.getByText('One ticket a night')).toBeVisible({
    timeout: 15_000,
  });
  await captureScreen(page, 'import-setlistfm-preview');
});

test('export', async ({ sampleAccount, openPhone }) => {
  const phone = await openPhone(sampleAccount);
  const { page } = phone;
  await openExport(phone);
  await captureScreen(page, 'export');

  await page.route('**/account/export', route => route.abort());
  await pressButton(page, 'Export everything');
  await expect(page.getByText(/Couldn’t download/)).toBeVisible();
  await captureScreen(page, 'export-error');

  await page.route('**/account/export', () => {});
  await pressButton(page, 'Export everything');
  await captureScreen(page, 'export-progress');

  await phone.goOffline();
  await captureScreen(page, 'export-offline');
});
