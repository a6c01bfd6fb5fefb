import {
  circleSet,
  getSchedule,
  importFestival,
} from '../../dev/client/festivals';
import { captureScreen } from '../support/captureScreen';
import { openTab } from '../support/controls';
import { openFestival, openNewFestivalForm } from '../support/festivals';
import { test } from '../support/test';

const LIST_URL = /\/festivals(\?|$)/;
const SCHEDULE_URL = /\/festivals\/.+\/sets$/;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

const press = (page, name) => page.getByRole('button', { name }).click();
const fill = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

test('festivals and a past schedule', async ({ sampleAccount, openPhone }) => {
  const phone = await openPhone(sampleAccount);
  const { page } = phone;
  await openTab(page, 'Festivals');
  await page.getByText('Upcoming', { exact: true }).last().waitFor();
  await captureScreen(page, 'festivals');
  await fill(page, 'Search festivals or artists', 'moth');
  await page.getByText('With Moth Club').first().waitFor();
  await captureScreen(page, 'festivals-search');
  await fill(page, 'Search festivals or artists', 'Zzyzx Weekend');
  await page.getByText('No festival matches that').waitFor();
  await captureScreen(page, 'festivals-no-match');

  await openFestival(page, 'Harbor Lights');
  await captureScreen(page, 'festival-schedule');
  await phone.goOffline();
  await page.getByRole('radio').nth(1).click();
  await captureScreen(page, 'festival-schedule-offline');
  await phone.goOnline();
  await page.getByRole('checkbox', { checked: true }).first().click();
  await captureScreen(page, 'festival-uncircle');
  await press(page, 'Keep it');
  await press(page, 'Search the schedule');
  await fill(page, 'Search artists', 'la');
  await captureScreen(page, 'festival-search');
  await fill(page, 'Search artists', 'Secret Guest');
  await captureScreen(page, 'festival-search-no-match');
  await press(page, 'Add a set');
  await fill(page, 'Start time', 'late');
  await press(page, 'Add and circle');
  await captureScreen(page, 'festival-add-set');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await press(page, 'Discard');
  await press(page, 'Close search');
  await press(page, 'See tickets');
  await captureScreen(page, 'festival-tickets');
});

test('a festival that is on now', async ({ sampleAccount, openPhone }) => {
  const { page } = await openPhone(sampleAccount);
  await openFestival(page, 'Fieldwork');
  await press(page, 'My sets');
  await captureScreen(page, 'festival-my-sets');
  await press(page, 'My sets');
  await press(page, 'By time');
  await captureScreen(page, 'festival-by-time');
  await press(page, 'All stages');
  await captureScreen(page, 'festival-stages');
});

test('long names, a cancelled set and friends', async ({
  stack,
  createAccount,
  openPhone,
}) => {
  const name =
    'The International Festival of Very Long Names and Extended Encores';
  const rows = [
    [
      'The Orchestra That Takes Its Name from an Entire Paragraph of a Novel',
      'The Stage Behind the Old Lighthouse Keeper’s Cottage',
      '2024-06-01',
      '18:00',
    ],
    ['Low Tide', 'Pier', '2024-06-01', '19:00'],
    ['夜行バンド', 'Pier', '2024-06-01', '20:00'],
    ['TBA', '', '2024-06-01', ''],
    ...[2, 3, 4, 5, 6, 7, 8].map(day => [
      'Moth Club',
      'Pier',
      `2024-06-0${day}`,
      '20:00',
    ]),
  ];
  const festival = {
    name,
    city: 'Llanfairpwllgwyngyll',
    venueName: 'The Green',
    timeZone: 'Europe/London',
  };
  const editionId = await importFestival(stack, { ...festival, rows });
  const account = await createAccount();
  const schedule = await getSchedule(account, editionId);
  await circleSet(account, schedule, schedule.sets[0]);
  for (const handle of ['aisle_seat', 'barrier_fan', 'crowd_surfer']) {
    const friend = await createAccount({ handle });
    await account.api.request('PUT', `/follows/${friend.user.id}`);
    await circleSet(friend, schedule, schedule.sets[2]);
  }
  await importFestival(stack, {
    ...festival,
    rows: rows.filter(([artistName]) => artistName !== 'Low Tide'),
  });

  const { page } = await openPhone(account);
  await openFestival(page, name);
  await captureScreen(page, 'festival-long-names');
  await press(page, 'Seen by');
  await captureScreen(page, 'festival-friends');
  await press(page, 'Dismiss');
  await press(page, 'Back');
  await captureScreen(page, 'festivals-long-name');
});

