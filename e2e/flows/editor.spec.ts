import type { Page } from '@playwright/test';
import { createShow, listShows } from '../../dev/client/shows';
import {
  getButton,
  getTicket,
  openTab,
  pressButton,
} from '../support/controls';
import { expect, test } from '../support/test';

async function openEditor(page: Page, artistName: string) {
  await getTicket(page, artistName).click();
  await pressButton(page, 'Edit');
}

async function startManualEntry(page: Page, artistName: string) {
  await openTab(page, 'Log');
  await pressButton(page, 'Enter manually');
  await page
    .getByRole('textbox', { name: 'Artist', exact: true })
    .fill(artistName);
}

/** Resolves the ticket's colors, typeface, outline and motif. */
function getTicketLook(page: Page, artistName: string) {
  return getTicket(page, artistName).evaluate((ticket, name) => {
    const title = [...ticket.querySelectorAll('*')].findLast(
      element =>
        element.textContent.trim().toLowerCase() === name.toLowerCase(),
    );
    const readAll = (selector: string, attribute: string) =>
      [...ticket.querySelectorAll(selector)].map(element =>
        element.getAttribute(attribute),
      );
    return {
      colors: [...new Set(readAll('[fill^="#"]', 'fill'))].sort(),
      typeface: getComputedStyle(title).fontFamily,
      outline: readAll('clipPath path, path[fill-rule]', 'd'),
      motif: readAll('[clip-path] path', 'd'),
    };
  }, artistName);
}

test('acceptance check 4: a ticket keeps its look when its rating and review change', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createShow(account, {
    artistName: 'Wilco',
    stars: 1,
    designSeed: 11842,
  });
  const { page } = await openPhone(account);
  const originalLook = await getTicketLook(page, 'Wilco');

  await openEditor(page, 'Wilco');
  await page.getByRole('radio', { name: '3 stars' }).click();
  await page.getByRole('textbox', { name: 'Review' }).fill('That solo.');
  await pressButton(page, 'Save ticket');
  await pressButton(page, 'Back');

  await expect(getTicket(page, '3 of 4 stars')).toBeVisible();
  expect(originalLook.colors.length).toBeGreaterThan(2);
  expect(originalLook.outline.length).toBeGreaterThan(1);
  expect(originalLook.motif).not.toEqual([]);
  expect(originalLook.typeface).toMatch(
    /Anton|Archivo|DMSerif|Unbounded|AlfaSlab|Playfair/,
  );
  expect(await getTicketLook(page, 'Wilco')).toEqual(originalLook);
});

test('acceptance check 5: the editor offers 1 to 4 stars, and clearing them saves the show as unrated', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createShow(account, { artistName: 'Wilco', stars: 4 });
  const { page } = await openPhone(account);
  await openEditor(page, 'Wilco');
  await expect(page.getByRole('radiogroup', { name: 'Rating' }))
    .toMatchAriaSnapshot(`
      - radiogroup "Rating":
        - /children: equal
        - radio "1 star"
        - radio "2 stars"
        - radio "3 stars"
        - radio "4 stars" [checked]
    `);

  await pressButton(page, 'Clear rating');
  await pressButton(page, 'Save ticket');

  await expect(page.getByRole('img', { name: 'unrated' })).toBeVisible();
  await expect.poll(() => listShows(account)).toMatchObject([{ stars: null }]);
});

test('acceptance check 11: a show logged in airplane mode appears, survives a restart and syncs later', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account);
  const { page } = phone;
  await phone.goOffline();
  await startManualEntry(page, 'The Beths');
  await page.getByRole('button', { name: 'Choose a date' }).click();
  await phone.pickDate('2023-03-04');
  await pressButton(page, 'Save ticket');
  await expect(getTicket(page, 'The Beths')).toContainText('Syncing');
  await phone.restartApp();
  await expect(getTicket(page, 'The Beths')).toBeVisible();
  expect(await listShows(account)).toEqual([]);

  await phone.goOnline();

  await expect(getTicket(page, 'The Beths')).not.toContainText('Syncing');
  expect(await listShows(account)).toMatchObject([
    { artistName: 'The Beths', date: '2023-03-04', matchState: 'unmatched' },
  ]);
});

