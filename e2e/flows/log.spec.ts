import type { Page } from '@playwright/test';
import type { Account } from '../../dev/client/accounts';
import {
  circleSet,
  getSchedule,
  importFestival,
} from '../../dev/client/festivals';
import { createShow, listShows } from '../../dev/client/shows';
import {
  getButton,
  getTicket,
  openTab,
  pressButton,
} from '../support/controls';
import {
  cancelScan,
  drawTicket,
  getCandidate,
  getSearchField,
  openLogTab,
  RED_ROCKS_TICKET,
  refuseSearch,
  scanImage,
  scanWithCamera,
  SEARCH_ROUTE,
  searchShows,
} from '../support/logShow';
import type { Phone } from '../support/Phone';
import { test as baseTest, expect } from '../support/test';

const RECOGNITION = { timeout: 60_000 };

/** Each test starts on the Log tab of a new account. */
const test = baseTest.extend<{ account: Account; phone: Phone }>({
  account: async ({ createAccount }, provide) => provide(await createAccount()),
  phone: async ({ account, openPhone }, provide) => {
    const phone = await openPhone(account);
    await openLogTab(phone.page);
    await provide(phone);
  },
});

async function pickRedRocksShow(page: Page) {
  await searchShows(page, 'Phoebe Bridgers at Red Rocks');
  await getCandidate(page, '14 September 2022').click();
}