test('adding a festival', async ({ createAccount, openPhone }) => {
  const phone = await openPhone(await createAccount());
  const { page } = phone;
  await openNewFestivalForm(phone, {
    name: 'Back Garden',
    startDate: '2030-07-19',
    endDate: '2030-07-20',
  });
  await captureScreen(page, 'festival-add');
  await fill(page, 'Line-up text', '4:30 Low Tide\n9:00 Moth Club');
  await press(page, 'Preview');
  await page.getByText('Add am or pm').waitFor();
  await captureScreen(page, 'festival-add-error');
  await fill(
    page,
    'Line-up text',
    'Artist,Date,Time\nLow Tide,2030-07-20,01:00',
  );
  await press(page, 'Preview');
  await page.getByText('Late on Saturday night').waitFor();
  await captureScreen(page, 'festival-add-question');
  await press(page, 'Dismiss');
  await fill(
    page,
    'Line-up text',
    'Fern Radio\nSaturday\nThe Shed:\n4:30pm Low Tide\n9pm Moth Club\n1am DJ Night Bus\nMonday\nTall Grass',
  );
  await press(page, 'Preview');
  await page.getByText('1 line left out.').waitFor();
  await captureScreen(page, 'festival-preview');
  await press(page, 'Add festival');
  await press(page, 'My sets');
  await captureScreen(page, 'festival-my-sets-empty');
  await press(page, 'Festival options');
  await captureScreen(page, 'festival-options');
  await press(page, 'Edit festival');
  await captureScreen(page, 'festival-edit');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await press(page, 'Festival options');
  await press(page, 'Remove sets');
  await captureScreen(page, 'festival-remove-sets');
});

test('a festival without sets', async ({ createAccount, openPhone }) => {
  const phone = await openPhone(await createAccount());
  const { page } = phone;
  await openNewFestivalForm(phone, {
    name: 'Harbor Weekend',
    startDate: '2025-07-18',
    endDate: '2025-07-20',
  });
  await press(page, 'Preview');
  await press(page, 'Add festival');
  await page.getByText('No sets yet').waitFor();
  await captureScreen(page, 'festival-schedule-empty');
  await press(page, 'Find sets on setlist.fm');
  await captureScreen(page, 'festival-find-sets');
});

test('loading, failed and empty states', async ({
  sampleAccount,
  openPhone,
}) => {
  const { page } = await openPhone(sampleAccount);
  await captureRequestStates(page, LIST_URL, 'festivals', () =>
    openTab(page, 'Festivals'),
  );
  await press(page, 'Retry');
  await captureRequestStates(page, SCHEDULE_URL, 'festival-schedule', () =>
    press(page, /^Fieldwork \d{4}, \d/),
  );

  const newPhone = await openPhone(sampleAccount);
  await newPhone.page.route(LIST_URL, route =>
    route.fulfill({ json: { editions: [] }, headers: CORS_HEADERS }),
  );
  await openTab(newPhone.page, 'Festivals');
  await captureScreen(newPhone.page, 'festivals-empty');
});

/** Holds the request that openScreen makes, and then fails it. */
async function captureRequestStates(page, url, name, openScreen) {
  const { promise: heldRoute, resolve } = Promise.withResolvers();
  await page.route(url, route => resolve(route), { times: 1 });
  await openScreen();
  await captureScreen(page, `${name}-loading`);
  await (await heldRoute).fulfill({ status: 503, headers: CORS_HEADERS });
  await captureScreen(page, `${name}-error`);
}