test('defaults the kind to repeat for an artist who is already in the archive', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createShow(account, { artistName: 'Sigur Rós' });
  const { page } = await openPhone(account);
  await expect(getTicket(page, 'Sigur Rós')).toBeVisible();

  await startManualEntry(page, 'sigur ros');

  await expect(page.getByRole('radio', { name: 'Repeat' })).toBeChecked();
});

test('saves a show of which only the year is known', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const { page } = await openPhone(account);
  await startManualEntry(page, 'Pulp');

  await page.getByRole('radio', { name: 'Year only' }).click();
  await pressButton(page, 'Year: Year');
  await page.getByRole('radio', { name: '2023' }).click();
  await pressButton(page, 'Save ticket');

  await expect(getTicket(page, 'Pulp, 2023,')).toBeVisible();
  await expect
    .poll(() => listShows(account))
    .toMatchObject([{ date: '2023-01-01', datePrecision: 'year' }]);
});

test('adds a supporting artist from the line-up of that night', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createShow(account, {
    artistName: 'Phoebe Bridgers',
    venueName: 'Red Rocks Amphitheatre',
    city: 'Morrison',
    date: '2022-05-17',
  });
  const { page } = await openPhone(account);
  await openEditor(page, 'Phoebe Bridgers');

  await pressButton(page, 'Add an opener');
  await pressButton(page, 'Sloppy Jane');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save ticket');

  await expect(page.getByText('Also saw Sloppy Jane')).toBeVisible();
});

test('saves "Only me" as private visibility', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createShow(account, { artistName: 'Wilco' });
  const { page } = await openPhone(account);
  await openEditor(page, 'Wilco');

  await page.getByRole('switch', { name: 'Only me' }).click();
  await pressButton(page, 'Save ticket');

  await expect
    .poll(() => listShows(account))
    .toMatchObject([{ visibility: 'private' }]);
});

test('asks before closing the editor with unsaved changes', async ({
  createAccount,
  openPhone,
}) => {
  const { page } = await openPhone(await createAccount());
  await startManualEntry(page, 'Wilco');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');

  await expect(getButton(page, 'Save ticket')).toBeVisible();
  await expect(
    page.getByRole('textbox', { name: 'Artist', exact: true }),
  ).toHaveValue('Wilco');
});

test('deletes a show after confirmation', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createShow(account, { artistName: 'Wilco' });
  const { page } = await openPhone(account);
  await openEditor(page, 'Wilco');

  await pressButton(page, 'Delete show');
  await pressButton(page, 'Delete ticket');

  await expect(page.getByText('Log your first show')).toBeVisible();
  await expect.poll(() => listShows(account)).toEqual([]);
});

test('merges a show that another phone logged first', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account);
  const { page } = phone;
  await phone.goOffline();
  await startManualEntry(page, 'Wilco');
  await page.getByRole('button', { name: 'Choose a date' }).click();
  await phone.pickDate('2023-03-04');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await pressButton(page, 'Save ticket');
  await createShow(account, {
    artistName: 'Wilco',
    venueName: '',
    date: '2023-03-04',
    stars: 2,
    review: 'That solo.',
  });
  await phone.goOnline();

  await getTicket(page, 'Needs attention').click();
  await pressButton(page, 'Merge tickets');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await pressButton(page, 'Merge');

  await expect(page.getByText('“That solo.”')).toBeVisible();
  await expect
    .poll(() => listShows(account))
    .toMatchObject([{ stars: 4, review: 'That solo.' }]);
});

test('restores the day when the precision goes to the year and back', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createShow(account, { artistName: 'Wilco', date: '2023-03-04' });
  const { page } = await openPhone(account);
  await openEditor(page, 'Wilco');
  await pressButton(page, 'Edit details');

  await page.getByRole('radio', { name: 'Year only' }).click();
  await page.getByRole('radio', { name: 'Exact day' }).click();

  await expect(getButton(page, 'Date: 4 March 2023')).toBeVisible();
});

test('scrolls to the date when a save fails for the lack of one', async ({
  createAccount,
  openPhone,
}) => {
  const { page } = await openPhone(await createAccount());
  await page.setViewportSize({ width: 320, height: 568 });
  await startManualEntry(page, 'Wilco');

  await pressButton(page, 'Save ticket');

  await expect(page.getByText('When was it?')).toBeInViewport();
});
