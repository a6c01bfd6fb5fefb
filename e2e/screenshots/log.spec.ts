import { createShow } from '../../dev/client/shows';
import { captureScreen } from '../support/captureScreen';
import { getButton, getTicket, pressButton } from '../support/controls';
import {
  cancelScan,
  drawTicket,
  getCandidate,
  openLogTab,
  RED_ROCKS_TICKET,
  refuseSearch,
  scanImage,
  scanWithCamera,
  SEARCH_ROUTE,
  searchShows,
} from '../support/logShow';
import { expect, test } from '../support/test';

const RED_ROCKS = {
  artistName: 'Phoebe Bridgers',
  venueName: 'Red Rocks Amphitheatre',
  city: 'Morrison',
};

test('typed search', async ({ openPhone, createAccount }) => {
  const account = await createAccount();
  await createShow(account, { ...RED_ROCKS, date: '2022-05-17' });
  const phone = await openPhone(account);
  const { page } = phone;
  await openLogTab(page);
  await captureScreen(page, 'log');

  await searchShows(page, 'phoebe bridgers at red rocks');
  await expect(page.getByText('3 matches')).toBeVisible();
  await captureScreen(page, 'log-results');
  await getCandidate(page, '17 May 2022').click();
  await captureScreen(page, 'log-duplicate');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Add date');
  await page.keyboard.type('ages ago\n');
  await captureScreen(page, 'log-edit-chip');
  await pressButton(page, 'Dismiss');

  await searchShows(page, 'king gizzard at the old armory');
  await expect(page.getByText('Closest shows')).toBeVisible();
  await captureScreen(page, 'log-closest');
  await searchShows(page, 'the garage band at pete’s');
  await expect(page.getByText('No match')).toBeVisible();
  await captureScreen(page, 'log-no-match');

  await page.route(SEARCH_ROUTE, refuseSearch);
  await searchShows(page, 'wilco at the ryman');
  await captureScreen(page, 'log-unavailable');
  await page.route(SEARCH_ROUTE, () => {});
  await pressButton(page, 'Retry');
  await captureScreen(page, 'log-loading');
  await expect(page.getByText('This is taking a while')).toBeVisible({
    timeout: 12_000,
  });
  await captureScreen(page, 'log-slow');
  await phone.goOffline();
  await searchShows(page, 'wilco at the ryman 2019');
  await captureScreen(page, 'log-offline');
});

test('scan', async ({ browser, openPhone, createAccount }) => {
  test.slow();
  const phone = await openPhone(await createAccount(), {
    cameraPermission: 'denied',
  });
  const { page } = phone;
  await openLogTab(page);
  await pressButton(page, 'Scan');
  await captureScreen(page, 'scan-source');
  await pressButton(page, 'Dismiss');
  await scanWithCamera(page);
  await captureScreen(page, 'scan-denied');
  await phone.updateSettings({ cameraPermission: 'unavailable' });
  await scanWithCamera(page);
  await captureScreen(page, 'scan-no-camera');
  await phone.updateSettings({ cameraPermission: 'granted' });
  await cancelScan(page);
  await captureScreen(page, 'scan-cancelled');

  await scanImage(phone, await drawTicket(browser, []));
  await expect(page.getByText('No text found')).toBeVisible({
    timeout: 60_000,
  });
  await captureScreen(page, 'scan-no-text');

  // Holding back the recognizer's script keeps the progress on screen.
  const recognizerGate = Promise.withResolvers<void>();
  await page.route('**/worker.min.js', route =>
    recognizerGate.promise.then(() => route.continue()),
  );
  await scanImage(phone, await drawTicket(browser, RED_ROCKS_TICKET));
  await captureScreen(page, 'scan-reading');
  recognizerGate.resolve();
  await expect(page.getByText('1 match')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'scan-results');
  await page.getByText('Not right? Pick the line').click();
  await captureScreen(page, 'scan-lines');
  await pressButton(page, 'Dismiss');

  await getCandidate(page, '14 September 2022').click();
  await pressButton(page, 'Save and log another');
  await expect(getButton(page, 'Scan the next ticket')).toBeVisible();
  await captureScreen(page, 'scan-saved');
});

test('find a match and songs', async ({ openPhone, createAccount }) => {
  const account = await createAccount();
  await createShow(account, {
    artistName: 'Phoebe Bridgers',
    venueName: 'Red Rocks',
    city: '',
    date: '2022-01-01',
    datePrecision: 'year',
    stars: 4,
  });
  const { page } = await openPhone(account);
  await getTicket(page, 'Phoebe Bridgers').click();
  await page.getByRole('button', { name: 'Find a match' }).click();
  await expect(page.getByText('2 matches')).toBeVisible();
  await captureScreen(page, 'find-match');
  await getCandidate(page, '14 September 2022').click();
  await captureScreen(page, 'find-match-confirm');
  await pressButton(page, 'Use this match');
  await pressButton(page, 'Show the songs');
  await page.getByText('Waiting Room').scrollIntoViewIfNeeded();
  await expect(page.getByText('Matched with setlist.fm.')).toBeHidden();
  await captureScreen(page, 'setlist-songs');
});