test.describe('typed line', () => {
  test('acceptance check 2: logs the chosen result as one ticket', async ({
    account,
    phone: { page },
  }) => {
    await pickRedRocksShow(page);
    await expect(page.getByText('Morrison · 14 Sep 2022')).toBeVisible();
    await pressButton(page, 'Save ticket');

    await expect(getTicket(page, 'Phoebe Bridgers')).toHaveCount(1);
    await expect
      .poll(() => listShows(account))
      .toMatchObject([
        {
          venueName: 'Red Rocks Amphitheatre',
          date: '2022-09-14',
          matchState: 'matched',
        },
      ]);
  });

  test('acceptance check 3: saves an unmatched show when nothing matches', async ({
    account,
    phone: { page },
  }) => {
    await searchShows(page, 'zzqx at nowhere 3 March 2021');
    await expect(
      page.getByText('No match — try adding a date or city'),
    ).toBeVisible();
    await pressButton(page, 'Use what I typed');
    await pressButton(page, 'Save ticket');

    await expect
      .poll(() => listShows(account))
      .toMatchObject([
        {
          artistName: 'Zzqx',
          venueName: 'Nowhere',
          date: '2021-03-03',
          matchState: 'unmatched',
        },
      ]);
  });

  test('acceptance check 6: offers the existing ticket for a setlist that is already logged', async ({
    phone: { page },
  }) => {
    await pickRedRocksShow(page);
    await pressButton(page, 'Save ticket');
    await openLogTab(page);
    await expect(getSearchField(page)).toHaveValue('');
    await pickRedRocksShow(page);

    await expect(page.getByText('Already in your archive.')).toBeVisible();
    await pressButton(page, 'Not now');
    await openTab(page, 'Archive');
    await expect(getTicket(page, 'Phoebe Bridgers')).toHaveCount(1);
  });

  test('logs two shows of one day from one search', async ({
    account,
    phone: { page },
  }) => {
    await searchShows(page, 'wilco bowery ballroom 9 March 2024');
    await getCandidate(page, '9 March 2024, Early show').click();
    await pressButton(page, 'Save and log another');
    await expect(page.getByText('Logged', { exact: true })).toBeVisible();
    await getCandidate(page, '9 March 2024, Late show').click();
    await pressButton(page, 'Save ticket');

    await expect.poll(() => listShows(account)).toHaveLength(2);
  });

  test('narrows the results with a chip', async ({ phone: { page } }) => {
    await searchShows(page, 'phoebe bridgers red rocks');
    await expect(getButton(page, 'Venue: Red Rocks')).toBeVisible();
    await pressButton(page, 'Add date');
    await page.getByRole('textbox', { name: 'Date' }).fill('2019');
    await pressButton(page, 'Search again');

    await expect(page.getByText('1 match')).toBeVisible();
    await expect(getCandidate(page, '5 August 2019')).toBeVisible();
  });

  test('keeps the first page when the next one fails, and loads it on retry', async ({
    phone: { page },
  }) => {
    await searchShows(page, 'Radiohead');
    await expect(page.getByText('20+ matches')).toBeVisible();
    await page.route(SEARCH_ROUTE, refuseSearch, { times: 1 });
    await pressButton(page, 'Show older shows');
    await expect(page.getByText('Couldn’t load older shows')).toBeVisible();
    await pressButton(page, 'Show older shows');

    await expect(page.getByText('27 matches')).toBeVisible();
  });

  test('offers manual entry when the search is slow', async ({
    phone: { page },
  }) => {
    await page.route(SEARCH_ROUTE, () => {});
    await searchShows(page, 'Wilco at the Ryman');
    await expect(
      page.getByRole('progressbar', { name: 'Searching' }),
    ).toBeVisible();

    await expect(page.getByText('This is taking a while')).toBeVisible({
      timeout: 14_000,
    });
    await pressButton(page, 'Use what I typed');
    await expect(
      page.getByRole('textbox', { name: 'Artist', exact: true }),
    ).toHaveValue('Wilco');
  });

  test('recovers from a refused search with Retry', async ({
    phone: { page },
  }) => {
    await page.route(SEARCH_ROUTE, refuseSearch, { times: 1 });
    await searchShows(page, 'Phoebe Bridgers at Red Rocks');
    await expect(page.getByText('Search is unavailable')).toBeVisible();
    await expect(getButton(page, 'Use what I typed')).toBeVisible();
    await pressButton(page, 'Retry');

    await expect(page.getByText('3 matches')).toBeVisible();
  });

  test('saves the typed line as a ticket while offline', async ({ phone }) => {
    const { page } = phone;
    await phone.goOffline();
    await searchShows(page, 'big thief at the ryman last night');
    await expect(page.getByText('You’re offline')).toBeVisible();
    await pressButton(page, 'Use what I typed');
    await pressButton(page, 'Save ticket');

    await expect(getTicket(page, 'Big Thief')).toBeVisible();
  });
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("keeps the setlist's calendar date", async ({
      account,
      phone: { page },
    }) => {
      await pickRedRocksShow(page);
      await pressButton(page, 'Save ticket');

      await expect(getTicket(page, '14 September 2022')).toBeVisible();
      await expect
        .poll(() => listShows(account))
        .toMatchObject([{ date: '2022-09-14' }]);
    });
  });
}

