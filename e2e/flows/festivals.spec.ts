import { randomBytes } from 'node:crypto';
import {
  circleSet,
  getSchedule,
  importFestival,
} from '../../dev/client/festivals';
import { listShows } from '../../dev/client/shows';
import { openTab, pressButton } from '../support/controls';
import { openFestival, openNewFestivalForm } from '../support/festivals';
import { expect, test } from '../support/test';

function buildRows(year) {
  return [
    ['Glass Orchard', 'Pier Stage', `${year}-07-17`, '18:00-19:00'],
    ['Low Tide', 'Pier Stage', `${year}-07-17`, '21:30-23:00'],
    ['Moth Club', 'The Boathouse', `${year}-07-17`, '22:00-23:00'],
    ['Glass Orchard', 'The Boathouse', `${year}-07-17`, '01:00-02:00'],
    ['Neon Heron', 'Pier Stage', `${year}-07-18`, '20:00-21:00'],
  ];
}

/** The run shares one database, so each festival has its own name. */
async function createFestival(stack, year = 2020) {
  const name = `Fest ${randomBytes(3).toString('hex')}`;
  const festival = {
    name,
    city: 'Portland',
    venueName: 'Harbor Point Park',
    timeZone: 'Asia/Tokyo',
    rows: buildRows(year),
  };
  return { name, editionId: await importFestival(stack, festival) };
}

const getSet = (page, name) => page.getByRole('checkbox', { name });

async function circleSets(page, ...names) {
  for (const name of names) {
    await getSet(page, name).click();
    await expect(getSet(page, name)).toBeChecked();
  }
}

test('three circled sets become one festival card, and Stats counts them', async ({
  stack,
  createAccount,
  openPhone,
}) => {
  const { name } = await createFestival(stack);
  const { page } = await openPhone(await createAccount());
  await openFestival(page, name);
  await circleSets(
    page,
    'Glass Orchard, 18:00',
    'Low Tide',
    'Glass Orchard, 01:00',
  );

  await pressButton(page, 'Back');
  await openTab(page, 'Archive');
  await page
    .getByRole('button', { name: `${name} 2020, festival, 3 sets` })
    .click();
  await expect(
    page.getByRole('button', {
      name: /at Harbor Point Park, Portland, 17 July 2020/,
    }),
  ).toHaveCount(3);

  await pressButton(page, 'Back');
  await openTab(page, 'Profile');
  await pressButton(page, 'Stats');
  await expect(
    page.getByRole('button', { name: new RegExp(`${name}.*3 sets`) }),
  ).toBeVisible();
});

test('sets that are circled or added offline reach the server', async ({
  stack,
  createAccount,
  openPhone,
}) => {
  const { name, editionId } = await createFestival(stack);
  const account = await createAccount();
  const phone = await openPhone(account);
  const { page } = phone;
  await openFestival(page, name);
  await phone.goOffline();
  // Writes are queued in order, so a stored ticket means that the schedule is stored too.
  await circleSets(page, 'Low Tide');
  await phone.restartApp();

  await openFestival(page, name, 'moth club');
  await expect(
    page.getByText('Offline. Showing the saved schedule.'),
  ).toBeVisible();
  await expect(getSet(page, 'Low Tide')).toBeChecked();
  await pressButton(page, 'Add a set that isn’t listed');
  await page
    .getByRole('textbox', { name: 'Artist', exact: true })
    .fill('Secret Guest');
  await page.getByRole('textbox', { name: 'Start time' }).fill('2:30 am');
  await pressButton(page, 'Add and circle');
  await expect(getSet(page, 'Secret Guest, 02:30')).toBeChecked();
  expect(await listShows(account)).toEqual([]);

  await phone.goOnline();
  await expect.poll(async () => (await listShows(account)).length).toBe(2);
  expect((await getSchedule(account, editionId)).sets.at(-1)).toMatchObject({
    artistName: 'Secret Guest',
    date: '2020-07-17',
    startsAt: '2020-07-17T17:30:00.000Z',
  });
});

test('uncircling deletes the ticket only after confirmation', async ({
  stack,
  createAccount,
  openPhone,
}) => {
  const { name, editionId } = await createFestival(stack);
  const account = await createAccount();
  const schedule = await getSchedule(account, editionId);
  await circleSet(account, schedule, schedule.sets[1]);
  const { page } = await openPhone(account);
  await openFestival(page, name);
  await expect(getSet(page, 'Low Tide')).toBeChecked();

  await getSet(page, 'Low Tide').click();
  await pressButton(page, 'Keep it');
  await expect(getSet(page, 'Low Tide')).toBeChecked();

  await getSet(page, 'Low Tide').click();
  await pressButton(page, 'Delete ticket');
  await expect(getSet(page, 'Low Tide')).not.toBeChecked();
  await expect.poll(() => listShows(account)).toEqual([]);
});

