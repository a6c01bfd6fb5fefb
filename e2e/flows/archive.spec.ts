import dayjs from 'dayjs';
import { createShow } from '../../dev/client/shows';
import { getTicket, pressButton } from '../support/controls';
import { expect, test } from '../support/test';

test('filters the archive by year', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  await createShow(account, { artistName: 'Wilco', date: '2019-06-01' });
  await createShow(account, { artistName: 'Mitski', date: '2022-04-02' });
  const { page } = await openPhone(account);

  await pressButton(page, 'Year');
  await page.getByRole('radio', { name: '2019' }).click();

  await expect(getTicket(page, 'Wilco')).toBeVisible();
  await expect(getTicket(page, 'Mitski')).toBeHidden();
});

test('answers a misspelled artist with the count and the tickets while offline', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await createShow(account, { artistName: 'Khruangbin', date: '2022-04-02' });
  await createShow(account, { supportingArtists: ['Khruangbin'] });
  const phone = await openPhone(account);
  const { page } = phone;
  await pressButton(page, 'Search your archive');
  await phone.goOffline();

  await page.getByRole('textbox').fill('kruangbin');

  await expect(page.getByText('You’ve seen Khruangbin twice')).toBeVisible();
  await expect(getTicket(page, 'Khruangbin')).toHaveCount(2);
});

test('opens an anniversary and says which time it was', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  // A multiple of four years, so that 29 February has an anniversary too.
  const date = dayjs().subtract(4, 'year').format('YYYY-MM-DD');
  await createShow(account, { artistName: 'Wilco', date });
  await createShow(account, {
    artistName: 'Wilco',
    date: '2010-01-01',
    datePrecision: 'year',
  });
  const { page } = await openPhone(account);

  await page.getByRole('button', { name: 'On this day: Wilco' }).click();

  await expect(page.getByText('2nd time seeing them')).toBeVisible();
});

test('keeps the mounted ticket count bounded while scrolling', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  for (let index = 0; index < 120; index += 1) {
    const date = dayjs('2024-12-31')
      .subtract(index, 'week')
      .format('YYYY-MM-DD');
    await createShow(account, { artistName: `Band ${index}`, date });
  }
  const { page } = await openPhone(account);
  await getTicket(page, 'Band 0 ').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getTicket(page, 'Band 119 ')).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await getTicket(page, 'Band').count()).toBeLessThan(40);
});