test.describe('scan', () => {
  test.slow();

  test('offers another try after the camera is closed', async ({
    phone: { page },
  }) => {
    await cancelScan(page);

    await expect(page.getByText('Nothing scanned')).toBeVisible();
    await expect(getButton(page, 'Scan again')).toBeVisible();
  });

  test('turns a ticket into a saved show and offers the next scan', async ({
    account,
    browser,
    phone,
  }) => {
    const { page } = phone;
    await scanImage(phone, await drawTicket(browser, RED_ROCKS_TICKET));
    await getCandidate(page, '14 September 2022').click(RECOGNITION);
    await pressButton(page, 'Save and log another');

    await expect(page.getByText('1 ticket saved')).toBeVisible();
    await expect
      .poll(() => listShows(account))
      .toMatchObject([
        {
          artistName: 'Phoebe Bridgers',
          matchState: 'matched',
          photoKey: null,
        },
      ]);
  });

  test("sends neither the buyer's name nor the seat", async ({
    browser,
    phone,
  }) => {
    const request = phone.page.waitForRequest(SEARCH_ROUTE, RECOGNITION);
    await scanImage(phone, await drawTicket(browser, RED_ROCKS_TICKET));

    const body = (await request).postData();
    expect(body).toContain('PHOEBE BRIDGERS');
    expect(body).not.toMatch(/jordan|seat/i);
  });

  test('searches for the line that the user picks', async ({
    browser,
    phone,
  }) => {
    const { page } = phone;
    await scanImage(
      phone,
      await drawTicket(browser, [
        '^AUTUMN NIGHTS',
        'LUCY DACUS',
        'SEP 14 2022',
      ]),
    );
    await page.getByText('Not right? Pick the line').click(RECOGNITION);
    await page.getByRole('radio', { name: 'LUCY DACUS' }).click();

    await expect(getCandidate(page, '14 September 2022')).toContainText(
      'Lucy Dacus',
    );
  });

  test('explains a denied camera, links to Settings and offers typing', async ({
    phone,
  }) => {
    const { page } = phone;
    await phone.updateSettings({ cameraPermission: 'denied' });
    await scanWithCamera(page);
    await expect(page.getByText('Camera access is off')).toBeVisible();

    await pressButton(page, 'Open Settings');
    expect(await phone.getOpenedUrls()).toEqual(['app-settings:']);
    await pressButton(page, 'Type it instead');
    await expect(getSearchField(page)).toBeFocused();
  });
});

test.describe('a logged show', () => {
  test('keeps its look, rating and review when it is matched', async ({
    account,
    openPhone,
  }) => {
    const personal = { stars: 3, review: 'Windy.', designSeed: 7 };
    await createShow(account, {
      artistName: 'Phoebe Bridgers',
      venueName: 'Red Rocks',
      date: '2022-09-14',
      ...personal,
    });
    const { page } = await openPhone(account);
    await getTicket(page, 'Phoebe Bridgers').click();
    await page.getByRole('button', { name: 'Find a match' }).click();
    await getCandidate(page, '14 September 2022').click();
    await pressButton(page, 'Use this match');

    await expect
      .poll(() => listShows(account))
      .toMatchObject([
        {
          matchState: 'matched',
          venueName: 'Red Rocks Amphitheatre',
          ...personal,
        },
      ]);
  });

  test('stays in its festival when it is a circled set that is matched', async ({
    stack,
    account,
    openPhone,
  }) => {
    const editionId = await importFestival(stack, {
      name: 'High Plains Fest',
      city: 'Morrison',
      venueName: 'High Plains Park',
      timeZone: 'America/Denver',
      rows: [['Phoebe Bridgers', 'Main Stage', '2022-09-14', '21:00']],
    });
    const schedule = await getSchedule(account, editionId);
    const { festivalSetId } = await circleSet(
      account,
      schedule,
      schedule.sets[0],
    );
    const { page } = await openPhone(account);
    await page.getByRole('button', { name: 'High Plains Fest 2022' }).click();
    await getTicket(page, 'Phoebe Bridgers').click();
    await page.getByRole('button', { name: 'Find a match' }).click();
    await getCandidate(page, '14 September 2022').click();
    await pressButton(page, 'Use this match');

    await expect
      .poll(() => listShows(account))
      .toMatchObject([
        { matchState: 'matched', venueName: 'High Plains Park', festivalSetId },
      ]);
  });

  test('loads its songs on request, with the link to setlist.fm', async ({
    phone,
  }) => {
    const { page } = phone;
    await pickRedRocksShow(page);
    await pressButton(page, 'Save ticket');
    await getTicket(page, 'Phoebe Bridgers').click();
    await pressButton(page, 'Show the songs');

    await expect(page.getByRole('heading', { name: 'Encore' })).toBeVisible();
    await expect(page.getByText('Bo Burnham cover')).toBeVisible();
    await page.getByRole('link', { name: 'Open setlist.fm' }).click();
    expect(await phone.getOpenedUrls()).toEqual([
      expect.stringContaining('setlist.fm/setlist/'),
    ]);
  });
});