test('future sets flag their clash and read upcoming', async ({
  stack,
  createAccount,
  openPhone,
}) => {
  const { name } = await createFestival(stack, 2099);
  const { page } = await openPhone(await createAccount());
  await openFestival(page, name);
  await circleSets(page, 'Low Tide', 'Moth Club');

  await pressButton(page, 'My sets');
  await expect(page.getByText('Clashes with Moth Club')).toBeVisible();
  await pressButton(page, 'See tickets');
  await expect(
    page.getByRole('button', { name: /17 July 2099, upcoming/ }),
  ).toHaveCount(2);
});

test('a pasted line-up becomes a festival after its preview', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone(await createAccount());
  const { page } = phone;
  await openNewFestivalForm(phone, {
    name: 'Back Garden',
    startDate: '2025-07-18',
    endDate: '2025-07-19',
  });
  await page
    .getByRole('textbox', { name: 'Line-up text' })
    .fill('Saturday\nThe Shed:\n9pm Low Tide\nMonday\nMoth Club');
  await pressButton(page, 'Preview');
  await expect(page.getByText('1 line left out.')).toBeVisible();

  await pressButton(page, 'Add festival');
  await circleSets(page, 'Low Tide, 21:00, The Shed');
});

test('a file with an ambiguous date asks how to read it', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone(await createAccount());
  const { page } = phone;
  await openNewFestivalForm(phone, { name: 'One Day' });
  await page.getByRole('radio', { name: 'File' }).click();
  await phone.chooseFile(page.getByRole('button', { name: 'Schedule file' }), {
    name: 'schedule.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Artist,Date,Time\nLow Tide,03/07/2025,20:00'),
  });
  await pressButton(page, 'Preview');
  await page.getByRole('button', { name: 'Day first' }).click();
  await expect(page.getByText('Thursday 3 July')).toBeVisible();
});

test("setlist.fm supplies a past festival's line-up", async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone(await createAccount());
  const { page } = phone;
  await openNewFestivalForm(phone, {
    name: 'Harbor Weekend',
    startDate: '2025-07-18',
    endDate: '2025-07-20',
  });
  await page.getByRole('textbox', { name: 'Venue' }).fill('Harbor Point Park');
  await page.getByRole('radio', { name: 'setlist.fm' }).click();
  await pressButton(page, 'Find sets on setlist.fm');
  await expect(page.getByText('16 sets')).toBeVisible({ timeout: 20_000 });

  await pressButton(page, 'Add festival');
  await page.getByRole('checkbox').first().click();
  await expect(page.getByText('1 set circled')).toBeVisible();
});

test('a set that two phones circle offline is stored and counted once', async ({
  stack,
  createAccount,
  openPhone,
}) => {
  const { name } = await createFestival(stack);
  const account = await createAccount();
  const phones = [await openPhone(account), await openPhone(account)];
  for (const phone of phones) {
    await openFestival(phone.page, name);
    await phone.goOffline();
  }
  await circleSets(phones[0].page, 'Low Tide');
  await circleSets(phones[1].page, 'Low Tide', 'Moth Club');

  await phones[0].goOnline();
  await expect.poll(async () => (await listShows(account)).length).toBe(1);
  await phones[1].goOnline();

  await expect.poll(async () => (await listShows(account)).length).toBe(2);
  await expect(phones[1].page.getByText('2 sets circled')).toBeVisible();
  await expect(getSet(phones[1].page, 'Low Tide')).toBeChecked();
});

async function addOwnFestival(phone) {
  const { page } = phone;
  await openNewFestivalForm(phone, {
    name: 'Bak Garden',
    startDate: '2025-07-18',
    endDate: '2025-07-18',
  });
  await page
    .getByRole('textbox', { name: 'Line-up text' })
    .fill('Poster Title\nLow Tide\nMoth Club');
  await pressButton(page, 'Preview');
  await pressButton(page, 'Remove Poster Title');
  await pressButton(page, 'Add festival');
  await circleSets(page, 'Low Tide');
}

test('an own festival can be corrected', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone(await createAccount());
  const { page } = phone;
  await addOwnFestival(phone);

  await pressButton(page, 'Festival options');
  await pressButton(page, 'Edit festival');
  await page
    .getByRole('textbox', { name: 'Festival', exact: true })
    .fill('Back Garden');
  await pressButton(page, 'Save');
  await pressButton(page, 'Festival options');
  await pressButton(page, 'Remove sets');
  await pressButton(page, 'Remove Moth Club');
  await pressButton(page, 'Remove set');
  await pressButton(page, 'Done');
  await expect(page.getByRole('checkbox')).toHaveCount(1);

  await pressButton(page, 'See tickets');
  await expect(
    page.getByRole('button', { name: /Low Tide at Back Garden/ }),
  ).toBeVisible();
});

test('removing an own festival deletes its tickets', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone(await createAccount());
  const { page } = phone;
  await addOwnFestival(phone);

  await pressButton(page, 'Festival options');
  await pressButton(page, 'Remove festival');
  await expect(page.getByText(/your 1 ticket will be deleted/)).toBeVisible();
  await page.getByRole('button', { name: 'Remove festival' }).last().click();

  await openTab(page, 'Archive');
  await expect(page.getByText('Log your first show').first()).toBeVisible();
});
